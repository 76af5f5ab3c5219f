import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sectionAt } from '../../../domain/routines/tasks';
import { MINUTE } from '../../../utils/days';
import { records } from '../../records';
import { clockTicked, selectNow } from '../clock/clockSlice';

const UNTOUCHED_AFTER = 10 * MINUTE;

/** With a null section, the board follows the time of day. It has yet to scroll to `taskToShow`. */
const initialState = { section: null, isEditing: false, taskToShow: null, touchedAt: 0 };

const touch = (payload) => ({ payload, meta: { now: Date.now() } });

const routinesSlice = createSlice({
  name: 'routines',
  initialState,
  reducers: {
    boardSet: {
      prepare: touch,
      reducer: (state, { payload, meta }) => ({ ...state, ...payload, touchedAt: meta.now }),
    },
    taskShown: (state) => ({ ...state, taskToShow: null }),
    boardReset: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(clockTicked, (state, { payload: { now } }) =>
        Math.abs(now - state.touchedAt) < UNTOUCHED_AFTER ? state : initialState,
      )
      .addMatcher(
        isAnyOf(
          ...[records.routineTasks, records.routineCompletions].flatMap((type) => [
            type.saved,
            type.removed,
          ]),
        ),
        (state, { meta }) => ({ ...state, touchedAt: meta.now }),
      ),
  selectors: {
    selectIsEditing: (state) => state.isEditing,
    selectTaskToShow: (state) => state.taskToShow,
  },
});

const { boardSet } = routinesSlice.actions;
export const { boardReset, taskShown } = routinesSlice.actions;
export const { selectIsEditing, selectTaskToShow } = routinesSlice.selectors;

export const selectCurrentSection = (state) => sectionAt(selectNow(state));

export const selectShownSection = (state) => state.routines.section ?? selectCurrentSection(state);

/** Edit holds on to its section, even if that is the current one. */
const setBoard = (section, isEditing) => (dispatch, getState) => {
  const followsClock = !isEditing && section === selectCurrentSection(getState());
  dispatch(boardSet({ section: followsClock ? null : section, isEditing }));
};

export const setEditing = (isEditing) => (dispatch, getState) =>
  dispatch(setBoard(selectShownSection(getState()), isEditing));

export const showSection = (section) => (dispatch, getState) =>
  dispatch(setBoard(section, selectIsEditing(getState())));

export const showTask =
  ({ id, section }) =>
  (dispatch) => {
    dispatch(showSection(section));
    dispatch(boardSet({ taskToShow: id }));
  };

export default routinesSlice;
