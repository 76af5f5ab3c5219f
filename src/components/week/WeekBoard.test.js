import { screen, within } from '@testing-library/react-native';
import { openApp, openWeek, pass, PHONE, pick, press } from '../../../test/app';
import { isIos } from '../../../test/device';
import { hubRecords, storedEvent } from '../../../test/household';
import { bannerLabels, blocks, rails, rows } from '../../../test/week';
import { MINUTE } from '../../utils/days';

const event = (title, day, from, to, fields) =>
  storedEvent(title, `2027-06-${day}T${from}`, `2027-06-${day}T${to}`, fields);

const SWIM = event('Swim', 15, '16:00', '17:00', { notes: '[family: cleo]' });
const CALL = event('Call', 15, '16:00', '17:00');

async function showWeek(options) {
  await openApp(options);
  await openWeek();
}

const button = (name) => screen.queryByRole('button', { name });
const titlesOf = (boxes) => boxes.map(({ label }) => label.split(',')[0]);
const wideDay = () => screen.queryByRole('button', { expanded: true });

describe('conflicts', () => {
  test('badges and the count are those of whoever is double-booked', async () => {
    await showWeek({ events: [SWIM, CALL] });
    expect(blocks('Swim').map(({ hasBadge }) => hasBadge)).toEqual([true, false]);
    expect(button('1 conflict')).toBeOnTheScreen();
    await press('Only Cleo', 'checkbox');
    expect(blocks().map(({ hasBadge }) => hasBadge)).toEqual([false]);
    expect(button('1 conflict')).toBeNull();
  });

  test('one across the week’s edge counts in both weeks, with both events', async () => {
    const shift = storedEvent('Shift', '2027-06-20T22:00', '2027-06-21T06:00');
    await showWeek({ events: [shift, event('Flight', 21, '05:00', '06:00')] });
    await press('1 conflict');
    expect(titlesOf(rows())).toEqual(['Shift', 'Flight']);
    await press('Close');
    await pass(1000);
    await press('Next week');
    expect(button('1 conflict')).toBeOnTheScreen();
  });
});

describe('the forms of a day', () => {
  test('a header widens its day, and a second tap goes back', async () => {
    await showWeek({ events: [event('Choir', 18, '19:00', '20:00')] });
    expect(rails('Choir')).toHaveLength(1);
    await press('Friday 18 June');
    expect(rails('Choir')).toHaveLength(0);
    await press('Friday 18 June');
    expect(wideDay()).toHaveAccessibleName('Tuesday 15 June, today');
    await press('Tuesday 15 June, today');
    expect(wideDay()).toHaveAccessibleName('Tuesday 15 June, today');
  });

  test('on a phone both members of an event show, and it is read out once', async () => {
    const fields = { calendarId: 'home', notes: '[family: cleo, dev]' };
    await showWeek({ size: PHONE, events: [event('Swim', 17, '16:00', '17:00', fields)] });
    expect(rails().map(({ backgroundColor }) => backgroundColor)).toEqual(['#7A47B8', '#17796B']);
    expect(screen.getAllByLabelText(/^Swim/)).toHaveLength(1);
    await press('Thursday 17 June');
    expect(within(button(/^Swim/)).getByText('16:00 Cleo and Dev')).toBeOnTheScreen();
  });

  test('a count opens the whole day, which follows an edit', async () => {
    const titles = [...'ABCDEFGHIJKL'];
    await showWeek({ events: titles.map((title) => event(title, 17, '10:00', '11:00')) });
    await press(`+${titles.length - blocks().length} more, Thu 17 Jun, conflict`);
    await press(/^A, /);
    await pick('Start time', '2027-06-17T10:15');
    await press('Save');
    await pass(1000);
    expect(screen.getByRole('heading', { name: '12 events' })).toBeOnTheScreen();
    expect(titlesOf(rows())).toEqual([...titles.slice(1), 'A']);
  });

  test('of nine all-day events two show and seven are counted', async () => {
    const [start, end] = isIos
      ? ['2027-06-16T00:00', '2027-06-16T23:59:59']
      : ['2027-06-16T00:00Z', '2027-06-17T00:00Z'];
    const events = [...'ABCDEFGHI'].map((title) =>
      storedEvent(title, start, end, { allDay: true }),
    );
    await showWeek({ events });
    expect(bannerLabels()).toHaveLength(2);
    await press('+7 all day, Wed 16 Jun');
    expect(rows()).toHaveLength(9);
  });
});

test('the month grid goes to a week four months away', async () => {
  await showWeek({ events: [storedEvent('Fair', '2027-10-12T10:00', '2027-10-12T11:00')] });
  await press(/choose a week/);
  for (let months = 0; months < 4; months++) await press('Next month');
  await press('12 October 2027, Tuesday');
  await pass(1000);
  expect(screen.getByRole('heading', { name: '11 – 17 October' })).toBeOnTheScreen();
  expect(titlesOf(blocks())).toEqual(['Fair']);
});

test('the now-line does not pulse under the night screen', async () => {
  const pulse = () => screen.queryByTestId('now-pulse', { includeHiddenElements: true });
  await showWeek({ now: '2027-06-15T20:59', stored: hubRecords() });
  expect(pulse()).not.toBeNull();
  await pass(3 * MINUTE);
  expect(screen.getByTestId('night-screen')).toBeOnTheScreen();
  expect(pulse()).toBeNull();
});
