import { dropOldMeals, keepMealCalendar } from './mealUpkeep';
import { keepListsRead } from './shoppingReading';
import mealsSlice from './slices/mealsSlice';
import shoppingSlice from './slices/shoppingSlice';

export const SLICES = [mealsSlice, shoppingSlice];
export const LISTENERS = [keepListsRead, keepMealCalendar, dropOldMeals];
export { addSampleKitchen as addSample } from './slices/sampleKitchen';
