// Feeds the touch rules on the UI thread. React hears only of a tap, a lift and a drop.
import { useCallback, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType, State } from 'react-native-gesture-handler';
import { scrollTo, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  isDragging,
  needsFrames,
  NO_TOUCHES,
  outcomeOf,
  touchesAfter,
} from '../../domain/routines/touches';
import { isKeyPress } from '../common/isKeyPress';

/**
 * iOS leaves the gesture unfinished after a cancelled touch, which can block every other control.
 * Android finishes it, and can crash if it is finished again.
 */
const MUST_FINISH_CANCELLED = Platform.OS === 'ios';

/**
 * The board's one gesture. It recognises nothing by itself, since the ready-made gestures and
 * Pressable all treat several fingers as one. It reports each finger to `onFinger`, a worklet that
 * returns whether the board is now being dragged.
 */
function boardGesture(onFinger) {
  const { MOUSE } = PointerType;
  const { ACTIVE } = State;

  const reporting = (type) => (event, manager) => {
    'worklet';
    // Space and Enter are the focused control's.
    if (isKeyPress(event)) return;
    let isDragged = false;
    for (const { id, x, y, absoluteX, absoluteY } of event.changedTouches) {
      const finger = { id, at: { x, y }, isMouse: event.pointerType === MOUSE };
      isDragged = onFinger(type, finger, { x: absoluteX, y: absoluteY });
    }
    // Being active cancels the press of any button, and so does ending without it.
    const isActive = event.state === ACTIVE;
    if (type === 'cancel') {
      if (MUST_FINISH_CANCELLED) manager.fail();
    } else if (type === 'up' && event.numberOfTouches === 0) {
      if (isActive) manager.end();
      else manager.fail();
    } else if (isDragged && !isActive) {
      manager.activate();
    }
  };

  return Gesture.Manual()
    .withTestId('board-touches')
    .onTouchesDown(reporting('down'))
    .onTouchesMove(reporting('move'))
    .onTouchesUp(reporting('up'))
    .onTouchesCancelled(reporting('cancel'));
}

function connect({ touches, isRunning, motion, scrollRef, onOutcome }) {
  const { scrolled, view, show } = motion;

  function send(event) {
    'worklet';
    const next = touchesAfter(touches.get(), event, view());
    touches.set(next);
    if (next.scrolled !== scrolled.get()) {
      scrolled.set(next.scrolled);
      scrollTo(scrollRef, 0, next.scrolled, false);
    }
    show(next);
  }

  function runFrames() {
    'worklet';
    if (isRunning.get() || !needsFrames(touches.get())) return;
    isRunning.set(true);
    let last = performance.now();
    function frame() {
      isRunning.set(needsFrames(touches.get()));
      if (!isRunning.get()) return;
      const now = performance.now();
      send({ type: 'frame', now, elapsed: now - last });
      last = now;
      requestAnimationFrame(frame);
    }
    requestAnimationFrame(frame);
  }

  return boardGesture((type, finger, inWindow) => {
    'worklet';
    const event = { ...finger, type, now: performance.now() };
    if (type === 'up') {
      send({ ...event, type: 'move' });
      const outcome = outcomeOf(touches.get(), event, view());
      if (outcome) scheduleOnRN(onOutcome, outcome, inWindow);
    }
    send(event);
    runFrames();
    return isDragging(touches.get());
  });
}

/**
 * The board's `gesture` and `onScroll`, and `stopFling`. `onOutcome` takes
 * each tap and drop, as `outcomeOf` gives it, and the finger's point in the window.
 */
export function useBoardTouches({ motion, scrollRef, onOutcome }) {
  const { scrolled } = motion;
  const touches = useSharedValue(NO_TOUCHES);
  const isRunning = useSharedValue(false);
  const gesture = useMemo(
    () => connect({ touches, isRunning, motion, scrollRef, onOutcome }),
    [touches, isRunning, motion, scrollRef, onOutcome],
  );
  // A board that is replaced or hidden under a finger never hears it lift.
  useEffect(() => () => touches.set(NO_TOUCHES), [touches]);

  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    // A scroll's last event can come after the tab was hidden, and then reports the top.
    if (layoutMeasurement?.height === 0) return;
    // The board's own scrolling comes back rounded to pixels.
    if (Math.abs(contentOffset.y - scrolled.get()) >= 1) scrolled.set(contentOffset.y);
  });

  const stopFling = useCallback(
    () =>
      touches.modify((current) => {
        'worklet';
        return { ...current, flingSpeed: 0 };
      }),
    [touches],
  );

  return { touches, gesture, onScroll, stopFling };
}
