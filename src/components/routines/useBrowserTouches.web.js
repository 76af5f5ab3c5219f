import { useEffect } from 'react';
import { holderOf } from '../../domain/routines/touches';
import { useBrowserDrag } from '../../hooks/useBrowserDrag';
import { listen } from '../../utils/listen';

/** What a phone does by itself and a browser must be told. */
export function useBrowserTouches({ touches, motion, scrollRef, layout }) {
  const { headerHeight } = layout.metrics;
  useBrowserDrag(scrollRef, {
    isHeld: () => holderOf(touches.get()),
    ownsPress: () => touches.get().fingers.length > 0,
  });
  useEffect(() => {
    const view = scrollRef.current;
    // The keyboard's focus must not come to rest under the pinned names.
    view.style.scrollPaddingTop = `${headerHeight}px`;
    // Scrolling is reported a frame late.
    const pointerdown = () => motion.scrolled.set(view.scrollTop);
    return listen(view, { pointerdown }, { capture: true });
  }, [motion, scrollRef, headerHeight]);
}
