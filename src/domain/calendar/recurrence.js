// A rule is `{ frequency, interval, weekdays, until }`. Only a weekly one has `weekdays`, sorted,
// from 1 (Monday) to 7, and a `weekStart` if its dates depend on weeks that do not begin on Monday.
// `until` is the last possible day, or null. A rule with `isCustom` says more than these fields
// hold, or than the editor can show, and is never written.
import { addDays } from 'date-fns/addDays';
import { unique, without } from '../../utils/collections';
import {
  dayOf,
  daysBetween,
  isoWeekdayOf,
  rangeOfDays,
  rememberedByDay,
  shiftDay,
} from '../../utils/days';
import { DAY_MS, utcDayOf } from '../../utils/zones';

// Every series is expanded at every read, so days are counted as whole numbers from 1 January 1970.
const toNumber = rememberedByDay((day) => Date.parse(day) / DAY_MS);
const fromNumber = (number) => utcDayOf(number * DAY_MS);
const FIRST_WEEKDAY_OF_1970 = 4;

const weeks = ({ weekdays, weekStart = 1 }) => {
  const origin = weekStart - FIRST_WEEKDAY_OF_1970;
  const offsets = weekdays.map((weekday) => (weekday - weekStart + 7) % 7).sort();
  return {
    periodOf: (number) => Math.floor((number - origin) / 7),
    daysIn: (week) => offsets.map((offset) => origin + 7 * week + offset),
  };
};

/** Calendars skip a month that lacks the date of the `first` day. */
const months = (length) => (rule, first) => {
  const monthOf = (date) => 12 * date.getUTCFullYear() + date.getUTCMonth();
  const firstDate = new Date(first * DAY_MS);
  return {
    periodOf: (number) =>
      Math.floor((monthOf(new Date(number * DAY_MS)) - monthOf(firstDate)) / length),
    daysIn(period) {
      const date = new Date(firstDate);
      date.setUTCMonth(date.getUTCMonth() + length * period);
      return date.getUTCDate() === firstDate.getUTCDate() ? [date / DAY_MS] : [];
    },
  };
};

/** Each numbers the days, weeks, months or years, and gives a rule's days in one of them. */
const PERIODS = {
  daily: () => ({ periodOf: (number) => number, daysIn: (number) => [number] }),
  weekly: weeks,
  monthly: months(1),
  yearly: months(12),
};

export const FREQUENCIES = Object.keys(PERIODS);

/** The days from `fromDay` to `lastDay`, both included, of a series that begins on `firstDay`. */
export function ruleDays(rule, firstDay, fromDay, lastDay) {
  const { frequency, interval, until } = rule;
  const first = toNumber(firstDay);
  const from = Math.max(first, toNumber(fromDay));
  const to = toNumber(until && until < lastDay ? until : lastDay);
  const { periodOf, daysIn } = PERIODS[frequency](rule, first);
  const passed = Math.ceil((periodOf(from) - periodOf(first)) / interval) * interval;
  const days = [];
  for (let period = periodOf(first) + passed; period <= periodOf(to); period += interval) {
    days.push(...daysIn(period).filter((day) => day >= from && day <= to));
  }
  return days.map(fromNumber);
}

export const isRuleDay = (rule, firstDay, day) => ruleDays(rule, firstDay, day, day).length > 0;

/** The day of the `count`th occurrence, whatever the rule's end. */
export function nthRuleDay(rule, firstDay, count) {
  const first = toNumber(firstDay);
  const { periodOf, daysIn } = PERIODS[rule.frequency](rule, first);
  const days = [];
  for (let period = periodOf(first); days.length < count; period += rule.interval) {
    days.push(...daysIn(period).filter((day) => day >= first));
  }
  return fromNumber(days[count - 1]);
}

export const countRuleDays = (rule, firstDay, lastDay) =>
  ruleDays(rule, firstDay, firstDay, lastDay).length;

/** The rule with its weeks beginning on that weekday. Rules with the same dates stay equal. */
export function withWeekStart(rule, weekStart = 1) {
  if (!rule) return rule;
  const { weekStart: former, ...plain } = rule;
  const first = rule.interval > 1 && rule.weekdays?.find((weekday) => weekday >= weekStart);
  return first && first !== rule.weekdays[0] ? { ...plain, weekStart: first } : plain;
}

/** Whether the rule would have other dates if its weeks began on Sunday, or on Monday. */
export const dependsOnWeekStart = (rule) =>
  Boolean(rule?.weekStart ?? withWeekStart(rule, 7)?.weekStart);

/** The rule whose dates are all `days` later. */
export function shiftRule(rule, days) {
  const until = rule.until && shiftDay(rule.until, days);
  if (!rule.weekdays) return { ...rule, until };
  const shift = (weekday) => ((((weekday - 1 + days) % 7) + 7) % 7) + 1;
  const weekdays = rule.weekdays.map(shift).sort();
  return withWeekStart({ ...rule, weekdays, until }, shift(rule.weekStart ?? 1));
}

/** The same wall-clock start and end, on another day. */
export function movedToDay({ start, end, allDay }, day) {
  if (allDay) return rangeOfDays(day, daysBetween(dayOf(start), dayOf(end)));
  const days = daysBetween(dayOf(start), day);
  return { start: +addDays(start, days), end: +addDays(end, days) };
}

/** Moves a series' start to its rule's first day, since stores disagree on a start that is not. */
export function startingOnRule(details) {
  const { rule } = details;
  if (!rule) return details;
  const day = dayOf(details.start);
  const [firstDay] = ruleDays(rule, day, day, shiftDay(day, 7 * rule.interval));
  if (!firstDay) throw new Error('The repeat ends before its first date.');
  return firstDay === day ? details : { ...details, ...movedToDay(details, firstDay) };
}

/** The rule with the weekday of `toDay` in place of that of `fromDay`. */
export function withWeekdayMoved(rule, fromDay, toDay) {
  if (!rule.weekdays) return rule;
  const weekdays = unique([...without(rule.weekdays, isoWeekdayOf(fromDay)), isoWeekdayOf(toDay)]);
  return withWeekStart({ ...rule, weekdays: weekdays.sort() }, rule.weekStart);
}

/** The dates on the rule's other weekdays that a move of less than a week jumps over. */
export function daysJumped(rule, fromDay, toDay) {
  if (!rule.weekdays || Math.abs(daysBetween(fromDay, toDay)) >= 7) return [];
  const [earlier, later] = [fromDay, toDay].sort();
  const roundBefore = shiftDay(fromDay, -7 * rule.interval);
  return ruleDays(rule, roundBefore, shiftDay(earlier, 1), shiftDay(later, -1));
}

/** Where a series goes on after a move. If Monday moves to Friday, that week's Thursday is first. */
export const firstDayAfterMove = (rule, fromDay, toDay) =>
  (toDay > fromDay && daysJumped(rule, fromDay, toDay)[0]) || toDay;

/** The endless rule after a move. The other weekdays of a fortnight stay in their own weeks. */
function patternAfterMove(rule, fromDay, toDay, firstDay) {
  const moved = { ...withWeekdayMoved(rule, fromDay, toDay), until: null };
  if (!rule.weekdays || rule.interval === 1) return moved;
  const staying = ruleDays({ ...rule, until: null }, fromDay, firstDay, shiftDay(firstDay, 14));
  const wanted = [toDay, ...staying.filter((day) => isoWeekdayOf(day) !== isoWeekdayOf(fromDay))];
  return (
    moved.weekdays
      .map((weekday) => withWeekStart(moved, weekday))
      .find((one) => wanted.every((day) => isRuleDay(one, firstDay, day))) ?? moved
  );
}

/**
 * The rule after an occurrence, with those that follow it, has moved to another day. Its end moves
 * too where the series would else lose or gain a date.
 */
export function ruleAfterMove(rule, fromDay, toDay) {
  if (rule.isCustom || fromDay === toDay) return rule;
  const firstDay = firstDayAfterMove(rule, fromDay, toDay);
  const pattern = patternAfterMove(rule, fromDay, toDay, firstDay);
  const { until } = rule;
  if (!until) return pattern;
  const count = Math.max(1, countRuleDays(rule, fromDay, until));
  const hasMergedWeekdays = pattern.weekdays?.length < rule.weekdays?.length;
  const keepsEnd = hasMergedWeekdays || countRuleDays(pattern, firstDay, until) === count;
  const lastDay = keepsEnd ? until : nthRuleDay(pattern, firstDay, count);
  return { ...pattern, until: lastDay < firstDay ? firstDay : lastDay };
}

/** A series as one for each of its weekdays, earliest first. Together they have the same days. */
export function splitByWeekday(details) {
  const { rule } = details;
  if (!rule.weekdays) return [details];
  const firstDay = dayOf(details.start);
  const firstRound = ruleDays(rule, firstDay, firstDay, shiftDay(firstDay, 7 * rule.interval - 1));
  return firstRound.map((day) => ({
    ...details,
    ...movedToDay(details, day),
    rule: withWeekStart({ ...rule, weekdays: [isoWeekdayOf(day)] }),
  }));
}
