// An entry is what a calendar holds. An event is an entry as the family sees it: with its
// members, without its marker, and standing for all its copies.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { unique } from '../../utils/collections';
import { rangeOfDays } from '../../utils/days';
import { byStart, touches } from '../../utils/intervals';
import { findConflicting } from './conflicts';
import { markedMemberIds, splitMarker } from './markers';

export const UNTITLED = 'Untitled';

/** The occurrences of a repeating event share an id, so the start is part of the key. */
export const entryKey = ({ calendarId, id, start }) => `${calendarId}|${id}|${start}`;

/** The marker outranks this device's tag, except where the marker cannot be changed. */
export function namedMemberIds(entry, marker, tags, isWritable) {
  const marked = markedMemberIds(marker);
  const tag = tags[entry.id];
  const isOwnTag = tag && (tag.calendarId ?? entry.calendarId) === entry.calendarId;
  const tagged = isOwnTag ? tag.memberIds : null;
  return isWritable ? (marked ?? tagged) : (tagged ?? marked);
}

/** Null for a meal or a carrier. */
function toEvent(entry, { owners, aliases, tags, writableIds }) {
  const marker = splitMarker(entry.notes);
  if (marker.name !== null && marker.name !== 'family') return null;
  const isWritable = writableIds.has(entry.calendarId);
  const namedIds = (namedMemberIds(entry, marker, tags, isWritable) ?? [])
    .map((id) => aliases.get(id))
    .filter(Boolean);
  return {
    key: entry.key,
    id: entry.id,
    calendarId: entry.calendarId,
    title: entry.title.trim() || UNTITLED,
    notes: marker.text,
    start: entry.start,
    end: entry.end,
    allDay: entry.allDay,
    repeats: entry.repeats,
    isWritable,
    namedIds,
    memberIds: unique([...(owners.get(entry.calendarId) ?? []), ...namedIds]),
    copyCalendarIds: null,
    conflict: false,
  };
}

/** Lookalikes in different calendars are copies; two in the same calendar are two events. */
const isCopyOf = (event, other) =>
  event.title === other.title &&
  event.allDay === other.allDay &&
  event.notes.trim() === other.notes.trim() &&
  event.calendarId !== other.calendarId &&
  !other.copyCalendarIds?.includes(event.calendarId);

/** One event for both, which edits a copy that can be changed if there is one. */
function unite(first, copy) {
  const edited = copy.isWritable && !first.isWritable ? copy : first;
  const calendarIds = [first.calendarId, ...(first.copyCalendarIds ?? []), copy.calendarId];
  return {
    ...edited,
    memberIds: unique([...first.memberIds, ...copy.memberIds]),
    copyCalendarIds: calendarIds.filter((id) => id !== edited.calendarId),
  };
}

/** Among events sorted by start, the index of the one that `event` is a copy of, or -1. */
function indexOfOriginal(events, event) {
  for (let at = events.length - 1; at >= 0 && byStart(events[at], event) === 0; at--) {
    if (isCopyOf(event, events[at])) return at;
  }
  return -1;
}

// An unchanged entry gives the very same event again, so one edit does not remake thousands.
const readerFor = weakMapMemoize((links) => weakMapMemoize((entry) => toEvent(entry, links)));
const flagged = weakMapMemoize((event) => ({ ...event, conflict: true }));

/**
 * The family's events, from entries sorted by start. Meals and carriers are left out.
 * `links` has `owners` by calendar, member `aliases`, local `tags` and the `writableIds`.
 */
export function deriveEvents(entries, links) {
  const events = [];
  for (const event of entries.map(readerFor(links))) {
    if (!event) continue;
    const at = indexOfOriginal(events, event);
    if (at < 0) events.push(event);
    else events[at] = unite(events[at], event);
  }
  const conflicting = findConflicting(events);
  return events.map((event) => (conflicting.has(event) ? flagged(event) : event));
}

/** `{ day, start, end, events }` for `count` days from `day` on. */
export function agendaOf(events, day, count) {
  const range = rangeOfDays(day, count);
  return { day, ...range, events: events.filter((event) => touches(event, range)) };
}
