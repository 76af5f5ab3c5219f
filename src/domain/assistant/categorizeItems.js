import { LIMITS } from '../../config/limits';
import { lengthProblem } from '../../utils/text';
import { categoryOf } from './groceries/categoryOf';
import { splitNote } from './groceries/splitNote';

export { categoryOf };

/**
 * All of a pasted note, in order, as rows of `{ title, category, isDone, isDoubtful }`. A row
 * `isDoubtful` if it does not look like something to buy. Throws if the note is too long.
 */
export function categorizeItems(text) {
  const problem = lengthProblem('A note', text, LIMITS.longText);
  if (problem) throw new Error(problem);
  return splitNote(text).map(({ aisle, ...row }) => ({
    ...row,
    category: categoryOf(row.title, aisle),
  }));
}
