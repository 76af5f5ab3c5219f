// Where a finger has carried its card. A finger is `at` a point of the view, and a `view` is
// `{ layout, scrolled }`.
import { clamp, slotNear } from './boardLayout';

/** A drop this far outside the view still lands. */
const OVERSHOOT = 28;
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
  const { x, y } = finger.at;
  if (Math.max(-x, x - metrics.width, -y, y - viewHeight) > OVERSHOOT) return null;

  const spot = carriedSpot(finger, view);
  const middle = { x: spot.x + metrics.cardWidth / 2, y: spot.y + metrics.cardHeight / 2 };
  const { column, index } = slotNear(middle, view.layout);
  const others = order[column].filter((id) => id !== finger.taskId);
  return { column, index: Math.min(index, others.length) };
}

/** The scroll offset after `elapsed` ms. Only an edge that the finger has moved towards scrolls. */
export function scrolledByEdge({ at, highest, lowest }, { layout, scrolled }, elapsed) {
  'worklet';
  const { viewHeight, height, metrics } = layout;
  const edge = Math.min(EDGE, viewHeight / 5);
  const pull = (distance, travelled) =>
    travelled >= TOWARDS_EDGE ? clamp(1 - distance / edge, 0, 1) : 0;
  const up = pull(at.y - metrics.headerHeight / 2, lowest - at.y);
  const down = pull(viewHeight - at.y, at.y - highest);
  const step = Math.round((down - up) * POINTS_PER_MS * elapsed);
  return clamp(scrolled + step, 0, Math.max(scrolled, height - viewHeight));
}
