// A weekday is a number from 1 (Monday) to 7 (Sunday).

const NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const weekdayName = (weekday) => NAMES[weekday - 1];

export const shortWeekdayName = (weekday) => weekdayName(weekday).slice(0, 3);

/** All seven, from Monday if `weekStartsOn` is 1 and from Sunday if it is 0. */
export const weekdaysInOrder = (weekStartsOn) =>
  NAMES.map((name, index) => index + weekStartsOn || 7);
