// What the fingers on the board mean. Each has a phase of its own, so none can spoil another's:
//
//   pressing ── keeps still ──▶ holding ── moves away ──▶ carrying
//      │
//      └── moves ──▶ resting ◀── another finger scrolls ──▶ scrolling
//
// These rules also scroll the board. A platform's scroll view would take every finger on it as soon
// as one of them scrolled. A `view` is the board's `layout`, how far it is `scrolled`, and the
// cards as they are `drawn`. A worklet can only call those that are defined above it.
import { HOLD_MS } from '../../config/dragging';
import { cardAt, clampedScroll, isOnFace, slotOf } from './boardLayout';
import { edgeSpeed, landingSlot } from './carrying';

/** A press that lasts longer, or moves further, is no tap. */
export const TAP_MS = 2000;
const TAP_REACH = 24;

/** A finger scrolls once it has moved this far up or down. */
const SCROLL_SLOP = 16;

/** A finger is still moving while it gets this much further from its start. A tremor does not. */
const CREEP = 1;

/** A fling starts at the speed of the finger's last `sampleMs`, and keeps `decay` of it each ms. */
const FLING = { sampleMs: 100, decay: 0.997, leastSpeed: 0.1 };

/** After a stall the board scrolls on from where it was, and does not leap. */
const LONGEST_FRAME_MS = 48;

/** `flingSpeed` is in points per ms. */
export const NO_TOUCHES = { fingers: [], flingSpeed: 0 };

function inPhase({ fingers }, phase) {
  'worklet';
  return fingers.filter((finger) => finger.phase === phase);
}

/** The finger whose card is lifted: the one that carries, or else the last to hold. */
export function holderOf(touches) {
  'worklet';
  return inPhase(touches, 'carrying')[0] ?? inPhase(touches, 'holding').pop();
}

/** Whether a finger moves the board or a card, so that no button under it may take it for a press. */
export function isDragging(touches) {
  'worklet';
  return inPhase(touches, 'scrolling').length + inPhase(touches, 'carrying').length > 0;
}

/** Whether anything will change without a finger moving. */
export function needsFrames(touches) {
  'worklet';
  const waiting = inPhase(touches, 'pressing').length + inPhase(touches, 'carrying').length;
  return waiting > 0 || touches.flingSpeed !== 0;
}

function withFinger(touches, finger) {
  'worklet';
  const fingers = touches.fingers.map((one) => (one.id === finger.id ? finger : one));
  return { ...touches, fingers };
}

function withoutFinger(touches, id) {
  'worklet';
  return { ...touches, fingers: touches.fingers.filter((finger) => finger.id !== id) };
}

/** One finger scrolls at a time. Another takes over by moving `SCROLL_SLOP` from its `anchor`. */
function withScroller(touches, finger) {
  'worklet';
  const fingers = touches.fingers.map((one) => {
    if (one.id === finger.id) return { ...finger, phase: 'scrolling', hasScrolled: true };
    return one.phase === 'scrolling' ? { ...one, phase: 'resting', anchor: one.at.y } : one;
  });
  return { ...touches, fingers, flingSpeed: 0 };
}

function afterDown(touches, { id, at, isMouse, now }, view) {
  'worklet';
  const card = cardAt(at, view);
  // Beside the cards, a mouse may be on the scroll bar.
  if (isMouse && !card) return touches;
  const finger = {
    id,
    isMouse,
    ...card,
    phase: card ? 'pressing' : 'resting',
    start: { ...at, now, scrolled: view.scrolled },
    liftsAt: now + HOLD_MS,
    at,
    anchor: at.y,
    highest: at.y,
    lowest: at.y,
    strayed: 0,
    crept: 0,
    trail: [],
  };
  const next = { ...touches, fingers: [...withoutFinger(touches, id).fingers, finger] };
  return touches.flingSpeed === 0 ? next : withScroller(next, finger);
}

function recentTrail({ trail }, now) {
  'worklet';
  return trail.filter((sample) => now - sample.now <= FLING.sampleMs);
}

function moved(finger, { at, now }) {
  'worklet';
  const distance = Math.hypot(at.x - finger.start.x, at.y - finger.start.y);
  return {
    ...finger,
    ...(distance >= finger.crept + CREEP && { crept: distance, liftsAt: now + HOLD_MS }),
    at,
    highest: Math.min(finger.highest, at.y),
    lowest: Math.max(finger.lowest, at.y),
    strayed: Math.max(finger.strayed, distance),
    trail: [...recentTrail(finger, now), { y: at.y, now }],
  };
}

function afterMove(touches, event, { layout, scrolled }) {
  'worklet';
  const before = touches.fingers.find(({ id }) => id === event.id);
  if (!before) return touches;
  const finger = moved(before, event);
  const { phase, at, anchor, isMouse } = finger;
  const hasLeft = finger.strayed > TAP_REACH;

  if (phase === 'scrolling') {
    const offset = clampedScroll(scrolled + before.at.y - at.y, layout);
    return { ...withFinger(touches, finger), scrolled: offset };
  }
  if (phase === 'carrying') return withFinger(touches, finger);
  // A mouse needs no hold. One card is carried at a time.
  if (phase === 'holding' || (phase === 'pressing' && isMouse)) {
    const carries = hasLeft && inPhase(touches, 'carrying').length === 0;
    return withFinger(touches, carries ? { ...finger, phase: 'carrying' } : finger);
  }
  const hasRoom = Math.abs(clampedScroll(scrolled + anchor - at.y, layout) - scrolled) >= 1;
  if (hasRoom && Math.abs(anchor - at.y) >= SCROLL_SLOP) return withScroller(touches, finger);
  return withFinger(touches, hasLeft ? { ...finger, phase: 'resting' } : finger);
}

function afterUp(touches, { id, now }) {
  'worklet';
  const next = withoutFinger(touches, id);
  const scroller = inPhase(touches, 'scrolling').find((finger) => finger.id === id);
  const earlier = scroller && recentTrail(scroller, now)[0];
  if (!earlier || earlier.now === now) return next;
  const speed = (earlier.y - scroller.at.y) / (now - earlier.now);
  return { ...next, flingSpeed: Math.abs(speed) < FLING.leastSpeed ? 0 : speed };
}

function afterFrame(touches, { now, elapsed }, { layout, scrolled }) {
  'worklet';
  const ms = Math.min(elapsed, LONGEST_FRAME_MS);
  const carrier = inPhase(touches, 'carrying')[0];
  const wanted = scrolled + (touches.flingSpeed + (carrier ? edgeSpeed(carrier, layout) : 0)) * ms;
  const offset = clampedScroll(wanted, layout);
  const flingSpeed = touches.flingSpeed * FLING.decay ** ms;
  return {
    scrolled: offset,
    flingSpeed: offset !== wanted || Math.abs(flingSpeed) < FLING.leastSpeed ? 0 : flingSpeed,
    fingers: touches.fingers.map((finger) =>
      finger.phase === 'pressing' && now >= finger.liftsAt
        ? { ...finger, phase: 'holding' }
        : finger,
    ),
  };
}

/** A finger loses hold of a card that has left the board, or has been scrolled from under it. */
function withGripChecked(finger, { layout, scrolled }) {
  'worklet';
  const { phase, taskId, start } = finger;
  if (phase === 'resting' || phase === 'scrolling') return finger;
  const isScrolledAway = phase !== 'carrying' && Math.abs(scrolled - start.scrolled) > TAP_REACH;
  return isScrolledAway || !slotOf(taskId, layout) ? { ...finger, phase: 'resting' } : finger;
}

/**
 * The touches after an event at the time `now`, with how far the board is then `scrolled`. An event
 * is a finger's "down", "move", "up" or "cancel", with its `id` and the point of the view that it
 * is `at`, or a "frame" after `elapsed` ms.
 */
export function touchesAfter({ fingers, flingSpeed }, event, view) {
  'worklet';
  const afterCancel = (touches, { id }) => withoutFinger(touches, id);
  const rules = {
    down: afterDown,
    move: afterMove,
    up: afterUp,
    cancel: afterCancel,
    frame: afterFrame,
  };
  const next = rules[event.type]({ fingers, flingSpeed, scrolled: view.scrolled }, event, view);
  const shown = { layout: view.layout, scrolled: next.scrolled };
  return { ...next, fingers: next.fingers.map((finger) => withGripChecked(finger, shown)) };
}

/** What a finger does by letting go `now`: a "tap", a "drop" in a `slot`, or null for nothing. */
export function outcomeOf({ fingers }, { id, now }, view) {
  'worklet';
  const finger = fingers.find((one) => one.id === id);
  if (!finger || !slotOf(finger.taskId, view.layout)) return null;
  const { taskId, phase, start, at, grip } = finger;
  if (phase === 'carrying') {
    const slot = landingSlot(finger, view);
    return slot && { type: 'drop', taskId, slot };
  }
  // The card counts where it was when the finger came down, wherever it has moved since.
  const end = { x: grip.x + at.x - start.x, y: grip.y + at.y - start.y };
  const isBrief = now - start.now <= TAP_MS && finger.strayed <= TAP_REACH;
  const isTap = isBrief && !finger.hasScrolled && isOnFace(end, view.layout.metrics);
  return isTap ? { type: 'tap', taskId } : null;
}
