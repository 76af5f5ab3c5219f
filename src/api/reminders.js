// Turns a store's reminder objects into plain `{ id, listId, title, notes, completed }`.
import { createCollectionsAdapter, GoneError, writable } from './collections';
import { STORES } from './stores';

// A native object's fields are getters, so they are copied by name.
const toPlain = (reminder, listId) => ({
  id: reminder.id,
  listId,
  title: reminder.title ?? '',
  notes: reminder.notes ?? '',
  completed: Boolean(reminder.completed),
});

const store = STORES.reminder;
const { withCollections, ...collections } = createCollectionsAdapter(store, 'reminder');

const withList = (listId, task) =>
  withCollections([listId], (found) => task(writable(found, 'list')));

export const reminders = {
  ...collections,

  listReminders: (listIds) =>
    withCollections(listIds, async (lists) => {
      const all = [];
      for (const list of lists) {
        for (const reminder of await list.listReminders()) all.push(toPlain(reminder, list.id));
      }
      return all;
    }),

  createReminder: (listId, details) =>
    withList(listId, async (list) => toPlain(await list.createReminder(details), listId)),

  /** `changesFor` gets the reminder as it is now and names what to change. */
  updateReminder: ({ listId, id }, changesFor) =>
    withList(listId, async (list) => {
      const reminder = (await list.listReminders()).find((one) => one.id === id);
      if (!reminder) throw new GoneError('This item was deleted or moved in another app.');
      const before = toPlain(reminder, listId);
      const changes = changesFor(before);
      await reminder.update(changes);
      return { ...before, ...changes };
    }),

  /** Deletes those that `isUnwanted` picks, unless the list is gone. Resolves with their ids. */
  deleteReminders: (listId, isUnwanted) =>
    withCollections([listId], async (found) => {
      if (found.length === 0) return [];
      const all = await writable(found, 'list').listReminders();
      const unwanted = all.filter((reminder) => isUnwanted(toPlain(reminder, listId)));
      const ids = unwanted.map((reminder) => reminder.id);
      await store.deleteReminders(unwanted);
      return ids;
    }),
};
