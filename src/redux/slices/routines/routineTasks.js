// Changes to the tasks. Each may return a `message` for the user, and an `undo` to dispatch.
import { nanoid } from '@reduxjs/toolkit';
import { nextSortIndex, SORT_GAP } from '../../../domain/family/members';
import {
  describeAdded,
  describeAddedFor,
  describeChangeAndMove,
  describeIfHidden,
  describeMove,
  describeReassignment,
} from '../../../domain/routines/messages';
import { editsForMove } from '../../../domain/routines/ordering';
import { suggestIcon, tasksTitled } from '../../../domain/routines/tasks';
import { toWeekdaysField } from '../../../domain/routines/weekdays';
import { tidy } from '../../../utils/text';
import { records } from '../../records';
import { selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import { requireColumn, requireTask, selectIsDone, selectTick } from './routineSelectors';
import { showTask } from './routinesSlice';

const { saved, removed } = records.routineTasks;

const asStored = (fields) => ({
  ...fields,
  ...(fields.title && { title: tidy(fields.title) }),
  ...(fields.weekdays && { weekdays: toWeekdaysField(fields.weekdays) }),
});

/** New records for the end of a column. A draft has a `title`, and maybe `icon` and `weekdays`. */
const appended = (state, section, { owner, tasks }, drafts) =>
  drafts.map((draft, index) => ({
    ...asStored(draft),
    id: nanoid(10),
    familyId: selectFamily(state).id,
    section,
    ownerId: owner.id,
    icon: draft.icon ?? suggestIcon(draft.title),
    sortIndex: nextSortIndex(tasks) + index * SORT_GAP,
  }));

/** Describes a task as it now stands in its column. */
function describeTask(state, id, describe) {
  const task = requireTask(state, id);
  return describe(task, requireColumn(state, task));
}

const removing = (tasks) => (dispatch) => dispatch(removed(tasks.map(({ id }) => id)));

/** Adds a task to the column of each owner. */
export const addTask =
  ({ ownerIds, ...draft }) =>
  (dispatch, getState) => {
    const columns = ownerIds.map((ownerId) => requireColumn(getState(), { ...draft, ownerId }));
    const added = columns.flatMap((column) => appended(getState(), draft.section, column, [draft]));
    dispatch(saved(added));
    dispatch(showTask(added[0]));
    const message = describeTask(getState(), added[0].id, describeIfHidden);
    if (message || added.length === 1) return { message };
    return { message: describeAddedFor(added[0], columns), undo: removing(added) };
  };

/** Gives each owner those of the `tasks` that their column lacks. */
export const addChecklist =
  ({ section, tasks, ownerIds }) =>
  (dispatch, getState) => {
    const added = ownerIds.flatMap((ownerId) => {
      const column = requireColumn(getState(), { section, ownerId });
      const missing = tasks.filter(({ title }) => tasksTitled(title, column.tasks).length === 0);
      return appended(getState(), section, column, missing);
    });
    dispatch(saved(added));
    dispatch(showTask({ id: null, ...added[0], section }));
    return {
      message: describeAdded(added, selectToday(getState())),
      undo: added.length > 0 ? removing(added) : undefined,
    };
  };

export const deleteTask = (id) => (dispatch, getState) => {
  const task = requireTask(getState(), id);
  dispatch(removed(id));
  return {
    message: `Deleted “${task.title}”`,
    undo() {
      requireColumn(getState(), task);
      dispatch(saved(task));
      dispatch(showTask(task));
    },
  };
};

/** Restores a task as it was in the state `before`: its `fields`, its place and its tick. */
const putBack =
  (id, before, fields = []) =>
  (dispatch, getState) => {
    const task = requireTask(before, id);
    const index = requireColumn(before, task).tasks.indexOf(task);
    const home = requireColumn(getState(), task);
    const hasLeft = !home.tasks.includes(requireTask(getState(), id));
    const edits = editsForMove(id, home, index);
    const former = Object.fromEntries([...fields, 'section'].map((name) => [name, task[name]]));
    dispatch(saved([...edits, { ...former, id }]));
    dispatch(showTask(task));
    if (hasLeft && selectIsDone(before, id)) {
      dispatch(records.routineCompletions.saved(selectTick(before, id)));
    }
  };

/** Changes the given fields. Another owner or section is a move, to the end of that column. */
export const changeTask = (id, fields) => (dispatch, getState) => {
  const before = getState();
  const task = requireTask(before, id);
  const changed = { ...task, ...fields };
  const { tasks } = requireColumn(before, changed);
  const isMove = !tasks.includes(task);
  dispatch(saved({ ...asStored(fields), id, ...(isMove && { sortIndex: nextSortIndex(tasks) }) }));
  dispatch(showTask(changed));
  if (!isMove) return { message: describeTask(getState(), id, describeIfHidden) };
  const others = Object.keys(fields).filter((name) => name !== 'ownerId' && name !== 'section');
  return {
    message: describeTask(
      getState(),
      id,
      others.length > 0 ? describeChangeAndMove : describeReassignment,
    ),
    undo: putBack(id, before, others),
  };
};

/**
 * Moves a task to `index` among those that a column shows. It takes the place of the one that is
 * there, so hidden tasks keep their order.
 */
export const moveTask = (id, ownerId, index) => (dispatch, getState) => {
  const before = getState();
  const column = requireColumn(before, { ...requireTask(before, id), ownerId });
  const { tasks, shown } = column;
  const edits = editsForMove(id, column, shown[index] ? tasks.indexOf(shown[index]) : Infinity);
  if (edits.length === 0) return {};
  dispatch(saved(edits));
  dispatch(showTask(requireTask(before, id)));
  return { message: describeTask(getState(), id, describeMove), undo: putBack(id, before) };
};
