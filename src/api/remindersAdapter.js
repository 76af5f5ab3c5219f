// Turns a store's reminder objects into plain `{ id, listId, title, notes, completed }`.
import { createCollectionsAdapter, GoneError, writable } from './collections';

/** What a deleted reminder gets back. Alarms and repeat rules do not read as they are written. */
const RESTORED_FIELDS = ['notes', 'completed', 'dueDate', 'allDay', 'location', 'url'];

// A native object's fields are getters, so they are copied by name.
const toPlain = (reminder, listId) => ({
  id: reminder.id,
  listId,
  title: reminder.title ?? '',
  notes: reminder.notes ?? '',
  completed: Boolean(reminder.completed),
});

function detailsOf(reminder) {
  const details = { title: reminder.title ?? '' };
  for (const name of RESTORED_FIELDS) if (reminder[name]) details[name] = reminder[name];
  return details;
}

export function createRemindersAdapter(store) {
  const { withCollections, ...collections } = createCollectionsAdapter(store, 'reminder');

  const withList = (listId, task) =>
    withCollections([listId], (found) => task(writable(found, 'list')));

  return {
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

    /** Deletes those that `isUnwanted` picks. Resolves with the details that would recreate them. */
    deleteReminders: (listId, isUnwanted) =>
      withList(listId, async (list) => {
        const deleted = [];
        for (const reminder of await list.listReminders()) {
          if (!isUnwanted(toPlain(reminder, listId))) continue;
          deleted.push(detailsOf(reminder));
          await reminder.delete();
        }
        return deleted;
      }),
  };
}
