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

/**
 * `toFields(changes, entry)` turns some of an entry's fields into the store's. The `traits` are:
 * - `isBuiltIn`: the app keeps the data itself, on this device only
 * - `managesCollections`: the app may rename and delete calendars and lists
 * - `allDayEncoding`: one of `ALL_DAY_ENCODINGS`
 * - `movesEvents`, `movesSeries`: a single event, or a series, can change calendar
 * - `editsOneOccurrence`: an occurrence can be changed or deleted, alone or with the following
 * - `rewritesRules`: an existing event can take another rule
 * - `repeatsAllDay`: an all-day event can be a series
 * - `seriesPerWeekday`: a rule with several weekdays becomes a series for each
 */
export const plainStore = (api, traits, toFields) => ({
  api,
  traits,

  defaultCalendarId: () => null,
  createCollection: (details) => api.createCalendar(details),

  /** Resolves with the function that makes an entry of each event of one listing. */
  entryReader: async ({ id }) => {
    const encoding = ALL_DAY_ENCODINGS[traits.allDayEncoding];
    return (event) => readEntry(event, id, encoding);
  },

  /**
   * Null unless somebody else may have invited the calendar's owner to the event. Else `isOwner`
   * picks the owner from its attendees, and `stamp`, if not null, changes when the reply does.
   */
  invitationOf: () => null,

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

  deleteEvent: ({ event }, scope) => inScope(event, scope).delete(),

  async deleteReminders(reminders) {
    for (const reminder of reminders) await reminder.delete();
  },
});
