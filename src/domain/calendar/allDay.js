// Inside the app an all-day event runs from local midnight to the local midnight after its last
// day. Stores encode it in one of two other ways.
import { dayOf, instantOf, lastDayOf, shiftDay } from '../../utils/days';
import { utcDayOf } from '../../utils/zones';

const wholeDays = (firstDay, lastDay) => ({
  start: instantOf(firstDay),
  end: instantOf(shiftDay(lastDay, 1)),
});

export const ALL_DAY_ENCODINGS = {
  /** Local midnight to 23:59:59 on the last day. */
  local: {
    read: (stored) => wholeDays(dayOf(stored.start), lastDayOf(stored)),
    write: ({ start, end }) => ({ start, end: end - 1000 }),
    dayOf,
    endOfDay: (day) => instantOf(shiftDay(day, 1)) - 1000,
  },
  /** UTC midnight to the UTC midnight after the last day. */
  utc: {
    read: ({ start, end }) => wholeDays(utcDayOf(start), utcDayOf(Math.max(start, end - 1))),
    write: ({ start, end }) => ({ start: Date.parse(dayOf(start)), end: Date.parse(dayOf(end)) }),
    dayOf: utcDayOf,
    endOfDay: (day) => Date.parse(shiftDay(day, 1)) - 1000,
  },
};
