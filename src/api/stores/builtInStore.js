// A calendar and reminders store of the app's own, in the shapes of expo-calendar's object API.
import { nanoid } from '@reduxjs/toolkit';
import { eventsIn } from '../../domain/calendar/series';
import { changeFrom, changeOne, endAt } from '../../domain/calendar/seriesEdits';
import { changedFields } from '../../utils/collections';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const CONTENT_TYPES = { event: 'events', reminder: 'reminders' };

/** `tables.read(type)` gives a type's records; `tables.write(type, changes)` is `writeRecords`. */
export function createBuiltInStore(tables) {
  const remove = (type, records) =>
    tables.write(type, new Map(records.map(({ id }) => [id, null])));

  /** Puts `records` in the place of `old` in one write, so that it cannot be left half done. */
  function replace(type, old, records) {
    const toChange = (record) => [record.id, { record, fields: changedFields(old, record) }];
    return tables.write(type, new Map([[old.id, null], ...records.map(toChange)]));
  }

  const withMethods = (type) => (record) => ({
    ...record,
    update: (fields) => replace(type, record, [{ ...record, ...fields }]),
    delete: () => remove(type, [record]),
  });

  function toOccurrence(series, event) {
    const save = (records) => replace('events', series, records);
    const day = event.seriesDay;
    const thisOne = {
      update: (fields) => save(changeOne(series, day, fields)),
      delete: () => save(changeOne(series, day, null)),
      getOccurrenceSync: ({ futureEvents }) => (futureEvents ? andFollowing() : thisOne),
      ...event,
    };
    const andFollowing = () => ({
      ...event,
      async update(fields) {
        const records = changeFrom(series, day, fields, nanoid());
        await save(records);
        this.id = records.at(-1).id;
      },
      delete: () => save(endAt(series, day)),
    });
    return thisOne;
  }

  const toEvent = ({ record, event }) =>
    record.recurrenceRule ? toOccurrence(record, event) : withMethods('events')(record);

  async function create(type, details) {
    const record = { ...details, id: nanoid() };
    await tables.write(type, new Map([[record.id, { record }]]));
    return record;
  }

  const list = async (type, calendar) =>
    (await tables.read(type)).filter((record) => record.calendarId === calendar.id);

  const toCalendar = (calendar) => ({
    ...withMethods('calendars')(calendar),
    async delete() {
      // The contents go first, since nothing could reach them once the calendar is gone.
      const type = CONTENT_TYPES[calendar.entityType];
      await remove(type, await list(type, calendar));
      await remove('calendars', [calendar]);
    },
    listEvents: async (start, end) =>
      eventsIn(await list('events', calendar), { start: +start, end: +end }).map(toEvent),
    listReminders: async () => (await list('reminders', calendar)).map(withMethods('reminders')),
    createEvent: (details) =>
      create('events', { ...details, calendarId: calendar.id }).then(withMethods('events')),
    createReminder: (details) =>
      create('reminders', { completed: false, ...details, calendarId: calendar.id }).then(
        withMethods('reminders'),
      ),
  });

  return {
    getCalendarPermissions: async () => GRANTED,
    requestCalendarPermissions: async () => GRANTED,
    getRemindersPermissions: async () => GRANTED,
    requestRemindersPermissions: async () => GRANTED,
    getCalendars: async (entityType) =>
      (await tables.read('calendars'))
        .filter((calendar) => calendar.entityType === entityType)
        .map(toCalendar),
    createCalendar: (details) =>
      create('calendars', { allowsModifications: true, ...details }).then(toCalendar),
    /** Not in expo-calendar. One at a time, each delete would write the whole table again. */
    deleteReminders: (reminders) => remove('reminders', reminders),
  };
}
