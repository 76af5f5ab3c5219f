// The drag runs on the UI thread. React hears of it when a card is lifted and when it is let go.
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clamp, layOut, withTaskAt } from '../../domain/routines/boardLayout';
import {
  hasMoved,
  heldSpot,
  holdAt,
  landingSlot,
  movedTo,
  scrollSpeed,
} from '../../domain/routines/hold';
import { useReducedMotion } from '../../hooks/useTheme';
import { holdGesture } from './holdGesture';
import { useBrowserTouches } from './useBrowserTouches';

/** After a stall the list scrolls on from where it was, and does not leap. */
const LONGEST_FRAME_MS = 48;

function toShow(order, metrics, glides) {
  'worklet';
  const { pitch: margin, viewHeight } = metrics;
  return { ...layOut(order, metrics), glides, margin, viewHeight };
}

/** `onTap(id)` answers a hold that never moved, and `onDrop(id, slot)` one that found a new slot. */
export function useBoardDrag({ order, metrics, height, onTap, onDrop }) {
  const glides = !useReducedMotion();
  const scrollRef = useAnimatedRef();
  const boardRef = useRef(null);
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.y));
  const shown = useSharedValue(() => toShow(order, metrics, false));
  const touched = useSharedValue(null);
  const hold = useSharedValue(null);
  const inHand = useSharedValue(null);
  const landing = useSharedValue({ column: 0, index: 0 });
  const [lifted, setLifted] = useState({ id: null, isHeld: false });

  const letGo = useCallback(
    (id, outcome) => {
      setLifted({ id, isHeld: false });
      if (outcome === 'tap') onTap(id);
      else if (outcome) onDrop(id, outcome);
    },
    [onDrop, onTap],
  );

  const follow = useCallback(
    (held) => {
      'worklet';
      inHand.set(heldSpot(held, scrolled.get()));
      const slot = landingSlot(held, scrolled.get(), order, metrics);
      if (slot.column === landing.get().column && slot.index === landing.get().index) return;
      landing.set(slot);
      shown.set(toShow(withTaskAt(order, held.id, slot), metrics, glides));
    },
    [glides, inHand, landing, metrics, order, scrolled, shown],
  );

  const onMove = useCallback(
    (touch) => {
      'worklet';
      if (!hold.get()) return;
      hold.set(movedTo(hold.get(), touch));
      follow(hold.get());
    },
    [follow, hold],
  );

  const gesture = useMemo(
    () =>
      holdGesture({
        findHold(touch) {
          'worklet';
          return holdAt(touch, scrolled.get(), order, metrics);
        },
        onTouch(found) {
          'worklet';
          touched.set(found);
        },
        onLift(touch) {
          'worklet';
          if (!touched.get()) return;
          const held = movedTo(touched.get(), touch);
          hold.set(held);
          landing.set(held.home);
          follow(held);
          scheduleOnRN(setLifted, { id: held.id, isHeld: true });
        },
        onMove,
        onRelease(touch, isLetGo) {
          'worklet';
          const held = hold.get();
          if (!held) return;
          hold.set(null);
          if (!isLetGo) shown.set(toShow(order, metrics, glides));
          const outcome = hasMoved(held) ? landing.get() : 'tap';
          scheduleOnRN(letGo, held.id, isLetGo ? outcome : null);
        },
      }),
    [follow, glides, hold, landing, letGo, metrics, onMove, order, scrolled, shown, touched],
  );

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    const held = hold.get();
    if (!held) return;
    const elapsed = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    const step = Math.round(scrollSpeed(held, metrics.viewHeight) * elapsed);
    const end = Math.max(scrolled.get(), height - metrics.viewHeight);
    const offset = clamp(scrolled.get() + step, 0, end);
    if (offset !== scrolled.get()) {
      scrolled.set(offset);
      scrollTo(scrollRef, 0, offset, false);
    }
    // A mouse wheel scrolls too, with no event from the gesture.
    if (heldSpot(held, offset).y !== inHand.get().y) follow(held);
  }, false);

  useEffect(() => edgeScrolling.setActive(lifted.isHeld), [edgeScrolling, lifted.isHeld]);

  // A board that changes under the finger ends the drag. New sizes apply at once, with no glide.
  const lastMetrics = useRef(metrics);
  useLayoutEffect(() => {
    const next = toShow(order, metrics, glides && lastMetrics.current === metrics);
    lastMetrics.current = metrics;
    shown.set(next);
    scheduleOnUI(() => {
      'worklet';
      const held = hold.get();
      touched.set(null);
      hold.set(null);
      if (held) scheduleOnRN(setLifted, { id: held.id, isHeld: false });
    });
  }, [glides, hold, metrics, order, shown, touched]);

  useBrowserTouches({ boardRef, hold, isHeld: lifted.isHeld, onMove });

  const motion = useMemo(
    () => ({ shown, inHand, landing, scrolled }),
    [inHand, landing, scrolled, shown],
  );
  return { scrollRef, boardRef, onScroll, gesture, motion, lifted };
}
