import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  openApp,
  openWeek,
  pass,
  PHONE,
  pick,
  press,
  setAppState,
  TABLET,
  type,
} from '../../test/app';
import { device, isIos } from '../../test/device';
import { disk } from '../../test/disk';
import { storedEvent } from '../../test/household';
import { bannerLabels, blocks, rails } from '../../test/week';
import { calendar } from '../api/calendar';
import * as eventText from '../domain/calendar/eventText';
import { MINUTE, rangeOfDays } from '../utils/days';

const DENTIST = storedEvent('Dentist', '2027-06-15T10:00', '2027-06-15T11:00');
const LATER = storedEvent('Later', '2027-06-22T10:00', '2027-06-22T11:00');

async function showWeek(options) {
  await openApp(options);
  await openWeek();
}

const heading = (name) => screen.getByRole('heading', { name });

async function addForAna(title, date, start) {
  await press('Add event');
  type('Title', title);
  await pick('Start date', `${date}T00:00`);
  await pick('Start time', `2001-01-15T${start}`);
  await press('Ana', 'checkbox');
  await press('Save');
  await pass(1000);
}

describe.each([
  ['today on a tablet', TABLET, 0, '2027-06-15', 'Tue 15 Jun'],
  ['a captioned day of next week', TABLET, 1, '2027-06-25', 'Fri 25 Jun'],
  ['an upright tablet', { width: 820, height: 1180 }, 0, '2027-06-14', 'Mon 14 Jun'],
  ['a slim day of next week on a phone', PHONE, 1, '2027-06-27', 'Sun 27 Jun'],
])('%s', (name, size, turns, date, day) => {
  const badges = () => blocks().map(({ label, hasBadge }) => [label, hasBadge]);

  test('check 2: two overlapping events sit side by side, each with a badge; check 3: moving one clear removes both', async () => {
    await showWeek({ size, events: [storedEvent('Gym', `${date}T14:00`, `${date}T15:00`)] });
    if (turns > 0) await press('Next week');
    await addForAna('Dentist', date, '10:00');
    await addForAna('Call', date, '10:30');

    expect(badges()).toEqual([
      [`Dentist, ${day}, 10:00 – 11:00, Ana, conflict`, true],
      [`Call, ${day}, 10:30 – 11:30, Ana, conflict`, true],
      [`Gym, ${day}, 14:00 – 15:00, Ana`, false],
    ]);
    const [first, second, alone] = blocks();
    const gap = second.left - first.left - first.width;
    expect(gap).toBeGreaterThan(0);
    expect(first.width).toBeCloseTo(second.width);
    expect(first.width + gap).toBeCloseTo((alone.width + gap) / 2);
    expect(device.events).toHaveLength(3);

    await press(/^Call/);
    await pick('Start time', '2001-01-15T11:00');
    await press('Save');
    await pass(1000);
    expect(badges()).toEqual([
      [`Dentist, ${day}, 10:00 – 11:00, Ana`, false],
      [`Call, ${day}, 11:00 – 12:00, Ana`, false],
      [`Gym, ${day}, 14:00 – 15:00, Ana`, false],
    ]);
  });
});

test('an event of two members is in both columns on a tablet, and once on a phone', async () => {
  const events = [{ ...DENTIST, notes: '[family: cleo]' }];
  await showWeek({ events });
  const [anas, cleos] = blocks().map((block) => block.backgroundColor);
  expect(anas).not.toBe(cleos);
  await press('Only Cleo', 'checkbox');
  expect(blocks().map((block) => block.backgroundColor)).toEqual([cleos]);

  screen.unmount();
  await showWeek({ events, size: PHONE });
  expect(blocks().map((block) => block.label)).toEqual([
    'Dentist, Tue 15 Jun, 10:00 – 11:00, Ana and Cleo',
  ]);
});

test('a swipe turns the week, a short drag does not, and Today leads back', async () => {
  await showWeek({ events: [DENTIST, LATER] });
  const drag = (translationX) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('week-swipe'), [{ translationX: 0 }, { translationX }]),
    );

  await drag(-40);
  expect(heading('14 – 20 June')).toBeOnTheScreen();
  await drag(-500);
  await pass();
  expect(heading('21 – 27 June')).toBeOnTheScreen();
  expect(blocks().map((block) => block.label)).toEqual(['Later, Tue 22 Jun, 10:00 – 11:00, Ana']);
  await press('Back to today');
  expect(blocks('Dentist')).toHaveLength(1);
});

test('a turn reads only the week that comes into reach, and keeps the others', async () => {
  const far = storedEvent('Far', '2027-07-12T10:00', '2027-07-12T11:00');
  const across = storedEvent('Across', '2027-07-11T23:00', '2027-07-12T01:00');
  await showWeek({ events: [DENTIST, far, across] });
  const readEntries = jest.spyOn(calendar, 'readEntries');
  await press('Next week');
  await pass();
  expect(readEntries.mock.calls.map(([, ranges]) => ranges)).toEqual([
    [rangeOfDays('2027-07-12', 7)],
  ]);
  readEntries.mockRestore();

  for (const [turn, titles] of [
    ['Next', []],
    ['Next', ['Across']],
    ['Next', ['Across', 'Far']],
    ['Previous', ['Across']],
    ['Previous', []],
    ['Previous', []],
    ['Previous', ['Dentist']],
  ]) {
    await press(`${turn} week`);
    await pass();
    expect(blocks().map(({ label }) => label.split(',')[0])).toEqual(titles);
  }
});

describe('drawing', () => {
  const FRIDAY = storedEvent('Choir', '2027-06-18T19:00', '2027-06-18T20:00');
  let drawCard;
  const drawn = () => [...new Set(drawCard.mock.calls.splice(0).map(([event]) => event.title))];

  beforeEach(() => {
    drawCard = jest.spyOn(eventText, 'describeEvent');
  });
  afterEach(() => drawCard.mockRestore());

  test('the next week is drawn before the turn, not by it', async () => {
    await showWeek({ events: [DENTIST, LATER] });
    expect(drawn()).toEqual(['Dentist', 'Later']);
    await press('Next week');
    await pass();
    expect(blocks('Later')).toHaveLength(1);
    expect(drawn()).toEqual([]);
  });

  test('a minute moves the now-line and draws no card; a change draws only its day', async () => {
    await showWeek({ events: [DENTIST, FRIDAY] });
    const lineTop = () => StyleSheet.flatten(screen.getByTestId('now-line').props.style).top;
    const before = lineTop();
    drawn();
    await pass(MINUTE);
    expect(lineTop()).toBeGreaterThan(before);
    expect(drawn()).toEqual([]);

    device.events = [DENTIST, { ...FRIDAY, title: 'Concert' }];
    await pass(MINUTE);
    expect(drawn()).toEqual(['Concert']);
  });
});

test('a tap on empty ground starts an event on that day, at that half hour, for that member', async () => {
  const bens = { calendarId: 'ben-calendar' };
  await showWeek({ events: [storedEvent('Choir', '2027-06-18T19:00', '2027-06-18T20:00', bens)] });
  const [rail] = rails('Choir');
  let day = rail.element.parent;
  while (StyleSheet.flatten(day.props.style)?.bottom !== 0) day = day.parent;
  const locationX = StyleSheet.flatten(day.props.style).left + rail.left + 1;
  const locationY = (rail.top / 19) * 16.7;
  const [ground] = screen.getAllByTestId('empty-slots', { includeHiddenElements: true });
  fireEvent(ground, 'pressIn', { nativeEvent: { locationX, locationY } });
  fireEvent.press(ground, { nativeEvent: { locationX, locationY } });
  await pass();
  type('Title', 'Piano');
  await press('Save');
  expect(blocks('Piano').map(({ label }) => label)).toEqual([
    'Piano, Fri 18 Jun, 16:30 – 17:30, Ben',
  ]);
});

test('the now-line pulses, except under reduced motion', async () => {
  await showWeek();
  expect(screen.getByTestId('now-pulse')).toBeOnTheScreen();
  screen.unmount();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await showWeek();
  expect(screen.getByTestId('now-line')).toBeOnTheScreen();
  expect(screen.queryByTestId('now-pulse')).toBeNull();
});

test('the Week is drawn ahead while Today is read, and pulses only once it is opened', async () => {
  const hidden = { includeHiddenElements: true };
  await openApp({ events: [DENTIST] });
  expect(screen.queryByTestId('week-board', hidden)).toBeNull();
  await pass(2000);
  const layout = { width: 1156, height: 680 };
  act(() => screen.getByTestId('week-board', hidden).props.onLayout({ nativeEvent: { layout } }));
  await pass();
  expect(screen.getByTestId('event-block', hidden)).toBeOnTheScreen();
  expect(screen.queryByTestId('now-pulse', hidden)).toBeNull();
  await press('Week', 'tab');
  expect(blocks('Dentist')).toHaveLength(1);
  expect(screen.getByTestId('now-pulse')).toBeOnTheScreen();
});

test('a slow store never shows the wrong week, nor an unread week as free', async () => {
  const far = storedEvent('Far', '2027-07-20T10:00', '2027-07-20T11:00');
  await showWeek({ events: [DENTIST, LATER, far] });
  let delay = 3000;
  device.delay = (name) => (name === 'listEvents' ? (delay = Math.max(10, delay - 400)) : 0);
  for (let turns = 0; turns < 5; turns++) await press('Next week');

  expect(heading('19 – 25 July')).toBeOnTheScreen();
  expect(screen.getByText('Reading the calendar…')).toBeOnTheScreen();
  for (let second = 0; second < 15; second++) {
    expect(blocks().filter((block) => !block.label.startsWith('Far'))).toEqual([]);
    await pass(1000);
  }
  expect(blocks('Far')).toHaveLength(1);
  expect(screen.queryByText('Reading the calendar…')).toBeNull();
});

test('a revoked permission shows the card and loses nothing', async () => {
  await showWeek({ events: [DENTIST] });
  const saved = new Map(disk.values);
  device.access.event = 'denied';
  await setAppState('active');
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  expect(blocks()).toEqual([]);
  expect(disk.values).toEqual(saved);

  device.access.event = 'granted';
  await setAppState('active');
  await openWeek();
  expect(blocks('Dentist')).toHaveLength(1);
});

test('a failed read keeps the last events, with a notice', async () => {
  await showWeek({ events: [DENTIST] });
  device.refuses = (name) => name === 'listEvents';
  await pass(MINUTE);
  expect(screen.getByText(/could not be read.*refused listEvents/)).toBeOnTheScreen();
  expect(blocks('Dentist')).toHaveLength(1);
  device.refuses = () => false;
  await press('Try again');
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test('a failed read never shows as "Nothing planned"', async () => {
  device.refuses = (name) => name === 'listEvents';
  await openApp();
  expect(screen.getByText('Today’s events are not known')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing planned today')).toBeNull();
});

describe('days and zones', () => {
  const allDay = (start, end) => storedEvent('Holiday', start, end, { allDay: true });

  test.each(['America/Los_Angeles', 'Europe/Berlin', 'Europe/Helsinki'])(
    'an all-day event is one banner on its own day in %s',
    async (zone) => {
      setTimeZone(zone);
      const stored = isIos
        ? allDay('2027-06-15T00:00', '2027-06-15T23:59:59')
        : allDay('2027-06-15T00:00Z', '2027-06-16T00:00Z');
      await showWeek({ events: [stored] });
      expect(bannerLabels()).toEqual(['Holiday, Tue 15 Jun, all day, Ana']);

      await press(/^Holiday/);
      await press('Save');
      expect(device.events).toEqual([stored]);
    },
  );

  test('an all-day event saved at 00:30 in Tokyo is on that day', async () => {
    setTimeZone('Asia/Tokyo');
    await showWeek({ now: '2027-06-15T00:30' });
    await press('Add event');
    type('Title', 'Holiday');
    await press('All day', 'switch');
    await press('Save');
    await pass(1000);
    expect(device.events[0].startDate).toBe(
      isIos ? '2027-06-14T15:00:00.000Z' : '2027-06-15T00:00:00.000Z',
    );
    expect(bannerLabels()).toEqual(['Holiday, Tue 15 Jun, all day, Everyone']);
  });

  test('an event longer than the week spans all seven days, and is on Today', async () => {
    const trip = storedEvent('Trip', '2027-06-11T09:00', '2027-06-22T17:00');
    await openApp({ now: '2027-06-16T09:00', events: [trip] });
    expect(screen.getByRole('button', { name: 'Ana: Trip, All day' })).toBeOnTheScreen();
    await openWeek();
    expect(
      StyleSheet.flatten(screen.getByTestId('all-day-banner').props.style).width,
    ).toBeGreaterThan(1100);
    expect(blocks()).toEqual([]);
  });

  test.each(['2027-03-14', '2027-11-07'])(
    'on %s in New York, 9:00 is on the 9:00 row',
    async (day) => {
      setTimeZone('America/New_York');
      await showWeek({
        now: `${day}T09:00`,
        events: [storedEvent('Run', `${day}T09:00`, `${day}T10:00`)],
      });
      const [{ top, height }] = blocks();
      expect(top).toBeCloseTo(9 * (height + 1));
      expect(StyleSheet.flatten(screen.getByTestId('now-line').props.style).top).toBeCloseTo(
        top - 1,
      );
    },
  );

  test('the week starts on the day that Settings says', async () => {
    await showWeek({ now: '2027-06-20T09:00' });
    expect(heading('14 – 20 June')).toBeOnTheScreen();
    await press('Settings', 'tab');
    await press('Sunday', 'radio');
    await openWeek();
    expect(heading('20 – 26 June')).toBeOnTheScreen();
  });

  test('left running, the date and the week move on, though a read fails', async () => {
    setTimeZone('Europe/Berlin');
    await showWeek({ now: '2027-06-20T23:59' });
    device.refuses = (name) => name === 'listEvents';
    await pass(MINUTE);
    device.refuses = () => false;
    expect(heading('21 – 27 June')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Monday 21 June, today' })).toBeOnTheScreen();

    for (let hour = 0; hour < 24; hour++) {
      jest.setSystemTime(Date.now() + 59 * MINUTE);
      await pass(MINUTE);
    }
    await press('Today', 'tab');
    expect(heading('Tuesday 22 June')).toBeOnTheScreen();
  });

  test('midnight keeps a week that was paged to, and an open form', async () => {
    await showWeek({ now: '2027-06-20T23:59' });
    await press('Previous week');
    await press('Add event');
    type('Title', 'Half typed');
    await pass(MINUTE);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typed');
    await press('Close');
    await press('Discard');
    await pass(1000);
    expect(heading('7 – 13 June')).toBeOnTheScreen();
  });

  test('after a suspension, or in a new zone, the right day and hour show at once', async () => {
    await showWeek({ now: '2027-06-15T22:00', events: [DENTIST] });
    await setAppState('background');
    jest.setSystemTime(new Date('2027-06-16T07:00'));
    setTimeZone('Europe/Berlin');
    await setAppState('active');
    expect(screen.getByRole('button', { name: 'Wednesday 16 June, today' })).toBeOnTheScreen();
    expect(blocks()[0].label).toBe('Dentist, Tue 15 Jun, 11:00 – 12:00, Ana');
  });
});
