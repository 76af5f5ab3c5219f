// What calendars and reminder lists have in common. A store's `kind` is "event" or "reminder".
import { createQueue } from '../utils/async';

const PERMISSION_CALLS = {
  event: { check: 'getCalendarPermissions', request: 'requestCalendarPermissions' },
  reminder: { check: 'getRemindersPermissions', request: 'requestRemindersPermissions' },
};

const NOUNS = { event: 'calendar', reminder: 'list' };

/** The entry or its calendar was deleted or moved in another app. */
export class GoneError extends Error {}

function toAccess({ granted, status, canAskAgain }) {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'refused' : 'denied';
}

export function createCollectionsAdapter(store, kind) {
  const { api, traits } = store;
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

  /** Runs a task on the store's own objects for these ids. They go stale, so none is kept. */
  const withCollections = (ids, task) =>
    enqueue(async () =>
      task((await api.getCalendars(kind)).filter((calendar) => ids.includes(calendar.id))),
    );

  const manage = (id, task) =>
    withCollections([id], (found) => {
      const collection = writable(found, NOUNS[kind]);
      if (traits.managesCollections) return task(collection);
      throw new Error(`Rename or delete “${collection.title}” in the app that it belongs to.`);
    });

  return {
    traits,

    /** "granted", "undetermined", "refused" (the user can be asked again) or "denied" (not). */
    checkAccess: async () => toAccess(await api[calls.check]()),
    requestAccess: async () => toAccess(await api[calls.request]()),

    listCollections: () =>
      enqueue(async () => {
        const calendars = await api.getCalendars(kind);
        const defaultId = kind === 'event' ? store.defaultCalendarId(calendars) : null;
        return calendars.map((calendar) => toPlain(calendar, defaultId));
      }),

    createCollection: (title) =>
      enqueue(async () => toPlain(await store.createCollection({ title, entityType: kind }), null)),

    renameCollection: (id, title) => manage(id, (collection) => collection.update({ title })),

    /** Deletes a calendar or a list with all that is in it. */
    deleteCollection: (id) => manage(id, (collection) => collection.delete()),

    withCollections,
  };
}

/** The only one of the `withCollections` objects, provided that it can be written to. */
export function writable([collection], noun) {
  if (!collection) throw new GoneError(`That ${noun} is no longer on this device.`);
  if (!collection.allowsModifications) throw new Error(`“${collection.title}” is read-only.`);
  return collection;
}
