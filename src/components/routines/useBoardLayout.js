import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { layOut } from '../../domain/routines/boardLayout';
import { boardMetrics } from '../../domain/routines/boardMetrics';
import { useIsTablet } from '../../hooks/useTheme';

/** One measure of a view, and its `onLayout`. A hidden view measures zero, which is ignored. */
function useMeasure(name, estimate) {
  const [measured, setMeasured] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) => {
    if (layout[name] > 0) setMeasured(layout[name]);
  };
  return [measured ?? estimate, onLayout];
}

/** The board's sizes and resting layout. With `fills`, one row of columns takes the whole height. */
export function useBoardLayout(columns, isEditing, fills) {
  const { fontScale, ...window } = useWindowDimensions();
  const isTablet = useIsTablet();
  // The width is the board's own, since a browser's scroll bar takes some of the view's.
  const [width, onBoardLayout] = useMeasure('width', window.width);
  const [height, onViewLayout] = useMeasure('height', window.height);
  const columnCount = columns.length;

  const metrics = useMemo(
    () => boardMetrics({ width, height, fontScale, columnCount, isTablet, isEditing, fills }),
    [width, height, fontScale, columnCount, isTablet, isEditing, fills],
  );
  const order = useMemo(() => columns.map(({ tasks }) => tasks.map(({ id }) => id)), [columns]);
  const layout = useMemo(() => layOut(order, metrics), [order, metrics]);

  return { metrics, order, layout, onBoardLayout, onViewLayout };
}
