import { rendersDuring } from '../../../test/renders';
import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openApp, openWeek, pass, PHONE, press, setAppState, TABLET } from '../../../test/app';
import { device, isIos } from '../../../test/device';
import { calendar, CALENDARS, FAMILY, storedEvent } from '../../../test/household';
import { blocks, labelOf, rails } from '../../../test/week';
import { DAYTIME, DAYTIME_MARGIN } from '../../config/week';
import { gridSizes } from '../../domain/week/gridSizes';

const event = (title, day, from, to, fields) =>
  storedEvent(title, `2027-06-${day}T${from}`, `2027-06-${day}T${to}`, fields);

const SWIM = event('Swim', 15, '16:00', '17:00', {
  calendarId: 'home',
  location: 'Lido',
  notes: 'Bring goggles\n[family: ana, cleo]',
  alarms: [{ relativeOffset: -30 }],
});
const AT_FIRST = 'Swim, Tue 15 Jun, 16:00 – 17:00, Ana and Cleo, Lido';
const ON_THURSDAY = 'Swim, Thu 17 Jun, 17:00 – 18:00, Ana and Cleo, Lido';

async function showWeek(options) {
  await openApp({ events: [SWIM], ...options });
  await openWeek();
}

function sizes() {
  const { width, height } = Dimensions.get('window');
  const board = { width: width - 24, height: height - 140 };
  return gridSizes(board, { isTablet: width === TABLET.width, fontScale: 1 });
}

const boxOf = (element) => StyleSheet.flatten(element.props.style);
const dayBox = (date) =>
  boxOf(screen.getByRole('button', { name: new RegExp(`day ${date} June`) }));

/** The point of the hours at an hour of a day, in the middle or in a member's column. */
function pointAt(date, hour, name) {
  const { gutterWidth, minuteHeight } = sizes();
  const day = dayBox(date);
  const head = screen.queryAllByTestId('column-head').find((one) => labelOf(one) === name);
  const { left, width } = head ? boxOf(head) : { left: 0, width: day.width };
  const y = (hour * 60 - DAYTIME.start + DAYTIME_MARGIN) * minuteHeight;
  return { x: gutterWidth + day.left + left + width / 2, y };
}

/** A finger that reports to the gesture as the device would. */
function newFinger(id = 0) {
  const manager = { activate: jest.fn() };
  let point;
  async function report(handler, next = point) {
    point = next;
    const touches = { pointerType: PointerType.TOUCH, changedTouches: [{ id, ...point }] };
    await act(async () => getByGestureTestId('event-drag').handlers[handler](touches, manager));
    await pass(20);
  }
  return {
    isHeld: () => manager.activate.mock.calls.length > 0,
    down: (start) => report('onTouchesDown', start),
    move: (next) => report('onTouchesMove', next),
    lift: (last) => report('onTouchesUp', last),
    cancel: () => report('onTouchesCancelled'),
    async up() {
      await report('onTouchesUp');
      await report('onFinalize');
    },
  };
}

async function carry(to, from = pointAt(15, 16.5, 'Ana')) {
  const finger = newFinger();
  await finger.down(from);
  await pass(400);
  await finger.move(to);
  return finger;
}

async function drag(to, from) {
  await (await carry(to, from)).up();
  await pass(300);
}

const swimLabel = () => blocks('Swim')[0].label;
const label = () => screen.queryByTestId('drag-label', { includeHiddenElements: true });
const writes = () => device.calls.filter(([name]) => /update|delete|create/i.test(name));

test('a move and its Undo keep the alarm, the place and the notes', async () => {
  await showWeek({ events: [SWIM, event('Call', 17, '17:30', '18:30')] });
  const finger = await carry(pointAt(17, 13.5));
  expect(label()).toHaveTextContent(/Swim.*Thu 17 · 13:00 – 14:00.*No clash/);
  await finger.move(pointAt(17, 17.5));
  expect(label()).toHaveTextContent(/17:00 – 18:00.*Clashes with Call \(Ana\)/);
  await finger.up();
  await pass(300);

  const stored = () => device.events.find(({ id }) => id === 'Swim');
  const { startDate, endDate } = event('Swim', 17, '17:00', '18:00');
  expect(label()).toBeNull();
  expect(swimLabel()).toBe(`${ON_THURSDAY}, conflict`);
  expect(stored()).toMatchObject({ ...SWIM, startDate, endDate });
  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Tuesday/);

  await press('Undo');
  expect(swimLabel()).toBe(AT_FIRST);
  expect(stored()).toMatchObject(SWIM);
});

test('carried to another column it is handed over, at the same time', async () => {
  await showWeek();
  await drag(pointAt(15, 16.8, 'Ben'));
  expect(swimLabel()).toBe('Swim, Tue 15 Jun, 16:00 – 17:00, Ben and Cleo, Lido');
  await press('Undo');
  expect(device.events).toMatchObject([SWIM]);
});

test('on a phone a slim day takes the drop', async () => {
  await showWeek({ size: PHONE });
  await drag(pointAt(17, 17.5));
  expect(rails('Swim')[0].label).toBe(ON_THURSDAY);
});

test('React draws nothing while the finger stays in one slot', async () => {
  await showWeek();
  const { x, y } = pointAt(17, 17.5);
  const finger = await carry({ x, y });
  const inSlot = await rendersDuring(async () => {
    for (const step of [1, 2, 3, -3]) await finger.move({ x: x + 5 * step, y: y + step });
  });
  expect(inSlot.commits).toBe(0);
  const toNextSlot = await rendersDuring(() => finger.move(pointAt(17, 17.75)));
  expect(toNextSlot.commits).toBe(1);
  expect(toNextSlot.components).toBeLessThan(30);
});

test('the dropped card stays where it landed while a slow store saves it', async () => {
  await showWeek();
  device.delay = () => 500;
  await (await carry(pointAt(17, 17.5))).up();
  expect(device.events).toEqual([SWIM]);
  for (let step = 0; step < 50; step++) {
    expect(blocks('Swim').map((block) => block.label)).toEqual([ON_THURSDAY]);
    await pass(100);
  }
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  // A reply that is still on its way would hold up the next test's calls.
  device.delay = () => 0;
  await pass(1000);
});

test('a refused write puts the card back and says why', async () => {
  await showWeek();
  device.refuses = (name) => /update/i.test(name);
  await drag(pointAt(17, 17.5));
  expect(swimLabel()).toBe(AT_FIRST);
  expect(screen.getByText(/The store refused/)).toBeOnTheScreen();
});

test.each([
  ['unseen', () => {}],
  ['and read again', () => setAppState('active')],
])('an event changed elsewhere during the drag, %s, is not overwritten', async (how, notice) => {
  await showWeek();
  const finger = await carry(pointAt(17, 17.5));
  const changed = { ...SWIM, endDate: new Date('2027-06-15T17:30').toISOString() };
  device.events = [changed];
  await notice();
  await finger.up();
  await pass(300);
  expect(device.events).toEqual([changed]);
  expect(swimLabel()).toMatch('Tue 15 Jun, 16:00 – 17:30');
  expect(screen.getByText(/changed in another app/)).toBeOnTheScreen();
});

const WEEKLY = { ...SWIM, recurrenceRule: { frequency: 'weekly' }, timeZone: 'Europe/London' };
const READ_ONLY = [calendar('home', 'Home', { allowsModifications: false }), ...CALENDARS.slice(1)];

test.each([
  ['a read-only event', { calendars: READ_ONLY }, /read-only/],
  ['an invitation', { events: [{ ...SWIM, reply: 'accepted' }] }, /invitation/],
  ...(isIos ? [] : [['a date of a series', { events: [WEEKLY] }, /only the calendar app/]]),
])('%s does not lift, and says why', async (what, options, reason) => {
  await showWeek(options);
  const finger = await carry(pointAt(17, 17.5));
  expect(label()).toBeNull();
  expect(screen.getByText(reason)).toBeOnTheScreen();
  await finger.up();
  await pass(300);
  expect(writes()).toEqual([]);
  expect(swimLabel()).toMatch('Tue 15 Jun, 16:00');
});

test('on the wall a drop asks first', async () => {
  await showWeek({ stored: { settings: [{ ...FAMILY.settings[0], hubMode: true }] } });
  await drag(pointAt(17, 17.5));
  await press('Cancel');
  expect(swimLabel()).toBe(AT_FIRST);
  expect(writes()).toEqual([]);

  await pass(500);
  await drag(pointAt(17, 17.5));
  expect(screen.getByText('Move “Swim” to Thu 17 Jun, 17:00 – 18:00?')).toBeOnTheScreen();
  await press('Move');
  expect(swimLabel()).toBe(ON_THURSDAY);
  expect(writes()).toHaveLength(1);
});

test('a drop outside, where it began, after a turn or by a cancelled touch changes nothing', async () => {
  await showWeek();
  await drag({ ...pointAt(17, 17.5), y: -20 });
  await (await carry(pointAt(17, 17.5))).lift({ ...pointAt(17, 17.5), y: 900 });
  await drag(pointAt(15, 16.5, 'Ana'));
  await (await carry(pointAt(17, 17.5))).cancel();
  const finger = await carry(pointAt(17, 17.5));
  expect(label()).not.toBeNull();
  await press('Next week');
  expect(label()).toBeNull();
  await finger.up();
  await pass(300);
  expect(writes()).toEqual([]);
});

test('a tap, a finger that moves on and a hold on empty ground lift nothing', async () => {
  await showWeek();
  const onSwim = pointAt(15, 16.5, 'Ana');
  const [tapping, moving, resting] = [newFinger(), newFinger(), newFinger()];
  await tapping.down(onSwim);
  await tapping.up();
  await resting.down(pointAt(17, 10));
  await pass(400);
  await resting.up();
  await moving.down(onSwim);
  await moving.move({ ...onSwim, y: onSwim.y + 12 });
  await pass(400);
  expect([tapping, moving, resting].some((finger) => finger.isHeld())).toBe(false);
});

test('a second finger neither steers nor drops the event', async () => {
  await showWeek();
  const finger = await carry(pointAt(17, 17.5));
  const other = newFinger(1);
  await other.down(pointAt(19, 9));
  await other.move(pointAt(20, 12));
  await other.lift();
  expect(label()).toHaveTextContent(/Thu 17 · 17:00/);
  await finger.up();
  expect(swimLabel()).toBe(ON_THURSDAY);
});
