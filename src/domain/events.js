// An entry is what a calendar holds. An event is an entry as the family sees it: with its
// members, without its marker, and standing for all its copies.
import { addToGroup, unique } from '../utils/collections';
import { flagConflicts } from './conflicts';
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

function toEvent(entry, marker, { owners, aliases, tags, writableIds }) {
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

/** One event for all the copies, which edits a copy that can be changed if there is one. */
function unite(copies) {
  if (copies.length === 1) return copies[0];
  const edited = copies.find((copy) => copy.isWritable) ?? copies[0];
  return {
    ...edited,
    memberIds: unique(copies.flatMap((copy) => copy.memberIds)),
    copyCalendarIds: copies.filter((copy) => copy !== edited).map((copy) => copy.calendarId),
  };
}

/** Lookalikes in different calendars are copies; two in the same calendar are two events. */
function uniteLookalikes(lookalikes) {
  const sets = [];
  for (const event of lookalikes) {
    const set = sets.find((copies) => copies.every((c) => c.calendarId !== event.calendarId));
    if (set) set.push(event);
    else sets.push([event]);
  }
  return sets.map(unite);
}

/**
 * The family's events, from entries sorted by start. Meals and carriers are left out.
 * `links` has `owners` by calendar, member `aliases`, local `tags` and the `writableIds`.
 */
export function deriveEvents(entries, links) {
  const lookalikes = new Map();
  for (const entry of entries) {
    const marker = splitMarker(entry.notes);
    if (marker.name !== null && marker.name !== 'family') continue;
    const event = toEvent(entry, marker, links);
    const looks = `${event.start}|${event.end}|${event.allDay}|${event.title}|${event.notes.trim()}`;
    addToGroup(lookalikes, looks, event);
  }
  return flagConflicts([...lookalikes.values()].flatMap(uniteLookalikes));
}
