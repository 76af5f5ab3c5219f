import { fromClockText, MINUTE, minutesOf } from '../../utils/days';

/** The share of its earlier brightness that a dimmed screen keeps. */
export const DIMMED_SHARE = 0.3;

/** How long input keeps the night screen away. */
export const WAKE_MS = 2 * MINUTE;

const DRIFT_RADIUS = 8;
/** Under 60°, so that a step is shorter than the radius, and no divisor of a full turn. */
const DRIFT_RADIANS = 0.9;

/** A start after the end crosses midnight; equal times mean always awake. */
export function isWakingTime(now, { wakeStart, wakeEnd }) {
  const [start, end] = [wakeStart, wakeEnd].map(fromClockText);
  const minutes = minutesOf(now);
  return start < end ? minutes >= start && minutes < end : minutes >= start || minutes < end;
}

/** The night clock's offset in points. It moves along a small circle, so no pixel stays lit. */
export function driftAt(now) {
  const angle = Math.floor(now / MINUTE) * DRIFT_RADIANS;
  return { x: DRIFT_RADIUS * Math.cos(angle), y: DRIFT_RADIUS * Math.sin(angle) };
}
