import { startTransition, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layOut } from '../../domain/routines/boardLayout';
import { boardMetrics } from '../../domain/routines/boardMetrics';
import { useIsTablet } from '../../hooks/useTheme';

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

/** A length and its setter. A hidden view measures zero, which is ignored. */
function useLength(estimate) {
  const [measured, setMeasured] = useState(estimate);
  return [measured, (length) => length > 0 && setMeasured(length)];
}

/** The board's `layout`, and the handlers by which its scroll view is measured. */
export function useBoardLayout(columns, { isEditing, fills }) {
  const { fontScale, ...screen } = useWindowDimensions();
  const isTablet = useIsTablet();
  const [width, setWidth] = useLength(screen.width);
  const [viewHeight, setViewHeight] = useLength(screen.height);
  const columnCount = columns.length;

  const metrics = useMemo(
    () => boardMetrics({ width, fontScale, columnCount, isTablet, isEditing }),
    [width, fontScale, columnCount, isTablet, isEditing],
  );
  const layout = useMemo(() => {
    const order = columns.map(({ shown }) => shown.map(({ id }) => id));
    return layOut(order, metrics, { viewHeight, fills });
  }, [columns, metrics, viewHeight, fills]);

  return {
    layout,
    // The width is the content's, since a browser's scroll bar takes some of the view's.
    onContentSizeChange: setWidth,
    onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
  };
}
