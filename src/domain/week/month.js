// A month is written as its first day.
import { daysFrom, shiftDay, weekStartOf } from '../../utils/days';

/** Enough for any month, and always the same, so that the arrows stay under the finger. */
const WEEKS_SHOWN = 6;

export const monthOf = (day) => `${day.slice(0, 7)}-01`;

/** The weeks of a month's grid, each as its seven days. */
export function weeksOfMonth(month, weekStartsOn) {
  const first = weekStartOf(month, weekStartsOn);
  return Array.from({ length: WEEKS_SHOWN }, (_, index) => daysFrom(shiftDay(first, 7 * index), 7));
}
