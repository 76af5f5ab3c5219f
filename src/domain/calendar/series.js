// In the built-in store a series is one record. Its dates are those of the first occurrence, and its
// days are counted in its `timeZone`. `exceptions` maps such a day to the fields in which that
// occurrence differs, or to null if it is skipped.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { DAY_MINUTES, MINUTE, shiftDay } from '../../utils/days';
import { touches } from '../../utils/intervals';
import { utcDayOf, wallClock } from '../../utils/zones';
import { ruleDays } from './recurrence';
import { patternOf } from './storedRules';

/** More than any clock change. */
const SLACK = (DAY_MINUTES / 8) * MINUTE;

const zoneOf = (series) => (series.allDay ? 'UTC' : series.timeZone);

const parseTimes = (event) => ({
  start: Date.parse(event.startDate),
  end: Date.parse(event.endDate),
});
const timesOf = weakMapMemoize(parseTimes);

/** When a series takes place. */
export function scheduleOf(series, clock = wallClock(zoneOf(series))) {
  const { exceptions = {}, ...fields } = series;
  const { start, end } = timesOf(series);
  const firstDay = utcDayOf(clock.toWall(start));
  const timeOfDay = clock.toWall(start) - Date.parse(firstDay);
  const length = clock.toWall(end) - clock.toWall(start);
  const rule = patternOf(series.recurrenceRule, firstDay);
  const { endDate } = series.recurrenceRule;
  const dayAt = (instant) => utcDayOf(clock.toWall(instant));
  const startOn = (day) => clock.toInstant(Date.parse(day) + timeOfDay);

  /** The days that the rule names, skipped ones too. */
  const namedDays = (from, to) =>
    ruleDays(rule, firstDay, from, to).filter(
      (day) => !endDate || startOn(day) <= Date.parse(endDate),
    );

  function occurrenceOn(day) {
    const from = startOn(day);
    const to = clock.toInstant(Date.parse(day) + timeOfDay + length);
    return {
      seriesDay: day,
      isDetached: day in exceptions,
      ...fields,
      startDate: new Date(from).toISOString(),
      // A start in the hour that a clock change skips can land after the end.
      endDate: new Date(to > from ? to : from + end - start).toISOString(),
      ...exceptions[day],
    };
  }

  function occurrencesIn(range) {
    const regular = namedDays(dayAt(range.start - length - SLACK), dayAt(range.end + SLACK));
    const changed = Object.keys(exceptions).filter((day) => exceptions[day]);
    return [...regular.filter((day) => !(day in exceptions)), ...changed]
      .map(occurrenceOn)
      .filter((occurrence) => touches(parseTimes(occurrence), range));
  }

  const hasDay = (day) => namedDays(day, day).length > 0;

  /** The last day that the rule's end allows, if it has one. */
  function lastDay() {
    if (!endDate) return undefined;
    const day = dayAt(Date.parse(endDate));
    return startOn(day) <= Date.parse(endDate) ? day : shiftDay(day, -1);
  }

  return { firstDay, lastDay, rule, startOn, namedDays, hasDay, occurrenceOn, occurrencesIn };
}

/** `{ record, event }` for each single event and each occurrence that touches the range. */
export function eventsIn(records, range) {
  const clockIn = weakMapMemoize(wallClock);
  const eventsOf = (record) => {
    if (!record.recurrenceRule) return touches(timesOf(record), range) ? [record] : [];
    return scheduleOf(record, clockIn(zoneOf(record))).occurrencesIn(range);
  };
  return records.flatMap((record) => eventsOf(record).map((event) => ({ record, event })));
}

/** Whether a single event, or every occurrence of a series, is over by that instant. */
export function endsBefore(record, instant) {
  const { recurrenceRule, exceptions = {} } = record;
  if (!recurrenceRule) return timesOf(record).end <= instant;
  if (!recurrenceRule.endDate) return false;
  const movedStarts = Object.values(exceptions).flatMap((fields) => fields?.startDate ?? []);
  const lastStart = Math.max(...[recurrenceRule.endDate, ...movedStarts].map(Date.parse));
  const rest = { start: instant, end: Math.max(instant, lastStart) + 1 };
  return scheduleOf(record).occurrencesIn(rest).length === 0;
}
