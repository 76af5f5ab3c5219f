export { keepMealCalendar } from './mealCalendar';
