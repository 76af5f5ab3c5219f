// Between the app's rules and a store's `recurrenceRule`, whose weekdays run from 1 (Sunday) to 7.
import { dayOf, isoWeekdayOf, minutesOf, shiftDay } from '../../utils/days';
import { toLatinDigits } from '../../utils/digits';
import { ALL_DAY_ENCODINGS } from './allDay';
import { FREQUENCIES } from './recurrence';

const OTHER_PARTS = ['daysOfTheMonth', 'daysOfTheYear', 'monthsOfTheYear', 'setPositions'];

export const toStoredWeekdays = (weekdays) =>
  weekdays.map((weekday) => ({ dayOfTheWeek: (weekday % 7) + 1 }));

const fromStoredWeekday = ({ dayOfTheWeek }) => dayOfTheWeek - 1 || 7;

/** The endless rule with a stored one's frequency, interval and weekdays. `day` is one of its days. */
export function patternOf({ frequency, interval, daysOfTheWeek }, day) {
  const rule = { frequency, interval: interval || 1, until: null };
  if (frequency !== 'weekly') return rule;
  const weekdays = daysOfTheWeek?.length
    ? daysOfTheWeek.map(fromStoredWeekday)
    : [isoWeekdayOf(day)];
  return { ...rule, weekdays: weekdays.sort() };
}

export const asCustom = ({ frequency, interval, until }) => ({
  frequency: FREQUENCIES.includes(frequency) ? frequency : null,
  interval,
  until,
  isCustom: true,
});

/** A stored end is an instant, which can come before the series' time of day. */
function readUntil({ endDate }, { start, allDay }, encoding) {
  if (!endDate) return null;
  const end = Date.parse(toLatinDigits(endDate));
  if (allDay) return encoding.dayOf(end);
  return shiftDay(dayOf(end), minutesOf(end) < minutesOf(start) ? -1 : 0);
}

function isExpressible(stored, { frequency, interval, weekdays }, day) {
  if (stored.occurrence || OTHER_PARTS.some((name) => stored[name]?.length)) return false;
  // Seen from another zone, a series can fall on other weekdays than its rule names.
  if (frequency === 'weekly') return interval <= 2 && weekdays.includes(isoWeekdayOf(day));
  return FREQUENCIES.includes(frequency) && interval === 1 && !stored.daysOfTheWeek?.length;
}

/** The rule of the occurrence with these `times`. */
export function readRule(stored, times, encoding) {
  const day = dayOf(times.start);
  const rule = { ...patternOf(stored, day), until: readUntil(stored, times, encoding) };
  return isExpressible(stored, rule, day) ? rule : asCustom(rule);
}

export function writeRule({ frequency, interval, weekdays, until }, allDay, encoding) {
  const { endOfDay } = allDay ? encoding : ALL_DAY_ENCODINGS.local;
  return {
    frequency,
    interval,
    ...(frequency === 'weekly' && { daysOfTheWeek: toStoredWeekdays(weekdays) }),
    ...(until && { endDate: new Date(endOfDay(until)).toISOString() }),
  };
}
