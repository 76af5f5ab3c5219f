import { LIMITS } from '../../config/limits';
import { NOT_UNDERSTOOD } from '../../config/messages';
import { capitalised, lengthProblem } from '../../utils/text';
import { combineDuplicates, openAmong } from './duplicates';
import { byCategory, itemTitleProblem } from './items';

/**
 * The `rows` that `categorize` makes of a note, or the `problem` with the note. Items go by
 * category, and doubtful rows follow in the note's order. A row `isListed` if it is open among
 * `listed`. Its `key` outlasts edits around it.
 */
export function previewNote(text, categorize, listed) {
  const problem = lengthProblem('A note', text, LIMITS.longText);
  if (problem || text.trim() === '') return { rows: [], problem };

  const found = categorize(text);
  const items = found.filter((row) => !row.isDoubtful);
  const wanted = combineDuplicates(items.filter((item) => !item.isDone));
  const sorted = [...wanted, ...items.filter((item) => item.isDone)].sort(byCategory);
  const isOpen = openAmong(listed);
  const counts = new Map();
  const rows = [...sorted, ...found.filter((row) => row.isDoubtful)].map((row) => {
    counts.set(row.title, (counts.get(row.title) ?? 0) + 1);
    const key = `${counts.get(row.title)} ${row.title}`;
    return { ...row, key, isListed: isOpen(row), problem: itemTitleProblem(row.title) };
  });
  return { rows, problem: rows.length > 0 ? undefined : NOT_UNDERSTOOD };
}

/** Whether a row of a preview is ticked until the user says otherwise. */
export const startsTicked = (row) => !(row.problem || row.isListed || row.isDone || row.isDoubtful);

/** The line under a row of a preview. */
export const describeRow = ({ category, note, isListed, isDone, isDoubtful }) =>
  [
    capitalised(category),
    note,
    isListed && 'already listed',
    isDone && 'done in the note',
    isDoubtful && 'may not be wanted',
  ]
    .filter(Boolean)
    .join(' · ');
