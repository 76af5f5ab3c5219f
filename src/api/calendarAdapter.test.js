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
