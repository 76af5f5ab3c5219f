// What the user is asked and told about a change to the tasks.
import { enUS } from 'date-fns/locale/en-US';
import { counted } from '../../utils/text';
import { namesOf } from '../family/members';
import { findDuplicate, tasksTitled } from './tasks';
import { describeDays, dueOn, spellDays, weekdaysOf } from './weekdays';

const ownersOf = (columns) => namesOf(columns.map(({ owner }) => owner));

/** Takes the task's column, with the tasks that are now `shown` in it. */
export function describeMove(task, { owner, tasks, shown }) {
  const place = enUS.localize.ordinalNumber(shown.indexOf(task) + 1);
  const warning = findDuplicate(task, tasks) ? '. It is there twice now.' : '';
  return `Moved “${task.title}” to ${place} for ${owner.name}${warning}`;
}

export const describeReassignment = (task, { owner }) =>
  `Moved “${task.title}” to the ${task.section} for ${owner.name}`;

export const describeChangeAndMove = (task, { owner }) =>
  `Changed “${task.title}” and moved it to the ${task.section} for ${owner.name}`;

export const handoverQuestion = (task, from, to) => ({
  title: `Move “${task.title}” from ${from.owner.name} to ${to.owner.name}?`,
  message: 'It will stay there on other days too.',
  choices: [{ label: 'Move' }],
});

export const describeAddedFor = (task, columns) => `Added “${task.title}” for ${ownersOf(columns)}`;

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
  const having = columns
    .map(({ owner, tasks }) => ({
      owner,
      days: tasksTitled(task.title, tasks).flatMap(weekdaysOf),
    }))
    .filter(({ days }) => days.length > 0);
  if (having.length === 0) return task.weekdays && describeDays(task);

  const onAllDays = having.filter(({ days }) =>
    weekdaysOf(task).every((day) => days.includes(day)),
  );
  const onFewerDays = having
    .filter((one) => !onAllDays.includes(one))
    .map(({ owner, days }) => `${owner.name}’s is for ${spellDays(days)} only`);
  return [onAllDays.length > 0 && `Already there for ${ownersOf(onAllDays)}`, ...onFewerDays]
    .filter(Boolean)
    .join('. ');
}
