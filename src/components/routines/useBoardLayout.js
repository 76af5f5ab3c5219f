import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { layOut } from '../../domain/routines/boardLayout';
import { boardMetrics } from '../../domain/routines/boardMetrics';
import { useIsTablet } from '../../hooks/useTheme';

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
