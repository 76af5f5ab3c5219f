// Between the app's rules and a store's `recurrenceRule`, whose weekdays run from 1 (Sunday) to 7.
import { dayOf, isoWeekdayOf, minutesOf, shiftDay } from '../../utils/days';
import { toLatinDigits } from '../../utils/digits';
import { ALL_DAY_ENCODINGS } from './allDay';
import { FREQUENCIES, withWeekStart } from './recurrence';

const OTHER_PARTS = ['daysOfTheMonth', 'daysOfTheYear', 'monthsOfTheYear', 'setPositions'];

const toStoredWeekday = (weekday) => (weekday % 7) + 1;
const fromStoredWeekday = (stored) => stored - 1 || 7;

/** The endless rule with a stored one's frequency, interval and weekdays. `day` is one of its days. */
export function readPattern({ frequency, interval, daysOfTheWeek, firstDayOfTheWeek }, day) {
  const rule = { frequency, interval: interval || 1, until: null };
  if (frequency !== 'weekly') return rule;
  const weekdays = daysOfTheWeek?.length
    ? daysOfTheWeek.map(({ dayOfTheWeek }) => fromStoredWeekday(dayOfTheWeek)).sort()
    : [isoWeekdayOf(day)];
  const weekStart = firstDayOfTheWeek ? fromStoredWeekday(firstDayOfTheWeek) : 1;
  return withWeekStart({ ...rule, weekdays }, weekStart);
}

/** Only the built-in store is ever given a `firstDayOfTheWeek`. */
export const writePattern = ({ frequency, interval, weekdays, weekStart }) => ({
  frequency,
  interval,
  ...(weekdays && {
    daysOfTheWeek: weekdays.map((day) => ({ dayOfTheWeek: toStoredWeekday(day) })),
  }),
  ...(weekStart && { firstDayOfTheWeek: toStoredWeekday(weekStart) }),
});

export const asCustom = ({ frequency, interval, until }) => ({
  frequency: FREQUENCIES.includes(frequency) ? frequency : null,
  interval,
  until,
  isCustom: true,
});

/** A stored end is an instant, which can come before the series' time of day. */
export function readUntil({ endDate }, { start, allDay }, encoding) {
  if (!endDate) return null;
  const end = Date.parse(toLatinDigits(endDate));
  if (allDay) return encoding.dayOf(end);
  return minutesOf(end) < minutesOf(start) ? shiftDay(dayOf(end), -1) : dayOf(end);
}

export function writeUntil(until, allDay, encoding) {
  const { endOfDay } = allDay ? encoding : ALL_DAY_ENCODINGS.local;
  return new Date(endOfDay(until)).toISOString();
}

function isExpressible(stored, { frequency, interval, weekdays }, day) {
  if (stored.occurrence || OTHER_PARTS.some((name) => stored[name]?.length)) return false;
  // Seen from another zone, a device's series can fall on other weekdays than its rule names.
  if (frequency === 'weekly') return interval <= 2 && weekdays.includes(isoWeekdayOf(day));
  return FREQUENCIES.includes(frequency) && interval === 1 && !stored.daysOfTheWeek?.length;
}

/** The rule of the occurrence with these `times`. */
export function readRule(stored, times, encoding) {
  const day = dayOf(times.start);
  const rule = { ...readPattern(stored, day), until: readUntil(stored, times, encoding) };
  return isExpressible(stored, rule, day) ? rule : asCustom(rule);
}

export const writeRule = (rule, allDay, encoding) => ({
  ...writePattern(rule),
  ...(rule.until && { endDate: writeUntil(rule.until, allDay, encoding) }),
});
