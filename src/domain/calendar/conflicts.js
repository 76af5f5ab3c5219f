import { weakMapMemoize } from '@reduxjs/toolkit';
import { addToGroup } from '../../utils/collections';
import { byStart, clustersOf, overlaps, spanOf, touches } from '../../utils/intervals';

/**
 * Who is double-booked with what: `{ memberId, events }` for each run of a member's timed events
 * that overlaps link, earliest first.
 */
export function listConflicts(events) {
  const eventsByMember = new Map();
  for (const event of events) {
    if (event.allDay) continue;
    for (const memberId of event.memberIds) addToGroup(eventsByMember, memberId, event);
  }
  return [...eventsByMember]
    .flatMap(([memberId, own]) =>
      clustersOf(own.sort(byStart))
        .filter((cluster) => cluster.length > 1)
        .map((cluster) => ({ memberId, events: cluster })),
    )
    .sort((a, b) => a.events[0].start - b.events[0].start);
}

const flagged = (event, doubleBookedIds) => ({ ...event, conflict: true, doubleBookedIds });

// The usual case. Such an event stays the very same object, which makes an unchanged day quick to tell.
const flaggedForAll = weakMapMemoize((event) => flagged(event, event.memberIds));

/** The events, with `conflict` and `doubleBookedIds` on each that overlaps another of a member's. */
export function flagConflicts(events) {
  const idsByEvent = new Map();
  for (const conflict of listConflicts(events)) {
    for (const event of conflict.events) addToGroup(idsByEvent, event, conflict.memberId);
  }
  return events.map((event) => {
    const ids = idsByEvent.get(event);
    if (!ids) return event;
    return ids.length === event.memberIds.length ? flaggedForAll(event) : flagged(event, ids);
  });
}

/** The events or entries in an interval, plus those outside it that a timed one in it may overlap. */
export function withOverlapping(events, range) {
  const within = events.filter((event) => touches(event, range));
  const reach = spanOf([range, ...within.filter(({ allDay }) => !allDay)].sort(byStart));
  const isWider = reach.start < range.start || reach.end > range.end;
  return isWider ? events.filter((event) => touches(event, reach)) : within;
}

/** Of flagged events, the conflicts that touch an interval, with what they overlap beyond its edges. */
export function conflictsWithin(events, range) {
  const flaggedEvents = events.filter((event) => event.conflict);
  return listConflicts(withOverlapping(flaggedEvents, range)).filter((conflict) =>
    conflict.events.some((event) => touches(event, range)),
  );
}

/** Whether an event double-books this person, or without one anybody. */
export const conflictsFor = (event, person) =>
  event.conflict && (!person || event.doubleBookedIds.includes(person.id));

/** The events that a draft would conflict with. */
export const clashesOf = (draft, events) =>
  events.filter(
    (event) =>
      !draft.allDay &&
      !event.allDay &&
      overlaps(draft, event) &&
      event.memberIds.some((id) => draft.memberIds.includes(id)),
  );
