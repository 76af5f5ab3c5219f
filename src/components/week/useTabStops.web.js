import { useDeferredValue, useEffect, useRef } from 'react';

/** A ref for a page, which the Tab key enters only while it is shown. A browser's `aria-hidden` does not see to that. */
export function useTabStops(isShown) {
  const ref = useRef(null);
  const isOpen = useDeferredValue(isShown);
  useEffect(() => {
    const page = ref.current;
    const [from, to] = isOpen ? [-1, 0] : [0, -1];
    function apply() {
      const controls = page.querySelectorAll(`[tabindex="${from}"]:not([aria-hidden])`);
      for (const control of controls) control.tabIndex = to;
    }
    apply();
    const observer = new MutationObserver(apply);
    observer.observe(page, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
    return () => observer.disconnect();
  }, [isOpen]);
  return ref;
}
