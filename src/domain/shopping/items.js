// An item is a reminder as the family sees it, with the category taken out of its notes.
import { CATEGORIES } from '../../config/categories';
import { LIMITS } from '../../config/limits';
import { groupBy } from '../../utils/collections';
import { comparable, counted, lengthProblem, lineProblem, listed, tidy } from '../../utils/text';
import { UNTITLED } from '../calendar/events';

export const NO_CATEGORY = 'other';
export const CHECKED_OFF = 'checked off';

const MOST_NAMED = 4;

const PREFIX = new RegExp(`^\\s*\\[(${CATEGORIES.join('|')})\\]`, 'i');

export const itemTitleProblem = (title) => lineProblem('An item', title, LIMITS.title);

export const itemNoteProblem = (note) => lengthProblem('The note', note, LIMITS.longText);

export const toFavorite = ({ title, category }) => ({
  kind: 'item',
  label: title,
  payload: category,
});

export const fromFavorite = ({ label, payload }) => ({
  title: label,
  category: CATEGORIES.includes(payload) ? payload : NO_CATEGORY,
});

/** The notes under another category. Whatever else they say stays as it is. */
export const withCategory = (notes, category) =>
  PREFIX.test(notes)
    ? notes.replace(PREFIX, `[${category}]`)
    : `[${category}]${notes && ' '}${notes}`;

const toNotes = (category, note) => `[${category}] ${note.trim()}`.trim();

export function toItem({ id, listId, title, notes, completed }) {
  const shownTitle = title.trim() || UNTITLED;
  return {
    id,
    listId,
    title: shownTitle,
    plainTitle: comparable(shownTitle),
    category: notes.match(PREFIX)?.[1].toLowerCase() ?? NO_CATEGORY,
    note: notes.replace(PREFIX, '').trim(),
    completed,
  };
}

/** The reminder fields for a new item. Throws if its title will not do. */
export function toReminderDetails({ title, category, note = '' }) {
  const problem = itemTitleProblem(title);
  if (problem) throw new Error(problem);
  return { title: tidy(title), notes: toNotes(category, note) };
}

/** The fields of a reminder to write, for a change of its item's title, category, note or tick. */
export function toReminderChanges(reminder, { category, note, ...fields }) {
  if (fields.title) fields.title = tidy(fields.title);
  if (note !== undefined) fields.notes = toNotes(category ?? toItem(reminder).category, note);
  else if (category) fields.notes = withCategory(reminder.notes, category);
  return fields;
}

/** "A and B", or "A, B, C, D and 2 more". */
function inWords(names) {
  const more = names.length - MOST_NAMED;
  return listed(more > 0 ? [...names.slice(0, MOST_NAMED), `${more} more`] : names);
}

export const describeDeleted = (items) =>
  `Deleted ${inWords(items.map(({ title }) => `“${title}”`))}`;

/** Says how adding several items to a list went. */
export function describeAdded({ count, skipped = [], error }, list) {
  const added = `Added ${counted(count, 'item')} to ${list.title}.`;
  if (error) return `${added} The rest could not be added. ${error.message}`;
  if (count === 0) return `${added} Everything is on it already.`;
  const names = skipped.map((item) => tidy(item.title));
  return skipped.length > 0 ? `${added} Skipped ${inWords(names)}: already on the list.` : added;
}

const compareText = (a, b) => Number(a > b) - Number(a < b);

export const byCategory = (a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category);

/** The stores keep no order, so items go by category and then by title. */
export const inListOrder = (a, b) =>
  byCategory(a, b) || compareText(a.plainTitle, b.plainTitle) || compareText(a.id, b.id);

/**
 * The lines of a list, from its sorted items: a `{ heading }`, or an item's id.
 * Checked items come last, except those in `justCheckedIds`, which stay where the finger left them.
 */
export function linesOf(items, justCheckedIds) {
  const groups = groupBy(items, (item) =>
    item.completed && !justCheckedIds.includes(item.id) ? CHECKED_OFF : item.category,
  );
  return [...CATEGORIES, CHECKED_OFF]
    .filter((heading) => groups.has(heading))
    .flatMap((heading) => [{ heading }, ...groups.get(heading).map((item) => item.id)]);
}
