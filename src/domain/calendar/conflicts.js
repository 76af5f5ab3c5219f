import { weakMapMemoize } from '@reduxjs/toolkit';
import { addToGroup } from '../../utils/collections';
import { byStart, clustersOf, overlaps } from '../../utils/intervals';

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

// An event that is flagged as before stays the very same, so its day is not drawn again.
const flagged = weakMapMemoize((event, ...doubleBookedIds) => ({
  ...event,
  conflict: true,
  doubleBookedIds,
}));

/** The events, with `conflict` and `doubleBookedIds` on each that overlaps another of a member's. */
export function flagConflicts(events) {
  const idsByEvent = new Map();
  for (const conflict of listConflicts(events)) {
    for (const event of conflict.events) addToGroup(idsByEvent, event, conflict.memberId);
  }
  return events.map((event) => {
    const ids = idsByEvent.get(event);
    return ids ? flagged(event, ...ids) : event;
  });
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
