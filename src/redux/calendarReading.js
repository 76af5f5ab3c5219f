// The stores announce no changes, so the calendar is read again whenever it may have changed.
import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { calendar } from '../api/calendar';
import { rememberIdentities } from '../domain/calendarLinks';
import { coalesced } from '../utils/async';
import { isSame } from '../utils/collections';
import { rangeOfDays, shiftDay } from '../utils/days';
import { byStart, clustersOf, spanOf } from '../utils/intervals';
import { checkAccess, selectAccess } from './slices/accessSlice';
import { listCalendars, selectLinkedIds, selectShownCalendars } from './slices/calendarLinks';
import {
  calendarReadFailed,
  calendarReadRequested,
  draftRangeChanged,
  entriesRead,
  entryWritten,
  selectHasRead,
} from './slices/calendarSlice';
import { clockTicked } from './slices/clockSlice';
import { selectSettings, settingsChanged } from './slices/settingsSlice';
import {
  isOutOfReach,
  loadFinished,
  selectIsLoaded,
  selectReadProblems,
} from './slices/storageSlice';
import { selectShownWeek, selectThisWeek } from './slices/weekSlice';

/** The neighbours are drawn ahead, and theirs are read ahead so that they are drawn only once. */
const WEEKS_AROUND = 2;

/** The weeks around the one on screen, and this and next week for Today and the summary, and a draft's. */
function wantedRanges(state) {
  const around = shiftDay(selectShownWeek(state), -7 * WEEKS_AROUND);
  const ranges = [
    rangeOfDays(around, 7 * (2 * WEEKS_AROUND + 1)),
    rangeOfDays(selectThisWeek(state), 14),
    state.calendar.draftRange,
  ];
  return clustersOf(ranges.filter(Boolean).sort(byStart)).map(spanOf);
}

const rememberCalendars = (calendars) => (dispatch, getState) => {
  const state = getState();
  // While stored links are out of reach, what is remembered of them would be dropped.
  if (Object.values(selectReadProblems(state)).some(isOutOfReach)) return;
  const known = selectSettings(state).knownCalendars;
  const knownCalendars = rememberIdentities(known, selectLinkedIds(state), calendars);
  if (!isSame(known, knownCalendars)) dispatch(settingsChanged({ knownCalendars }));
};

const readCalendar = () => async (dispatch, getState) => {
  if (!(await dispatch(checkAccess('event')))) return;
  dispatch(rememberCalendars(await dispatch(listCalendars())));
  const ids = selectShownCalendars(getState()).map((one) => one.id);
  const ranges = wantedRanges(getState());
  dispatch(entriesRead({ entries: await calendar.listEntries(ids, ranges), ranges }));
};

const selectWhatToRead = createSelector(
  [selectLinkedIds, selectShownCalendars, (state) => selectAccess(state, 'event')],
  (...parts) => parts,
);

const isReadTrigger = isAnyOf(clockTicked, calendarReadRequested, loadFinished);

/** A write is shown from its own reply. The read that confirms it waits until that is painted. */
const CONFIRM_AFTER_MS = 80;

export function keepCalendarRead({ dispatch }, listen) {
  listen({
    predicate: (action, state, previous) =>
      selectIsLoaded(state) &&
      (isReadTrigger(action) || selectWhatToRead(state) !== selectWhatToRead(previous)),
    effect: coalesced(() =>
      dispatch(readCalendar()).catch((error) => dispatch(calendarReadFailed(error.message))),
    ),
  });
  listen({
    actionCreator: entryWritten,
    async effect(action, { delay }) {
      await delay(CONFIRM_AFTER_MS);
      dispatch(calendarReadRequested());
    },
  });
  listen({
    actionCreator: draftRangeChanged,
    effect({ payload: range }, { getState }) {
      if (range && !selectHasRead(getState(), range)) dispatch(calendarReadRequested());
    },
  });
}
