// Reads one calendar. What fails is reported beside what does not, so that it costs only itself.
import { isMealOrCarrier, splitMarker } from '../domain/calendar/markers';
import { meetingIdOf } from '../domain/calendar/rsvps';
import { isCancelled } from '../domain/calendar/storedEvents';
import { touches } from '../utils/intervals';
import { DAY_MS } from '../utils/zones';

/** All-day events stored in UTC can lie up to a day outside the local range. */
const ALL_DAY_MARGIN = DAY_MS;

/** `found` has `{ calendar, event, entry }` for each event, and `unread` has `{ event, error }`. */
export async function listAround(store, calendar, { start, end }, { isTimedOnly } = {}) {
  const margin = isTimedOnly ? 0 : ALL_DAY_MARGIN;
  const events = await calendar.listEvents(new Date(start - margin), new Date(end + margin));
  const read = await store.entryReader(calendar, events);
  const [found, unread] = [[], []];
  for (const event of events) {
    try {
      if (isCancelled(event)) continue;
      const entry = read(event);
      entry.isInvited = store.isInvited({ calendar, event });
      found.push({ calendar, event, entry });
    } catch (error) {
      unread.push({ event, error });
    }
  }
  return { found, unread };
}

function toMeeting(store, found) {
  const { event, entry } = found;
  const hasDeclined = ({ isOwner, status }) => isOwner && status === 'declined';
  return {
    id: meetingIdOf(entry),
    stamp: store.rsvpStampOf(event),
    end: entry.end,
    askIsDeclined: async () => (await store.attendeesOf(found)).some(hasDeclined),
  };
}

/**
 * The `entries` that touch any of the ranges, other people's `meetings` among them, and any
 * `failures`: `{ calendarId, error }`, with `isWhole` for the whole calendar and `isOwn` for a meal or carrier.
 */
export async function readCalendar(store, calendar, ranges, options) {
  const [entries, meetings, failures] = [new Map(), new Map(), []];
  const calendarId = calendar.id;
  try {
    for (const range of ranges) {
      const { found, unread } = await listAround(store, calendar, range, options);
      for (const { event, error } of unread) {
        failures.push({
          calendarId,
          error,
          isOwn: isMealOrCarrier(splitMarker(event.notes ?? '')),
        });
      }
      for (const one of found.filter(({ entry }) => touches(entry, range))) {
        const { entry } = one;
        if (entry.isInvited) meetings.set(meetingIdOf(entry), toMeeting(store, one));
        entries.set(entry.key, entry);
      }
    }
  } catch (error) {
    return { entries: [], meetings: [], failures: [{ calendarId, error, isWhole: true }] };
  }
  return { entries: [...entries.values()], meetings: [...meetings.values()], failures };
}
