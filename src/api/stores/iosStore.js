import { addYears } from 'date-fns/addYears';
import { ALL_DAY_ENCODINGS } from '../../domain/calendar/allDay';
import { dependsOnWeekStart } from '../../domain/calendar/recurrence';
import { isCancelled, readEntry, toFields } from '../../domain/calendar/storedEvents';
import { asCustom } from '../../domain/calendar/storedRules';
import { dayOf, rangeOfDays } from '../../utils/days';
import { inScope, orUndo, plainStore } from './plainStore';

const TRAITS = {
  isBuiltIn: false,
  managesCollections: false,
  allDayEncoding: 'local',
  movesSeries: false,
  // Such a save can end the event a day late, or double a date.
  switchesAllDayInSeries: false,
  // A null rule collapses the whole series into its first event, past and all.
  removesRules: false,
  setsWeekStart: false,
};

/** expo-calendar reads weekdays with Sunday as 1, but writes them with Monday as 1. */
function toIosFields(changes) {
  const fields = toFields(changes, ALL_DAY_ENCODINGS.local);
  if (!fields.recurrenceRule?.daysOfTheWeek) return fields;
  const daysOfTheWeek = changes.rule.weekdays.map((day) => ({ dayOfTheWeek: day, weekNumber: 0 }));
  return { ...fields, recurrenceRule: { ...fields.recurrenceRule, daysOfTheWeek } };
}

/** expo-calendar does not tell when a rule's weeks begin, so writing it again could move its dates. */
const entryReader = async (calendar) => (event) => {
  const entry = readEntry(event, calendar.id, ALL_DAY_ENCODINGS.local);
  return dependsOnWeekStart(entry.rule) ? { ...entry, rule: asCustom(entry.rule) } : entry;
};

async function updateEvent(found, changes, scope) {
  const event = inScope(found.event, scope);
  const fields = toIosFields(changes);
  await event.update(fields);
  // iOS applies `allDay` after the dates, which it has rounded to whole days by then.
  if (found.entry.allDay && changes.allDay === false) {
    const former = Object.keys(changes).map((name) => [name, found.entry[name]]);
    await orUndo(
      () => event.update({ startDate: fields.startDate, endDate: fields.endDate }),
      () => event.update(toIosFields(Object.fromEntries(former))),
    );
  }
  return event.id;
}

/** iOS may drop the dates that were changed by themselves once their series has other times. */
async function replacedChanges({ calendar, entry }, changes) {
  if (!('start' in changes || 'rule' in changes)) return [];
  const end = entry.rule.until ? rangeOfDays(entry.rule.until, 7).end : Infinity;
  const ahead = new Date(Math.min(end, addYears(entry.start, 1)));
  const events = await calendar.listEvents(new Date(entry.start), ahead);
  return events
    .filter((event) => event.id === entry.id && event.isDetached && !isCancelled(event))
    .map((event) => ({ day: dayOf(Date.parse(event.startDate)), andFollowing: false }));
}

/** For an event without this date, expo-calendar gives the present moment. */
function rsvpStampOf({ lastModifiedDate }) {
  const modified = Date.parse(lastModifiedDate);
  return Date.now() - modified > 1000 ? modified : null;
}

const attendeesOf = async ({ event }) =>
  (await event.getAttendees()).map(({ isCurrentUser, status }) => ({
    isOwner: isCurrentUser,
    status,
  }));

const isICloud = ({ type, name }) =>
  type === 'mobileme' || (type === 'caldav' && name === 'iCloud');

/** The iOS calendar and Reminders, through `api`, which is expo-calendar. */
export const iosStore = (api) => ({
  ...plainStore(api, TRAITS, toIosFields),
  entryReader,
  updateEvent,
  replacedChanges,
  isInvited: ({ event: { organizer } }) => Boolean(organizer) && !organizer.isCurrentUser,
  rsvpStampOf,
  attendeesOf,
  openInCalendarApp: ({ event }) => event.editInCalendar(null),

  defaultCalendarId() {
    try {
      return api.getDefaultCalendarSync().id;
    } catch {
      // Throwing is how iOS says that it has no default calendar.
      return null;
    }
  },

  /** The default account can refuse, as Google does. Then it is made in iCloud, or on the device. */
  createCollection: (details) =>
    api.createCalendar(details).catch((refusal) => {
      const sources = api.getSourcesSync();
      return [
        ...sources.filter(isICloud),
        ...sources.filter(({ type }) => type === 'local'),
      ].reduce(
        (attempt, { id }) => attempt.catch(() => api.createCalendar({ ...details, sourceId: id })),
        Promise.reject(refusal),
      );
    }),
});
