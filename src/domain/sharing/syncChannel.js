// A channel is the calendar that carries a family: `{ familyId, calendarId, identity }`.
import { isSame } from '../../utils/collections';

/**
 * The sharing settings after going back from `current` to those that were `kept`. A channel that
 * was chosen in between is left first, so that this device's carriers go from it.
 */
export function resumeSharing(current, kept) {
  if (!current.channel) return { ...kept, lastMessageNumber: current.lastMessageNumber };
  const wanted = kept.isStopping ? kept.nextChannel : kept.channel;
  const isStopping = !isSame(current.channel, wanted);
  const { isJoining, heardAt } = kept;
  return { ...current, isJoining, heardAt, isStopping, nextChannel: isStopping ? wanted : null };
}
