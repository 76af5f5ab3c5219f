// A calendar and reminders store of the app's own, in the shapes of expo-calendar's object API.
import { nanoid, weakMapMemoize } from '@reduxjs/toolkit';
import { touches } from '../../utils/intervals';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

const toInterval = (start, end) => ({ start: +new Date(start), end: +new Date(end) });
const intervalOf = weakMapMemoize((event) => toInterval(event.startDate, event.endDate));

/** `tables.read(type)` gives a type's records; `tables.write(type, changes)` is `writeRecords`. */
export function createBuiltInStore(tables) {
  const withMethods = (type) => (record) => ({
    ...record,
    update: (fields) =>
      tables.write(type, new Map([[record.id, { record: { ...record, ...fields }, fields }]])),
    delete: () => tables.write(type, new Map([[record.id, null]])),
  });

  async function create(type, details) {
    const record = { ...details, id: nanoid() };
    await tables.write(type, new Map([[record.id, { record }]]));
    return record;
  }

  async function list(type, calendarId, isWanted = () => true) {
    const records = await tables.read(type);
    return records
      .filter((record) => record.calendarId === calendarId && isWanted(record))
      .map(withMethods(type));
  }

  const toCalendar = (calendar) => ({
    ...calendar,
    listEvents(start, end) {
      const range = toInterval(start, end);
      return list('events', calendar.id, (event) => touches(intervalOf(event), range));
    },
    listReminders: () => list('reminders', calendar.id),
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
  };
}
