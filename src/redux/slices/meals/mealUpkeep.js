import { createSelector } from '@reduxjs/toolkit';
import { records } from '../../records';
import { recordsLoaded, recordsReplaced } from '../../records/recordSlice';
import { selectSaveError } from '../../records/storageSlice';
import { selectCalendars } from '../calendar/calendarLinks';
import { clockTicked } from '../clock/clockSlice';
import { selectReceivingId, updateMealCalendar } from './mealCalendar';
import { forgetEvents } from './mealsSlice';

const { selectAll, selectMap } = records.mealPlan;

const selectWhatToWrite = createSelector(
  [selectMap, records.recipes.selectMap, selectReceivingId, selectCalendars, selectSaveError],
  (...parts) => parts,
);

export function keepMealCalendar({ dispatch }, listen) {
  // A meal that arrives by sharing is owed an event, whatever became of the one before it.
  listen({
    actionCreator: recordsReplaced,
    effect(action, { getState, getOriginalState }) {
      const before = selectMap(getOriginalState());
      const isNew = ({ id, updatedAt }) => before.get(id)?.updatedAt !== updatedAt;
      dispatch(forgetEvents(selectAll(getState()).filter(isNew)));
    },
  });
  // What another browser tab saved, that tab writes.
  listen({
    predicate: (action, state, previous) =>
      clockTicked.match(action) ||
      (!recordsLoaded.match(action) && selectWhatToWrite(state) !== selectWhatToWrite(previous)),
    effect: () => dispatch(updateMealCalendar()),
  });
}
