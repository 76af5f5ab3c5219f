// Between a store's events, in expo-calendar's field names, and the app's plain entries:
// `{ key, id, calendarId, title, notes, location, start, end, allDay, isPrivate, repeats,
// isDetached, rule, seriesId }`. A detached entry is an occurrence that was changed by itself; it
// has no rule. Where one series has several ids, `seriesId` names the one that stands for it.
import { toLatinDigits } from '../../utils/digits';
import { deviceZone } from '../../utils/zones';
import { ALL_DAY_ENCODINGS } from './allDay';
import { entryKey } from './events';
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

/** A native object's fields are getters, so they are copied by name. */
export function readEntry(event, calendarId, encoding) {
  const { id, accessLevel, recurrenceRule } = event;
  const times = readTimes(event, encoding);
  const isDetached = Boolean(event.isDetached || event.originalId);
  return {
    key: entryKey({ calendarId, id, start: times.start }),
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
    repeats: isDetached || Boolean(recurrenceRule),
    isDetached,
    rule: recurrenceRule && !isDetached ? readRule(recurrenceRule, times, encoding) : null,
  };
}

/** The entry that a write of these details leaves, to be shown until the store is read again. */
export function writtenEntry(details) {
  const { id, calendarId, start, end, allDay = false } = details;
  const { title = '', notes = '', location = '', isPrivate = false } = details;
  const { isDetached = false, rule = null, seriesId = null } = details;
  return {
    key: entryKey(details),
    ...{ id, calendarId, title, notes, location, start, end, allDay, isPrivate, isDetached },
    seriesId,
    repeats: isDetached || rule !== null,
    rule: isDetached ? null : rule,
  };
}

/** A store's fields for some of an entry's. `start`, `end` and `allDay` come together or not at all. */
export function toFields({ start, end, allDay = false, rule, ...others }, encoding) {
  const fields = { ...others };
  if (start !== undefined) {
    const stored = allDay ? encoding.write({ start, end }) : { start, end };
    // All three, even if one changed: Android rebuilds its listing from the patch alone.
    fields.startDate = new Date(stored.start).toISOString();
    fields.endDate = new Date(stored.end).toISOString();
    fields.allDay = allDay;
  }
  if (rule !== undefined) fields.recurrenceRule = rule && writeRule(rule, allDay, encoding);
  return fields;
}

/** As on a phone, a built-in series keeps to the clock of the zone in which its rule was set. */
export const toBuiltInFields = (details) => ({
  ...toFields(details, ALL_DAY_ENCODINGS.utc),
  ...(details.rule && { timeZone: deviceZone() }),
});

/** The built-in store's record for an entry's details, with their `id` and `calendarId`. */
export const toEventRecord = (details) => toBuiltInFields(startingOnRule(details));
