export { Pages as default } from './Pager';
