import { copiesOf } from './copies';

/**
 * An event's `memberIds` once the member `to` has taken the place of `from`. Either is null for
 * Everyone. A member who `isLinked` is in the event because it is in their calendar, and so stays.
 */
export function handOver(event, { from, to }, owners) {
  const { memberIds } = event;
  const isLinked =
    from !== to && copiesOf(event).some(({ calendarId }) => owners.get(calendarId)?.includes(from));
  const hasPlace = from ? memberIds.includes(from) : memberIds.length === 0;
  const isChanged = Boolean(to) && hasPlace && !isLinked && !memberIds.includes(to);
  return {
    memberIds: isChanged ? [...memberIds.filter((id) => id !== from), to] : memberIds,
    isChanged,
    isLinked,
  };
}
