import { useEffect, useRef } from 'react';
import { afterPaint } from '../../utils/afterPaint';

/**
 * A ref for a page, whose buttons the Tab key reaches only while it is shown. Making the page
 * `inert` would do the same, but restyles every block in it on each turn.
 */
export function usePageReach(isShown) {
  const ref = useRef(null);
  useEffect(() => {
    const page = ref.current;
    const tabIndex = isShown ? 0 : -1;
    const apply = () => {
      for (const button of page.querySelectorAll(`button:not([tabindex="${tabIndex}"])`))
        button.tabIndex = tabIndex;
    };
    const cancel = afterPaint(apply);
    const observer = new MutationObserver(apply);
    if (!isShown) observer.observe(page, { childList: true, subtree: true });
    return () => {
      cancel();
      observer.disconnect();
    };
  }, [isShown]);
  return ref;
}
