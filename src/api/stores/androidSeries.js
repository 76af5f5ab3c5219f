// Writing series on Android. A rule has no weekdays there, so each weekday is a series of its own.
// One that is created with an end loses its later occurrences, so it is created endless and then
// bounded, by a count, since an end date would be written in the digits of the device's language.
import { addYears } from 'date-fns/addYears';
import { ALL_DAY_ENCODINGS } from '../../domain/calendar/allDay';
import { countRuleDays, splitByWeekday } from '../../domain/calendar/recurrence';
import { isCancelled, readTimes, toFields } from '../../domain/calendar/storedEvents';
import { dayOf, shiftDay } from '../../utils/days';
import { readRecords, writeRecords } from '../storage';
import { entryReader } from './androidEntries';
import { orUndo } from './plainStore';

/** Without the start, the listing would stay as it was. With the event's end, Android throws. */
const bound = (event, firstStart, { frequency, interval }, occurrence) =>
  event.update({
    startDate: new Date(firstStart).toISOString(),
    recurrenceRule: { frequency, interval, occurrence },
  });

/** Resolves with the id of the series that comes first. After a failure none of them is left. */
export async function createSeries(calendar, details) {
  const parts = splitByWeekday(details);
  const created = [];

  /** Resolves with what is to be remembered of it. */
  async function createPart(part) {
    const { rule, ...single } = part;
    const { frequency, interval, until } = rule;
    const fields = toFields(single, ALL_DAY_ENCODINGS.utc);
    const event = await calendar.createEvent({
      ...fields,
      recurrenceRule: { frequency, interval },
    });
    created.push(event);
    if (until) await bound(event, part.start, rule, countRuleDays(rule, dayOf(part.start), until));
    return {
      id: event.id,
      calendarId: calendar.id,
      startDate: fields.startDate,
      frequency,
      interval,
      otherWeekdays: parts.flatMap((other) => (other === part ? [] : other.rule.weekdays)).sort(),
    };
  }

  async function createAll() {
    const made = [];
    for (const part of parts) made.push(await createPart(part));
    await writeRecords(
      'madeSeries',
      new Map(made.map((record) => [record.id, { record, fields: record }])),
    );
    return made[0].id;
  }

  return orUndo(createAll, async () => {
    for (const event of created) await event.delete();
  });
}

/** Whether another app has given the series more days, or changed one from `entry` on by itself. */
async function isAlteredAround({ calendar, entry }) {
  const events = await calendar.listEvents(addYears(entry.start, -1), addYears(entry.start, 1));
  const own = events.filter((event) => (event.originalId ?? event.id) === entry.id);
  const read = await entryReader(calendar, own);
  // A changed occurrence is an event of its own, which would outlive the series.
  const isAltered = (other) => (other.isDetached ? other.start > entry.start : other.rule.isCustom);
  return own.some((event) => !isCancelled(event) && isAltered(read(event)));
}

/** Deletes an occurrence, and those that follow, of a series that this device made. */
export async function endSeries(api, found) {
  const { id, rule, start } = found.entry;
  const made = (await readRecords('madeSeries')).records.find((record) => record.id === id);
  const series = await api.ExpoCalendarEvent.get(id);
  const firstStart = readTimes(series, ALL_DAY_ENCODINGS.utc).start;
  if (dayOf(firstStart) !== dayOf(Date.parse(made.startDate)) || (await isAlteredAround(found))) {
    throw new Error('This series was changed in another app. End it in the calendar app.');
  }
  const kept = countRuleDays(rule, dayOf(firstStart), shiftDay(dayOf(start), -1));
  await (kept > 0 ? bound(series, firstStart, rule, kept) : series.delete());
}
