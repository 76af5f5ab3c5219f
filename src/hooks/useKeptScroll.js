import { useLayoutEffect, useRef } from 'react';

/**
 * Props for a tab's ScrollView or FlatList, given its own `ref` and `onScroll` if it has them. iOS
 * destroys the native views of a hidden tab, so the offset is set again when the tab wakes.
 */
export function useKeptScroll({ ref: givenRef, onScroll } = {}) {
  const ownRef = useRef(null);
  const ref = givenRef ?? ownRef;
  const offset = useRef(null);
  const isAwake = useRef(false);

  useLayoutEffect(() => {
    isAwake.current = true;
    if (offset.current)
      ref.current?.getScrollResponder().scrollTo({ ...offset.current, animated: false });
    return () => void (isAwake.current = false);
  }, [ref]);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll(event) {
      const { x, y } = event.nativeEvent.contentOffset;
      // A scroll's last event can come after the tab was hidden, and then reports the top.
      if (isAwake.current) offset.current = { x, y };
      onScroll?.(event);
    },
  };
}
