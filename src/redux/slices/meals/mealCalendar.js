// Keeps the meal calendar in line with the plan. No other code writes a meal's event.
import { createSelector, nanoid, weakMapMemoize } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { identityOf } from '../../../domain/calendar/calendarLinks';
import { splitMarker } from '../../../domain/calendar/markers';
import { isDue, mealEventDetails, rangesAround, reconcile } from '../../../domain/meals/mealEvents';
import { mealEventsById, toPlannedMeal } from '../../../domain/meals/plan';
import { coalesced } from '../../../utils/async';
import { records } from '../../records';
import { whenSaved } from '../../records/persistence';
import { recordsLoaded, recordsReplaced } from '../../records/recordSlice';
import { selectIsSettled, selectSaveError } from '../../records/storageSlice';
import { checkAccess } from '../access/accessSlice';
import { listCalendars, selectCalendars, selectIsUnticked } from '../calendar/calendarLinks';
import { calendarReadRequested } from '../calendar/calendarSlice';
import { clockTicked, selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import { selectSettings, settingsChanged } from '../settings/settings';
import {
  forgetEvents,
  mealWriteFinished,
  selectMealCalendar,
  selectMealCalendarId,
} from './mealsSlice';

const TOKEN_LENGTH = 8;

const selectFormerCalendars = (state) => selectSettings(state).formerMealCalendars;

/** The id of the calendar to write to, or null while it is unticked or the records are changing. */
function selectTargetId(state) {
  const id = selectMealCalendarId(state);
  return selectIsSettled(state) && !selectIsUnticked(state, id) ? id : null;
}

const selectDueMeals = (state) =>
  records.mealPlan
    .selectWithDeleted(state)
    .filter(isDue(selectToday(state), selectSettings(state).mealCalendarChosenAt))
    .map((record) => toPlannedMeal(record, records.recipes.selectMap(state)))
    .map((meal) => ({ ...meal, isPast: meal.date < selectToday(state) }));

/** Makes the writes that `reconcile` asks for. Resolves with the slot's entry, if it has one. */
async function writeMeal(calendarId, meal, { create, kept, update, toDelete }) {
  let entry = kept?.entry;
  if (create) {
    entry = await calendar.createEntry(calendarId, mealEventDetails(meal, nanoid(TOKEN_LENGTH)));
  } else if (update) {
    entry = await calendar.updateEntry(entry, ({ notes }) =>
      mealEventDetails(meal, kept.token, splitMarker(notes).text),
    );
  }
  for (const event of toDelete) await calendar.deleteEntry(event.entry);
  return entry;
}

/** Stores the id of a meal's event, unless the slot or the meal calendar changed while it was written. */
const storeEventId = (meal, entry) => (dispatch, getState) => {
  const record = records.mealPlan.selectOne(getState(), meal.id);
  const isCurrent =
    Date.parse(record?.updatedAt) === Date.parse(meal.stamp) &&
    entry.calendarId === selectMealCalendarId(getState());
  if (isCurrent) dispatch(records.mealPlan.saved({ id: meal.id, calendarEventId: entry.id }));
};

/** Brings a calendar in line with these meals. One that fails does not hold up the others. */
const writeMeals = (calendarId, meals) => async (dispatch, getState) => {
  const familyId = selectFamily(getState())?.id;
  const events = mealEventsById(await calendar.listEntries([calendarId], rangesAround(meals)));
  let hasWritten = false;
  let failure;
  for (const meal of meals) {
    // Stop if the family is being replaced.
    if (!selectIsSettled(getState()) || selectFamily(getState())?.id !== familyId) break;
    const steps = reconcile(meal, events.get(meal.id));
    hasWritten ||= steps.create || steps.update || steps.toDelete.length > 0;
    try {
      const entry = await writeMeal(calendarId, meal, steps);
      if (entry && entry.id !== meal.eventId) dispatch(storeEventId(meal, entry));
    } catch (error) {
      failure ??= error;
    }
  }
  if (hasWritten) dispatch(calendarReadRequested());
  if (failure) throw failure;
};

const fillMealCalendar = () => (dispatch, getState) => {
  const target = selectMealCalendar(getState());
  if (!target) throw new Error('The meal calendar is missing or has changed. Check Settings.');
  if (target.isHidden) throw new Error(`Turn on “${target.title}” in the calendar app.`);
  return dispatch(writeMeals(target.id, selectDueMeals(getState())));
};

/** Removes upcoming meals from a former meal calendar. Only once, as other devices may still use it. */
const emptyFormerCalendar = (id, identity) => async (dispatch, getState) => {
  const state = getState();
  const former = selectCalendars(state).find((one) => one.id === id && one.isWritable);
  if (former && identityOf(former) === identity && id !== selectMealCalendarId(state)) {
    const upcoming = selectDueMeals(state).filter((meal) => !meal.isPast);
    const cleared = upcoming.map((meal) => ({ ...meal, title: null }));
    await dispatch(writeMeals(id, cleared));
  }
  const { [id]: emptied, ...formerMealCalendars } = selectFormerCalendars(getState());
  dispatch(settingsChanged({ formerMealCalendars }));
};

const writeAllMeals = () => async (dispatch, getState) => {
  const formerCalendars = Object.entries(selectFormerCalendars(getState()));
  const hasTarget = () => selectTargetId(getState()) !== null;
  if (formerCalendars.length === 0 && !(hasTarget() && selectDueMeals(getState()).length > 0))
    return;
  // Write no event for a plan that could not be saved. The failed save has its own notice.
  if (!(await dispatch(whenSaved())) || !selectIsSettled(getState())) return;

  if (!(await dispatch(checkAccess('event')))) throw new Error('Calendar access is turned off.');
  // List the calendars again, in case the chosen id now belongs to another calendar.
  await dispatch(listCalendars());
  if (hasTarget()) await dispatch(fillMealCalendar());
  for (const [id, identity] of formerCalendars) await dispatch(emptyFormerCalendar(id, identity));
};

/** One queue for each store, so that two updates never write at once. */
const updaterOf = weakMapMemoize((dispatch) =>
  coalesced(async () => {
    const message = await dispatch(writeAllMeals()).then(
      () => null,
      (error) => `The plan is saved, but the calendar is not up to date. ${error.message}`,
    );
    dispatch(mealWriteFinished(message));
    return message;
  }),
);

/** Resolves with null, or with a message if the calendar could not be updated. */
export const updateMealCalendar = () => (dispatch) => updaterOf(dispatch)();

const selectUpdateInputs = createSelector(
  [
    records.mealPlan.selectMap,
    records.recipes.selectMap,
    selectTargetId,
    selectCalendars,
    selectSaveError,
  ],
  (...parts) => parts,
);

export function keepMealCalendar({ dispatch }, listen) {
  // A meal that arrives by sharing needs an event, even if the slot's earlier event was deleted.
  listen({
    actionCreator: recordsReplaced,
    effect(action, { getState, getOriginalState }) {
      const before = records.mealPlan.selectMap(getOriginalState());
      const isNew = ({ id, updatedAt }) => before.get(id)?.updatedAt !== updatedAt;
      dispatch(forgetEvents(records.mealPlan.selectAll(getState()).filter(isNew)));
    },
  });
  listen({
    predicate: (action, state, previous) =>
      clockTicked.match(action) ||
      (!recordsLoaded.match(action) && selectUpdateInputs(state) !== selectUpdateInputs(previous)),
    effect: () => dispatch(updateMealCalendar()),
  });
}
