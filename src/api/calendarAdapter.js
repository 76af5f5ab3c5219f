// The calendar as plain entries, the same for every store. It refuses what a store's traits do not
// allow, and leaves to the store how each write is done.
import { ALL_DAY_ENCODINGS } from '../domain/calendar/allDay';
import { startingOnRule } from '../domain/calendar/recurrence';
import {
  allowedScopes,
  canRepeat,
  canWriteRule,
  scopesForChanges,
  withRuleInStep,
} from '../domain/calendar/seriesScopes';
import { writtenEntry } from '../domain/calendar/storedEvents';
import { byStart } from '../utils/intervals';
import { listAround, readCalendar } from './calendarListing';
import { createCollectionsAdapter, GoneError, writable } from './collections';

function refuseUnless(isSafe) {
  if (!isSafe) throw new Error('This cannot be done safely from here. Do it in the calendar app.');
}

export function createCalendarAdapter(store) {
  const { traits } = store;
  const encoding = ALL_DAY_ENCODINGS[traits.allDayEncoding];
  const { withCollections, ...collections } = createCollectionsAdapter(store, 'event');

  /** Only objects from a calendar's own listing can be written through, so it is listed afresh. */
  const withEvent = ({ calendarId, key, start }, task) =>
    withCollections([calendarId], async (calendars) => {
      const calendar = writable(calendars, 'calendar');
      const listing = await listAround(store, calendar, { start, end: start });
      const found = listing.found.find(({ entry }) => entry.key === key);
      if (!found) throw new GoneError('This event was deleted or moved in another app.');
      return task({ ...found, entry: await store.inspectEntry(found) });
    });

  /** What the changes overwrite. Notes and a place are as stored, so missing ones stay missing. */
  function formerValues({ event, entry }, changes) {
    const stored = { ...entry, notes: event.notes, location: event.location };
    const switchesAllDay = 'allDay' in changes && changes.allDay !== entry.allDay;
    return {
      ...Object.fromEntries(Object.keys(changes).map((name) => [name, stored[name]])),
      ...(switchesAllDay && store.zonesOf(event)),
    };
  }

  async function write(found, changes, scope) {
    const id = await store.updateEvent(found, changes, scope);
    const isDetached = found.entry.repeats && scope === 'this';
    return writtenEntry({ ...found.entry, ...changes, id, isDetached }, encoding);
  }

  /**
   * `{ entries, meetings, failures }` for these calendars and ranges, the entries by start. With
   * the option `isTimedOnly` less is read, and all-day entries may be missing.
   */
  async function readEntries(calendarIds, ranges, options) {
    const readings = [];
    if (calendarIds.length > 0) {
      await withCollections(calendarIds, async (calendars) => {
        for (const calendar of calendars)
          readings.push(await readCalendar(store, calendar, ranges, options));
      });
    }
    return {
      entries: readings.flatMap((reading) => reading.entries).sort(byStart),
      meetings: readings.flatMap((reading) => reading.meetings),
      failures: readings.flatMap((reading) => reading.failures),
    };
  }

  return {
    ...collections,
    readEntries,

    /** Fails rather than leave out a meal or a carrier, which the caller would then write again. */
    async listEntries(calendarIds, ranges) {
      const { entries, failures } = await readEntries(calendarIds, ranges);
      const failure = failures.find(({ isWhole, isOwn }) => isWhole || isOwn);
      if (!failure) return entries;
      const { error, isWhole } = failure;
      if (isWhole) throw error;
      throw new Error(`An event could not be read. ${error.message}`, { cause: error });
    },

    /**
     * `details` has `title`, `notes`, `location`, `start`, `end`, `allDay`, `rule` and any other
     * store fields. Resolves with the entry, or with a series' first occurrence.
     */
    createEntry: (calendarId, { rule, ...single }) =>
      withCollections([calendarId], async (calendars) => {
        refuseUnless(!rule || (canRepeat(single, traits) && canWriteRule(rule, traits)));
        const details = rule ? startingOnRule({ ...single, rule }) : single;
        const id = await store.createEvent(writable(calendars, 'calendar'), details);
        return writtenEntry({ ...details, id, calendarId }, encoding);
      }),

    /**
     * `changesFor` gets the entry as it is now and names what to change: `title`, `notes`,
     * `location`, `calendarId`, `rule`, or `start`, `end` and `allDay` together. Resolves with the
     * changed entry. It has a `snapshot` for `restoreEntry` if one event or one date was changed,
     * and neither its rule nor its calendar.
     */
    updateEntry: (target, changesFor, scope = 'this') =>
      withEvent(target, async (found) => {
        const asked = changesFor(found.entry);
        if (Object.keys(asked).length === 0) return found.entry;
        refuseUnless(scopesForChanges(found.entry, asked, traits).includes(scope));
        const changes = withRuleInStep(found.entry, asked, scope, traits);
        const canRestore = scope === 'this' && !('rule' in changes || 'calendarId' in changes);
        const former = canRestore && formerValues(found, changes);
        const entry = await write(found, changes, scope);
        return former ? { ...entry, snapshot: { entry, former } } : entry;
      }),

    /** Takes an update back, unless what it wrote has changed since. Resolves with the entry. */
    restoreEntry: ({ entry: written, former }) =>
      withEvent(written, (found) => {
        if (Object.keys(former).some((name) => found.entry[name] !== written[name])) {
          throw new Error('It has been changed since, so this cannot be undone.');
        }
        return write(found, former, 'this');
      }),

    /** The later changes, each `{ day, andFollowing }`, that an update of the following replaces. */
    replacedChanges: (target, changesFor) =>
      withEvent(target, (found) => {
        const asked = changesFor(found.entry);
        if (!scopesForChanges(found.entry, asked, traits).includes('following')) return [];
        const changes = withRuleInStep(found.entry, asked, 'following', traits);
        return store.replacedChanges(found, changes);
      }),

    /** Android's listing has no sign of guests, so this is a call of its own. */
    hasGuests: (target) =>
      withEvent(target, async (found) =>
        (await store.attendeesOf(found)).some(({ isOwner }) => !isOwner),
      ),

    deleteEntry: (target, scope = 'this') =>
      withEvent(target, (found) => {
        refuseUnless(allowedScopes(found.entry, traits).remove.includes(scope));
        return store.deleteEvent(found, scope);
      }),

    editInCalendarApp: (target) => withEvent(target, store.openInCalendarApp),
  };
}
