import { dayOf } from '../../utils/days';
import { formatDay, formatTime } from '../../utils/format';

const dateOf = (stamp) => formatDay(dayOf(Date.parse(stamp)), 'd MMM yyyy');

/** Devices in the order in which they joined, then the open invitations. */
export const byArrival = (a, b) =>
  (a.status === 'invited') - (b.status === 'invited') || Date.parse(a.since) - Date.parse(b.since);

/** Says only what this device knows. `heardAt` is when that device last wrote its carriers. */
export function describeParticipant({ status, since }, { isThisDevice, heardAt, hour12 }) {
  if (status === 'invited') return `Invited ${dateOf(since)} · No answer has reached this device`;
  const joined = `Joined ${dateOf(since)}`;
  if (isThisDevice) return `${joined} · This device`;
  if (!heardAt) return `${joined} · Not heard from through a calendar`;
  const time = formatTime(Date.parse(heardAt), hour12);
  return `${joined} · Last heard from ${dateOf(heardAt)}, ${time}`;
}
