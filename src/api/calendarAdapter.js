// Turns a store's event objects into plain entries, and the app's changes into the fewest fields.
// An entry is `{ key, id, calendarId, title, notes, start, end, allDay, repeats }`.
import { ALL_DAY_ENCODINGS } from '../domain/calendar/allDay';
import { entryKey } from '../domain/calendar/events';
import { DAY_MINUTES, MINUTE } from '../utils/days';
import { byStart, touches } from '../utils/intervals';
import { createCollectionsAdapter, GoneError, writable } from './collections';

/** All-day events stored in UTC can lie up to a day outside the local range. */
const MARGIN = DAY_MINUTES * MINUTE;

const isCancelled = (status) => status === 'cancelled' || status === 'canceled';

const withKey = (entry) => ({ ...entry, key: entryKey(entry) });

export function createCalendarAdapter(store) {
  const { traits } = store;
  const { withCollections, ...collections } = createCollectionsAdapter(store, 'event');
  const encoding = ALL_DAY_ENCODINGS[traits.allDayEncoding];

  // A native object's fields are getters, so they are copied by name.
  function toEntry(event, calendarId) {
    const start = Date.parse(event.startDate);
    const stored = { start, end: Math.max(start, Date.parse(event.endDate)) };
    if (Number.isNaN(stored.end) || isCancelled(event.status)) return null;
    const allDay = Boolean(event.allDay);
    const times = allDay ? encoding.read(stored) : stored;
    const { id } = event;
    return {
      key: entryKey({ calendarId, id, start: times.start }),
      id,
      calendarId,
      title: event.title ?? '',
      notes: event.notes ?? '',
      start: times.start,
      end: times.end,
      allDay,
      repeats: Boolean(event.recurrenceRule || event.originalId || event.isDetached),
    };
  }

  function toFields({ start, end, allDay, ...others }, wasAllDay = false) {
    if (start === undefined) return others;
    const stored = allDay ? encoding.write({ start, end }) : { start, end };
    const fields = {
      ...others,
      startDate: new Date(stored.start).toISOString(),
      endDate: new Date(stored.end).toISOString(),
    };
    if (allDay === wasAllDay) return fields;
    if (!traits.needsTimeZones) return { ...fields, allDay };
    const timeZone = allDay ? 'UTC' : Intl.DateTimeFormat().resolvedOptions().timeZone;
    return { ...fields, allDay, timeZone, endTimeZone: timeZone };
  }

  const listAround = (calendar, { start, end }) =>
    calendar.listEvents(new Date(start - MARGIN), new Date(end + MARGIN));

  /** Only objects from a calendar's own listing can be written through, so it is listed afresh. */
  const withEvent = ({ calendarId, key, start }, task) =>
    withCollections([calendarId], async (found) => {
      for (const event of await listAround(writable(found, 'calendar'), { start, end: start })) {
        const entry = toEntry(event, calendarId);
        if (entry?.key === key) return task(event, entry);
      }
      throw new GoneError('This event was deleted or moved in another app.');
    });

  function refuseWholeSeries(entry) {
    if (entry.repeats && !traits.editsOneOccurrence) {
      throw new Error('Move or delete a repeating event in the calendar app.');
    }
  }

  return {
    ...collections,

    /** The entries of these calendars that touch any of the ranges, sorted by start. */
    async listEntries(calendarIds, ranges) {
      if (calendarIds.length === 0) return [];
      return withCollections(calendarIds, async (calendars) => {
        const entries = new Map();
        for (const calendar of calendars) {
          for (const range of ranges) {
            for (const event of await listAround(calendar, range)) {
              const entry = toEntry(event, calendar.id);
              if (entry && touches(entry, range)) entries.set(entry.key, entry);
            }
          }
        }
        return [...entries.values()].sort(byStart);
      });
    },

    /** `details` has `title`, `notes`, `start`, `end`, `allDay` and any other store fields. */
    createEntry: (calendarId, details) =>
      withCollections([calendarId], async (found) =>
        toEntry(await writable(found, 'calendar').createEvent(toFields(details)), calendarId),
      ),

    /**
     * `changesFor` gets the entry as it is now and names what to change: `title`, `notes`,
     * `calendarId`, or `start`, `end` and `allDay` together. Resolves with the changed entry.
     */
    updateEntry: (target, changesFor) =>
      withEvent(target, async (event, entry) => {
        const changes = changesFor(entry);
        if (Object.keys(changes).length === 0) return entry;
        if ('start' in changes) refuseWholeSeries(entry);
        const fields = toFields(changes, entry.allDay);
        if (changes.allDay === entry.allDay) {
          if (changes.start === entry.start) delete fields.startDate;
          if (changes.end === entry.end) delete fields.endDate;
        }
        await event.update(fields);
        // iOS applies `allDay` after the dates, which it has rounded to whole days by then.
        if (fields.allDay === false && traits.allDayEncoding === 'local') {
          await event.update({ startDate: fields.startDate, endDate: fields.endDate });
        }
        return withKey({ ...entry, ...changes, id: event.id });
      }),

    deleteEntry: (target) =>
      withEvent(target, (event, entry) => {
        refuseWholeSeries(entry);
        return event.delete();
      }),

    editInCalendarApp: (target) => withEvent(target, (event) => event.editInCalendar(null)),
  };
}
