import { completionKey, expiredKeys } from '../../../domain/routines/completions';
import { records } from '../../records';
import { recordsLoaded } from '../../records/recordSlice';
import { selectToday } from '../clock/clockSlice';
import {
  requireTask,
  selectDoneCount,
  selectIsDone,
  selectOwnerId,
  selectTask,
  selectTasks,
  selectTick,
} from './routineSelectors';

const { saved, removed, selectAll } = records.routineCompletions;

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
  const isFirstToday = selectDoneCount(state, selectTasks(state)) === 0;
  if (isFirstToday) dispatch(removed(expiredKeys(selectAll(getState()), today)));
};

/** A task loses its tick in another column or section, also when another device moved it there. */
export function untickMovedTasks({ dispatch, getState }, listen) {
  listen({
    predicate: (action, state, before) =>
      selectTasks(state) !== selectTasks(before) && !recordsLoaded.match(action),
    effect(action, { getOriginalState }) {
      const [before, state] = [getOriginalState(), getState()];
      const columnOf = (task) => `${task.section} ${selectOwnerId(state, task)}`;
      const moved = selectTasks(state).filter((task) => {
        const [was, tick] = [selectTask(before, task.id), selectTick(before, task.id)];
        const tookItsTick = was && tick && tick === selectTick(state, task.id);
        return tookItsTick && columnOf(was) !== columnOf(task);
      });
      if (moved.length === 0) return;
      dispatch(removed(moved.map(({ id }) => completionKey(id, selectToday(state)))));
    },
  });
}
