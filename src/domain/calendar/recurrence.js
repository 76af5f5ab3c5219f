// A rule is `{ frequency, interval, weekdays, until }`. Only a weekly one has `weekdays`, sorted,
// from 1 (Monday) to 7. `until` is the last possible day, or null. A rule with `isCustom` says more
// than these fields hold, or than the editor can show, and is never written.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInCalendarYears } from 'date-fns/differenceInCalendarYears';
import { setISODay } from 'date-fns/setISODay';
import { unique, without } from '../../utils/collections';
import {
  dayOf,
  daysBetween,
  isoWeekdayOf,
  midnightOf,
  rangeOfDays,
  shiftDay,
} from '../../utils/days';

const PERIODS = {
  daily: { add: addDays, between: differenceInCalendarDays },
  weekly: { add: addWeeks, between: differenceInCalendarISOWeeks },
  monthly: { add: addMonths, between: differenceInCalendarMonths },
  yearly: { add: addYears, between: differenceInCalendarYears },
};

export const FREQUENCIES = Object.keys(PERIODS);

/** The rule's dates in the day, week, month or year that comes `count` after that of `first`. */
function datesInPeriod({ frequency, weekdays }, first, count) {
  const date = PERIODS[frequency].add(first, count);
  if (frequency === 'weekly') return weekdays.map((weekday) => setISODay(date, weekday));
  // Where a month lacks the date, date-fns gives its last day. Calendars skip that month.
  return frequency === 'daily' || date.getDate() === first.getDate() ? [date] : [];
}

/** The days from `fromDay` to `toDay`, both included, of a series that begins on `firstDay`. */
export function ruleDays(rule, firstDay, fromDay, toDay) {
  const { frequency, interval, until } = rule;
  const from = fromDay > firstDay ? fromDay : firstDay;
  const to = until && until < toDay ? until : toDay;
  const first = midnightOf(firstDay);
  const [earliest, latest] = [from, to].map((day) =>
    PERIODS[frequency].between(midnightOf(day), first),
  );
  const dates = [];
  for (let count = Math.ceil(earliest / interval) * interval; count <= latest; count += interval) {
    dates.push(...datesInPeriod(rule, first, count));
  }
  return dates.map(dayOf).filter((day) => day >= from && day <= to);
}

/** The day of the `count`th occurrence, for a rule with at most one day a period. */
export function nthRuleDay(rule, firstDay, count) {
  const first = midnightOf(firstDay);
  const { frequency, interval } = rule;
  let periods = (count - 1) * interval;
  if (frequency === 'monthly' || frequency === 'yearly') {
    for (let period = 0; period <= periods; period += interval) {
      if (datesInPeriod(rule, first, period).length === 0) periods += interval;
    }
  }
  return dayOf(PERIODS[frequency].add(first, periods));
}

/** The same wall-clock start and end, on another day. */
function movedToDay({ start, end, allDay }, day) {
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
  return { ...details, ...movedToDay(details, firstDay) };
}

/** The rule after an occurrence, with those that follow it, has moved to another day. */
export function ruleAfterMove(rule, fromDay, toDay) {
  if (!rule.weekdays) return rule;
  const weekdays = unique([...without(rule.weekdays, isoWeekdayOf(fromDay)), isoWeekdayOf(toDay)]);
  return { ...rule, weekdays: weekdays.sort() };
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
    rule: { ...rule, weekdays: [isoWeekdayOf(day)] },
  }));
}
