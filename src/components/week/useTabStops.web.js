import { useEffect, useRef } from 'react';
import { afterPaint } from '../../utils/async';

/** A ref for a page, which the Tab key enters only while it is shown. A browser's `aria-hidden` does not see to that. */
export function useTabStops(isShown) {
  const ref = useRef(null);
  useEffect(() => {
    const page = ref.current;
    const [from, to] = isShown ? [-1, 0] : [0, -1];
    function apply() {
      const controls = page.querySelectorAll(`[tabindex="${from}"]:not([aria-hidden])`);
      for (const control of controls) control.tabIndex = to;
    }
    const cancel = afterPaint(apply);
    const observer = new MutationObserver(apply);
    observer.observe(page, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
    return () => {
      cancel();
      observer.disconnect();
    };
  }, [isShown]);
  return ref;
}
