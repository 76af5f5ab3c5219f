import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { scrollTo } from 'react-native-reanimated';
import { pass, PHONE, press, restartApp, TABLET } from '../../../test/app';
import { isIos } from '../../../test/device';
import { disk } from '../../../test/disk';
import { hubRecords } from '../../../test/household';
import { childrenWith, numberedTitles } from '../../../test/routines';
import {
  AT_START,
  cards,
  gestureHandlers,
  motionOf,
  newHand,
  openBoard,
  pointOn,
  redrawnBy,
  scrollView,
  shownTasks,
  task,
  VIEW_HEIGHT,
} from '../../../test/routinesBoard';

// Reanimated's own `scrollTo` only warns under Jest.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
}));

const LONG_LISTS = childrenWith(2, numberedTitles(10));

const on = (name, ...offset) => pointOn(task(name), ...offset);
const ticked = () =>
  screen.queryAllByRole('checkbox', { checked: true }).map(({ props }) => props.accessibilityLabel);

async function hold(point) {
  const hand = newHand();
  await hand.down(point);
  await pass(450);
  return hand;
}

async function drag(from, to) {
  const hand = await hold(from);
  await hand.move(to);
  await hand.up();
}

test.each([TABLET, PHONE])(
  'dragging reorders, and reaches another column, at $width',
  async (size) => {
    await openBoard({ size });
    await drag(on('Dress, Cleo'), on('Wash, Cleo'));
    expect(shownTasks()).toEqual(['Dress, Cleo', 'Wash, Cleo', 'Eat, Dev']);
    await drag(on('Eat, Dev'), { x: size.width - 200, y: VIEW_HEIGHT + 11 });

    await restartApp();
    await press('Routines', 'tab');
    expect(shownTasks()).toEqual(['Dress, Cleo', 'Wash, Cleo', 'Eat, Shared']);
    expect(disk.records('routineCompletions')).toEqual([]);
  },
);

test('three fingers at one instant dim and then tick three tasks', async () => {
  await openBoard();
  const hand = newHand();
  await hand.down(...AT_START.map((name) => on(name)));
  expect(cards().map((card) => motionOf(card).opacity < 1)).toEqual([true, true, true]);
  await hand.up();
  expect(ticked()).toEqual(AT_START);
});

test.each([
  ['beside the tasks', () => ({ x: 900, y: 500 })],
  ['on a task', () => on('Wash, Cleo')],
])('a tap counts while a hand rests %s', async (where, place) => {
  await openBoard();
  const hand = await hold(place());
  await hand.down(on('Eat, Dev'));
  await hand.up({ id: 1 });
  expect(ticked()).toEqual(['Eat, Dev']);
  await hand.up();
});

test('a wobbly hold ticks; a cancelled drag, or one let go far outside, changes nothing', async () => {
  await openBoard();
  const wash = on('Wash, Cleo');
  await drag(wash, on('Wash, Cleo', 12));
  await drag(wash, on('Eat, Dev', 0, -400));
  const hand = await hold(wash);
  await hand.move(on('Eat, Dev'));
  await hand.cancel();

  expect(ticked()).toEqual(['Wash, Cleo']);
  expect(shownTasks()).toEqual(AT_START);
  expect(on('Wash, Cleo')).toEqual(wash);
});

test('a quick press that slips 12 pt down ticks, on a board with nothing to scroll', async () => {
  await openBoard();
  const hand = newHand();
  await hand.down(on('Eat, Dev'));
  await hand.move(on('Eat, Dev', 0, 12));
  await hand.up();
  expect(ticked()).toEqual(['Eat, Dev']);
});

test('a slow finger scrolls, and lifts nothing', async () => {
  await openBoard({ stored: LONG_LISTS });
  const { x, y } = on('Task 5, Cleo');
  const hand = newHand();
  await hand.down({ x, y });
  for (let up = 2; up <= 30; up += 2) {
    await pass(180);
    await hand.move({ x, y: y - up });
  }
  await hand.up();
  expect(scrollTo.mock.lastCall[2]).toBe(14);
  // Going active is what cancels the press of a button under the finger.
  expect(hand.calls).toEqual(['activate', 'end']);
  expect(ticked()).toEqual([]);
});

test('between its lift and its drop, a drag redraws nothing', async () => {
  await openBoard();
  const points = [on('Wash, Cleo', 30), on('Dress, Cleo'), on('Eat, Dev')];
  const hand = await hold(on('Wash, Cleo'));
  const redrawn = await redrawnBy(async () => {
    for (const point of points) await hand.move(point);
  });
  expect(redrawn).toHaveLength(0);
  await hand.up();
  expect(shownTasks()).toContain('Wash, Dev');
});

test('a cancelled touch finishes the gesture on iOS, and leaves that to Android', async () => {
  await openBoard();
  const hand = newHand();
  await hand.down(on('Wash, Cleo'), on('Eat, Dev'));
  await hand.cancel();
  expect(hand.calls).toEqual(isIos ? ['fail'] : []);
  expect(ticked()).toEqual([]);
});

test('pointer type 3, which on a phone is an unknown tool and no key, ticks', async () => {
  await openBoard();
  const hand = newHand({ pointerType: 3 });
  await hand.down(on('Eat, Dev'));
  await hand.up();
  expect(ticked()).toEqual(['Eat, Dev']);
});

test('a tap during a sibling’s drag ticks the task that has moved under it', async () => {
  await openBoard({ stored: childrenWith(2, ['A', 'B', 'C']) });
  const hand = await hold(on('A, Cleo'));
  await hand.move(on('C, Dev'));
  await pass(300);
  await hand.up({ id: await hand.down(on('C, Cleo')) });
  expect(ticked()).toEqual(['C, Cleo']);
});

test('Evening answers a finger that the platform does not report as a press', async () => {
  await openBoard();
  await act(async () => fireGestureHandler(getByGestureTestId('show evening')));
  expect(screen.getByRole('radio', { name: 'Evening' })).toBeChecked();
});

test('the view scrolls by itself only for a screen reader', async () => {
  await openBoard();
  expect(scrollView().props.scrollEnabled).toBe(false);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await press('Evening', 'radio');
  expect(scrollView().props.scrollEnabled).toBe(true);
});

test('on the wall, a drop in another column asks first, and one in its own does not', async () => {
  await openBoard({ stored: hubRecords() });
  await drag(on('Dress, Cleo'), on('Wash, Cleo'));
  await drag(on('Wash, Cleo'), on('Eat, Dev'));
  expect(screen.getByText('Move “Wash” from Cleo to Dev?')).toBeOnTheScreen();
  await press('Cancel');
  await pass(300);
  expect(shownTasks()).toEqual(['Dress, Cleo', 'Wash, Cleo', 'Eat, Dev']);

  await drag(on('Wash, Cleo'), on('Eat, Dev'));
  await press('Move');
  expect(shownTasks()).toEqual(['Dress, Cleo', 'Wash, Dev', 'Eat, Dev']);
});

test('a task dropped on a pinned name goes to that child, and the board scrolls to it', async () => {
  await openBoard({ size: PHONE, stored: LONG_LISTS });
  await drag(on('Task 2, Cleo'), { x: PHONE.width / 2, y: -30 });
  expect(screen.getByText(/^Moved “Task 2” to 11th for Dev/)).toBeOnTheScreen();
  const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
  const inView = pointOn(screen.getAllByRole('checkbox', { name: 'Task 2, Dev' }).at(-1)).y - y;
  expect(inView).toBeGreaterThan(100);
  expect(inView).toBeLessThan(VIEW_HEIGHT - 100);
});

test('back from another tab, the board has its scroll offset, and no card is on its way', async () => {
  await openBoard({ size: PHONE, stored: LONG_LISTS });
  fireEvent.scroll(scrollView(), { nativeEvent: { contentOffset: { y: 300 } } });
  const home = on('Task 6, Cleo');
  const hand = await hold({ x: home.x, y: home.y - 300 });
  await hand.move({ x: home.x, y: home.y - 150 });
  await press('Today', 'tab');
  ScrollView.prototype.scrollTo.mockClear();
  fireEvent.press(screen.getByRole('tab', { name: 'Routines' }));
  await pass(20);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300, animated: false });
  expect(on('Task 6, Cleo')).toEqual(home);
  expect(screen.queryByTestId('drop-mark')).toBeNull();
});

test('a board that was left in Edit has its cards in place in the first frame back', async () => {
  await openBoard({ stored: childrenWith(5, ['A', 'B']) });
  const home = on('B, Cleo');
  await press('Edit');
  await press('Today', 'tab');
  fireEvent.press(screen.getByRole('tab', { name: 'Routines' }));
  expect(on('B, Cleo')).toEqual(home);
  await pass();
});

test('a drop says what moved where, and Undo restores its place and its tick', async () => {
  await openBoard();
  await press('Wash, Cleo', 'checkbox');
  const [home, target] = [on('Wash, Cleo'), on('Eat, Dev')];
  await drag(home, { x: target.x, y: -11 });
  expect(screen.getByText('Moved “Wash” to 1st for Dev')).toBeOnTheScreen();
  expect(on('Wash, Dev')).toEqual(target);
  expect(ticked()).toEqual([]);

  await press('Undo');
  await pass(400);
  expect(shownTasks()).toEqual(AT_START);
  expect(on('Wash, Cleo')).toEqual(home);
  expect(ticked()).toEqual(['Wash, Cleo']);
});

test('a tap in Edit opens the task', async () => {
  await openBoard();
  await press('Edit');
  const hand = await hold(pointOn(screen.getByRole('button', { name: 'Edit Eat, Dev' })));
  await hand.up();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Eat');
});

test('a phone jumps to a child, whose first task is then under their pinned name', async () => {
  await openBoard({ size: PHONE, stored: LONG_LISTS });
  const firstPlace = on('Task 1, Cleo');
  await press('Go to Dev, 0 of 10');
  const [contentOffset] = ScrollView.prototype.scrollTo.mock.lastCall;
  fireEvent.scroll(scrollView(), { nativeEvent: { contentOffset } });
  await (await hold(firstPlace)).up();
  expect(ticked()).toEqual(['Task 1, Dev']);
  expect(screen.getByRole('button', { name: 'Go to Dev, 1 of 10' })).toBeOnTheScreen();
});

test('on a phone, a card held at the edge scrolls the board on to a sibling', async () => {
  await openBoard({ size: PHONE, stored: LONG_LISTS });
  const hand = await hold(on('Task 1, Cleo'));
  await hand.move({ x: 100, y: VIEW_HEIGHT });
  await pass(1000);
  await hand.move({ x: 100, y: 300 });
  await hand.up();
  expect(scrollTo.mock.lastCall[2]).toBeGreaterThan(800);
  expect(
    screen.getByText(/^Moved “Task 1” to .* for Dev. It is there twice now/),
  ).toBeOnTheScreen();
});

test('a board that is replaced under a held card stops scrolling', async () => {
  await openBoard({ size: PHONE, stored: LONG_LISTS });
  const hand = await hold(on('Task 1, Cleo'));
  await hand.move({ x: 100, y: VIEW_HEIGHT });
  await press('Evening', 'radio');
  scrollTo.mockClear();
  await pass();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('two children who double-tap together tick once each', async () => {
  await openBoard();
  const hand = newHand();
  for (const settleMs of [100, 400]) {
    await hand.down(on('Wash, Cleo'), on('Eat, Dev'));
    await hand.up({ settleMs });
  }
  expect(ticked()).toEqual(['Wash, Cleo', 'Eat, Dev']);
});

test('two fingers on one card tick it once', async () => {
  await openBoard();
  const hand = newHand();
  await hand.down(on('Wash, Cleo'), on('Wash, Cleo', 60));
  await hand.up();
  expect(ticked()).toEqual(['Wash, Cleo']);
});

test('of 200 tasks, a phone mounts fewer than 20', async () => {
  await openBoard({ size: PHONE, stored: childrenWith(2, numberedTitles(100)) });
  expect(shownTasks()).toContain('Task 8, Cleo');
  expect(cards().length).toBeLessThan(20);
});

test('the gesture reaches only worklets, apart from the calls that it sends to React', async () => {
  await openBoard();
  const plain = new Set();
  function visit(value, name) {
    if (typeof value !== 'function') return;
    if (!value.__workletHash) plain.add(name);
    for (const [inner, held] of Object.entries(value.__closure ?? {})) {
      // A worklet that is defined below its caller is missing from the caller's closure.
      expect([inner, held]).not.toEqual([inner, undefined]);
      visit(held, inner);
    }
  }
  for (const [name, handler] of Object.entries(gestureHandlers())) visit(handler, name);
  // Under Jest, Reanimated's own three are the browser's versions, which are not worklets.
  expect([...plain].sort()).toEqual([
    'onOutcome',
    'scheduleOnRN',
    'scrollRef',
    'scrollTo',
    'setLifted',
  ]);
});
