// Changes to the tasks. Each may return a `message` for the user, and an `undo` to dispatch.
import { nanoid } from '@reduxjs/toolkit';
import { nextSortIndex, SORT_GAP } from '../../../domain/family/members';
import {
  describeIfHidden,
  describeAdded,
  describeReassignment,
  describeMove,
} from '../../../domain/routines/messages';
import { editsForMove } from '../../../domain/routines/ordering';
import { hasTitle, suggestIcon } from '../../../domain/routines/tasks';
import { toWeekdaysField } from '../../../domain/routines/weekdays';
import { tidy } from '../../../utils/text';
import { records } from '../../records';
import { selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import { requireColumn, requireTask, selectIsDone, selectTick } from './routineSelectors';
import { showSection } from './routinesSlice';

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

export const addTask = (draft) => (dispatch, getState) => {
  const [task] = appended(getState(), draft.section, requireColumn(getState(), draft), [draft]);
  dispatch(saved(task));
  dispatch(showSection(task.section));
  return { message: describeTask(getState(), task.id, describeIfHidden) };
};

/** Gives each owner those of the `tasks` that their column lacks. */
export const addChecklist =
  ({ section, tasks, ownerIds }) =>
  (dispatch, getState) => {
    const added = ownerIds.flatMap((ownerId) => {
      const column = requireColumn(getState(), { section, ownerId });
      const missing = tasks.filter(({ title }) => !hasTitle(column.tasks, title));
      return appended(getState(), section, column, missing);
    });
    dispatch(saved(added));
    dispatch(showSection(section));
    return {
      message: describeAdded(added, selectToday(getState())),
      undo: added.length > 0 ? () => dispatch(removed(added.map(({ id }) => id))) : undefined,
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
    },
  };
};

/** Puts a task where it was in the state `before`, with the tick that it lost by moving. */
const putBack = (id, before) => (dispatch, getState) => {
  const task = requireTask(before, id);
  const index = requireColumn(before, task).tasks.indexOf(task);
  const home = requireColumn(getState(), task);
  const hasLeft = !home.tasks.includes(requireTask(getState(), id));
  const edits = editsForMove(id, home, index);
  dispatch(saved(edits.map((edit) => ({ ...edit, section: task.section }))));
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
  dispatch(showSection(changed.section));
  if (!isMove) return { message: describeTask(getState(), id, describeIfHidden) };
  return { message: describeTask(getState(), id, describeReassignment), undo: putBack(id, before) };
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
  return { message: describeTask(getState(), id, describeMove), undo: putBack(id, before) };
};
