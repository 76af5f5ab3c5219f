import { createSelector, createSlice } from '@reduxjs/toolkit';
import { overlapsInColumn } from '../../../domain/week/slots';
import { dayOf, daysBetween, shiftDay, weekStartOf } from '../../../utils/days';
import { weekReached } from '../calendar/calendarSlice';
import { selectAgenda } from '../calendar/eventSelectors';
import { clockTicked, selectToday } from '../clock/clockSlice';
import { selectMembers } from '../family/family';
import { selectSettings, selectWeekStartsOn } from '../settings/settings';

/**
 * Where a field is null, the Week follows today, widens the usual day and shows every member.
 * `drops` holds, by key, the new times and members of dropped events that are still being saved.
 */
const initialState = { pagedTo: null, wideIndex: null, memberId: null, resets: 0, drops: {} };

const weekSlice = createSlice({
  name: 'week',
  initialState,
  reducers: {
    weekPaged(state, { payload }) {
      state.pagedTo = payload;
    },
    dayWidened(state, { payload }) {
      state.wideIndex = payload;
    },
    memberChosen(state, { payload }) {
      state.memberId = payload;
    },
    eventDropped(state, { payload: { key, start, end, memberIds } }) {
      state.drops[key] = { start, end, memberIds };
    },
    dropSettled(state, { payload: key }) {
      delete state.drops[key];
    },
    returnedToToday(state) {
      state.pagedTo = null;
      state.wideIndex = null;
    },
    weekReset: (state) => ({ ...initialState, resets: state.resets + 1 }),
  },
  extraReducers: (builder) =>
    builder.addCase(clockTicked, (state, { payload: { today } }) => {
      const daysIn = state.pagedTo ? daysBetween(state.pagedTo, today) : -1;
      if (daysIn >= 0 && daysIn < 7) state.pagedTo = null;
    }),
});

export const { dayWidened, dropSettled, eventDropped, memberChosen, returnedToToday, weekReset } =
  weekSlice.actions;

export const selectThisWeek = createSelector(selectToday, selectWeekStartsOn, weekStartOf);

/** The first day of the week on screen. Its middle decides, in case the week's start changed. */
export const selectShownWeek = createSelector(
  [(state) => state.week.pagedTo, selectThisWeek, selectWeekStartsOn],
  (pagedTo, thisWeek, startsOn) =>
    pagedTo ? weekStartOf(shiftDay(pagedTo, 3), startsOn) : thisWeek,
);

export const selectTodayIndex = createSelector(selectThisWeek, selectToday, daysBetween);

/** The index of the day that the user widened, or null if they have not chosen. */
export const selectWidenedIndex = (state) => state.week.wideIndex;

export const selectIsAwayFromToday = (state) => state.week.pagedTo !== null;

/** Changes whenever the Week should scroll back to the daytime. */
export const selectWeekResets = (state) => state.week.resets;

export const selectDrops = (state) => state.week.drops;

export const selectIsList = (state) => selectSettings(state).weekAsList;

export const selectChosenMember = (state) =>
  selectMembers(state).find((member) => member.id === state.week.memberId);

/** The day that a new event goes to: the widened one, or else today's weekday in the week on screen. */
export const selectWideDay = (state) =>
  shiftDay(selectShownWeek(state), selectWidenedIndex(state) ?? selectTodayIndex(state));

const showWeek = (week) => (dispatch, getState) =>
  dispatch(weekSlice.actions.weekPaged(week === selectThisWeek(getState()) ? null : week));

export const turnWeek = (count) => (dispatch, getState) =>
  dispatch(showWeek(shiftDay(selectShownWeek(getState()), count * 7)));

/** Goes to a day's week and widens that day. */
export const goToDay = (day) => (dispatch, getState) => {
  const week = weekStartOf(day, selectWeekStartsOn(getState()));
  dispatch(showWeek(week));
  dispatch(dayWidened(daysBetween(week, day)));
};

/** Goes to a day with every member shown, so that none of its events is hidden. */
export const showDay = (day) => (dispatch) => {
  dispatch(memberChosen(null));
  dispatch(goToDay(day));
};

/** Widens the day of an event that was just saved at these times, if it overlaps another there. */
export const widenOverlap = (times) => (dispatch, getState) => {
  const day = dayOf(times.start);
  const index = daysBetween(selectShownWeek(getState()), day);
  if (index < 0 || index >= 7) return;
  const { events } = selectAgenda(getState(), day);
  const saved = events.filter(({ start, end }) => start === times.start && end === times.end);
  if (saved.some((event) => overlapsInColumn(event, events))) dispatch(dayWidened(index));
};

/** Long enough for a turn to be painted. Its week was read beforehand, as a neighbour. */
const READ_AFTER_MS = 50;

/** Has the calendar read around the week on screen, and lets a widened day go back at midnight. */
export function keepWeekCurrent({ dispatch, getState }, listen) {
  listen({
    predicate: (action, state, previous) => selectShownWeek(state) !== selectShownWeek(previous),
    async effect(action, { delay }) {
      await delay(READ_AFTER_MS);
      dispatch(weekReached(selectShownWeek(getState())));
    },
  });
  listen({
    predicate: (action, state, previous) => selectToday(state) !== selectToday(previous),
    effect: () => dispatch(dayWidened(null)),
  });
}

export default weekSlice;
