import { LIMITS } from '../../config/limits';
import { NOT_UNDERSTOOD } from '../../config/messages';
import { capitalised, lengthProblem } from '../../utils/text';
import { combineRepeats, openAmong } from './duplicates';
import { byCategory, itemTitleProblem } from './items';

/**
 * The `items` that `categorize` finds in a note, by category, or the `problem` with the note. An
 * item `isListed` if it is open among `listed`. Its `key` outlasts edits around it.
 */
export function previewNote(text, categorize, listed) {
  const problem = lengthProblem('A note', text, LIMITS.longText);
  if (problem || text.trim() === '') return { items: [], problem };

  const found = categorize(text);
  const wanted = combineRepeats(found.filter((item) => !item.isDone));
  const isOpen = openAmong(listed);
  const counts = new Map();
  const items = [...wanted, ...found.filter((item) => item.isDone)].map((item) => {
    counts.set(item.title, (counts.get(item.title) ?? 0) + 1);
    const key = `${counts.get(item.title)} ${item.title}`;
    return { ...item, key, isListed: isOpen(item), problem: itemTitleProblem(item.title) };
  });
  return items.length > 0 ? { items: items.sort(byCategory) } : { items, problem: NOT_UNDERSTOOD };
}

/** Whether an item of a preview is ticked until the user says otherwise. */
export const startsChosen = (item) => !(item.problem || item.isListed || item.isDone);

/** The line under an item of a preview. */
export const describePreviewed = ({ category, note, isListed, isDone }) =>
  [capitalised(category), note, isListed && 'already listed', isDone && 'done in the note']
    .filter(Boolean)
    .join(' · ');
