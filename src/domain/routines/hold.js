// A hold is one card under one finger. `finger` is measured from the scroll view's top left corner,
// and `reach` is the box that the finger has covered so far.
import { cardAt, clamp, nearestSlot } from './boardLayout';

/** A finger that strays no further than this has not moved. */
const SLOP = 10;
const EDGE = 72;
const POINTS_PER_MS = 0.9;

/** The hold that a gesture's first event would begin, or null if it is on no card. */
export function holdAt(touch, scrolled, order, metrics) {
  'worklet';
  const card = cardAt(touch, order, metrics);
  if (!card) return null;
  const finger = { x: touch.x, y: touch.y - scrolled };
  return {
    id: card.id,
    home: card.slot,
    grip: { x: touch.x - card.spot.x, y: touch.y - card.spot.y },
    viewCorner: { x: touch.absoluteX - finger.x, y: touch.absoluteY - finger.y },
    finger,
    reach: { left: finger.x, right: finger.x, top: finger.y, bottom: finger.y },
  };
}

export function movedTo(hold, touch) {
  'worklet';
  const x = touch.absoluteX - hold.viewCorner.x;
  const y = touch.absoluteY - hold.viewCorner.y;
  const { left, right, top, bottom } = hold.reach;
  const reach = {
    left: Math.min(left, x),
    right: Math.max(right, x),
    top: Math.min(top, y),
    bottom: Math.max(bottom, y),
  };
  return { ...hold, finger: { x, y }, reach };
}

export function hasMoved({ reach }) {
  'worklet';
  return reach.right - reach.left > SLOP || reach.bottom - reach.top > SLOP;
}

/** The held card's corner on the board. */
export function heldSpot({ finger, grip }, scrolled) {
  'worklet';
  return { x: finger.x - grip.x, y: finger.y + scrolled - grip.y };
}

/** Where the card would land if it were let go now: back home, if the finger is off the board. */
export function landingSlot(hold, scrolled, order, metrics) {
  'worklet';
  const { x, y } = hold.finger;
  const isOutside = x < 0 || x > metrics.viewWidth || y < 0 || y > metrics.viewHeight;
  if (isOutside) return hold.home;
  return nearestSlot(heldSpot(hold, scrolled), hold.home.column, order, metrics);
}

/** In points per millisecond. Only an edge that the finger has moved towards draws the list. */
export function scrollSpeed({ finger, reach }, viewHeight) {
  'worklet';
  const edge = Math.min(EDGE, viewHeight / 4);
  const up = reach.bottom - finger.y > SLOP ? clamp(1 - finger.y / edge, 0, 1) : 0;
  const down = finger.y - reach.top > SLOP ? clamp(1 - (viewHeight - finger.y) / edge, 0, 1) : 0;
  return (down - up) * POINTS_PER_MS;
}
