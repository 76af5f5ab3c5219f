import { createAction, createSelector, createSlice, original } from '@reduxjs/toolkit';
import { meetingIdOf, withRsvp } from '../../../domain/calendar/rsvps';
import { isSame, keepUnchanged } from '../../../utils/collections';
import { byStart, touches } from '../../../utils/intervals';
import { accessFound } from '../access/accessSlice';

export const calendarReadRequested = createAction('calendar/readRequested');

/**
 * `calendars` is null until listed. `ranges` are the intervals that `entries` cover. `error`
 * says what the last read could not get.
 */
const UNREAD = { calendars: null, entries: [], ranges: [], rsvps: {}, error: null };

const keyOf = (entry) => entry.key;

const touchesAny = (entry, ranges) => ranges.some((range) => touches(entry, range));

const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { ...UNREAD, week: null },
  reducers: {
    /** The first day of the week on screen, around which the calendar is read. */
    weekReached(state, { payload }) {
      state.week = payload;
    },
    calendarsListed(state, { payload }) {
      if (!isSame(original(state).calendars, payload)) state.calendars = payload;
    },
    /**
     * `entries` are all that touch the intervals `due`, but for the calendars in `failedIds`, which
     * keep what they had. What lies outside `ranges` is let go.
     */
    entriesRead(state, { payload: { entries, due, ranges, failedIds, error } }) {
      const before = original(state);
      const isReplaced = (entry) => touchesAny(entry, due) && !failedIds.includes(entry.calendarId);
      const kept = before.entries.filter(
        (entry) => touchesAny(entry, ranges) && !isReplaced(entry),
      );
      // Frozen at the top, thousands of entries are spared Immer's walk through each of them.
      state.entries = Object.freeze(
        keepUnchanged(before.entries, [...kept, ...entries].sort(byStart), keyOf),
      );
      if (!isSame(before.ranges, ranges)) state.ranges = ranges;
      state.error = error;
    },
    rsvpHeard(state, { payload: { id, ...rsvp } }) {
      state.rsvps = withRsvp(original(state).rsvps, id, rsvp);
    },
    /** The user may have answered meetings in another app. The next read asks again. */
    rsvpRecheckRequested(state) {
      for (const rsvp of Object.values(state.rsvps)) rsvp.isStale = true;
    },
    /** Shows a write at once: `entry` takes the place of `replacedKey`. Either can be absent. */
    entryWritten(state, { payload: { replacedKey, entry } }) {
      const others = original(state).entries.filter(
        ({ key }) => key !== replacedKey && key !== entry?.key,
      );
      state.entries = Object.freeze(entry ? [...others, entry].sort(byStart) : others);
    },
    calendarReadFailed(state, { payload }) {
      state.error = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accessFound, (state, { payload: { kind, access } }) => {
      if (kind === 'event' && access !== 'granted') Object.assign(state, UNREAD);
    }),
});

export const {
  weekReached,
  calendarsListed,
  entriesRead,
  entryWritten,
  calendarReadFailed,
  rsvpHeard,
  rsvpRecheckRequested,
} = calendarSlice.actions;

export const selectCalendarError = (state) => state.calendar.error;

/** Why a meeting that is shown could not be asked about, or undefined. */
export const selectRsvpError = createSelector(
  [(state) => state.calendar.entries, (state) => state.calendar.rsvps],
  (entries, rsvps) =>
    entries
      .map((entry) => entry.isInvited && rsvps[meetingIdOf(entry)])
      .find((rsvp) => rsvp?.error && !rsvp.isDeclined)?.error,
);

/** Whether an interval has been read, so that an empty one really is empty. */
export const selectHasRead = (state, { start, end }) =>
  state.calendar.ranges.some((range) => range.start <= start && range.end >= end);

export default calendarSlice;
