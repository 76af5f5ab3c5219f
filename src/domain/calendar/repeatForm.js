// The editor's Repeat row. A form's `rule` has the shape of an entry's.
import { unique } from '../../utils/collections';
import {
  DAY_MINUTES,
  daysBetween,
  daysFrom,
  isoWeekdayOf,
  shiftDay,
  shiftMonth,
} from '../../utils/days';
import { lengthOf, timesOf, withStart } from './eventTimes';
import { dependsOnWeekStart, ruleDays, withWeekdayMoved, withWeekStart } from './recurrence';

/** `months` is how long a series of that kind lasts until the user picks its last day. */
export const REPEATS = [
  { label: 'Never' },
  { label: 'Daily', frequency: 'daily', interval: 1, months: 1 },
  { label: 'Weekly', frequency: 'weekly', interval: 1, months: 3 },
  { label: 'Every two weeks', frequency: 'weekly', interval: 2, months: 3 },
  { label: 'Monthly', frequency: 'monthly', interval: 1, months: 12 },
  { label: 'Yearly', frequency: 'yearly', interval: 1, months: 60 },
];

export const repeatOf = (rule) =>
  REPEATS.find((one) => one.frequency === rule?.frequency && one.interval === rule?.interval);

/** The form's rule after one of REPEATS is chosen. The weekdays and the end carry over. */
export function ruleFor({ frequency, interval }, { rule, startDay }) {
  if (!frequency) return null;
  const weekdays = rule?.weekdays ?? [isoWeekdayOf(startDay)];
  const until = rule?.until ?? null;
  return { frequency, interval, until, ...(frequency === 'weekly' && { weekdays }) };
}

/** A rule with a new frequency or weekdays. It keeps the weeks of a `former` one that had its own. */
export const inWeeksOf = (rule, former, weekStart) =>
  withWeekStart(rule, dependsOnWeekStart(former) ? former.weekStart : weekStart);

export const usualLastDay = ({ rule, startDay }) => shiftMonth(startDay, repeatOf(rule).months);

/** The day of the first event: the start's, or else the next of the chosen weekdays. */
export const firstDayOf = ({ rule, startDay }) =>
  daysFrom(startDay, 7).find((day) => rule?.weekdays?.includes(isoWeekdayOf(day))) ?? startDay;

export const onFirstDay = (form) => withStart(form, { startDay: firstDayOf(form) });

/** A form's new rule once its start moves. If it lacks that weekday, the weekday moves along. */
export function ruleStartingOn({ rule, startDay }, day) {
  const isOnRule = (one) => rule?.weekdays?.includes(isoWeekdayOf(one));
  return isOnRule(startDay) && !isOnRule(day) ? withWeekdayMoved(rule, startDay, day) : rule;
}

/** The times of a form's `dates`, for a year at most, and whether the series `goesOn` after it. */
export function firstYearOf(form) {
  const { rule } = form;
  if (!rule || rule.isCustom) return { dates: [timesOf(form)], goesOn: false };
  const first = firstDayOf(form);
  const last = shiftDay(shiftMonth(first, 12), -1);
  const days = unique([first, ...ruleDays(rule, first, first, last)]);
  return {
    dates: days.map((startDay) => timesOf(withStart(form, { startDay }))),
    goesOn: rule.until === null || rule.until > last,
  };
}

/** Two months hold the shortest gap of a daily or weekly rule, and a gap of a monthly one. */
function overlapsItself(form) {
  const first = firstDayOf(form);
  const days = ruleDays(form.rule, first, first, shiftMonth(first, 2));
  const gaps = days.slice(1).map((day, index) => daysBetween(days[index], day));
  const length = form.allDay
    ? daysBetween(form.startDay, form.endDay) + 1
    : lengthOf(form) / DAY_MINUTES;
  return gaps.some((gap) => gap < length);
}

export function ruleProblem(form) {
  const { rule } = form;
  if (!rule || rule.isCustom) return undefined;
  if (rule.weekdays?.length === 0) return 'Choose at least one day.';
  if (rule.until && rule.until < firstDayOf(form)) return 'The repeat cannot end before it starts.';
  return overlapsItself(form) ? 'The event must end before it repeats.' : undefined;
}
