import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { keepCalendarRead } from './calendarReading';
import * as kitchen from './kitchenSetup';
import { keepRecordsSaved } from './persistence';
import { recordsReducer } from './records';
import * as routines from './routineSetup';
import * as sharing from './sharingSetup';
import accessSlice from './slices/accessSlice';
import calendarSlice from './slices/calendarSlice';
import clockSlice from './slices/clockSlice';
import hubSlice from './slices/hubSlice';
import storageSlice from './slices/storageSlice';
import weekSlice, { widenEachNewDay } from './slices/weekSlice';

const reducer = combineSlices(
  { records: recordsReducer },
  accessSlice,
  calendarSlice,
  clockSlice,
  hubSlice,
  storageSlice,
  weekSlice,
  ...kitchen.SLICES,
  ...routines.SLICES,
  ...sharing.SLICES,
);

/** Each takes the store and the listener middleware's `startListening`. */
const LISTENERS = [
  keepRecordsSaved,
  keepCalendarRead,
  widenEachNewDay,
  ...kitchen.LISTENERS,
  ...routines.LISTENERS,
  ...sharing.LISTENERS,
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
