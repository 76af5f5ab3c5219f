import { createSelector } from '@reduxjs/toolkit';
import { withoutOldMeals } from '../../../domain/meals/plan';
import { records } from '../../records';
import { recordsLoaded, recordsReplaced } from '../../records/recordSlice';
import { selectCalendars } from '../calendar/calendarLinks';
import { clockTicked, selectToday } from '../clock/clockSlice';
import { updateMealCalendar } from './mealCalendar';
import { forgetEvents, selectMealCalendarId } from './mealsSlice';

const { selectAll, selectByKey, selectWithDeleted } = records.mealPlan;

const selectWhatToWrite = createSelector(
  [selectByKey, records.recipes.selectByKey, selectMealCalendarId, selectCalendars],
  (...parts) => parts,
);

export function keepMealCalendar({ dispatch }, listen) {
  // A meal that arrives by sharing is owed an event, whatever became of the one before it.
  listen({
    actionCreator: recordsReplaced,
    effect(action, { getState, getOriginalState }) {
      const before = selectByKey(getOriginalState());
      const isNew = ({ id, updatedAt }) => before[id]?.updatedAt !== updatedAt;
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

export function dropOldMeals({ dispatch, getState }, listen) {
  listen({
    actionCreator: clockTicked,
    effect() {
      const plan = selectWithDeleted(getState());
      const mealPlan = withoutOldMeals(plan, selectToday(getState()));
      if (mealPlan.length < plan.length) dispatch(recordsReplaced({ mealPlan }));
    },
  });
}
