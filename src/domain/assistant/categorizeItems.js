import { LIMITS } from '../../config/limits';
import { lengthProblem } from '../../utils/text';
import { categoryOf } from './groceries/categoryOf';
import { splitNote } from './groceries/splitNote';

export { categoryOf };

/** A pasted note's items, in order, as `{ title, category, isDone }`. Throws if it is too long. */
export function categorizeItems(text) {
  const problem = lengthProblem('A note', text, LIMITS.longText);
  if (problem) throw new Error(problem);
  return splitNote(text).map(({ title, aisle, isDone }) => ({
    title,
    category: categoryOf(title, aisle),
    isDone,
  }));
}
