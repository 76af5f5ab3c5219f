// What calendars and reminder lists have in common. A store's `kind` is "event" or "reminder".
import { createQueue } from '../utils/async';

const PERMISSION_CALLS = {
  event: { check: 'getCalendarPermissions', request: 'requestCalendarPermissions' },
  reminder: { check: 'getRemindersPermissions', request: 'requestRemindersPermissions' },
};

/** The entry or its calendar was deleted or moved in another app. */
export class GoneError extends Error {}

function toAccess({ granted, status }) {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export function createCollectionsAdapter({ api, traits }, kind) {
  // Android's date formatter is shared between calls, so they must not run at once.
  const enqueue = createQueue();
  const calls = PERMISSION_CALLS[kind];

  const toPlain = (calendar, defaultId) => ({
    id: calendar.id,
    title: calendar.title || 'Untitled',
    account: calendar.source?.name ?? '',
    isWritable: calendar.allowsModifications,
    isDefault: calendar.id === defaultId,
    // Android lists such a calendar but never returns its events.
    isHidden: calendar.isVisible === false || calendar.isSynced === false,
  });

  return {
    traits,

    /** "granted", "denied" or "undetermined". */
    checkAccess: async () => toAccess(await api[calls.check]()),
    requestAccess: async () => toAccess(await api[calls.request]()),

    listCollections: () =>
      enqueue(async () => {
        const calendars = await api.getCalendars(kind);
        const defaultId = kind === 'event' ? traits.defaultCalendarId(calendars) : null;
        return calendars.map((calendar) => toPlain(calendar, defaultId));
      }),

    createCollection: (title) =>
      enqueue(async () => {
        const details = { title, entityType: kind, ...traits.newCalendarDetails(title) };
        return toPlain(await api.createCalendar(details), null);
      }),

    /** Runs a task on the store's own objects for these ids. They go stale, so none is kept. */
    withCollections: (ids, task) =>
      enqueue(async () =>
        task((await api.getCalendars(kind)).filter((calendar) => ids.includes(calendar.id))),
      ),
  };
}

/** The only one of the `withCollections` objects, provided that it can be written to. */
export function writable([collection], noun) {
  if (!collection) throw new GoneError(`That ${noun} is no longer on this device.`);
  if (!collection.allowsModifications) throw new Error(`“${collection.title}” is read-only.`);
  return collection;
}
