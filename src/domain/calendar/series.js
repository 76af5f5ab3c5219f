// How the built-in store holds a series. Its record has the dates of the first occurrence, and its
// days are counted in its `timeZone`. `exceptions` maps such a day to the fields in which that
// occurrence differs, or to null if it is skipped. Where a clock change skips the first start or
// end, `wallTimes` has the two as they were meant. "This and following" splits a series into parts,
// each a record with the `nextId` of the one after it.
//
// A part is a record in wall-clock terms:
// `{ record, allDay, timeZone, clock, firstDay, timeOfDay, length, rule, exceptions }`.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { isSame } from '../../utils/collections';
import { dayOf, shiftDay } from '../../utils/days';
import { touches } from '../../utils/intervals';
import { DAY_MS, deviceZone, utcDayOf, wallClock } from '../../utils/zones';
import { ALL_DAY_ENCODINGS } from './allDay';
import { ruleDays, shiftRule } from './recurrence';
import { readPattern, writePattern, writeUntil } from './storedRules';

/** More than any clock change. */
const SLACK = DAY_MS / 8;

const toDate = (instant) => new Date(instant).toISOString();

export const timesOfEvent = ({ startDate, endDate }) => ({
  start: Date.parse(startDate),
  end: Date.parse(endDate),
});
const timesOfRecord = weakMapMemoize(timesOfEvent);

const withoutUndefined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

export const clockOf = ({ allDay, timeZone }, onDevice) =>
  wallClock(allDay ? 'UTC' : timeZone, onDevice);

/** A day's start and end as the rule gives them, without its exception. */
export function usualTimes({ clock, timeOfDay, length }, day) {
  const wall = Date.parse(day) + timeOfDay;
  const [start, end] = [clock.toInstant(wall), clock.toInstant(wall + length)];
  // A start in the hour that a clock change skips can land after the end.
  return { start, end: end > start ? end : start + length };
}

/** The last day whose usual start comes before an instant. */
export function lastDayBefore(part, instant) {
  const day = utcDayOf(part.clock.toWall(instant));
  return usualTimes(part, day).start < instant ? day : shiftDay(day, -1);
}

function readPart(record, onDevice) {
  const { allDay = false, timeZone, recurrenceRule, wallTimes, exceptions = {} } = record;
  const clock = clockOf(record, onDevice);
  const [start, end] =
    wallTimes?.map((wall) => Date.parse(`${wall}Z`)) ??
    Object.values(timesOfEvent(record)).map(clock.toWall);
  const firstDay = utcDayOf(start);
  const times = { clock, timeOfDay: start - Date.parse(firstDay), length: end - start };
  const { endDate } = recurrenceRule;
  const until = endDate ? lastDayBefore(times, Date.parse(endDate) + 1) : null;
  const rule = { ...readPattern(recurrenceRule, firstDay), until };
  return { record, allDay, timeZone, firstDay, ...times, rule, exceptions };
}

/** A record without a zone follows the device's, so what is remembered depends on that. */
const partIn = weakMapMemoize(readPart);

export const toPart = (record) => partIn(record, deviceZone());

/** The same occurrences, with each day named `days` later. */
export function withDaysShifted(part, days) {
  if (days === 0) return part;
  const exceptions = Object.entries(part.exceptions).map(([day, fields]) => [
    shiftDay(day, days),
    fields,
  ]);
  return {
    ...part,
    firstDay: shiftDay(part.firstDay, days),
    timeOfDay: part.timeOfDay - days * DAY_MS,
    rule: shiftRule(part.rule, days),
    exceptions: Object.fromEntries(exceptions),
  };
}

/** By how many days the device's date is ahead of the series' own, at the occurrence of `day`. */
export const daysAhead = (part, day) =>
  part.allDay ? 0 : (Date.parse(dayOf(usualTimes(part, day).start)) - Date.parse(day)) / DAY_MS;

/** The part's stored rule with another pattern and end. What the app cannot read of it stays. */
function storedRuleOf({ record, rule: former }, rule, endDate) {
  const { daysOfTheWeek, firstDayOfTheWeek, ...others } = record.recurrenceRule;
  const isSamePattern = isSame(writePattern(former), writePattern(rule));
  const pattern = isSamePattern ? record.recurrenceRule : { ...others, ...writePattern(rule) };
  return withoutUndefined({ ...pattern, endDate });
}

export function toRecord(edited) {
  const part = withDaysShifted(edited, Math.floor(edited.timeOfDay / DAY_MS));
  const { record, allDay, timeZone, clock, firstDay, timeOfDay, length, rule, exceptions } = part;
  const { start, end } = usualTimes(part, firstDay);
  const wall = [0, length].map((offset) => Date.parse(firstDay) + timeOfDay + offset);
  const isSkipped = !isSame([start, end].map(clock.toWall), wall);
  const stored = toPart(record);
  const keepsEnd = stored.rule.until === rule.until && stored.timeOfDay === timeOfDay;
  const endDate = rule.until && toDate(clock.toInstant(Date.parse(rule.until) + DAY_MS) - 1000);
  return withoutUndefined({
    ...record,
    allDay,
    timeZone,
    startDate: toDate(start),
    endDate: toDate(end),
    wallTimes: isSkipped ? wall.map((time) => toDate(time).slice(0, 19)) : undefined,
    recurrenceRule: storedRuleOf(
      stored,
      rule,
      keepsEnd && stored.clock === clock ? record.recurrenceRule.endDate : (endDate ?? undefined),
    ),
    exceptions: Object.keys(exceptions).length > 0 ? exceptions : undefined,
  });
}

export function occurrenceOn(part, day) {
  const { exceptions, wallTimes, nextId, ...fields } = part.record;
  const { start, end } = usualTimes(part, day);
  const startDate = toDate(start);
  return {
    seriesDay: day,
    originalStartDate: startDate,
    isDetached: day in part.exceptions,
    ...fields,
    startDate,
    endDate: toDate(end),
    ...part.exceptions[day],
  };
}

function occurrencesIn(part, range) {
  const { clock, firstDay, timeOfDay, length, rule, exceptions } = part;
  const dayAt = (instant) => utcDayOf(clock.toWall(instant) - timeOfDay);
  const [from, to] = [dayAt(range.start - length - SLACK), dayAt(range.end + SLACK)];
  const usual = ruleDays(rule, firstDay, from, to).filter((day) => !(day in exceptions));
  const changed = Object.keys(exceptions).filter((day) => exceptions[day]);
  const timesOn = (day) =>
    day in exceptions ? timesOfEvent(occurrenceOn(part, day)) : usualTimes(part, day);
  return [...usual, ...changed]
    .filter((day) => touches(timesOn(day), range))
    .map((day) => occurrenceOn(part, day));
}

/** `{ record, event }` for each single event and each occurrence that touches the range. */
export function eventsIn(records, range) {
  const zone = deviceZone();
  const eventsOf = (record) => {
    if (record.recurrenceRule) return occurrencesIn(partIn(record, zone), range);
    return touches(timesOfRecord(record), range) ? [record] : [];
  };
  return records.flatMap((record) => eventsOf(record).map((event) => ({ record, event })));
}

/** A series' record and those of its later parts, in order. */
export function recordsFrom(record, records) {
  const linked = new Set([record]);
  for (const { nextId } of linked) {
    const next = nextId && records.find(({ id }) => id === nextId);
    if (next?.recurrenceRule) linked.add(next);
  }
  return [...linked];
}

/** The day of a series' end in the device's zone, or null. */
export const untilOnDevice = (part) =>
  part.rule.until && shiftDay(part.rule.until, daysAhead(part, part.rule.until));

const storedRuleOnDevice = weakMapMemoize((first, last, days) => {
  const until = untilOnDevice(last);
  const endDate = until ? writeUntil(until, first.allDay, ALL_DAY_ENCODINGS.utc) : undefined;
  return storedRuleOf(first, shiftRule(first.rule, days), endDate);
});

/** The rule at one occurrence: in the days of the device's `zone`, and up to the last part's end. */
export function ruleOnDevice(records, day, zone) {
  const first = partIn(records[0], zone);
  return storedRuleOnDevice(first, partIn(records.at(-1), zone), daysAhead(first, day));
}

/** Whether a single event, or every occurrence of a series, is over by that instant. */
export function endsBefore(record, instant) {
  const { recurrenceRule, exceptions = {} } = record;
  if (!recurrenceRule) return timesOfRecord(record).end <= instant;
  if (!recurrenceRule.endDate) return false;
  const movedStarts = Object.values(exceptions).flatMap((fields) => fields?.startDate ?? []);
  const lastStart = Math.max(...[recurrenceRule.endDate, ...movedStarts].map(Date.parse));
  const rest = { start: instant, end: Math.max(instant, lastStart) + 1 };
  return occurrencesIn(toPart(record), rest).length === 0;
}
