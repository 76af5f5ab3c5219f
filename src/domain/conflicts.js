import { addToGroup } from '../utils/collections';
import { byStart, clustersOf, overlaps } from '../utils/intervals';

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

/** Sets `conflict` on those of these new events that overlap another of the same member. */
export function flagConflicts(events) {
  for (const conflict of listConflicts(events)) {
    for (const event of conflict.events) event.conflict = true;
  }
  return events;
}

/** The events that a draft would conflict with. */
export const clashesOf = (draft, events) =>
  events.filter(
    (event) =>
      !draft.allDay &&
      !event.allDay &&
      overlaps(draft, event) &&
      event.memberIds.some((id) => draft.memberIds.includes(id)),
  );
