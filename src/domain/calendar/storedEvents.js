// Between a store's events, in expo-calendar's field names, and the app's plain entries:
// `{ key, id, calendarId, title, notes, location, start, end, allDay, isPrivate, repeats,
// isDetached, rule, seriesId, originalStart, isInvited }`. A detached entry is an occurrence that was
// changed by itself; it has no rule. Where one series has several ids, `seriesId` names the one that
// stands for it. `originalStart` is the stored start that the rule gives an occurrence, if the store
// tells it. `isInvited` marks somebody else's meeting.
import { toLatinDigits } from '../../utils/digits';
import { deviceZone } from '../../utils/zones';
import { ALL_DAY_ENCODINGS } from './allDay';
import { startingOnRule } from './recurrence';
import { readRule, writeRule } from './storedRules';

/** iOS and Android spell it differently. */
export const isCancelled = ({ status }) => status === 'cancelled' || status === 'canceled';

/** Android writes a date in the digits of the device's language. */
function readInstant(text) {
  const instant = Date.parse(toLatinDigits(text ?? ''));
  if (Number.isNaN(instant)) throw new Error('Its date is not valid.');
  return instant;
}

export function readTimes(event, encoding) {
  const start = readInstant(event.startDate);
  const stored = { start, end: Math.max(start, readInstant(event.endDate)), allDay: false };
  return event.allDay ? { ...encoding.read(stored), allDay: true } : stored;
}

const storedTimes = ({ start, end, allDay }, encoding) =>
  allDay ? encoding.write({ start, end }) : { start, end };

/** The occurrences of a series share an id, and one can be moved to the start of another. */
function withKey(entry, encoding) {
  const { calendarId, id, start, originalStart } = entry;
  const isMoved = entry.isDetached && originalStart !== storedTimes(entry, encoding).start;
  const movedFrom = isMoved && originalStart ? `|${originalStart}` : '';
  return Object.assign(entry, { key: `${calendarId}|${id}|${start}${movedFrom}` });
}

/** A native object's fields are getters, so they are copied by name. */
export function readEntry(event, calendarId, encoding) {
  const { id, accessLevel, recurrenceRule } = event;
  const times = readTimes(event, encoding);
  const isDetached = Boolean(event.isDetached || event.originalId);
  const repeats = isDetached || Boolean(recurrenceRule);
  const entry = {
    id,
    calendarId,
    title: event.title ?? '',
    notes: event.notes ?? '',
    location: event.location ?? '',
    start: times.start,
    end: times.end,
    allDay: times.allDay,
    isPrivate: accessLevel === 'private' || accessLevel === 'confidential',
    seriesId: event.originalId ?? event.lastPartId ?? null,
    originalStart: (repeats && Date.parse(event.originalStartDate)) || null,
    isInvited: false,
    repeats,
    isDetached,
    rule: recurrenceRule && !isDetached ? readRule(recurrenceRule, times, encoding) : null,
  };
  return withKey(entry, encoding);
}

/** The entry that a write of these details leaves, to be shown until the store is read again. */
export function writtenEntry(details, encoding) {
  const { id, calendarId, start, end, allDay = false } = details;
  const [title, notes, location] = [details.title, details.notes, details.location].map(
    (text) => text ?? '',
  );
  const { isPrivate = false, isInvited = false, isDetached = false } = details;
  const { rule = null, seriesId = null } = details;
  const usualStart = rule && storedTimes(details, encoding).start;
  const entry = {
    ...{ id, calendarId, title, notes, location, start, end, allDay, isPrivate, isDetached },
    seriesId,
    originalStart: isDetached ? details.originalStart : usualStart,
    isInvited,
    repeats: isDetached || rule !== null,
    rule: isDetached ? null : rule,
  };
  return withKey(entry, encoding);
}

/** A store's fields for some of an entry's. `start`, `end` and `allDay` come together or not at all. */
export function toFields({ start, end, allDay = false, rule, ...others }, encoding) {
  const fields = { ...others };
  if (start !== undefined) {
    const stored = storedTimes({ start, end, allDay }, encoding);
    // All three, even if one changed: Android rebuilds its listing from the patch alone.
    fields.startDate = new Date(stored.start).toISOString();
    fields.endDate = new Date(stored.end).toISOString();
    fields.allDay = allDay;
  }
  if (rule !== undefined) fields.recurrenceRule = rule && writeRule(rule, allDay, encoding);
  return fields;
}

/** As on a phone, a built-in series keeps to the clock of the zone in which it began to repeat. */
export const toBuiltInFields = (details) => ({
  ...toFields(details, ALL_DAY_ENCODINGS.utc),
  ...(details.rule && { timeZone: deviceZone() }),
});

/** The built-in store's record for an entry's details, with their `id` and `calendarId`. */
export const toEventRecord = (details) => toBuiltInFields(startingOnRule(details));
