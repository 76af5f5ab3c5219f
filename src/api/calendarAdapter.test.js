import { calendar, storedEvent } from '../../test/household';
import { device, isIos } from '../../test/device';
import { rangeOfDays } from '../utils/days';
import { calendar as adapter } from './calendar';

const event = (title, fields) =>
  storedEvent(title, '2027-06-15T10:00', '2027-06-15T11:00', { calendarId: 'a', ...fields });
const list = (ids = ['a'], day = '2027-06-15') => adapter.listEntries(ids, [rangeOfDays(day)]);

beforeEach(() => {
  device.calendars = [calendar('a', 'A'), calendar('b', 'B', { allowsModifications: false })];
});

test('with no calendar linked, the store is not asked', async () => {
  device.events = [event('Secret')];
  expect(await list([])).toEqual([]);
  expect(device.calls).toEqual([]);
});

test('cancelled events are left out in either spelling, and null texts are empty', async () => {
  device.events = [
    event('One', { status: 'cancelled' }),
    event('Two', { status: 'canceled' }),
    event('Three', { title: null, notes: null }),
  ];
  expect(await list()).toMatchObject([{ id: 'Three', title: '', notes: '' }]);
});

test.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
  'all-day entries keep to their days in %s',
  async (zone) => {
    setTimeZone(zone);
    const days = rangeOfDays('2027-06-15', 2);
    await adapter.createEntry('a', { title: 'Camp', allDay: true, ...days });
    expect(await list(['a'], '2027-06-14')).toEqual([]);
    expect(await list(['a'], '2027-06-16')).toMatchObject([days]);
    expect(await list(['a'], '2027-06-17')).toEqual([]);
  },
);

test('a read-only calendar is never written to', async () => {
  device.events = [event('Term', { calendarId: 'b' })];
  const [entry] = await list(['b']);
  await expect(adapter.deleteEntry(entry)).rejects.toThrow('“B” is read-only.');
  await expect(adapter.createEntry('b', entry)).rejects.toThrow('“B” is read-only.');
  expect(device.events).toHaveLength(1);
});

test('deleting an occurrence never takes its series', async () => {
  device.events = [event('Piano', { recurrenceRule: { frequency: 'weekly' } })];
  const deleting = adapter.deleteEntry((await list())[0]);
  await (isIos ? deleting : expect(deleting).rejects.toThrow('in the calendar app'));
  expect(await list(['a'], '2027-06-22')).toHaveLength(1);
});

test('a read that was asked for first is answered first, however slow', async () => {
  const delays = [30, 0];
  device.delay = (name) => (name === 'listEvents' ? delays.shift() : 0);
  const answered = [];
  await Promise.all(['first', 'second'].map((name) => list().then(() => answered.push(name))));
  expect(answered).toEqual(['first', 'second']);
});
