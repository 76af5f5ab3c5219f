import { createAction, createSelector, createSlice, original } from '@reduxjs/toolkit';
import { withReply } from '../../../domain/calendar/replies';
import { isSame, keepUnchanged } from '../../../utils/collections';
import { byStart, touches } from '../../../utils/intervals';
import { accessFound } from '../access/accessSlice';

export const calendarReadRequested = createAction('calendar/readRequested');
export const weekReached = createAction('calendar/weekReached');

/**
 * `calendars` is null until listed. `ranges` are the intervals that `entries` cover, and declined
 * invitations are not among those. `error` says what the last read could not get.
 */
const UNREAD = { calendars: null, entries: [], ranges: [], replies: {}, error: null };

const keyOf = (entry) => entry.key;

const touchesAny = (entry, ranges) => ranges.some((range) => touches(entry, range));

const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { ...UNREAD, draftRange: null },
  reducers: {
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
      const attended = entries.filter((entry) => !before.replies[entry.invitationId]?.isDeclined);
      // Frozen at the top, thousands of entries are spared Immer's walk through each of them.
      state.entries = Object.freeze(
        keepUnchanged(before.entries, [...kept, ...attended].sort(byStart), keyOf),
      );
      if (!isSame(before.ranges, ranges)) state.ranges = ranges;
      state.error = error;
    },
    replyHeard(state, { payload: { id, ...reply } }) {
      const { replies, entries } = original(state);
      state.replies = withReply(replies, id, reply);
      if (reply.isDeclined && !replies[id]?.isDeclined) {
        state.entries = Object.freeze(entries.filter((entry) => entry.invitationId !== id));
      }
    },
    /** The user may have answered invitations in another app. The next read asks again. */
    repliesDoubted(state) {
      for (const reply of Object.values(state.replies)) reply.isDoubted = true;
    },
    /** Shows a write at once: `entry` takes the place of `replacedKey`. Either can be absent. */
    entryWritten(state, { payload: { replacedKey, entry } }) {
      const others = original(state).entries.filter(
        ({ key }) => key !== replacedKey && key !== entry?.key,
      );
      state.entries = Object.freeze(entry ? [...others, entry].sort(byStart) : others);
    },
    /** The days of the event being edited are read too, so that its clashes can be named. */
    draftRangeChanged(state, { payload }) {
      state.draftRange = payload;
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
  calendarsListed,
  entriesRead,
  entryWritten,
  draftRangeChanged,
  calendarReadFailed,
  replyHeard,
  repliesDoubted,
} = calendarSlice.actions;

export const selectCalendarError = (state) => state.calendar.error;

/** Why an invitation that is shown could not be asked about, or undefined. */
export const selectReplyError = createSelector(
  [(state) => state.calendar.entries, (state) => state.calendar.replies],
  (entries, replies) => entries.map((entry) => replies[entry.invitationId]?.error).find(Boolean),
);

/** Whether an interval has been read, so that an empty one really is empty. */
export const selectHasRead = (state, { start, end }) =>
  state.calendar.ranges.some((range) => range.start <= start && range.end >= end);

export default calendarSlice;
