// Asking whether the calendar's owner declined a meeting is one slow call to the device, so the
// answers are kept. An RSVP is `{ isDeclined, stamp, askedAt, isStale, error }`, by the meeting's id.
import { DAY_MINUTES, MINUTE } from '../../utils/days';

/** Android gives no sign of a changed RSVP, so each refresh asks this many again, in turn. */
const RECHECKS = 2;
const KEPT_FOR = 30 * DAY_MINUTES * MINUTE;

/** A series has one RSVP, apart from the occurrences that were changed by themselves. */
export const meetingIdOf = (entry) =>
  entry.isDetached ? entry.key : `${entry.calendarId}|${entry.id}`;

/** The meetings whose RSVP is unknown or may have changed, the nearest in time first. */
export function withUnknownRsvp(meetings, rsvps, now) {
  const isUnknown = ({ id, stamp, end }) => {
    const rsvp = rsvps[id];
    if (!rsvp || rsvp.stamp !== stamp) return true;
    return rsvp.isStale && (rsvp.error || (stamp === null && end > now));
  };
  return meetings.filter(isUnknown).sort((a, b) => Math.abs(a.end - now) - Math.abs(b.end - now));
}

/** Of those that failed or are still to come, the few that were asked about longest ago. */
export const dueForRecheck = (meetings, rsvps, now) =>
  meetings
    .filter(({ id, end }) => rsvps[id]?.askedAt < now && (end > now || rsvps[id].error))
    .sort((a, b) => rsvps[a.id].askedAt - rsvps[b.id].askedAt)
    .slice(0, RECHECKS);

/** Adds an RSVP, and drops those that have not been asked about for a month. */
export function withRsvp(rsvps, id, rsvp) {
  const isRecent = ([, other]) => other.askedAt > rsvp.askedAt - KEPT_FOR;
  const { isDeclined = false } = rsvps[id] ?? {};
  return {
    ...Object.fromEntries(Object.entries(rsvps).filter(isRecent)),
    [id]: { isDeclined, ...rsvp },
  };
}
