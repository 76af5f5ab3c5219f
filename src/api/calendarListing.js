// Reads one calendar. What fails is reported beside what does not, so that it costs only itself.
import { isMealOrCarrier, splitMarker } from '../domain/calendar/markers';
import { isCancelled } from '../domain/calendar/storedEvents';
import { DAY_MINUTES, MINUTE } from '../utils/days';
import { touches } from '../utils/intervals';

/** All-day events stored in UTC can lie up to a day outside the local range. */
const MARGIN = DAY_MINUTES * MINUTE;

/** `found` has `{ calendar, event, entry }` for each event, and `unread` has `{ event, error }`. */
export async function listAround(store, calendar, { start, end }) {
  const events = await calendar.listEvents(new Date(start - MARGIN), new Date(end + MARGIN));
  const read = await store.entryReader(calendar, events);
  const [found, unread] = [[], []];
  for (const event of events) {
    try {
      if (!isCancelled(event)) found.push({ calendar, event, entry: read(event) });
    } catch (error) {
      unread.push({ event, error });
    }
  }
  return { found, unread };
}

/** A series is answered as a whole, apart from the occurrences that were changed by themselves. */
function toInvitation(store, { calendar, event, entry }) {
  const invited = store.invitationOf(event, calendar);
  if (!invited) return null;
  const hasDeclined = (attendee) => attendee.status === 'declined' && invited.isOwner(attendee);
  return {
    id: entry.isDetached ? entry.key : `${entry.calendarId}|${entry.id}`,
    stamp: invited.stamp,
    end: entry.end,
    askIsDeclined: async () => (await event.getAttendees()).some(hasDeclined),
  };
}

/**
 * The `entries` that touch any of the ranges, the `invitations` among them, and any `failures`:
 * `{ calendarId, error }`, with `isWhole` for the whole calendar and `isOwn` for a meal or carrier.
 */
export async function readCalendar(store, calendar, ranges) {
  const [entries, invitations, failures] = [new Map(), new Map(), []];
  const calendarId = calendar.id;
  try {
    for (const range of ranges) {
      const { found, unread } = await listAround(store, calendar, range);
      for (const { event, error } of unread) {
        failures.push({
          calendarId,
          error,
          isOwn: isMealOrCarrier(splitMarker(event.notes ?? '')),
        });
      }
      for (const one of found.filter(({ entry }) => touches(entry, range))) {
        const { entry } = one;
        const invitation = toInvitation(store, one);
        if (invitation) invitations.set(invitation.id, invitation);
        entries.set(entry.key, invitation ? { ...entry, invitationId: invitation.id } : entry);
      }
    }
  } catch (error) {
    return { entries: [], invitations: [], failures: [{ calendarId, error, isWhole: true }] };
  }
  return { entries: [...entries.values()], invitations: [...invitations.values()], failures };
}
