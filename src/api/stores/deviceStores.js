export { androidStore } from './androidStore';
export { iosStore } from './iosStore';
