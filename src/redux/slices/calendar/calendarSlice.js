import { createAction, createSlice, original } from '@reduxjs/toolkit';
import { isSame, keepUnchanged } from '../../../utils/collections';
import { byStart, touches } from '../../../utils/intervals';
import { accessFound } from '../access/accessSlice';

export const calendarReadRequested = createAction('calendar/readRequested');
export const weekReached = createAction('calendar/weekReached');

/** `calendars` is null until listed. `ranges` are the intervals that `entries` cover. */
const UNREAD = { calendars: null, entries: [], ranges: [], error: null };

const keyOf = (entry) => entry.key;

const touchesAny = (entry, ranges) => ranges.some((range) => touches(entry, range));

const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { ...UNREAD, draftRange: null },
  reducers: {
    calendarsListed(state, { payload }) {
      if (!isSame(original(state).calendars, payload)) state.calendars = payload;
    },
    /** `entries` are all that touch the intervals `due`. What lies outside `ranges` is let go. */
    entriesRead(state, { payload: { entries, due, ranges } }) {
      const before = original(state);
      const kept = before.entries.filter(
        (entry) => touchesAny(entry, ranges) && !touchesAny(entry, due),
      );
      // Frozen at the top, thousands of entries are spared Immer's walk through each of them.
      state.entries = Object.freeze(
        keepUnchanged(before.entries, [...kept, ...entries].sort(byStart), keyOf),
      );
      if (!isSame(before.ranges, ranges)) state.ranges = ranges;
      state.error = null;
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

export const { calendarsListed, entriesRead, entryWritten, draftRangeChanged, calendarReadFailed } =
  calendarSlice.actions;

export const selectCalendarError = (state) => state.calendar.error;

/** Whether an interval has been read, so that an empty one really is empty. */
export const selectHasRead = (state, { start, end }) =>
  state.calendar.ranges.some((range) => range.start <= start && range.end >= end);

export default calendarSlice;
