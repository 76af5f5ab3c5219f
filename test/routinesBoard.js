// The routine board under Jest, and fingers that report to it as each platform's gesture handler does.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { openApp, pass, press } from './app';
import { isIos } from './device';
import { storedTasks } from './routines';

export const routineTasks = [
  ...storedTasks('cleo', ['Wash', 'Dress']),
  ...storedTasks('dev', ['Eat']),
];
export const AT_START = ['Wash, Cleo', 'Dress, Cleo', 'Eat, Dev'];
export const VIEW_HEIGHT = 600;

export const scrollView = () => screen.getByTestId('routine-board');
export const task = (name) => screen.getByRole('checkbox', { name });
export const cards = () => screen.queryAllByTestId('routine-task');
export const shownTasks = () => cards().map(({ props }) => props.accessibilityLabel);
export const gestureHandlers = () => getByGestureTestId('board-touches').handlers;

export async function openBoard({ stored, ...options } = {}) {
  await openApp({ stored: { routineTasks, ...stored }, ...options });
  await press('Routines', 'tab');
  const layout = { width: Dimensions.get('window').width, height: VIEW_HEIGHT };
  fireEvent(scrollView(), 'layout', { nativeEvent: { layout } });
  await pass();
}

/** The animated style of the card that holds a control. */
export function motionOf(control) {
  let view = control;
  while (!view.props.jestAnimatedStyle) view = view.parent;
  return getAnimatedStyle(view);
}

/** A point on a card, found by where the board has put it. */
export function pointOn(control, right = 0, down = 0) {
  const [{ translateX }, { translateY }] = motionOf(control).transform;
  return { x: translateX + 40 + right, y: translateY + 30 + down };
}

/** The components and views that are drawn again while `run` runs. */
export async function redrawnBy(run) {
  const all = () => screen.UNSAFE_root.findAll(() => true);
  const before = new Set(all().map(({ props }) => props));
  await run();
  return all().filter(({ props }) => !before.has(props));
}

const inWindow = (touch) => ({ ...touch, absoluteX: touch.x, absoluteY: touch.y + 70 });

/** Fingers are numbered in the order in which they land. `calls` lists what the gesture asked for. */
export function newHand({ pointerType = PointerType.TOUCH } = {}) {
  const fingers = new Map();
  const calls = [];
  let count = 0;
  let state = State.BEGAN;
  const call = (name, next) => () => {
    calls.push(name);
    state = next;
  };
  const manager = {
    activate: call('activate', State.ACTIVE),
    end: call('end', State.BEGAN),
    fail: call('fail', State.BEGAN),
  };

  function send(handler, touches, fields) {
    const event = { state, pointerType, numberOfTouches: fingers.size, ...fields };
    gestureHandlers()[handler]({ ...event, changedTouches: touches.map(inWindow) }, manager);
  }

  /** iOS reports the fingers of one instant together, Android one by one. */
  async function report(handler, touches, change) {
    await act(async () => {
      for (const changedTouches of isIos ? [touches] : touches.map((touch) => [touch])) {
        changedTouches.forEach(change);
        send(handler, changedTouches);
      }
    });
    await pass(20);
  }
  const track = (touch) => fingers.set(touch.id, touch);
  const forget = ({ id }) => fingers.delete(id);

  return {
    calls,
    async down(...points) {
      await report(
        'onTouchesDown',
        points.map((point) => ({ ...point, id: count++ })),
        track,
      );
      return count - 1;
    },
    move: (point, id = count - 1) => report('onTouchesMove', [{ ...point, id }], track),
    /** Lifts one finger, or all. */
    async up({ id, settleMs = 400 } = {}) {
      const lifted = [...fingers.values()].filter((touch) => touch.id === (id ?? touch.id));
      await report('onTouchesUp', lifted, forget);
      await pass(settleMs);
    },
    /** Both cancel all fingers in one event. iOS still counts them, and Android ends the gesture. */
    async cancel() {
      const cancelled = [...fingers.values()];
      fingers.clear();
      const fields = isIos ? { numberOfTouches: cancelled.length } : {};
      await act(async () => send('onTouchesCancelled', cancelled, fields));
      if (!isIos) state = State.BEGAN;
      await pass(400);
    },
  };
}
