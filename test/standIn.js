// expo-calendar in memory: the built-in store, made to misbehave as iOS or Android does.
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfSecond } from 'date-fns/startOfSecond';
import { createBuiltInStore } from '../src/api/stores/builtInStore';

const STORE_DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const ANDROID_CALENDAR_LISTS = [
  'allowedReminders',
  'allowedAvailabilities',
  'allowedAttendeeTypes',
];

/** Like a native object, this has its fields as getters on the prototype: spreading copies none. */
function asNative(fields) {
  const prototype = {};
  for (const [name, value] of Object.entries(fields)) {
    Object.defineProperty(prototype, name, { get: () => value });
  }
  return Object.create(prototype);
}

/** The dates that each platform really stores when it is given these for an all-day event. */
const ROUND_ALL_DAY = {
  ios: ({ startDate, endDate }) => ({
    startDate: startOfDay(startDate).toISOString(),
    endDate: startOfSecond(endOfDay(endDate)).toISOString(),
  }),
  android: ({ startDate, endDate, timeZone }) => {
    if (timeZone !== 'UTC') throw new Error('An all-day event must be in UTC');
    const [start, end] = [startDate, endDate].map((date) => `${date.slice(0, 10)}T00:00:00.000Z`);
    return { startDate: start, endDate: end };
  },
};

/**
 * `flavour` is "ios" or "android". Tests fill and inspect `calendars`, `events` and `reminders`
 * directly; events with the same `seriesId` are occurrences that share that id.
 */
export function createStandIn(flavour) {
  const isIos = flavour === 'ios';
  const standIn = {
    reset: () =>
      Object.assign(standIn, {
        calendars: [],
        events: [],
        reminders: [],
        access: { event: 'granted', reminder: 'granted' },
        /** What the user answers to a permission prompt. */
        answers: { event: 'granted', reminder: 'granted' },
        /** `(name, ...args) => boolean`: which calls fail. */
        refuses: () => false,
        /** `(name, ...args) => ms`: how long a call's reply takes to arrive. */
        delay: () => 0,
        /** Every call, as `[name, ...args]`. */
        calls: [],
      }),
  };
  standIn.reset();

  const store = createBuiltInStore({
    read: async (type) => standIn[type],
    async write(type, changes) {
      for (const [id, change] of changes) {
        const old = standIn[type].find((record) => record.id === id);
        const others = standIn[type].filter((record) => record !== old);
        standIn[type] = change
          ? [...others, { ...(old ?? change.record), ...change.fields }]
          : others;
      }
    },
  });

  const call =
    (name, kind, run) =>
    async (...args) => {
      standIn.calls.push([name, ...args]);
      if (kind && standIn.access[kind] !== 'granted') throw new Error('Missing permissions');
      if (standIn.refuses(name, ...args)) throw new Error(`The store refused ${name}.`);
      const reply = await run(...args);
      const delay = standIn.delay(name, ...args);
      if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay));
      return reply;
    };

  function accepted(fields, before = {}) {
    for (const date of [fields.startDate, fields.endDate]) {
      if (date !== undefined && !STORE_DATE.test(date)) throw new Error(`Bad date: ${date}`);
    }
    const after = { ...before, ...fields };
    // iOS takes the dates while the event is still all-day, and the flag after them.
    const isRounded = after.allDay || (isIos && before.allDay && 'startDate' in fields);
    return isRounded ? { ...fields, ...ROUND_ALL_DAY[flavour](after) } : fields;
  }

  function toEvent(event) {
    const isAffected = (other) =>
      other.id === event.id || (!isIos && event.seriesId && other.seriesId === event.seriesId);
    return asNative({
      title: null,
      notes: null,
      ...event,
      id: event.seriesId ?? event.id,
      recurrenceRule: event.seriesId ? { frequency: 'weekly' } : null,
      update: call('event.update', 'event', ({ calendarId, ...fields }) => {
        const move = isIos && calendarId ? { calendarId } : {};
        standIn.events = standIn.events.map((other) =>
          isAffected(other) ? { ...other, ...accepted(fields, other), ...move } : other,
        );
      }),
      delete: call('event.delete', 'event', () => {
        standIn.events = standIn.events.filter((other) => !isAffected(other));
      }),
      editInCalendar: call('event.editInCalendar', 'event', () => ({ action: 'done' })),
    });
  }

  const toReminder = (reminder) =>
    asNative({
      notes: null,
      ...reminder,
      update: call('reminder.update', 'reminder', reminder.update),
      delete: call('reminder.delete', 'reminder', reminder.delete),
    });

  const toCalendar = (calendar) =>
    asNative({
      ...calendar,
      listEvents: call('listEvents', 'event', async (start, end) =>
        (await calendar.listEvents(start, end)).map(toEvent),
      ),
      createEvent: call('createEvent', 'event', (details) =>
        calendar.createEvent(accepted(details)).then(toEvent),
      ),
      listReminders: call('listReminders', 'reminder', async () =>
        (await calendar.listReminders()).map(toReminder),
      ),
      createReminder: call('createReminder', 'reminder', (details) =>
        calendar.createReminder(details).then(toReminder),
      ),
    });

  function checkKind(kind) {
    if (!isIos && kind === 'reminder') throw new Error('Reminders are not available on Android');
    return kind;
  }

  function permission(kind) {
    const status = standIn.access[checkKind(kind)];
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  }

  function prompt(kind) {
    if (standIn.access[kind] === 'undetermined') standIn.access[kind] = standIn.answers[kind];
    return permission(kind);
  }

  standIn.api = {
    getCalendarPermissions: call('getCalendarPermissions', null, () => permission('event')),
    requestCalendarPermissions: call('requestCalendarPermissions', null, () => prompt('event')),
    getRemindersPermissions: call('getRemindersPermissions', null, () => permission('reminder')),
    requestRemindersPermissions: call('requestRemindersPermissions', null, () =>
      prompt('reminder'),
    ),
    getCalendars: async (kind) =>
      (await call('getCalendars', checkKind(kind), store.getCalendars)(kind)).map(toCalendar),
    async createCalendar(details) {
      if (!isIos && !ANDROID_CALENDAR_LISTS.every((name) => details[name]?.length > 0)) {
        throw new Error('A null list would break getCalendars');
      }
      const create = call('createCalendar', checkKind(details.entityType), store.createCalendar);
      return toCalendar(await create(details));
    },
    getDefaultCalendarSync() {
      const writable = standIn.calendars.filter((calendar) => calendar.allowsModifications);
      const found = isIos && (writable.find((calendar) => calendar.isPrimary) ?? writable[0]);
      if (!found) throw new Error('No default calendar');
      return toCalendar(found);
    },
  };
  return standIn;
}
