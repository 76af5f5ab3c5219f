import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A ref for a dialog: the screen reader's focus moves to it. */
export function useTakeFocus() {
  const ref = useRef(null);
  useEffect(() => {
    if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, []);
  return ref;
}
