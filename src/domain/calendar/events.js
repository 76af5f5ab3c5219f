// An entry is what a calendar holds. An event is an entry as the family sees it: with its
// members, without its marker, and standing for all its copies.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { unique } from '../../utils/collections';
import { rangeOfDays } from '../../utils/days';
import { touches } from '../../utils/intervals';
import { tidy } from '../../utils/text';
import { flagConflicts } from './conflicts';
import { uniteCopies } from './copies';
import { isHtml, textOfHtml, unescapeNotes } from './htmlNotes';
import { isMealOrCarrier, markedMemberIds, splitMarker } from './markers';

export const UNTITLED = 'Untitled';

const PRIVATE_TEXTS = { title: 'Private', notes: '', location: '' };

/** The marker outranks this device's tag, except where the marker cannot be changed. */
export function namedMemberIds(entry, marker, tag, isWritable) {
  const ownTag = tag && (tag.calendarId ?? entry.calendarId) === entry.calendarId ? tag : null;
  // A tag's `markers` translate a marker whose ids came to name other people when two families merged.
  const isTranslated = ownTag?.markers && Object.hasOwn(ownTag.markers, marker.value);
  const marked = isTranslated ? ownTag.markers[marker.value] : markedMemberIds(marker);
  const tagged = ownTag?.memberIds ?? null;
  return isWritable ? (marked ?? tagged) : (tagged ?? marked);
}

/** Of stored ids, those that name a member of this family, as that member's present id. */
export const knownMemberIds = (ids, aliases) =>
  (ids ?? []).map((id) => aliases.get(id)).filter(Boolean);

/** iOS puts a place's name and its address on lines of their own. */
const asOneLine = (location) => location.split('\n').map(tidy).filter(Boolean).join(', ');

/** The reading that `uniteCopies` takes, or null for a meal or a carrier. */
function readEntry(entry, tag, { owners, aliases, writableIds }) {
  const marker = splitMarker(entry.notes);
  if (isMealOrCarrier(marker)) return null;
  const isWritable = writableIds.has(entry.calendarId);
  const namedIds = knownMemberIds(namedMemberIds(entry, marker, tag, isWritable), aliases);
  const texts = {
    title: entry.title.trim() || UNTITLED,
    notes: unescapeNotes(isHtml(entry.notes) ? textOfHtml(marker.text) : marker.text),
    location: entry.location ? asOneLine(entry.location) : '',
  };
  const shown = entry.isPrivate ? PRIVATE_TEXTS : texts;
  const event = {
    key: entry.key,
    id: entry.id,
    calendarId: entry.calendarId,
    title: shown.title,
    notes: shown.notes,
    location: shown.location,
    start: entry.start,
    end: entry.end,
    allDay: entry.allDay,
    repeats: entry.repeats,
    rule: entry.rule,
    seriesId: entry.seriesId ?? entry.id,
    isDetached: entry.isDetached,
    isPrivate: entry.isPrivate,
    isInvited: entry.isInvited,
    isWritable,
    namedIds,
    memberIds: unique([...(owners.get(entry.calendarId) ?? []), ...namedIds]),
    copies: null,
    conflict: false,
    doubleBookedIds: null,
  };
  return { event, title: tidy(texts.title).toLowerCase(), notes: texts.notes.trim() };
}

// An unchanged entry gives the very same event again, so one edit does not remake thousands.
const readerFor = weakMapMemoize((owners, aliases, writableIds) =>
  weakMapMemoize((tag, entry) => readEntry(entry, tag, { owners, aliases, writableIds })),
);

/**
 * The family's events, from entries sorted by start. Meals and carriers are left out. It takes the
 * `owners` by calendar, the members' `aliases`, this device's `tags` and the `writableIds`.
 */
export function deriveEvents(entries, { owners, aliases, tags, writableIds }) {
  const read = readerFor(owners, aliases, writableIds);
  const readings = entries.map((entry) => read(tags.get(entry.id), entry)).filter(Boolean);
  return flagConflicts(uniteCopies(readings));
}

/** `{ day, start, end, events }` for `count` days from `day` on. */
export function agendaOf(events, day, count) {
  const range = rangeOfDays(day, count);
  return { day, ...range, events: events.filter((event) => touches(event, range)) };
}
