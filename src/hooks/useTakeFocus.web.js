import { useEffect, useRef, useState } from 'react';

/** A ref for a dialog: the keyboard focus moves into it, and back to its opener afterwards. */
export function useTakeFocus() {
  const ref = useRef(null);
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    if (!ref.current.contains(document.activeElement)) {
      ref.current.tabIndex = -1;
      ref.current.focus();
    }
    return () => opener?.focus({ preventScroll: true });
  }, [opener]);
  return ref;
}
