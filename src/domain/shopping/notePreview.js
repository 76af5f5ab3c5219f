import { LIMITS } from '../../config/limits';
import { NOT_UNDERSTOOD } from '../../config/messages';
import { lengthProblem } from '../../utils/text';
import { withoutDuplicates } from './duplicates';
import { byCategory, itemTitleProblem } from './items';

/**
 * The `items` that `categorize` finds in a note, by category, or the `problem` with the note. An
 * item `isRepeat` if it is open among `listed` or came earlier. Its `key` outlasts edits around it.
 */
export function previewNote(text, categorize, listed) {
  const problem = lengthProblem('A note', text, LIMITS.longText);
  if (problem || text.trim() === '') return { items: [], problem };

  const found = categorize(text);
  const fresh = new Set(withoutDuplicates(found, listed));
  const counts = new Map();
  const items = found.map((item) => {
    counts.set(item.title, (counts.get(item.title) ?? 0) + 1);
    const key = `${counts.get(item.title)} ${item.title}`;
    return { ...item, key, isRepeat: !fresh.has(item), problem: itemTitleProblem(item.title) };
  });
  return items.length > 0 ? { items: items.sort(byCategory) } : { items, problem: NOT_UNDERSTOOD };
}
