import { ALL_DAY_ENCODINGS } from '../../domain/calendar/allDay';
import { readEntry, toFields } from '../../domain/calendar/storedEvents';
import { asCustom } from '../../domain/calendar/storedRules';
import { inScope, orUndo, plainStore } from './plainStore';

const TRAITS = {
  isBuiltIn: false,
  managesCollections: false,
  allDayEncoding: 'local',
  movesEvents: true,
  movesSeries: false,
  editsOneOccurrence: true,
  rewritesRules: true,
  repeatsAllDay: true,
  seriesPerWeekday: false,
};

/** expo-calendar reads weekdays with Sunday as 1, but writes them with Monday as 1. */
function toIosFields(changes) {
  const fields = toFields(changes, ALL_DAY_ENCODINGS.local);
  if (!fields.recurrenceRule?.daysOfTheWeek) return fields;
  const daysOfTheWeek = changes.rule.weekdays.map((day) => ({ dayOfTheWeek: day, weekNumber: 0 }));
  return { ...fields, recurrenceRule: { ...fields.recurrenceRule, daysOfTheWeek } };
}

/**
 * Which Sundays such a rule means depends on the day when its weeks begin. expo-calendar neither
 * reads nor writes that, so writing the rule again could move them all by a week.
 */
const dependsOnWeekStart = (rule) =>
  rule?.interval > 1 && rule.weekdays?.length > 1 && rule.weekdays.includes(7);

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

function invitationOf(event) {
  const { organizer } = event;
  if (!organizer || organizer.isCurrentUser) return null;
  // For an event without this date, expo-calendar gives the present moment.
  const modified = Date.parse(event.lastModifiedDate);
  return {
    stamp: Date.now() - modified > 1000 ? modified : null,
    isOwner: (attendee) => attendee.isCurrentUser,
  };
}

const isICloud = ({ type, name }) =>
  type === 'mobileme' || (type === 'caldav' && name === 'iCloud');

/** The iOS calendar and Reminders, through `api`, which is expo-calendar. */
export const iosStore = (api) => ({
  ...plainStore(api, TRAITS, toIosFields),
  entryReader,
  updateEvent,
  invitationOf,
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
