// The calendar as plain entries, the same for every store. It refuses what a store's traits do not
// allow, and leaves to the store how each write is done.
import { startingOnRule } from '../domain/calendar/recurrence';
import {
  allowedScopes,
  canRepeat,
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

  /** `{ entries, invitations, failures }` for these calendars and ranges, the entries by start. */
  async function readEntries(calendarIds, ranges) {
    const readings = [];
    if (calendarIds.length > 0) {
      await withCollections(calendarIds, async (calendars) => {
        for (const calendar of calendars)
          readings.push(await readCalendar(store, calendar, ranges));
      });
    }
    return {
      entries: readings.flatMap((reading) => reading.entries).sort(byStart),
      invitations: readings.flatMap((reading) => reading.invitations),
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
        refuseUnless(!rule || (canRepeat(single, traits) && !rule.isCustom));
        const details = rule ? startingOnRule({ ...single, rule }) : single;
        const id = await store.createEvent(writable(calendars, 'calendar'), details);
        return writtenEntry({ ...details, id, calendarId });
      }),

    /**
     * `changesFor` gets the entry as it is now and names what to change: `title`, `notes`,
     * `location`, `calendarId`, `rule`, or `start`, `end` and `allDay` together. Resolves with
     * the changed entry.
     */
    updateEntry: (target, changesFor, scope = 'this') =>
      withEvent(target, async (found) => {
        const { entry } = found;
        const asked = changesFor(entry);
        if (Object.keys(asked).length === 0) return entry;
        refuseUnless(
          scopesForChanges(entry, asked, traits).includes(scope) && !asked.rule?.isCustom,
        );
        const changes = withRuleInStep(entry, asked, scope);
        const id = await store.updateEvent(found, changes, scope);
        const isDetached = entry.repeats && scope === 'this';
        return writtenEntry({ ...entry, ...changes, id, isDetached });
      }),

    deleteEntry: (target, scope = 'this') =>
      withEvent(target, (found) => {
        refuseUnless(allowedScopes(found.entry, traits).remove.includes(scope));
        return store.deleteEvent(found, scope);
      }),

    editInCalendarApp: (target) => withEvent(target, store.openInCalendarApp),
  };
}
