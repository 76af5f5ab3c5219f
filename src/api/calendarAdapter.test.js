// What every store promises for single events. calendarSeries.test.js has the same for series.
import { CALENDAR_STORES, eventInA, timesOn, whenOf } from '../../test/calendarStores';
import { rangeOfDays } from '../utils/days';
import { GoneError } from './collections';

const DAY = '2027-06-15';

describe.each(CALENDAR_STORES)('the $name store', ({ adapter, fill, list, stored }) => {
  const change = async (changes) => adapter.updateEntry((await list())[0], () => changes);

  beforeEach(() => void fill([eventInA('Dentist')]));

  test('reads back a new entry as it was answered', async () => {
    const details = { title: 'Swim', notes: 'Towel', location: 'Pool' };
    const times = timesOn('2027-06-17', '16:00', '17:00');
    const created = await adapter.createEntry('a', { ...details, ...times, rule: null });
    expect(created).toMatchObject({ ...details, ...times, repeats: false, rule: null });
    expect(await list('2027-06-17')).toEqual([created]);
  });

  test('leaves out cancelled events in either spelling, and reads null texts as empty', async () => {
    fill([
      eventInA('One', { status: 'cancelled' }),
      eventInA('Two', { status: 'canceled' }),
      eventInA('Three', { title: null, notes: null, location: null }),
    ]);
    expect(await list()).toMatchObject([{ id: 'Three', title: '', notes: '', location: '' }]);
  });

  test.each([
    ['end', '10:00', '11:30'],
    ['start', '09:30', '11:00'],
  ])('changes only the %s', async (name, from, to) => {
    await change(timesOn(DAY, from, to));
    expect((await list()).map(whenOf)).toEqual([`15 Jun ${from}-${to}`]);
  });

  test('sets and clears a location', async () => {
    for (const location of ['High Street', '']) {
      await change({ location });
      expect(await list()).toMatchObject([{ location }]);
    }
  });

  test.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
    'keeps all-day entries to their days in %s, and makes them timed again',
    async (zone) => {
      setTimeZone(zone);
      fill();
      const days = rangeOfDays(DAY, 2);
      await adapter.createEntry('a', { title: 'Camp', allDay: true, ...days });
      expect(await list('2027-06-14')).toEqual([]);
      expect(await list('2027-06-16')).toMatchObject([days]);
      expect(await list('2027-06-17')).toEqual([]);

      await change(timesOn(DAY, '09:00', '10:00'));
      expect(await list()).toMatchObject([timesOn(DAY, '09:00', '10:00')]);
    },
  );

  test('moves an event to another calendar, or says that it cannot', async () => {
    const { movesEvents } = adapter.traits;
    const moving = change({ calendarId: 'b' });
    await (movesEvents ? moving : expect(moving).rejects.toThrow('in the calendar app'));
    expect(stored()).toMatchObject([{ calendarId: movesEvents ? 'b' : 'a' }]);
  });

  test.each([
    ['a move', timesOn('2027-06-16', '12:00', '13:00')],
    ['members and a place', { notes: '[family: ana]', location: 'Pool' }],
    ['All day', { ...rangeOfDays(DAY), allDay: true }],
  ])('takes back %s, to the stored values', async (name, changes) => {
    const zones = { timeZone: 'Europe/Paris', endTimeZone: 'Europe/Rome' };
    const texts = { notes: '<p>Bring <b>the card</b></p>', location: null };
    const before = eventInA('Dentist', { allDay: false, ...texts, ...zones });
    fill([before]);
    const [entry] = await list();
    const { snapshot } = await change(changes);
    expect(await adapter.restoreEntry(snapshot)).toEqual(entry);
    expect(stored()).toEqual([before]);
  });

  test('takes back only what it wrote, and nothing once that has changed', async () => {
    const { snapshot } = await change({ notes: 'One' });
    await change({ title: 'Doctor' });
    await adapter.restoreEntry(snapshot);
    expect(await list()).toMatchObject([{ title: 'Doctor', notes: '' }]);
    await change({ notes: 'Two' });
    await expect(adapter.restoreEntry(snapshot)).rejects.toThrow('changed since');
  });

  test('tells somebody else’s meeting from one with guests, where a store has meetings', async () => {
    fill([
      eventInA('Alone'),
      eventInA('Host', { guests: true }),
      eventInA('Guest', { reply: 'accepted' }),
    ]);
    const entries = await list();
    const hasMeetings = !adapter.traits.isBuiltIn;
    expect(entries.map(({ isInvited }) => isInvited)).toEqual([false, false, hasMeetings]);
    expect(await Promise.all(entries.map(adapter.hasGuests))).toEqual([
      false,
      hasMeetings,
      hasMeetings,
    ]);
  });

  test('never writes to a read-only calendar', async () => {
    fill([eventInA('Term', { calendarId: 'locked' })]);
    const [entry] = await adapter.listEntries(['locked'], [rangeOfDays(DAY)]);
    await expect(adapter.deleteEntry(entry)).rejects.toThrow('“Locked” is read-only.');
    await expect(adapter.createEntry('locked', entry)).rejects.toThrow('“Locked” is read-only.');
    expect(stored()).toHaveLength(1);
  });

  test('says so when the event has gone', async () => {
    const [entry] = await list();
    await adapter.deleteEntry(entry);
    await expect(adapter.updateEntry(entry, () => ({ title: 'X' }))).rejects.toThrow(GoneError);
    expect(stored()).toEqual([]);
  });
});
