import { spotOf } from '../../domain/routines/boardLayout';
import ColumnBodies from './ColumnBodies';
import ColumnFooter from './ColumnFooter';
import ColumnTops from './ColumnTops';
import MovableTask from './MovableTask';

/**
 * The `parts` of the board's scroll view, and the indices of those that stay `pinned`. They are all
 * siblings, so a task that changes column stays the same view: it glides there and keeps the focus.
 */
export function boardParts({ columns, layout, lifted, isNear, ...card }) {
  const { metrics, rows } = layout;

  function drawColumn({ owner, shown }, column) {
    const cards = shown.flatMap((task, index) => {
      const spot = spotOf({ column, index }, layout);
      const isLast = index === shown.length - 1;
      const isOnTop = task.id === lifted.id;
      // A keyboard or a screen reader enters a column at either end, wherever the board is scrolled.
      if (!(index === 0 || isLast || isOnTop || isNear(spot))) return [];
      return (
        <MovableTask
          key={task.id}
          isHeld={isOnTop && lifted.isHeld}
          {...{ ...spot, ...card, task, owner, index, isLast, isOnTop, metrics }}
        />
      );
    });
    const end = spotOf({ column, index: shown.length }, layout);
    return [
      ...cards,
      <ColumnFooter key={`footer ${owner.id}`} {...end} owner={owner} width={metrics.cardWidth} />,
    ];
  }

  const parts = [];
  const pinned = [];
  for (const { first, height } of rows) {
    const inRow = columns.slice(first, first + metrics.across);
    pinned.push(parts.length);
    parts.push(
      <ColumnTops key={`tops ${first}`} columns={inRow} metrics={metrics} />,
      <ColumnBodies key={`bodies ${first}`} columns={inRow} rowHeight={height} metrics={metrics} />,
      ...inRow.flatMap((column, at) => drawColumn(column, first + at)),
    );
  }
  return { parts, pinned };
}
