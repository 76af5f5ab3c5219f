import { LIMITS } from '../../config/limits';
import { EVENING_STARTS, TASK_ICONS } from '../../config/routines';
import { EVERYONE_COLOR } from '../../config/theme';
import { groupBy } from '../../utils/collections';
import { minutesOf } from '../../utils/days';
import { comparable, lineProblem } from '../../utils/text';
import { bySortIndex } from '../family/members';
import { dueOn, shareADay } from './weekdays';

/** The owner of the tasks that anyone may do. */
export const SHARED = { id: 'shared', name: 'Shared', color: EVERYONE_COLOR, icon: 'people' };

export const sectionAt = (instant) => (minutesOf(instant) < EVENING_STARTS ? 'morning' : 'evening');

export const ownersAmong = (members) => [...members.filter((member) => member.isChild), SHARED];

/**
 * A column per owner, with all its `tasks` and those that are `due` on the day. A task whose owner
 * is not among them is in no column.
 */
export function columnsOf(allTasks, owners, aliases, section, day) {
  const byOwner = groupBy(
    allTasks.filter((task) => task.section === section),
    (task) => aliases.get(task.ownerId) ?? task.ownerId,
  );
  return owners.map((owner) => {
    const tasks = (byOwner.get(owner.id) ?? []).sort(bySortIndex);
    return { owner, tasks, due: dueOn(day, tasks) };
  });
}

/** The tasks with this title, however it is spaced or capitalised. */
export const tasksTitled = (title, tasks) =>
  tasks.filter((task) => comparable(task.title) === comparable(title));

/** Another of these tasks that would show on the same day under the same title. */
export const findDuplicate = (task, tasks) =>
  tasksTitled(task.title, tasks).find((other) => other.id !== task.id && shareADay(other, task));

function duplicateProblem(task, { owner, tasks }) {
  const duplicate = findDuplicate(task, tasks);
  const stored = tasks.find(({ id }) => id === task.id);
  // A task that has a duplicate already can still be edited.
  if (!duplicate || (stored && findDuplicate(stored, [duplicate]))) return undefined;
  return `${owner.name} already has “${duplicate.title}” in the ${task.section}.`;
}

function columnsProblem(columns) {
  if (columns.length === 0) return 'Choose at least one column.';
  return (
    columns.includes(undefined) && 'That child is no longer on the board. Choose another column.'
  );
}

/** A message per faulty field of a task that is to be saved in these columns. */
export const taskProblems = (task, columns) => ({
  title:
    lineProblem('The title', task.title, LIMITS.taskTitle) ??
    columns.map((column) => column && duplicateProblem(task, column)).find(Boolean),
  columns: columnsProblem(columns),
  weekdays: task.weekdays.length === 0 && 'Choose at least one day.',
});

/** The first picture that the title names, or the star. */
export function suggestIcon(title) {
  const words = comparable(title).split(/[^a-z]+/);
  const name = Object.keys(TASK_ICONS).find((one) => words.includes(one.toLowerCase()));
  return TASK_ICONS[name ?? 'Star'];
}
