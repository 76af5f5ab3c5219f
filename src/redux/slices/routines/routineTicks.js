import { completionKey, expiredKeys } from '../../../domain/routines/completions';
import { sampleRoutines } from '../../../domain/sample/routines';
import { records } from '../../records';
import { selectToday } from '../clock/clockSlice';
import { requireTask, selectOwnerId } from './routineTasks';

const { saved, removed, selectAll, selectByKey } = records.routineCompletions;

/** A task is done while it has a completion with today's date, so midnight resets nothing. */
export const selectIsDone = (state, taskId) =>
  completionKey(taskId, selectToday(state)) in selectByKey(state);

export const selectDoneCount = (state, tasks) =>
  tasks.filter((task) => selectIsDone(state, task.id)).length;

const completionOf = (state, task) => ({
  taskId: task.id,
  date: selectToday(state),
  memberId: selectOwnerId(state, task),
  doneAt: new Date().toISOString(),
});

export const toggleTask = (taskId) => (dispatch, getState) => {
  const state = getState();
  const today = selectToday(state);
  if (selectIsDone(state, taskId)) {
    dispatch(removed(completionKey(taskId, today)));
    return;
  }
  dispatch(saved(completionOf(state, requireTask(state, taskId))));
  const isFirstToday = selectDoneCount(state, records.routineTasks.selectAll(state)) === 0;
  if (isFirstToday) dispatch(removed(expiredKeys(selectAll(getState()), today)));
};

export const addSampleRoutines = () => (dispatch, getState) => {
  const samples = sampleRoutines();
  const done = samples.filter(({ isDone }) => isDone);
  dispatch(records.routineTasks.saved(samples.map(({ task }) => task)));
  dispatch(saved(done.map(({ task }) => completionOf(getState(), task))));
};
