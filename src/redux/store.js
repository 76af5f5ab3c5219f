import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { keepCalendarRead } from './calendarReading';
import { keepFamilyInStep } from './carrierSync';
import { dropOldMeals, keepMealCalendar } from './mealUpkeep';
import { keepRecordsSaved } from './persistence';
import { recordsReducer } from './records';
import { keepListsRead } from './shoppingReading';
import accessSlice from './slices/accessSlice';
import boardSlice from './slices/boardSlice';
import calendarSlice from './slices/calendarSlice';
import clockSlice from './slices/clockSlice';
import hubSlice from './slices/hubSlice';
import mealsSlice from './slices/mealsSlice';
import sharingSlice from './slices/sharingSlice';
import shoppingSlice from './slices/shoppingSlice';
import storageSlice from './slices/storageSlice';
import weekSlice, { widenEachNewDay } from './slices/weekSlice';

const reducer = combineSlices(
  { records: recordsReducer },
  accessSlice,
  boardSlice,
  calendarSlice,
  clockSlice,
  hubSlice,
  mealsSlice,
  sharingSlice,
  shoppingSlice,
  storageSlice,
  weekSlice,
);

/** Each takes the store and the listener middleware's `startListening`. */
const LISTENERS = [
  keepRecordsSaved,
  keepCalendarRead,
  widenEachNewDay,
  keepListsRead,
  keepMealCalendar,
  dropOldMeals,
  keepFamilyInStep,
];

export function createAppStore() {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer,
    // The two checks walk every event on every action, which stalls a development build.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware),
  });
  for (const start of LISTENERS) start(store, listeners.startListening);
  return store;
}
