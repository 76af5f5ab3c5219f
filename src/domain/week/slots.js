import { overlaps } from '../../utils/intervals';
import { bottomOf, rightOf } from './boxes';
import { isBanner } from './dayLayout';

const SLOT_MINUTES = 30;

/**
 * What lies at a point of a week of placed days: the `day` and its `index`, the half hour's `start`,
 * the `person` whose column it is, the `rail` if one is there, and the `box` that a press lights up.
 */
export function slotAt(days, x, y, { minuteHeight, chosen }) {
  const index = days.findLastIndex(({ column }) => column.left <= Math.max(0, x));
  const day = days[index];
  const { left, width } = day.column;
  const isUnder = (box) => box.left <= x - left && x - left < rightOf(box);
  const lane = day.lanes.find(isUnder);
  const across = lane ?? { left: 0, width };
  const start = Math.floor(y / minuteHeight / SLOT_MINUTES) * SLOT_MINUTES;
  return {
    day,
    index,
    start,
    person: chosen ?? lane?.person,
    rail: day.rails.find((rail) => isUnder(rail) && rail.top <= y && y < bottomOf(rail)),
    box: {
      left: left + across.left,
      top: start * minuteHeight,
      width: across.width,
      height: SLOT_MINUTES * minuteHeight,
    },
  };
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
