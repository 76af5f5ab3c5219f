// Edits of one record of a built-in series, at one of its days. Each gives what takes its place.
import { daysBetween, shiftDay } from '../../utils/days';
import { ruleAfterMove } from './recurrence';
import { scheduleOf } from './series';
import { toStoredWeekdays } from './storedRules';

/** Changes one occurrence, or skips it if `fields` is null. */
export function changeOne(series, day, fields) {
  const exception = fields && { ...series.exceptions?.[day], ...fields };
  return [{ ...series, exceptions: { ...series.exceptions, [day]: exception } }];
}

export const exceptionsWhere = ({ exceptions = {} }, isKept) =>
  Object.fromEntries(Object.entries(exceptions).filter(([day]) => isKept(day)));

/** Gives a function from a day to the start of its occurrence, wherever that was moved. */
function startsOf(series) {
  const { occurrenceOn } = scheduleOf(series);
  return (day) => Date.parse(occurrenceOn(day).startDate);
}

/** The exceptions that stay as they are: those of earlier days, or at earlier times. */
function earlierExceptions(series, day) {
  const startOf = startsOf(series);
  return exceptionsWhere(series, (other) => other < day || startOf(other) < startOf(day));
}

function cutOff(series, cut, exceptions) {
  if (cut <= Date.parse(series.startDate) && Object.keys(exceptions).length === 0) return [];
  const { endDate } = series.recurrenceRule;
  const end = Math.min(cut - 1000, endDate ? Date.parse(endDate) : Infinity);
  const recurrenceRule = { ...series.recurrenceRule, endDate: new Date(end).toISOString() };
  return [{ ...series, recurrenceRule, exceptions }];
}

/** Removes the occurrence of `day` and those that follow. */
export function endAt(series, day) {
  const [usualStart, start] = [scheduleOf(series).startOn(day), startsOf(series)(day)];
  const exceptions = earlierExceptions(series, day);
  // If this occurrence was moved past others, they now come before it, and stay.
  return start > usualStart
    ? cutOff(series, start, { ...exceptions, [day]: null })
    : cutOff(series, usualStart, exceptions);
}

/** Removes the occurrences that start at that instant or later. */
export function endBefore(series, instant) {
  const startOf = startsOf(series);
  const earlier = exceptionsWhere(series, (day) => startOf(day) < instant);
  return cutOff(series, instant, earlier);
}

/** A new time can fall on another day in the series' own zone, and its weekday must follow. */
function withWeekdayOfStart(series, formerDay) {
  const { firstDay, rule } = scheduleOf(series);
  if (firstDay === formerDay || !rule.weekdays) return series;
  const daysOfTheWeek = toStoredWeekdays(ruleAfterMove(rule, formerDay, firstDay).weekdays);
  return { ...series, recurrenceRule: { ...series.recurrenceRule, daysOfTheWeek } };
}

/**
 * Exceptions keep their day, or move with the series to a day that it has gained. The rest are
 * dropped: once Thursdays are given up, a skipped Thursday must not cost a Monday.
 */
function withExceptions(series, former, formerDay, exceptions) {
  const [{ firstDay, hasDay }, { hasDay: hadDay }] = [scheduleOf(series), scheduleOf(former)];
  const shift = daysBetween(formerDay, firstDay);
  const placed = exceptions.flatMap(([day, fields]) => {
    if (hasDay(day)) return [[day, fields]];
    const moved = shiftDay(day, shift);
    return hasDay(moved) && !hadDay(moved) ? [[moved, fields]] : [];
  });
  return { ...series, exceptions: Object.fromEntries(placed) };
}

/** The series with another end, which was chosen at the occurrence of `day`. */
export function withEnd(series, day, endDate) {
  const ended = { ...series, recurrenceRule: { ...series.recurrenceRule, endDate } };
  const kept = exceptionsWhere(series, scheduleOf(ended).hasDay);
  return { ...ended, exceptions: { ...earlierExceptions(series, day), ...kept } };
}

/** Changes the occurrence of `day` and those that follow. If any come before, it takes `newId`. */
export function changeFrom(series, day, fields, newId) {
  const before = endAt(series, day).map((part) => ({ ...part, nextId: newId }));
  const { seriesDay, isDetached, ...occurrence } = scheduleOf(series).occurrenceOn(day);
  const changed = { ...occurrence, ...fields, id: before.length > 0 ? newId : series.id };
  if (!changed.recurrenceRule) return [...before, changed];

  const earlier = earlierExceptions(series, day);
  const later = Object.entries(series.exceptions ?? {})
    .filter(([other]) => other > day)
    .map(([other, exception]) => [other, other in earlier ? null : exception]);
  const after = fields.recurrenceRule ? changed : withWeekdayOfStart(changed, day);
  return [...before, withExceptions(after, series, day, later)];
}
