// Asking whether an invitation was declined is one slow call to the device, so the answers are
// kept. A reply is `{ isDeclined, stamp, askedAt, isDoubted, error }`, by the invitation's id.
import { DAY_MINUTES, MINUTE } from '../../utils/days';

/** Android gives no sign of a changed reply, so each refresh asks this many again, in turn. */
const RECHECKS = 2;
const KEPT_FOR = 30 * DAY_MINUTES * MINUTE;

/** The invitations whose reply is unknown or may have changed, the nearest in time first. */
export function unanswered(invitations, replies, now) {
  const isOpen = ({ id, stamp, end }) => {
    const reply = replies[id];
    if (!reply || reply.stamp !== stamp) return true;
    return reply.isDoubted && (reply.error || (stamp === null && end > now));
  };
  return invitations.filter(isOpen).sort((a, b) => Math.abs(a.end - now) - Math.abs(b.end - now));
}

/** Of those that failed or are still to come, the few that were asked about longest ago. */
export const dueForRecheck = (invitations, replies, now) =>
  invitations
    .filter(({ id, end }) => replies[id]?.askedAt < now && (end > now || replies[id].error))
    .sort((a, b) => replies[a.id].askedAt - replies[b.id].askedAt)
    .slice(0, RECHECKS);

/** Adds a reply, and lets go of those of invitations that have long been out of view. */
export function withReply(replies, id, reply) {
  const isRecent = ([, other]) => other.askedAt > reply.askedAt - KEPT_FOR;
  const { isDeclined = false } = replies[id] ?? {};
  return {
    ...Object.fromEntries(Object.entries(replies).filter(isRecent)),
    [id]: { isDeclined, ...reply },
  };
}
