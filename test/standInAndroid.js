// How expo-calendar and the calendar provider behave on Android.
const CALENDAR_LISTS = ['allowedReminders', 'allowedAvailabilities', 'allowedAttendeeTypes'];
const OWNER = 'owner@example.com';

/** All that expo-calendar keeps of a rule, in either direction. */
const ruleParts = ({ frequency, interval = null, occurrence = null, endDate = null }) => ({
  frequency,
  interval,
  occurrence,
  endDate,
});

function inWholeDays(fields, before) {
  const { allDay, timeZone, startDate, endDate } = { ...before, ...fields };
  if (!allDay || !fields.startDate) return fields;
  if (!before.allDay && timeZone !== 'UTC') throw new Error('An all-day event must be in UTC');
  const [start, end] = [startDate, endDate].map((date) => `${date.slice(0, 10)}T00:00:00.000Z`);
  return { ...fields, startDate: start, endDate: end };
}

/** The listing is rebuilt from the patch alone, and only if that has a start. */
function singlePatch({ calendarId, startDate, endDate, allDay = false, ...others }, before) {
  if (!startDate) return others;
  return inWholeDays({ ...others, startDate, endDate: endDate ?? startDate, allDay }, before);
}

/** A rule without a start changes nothing, and a start without a rule collapses the series. */
function seriesPatch({ calendarId, startDate, endDate, recurrenceRule, ...others }, series) {
  if (endDate) throw new Error('Cannot have both DTEND and DURATION in an event');
  if (!startDate) return others;
  const length = Date.parse(series.endDate) - Date.parse(series.startDate);
  return {
    ...others,
    startDate,
    endDate: new Date(Date.parse(startDate) + length).toISOString(),
    recurrenceRule: recurrenceRule ? ruleParts(recurrenceRule) : null,
  };
}

function newEvent({ recurrenceRule: rule, ...details }) {
  if (!rule) return inWholeDays(details, {});
  // Created with an end, a series takes its first occurrence's end for its own.
  if (rule.endDate || rule.occurrence) return inWholeDays(details, {});
  if (details.allDay) throw new Error('Event could not be created');
  return { ...details, recurrenceRule: ruleParts(rule) };
}

export function androidFlavour({ standIn, store, call, asNative, recordOf }) {
  const inLocalDigits = (date) =>
    standIn.locale === 'en'
      ? date
      : date?.replace(/\d/g, (digit) => Number(digit).toLocaleString(standIn.locale));

  function readRule(stored) {
    if (!stored) return null;
    if (stored.isMalformed) throw new Error('Index 1 out of bounds for length 1');
    const rule = { ...ruleParts(stored), endDate: inLocalDigits(stored.endDate) ?? null };
    // In Turkish, "DAILY" in lower case is "daıly".
    if (standIn.locale === 'tr' && rule.frequency === 'daily') rule.frequency = null;
    return Object.values(rule).some(Boolean) ? rule : null;
  }

  function save(event, change) {
    const record = recordOf(event);
    standIn.events = standIn.events.flatMap((one) => (one === record ? change(record) : one));
  }

  /** Whichever occurrence it was listed as, an object stands for its whole row. */
  const wholeRow = (event) => ({
    recurrenceRule: readRule(recordOf(event).recurrenceRule),
    update: (patch) =>
      save(event, (record) => ({
        ...record,
        ...(record.recurrenceRule ? seriesPatch : singlePatch)(patch, record),
      })),
    delete: () => save(event, () => []),
  });

  /** A changed occurrence is a row of its own. Deleting that brings the original back. */
  const exceptionRow = (event) => ({
    id: `${event.id}@${event.seriesDay}`,
    originalId: event.id,
    recurrenceRule: null,
    update: (patch) => event.update(singlePatch(patch, event)),
    delete: () =>
      save(event, ({ exceptions: { [event.seriesDay]: gone, ...exceptions }, ...record }) => ({
        ...record,
        exceptions,
      })),
  });

  function toEvent(event) {
    const { isDetached, originalStartDate, reply, guests, ...fields } = event;
    const row = isDetached ? exceptionRow(event) : wholeRow(event);
    const object = asNative({
      ...{ title: null, notes: null, location: null, ...fields, ...row },
      startDate: inLocalDigits(event.startDate),
      endDate: inLocalDigits(event.endDate),
      alarms: [],
      organizerEmail: reply ? 'host@example.com' : OWNER,
      update: call('event.update', 'event', row.update),
      delete: call('event.delete', 'event', row.delete),
      getOccurrenceSync: () => object,
      getAttendees: call('getAttendees', 'event', () =>
        reply || guests
          ? [
              { email: 'guest@example.com', status: 'declined' },
              { email: OWNER.toUpperCase(), status: reply ?? 'accepted' },
            ]
          : [],
      ),
      editInCalendar: call('event.editInCalendar', 'event', () => ({ action: 'done' })),
    });
    return object;
  }

  /** A series' row has a duration and no end, and reads as having no length. */
  function getRow(id) {
    const record = recordOf({ id });
    return toEvent(record.recurrenceRule ? { ...record, endDate: record.startDate } : record);
  }

  return {
    calendarFields: { ownerAccount: OWNER },
    afterRefusal: (access) => (access === 'undetermined' ? 'refused' : 'denied'),

    async listEvents(calendar, start, end) {
      const isHidden = calendar.isVisible === false || calendar.isSynced === false;
      return isHidden ? [] : (await calendar.listEvents(start, end)).map(toEvent);
    },
    createEvent: async (calendar, details) =>
      toEvent(await calendar.createEvent(newEvent(details))),

    createCalendar(details) {
      if (CALENDAR_LISTS.every((name) => details[name]?.length))
        return store.createCalendar(details);
      throw new Error('A null list would break getCalendars');
    },

    api: { ExpoCalendarEvent: { get: call('getEvent', 'event', getRow) } },
  };
}
