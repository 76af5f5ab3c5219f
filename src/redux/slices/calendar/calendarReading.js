// The stores announce no changes, so the calendar is read again whenever it may have changed.
import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { WEEKS_DRAWN } from '../../../config/week';
import { rememberIdentities } from '../../../domain/calendar/calendarLinks';
import { deriveEvents } from '../../../domain/calendar/events';
import { coalesced, createQueue } from '../../../utils/async';
import { isSame, unique } from '../../../utils/collections';
import { rangeOfDays, shiftDay } from '../../../utils/days';
import { byStart, joined } from '../../../utils/intervals';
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
  draftRangeChanged,
  entriesRead,
  entryWritten,
  repliesDoubted,
  selectCalendarError,
  selectHasRead,
  weekReached,
} from './calendarSlice';
import { selectLinks } from './eventSelectors';
import { askForReplies } from './replies';
import { clockTicked } from '../clock/clockSlice';
import { selectSettings, settingsChanged } from '../settings/settings';
import {
  isOutOfReach,
  loadFinished,
  selectIsLoaded,
  selectReadProblems,
} from '../../records/storageSlice';
import { selectShownWeek, selectThisWeek } from '../week/weekSlice';

/** The neighbours are drawn ahead, and theirs are read ahead so that they are drawn only once. */
const WEEKS_READ = [WEEKS_DRAWN[0] - 1, ...WEEKS_DRAWN, WEEKS_DRAWN.at(-1) + 1];

/** The weeks around the one on screen, and this and next week for Today and the summary, and a draft's. */
function wantedRanges(state) {
  const around = WEEKS_READ.map((step) =>
    rangeOfDays(shiftDay(selectShownWeek(state), 7 * step), 7),
  );
  return [...around, rangeOfDays(selectThisWeek(state), 14), state.calendar.draftRange].filter(
    Boolean,
  );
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

/**
 * Reads those of the wanted ranges that pass `isDue`, and keeps what is known of the others. Like
 * the reads below, it resolves with the invitations that it met.
 */
const readRanges = (isDue) => async (dispatch, getState) => {
  const wanted = wantedRanges(getState());
  const due = joined(wanted.filter(isDue));
  if (due.length === 0) return [];
  const shown = selectShownCalendars(getState());
  const ids = shown.map(({ id }) => id);
  const { entries, invitations, failures } = await calendar.readEntries(ids, due);
  const failedIds = failures.filter(({ isWhole }) => isWhole).map(({ calendarId }) => calendarId);
  const error = describeFailures(failures, shown);
  dispatch(entriesRead({ entries, due, ranges: joined(wanted), failedIds, error }));
  return invitations;
};

/** Resolves with the events in these ranges, which may lie beyond the weeks that the slice holds. */
export const readEvents = (ranges) => async (dispatch, getState) => {
  const shown = selectShownCalendars(getState());
  const ids = shown.map(({ id }) => id);
  const { entries, failures } = await calendar.readEntries(ids, joined(ranges));
  if (failures.length > 0) throw new Error(describeFailures(failures, shown));
  const { replies } = getState().calendar;
  const attended = entries.filter((entry) => !replies[entry.invitationId]?.isDeclined);
  return deriveEvents(attended.sort(byStart), selectLinks(getState()));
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

const isReadTrigger = isAnyOf(clockTicked, calendarReadRequested, repliesDoubted, loadFinished);

/** A write is shown from its own reply. The read that confirms it waits until that is painted. */
const CONFIRM_AFTER_MS = 80;

export function keepCalendarRead({ dispatch }, listen) {
  // Questions about invitations are slow, so they have their own queue and no read waits for them.
  const [enqueueRead, enqueueQuestions] = [createQueue(), createQueue()];
  const reader = (read) =>
    coalesced(async () => {
      try {
        const invitations = await dispatch(read());
        enqueueQuestions(() => dispatch(askForReplies(invitations)));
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
    async effect(action, { delay }) {
      await delay(CONFIRM_AFTER_MS);
      dispatch(calendarReadRequested());
    },
  });
  listen({ matcher: isAnyOf(weekReached, draftRangeChanged), effect: reader(readUnread) });
}
