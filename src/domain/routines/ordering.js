import { SORT_GAP } from '../family/members';

function sortIndexBetween(above, below) {
  if (!below) return (above?.sortIndex ?? 0) + SORT_GAP;
  if (!above) return below.sortIndex - SORT_GAP;
  return (above.sortIndex + below.sortIndex) / 2;
}

/**
 * The edits that put a task at `index` in a column, its own or another. That takes one edit, unless
 * its new neighbours leave no number between them: then the column is numbered afresh.
 */
export function editsForMove(taskId, { owner, tasks }, index) {
  const others = tasks.filter((task) => task.id !== taskId);
  const place = Math.max(0, Math.min(index, others.length));
  if (tasks[place]?.id === taskId) return [];

  const moved = { id: taskId, ownerId: owner.id };
  const [above, below] = [others[place - 1], others[place]];
  const sortIndex = sortIndexBetween(above, below);
  const fits =
    sortIndex > (above?.sortIndex ?? -Infinity) && sortIndex < (below?.sortIndex ?? Infinity);
  if (fits) return [{ ...moved, sortIndex }];

  const edits = others.map(({ id }) => ({ id }));
  edits.splice(place, 0, moved);
  return edits.map((edit, at) => ({ ...edit, sortIndex: (at + 1) * SORT_GAP }));
}
