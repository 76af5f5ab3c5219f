// What only one platform does. The contract that all stores share is tested in the folder above.
import { Linking } from 'react-native';
import { DEVICE_STORE, eventInA, timesOn, whenOf } from '../../../test/calendarStores';
import { device, isIos } from '../../../test/device';
import { disk } from '../../../test/disk';
import { dayOf, daysBetween, rangeOfDays } from '../../utils/days';

const { adapter, fill, list } = DEVICE_STORE;
const TUESDAYS = { frequency: 'weekly', interval: 1, weekdays: [2], until: null };

const create = (rule) =>
  adapter.createEntry('a', { title: 'Swim', ...timesOn('2027-06-15', '16:00', '17:00'), rule });

beforeEach(() => void fill());

test('with no calendar linked, the store is not asked', async () => {
  fill([eventInA('Secret')]);
  expect(await adapter.listEntries([], [rangeOfDays('2027-06-15')])).toEqual([]);
  expect(device.calls).toEqual([]);
});

test('a read that was asked for first is answered first, however slow', async () => {
  const delays = [30, 0];
  device.delay = (name) => (name === 'listEvents' ? delays.shift() : 0);
  const answered = [];
  await Promise.all(['first', 'second'].map((name) => list().then(() => answered.push(name))));
  expect(answered).toEqual(['first', 'second']);
});

test('an unreadable event of the family’s does not hold up meals or syncing', async () => {
  fill([eventInA('Fine'), eventInA('Broken', { lacksDate: true, notes: '[family: ana]' })]);
  expect(await list()).toMatchObject([{ title: 'Fine' }]);
});

test('a fortnightly rule that depends on the day when weeks begin is never rewritten', async () => {
  const daysOfTheWeek = [{ dayOfTheWeek: 1 }, { dayOfTheWeek: 3 }];
  fill([eventInA('Club', { recurrenceRule: { frequency: 'weekly', interval: 2, daysOfTheWeek } })]);
  const [club] = await list();
  const rule = { ...club.rule, until: '2027-12-01' };
  await expect(adapter.updateEntry(club, () => ({ rule }), 'following')).rejects.toThrow(
    'calendar app',
  );
});

test('a listing fails rather than leave out a meal, which would be written twice', async () => {
  fill([eventInA('Soup', { lacksDate: true, notes: '[meal: 2027-06-15 dinner]' })]);
  await expect(list()).rejects.toThrow('An event could not be read. Its date is not valid.');
  device.refuses = (name) => name === 'listEvents';
  await expect(list()).rejects.toThrow('refused listEvents');
});

test('only Android tells that an event is private', async () => {
  fill(
    ['private', 'confidential', 'public'].map((accessLevel) =>
      eventInA(accessLevel, { accessLevel }),
    ),
  );
  expect((await list()).map(({ isPrivate }) => isPrivate)).toEqual([!isIos, !isIos, false]);
});

test('the device’s calendars are not renamed or deleted from here', async () => {
  await expect(adapter.renameCollection('a', 'Z')).rejects.toThrow('app that it belongs to');
  await expect(adapter.deleteCollection('a')).rejects.toThrow('app that it belongs to');
});

if (isIos) {
  const GOOGLE = { id: 'google', type: 'caldav', name: 'Gmail', takesCalendars: false };
  const LOCAL = { id: 'local', type: 'local', name: 'Default' };
  const iCloud = (id, takesCalendars) => ({ id, type: 'caldav', name: 'iCloud', takesCalendars });

  test.each([
    ['iCloud', [GOOGLE, LOCAL, iCloud('reminders', false), iCloud('events', true)]],
    ['Default', [GOOGLE, LOCAL]],
  ])('a calendar that Google refuses is made in %s', async (account, sources) => {
    device.sources = sources;
    expect(await adapter.createCollection('Family')).toMatchObject({ title: 'Family', account });
    expect(device.calendars.filter(({ title }) => title === 'Family')).toHaveLength(1);
  });

  test('where no account takes a calendar, the refusal is passed on', async () => {
    device.sources = [GOOGLE];
    await expect(adapter.createCollection('Family')).rejects.toThrow('does not allow it');
  });

  test('the stand-in has the faults that the store must avoid', async () => {
    const writeFollowing = async (patch) => {
      fill([eventInA('Swim', { recurrenceRule: { frequency: 'weekly' } })]);
      const [calendar] = await device.api.getCalendars('event');
      const [event] = await calendar.listEvents(new Date('2027-06-22'), new Date('2027-06-23'));
      await event.getOccurrenceSync({ futureEvents: true }).update(patch);
      return (await list('2027-06-15', 9)).map(({ start, end }) =>
        daysBetween(dayOf(start), dayOf(end)),
      );
    };
    expect(await writeFollowing({ recurrenceRule: null })).toEqual([0]);
    const [startDate, endDate] = ['2027-06-21T23:00:00.000Z', '2027-06-22T22:59:59.000Z'];
    expect(await writeFollowing({ startDate, endDate, allDay: true })).toEqual([0, 2]);
  });

  test('calendars are listed although none is the default', async () => {
    device.refuses = (name) => name === 'getDefaultCalendarSync';
    const calendars = await adapter.listCollections();
    expect(calendars.map(({ isDefault }) => isDefault)).toEqual([false, false, false]);
  });
} else {
  const endFrom = async (day) => adapter.deleteEntry((await list(day))[0], 'following');

  test.each([
    ['with its neighbours', '2027-06-17', {}],
    ['between skipped days', '2027-06-17', { '2027-06-16': null, '2027-06-18': null }],
    ['the first, before a skipped day', '2027-06-15', { '2027-06-16': null }],
  ])(
    'in Turkish, deleting one day never takes a daily series: %s',
    async (name, day, exceptions) => {
      device.locale = 'tr';
      fill([eventInA('Pills', { recurrenceRule: { frequency: 'daily' }, exceptions })]);
      await expect(adapter.deleteEntry((await list(day))[0])).rejects.toThrow('calendar app');
      expect(device.events).toHaveLength(1);
    },
  );

  test.each(['tr', 'ar-EG', 'fa', 'bn'])(
    'a series is made, read and ended in %s',
    async (locale) => {
      device.locale = locale;
      const rule = { frequency: 'daily', interval: 1, until: '2027-06-20' };
      await create(rule);
      expect(await list()).toMatchObject([{ rule }]);
      await endFrom('2027-06-16');
      expect((await list('2027-06-15', 9)).map(whenOf)).toEqual(['15 Jun 16:00-17:00']);
    },
  );

  test('an occurrence opens in the calendar app as its day', async () => {
    await create(TUESDAYS);
    const [entry] = await list('2027-06-22');
    await adapter.editInCalendarApp(entry);
    const time = Date.parse('2027-06-22T16:00');
    expect(Linking.openURL).toHaveBeenCalledWith(`content://com.android.calendar/time/${time}`);
  });

  test('an occurrence that was moved elsewhere changes by itself', async () => {
    const exceptions = { '2027-06-22': { title: 'Gala' } };
    fill([eventInA('Swim', { recurrenceRule: { frequency: 'weekly' }, exceptions })]);
    const [gala] = await list('2027-06-22');
    await expect(adapter.deleteEntry(gala)).rejects.toThrow('calendar app');
    await adapter.updateEntry(gala, () => timesOn('2027-06-22', '12:00', '13:00'));
    expect((await list('2027-06-15', 8)).map(whenOf)).toEqual([
      '15 Jun 10:00-11:00',
      '22 Jun 12:00-13:00',
    ]);
  });

  test('ending a series counts the days that were skipped elsewhere', async () => {
    await create(TUESDAYS);
    fill([{ ...device.events[0], exceptions: { '2027-06-22': null } }]);
    await endFrom('2027-07-06');
    expect((await list('2027-06-15', 60)).map(whenOf)).toEqual([
      '15 Jun 16:00-17:00',
      '29 Jun 16:00-17:00',
    ]);
  });

  test('ending a series keeps the time that it was given elsewhere', async () => {
    await create(TUESDAYS);
    const { startDate, endDate } = eventInA('Swim');
    fill([{ ...device.events[0], startDate, endDate }]);
    await endFrom('2027-06-22');
    expect((await list('2027-06-15', 60)).map(whenOf)).toEqual(['15 Jun 10:00-11:00']);
  });

  const daysOfTheWeek = [{ dayOfTheWeek: 3 }, { dayOfTheWeek: 5 }];
  test.each([
    ['another weekday', { recurrenceRule: { frequency: 'weekly', daysOfTheWeek } }],
    ['another interval', { recurrenceRule: { frequency: 'weekly', interval: 2 } }],
    [
      'another start',
      { startDate: '2027-06-22T15:00:00.000Z', endDate: '2027-06-22T16:00:00.000Z' },
    ],
    ['a changed day later on', { exceptions: { '2027-07-06': { title: 'Gala' } } }],
  ])('a series is not ended from here once another app gave it %s', async (name, fields) => {
    await create(TUESDAYS);
    const altered = [{ ...device.events[0], ...fields }];
    fill(altered);
    await expect(endFrom('2027-06-29')).rejects.toThrow('calendar app');
    expect(device.events).toBe(altered);
  });

  test('a series that this device does not remember making is not ended from here', async () => {
    await create(TUESDAYS);
    disk.reset();
    await expect(endFrom('2027-06-29')).rejects.toThrow('calendar app');
  });

  test('when half a series cannot be taken back either, the error says so', async () => {
    device.refuses = (name) => name.startsWith('event.');
    await expect(create({ ...TUESDAYS, until: '2027-07-20' })).rejects.toThrow(
      'The store refused event.update. Part of the change was saved. Check it in the calendar app.',
    );
  });
}
