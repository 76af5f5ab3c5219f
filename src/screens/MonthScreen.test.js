import { screen } from '@testing-library/react-native';
import { openApp, openWeek, pass, press, type } from '../../test/app';
import { device, isIos } from '../../test/device';
import { calendar as storedCalendar, CALENDARS, storedEvent } from '../../test/household';
import { blocks, rows } from '../../test/week';
import { calendar } from '../api/calendar';
import { dayOf, MINUTE, shiftMonth } from '../utils/days';

const on = (day, title, fields) => storedEvent(title, `${day}T10:00`, `${day}T11:00`, fields);

async function openMonth(options) {
  await openApp(options);
  await openWeek();
  await press(/choose a week/);
}

/** Find reads a month in each frame. */
async function waitForFind() {
  for (let frame = 0; frame < 14; frame++) await pass(20);
}

async function find(words) {
  type('Find an event', words);
  await waitForFind();
  return rows().map(({ label }) => label.split(',', 2).join());
}

const heading = (name) => screen.getByRole('heading', { name });

test('the arrows lead to a week four months away', async () => {
  await openMonth({ events: [on('2027-10-12', 'Fair')] });
  for (let months = 0; months < 4; months++) await press('Next month');
  await press('12 October 2027, Tuesday');
  await pass(1000);
  expect(heading('11 – 17 October')).toBeOnTheScreen();
  expect(blocks('Fair')).toHaveLength(1);
});

test('from 8 September, next March is four taps away', async () => {
  await openMonth({ now: '2027-09-08T09:00' });
  await press('September 2027, choose a month');
  await press('March 2028');
  await press('15 March 2028, Wednesday');
  await pass(1000);
  expect(heading('13 – 19 Mar 2028')).toBeOnTheScreen();
});

describe('Find', () => {
  test('reads its year once, however much is typed, and leads to the day', async () => {
    const events = [
      on('2027-05-01', 'Dentist long ago'),
      on('2027-06-01', 'Dentist last time'),
      on('2028-02-03', 'Check-up', { location: 'DÉNTAL Care', calendarId: 'ben-calendar' }),
    ];
    await openApp({ events });
    await openWeek();
    await press('Only Ana', 'checkbox');
    await press(/choose a week/);
    const readEntries = jest.spyOn(calendar, 'readEntries');
    for (const words of ['d', 'de', '', 'den']) await find(words);
    await pass(MINUTE);
    expect(await find('dent')).toEqual(['Check-up, Thu 3 Feb', 'Dentist last time, Tue 1 Jun']);
    const beyondTheWeeks = readEntries.mock.calls.filter(
      ([, [{ end }]]) => end > Date.parse('2027-08-01'),
    );
    const ends = beyondTheWeeks.map(([, [{ end }]]) => dayOf(end));
    expect(ends).toEqual(Array.from({ length: 11 }, (_, month) => shiftMonth('2027-08-16', month)));
    readEntries.mockRestore();

    await press(/^Check-up/);
    await pass(1000);
    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(
      'Thursday 3 February',
    );
    expect(blocks('Check-up')).toHaveLength(1);
  });

  test('matches nothing that the wall hides', async () => {
    const events = [
      on('2027-09-01', 'Secret interview', { calendarId: 'work' }),
      on('2027-09-02', 'Secret party', { status: 'canceled' }),
      on('2027-09-03', 'Secret Santa'),
      ...(isIos ? [] : [on('2027-09-04', 'Secret therapy', { accessLevel: 'private' })]),
    ];
    await openMonth({ events, calendars: [...CALENDARS, storedCalendar('work', 'Work')] });
    expect(await find('secret')).toEqual(['Secret Santa, Fri 3 Sep']);
  });

  test('says that the calendar could not be read, and not that nothing was found', async () => {
    await openMonth({ events: [on('2027-09-03', 'Fair')] });
    device.refuses = (name) => name === 'listEvents';
    await find('fair');
    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing found/)).toBeNull();
    device.refuses = () => false;
    await press('Try again');
    await waitForFind();
    expect(rows('Fair')).toHaveLength(1);
  });
});
