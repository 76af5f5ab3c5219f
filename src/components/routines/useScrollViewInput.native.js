import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Fingers belong to the board's gesture, so its view scrolls by itself only for a screen reader. */
export function useScrollViewInput() {
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
    const listener = AccessibilityInfo.addEventListener('screenReaderChanged', setHasScreenReader);
    return () => listener.remove();
  }, []);
  return { scrollEnabled: hasScreenReader };
}
