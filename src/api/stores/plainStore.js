// What the adapters ask of a store, done as expo-calendar documents it. Each real store starts
// from this and replaces the parts in which its platform differs.
import { ALL_DAY_ENCODINGS } from '../../domain/calendar/allDay';
import { readEntry } from '../../domain/calendar/storedEvents';

/** The object through which a write reaches as far as `scope`. */
export const inScope = (event, scope) =>
  scope === 'following' ? event.getOccurrenceSync({ futureEvents: true }) : event;

/** Runs the rest of a write. If that fails, `undo` takes back what was done before it. */
export async function orUndo(finish, undo) {
  try {
    return await finish();
  } catch (error) {
    await undo().catch((cause) => {
      const advice = 'Part of the change was saved. Check it in the calendar app.';
      throw new Error(`${error.message} ${advice}`, { cause });
    });
    throw error;
  }
}

/** What the built-in store can do. A device's store names what it cannot. */
const TRAITS = {
  /** The app keeps the data itself, on this device only. */
  isBuiltIn: true,
  /** The app may rename and delete calendars and lists. */
  managesCollections: true,
  /** One of `ALL_DAY_ENCODINGS`. */
  allDayEncoding: 'utc',
  /** A single event, or a series, can change calendar. */
  movesEvents: true,
  movesSeries: true,
  /** An occurrence can be changed or deleted, alone or with the following. */
  editsOneOccurrence: true,
  switchesAllDayInSeries: true,
  /** An existing event can take another rule, or lose its rule. */
  rewritesRules: true,
  removesRules: true,
  /** A rule's weeks can begin on another day than Monday. */
  setsWeekStart: true,
  repeatsAllDay: true,
  /** A rule with several weekdays becomes a series for each. */
  seriesPerWeekday: false,
};

/** `toFields(changes, entry)` turns some of an entry's fields into the store's. */
export const plainStore = (api, traits, toFields) => ({
  api,
  traits: { ...TRAITS, ...traits },

  defaultCalendarId: () => null,
  createCollection: (details) => api.createCalendar(details),

  /** Resolves with the function that makes an entry of each event of one listing. */
  entryReader: async ({ id }) => {
    const encoding = ALL_DAY_ENCODINGS.utc;
    return (event) => readEntry(event, id, encoding);
  },

  /** Whether somebody else has invited the calendar's owner to the event. */
  isInvited: () => false,

  /** Changes whenever the owner's RSVP does, or is null if the store cannot tell. */
  rsvpStampOf: () => null,

  /** Resolves with `{ isOwner, status }` for each person in an event. It is a slow call. */
  attendeesOf: async () => [],

  /** The stored zones that switching All day overwrites, and an Undo writes back. */
  zonesOf: () => ({}),

  /** The entry with anything that a listing cannot tell and a write must know. */
  inspectEntry: async ({ entry }) => entry,

  /** Resolves with the new event's id. */
  createEvent: async (calendar, details) => (await calendar.createEvent(toFields(details))).id,

  /** `found` is a freshly listed `{ calendar, event, entry }`. Resolves with the id afterwards. */
  async updateEvent(found, changes, scope) {
    const event = inScope(found.event, scope);
    await event.update(toFields(changes, found.entry));
    return event.id;
  },

  /** The later changes, each `{ day, andFollowing }`, that these would replace from here on. */
  replacedChanges: ({ event, entry }, changes) =>
    inScope(event, 'following').replacedBy(toFields(changes, entry)),

  deleteEvent: ({ event }, scope) => inScope(event, scope).delete(),

  async deleteReminders(reminders) {
    for (const reminder of reminders) await reminder.delete();
  },
});
