// The one way in which meals reach a calendar: it is compared with the plan, and put right.
import { nanoid, weakMapMemoize } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { identityOf } from '../../../domain/calendar/calendarLinks';
import { splitMarker } from '../../../domain/calendar/markers';
import { isDue, mealEventDetails, rangesAround, reconcile } from '../../../domain/meals/mealEvents';
import { mealEventsById, toPlannedMeal } from '../../../domain/meals/plan';
import { coalesced } from '../../../utils/async';
import { records } from '../../records';
import { whenSaved } from '../../records/persistence';
import { selectIsSettled } from '../../records/storageSlice';
import { checkAccess } from '../access/accessSlice';
import { listCalendars, selectCalendars, selectIsUnticked } from '../calendar/calendarLinks';
import { calendarReadRequested } from '../calendar/calendarSlice';
import { selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import { mealWriteFinished, selectMealCalendar, selectMealCalendarId } from './mealsSlice';
import { selectSettings, settingsChanged } from '../settings/settings';

const TOKEN_LENGTH = 8;

const selectFormerCalendars = (state) => selectSettings(state).formerMealCalendars;

/** The id of the calendar that takes meals now. One that is unticked waits until it is ticked. */
export function selectReceivingId(state) {
  const id = selectMealCalendarId(state);
  return selectIsSettled(state) && !selectIsUnticked(state, id) ? id : null;
}

const selectDueMeals = (state) =>
  records.mealPlan
    .selectWithDeleted(state)
    .filter(isDue(selectToday(state), selectSettings(state).mealCalendarChosenAt))
    .map((record) => toPlannedMeal(record, records.recipes.selectMap(state)))
    .map((meal) => ({ ...meal, isPast: meal.date < selectToday(state) }));

/** Carries out what `reconcile` decided. Resolves with the slot's entry, if it has one. */
async function carryOut(calendarId, meal, { create, kept, update, unwanted }) {
  let entry = kept?.entry;
  if (create) {
    entry = await calendar.createEntry(calendarId, mealEventDetails(meal, nanoid(TOKEN_LENGTH)));
  } else if (update) {
    entry = await calendar.updateEntry(entry, ({ notes }) =>
      mealEventDetails(meal, kept.token, splitMarker(notes).text),
    );
  }
  for (const event of unwanted) await calendar.deleteEntry(event.entry);
  return entry;
}

/** Notes a meal's event, unless the slot or the meal calendar changed while it was written. */
const rememberEvent = (meal, entry) => (dispatch, getState) => {
  const record = records.mealPlan.selectOne(getState(), meal.id);
  const isCurrent =
    Date.parse(record?.updatedAt) === Date.parse(meal.stamp) &&
    entry.calendarId === selectMealCalendarId(getState());
  if (isCurrent) dispatch(records.mealPlan.saved({ id: meal.id, calendarEventId: entry.id }));
};

/** Puts a calendar right for these meals. One that fails does not hold up the others. */
const writeMeals = (calendarId, meals) => async (dispatch, getState) => {
  const familyId = selectFamily(getState())?.id;
  const events = mealEventsById(await calendar.listEntries([calendarId], rangesAround(meals)));
  let hasWritten = false;
  let failure;
  for (const meal of meals) {
    // The meals of a family that is being replaced are written no further.
    if (!selectIsSettled(getState()) || selectFamily(getState())?.id !== familyId) break;
    const steps = reconcile(meal, events.get(meal.id));
    hasWritten ||= steps.create || steps.update || steps.unwanted.length > 0;
    try {
      const entry = await carryOut(calendarId, meal, steps);
      if (entry && entry.id !== meal.eventId) dispatch(rememberEvent(meal, entry));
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

/** Takes the meals from today on out of a former meal calendar. Once only: others may use it. */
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
  const formers = Object.entries(selectFormerCalendars(getState()));
  const hasTarget = () => selectReceivingId(getState()) !== null;
  if (formers.length === 0 && !(hasTarget() && selectDueMeals(getState()).length > 0)) return;
  // No event tells of a plan that a restart would lose. The failed save has its own notice.
  if (!(await dispatch(whenSaved())) || !selectIsSettled(getState())) return;

  if (!(await dispatch(checkAccess('event')))) throw new Error('Calendar access is turned off.');
  // Listed afresh, so that an id that has come to name another calendar is never written to.
  await dispatch(listCalendars());
  if (hasTarget()) await dispatch(fillMealCalendar());
  for (const [id, identity] of formers) await dispatch(emptyFormerCalendar(id, identity));
};

const writerOf = weakMapMemoize((dispatch) =>
  coalesced(async () => {
    const message = await dispatch(writeAllMeals()).then(
      () => null,
      (error) => `The plan is saved, but the calendar is not up to date. ${error.message}`,
    );
    dispatch(mealWriteFinished(message));
    return message;
  }),
);

/** Resolves with null, or with a message if the calendar could not be put right. */
export const updateMealCalendar = () => (dispatch) => writerOf(dispatch)();
