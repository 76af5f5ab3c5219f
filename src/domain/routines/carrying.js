// Where a finger has carried its card. A finger is `at` a point of the view, and a `view` is
// `{ layout, scrolled }`.
import { clamp, columnNamedAt, slotNear } from './boardLayout';

/** A drop this far outside the view still lands. */
const OVERSHOOT = 28;

/** The board scrolls within `EDGE` of an edge, once the finger has moved `TOWARDS_EDGE` to it. */
const EDGE = 72;
const TOWARDS_EDGE = 16;
const POINTS_PER_MS = 0.9;

/** The carried card's spot. It stays in view when the finger goes above or below. */
export function carriedSpot({ at, grip }, { layout, scrolled }) {
  'worklet';
  const lowest = layout.viewHeight - layout.metrics.cardHeight;
  return { x: at.x - grip.x, y: clamp(at.y - grip.y, 0, lowest) + scrolled };
}

/** The slot in which the card would land now, or null if the finger is far outside the view. */
export function landingSlot(finger, view) {
  'worklet';
  const { order, metrics, viewHeight } = view.layout;
  const { at, start, taskId } = finger;
  const endOf = (column) => order[column].filter((id) => id !== taskId).length;

  const named = columnNamedAt(at, view.layout);
  if (named !== null) {
    return { column: named, index: order[named].includes(taskId) ? 0 : endOf(named) };
  }
  // A finger that has scrolled the board from below it, over the tab bar, has not left it.
  const below = view.scrolled > start.scrolled ? 0 : at.y - viewHeight;
  if (Math.max(-at.x, at.x - metrics.width, -at.y, below) > OVERSHOOT) return null;

  const spot = carriedSpot(finger, view);
  const middle = { x: spot.x + metrics.cardWidth / 2, y: spot.y + metrics.cardHeight / 2 };
  const { column, index } = slotNear(middle, view.layout);
  return { column, index: Math.min(index, endOf(column)) };
}

/** How fast a carried card scrolls the board, in points per ms. */
export function edgeSpeed({ at, highest, lowest }, { viewHeight, metrics }) {
  'worklet';
  const edge = Math.min(EDGE, viewHeight / 5);
  const pull = (distance, travelled) =>
    travelled >= TOWARDS_EDGE ? clamp(1 - distance / edge, 0, 1) : 0;
  const up = pull(at.y - metrics.headerHeight / 2, lowest - at.y);
  const down = pull(viewHeight - at.y, at.y - highest);
  return (down - up) * POINTS_PER_MS;
}
