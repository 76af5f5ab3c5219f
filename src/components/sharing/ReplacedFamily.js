export { default } from '../records/ReplacedFamily';
