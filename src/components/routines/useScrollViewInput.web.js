import { useEffect } from 'react';
import { isDragging } from '../../domain/routines/touches';
import { useBrowserDrag } from '../../hooks/useBrowserDrag';
import { listen } from '../../utils/listen';

/** Fingers belong to the board's gesture, so its view scrolls by itself only for a wheel or keys. */
export function useScrollViewInput({ touches, motion, scrollRef, layout }) {
  useBrowserDrag(scrollRef, {
    // After a swipe that it was not kept from, Chromium flings unseen and swallows the next click.
    isHeld: () => touches.get().fingers.length > 0,
    ownsPress: () =>
      isDragging(touches.get()) || touches.get().fingers.some(({ taskId }) => taskId),
  });
  useEffect(() => {
    const view = scrollRef.current;
    // Scrolling is reported a frame late.
    const pointerdown = () => motion.scrolled.set(view.scrollTop);
    return listen(view, { pointerdown }, { capture: true });
  }, [motion, scrollRef]);
  // The keyboard's focus must not come to rest under the pinned names.
  return { style: { touchAction: 'none', scrollPaddingTop: `${layout.metrics.headerHeight}px` } };
}
