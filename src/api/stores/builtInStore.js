// A calendar and reminders store of the app's own, in the shapes of expo-calendar's object API.
import { nanoid, weakMapMemoize } from '@reduxjs/toolkit';
import { eventsIn, recordsFrom, ruleOnDevice } from '../../domain/calendar/series';
import { changeFollowing, changeOne, deleteFollowing } from '../../domain/calendar/seriesEdits';
import { changedFields } from '../../utils/collections';
import { deviceZone } from '../../utils/zones';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const CONTENT_TYPES = { event: 'events', reminder: 'reminders' };

/** `tables.read(type)` gives a type's records; `tables.write(type, changes)` is `writeRecords`. */
export function createBuiltInStore(tables) {
  const remove = (type, records) =>
    tables.write(type, new Map(records.map(({ id }) => [id, null])));

  /** Puts `records` in the place of `former` in one write, so that it cannot be left half done. */
  function replace(type, former, records) {
    const toChange = (record) => {
      const old = former.find(({ id }) => id === record.id) ?? {};
      return [record.id, { record, fields: changedFields(old, record) }];
    };
    const removals = former.map(({ id }) => [id, null]);
    return tables.write(type, new Map([...removals, ...records.map(toChange)]));
  }

  const withMethods = (type) => (record) => ({
    ...record,
    update: (fields) => replace(type, [record], [{ ...record, ...fields }]),
    delete: () => remove(type, [record]),
  });

  function toOccurrence(parts, event, zone) {
    const [series] = parts;
    const day = event.seriesDay;
    const thisOne = {
      update: (fields) => replace('events', [series], changeOne(series, day, fields)),
      delete: () => replace('events', [series], changeOne(series, day, null)),
      getOccurrenceSync: ({ futureEvents }) => (futureEvents ? andFollowing() : thisOne),
      ...event,
      recurrenceRule: ruleOnDevice(parts, day, zone),
      lastPartId: parts.length > 1 ? parts.at(-1).id : null,
    };
    const andFollowing = () => ({
      ...event,
      async update(fields) {
        const newId = nanoid();
        const { records } = changeFollowing(parts, day, fields, newId);
        await replace('events', parts, records);
        if (records.some(({ id }) => id === newId)) this.id = newId;
      },
      delete: () => replace('events', parts, deleteFollowing(parts, day)),
      /** Not in expo-calendar. */
      replacedBy: (fields) => changeFollowing(parts, day, fields, nanoid()).replaced,
    });
    return thisOne;
  }

  async function listEvents(calendar, range) {
    const records = await tables.read('events');
    const own = records.filter(({ calendarId }) => calendarId === calendar.id);
    const partsOf = weakMapMemoize((record) => recordsFrom(record, records));
    const zone = deviceZone();
    return eventsIn(own, range).map(({ record, event }) =>
      record.recurrenceRule
        ? toOccurrence(partsOf(record), event, zone)
        : withMethods('events')(record),
    );
  }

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
    listEvents: (start, end) => listEvents(calendar, { start: +start, end: +end }),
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
