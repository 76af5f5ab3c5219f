import { overlaps } from '../../utils/intervals';
import { bottomOf, rightOf } from './boxes';
import { isBanner } from './dayLayout';

const SLOT_MINUTES = 30;

const spans = (box, x) => box.left <= x && x < rightOf(box);

/** The `day` at a point of a week of placed days, its `index`, and the `card` or rail there, if any. */
export function cardAt(days, x, y) {
  const index = days.findLastIndex(({ column }) => column.left <= Math.max(0, x));
  const day = days[index];
  // A slim day's rails are too thin to aim at.
  const boxes = day.form === 'slim' ? [] : [...day.rails, ...day.cards];
  const isUnder = (box) => spans(box, x - day.column.left) && box.top <= y && y < bottomOf(box);
  return { day, index, card: boxes.findLast(isUnder) };
}

/**
 * What `cardAt` finds at a point, with the half hour's `start`, the `person` whose column it is, and
 * the `box` that a press lights up.
 */
export function slotAt(days, x, y, { minuteHeight, chosen }) {
  const found = cardAt(days, x, y);
  const { column, lanes } = found.day;
  const lane = lanes.find((one) => spans(one, x - column.left));
  const start = Math.floor(y / minuteHeight / SLOT_MINUTES) * SLOT_MINUTES;
  const box = {
    left: column.left + (lane?.left ?? 0),
    top: start * minuteHeight,
    width: (lane ?? column).width,
    height: SLOT_MINUTES * minuteHeight,
  };
  return { ...found, start, person: chosen ?? lane?.person, box };
}

/** How many of a day's pieces lie wholly before, and wholly after, the visible minutes. */
export const countOutside = (pieces, visible) => ({
  earlier: pieces.filter((piece) => piece.end <= visible.start).length,
  later: pieces.filter((piece) => piece.start >= visible.end).length,
});

const sharesColumn = (a, b) =>
  a.memberIds.length + b.memberIds.length === 0 ||
  a.memberIds.some((id) => b.memberIds.includes(id));

/** Whether an event is drawn side by side with another of these, in a member's column or Everyone's. */
export const overlapsInColumn = (event, events) =>
  !isBanner(event) &&
  events.some(
    (other) =>
      other !== event && !isBanner(other) && overlaps(event, other) && sharesColumn(event, other),
  );
