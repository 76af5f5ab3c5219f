// What the user is told after a change to the tasks.
import { enUS } from 'date-fns/locale/en-US';
import { counted } from '../../utils/text';
import { namesOf } from '../family/members';
import { findDuplicate, hasTitle } from './tasks';
import { describeDays, dueOn } from './weekdays';

/** Takes the task's column, with the tasks that are now `shown` in it. */
export function describeMove(task, { owner, shown }) {
  const place = enUS.localize.ordinalNumber(shown.indexOf(task) + 1);
  const warning = findDuplicate(task, shown) ? '. It is there twice now.' : '';
  return `Moved “${task.title}” to ${place} for ${owner.name}${warning}`;
}

export const describeReassignment = (task, { owner }) =>
  `Moved “${task.title}” to the ${task.section} for ${owner.name}`;

/** Says why a task that was just saved is not on the board, if it is not. */
export const describeIfHidden = (task, { shown }) =>
  shown.includes(task)
    ? undefined
    : `Saved “${task.title}” (${describeDays(task)}). Today it shows only in Edit.`;

export function describeAdded(tasks, today) {
  if (tasks.length === 0) return 'Those tasks are on the board already';
  const later = tasks.length - dueOn(today, tasks).length;
  return `Added ${counted(tasks.length, 'task')}${later > 0 ? `, ${later} for other days` : ''}`;
}

/** The small print of a checklist's task: who in these columns has it already, or else its days. */
export function describeChecklistTask(task, columns) {
  const having = columns.filter((column) => hasTitle(column.tasks, task.title));
  if (having.length > 0) return `Already there for ${namesOf(having.map(({ owner }) => owner))}`;
  return task.weekdays && describeDays(task);
}
