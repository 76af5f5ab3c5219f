// expo-calendar in memory: the built-in store, made to misbehave as iOS or Android does.
import { nthRuleDay } from '../src/domain/calendar/recurrence';
import { toPart, usualTimes } from '../src/domain/calendar/series';
import { createBuiltInStore } from '../src/api/stores/builtInStore';
import { deviceZone } from '../src/utils/zones';
import { androidFlavour } from './standInAndroid';
import { iosFlavour } from './standInIos';

const FLAVOURS = { ios: iosFlavour, android: androidFlavour };
const STORE_DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** Like a native object, this has its fields as getters on the prototype: spreading copies none. */
function asNative(fields) {
  const prototype = {};
  for (const name of Object.keys(fields)) {
    const get = () => (fields.lacksDate && name === 'startDate' ? null : fields[name]);
    Object.defineProperty(prototype, name, { get });
  }
  return Object.create(prototype);
}

function checkDates(fields) {
  for (const date of [fields?.startDate, fields?.endDate, fields?.recurrenceRule?.endDate]) {
    if (date !== undefined && !STORE_DATE.test(date)) throw new Error(`Bad date: ${date}`);
  }
}

/** The built-in store ends a series by a date only. */
function withCountAsDate(event) {
  const { occurrence, endDate } = event.recurrenceRule ?? {};
  if (!occurrence || endDate) return event;
  const part = toPart(event);
  const lastDay = nthRuleDay(part.rule, part.firstDay, occurrence);
  const lastStart = new Date(usualTimes(part, lastDay).start);
  return {
    ...event,
    recurrenceRule: { ...event.recurrenceRule, endDate: lastStart.toISOString() },
  };
}

/** On a device, the parts of a split series know nothing of each other. */
const unlinked = ({ nextId, ...event }) => event;

/**
 * `platform` is "ios" or "android". Tests fill and inspect `calendars`, `events` and `reminders`,
 * which are records of the built-in store. An event can also have a `reply` ("accepted" or
 * "declined"), which makes it somebody else's meeting; `guests`, which makes it the owner's; or
 * `lacksDate`. On Android a rule can be `isMalformed`.
 */
export function createStandIn(platform) {
  const standIn = {
    reset: () =>
      Object.assign(standIn, {
        calendars: [],
        events: [],
        reminders: [],
        /** The iOS accounts, the default first: `{ id, type, name, takesCalendars }`. */
        sources: [],
        locale: 'en',
        /** "granted", "undetermined", "refused" (the user can be asked again) or "denied". */
        access: { event: 'granted', reminder: 'granted' },
        /** What the user answers to a permission prompt: "granted" or "denied". */
        answers: { event: 'granted', reminder: 'granted' },
        /** `(name, ...args) => boolean`: which calls fail. */
        refuses: () => false,
        /** `(name, ...args) => ms`: how long a call's reply takes to arrive. */
        delay: () => 0,
        /** Every call, as `[name, ...args]`. That of `listEvents` ends with its calendar's id. */
        calls: [],
      }),
  };
  standIn.reset();

  const store = createBuiltInStore({
    read: async (type) =>
      type === 'events' ? standIn.events.map(withCountAsDate).map(unlinked) : standIn[type],
    async write(type, changes) {
      for (const [id, change] of changes) {
        const old = standIn[type].find((record) => record.id === id);
        const others = standIn[type].filter((record) => record !== old);
        standIn[type] = change
          ? [...others, old ? { ...old, ...change.fields } : change.record]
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
      if (kind === 'event') checkDates(args[0]);
      const reply = await run(...args);
      const delay = standIn.delay(name, ...args);
      if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay));
      return reply;
    };

  const recordOf = ({ id }) => standIn.events.find((record) => record.id === id);
  const flavour = FLAVOURS[platform]({ standIn, store, call, asNative, recordOf });

  const toReminder = (reminder) =>
    asNative({
      notes: null,
      ...reminder,
      update: call('reminder.update', 'reminder', reminder.update),
      delete: call('reminder.delete', 'reminder', reminder.delete),
    });

  function toCalendar(calendar) {
    const list = call('listEvents', 'event', (...range) => flavour.listEvents(calendar, ...range));
    return asNative({
      ...flavour.calendarFields,
      ...calendar,
      listEvents: (start, end) => list(start, end, calendar.id),
      createEvent: call('createEvent', 'event', (details) => {
        const zone = details.recurrenceRule && { timeZone: deviceZone() };
        return flavour.createEvent(calendar, { ...zone, ...details });
      }),
      listReminders: call('listReminders', 'reminder', async () =>
        (await calendar.listReminders()).map(toReminder),
      ),
      createReminder: call('createReminder', 'reminder', (details) =>
        calendar.createReminder(details).then(toReminder),
      ),
    });
  }

  function checkKind(kind) {
    if (platform === 'ios' || kind === 'event') return kind;
    throw new Error('Reminders are not available on Android');
  }

  function permission(kind) {
    const access = standIn.access[checkKind(kind)];
    const status = access === 'refused' ? 'denied' : access;
    return { status, granted: access === 'granted', canAskAgain: access !== 'denied' };
  }

  function prompt(kind) {
    const { granted, canAskAgain } = permission(kind);
    if (!granted && canAskAgain) {
      const isAllowed = standIn.answers[kind] === 'granted';
      standIn.access[kind] = isAllowed ? 'granted' : flavour.afterRefusal(standIn.access[kind]);
    }
    return permission(kind);
  }

  standIn.api = {
    ...flavour.api,
    getCalendarPermissions: call('getCalendarPermissions', null, () => permission('event')),
    requestCalendarPermissions: call('requestCalendarPermissions', null, () => prompt('event')),
    getRemindersPermissions: call('getRemindersPermissions', null, () => permission('reminder')),
    requestRemindersPermissions: call('requestRemindersPermissions', null, () =>
      prompt('reminder'),
    ),
    getCalendars: async (kind) =>
      (await call('getCalendars', checkKind(kind), store.getCalendars)(kind)).map(toCalendar),
    async createCalendar(details) {
      const create = call('createCalendar', checkKind(details.entityType), flavour.createCalendar);
      return toCalendar(await create(details));
    },
  };
  return standIn;
}
