import { createSelector, createSlice } from '@reduxjs/toolkit';
import { widenedOr } from '../../../domain/week/columns';
import { daysBetween, shiftDay, weekStartOf } from '../../../utils/days';
import { clockTicked, selectToday } from '../clock/clockSlice';
import { selectMembers } from '../family/family';
import { selectSettings, selectWeekStartsOn } from '../settings/settings';

/** With null, the Week follows today, widens the day that suits the screen and shows all members. */
const initialState = { pagedTo: null, wideIndex: null, memberId: null, resets: 0 };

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

export const { dayWidened, memberChosen, returnedToToday, weekReset } = weekSlice.actions;

export const selectThisWeek = createSelector(selectToday, selectWeekStartsOn, weekStartOf);

/** The first day of the week on screen. Its middle decides, in case the week's start changed. */
export const selectShownWeek = createSelector(
  [(state) => state.week.pagedTo, selectThisWeek, selectWeekStartsOn],
  (pagedTo, thisWeek, startsOn) =>
    pagedTo ? weekStartOf(shiftDay(pagedTo, 3), startsOn) : thisWeek,
);

export const selectTodayIndex = createSelector(selectThisWeek, selectToday, daysBetween);

/** The index of the day that the user widened, NO_DAY, or null if they have not chosen. */
export const selectWidenedIndex = (state) => state.week.wideIndex;

export const selectIsAwayFromToday = (state) => state.week.pagedTo !== null;

/** Changes whenever the Week should scroll back to the daytime. */
export const selectWeekResets = (state) => state.week.resets;

export const selectIsList = (state) => selectSettings(state).weekAsList;

export const selectChosenMember = (state) =>
  selectMembers(state).find((member) => member.id === state.week.memberId);

/** The day that a new event goes to: the widened one, or else today's weekday in the week on screen. */
export const selectWideDay = (state) =>
  shiftDay(selectShownWeek(state), widenedOr(selectWidenedIndex(state), selectTodayIndex(state)));

const showWeek = (week) => (dispatch, getState) =>
  dispatch(weekSlice.actions.weekPaged(week === selectThisWeek(getState()) ? null : week));

export const turnWeek = (count) => (dispatch, getState) =>
  dispatch(showWeek(shiftDay(selectShownWeek(getState()), count * 7)));

/** Goes to a day's week and widens that day. */
export const goToDay = (day) => (dispatch, getState) => {
  if (day === selectToday(getState())) return dispatch(returnedToToday());
  const week = weekStartOf(day, selectWeekStartsOn(getState()));
  dispatch(showWeek(week));
  return dispatch(dayWidened(daysBetween(week, day)));
};

/** Goes to a day with every member shown, so that none of its events is hidden. */
export const showDay = (day) => (dispatch) => {
  dispatch(memberChosen(null));
  dispatch(goToDay(day));
};

/** On a new day, that day becomes the wide one. */
export function widenEachNewDay({ dispatch }, listen) {
  listen({
    predicate: (action, state, previous) =>
      selectToday(state) !== selectToday(previous) && state.week.pagedTo === null,
    effect: () => dispatch(dayWidened(null)),
  });
}

export default weekSlice;
