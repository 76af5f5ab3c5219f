// Holding and dragging an event. The finger is followed on the UI thread. JavaScript finds what lies
// under it when it comes down, and hears of the lift and the drop.
import { useMemo, useRef, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector, useStore } from 'react-redux';
import { HOLD_MS } from '../../config/dragging';
import { changeOf, eventAfter, holdAt, isSameLanding, landingAt } from '../../domain/week/landing';
import { useBrowserDrag } from '../../hooks/useBrowserDrag';
import { selectOwners } from '../../redux/slices/calendar/calendarLinks';
import { moveRefusalOf } from '../../redux/slices/calendar/eventEditing';
import { selectSettings } from '../../redux/slices/settings/settings';
import { selectHoursHeight } from '../../redux/slices/week/weekSelectors';
import {
  dropSettled,
  eventDropped,
  selectDrops,
  selectShownWeek,
} from '../../redux/slices/week/weekSlice';
import { useRearrange } from '../calendar/useRearrange';
import { isKeyPress } from '../common/isKeyPress';
import { placedWeekOf } from './usePlacedWeek';

/** Further than this, a finger is swiping or scrolling, and a mouse is dragging. */
const SLACK = { finger: 10, mouse: 4 };

const NO_PRESS = { count: 0, stage: 'none' };

/**
 * `press` is the first finger down, whose `stage` goes from "waiting" to "lifted" or "none". `grip`
 * arrives from `onDown` if that finger is on an event, and `count` tells which press it is for.
 */
function dragGesture({ press, grip, finger, landing }, { onDown, onLift, onEnd }) {
  const { MOUSE } = PointerType;

  const pressedFingerIn = ({ changedTouches }) => {
    'worklet';
    return changedTouches.find(({ id }) => id === press.get().id);
  };

  function setStage(stage) {
    'worklet';
    press.set({ ...press.get(), stage });
  }

  function follow({ x, y }) {
    'worklet';
    finger.set({ x, y });
    const next = landingAt(grip.get(), { x, y });
    if (!isSameLanding(next, landing.get())) landing.set(next);
  }

  function lift(count, manager) {
    'worklet';
    const { stage, ...start } = press.get();
    if (stage !== 'waiting' || start.count !== count || grip.get()?.count !== count) return;
    setStage('lifted');
    follow(start);
    // An active gesture keeps the swipe, the scroll view and the card's own press from the finger.
    manager.activate();
    scheduleOnRN(onLift);
  }

  function end(finalLanding) {
    'worklet';
    if (press.get().stage === 'lifted') scheduleOnRN(onEnd, finalLanding);
    setStage('none');
  }

  return Gesture.Pan()
    .withTestId('event-drag')
    .manualActivation(true)
    .onTouchesDown((event, manager) => {
      'worklet';
      if (isKeyPress(event) || press.get().stage !== 'none') return;
      const [{ id, x, y }] = event.changedTouches;
      const count = press.get().count + 1;
      const isMouse = event.pointerType === MOUSE;
      press.set({ count, stage: 'waiting', id, x, y, isMouse });
      scheduleOnRN(onDown, { x, y }, count);
      if (!isMouse) setTimeout(() => lift(count, manager), HOLD_MS);
    })
    .onTouchesMove((event, manager) => {
      'worklet';
      const touch = pressedFingerIn(event);
      if (!touch) return;
      const { stage, count, x, y, isMouse } = press.get();
      const distance = Math.hypot(touch.x - x, touch.y - y);
      if (isMouse && distance > SLACK.mouse) lift(count, manager);
      if (press.get().stage === 'lifted') follow(touch);
      else if (stage === 'waiting' && distance > SLACK.finger) setStage('none');
    })
    .onTouchesUp((event) => {
      'worklet';
      const touch = pressedFingerIn(event);
      if (!touch) return;
      // A browser does not report the move by which a finger leaves the view.
      const isInside = press.get().stage === 'lifted' && landingAt(grip.get(), touch) !== null;
      end(isInside ? landing.get() : null);
    })
    .onTouchesCancelled((event) => {
      'worklet';
      if (pressedFingerIn(event)) end(null);
    })
    .onFinalize(() => {
      'worklet';
      end(null);
    });
}

/** Another finger, midnight or a turn of the tablet can take the week from under a lifted event. */
const isCurrent = (hold, state, view) =>
  hold?.view === view && hold.week === selectShownWeek(state);

/** JavaScript's side of the gesture. */
function dragListeners({ store, view, exactTop, grip, setLifted, rearrange, explainRefusal }) {
  let pressed = null;
  return {
    onDown(point, count) {
      const state = store.getState();
      const week = selectShownWeek(state);
      const found = holdAt(placedWeekOf(state, week, view).days, point, view, {
        scrolled: exactTop.current * view.minuteHeight,
        height: selectHoursHeight(state, week, view),
      });
      if (!found || selectDrops(state)[found.event.key]) return;
      pressed = { ...found, week, view };
      grip.set({ ...found.grip, count });
    },

    onLift() {
      if (pressed && moveRefusalOf(pressed.event)) {
        explainRefusal(pressed.event);
        pressed = null;
      }
      setLifted(pressed);
    },

    async onEnd(landing) {
      setLifted(null);
      const state = store.getState();
      const change = landing && isCurrent(pressed, state, view) ? changeOf(pressed, landing) : {};
      if (Object.keys(change).length === 0) return;
      const { event } = pressed;
      store.dispatch(eventDropped(eventAfter(event, change, selectOwners(state))));
      await rearrange(event, change, { asksFirst: selectSettings(state).hubMode });
      store.dispatch(dropSettled(event.key));
    },
  };
}

/**
 * The `gesture` and `ref` for the view around the hours, whose first minute on screen is in the ref
 * `exactTop`. While an event is lifted there is a `hold`, and `motion` has its finger and landing.
 */
export function useEventDrag(view, exactTop) {
  const store = useStore();
  const rearranging = useRearrange();
  const [lifted, setLifted] = useState(null);
  const hold = useSelector((state) => (isCurrent(lifted, state, view) ? lifted : null));
  const press = useSharedValue(NO_PRESS);
  const grip = useSharedValue(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const landing = useSharedValue(null);
  const ref = useRef(null);
  useBrowserDrag(ref, { isHeld: () => press.get().stage === 'lifted' });

  const gesture = useMemo(
    () =>
      dragGesture(
        { press, grip, finger, landing },
        dragListeners({ store, view, exactTop, grip, setLifted, ...rearranging }),
      ),
    [store, view, exactTop, rearranging, press, grip, finger, landing],
  );

  return { ref, gesture, hold, motion: { finger, landing } };
}
