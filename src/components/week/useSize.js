import { useLayoutEffect, useReducer, useRef } from 'react';
import { isSame } from '../../utils/collections';

function measured(size, box) {
  // A hidden tab can measure as nothing.
  if (!box?.width) return size;
  const next = { width: Math.round(box.width), height: Math.round(box.height) };
  return isSame(size, next) ? size : next;
}

/** The `size` of the view that takes `ref` and `onLayout`. It is first read before the view is painted. */
export function useSize() {
  const ref = useRef(null);
  const [size, measure] = useReducer(measured, null);
  useLayoutEffect(() => measure(ref.current.getBoundingClientRect?.()), []);
  return { size, ref, onLayout: ({ nativeEvent }) => measure(nativeEvent.layout) };
}
