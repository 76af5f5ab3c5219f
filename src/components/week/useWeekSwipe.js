import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReducedMotion } from '../../hooks/useTheme';

const START_AFTER = 14;
const TURN_SHARE = 0.2;
/** A flick counts as far as it would carry on in this many seconds. */
const FLICK_SECONDS = 0.15;
const SETTLE = { duration: 180 };

/** The pages' `position`, which follows a sideways drag, and the `gesture` that drives it. */
export function useWeekSwipe(width, { startSwipe, endSwipe }) {
  const isStill = useReducedMotion();
  const position = useSharedValue(0);
  const target = useSharedValue(0);

  // After a swipe the pages are already on their way; after an arrow they jump.
  const showPage = useCallback(
    (page) => {
      if (target.get() === page) return;
      target.set(page);
      position.set(page);
    },
    [position, target],
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-swipe')
        .activeOffsetX([-START_AFTER, START_AFTER])
        .failOffsetY([-START_AFTER, START_AFTER])
        .onStart(() => scheduleOnRN(startSwipe))
        .onUpdate(({ translationX }) => {
          position.set(target.get() - Math.max(-1, Math.min(1, translationX / width)));
        })
        .onEnd(({ translationX, velocityX }, isComplete) => {
          const travel = (translationX + velocityX * FLICK_SECONDS) / width;
          const turn = isComplete && Math.abs(travel) > TURN_SHARE ? -Math.sign(travel) : 0;
          const next = target.get() + turn;
          target.set(next);
          position.set(isStill ? next : withTiming(next, SETTLE));
          scheduleOnRN(endSwipe, turn);
        }),
    [width, isStill, startSwipe, endSwipe, position, target],
  );

  return { position, gesture, showPage };
}
