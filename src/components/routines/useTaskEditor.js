import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { EVERY_DAY } from '../../config/routines';
import { suggestIcon, taskProblems } from '../../domain/routines/tasks';
import { weekdaysOf } from '../../domain/routines/weekdays';
import { useForm } from '../../hooks/useForm';
import {
  selectColumnOf,
  selectColumnOwners,
  selectOwnerId,
  selectTask,
} from '../../redux/slices/routines/routineSelectors';
import { selectShownSection } from '../../redux/slices/routines/routinesSlice';
import { addTask, changeTask, deleteTask } from '../../redux/slices/routines/routineTasks';
import { useTaskChange } from './useTaskActions';

function startingValues(state, { taskId, ownerId }) {
  const task = selectTask(state, taskId);
  if (task) return { ...task, ownerId: selectOwnerId(state, task), weekdays: weekdaysOf(task) };
  return {
    title: '',
    ownerIds: [ownerId],
    section: selectShownSection(state),
    weekdays: EVERY_DAY.weekdays,
  };
}

/**
 * The task editor's `form`, with `save`, and `remove` while there is a task to delete. A stored task
 * has one `ownerId`, and a new one any number of `ownerIds`.
 */
export function useTaskEditor({ taskId, ownerId }) {
  const store = useStore();
  const change = useTaskChange();
  const task = useSelector((state) => selectTask(state, taskId));
  const [initial] = useState(() => startingValues(store.getState(), { taskId, ownerId }));
  const form = useForm(initial, (values) => {
    const columns = (taskId ? [values.ownerId] : values.ownerIds).map((id) =>
      selectColumnOf(store.getState(), { ...values, ownerId: id }),
    );
    return taskProblems(values, columns);
  });
  return {
    form,
    owners: useSelector(selectColumnOwners),
    icon: form.values.icon ?? suggestIcon(form.values.title),
    save: () =>
      form.saveWith(() => change(taskId ? changeTask(taskId, form.changes) : addTask(form.values))),
    remove: task && (() => form.finishWith(() => change(deleteTask(taskId)))),
  };
}
