export { default } from './DayScreen';
