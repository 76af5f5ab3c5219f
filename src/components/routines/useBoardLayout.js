import { startTransition, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layOut, sparePerCard } from '../../domain/routines/boardLayout';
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

/** The `size` of the board's scroll view, and the handlers for `measuring` it. */
export function useBoardSize() {
  const screen = useWindowDimensions();
  const [width, setWidth] = useLength(screen.width);
  const [viewHeight, setViewHeight] = useLength(screen.height);
  return {
    size: { width, viewHeight, isUpright: screen.height > screen.width },
    measuring: {
      // The width is the content's, since a browser's scroll bar takes some of the view's.
      onContentSizeChange: setWidth,
      onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
    },
  };
}

/** The layout of these columns. On an upright tablet the cards grow into the room that is left. */
export function useBoardLayout(columns, { width, viewHeight, isUpright, isEditing, hintHeight }) {
  const { fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const columnCount = columns.length;
  const order = useMemo(() => columns.map(({ shown }) => shown.map(({ id }) => id)), [columns]);

  // The metrics keep their identity while no size changes, so that a move redraws few cards.
  const options = useMemo(
    () => ({ width, fontScale, columnCount, isTablet, isEditing }),
    [width, fontScale, columnCount, isTablet, isEditing],
  );
  const usual = layOut(order, boardMetrics(options), { viewHeight, hintHeight });
  const { growth } = boardMetrics(options, isTablet && isUpright ? sparePerCard(usual) : 0);
  const metrics = useMemo(() => boardMetrics(options, growth), [options, growth]);
  return useMemo(
    () => layOut(order, metrics, { viewHeight, hintHeight }),
    [order, metrics, viewHeight, hintHeight],
  );
}
