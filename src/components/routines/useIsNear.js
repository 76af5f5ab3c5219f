import { startTransition, useCallback, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A board with no more tasks than this is drawn whole. */
const FEW_TASKS = 45;

/** The drawn part of a longer one moves in steps of this many points, and reaches one further. */
const STEP = 300;

/** Whether a card at a spot is near enough to what is `scrolled` into view to be drawn. */
export function useIsNear(scrolled, { order, metrics, viewHeight }) {
  const isWhole = order.flat().length <= FEW_TASKS;
  const [steps, setSteps] = useState(0);
  const moveTo = useCallback((next) => startTransition(() => setSteps(next)), []);

  useAnimatedReaction(
    () => (isWhole ? 0 : Math.round(scrolled.get() / STEP)),
    (next, previous) => {
      if (next !== (previous ?? 0)) scheduleOnRN(moveTo, next);
    },
  );

  return ({ y }) =>
    isWhole || (y + metrics.pitch > (steps - 1) * STEP && y < (steps + 1) * STEP + viewHeight);
}
