import { createSelector } from '@reduxjs/toolkit';
import { completionKey } from '../../../domain/routines/completions';
import { columnsOf, ownersAmong } from '../../../domain/routines/tasks';
import { perDate } from '../../memoize';
import { records } from '../../records';
import { selectToday } from '../clock/clockSlice';
import { selectMemberAliases, selectMembers } from '../family/family';
import { selectIsEditing } from './routinesSlice';

export const selectTasks = records.routineTasks.selectAll;
export const selectTask = records.routineTasks.selectOne;

export const selectColumnOwners = createSelector(selectMembers, ownersAmong);

const selectColumnsOn = perDate((day, section) =>
  createSelector([selectTasks, selectColumnOwners, selectMemberAliases], (tasks, owners, aliases) =>
    columnsOf(tasks, owners, aliases, section, day),
  ),
);

/** A section's columns, each with its `owner`, all its `tasks`, and those `due` today. */
export const selectColumns = (state, section) =>
  selectColumnsOn(state, selectToday(state), section);

/** The same, with the tasks that the board has `shown`: today's, or in Edit all of them. */
export const selectShownColumns = createSelector(
  [selectColumns, selectIsEditing],
  (columns, isEditing) =>
    columns.map((column) => ({ ...column, shown: isEditing ? column.tasks : column.due })),
);

/** What the board lacks, outside Edit: a "child", any "tasks" in this section, or nothing. */
export function selectLacking(state, section) {
  if (selectIsEditing(state)) return null;
  const columns = selectColumns(state, section);
  if (columns.length === 1) return 'child';
  return columns.every(({ tasks }) => tasks.length === 0) ? 'tasks' : null;
}

/** The id of the column that a task is in, which is not its `ownerId` once members were joined. */
export const selectOwnerId = (state, task) =>
  selectMemberAliases(state).get(task.ownerId) ?? task.ownerId;

/** A task is done while it has a completion with today's date, so midnight resets nothing. */
export const selectTick = (state, taskId) =>
  records.routineCompletions.selectOne(state, completionKey(taskId, selectToday(state)));

export const selectIsDone = (state, taskId) => selectTick(state, taskId) !== undefined;

export const selectDoneCount = (state, tasks) =>
  tasks.filter((task) => selectIsDone(state, task.id)).length;

export function requireTask(state, id) {
  const task = selectTask(state, id);
  if (!task) throw new Error('This task has been deleted in the meantime.');
  return task;
}

/** The column of a task, or of anything else with a `section` and an `ownerId`. */
export const selectColumnOf = (state, task) =>
  selectShownColumns(state, task.section).find(
    ({ owner }) => owner.id === selectOwnerId(state, task),
  );

export function requireColumn(state, task) {
  const column = selectColumnOf(state, task);
  if (!column) throw new Error('The task cannot go to a child who is no longer on the board.');
  return column;
}
