// How expo-calendar and EventKit behave on iOS.
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfSecond } from 'date-fns/startOfSecond';
import { ALL_DAY_ENCODINGS } from '../src/domain/calendar/allDay';

const { local, utc } = ALL_DAY_ENCODINGS;

const wholeDays = ({ startDate, endDate }) => ({
  startDate: startOfDay(startDate).toISOString(),
  endDate: startOfSecond(endOfDay(endDate)).toISOString(),
});

/** An all-day series is held as the built-in store holds it, which keeps its dates in any zone. */
function recoded(event, from, to) {
  if (!event.allDay || !event.recurrenceRule) return {};
  const stored = { start: Date.parse(event.startDate), end: Date.parse(event.endDate) };
  const { start, end } = to.write(from.read(stored));
  return { startDate: new Date(start).toISOString(), endDate: new Date(end).toISOString() };
}

function originalStartOf(event) {
  const date = event.originalStartDate ?? event.startDate;
  return recoded({ ...event, startDate: date, endDate: date }, utc, local).startDate ?? date;
}

function withRecodedEnd(rule, allDay, from, to) {
  if (!allDay || !rule?.endDate) return rule ?? null;
  const lastDay = from.dayOf(Date.parse(rule.endDate));
  return { ...rule, endDate: new Date(to.endOfDay(lastDay)).toISOString() };
}

/** Weekdays are written with Monday as 1, and read with Sunday as 1. Weeks begin on Monday. */
function storedRule({ recurrenceRule, allDay }) {
  const { firstDayOfTheWeek, ...rule } = withRecodedEnd(recurrenceRule, allDay, local, utc);
  const renumber = (day) => ({ ...day, dayOfTheWeek: (day.dayOfTheWeek % 7) + 1 });
  return { ...rule, daysOfTheWeek: rule.daysOfTheWeek?.map(renumber) };
}

function accepted(patch, before = {}) {
  // This throws for anything but a zone's identifier.
  if (patch.timeZone) new Date().toLocaleString('en', { timeZone: patch.timeZone });
  const fields = { ...patch };
  if (patch.recurrenceRule) fields.recurrenceRule = storedRule({ ...before, ...patch });
  // The dates are taken while the event is still all-day, and the flag after them.
  if (patch.allDay || before.allDay) Object.assign(fields, wholeDays({ ...before, ...patch }));
  return { ...fields, ...recoded({ ...before, ...fields }, local, utc) };
}

export function iosFlavour({ standIn, store, call, asNative, recordOf }) {
  function readFields(event) {
    const { accessLevel, reply, guests, ...fields } = event;
    return {
      ...fields,
      ...recoded(event, utc, local),
      recurrenceRule: withRecodedEnd(recordOf(event).recurrenceRule, event.allDay, utc, local),
      timeZone: 'GMT+1 (an abbreviation)',
      originalStartDate: originalStartOf(event),
      organizer: reply || guests ? { isCurrentUser: !reply } : null,
      lastModifiedDate: event.lastModifiedDate ?? new Date().toISOString(),
    };
  }

  /** A null rule does not split a series. All of it collapses into its first event. */
  function collapse(event) {
    const { exceptions, ...first } = recordOf(event);
    const single = { ...first, recurrenceRule: null };
    standIn.events = standIn.events.map((one) => (one.id === event.id ? single : one));
    return single;
  }

  /** Switching All day while detaching or splitting ends the event a day late, or doubles it. */
  function withAllDayFault(event, changes) {
    if (!event.seriesDay || (changes.allDay ?? event.allDay) === event.allDay) return changes;
    if (changes.allDay) return { ...changes, endDate: addDays(changes.endDate, 1).toISOString() };
    const { calendarId, title, startDate, endDate } = event;
    const double = { id: `${event.id} again`, calendarId, title, startDate, endDate, allDay: true };
    standIn.events = [...standIn.events, double];
    return changes;
  }

  async function relist({ id, calendarId, startDate }, seriesDay) {
    const calendar = (await store.getCalendars('event')).find((one) => one.id === calendarId);
    const start = Date.parse(startDate);
    const events = await calendar.listEvents(start, start + 1);
    return events.find(
      (event) =>
        event.id === id &&
        event.startDate === startDate &&
        (!seriesDay || event.seriesDay === seriesDay),
    );
  }

  /** An object follows its event through a save, so it can be saved again. */
  function toEvent(listed, futureEvents = false) {
    let event = listed;
    const inSpan = () => event.getOccurrenceSync?.({ futureEvents }) ?? event;
    const methods = {
      update: call('event.update', 'event', async (patch) => {
        if (event.seriesDay && patch.recurrenceRule === null) {
          event = await relist(collapse(event));
        } else {
          const [target, changes] = [inSpan(), withAllDayFault(event, accepted(patch, fields))];
          await target.update(changes);
          event = await relist({ ...target, ...changes }, !futureEvents && event.seriesDay);
        }
        Object.assign(fields, readFields(event), methods);
      }),
      delete: call('event.delete', 'event', () => inSpan().delete()),
      getOccurrenceSync: (options) => toEvent(event, options.futureEvents),
      getAttendees: call('getAttendees', 'event', () =>
        fields.organizer
          ? [
              { isCurrentUser: false, status: 'declined' },
              { isCurrentUser: true, status: event.reply ?? 'accepted' },
            ]
          : [],
      ),
      editInCalendar: call('event.editInCalendar', 'event', () => ({ action: 'done' })),
    };
    const fields = { title: null, notes: null, location: null, ...readFields(event), ...methods };
    return asNative(fields);
  }

  return {
    afterRefusal: () => 'denied',
    listEvents: async (calendar, start, end) =>
      (await calendar.listEvents(start, end)).map((event) => toEvent(event)),
    createEvent: async (calendar, details) =>
      toEvent(await calendar.createEvent(accepted(details))),

    createCalendar({ sourceId, ...details }) {
      const source = standIn.sources.find(({ id }) => id === sourceId) ?? standIn.sources[0];
      if (source?.takesCalendars === false) throw new Error('That account does not allow it.');
      return store.createCalendar({ ...details, source });
    },

    api: {
      getSourcesSync: () => standIn.sources,
      getDefaultCalendarSync() {
        const writable = standIn.calendars.filter((calendar) => calendar.allowsModifications);
        const found = writable.find((calendar) => calendar.isPrimary) ?? writable[0];
        if (!found || standIn.refuses('getDefaultCalendarSync')) throw new Error('No default');
        return asNative(found);
      },
    },
  };
}
