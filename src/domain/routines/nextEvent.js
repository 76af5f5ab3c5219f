import { MINUTE } from '../../utils/days';
import { formatTime } from '../../utils/format';

/** Of a day's events by start, the first that a child is in and that is not yet under way. */
export function nextForChildren(events, members, now) {
  const isChild = (id) => members.some((member) => member.id === id && member.isChild);
  return events.find(
    ({ allDay, start, memberIds }) => !allDay && start > now - MINUTE && memberIds.some(isChild),
  );
}

/** "now", "in 40 min", or from an hour ahead "at 16:00". */
export function describeStart({ start }, now, hour12) {
  const minutes = Math.ceil((start - now) / MINUTE);
  if (minutes <= 0) return 'now';
  return minutes < 60 ? `in ${minutes} min` : `at ${formatTime(start, hour12)}`;
}
