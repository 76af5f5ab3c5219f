import { useLayoutEffect, useRef } from 'react';

/**
 * Props for a tab's ScrollView or FlatList, given its own `ref` and `onScroll` if it has them. iOS
 * destroys the native views of a hidden tab, so the offset is set again when the tab wakes.
 */
export function useKeptScroll({ ref: givenRef, onScroll } = {}) {
  const ownRef = useRef(null);
  const ref = givenRef ?? ownRef;
  const offset = useRef(null);

  useLayoutEffect(() => {
    if (!offset.current) return;
    ref.current?.getScrollResponder().scrollTo({ ...offset.current, animated: false });
  }, [ref]);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll(event) {
      const { x, y } = event.nativeEvent.contentOffset;
      offset.current = { x, y };
      onScroll?.(event);
    },
  };
}
