// Feeds the touch rules on the UI thread. React hears only of a tap, a lift and a drop.
import { useEffect, useMemo } from 'react';
import { Gesture, PointerType, State } from 'react-native-gesture-handler';
import { scrollTo, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { scrolledByEdge } from '../../domain/routines/carrying';
import { holderOf, NO_TOUCHES, outcomeOf, touchesAfter } from '../../domain/routines/touches';

/** After a stall the board scrolls on from where it was, and does not leap. */
const LONGEST_FRAME_MS = 48;
const PRESS_CHECK_MS = 60;

/**
 * The board's one gesture. It recognises nothing by itself, since the ready-made gestures and
 * Pressable all treat several fingers as one. It reports each finger to these worklets.
 */
function boardGesture({ onDown, onMove, onLetGo, onCancel }) {
  const { KEY, MOUSE } = PointerType;
  const { ACTIVE } = State;

  const eachFinger = (report) => (event, manager) => {
    'worklet';
    // A browser's Space and Enter arrive as touches too. They are the focused control's.
    if (event.pointerType === KEY) return;
    for (const { id, x, y, absoluteX, absoluteY } of event.changedTouches) {
      const inWindow = { x: absoluteX, y: absoluteY };
      report({ id, at: { x, y }, inWindow, isMouse: event.pointerType === MOUSE }, manager);
    }
  };
  const letEachGo = eachFinger(onLetGo);

  return Gesture.Manual()
    .withTestId('board-touches')
    .onTouchesDown(eachFinger(onDown))
    .onTouchesMove(eachFinger(onMove))
    .onTouchesCancelled(eachFinger(onCancel))
    .onTouchesUp((event, manager) => {
      'worklet';
      letEachGo(event, manager);
      if (event.numberOfTouches > 0) return;
      // To end without being active would cancel the press of a button on the board.
      if (event.state === ACTIVE) manager.end();
      else manager.fail();
    });
}

function connect({ touches, isWatching, motion, scrollRef, onOutcome }) {
  const { board, scrolled, show } = motion;

  function view() {
    'worklet';
    return { layout: board.get(), scrolled: scrolled.get() };
  }

  function send(type, finger) {
    'worklet';
    touches.set(touchesAfter(touches.get(), { ...finger, type, now: performance.now() }, view()));
    show(touches.get(), view());
  }

  function scrollAtEdge(elapsed) {
    'worklet';
    const holder = holderOf(touches.get());
    if (!holder) return;
    const offset = scrolledByEdge(holder, view(), Math.min(elapsed, LONGEST_FRAME_MS));
    if (offset === scrolled.get()) return;
    scrolled.set(offset);
    scrollTo(scrollRef, 0, offset, false);
  }

  /** Tells the rules that time passes while a finger is on a card: each frame, once it is held. */
  function watchTime(manager) {
    'worklet';
    if (isWatching.get()) return;
    isWatching.set(true);
    let last = { now: performance.now() };
    function check() {
      const now = performance.now();
      // Scrolling comes first, or the card in hand would trail the finger by a frame.
      scrollAtEdge(now - last.now);
      send('time');
      const holder = holderOf(touches.get());
      // An active gesture keeps the scroll view from taking the fingers.
      if (holder && !last.holder) manager.activate();
      last = { now, holder };
      isWatching.set(touches.get().fingers.length > 0);
      if (holder) requestAnimationFrame(check);
      else if (isWatching.get()) setTimeout(check, PRESS_CHECK_MS);
    }
    setTimeout(check, PRESS_CHECK_MS);
  }

  const gesture = boardGesture({
    onDown(finger, manager) {
      'worklet';
      send('down', finger);
      watchTime(manager);
    },
    onMove(finger) {
      'worklet';
      send('move', finger);
    },
    onLetGo(finger) {
      'worklet';
      send('move', finger);
      const outcome = outcomeOf(touches.get(), finger.id, view());
      if (outcome) scheduleOnRN(onOutcome, outcome, finger.inWindow);
      send('end', finger);
    },
    onCancel(finger) {
      'worklet';
      send('end', finger);
    },
  });

  function noteScroll({ contentOffset }) {
    'worklet';
    // The board's own scrolling is known already, and a browser reports its last offset twice.
    if (Math.abs(contentOffset.y - scrolled.get()) < 1) return;
    scrolled.set(contentOffset.y);
    send('scroll');
  }

  return { gesture, noteScroll };
}

/**
 * The board's `gesture` and `onScroll`. `onOutcome` takes each tap and drop, as `outcomeOf` gives
 * it, and the finger's point in the window.
 */
export function useBoardTouches({ motion, scrollRef, onOutcome }) {
  const touches = useSharedValue(NO_TOUCHES);
  const isWatching = useSharedValue(false);
  const { gesture, noteScroll } = useMemo(
    () => connect({ touches, isWatching, motion, scrollRef, onOutcome }),
    [touches, isWatching, motion, scrollRef, onOutcome],
  );
  // A board that is replaced under a finger never hears it lift.
  useEffect(() => () => touches.set(NO_TOUCHES), [touches]);
  return { touches, gesture, onScroll: useAnimatedScrollHandler(noteScroll) };
}
