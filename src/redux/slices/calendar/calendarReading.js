// The stores announce no changes, so the calendar is read again whenever it may have changed.
import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { WEEKS_DRAWN } from '../../../config/week';
import { rememberIdentities } from '../../../domain/calendar/calendarLinks';
import { dueForRecheck, withUnknownRsvp } from '../../../domain/calendar/rsvps';
import { afterPaint, coalesced, createQueue, nextTask } from '../../../utils/async';
import { isSame, unique } from '../../../utils/collections';
import { rangeOfDays, shiftDay, weekStartOf } from '../../../utils/days';
import { joined } from '../../../utils/intervals';
import { checkAccess, selectAccess } from '../access/accessSlice';
import {
  listCalendars,
  selectLinkedIds,
  selectShownCalendars,
  selectShownIds,
} from './calendarLinks';
import {
  calendarReadFailed,
  calendarReadRequested,
  entriesRead,
  entryWritten,
  rsvpHeard,
  rsvpRecheckRequested,
  selectCalendarError,
  selectHasRead,
  weekReached,
} from './calendarSlice';
import { selectEventsOf } from './eventSelectors';
import { clockTicked, selectNow, selectToday } from '../clock/clockSlice';
import { selectSettings, selectWeekStartsOn, settingsChanged } from '../settings/settings';
import {
  isOutOfReach,
  loadFinished,
  selectIsLoaded,
  selectReadProblems,
} from '../../records/storageSlice';

/** The neighbours are drawn ahead, and theirs are read ahead so that they are drawn only once. */
const WEEKS_READ = [WEEKS_DRAWN[0] - 1, ...WEEKS_DRAWN, WEEKS_DRAWN.at(-1) + 1];

/** Days beyond those are read about this many at a time, so that the app answers in between. */
const DAYS_AT_ONCE = 14;

/** The weeks around the one on screen, and this and next week for Today and the summary. */
function wantedRanges(state) {
  const thisWeek = weekStartOf(selectToday(state), selectWeekStartsOn(state));
  const around = WEEKS_READ.map((step) =>
    rangeOfDays(shiftDay(state.calendar.week ?? thisWeek, 7 * step), 7),
  );
  return [...around, rangeOfDays(thisWeek, 14)];
}

const rememberCalendars = (calendars) => (dispatch, getState) => {
  const state = getState();
  // While stored links are out of reach, what is remembered of them would be dropped.
  if (Object.values(selectReadProblems(state)).some(isOutOfReach)) return;
  const known = selectSettings(state).knownCalendars;
  const knownCalendars = rememberIdentities(known, selectLinkedIds(state), calendars);
  if (!isSame(known, knownCalendars)) dispatch(settingsChanged({ knownCalendars }));
};

const couldNotRead = (what, error) =>
  `${what} could not be read, so this may be out of date. ${error.message}`;

function describeFailures(failures, calendars) {
  if (failures.length === 0) return null;
  const names = failures.map(({ calendarId, isWhole }) => {
    const { title } = calendars.find(({ id }) => id === calendarId);
    return isWhole ? `“${title}”` : `an event in “${title}”`;
  });
  return couldNotRead(unique(names).join(' and ').replace(/^an/, 'An'), failures[0].error);
}

/** Reads the shown calendars. `failedIds` are those that gave nothing, and `error` says why. */
async function readShown(state, ranges, options) {
  const shown = selectShownCalendars(state);
  const ids = shown.map(({ id }) => id);
  const { failures, ...read } = await calendar.readEntries(ids, ranges, options);
  const failedIds = failures.filter(({ isWhole }) => isWhole).map(({ calendarId }) => calendarId);
  return { ...read, failedIds, error: describeFailures(failures, shown) };
}

/** Asks, one at a time, about those of a read's meetings that the `picks` choose. */
const askForRsvps = (meetings, picks) => async (dispatch, getState) => {
  const now = selectNow(getState());
  const due = picks.flatMap((pick) => pick(meetings, getState().calendar.rsvps, now));
  for (const { id, stamp, askIsDeclined } of unique(due)) {
    const answer = await askIsDeclined().then(
      (isDeclined) => ({ isDeclined }),
      (error) => ({ error: error.message }),
    );
    dispatch(rsvpHeard({ id, stamp, askedAt: selectNow(getState()), ...answer }));
  }
};

/** Reads ranges that the slice need not hold. It waits until it is known which are declined. */
const readBeyond = (ranges, options) => async (dispatch, getState) => {
  const read = await readShown(getState(), joined(ranges), options);
  await dispatch(askForRsvps(read.meetings, [withUnknownRsvp]));
  return read;
};

/** Resolves with the events in these ranges, and stores none of them. */
export const readEvents = (ranges) => async (dispatch, getState) => {
  const { entries, failedIds, error } = await dispatch(readBeyond(ranges));
  if (failedIds.length > 0) throw new Error(error);
  return selectEventsOf(getState())(entries);
};

/** Resolves with the timed `entries` of these days and any `error`. An abort `signal` ends it early. */
export const readDays = (days, signal) => async (dispatch) => {
  const pieces = [];
  try {
    for (let at = 0; at < days.length; at += DAYS_AT_ONCE) {
      await nextTask();
      if (signal.aborted) break;
      const ranges = days.slice(at, at + DAYS_AT_ONCE).map((day) => rangeOfDays(day));
      pieces.push(await dispatch(readBeyond(ranges, { isTimedOnly: true })));
    }
  } catch (error) {
    pieces.push({ entries: [], error: couldNotRead('The calendar', error) });
  }
  return {
    entries: pieces.flatMap(({ entries }) => entries),
    error: pieces.find(({ error }) => error)?.error,
  };
};

/**
 * Reads those of the wanted ranges that pass `isDue`, and keeps what is known of the others. Like
 * the reads below, it resolves with the meetings that it met.
 */
const readRanges = (isDue) => async (dispatch, getState) => {
  const wanted = wantedRanges(getState());
  const due = joined(wanted.filter(isDue));
  if (due.length === 0) return [];
  const { meetings, ...read } = await readShown(getState(), due);
  dispatch(entriesRead({ ...read, due, ranges: joined(wanted) }));
  return meetings;
};

const readCalendar = () => async (dispatch) => {
  if (!(await dispatch(checkAccess('event')))) return [];
  dispatch(rememberCalendars(await dispatch(listCalendars())));
  return dispatch(readRanges(() => true));
};

/** Turning a week costs one week's reading. After a failure nothing held is trusted. */
const readUnread = () => (dispatch, getState) => {
  const state = getState();
  const isSound = state.calendar.ranges.length > 0 && selectCalendarError(state) === null;
  return dispatch(isSound ? readRanges((range) => !selectHasRead(state, range)) : readCalendar());
};

const selectWhatToRead = createSelector(
  [selectShownIds, selectShownCalendars, (state) => selectAccess(state, 'event')],
  (...parts) => parts,
);

const isReadTrigger = isAnyOf(
  clockTicked,
  calendarReadRequested,
  rsvpRecheckRequested,
  loadFinished,
);

/** A saved event shows at once. The calendar is read again this much later, when the editor has closed. */
const CONFIRM_AFTER_MS = 300;

export function keepCalendarRead({ dispatch }, listen) {
  // Questions about meetings are slow, so they have their own queue and no read waits for them.
  const [enqueueRead, enqueueQuestions] = [createQueue(), createQueue()];
  const reader = (read) =>
    coalesced(async () => {
      try {
        const meetings = await dispatch(read());
        enqueueQuestions(() => dispatch(askForRsvps(meetings, [withUnknownRsvp, dueForRecheck])));
      } catch (error) {
        dispatch(calendarReadFailed(couldNotRead('The calendar', error)));
      }
    }, enqueueRead);

  listen({
    predicate: (action, state, previous) =>
      selectIsLoaded(state) &&
      (isReadTrigger(action) || selectWhatToRead(state) !== selectWhatToRead(previous)),
    effect: reader(readCalendar),
  });
  listen({
    actionCreator: entryWritten,
    async effect(action, { cancelActiveListeners, delay }) {
      cancelActiveListeners();
      await new Promise(afterPaint);
      await delay(CONFIRM_AFTER_MS);
      dispatch(calendarReadRequested());
    },
  });
  listen({
    predicate: (action, state) => weekReached.match(action) && selectIsLoaded(state),
    effect: reader(readUnread),
  });
}
