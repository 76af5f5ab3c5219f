// Random fingers on the real board. What each should do is judged from what was drawn under it.
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { StyleSheet } from 'react-native';
import { scrollTo } from 'react-native-reanimated';
import { pass } from '../../../test/app';
import { disk } from '../../../test/disk';
import { storedTasks } from '../../../test/routines';
import { cards, motionOf, newHand, openBoard } from '../../../test/routinesBoard';
import { TOAST_MS } from '../../config/messages';

// Reanimated's own `scrollTo` only warns under Jest.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
}));

const routineTasks = [
  ...storedTasks('cleo', [...'ABCDEFGH']),
  ...storedTasks('dev', [...'IJKL']),
  ...storedTasks('cleo', [...'MNOPQRST'], { section: 'evening' }),
  ...storedTasks('dev', [...'UVWX'], { section: 'evening' }),
];

const isEvening = () => new Date().getHours() >= 14;
const titleOf = (taskId) => taskId.at(-1);
const tickedTitles = () => disk.records('routineCompletions').map(({ taskId }) => titleOf(taskId));

/** Each task's section and owner, in the order of the columns. */
const placesWithout = (carried) =>
  disk
    .records('routineTasks')
    .filter(({ title }) => title !== carried)
    .sort((a, b) => a.sortIndex - b.sortIndex)
    .map(({ section, ownerId, title }) => `${section} ${ownerId} ${title}`)
    .sort((a, b) => a.slice(0, -1).localeCompare(b.slice(0, -1)));

/** The cards that are drawn at a point of the view, each with the point's distance from its edge. */
function drawnAt({ x, y }, scrolled) {
  return cards().flatMap((card) => {
    const [{ translateX }, { translateY }] = motionOf(card).transform;
    const { width, height } = StyleSheet.flatten(card.props.style);
    const [left, top] = [x - translateX, y + scrolled - translateY];
    const inset = Math.min(left, top, width - left, height - top);
    return inset >= 0 ? { title: card.props.accessibilityLabel[0], inset } : [];
  });
}

async function play({ secondsToTwo, fingerCount, steps }, seen) {
  disk.reset();
  const now = new Date('2027-06-15T14:00').getTime() - secondsToTwo * 1000;
  await openBoard({ now, stored: { routineTasks } });
  const hand = newHand();
  const fingers = [];
  const taps = [];
  let scrolled = 0;
  let wasEvening = false;
  scrollTo.mockImplementation((ref, x, y) => (scrolled = y));

  async function wait(ms) {
    await pass(ms);
    if (isEvening() !== wasEvening) [scrolled, wasEvening] = [0, true];
  }

  async function land({ intent, x, y }) {
    const before = scrolled;
    await wait(20);
    const under = drawnAt({ x, y }, scrolled);
    const finger = { intent, x, y, under, isEvening: isEvening(), downAt: Date.now() };
    const isStop = scrolled !== before;
    return { ...finger, isStop, id: await hand.down({ x, y }) };
  }

  async function move(finger, { to, wobble }) {
    const { id, intent, x, y } = finger;
    if (intent === 'rest') return wait(2100);
    if (intent === 'tap') return hand.move({ x: x + wobble, y: y - wobble }, id);
    if (intent === 'drag') {
      await wait(400);
      return hand.move({ x: x < 390 ? x + 390 : x - 390, y: to }, id);
    }
    for (const share of [1, 2, 3]) await hand.move({ x, y: y + share * (to < y ? -30 : 30) }, id);
  }

  /** Returns the task that must be ticked, null if none must, or undefined where either is right. */
  function meantBy({ intent, under, isStop, downAt, x, y, ...finger }) {
    const isPress = intent === 'tap' && Date.now() - downAt <= 2000;
    if (!isPress || under.length === 0 || finger.isEvening !== isEvening()) return null;
    const isSecond = taps.some(
      (tap) =>
        Date.now() - tap.at <= 350 &&
        (tap.title === under[0].title || Math.hypot(tap.x - x, tap.y - y) < 50),
    );
    const mayHaveSlipped = under[0].inset < 8;
    return isStop || isSecond || mayHaveSlipped || under.length > 1 ? undefined : under[0].title;
  }

  async function lift(finger) {
    const [ticks, places] = [tickedTitles(), finger.under.map(({ title }) => placesWithout(title))];
    const [allPlaces, meant, at] = [placesWithout(), meantBy(finger), Date.now()];
    await hand.up({ id: finger.id, settleMs: 0 });
    const after = tickedTitles();
    const toggled = [...ticks, ...after].filter(
      (one) => ticks.includes(one) !== after.includes(one),
    );

    if (String(placesWithout()) !== String(allPlaces)) {
      expect(finger.intent).toBe('drag');
      const carried = finger.under.find(
        ({ title }, index) => String(placesWithout(title)) === String(places[index]),
      );
      expect(toggled.filter((title) => title !== carried.title)).toEqual([]);
      seen.drops++;
    } else if (meant === undefined) {
      expect(finger.under.map(({ title }) => title)).toEqual(expect.arrayContaining(toggled));
    } else {
      expect(toggled).toEqual(meant ? [meant] : []);
      if (meant) seen.ticks++;
    }
    if (finger.intent === 'tap' && toggled.length > 0)
      taps.push({ ...finger, title: toggled[0], at });
  }

  for (const step of steps) {
    const slot = step.slot % fingerCount;
    const finger = fingers[slot];
    const before = [tickedTitles(), placesWithout()];
    const expectNoChange = () => expect([tickedTitles(), placesWithout()]).toEqual(before);
    await wait(step.pause);
    if (!finger) {
      fingers[slot] = await land(step);
      // A finger that keeps still before it scrolls has lifted a card instead.
      if (step.intent === 'scroll') await move(fingers[slot], step);
    } else if (!finger.hasMoved && ['drag', 'rest'].includes(finger.intent)) {
      await move(finger, step);
      finger.hasMoved = true;
    } else {
      if (finger.intent === 'tap') await move(finger, step);
      expectNoChange();
      await lift(finger);
      fingers[slot] = null;
      continue;
    }
    expectNoChange();
    seen.scrolls += Number(scrolled > 0);
  }
  seen.evenings += Number(isEvening());
  screen.unmount();
}

const step = fc.record({
  slot: fc.nat(11),
  intent: fc.constantFrom('tap', 'tap', 'tap', 'tap', 'drag', 'drag', 'scroll', 'rest'),
  x: fc.constantFrom(100, 300, 490, 690),
  y: fc.integer({ min: 130, max: 480 }),
  to: fc.integer({ min: 150, max: 480 }),
  wobble: fc.integer({ min: -7, max: 7 }),
  pause: fc.oneof(
    { weight: 24, arbitrary: fc.constantFrom(0, 40, 150) },
    { weight: 1, arbitrary: fc.constant(TOAST_MS) },
  ),
});

test('whatever the hands do, ticks are of the tasks under taps, and only carried tasks move', async () => {
  const seen = { ticks: 0, drops: 0, scrolls: 0, evenings: 0 };
  const run = fc.record({
    secondsToTwo: fc.integer({ min: 2, max: 20 }),
    fingerCount: fc.integer({ min: 2, max: 4 }),
    steps: fc.array(step, { minLength: 60, maxLength: 60 }),
  });
  await fc.assert(
    fc.asyncProperty(run, (options) => play(options, seen)),
    { seed: 15062027, numRuns: 5, unbiased: true, endOnFailure: true },
  );
  expect(seen.ticks).toBeGreaterThan(10);
  expect(Math.min(seen.drops, seen.scrolls, seen.evenings)).toBeGreaterThan(1);
}, 120_000);
