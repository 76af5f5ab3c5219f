export { default } from '../backup/DataSettings';
