// Gives records other ids, and makes everything that names them follow.
import { isSame } from '../../utils/collections';
import { joinMarker, markedMemberIds, splitMarker } from '../calendar/markers';

/** The fields of each type that hold the id of a member, task, recipe or favourite. */
const ID_FIELDS = {
  members: ['id', 'mergedInto'],
  routineTasks: ['id', 'ownerId', 'mergedInto'],
  routineCompletions: ['taskId', 'memberId'],
  recipes: ['id', 'mergedInto'],
  mealPlan: ['recipeId'],
  favorites: ['id', 'mergedInto'],
};

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function followInNotes(event, follow) {
  const marker = splitMarker(event?.notes ?? '');
  const ids = markedMemberIds(marker) ?? [];
  if (isSame(ids.map(follow), ids)) return event;
  return { ...event, notes: joinMarker(marker.text, 'family', ids.map(follow).join(', ')) };
}

/** The types that name members inside a field. */
const FOLLOW_WITHIN = {
  events: (event, follow) => ({
    ...followInNotes(event, follow),
    ...(event.exceptions && {
      exceptions: mapValues(event.exceptions, (date) => followInNotes(date, follow)),
    }),
  }),
  eventTags: (tag, follow) => ({
    ...tag,
    memberIds: tag.memberIds.map(follow),
    ...(tag.markers && { markers: mapValues(tag.markers, (ids) => ids.map(follow)) }),
  }),
  // An event's payload is JSON.
  favorites: (favorite, follow) =>
    favorite.kind === 'event'
      ? { ...favorite, payload: favorite.payload.replace(/[^"]+/g, (text) => follow(text)) }
      : favorite,
};

/** Records by type, with `newIds`, a Map from the old ones. Stamps stay as they are. */
export function withNewIds(recordsByType, newIds) {
  const follow = (id) => newIds.get(id) ?? id;
  function renamed(type, record) {
    const fields = (ID_FIELDS[type] ?? []).filter((name) => newIds.has(record[name]));
    const ids = Object.fromEntries(fields.map((name) => [name, follow(record[name])]));
    return { ...(FOLLOW_WITHIN[type]?.(record, follow) ?? record), ...ids };
  }
  return Object.fromEntries(
    Object.entries(recordsByType).map(([type, records]) => [
      type,
      records.map((record) => renamed(type, record)),
    ]),
  );
}

/** A device's calendars are not rewritten. Tags say whom the markers of these `entries` mean. */
export function tagsForMarkers(tags, entries, newIds) {
  const byEventId = new Map(tags.map((tag) => [tag.eventId, tag]));
  for (const { id, calendarId, notes } of entries) {
    const marker = splitMarker(notes);
    const markedIds = markedMemberIds(marker) ?? [];
    if (!markedIds.some((one) => newIds.has(one))) continue;
    const memberIds = markedIds.map((one) => newIds.get(one) ?? one);
    const tag = { eventId: id, calendarId, memberIds, ...byEventId.get(id) };
    byEventId.set(id, { ...tag, markers: { [marker.value]: memberIds, ...tag.markers } });
  }
  return [...byEventId.values()];
}
