import { useEffect, useEffectEvent } from 'react';
import { listen } from '../utils/listen';

/**
 * Keeps the browser from answering the touches of a drag gesture inside a view: the view does not
 * scroll while a card `isHeld()`, and no menu or click follows a press that the gesture
 * `ownsPress()` for. A view that the browser scrolls needs `touchAction="pan-y"` on the detector.
 */
export function useBrowserDrag(viewRef, { isHeld, ownsPress = isHeld }) {
  const checkHeld = useEffectEvent(isHeld);
  const checkOwned = useEffectEvent(ownsPress);

  useEffect(() => {
    let wasOwned = false;
    const pressedHere = new Set();
    const preventIf = (applies, event) => applies && event.cancelable && event.preventDefault();
    const listeners = {
      pointerdown(event) {
        pressedHere.add(event.pointerId);
        // Only the main mouse button presses.
        if (event.button > 0) event.stopPropagation();
      },
      pointercancel: (event) => pressedHere.delete(event.pointerId),
      // `touch-action` is settled when a finger lands, so it cannot stop scrolling for a held card.
      touchmove: (event) => preventIf(checkHeld(), event),
      contextmenu: (event) => preventIf(checkOwned(), event),
      pointerup(event) {
        // A press that began before this view was drawn was meant for something else.
        wasOwned = !pressedHere.delete(event.pointerId) || checkOwned();
      },
      touchend: (event) => preventIf(wasOwned, event),
      click(event) {
        const isByKey = event.detail === 0;
        if (wasOwned && !isByKey) event.stopPropagation();
      },
    };
    return listen(viewRef.current, listeners, { capture: true, passive: false });
  }, [viewRef]);
}
