// Edits of a built-in series, at one of its days. Each gives the records that take its place.
import { isSame } from '../../utils/collections';
import { daysBetween, shiftDay } from '../../utils/days';
import { ruleAfterMove } from './recurrence';
import { scheduleOf } from './series';
import { patternOf, toStoredWeekdays } from './storedRules';

/** Changes one occurrence, or skips it if `fields` is null. */
export function changeOne(series, day, fields) {
  const exception = fields && { ...series.exceptions?.[day], ...fields };
  return [{ ...series, exceptions: { ...series.exceptions, [day]: exception } }];
}

/** The exceptions that stay as they are: those of earlier days, or at earlier times. */
function earlierExceptions(series, day) {
  const { occurrenceOn } = scheduleOf(series);
  const startOf = (one) => Date.parse(occurrenceOn(one).startDate);
  return Object.fromEntries(
    Object.entries(series.exceptions ?? {}).filter(
      ([other]) => other < day || startOf(other) < startOf(day),
    ),
  );
}

/** Removes the occurrence of `day` and those that follow. */
export function endAt(series, day) {
  const { firstDay, startOn, occurrenceOn } = scheduleOf(series);
  // If this occurrence was moved past others, they now come before it, and stay.
  const cut = Math.max(startOn(day), Date.parse(occurrenceOn(day).startDate));
  const exceptions = earlierExceptions(series, day);
  if (cut <= startOn(firstDay) && Object.keys(exceptions).length === 0) return [];
  const { endDate } = series.recurrenceRule;
  const end = Math.min(cut - 1000, endDate ? Date.parse(endDate) : Infinity);
  const recurrenceRule = { ...series.recurrenceRule, endDate: new Date(end).toISOString() };
  if (cut > startOn(day)) exceptions[day] = null;
  return [{ ...series, recurrenceRule, exceptions }];
}

/** A new time can fall on another day in the series' own zone, and its weekday must follow. */
function withWeekdayOfStart(series, formerDay) {
  const { firstDay, rule } = scheduleOf(series);
  if (firstDay === formerDay || !rule.weekdays) return series;
  const daysOfTheWeek = toStoredWeekdays(ruleAfterMove(rule, formerDay, firstDay).weekdays);
  return { ...series, recurrenceRule: { ...series.recurrenceRule, daysOfTheWeek } };
}

/** Exceptions keep their day, or move with the series. Those of days that it lacks are dropped. */
function withExceptions(series, formerDay, exceptions) {
  const schedule = scheduleOf(series);
  const shift = daysBetween(formerDay, schedule.firstDay);
  const placed = exceptions.flatMap(([day, fields]) => {
    const place = [day, shiftDay(day, shift)].find(schedule.hasDay);
    return place ? [[place, fields]] : [];
  });
  return { ...series, exceptions: Object.fromEntries(placed) };
}

function changesOnlyEnd(series, day, { recurrenceRule, timeZone, ...others }) {
  const { rule, occurrenceOn } = scheduleOf(series);
  if (!recurrenceRule || !isSame(patternOf(recurrenceRule, day), rule)) return false;
  return isSame({ ...occurrenceOn(day), ...others }, occurrenceOn(day));
}

/** A new end needs no split, so the series stays one for later edits. */
function withEnd(series, day, { endDate }) {
  const ended = { ...series, recurrenceRule: { ...series.recurrenceRule, endDate } };
  const { hasDay } = scheduleOf(ended);
  const kept = Object.entries(series.exceptions ?? {}).filter(([other]) => hasDay(other));
  return {
    ...ended,
    exceptions: { ...earlierExceptions(series, day), ...Object.fromEntries(kept) },
  };
}

/** Changes the occurrence of `day` and those that follow. If any come before, it takes `newId`. */
export function changeFrom(series, day, fields, newId) {
  if (changesOnlyEnd(series, day, fields)) return [withEnd(series, day, fields.recurrenceRule)];
  const before = endAt(series, day);
  const { seriesDay, isDetached, ...occurrence } = scheduleOf(series).occurrenceOn(day);
  const changed = { ...occurrence, ...fields, id: before.length > 0 ? newId : series.id };
  if (!changed.recurrenceRule) return [...before, changed];

  const earlier = earlierExceptions(series, day);
  const later = Object.entries(series.exceptions ?? {})
    .filter(([other]) => other > day)
    .map(([other, exception]) => [other, other in earlier ? null : exception]);
  const after = fields.recurrenceRule ? changed : withWeekdayOfStart(changed, day);
  return [...before, withExceptions(after, day, later)];
}
