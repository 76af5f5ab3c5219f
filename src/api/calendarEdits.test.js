// Whatever is asked of any store, it is done exactly or refused, and nothing else changes.
import fc from 'fast-check';
import { CALENDAR_STORES } from '../../test/calendarStores';
import { device } from '../../test/device';
import { storedEvent } from '../../test/household';
import { dayOf, instantOf, rangeOfDays, shiftDay } from '../utils/days';

const ZONES = ['Europe/London', 'America/Santiago', 'Australia/Sydney', 'Asia/Kathmandu'];
const LOCALES = ['en', 'tr', 'ar-EG', 'fa', 'mr', 'my'];
/** Each is shortly before a clock change in one of the zones. */
const FIRST_DAYS = ['2027-03-26', '2027-09-03', '2027-10-29'];
const UNTOUCHED = {
  calendarId: 'a',
  alarms: [{ relativeOffset: -15 }],
  reply: 'accepted',
  availability: 'free',
};

const texts = {
  title: fc.constantFrom('Swim', 'Çay 🍵', 'Dentist'),
  notes: fc.constantFrom('', '<p>Bring <b>kit</b></p>', '[Meal: Vegetarian]', 'A\r\n[family: ana]'),
  location: fc.constantFrom('', 'Pool', 'High Street 1\nLeeds'),
};
const anEvent = fc.record({
  ...texts,
  recurrenceRule: fc.constantFrom(
    null,
    { frequency: 'daily' },
    { frequency: 'daily', interval: 3 },
    { frequency: 'weekly' },
    { frequency: 'weekly', daysOfTheWeek: [{ dayOfTheWeek: 1 }, { dayOfTheWeek: 6 }] },
  ),
});
const anEdit = fc.record({
  pick: fc.nat(),
  scope: fc.constantFrom('this', 'following', 'all'),
  isDelete: fc.constantFrom(false, false, false, true),
  text: fc.record(texts, { requiredKeys: [] }),
  hours: fc.constantFrom(null, null, 'all day', [10, 12], [9, 11], [18, 24]),
});

function changesOf({ text, hours }, entry) {
  const day = dayOf(entry.start);
  if (!hours) return text;
  if (hours === 'all day') return { ...text, ...rangeOfDays(day), allDay: true };
  const [start, end] = hours.map((hour) => instantOf(day, hour * 60));
  return { ...text, start, end, allDay: false };
}

/** The editor sends only times that changed. How a split series takes notes has its own test. */
function asInEditor(edit, entry) {
  const { start, end } = changesOf(edit, entry);
  const { notes, ...otherTexts } = edit.text;
  return {
    ...edit,
    hours: start === entry.start && end === entry.end ? null : edit.hours,
    text: entry.seriesId ? otherTexts : edit.text,
  };
}

const linesOf = (entries) =>
  entries
    .map(({ start, end, allDay, title, notes, location }) =>
      JSON.stringify([new Date(start), new Date(end), allDay, title, notes, location]),
    )
    .sort();

describe.each(CALENDAR_STORES)('the $name store', ({ adapter, fill, list, stored }) => {
  async function checkEdit(wish, read) {
    const before = await read();
    if (before.length === 0) return;
    const target = before[wish.pick % before.length];
    const edit = asInEditor(wish, target);
    const scope = target.repeats ? edit.scope : 'this';
    // Only the built-in store knows the parts of a split series as one.
    const origins = new Map(stored().map(({ id, origin }) => [id, origin]));
    const seriesOf = ({ id }) => (adapter.traits.isBuiltIn ? origins.get(id) : id);
    const [{ reason }] = await Promise.allSettled([
      edit.isDelete
        ? adapter.deleteEntry(target, scope)
        : adapter.updateEntry(target, (entry) => changesOf(edit, entry), scope),
    ]);
    const after = await read();
    if (reason) {
      expect(reason.message).toMatch('in the calendar app');
      expect(target.repeats).toBe(true);
      expect(after).toEqual(before);
      return;
    }

    const isFromTarget = (entry) => dayOf(entry.start) >= dayOf(target.start);
    const isReached = (entry) =>
      scope === 'this'
        ? entry === target
        : seriesOf(entry) === seriesOf(target) && (scope === 'all' || isFromTarget(entry));
    const edited = (entry) => (edit.isDelete ? [] : { ...entry, ...changesOf(edit, entry) });
    const expected = before.flatMap((entry) => (isReached(entry) ? edited(entry) : entry));
    // Whether an occurrence that was changed by itself takes a later change is each store's choice.
    const isPromised = (entry) =>
      edit.isDelete || !(scope === 'following' && entry.isDetached && isFromTarget(entry));
    expect(linesOf(after.filter(isPromised))).toEqual(linesOf(expected.filter(isPromised)));
  }

  test('an earlier time does not bring back a date that another app cut off', async () => {
    const recurrenceRule = { frequency: 'daily', interval: 3, endDate: '2027-06-18T08:59:59.000Z' };
    fill([
      storedEvent('Swim', '2027-06-15T10:00', '2027-06-15T11:00', { ...UNTOUCHED, recurrenceRule }),
    ]);
    const read = () => list('2027-06-15', 7);
    await checkEdit({ pick: 0, scope: 'following', text: {}, hours: [9, 11] }, read);
    expect(await read()).toHaveLength(1);
  });

  test('after any edits, what was asked for reads back, and the rest is as it was', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...ZONES),
        fc.constantFrom(...LOCALES),
        fc.constantFrom(...FIRST_DAYS),
        fc.array(anEvent, { minLength: 1, maxLength: 3 }),
        fc.array(anEdit, { minLength: 1, maxLength: 6 }),
        async (zone, locale, day, events, edits) => {
          setTimeZone(zone);
          device.locale = locale;
          const toStored = (fields, index) =>
            storedEvent(`event ${index}`, `${day}T10:00`, `${day}T11:00`, {
              ...UNTOUCHED,
              ...fields,
              origin: index,
            });
          fill(events.map(toStored));
          expect(await list(day)).toMatchObject(events.map(({ recurrenceRule, ...text }) => text));
          for (const edit of edits) await checkEdit(edit, () => list(shiftDay(day, -1), 16));
          for (const event of stored()) expect(event).toMatchObject(UNTOUCHED);
        },
      ),
    ));
});
