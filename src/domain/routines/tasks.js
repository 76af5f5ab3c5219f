import { LIMITS } from '../../config/limits';
import { EVENING_STARTS, TASK_ICONS } from '../../config/routines';
import { EVERYONE_COLOR } from '../../config/theme';
import { groupBy } from '../../utils/collections';
import { minutesOf } from '../../utils/days';
import { comparable, lineProblem } from '../../utils/text';
import { bySortIndex } from '../family/members';

/** Stands where a child would for the tasks that anyone may do. */
export const SHARED = { id: 'shared', name: 'Shared', color: EVERYONE_COLOR, icon: 'people' };

export const sectionAt = (instant) => (minutesOf(instant) < EVENING_STARTS ? 'morning' : 'evening');

export const ownersAmong = (members) => [...members.filter((member) => member.isChild), SHARED];

/** A `{ owner, tasks }` per owner. A task whose owner is not among them is in no column. */
export function columnsOf(tasks, owners, aliases, section) {
  const byOwner = groupBy(
    tasks.filter((task) => task.section === section),
    (task) => aliases.get(task.ownerId) ?? task.ownerId,
  );
  return owners.map((owner) => ({ owner, tasks: (byOwner.get(owner.id) ?? []).sort(bySortIndex) }));
}

export const taskTitleProblem = (title) => lineProblem('The title', title, LIMITS.taskTitle);

/** The first picture that the title names, or the star. */
export function suggestIcon(title) {
  const words = comparable(title).split(/[^a-z]+/);
  const name = Object.keys(TASK_ICONS).find((one) => words.includes(one.toLowerCase()));
  return TASK_ICONS[name ?? 'Star'];
}

/** The titles that none of these tasks has, however it is spaced or capitalised. */
export function missingTitles(titles, tasks) {
  const present = new Set(tasks.map((task) => comparable(task.title)));
  return titles.filter((title) => !present.has(comparable(title)));
}
