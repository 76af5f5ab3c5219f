import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { keepCalendarRead } from './slices/calendar/calendarReading';
import { keepFamilyInStep } from './slices/sharing/carrierSync';
import { keepMealCalendar } from './slices/meals/mealCalendar';
import { keepRecordsSaved } from './records/persistence';
import { recordsReducer } from './records';
import { keepShownCalendarsStored } from './slices/calendar/calendarLinks';
import { finishLapsedDeletes } from './slices/shopping/itemDeleting';
import { keepListsRead } from './slices/shopping/shoppingLists';
import { untickMovedTasks } from './slices/routines/routineTicks';
import accessSlice from './slices/access/accessSlice';
import routinesSlice from './slices/routines/routinesSlice';
import calendarSlice from './slices/calendar/calendarSlice';
import clockSlice from './slices/clock/clockSlice';
import hubSlice from './slices/hub/hubSlice';
import mealsSlice from './slices/meals/mealsSlice';
import sharingSlice from './slices/sharing/sharingSlice';
import shoppingSlice from './slices/shopping/shoppingSlice';
import storageSlice from './records/storageSlice';
import weekSlice, { keepWeekCurrent } from './slices/week/weekSlice';

const reducer = combineSlices(
  { records: recordsReducer },
  accessSlice,
  routinesSlice,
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
  keepWeekCurrent,
  keepShownCalendarsStored,
  keepListsRead,
  untickMovedTasks,
  finishLapsedDeletes,
  keepMealCalendar,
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
