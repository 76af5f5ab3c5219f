import { createSelector, nanoid } from '@reduxjs/toolkit';
import { nextSortIndex, SORT_GAP } from '../../../domain/family/members';
import { editsForMove } from '../../../domain/routines/ordering';
import { columnsOf, missingTitles, ownersAmong, suggestIcon } from '../../../domain/routines/tasks';
import { tidy } from '../../../utils/text';
import { records } from '../../records';
import { showSection } from './routinesSlice';
import { selectFamily, selectMemberAliases, selectMembers } from '../family/family';

const { saved, removed, selectAll, selectOne } = records.routineTasks;

export const selectTask = selectOne;

export const selectColumnOwners = createSelector(selectMembers, ownersAmong);

/** Takes a section. */
export const selectColumns = createSelector(
  [selectAll, selectColumnOwners, selectMemberAliases, (state, section) => section],
  columnsOf,
);

function requireColumn(state, section, ownerId) {
  const column = selectColumns(state, section).find(({ owner }) => owner.id === ownerId);
  if (!column) throw new Error('That child is no longer on the board. Choose another column.');
  return column;
}

export function requireTask(state, id) {
  const task = selectTask(state, id);
  if (!task) throw new Error('This task has been deleted in the meantime.');
  return task;
}

/** The id of the column that a task is in, which is not its `ownerId` once members were joined. */
export const selectOwnerId = (state, task) =>
  selectMemberAliases(state).get(task.ownerId) ?? task.ownerId;

/** The `owner` and `tasks` of the column that shows a task, and its `index` there. */
export function selectPlaceOf(state, id) {
  const task = requireTask(state, id);
  const column = requireColumn(state, task.section, selectOwnerId(state, task));
  return { ...column, index: column.tasks.indexOf(task) };
}

/** New records for the end of a column. Each draft has a `title` and an `icon`. */
function appended(state, section, { owner, tasks }, drafts) {
  return drafts.map(({ title, icon }, index) => ({
    id: nanoid(10),
    familyId: selectFamily(state).id,
    section,
    ownerId: owner.id,
    title: tidy(title),
    icon,
    sortIndex: nextSortIndex(tasks) + index * SORT_GAP,
  }));
}

export const addTask = (draft) => (dispatch, getState) => {
  const column = requireColumn(getState(), draft.section, draft.ownerId);
  dispatch(saved(appended(getState(), draft.section, column, [draft])));
  dispatch(showSection(draft.section));
};

/** Changes the given fields. With another owner or section, the task goes to that column's end. */
export const changeTask = (id, fields) => (dispatch, getState) => {
  const state = getState();
  const task = requireTask(state, id);
  const { section = task.section, ownerId = selectOwnerId(state, task) } = fields;
  const edit = { ...fields, id };
  if (fields.title) edit.title = tidy(fields.title);
  if (fields.section || fields.ownerId) {
    edit.sortIndex = nextSortIndex(requireColumn(state, section, ownerId).tasks);
  }
  dispatch(saved(edit));
  dispatch(showSection(section));
};

export const moveTask = (id, ownerId, index) => (dispatch, getState) => {
  const { section } = requireTask(getState(), id);
  dispatch(saved(editsForMove(id, requireColumn(getState(), section, ownerId), index)));
};

export const tasksDeleted = removed;

/** Brings a deleted task back, to its place and with its tick. */
export const taskRestored = saved;

/** Gives each owner those of the titles that their column lacks. Returns the new tasks' ids. */
export const addChecklist =
  ({ section, titles, ownerIds }) =>
  (dispatch, getState) => {
    const tasks = ownerIds.flatMap((ownerId) => {
      const column = requireColumn(getState(), section, ownerId);
      const drafts = missingTitles(titles, column.tasks).map((title) => ({
        title,
        icon: suggestIcon(title),
      }));
      return appended(getState(), section, column, drafts);
    });
    dispatch(saved(tasks));
    dispatch(showSection(section));
    return tasks.map((task) => task.id);
  };
