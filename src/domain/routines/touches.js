// What the fingers on the board mean. Each finger that lands on a card goes its own way:
//
//   pressing ── keeps still ──▶ holding ── strays ──▶ carrying
//      │ lets go: a tap            │ lets go: a tap      │ lets go: a drop
//      └ strays: a scroll, which is the scroll view's business
//
// One card is in hand at a time. A mouse cannot swipe, so it carries as soon as it strays.
import { HOLD_MS } from '../../config/dragging';
import { cardAt, slotOf } from './boardLayout';
import { landingSlot } from './carrying';

const STRAY = 16;

/** A finger is on the move while it gets this much further from its start. A tremor does not. */
const CREEP = 1;

/** A board that scrolls again within this time is moving, and has not just jumped. */
const SCROLL_GAP_MS = 60;

export const NO_TOUCHES = { fingers: [], scrolledAt: -Infinity, movesUntil: -Infinity };

/** The finger that has a card in hand, if one has. */
export function holderOf({ fingers }) {
  'worklet';
  return fingers.find(({ phase }) => phase !== 'pressing');
}

/** A new hold takes over from a hand that only rests on a card, but never from a drag. */
function lifted(fingers, id, phase) {
  'worklet';
  if (fingers.some((finger) => finger.phase === 'carrying')) return fingers;
  return fingers.map((finger) => {
    if (finger.id === id) return { ...finger, phase, liftsAt: Infinity };
    return { ...finger, phase: 'pressing' };
  });
}

function without(fingers, id) {
  'worklet';
  return fingers.filter((finger) => finger.id !== id);
}

function afterDown({ fingers, movesUntil }, { id, at, isMouse, now }, { layout, scrolled }) {
  'worklet';
  const card = cardAt({ x: at.x, y: at.y + scrolled }, layout);
  const isOnHeader = at.y < layout.metrics.headerHeight;
  // A touch on a moving board only stops it.
  if (!card || isOnHeader || now < movesUntil) return fingers;
  const path = { at, start: at, strayed: 0, highest: at.y, lowest: at.y };
  const finger = { id, isMouse, phase: 'pressing', liftsAt: now + HOLD_MS, ...card, ...path };
  return [...without(fingers, id), finger];
}

function moved(finger, { at, now }) {
  'worklet';
  const strayed = Math.hypot(at.x - finger.start.x, at.y - finger.start.y);
  const isOnTheMove = finger.phase === 'pressing' && strayed >= finger.strayed + CREEP;
  return {
    ...finger,
    ...(isOnTheMove && { strayed, liftsAt: now + HOLD_MS }),
    at,
    hasStrayed: finger.hasStrayed || strayed >= STRAY,
    highest: Math.min(finger.highest, at.y),
    lowest: Math.max(finger.lowest, at.y),
  };
}

function afterMove(touches, event) {
  'worklet';
  const fingers = touches.fingers.map((one) => (one.id === event.id ? moved(one, event) : one));
  const finger = fingers.find(({ id }) => id === event.id);
  if (!finger?.hasStrayed) return fingers;
  const isScroll = finger.phase === 'pressing' && !finger.isMouse;
  return isScroll ? without(fingers, finger.id) : lifted(fingers, finger.id, 'carrying');
}

function afterTime(touches, { now }, { layout }) {
  'worklet';
  const fingers = touches.fingers.filter(({ taskId }) => slotOf(taskId, layout));
  const still = fingers.find(({ liftsAt }) => now >= liftsAt);
  return still ? lifted(fingers, still.id, 'holding') : fingers;
}

/**
 * The touches after an event at the time `now`: a finger's "down", "move" or "end", each with its
 * `id` and the point that it is `at`; a "scroll" of the view; or the passing of "time".
 */
export function touchesAfter(touches, event, view) {
  'worklet';
  switch (event.type) {
    case 'down':
      return { ...touches, fingers: afterDown(touches, event, view) };
    case 'move':
      return { ...touches, fingers: afterMove(touches, event) };
    case 'time':
      return { ...touches, fingers: afterTime(touches, event, view) };
    case 'end':
      return { ...touches, fingers: without(touches.fingers, event.id) };
    case 'scroll': {
      const isMoving = event.now - touches.scrolledAt < SCROLL_GAP_MS;
      const movesUntil = isMoving ? event.now + SCROLL_GAP_MS : -Infinity;
      return { ...touches, scrolledAt: event.now, movesUntil };
    }
  }
}

/** What a finger does by letting go now: a "tap", a "drop" in a `slot`, or null for nothing. */
export function outcomeOf({ fingers }, id, view) {
  'worklet';
  const finger = fingers.find((one) => one.id === id);
  if (!finger) return null;
  const { taskId, phase, hasStrayed } = finger;
  if (!hasStrayed) return { type: 'tap', taskId };
  const slot = phase === 'carrying' && landingSlot(finger, view);
  return slot ? { type: 'drop', taskId, slot } : null;
}
