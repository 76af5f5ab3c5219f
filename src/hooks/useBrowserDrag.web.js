import { useEffect, useEffectEvent } from 'react';
import { listen } from '../utils/listen';

/**
 * Keeps the browser from answering the touches of a drag gesture inside a view: the view does not
 * scroll while a card `isHeld()`, and no menu or click follows a press that the gesture
 * `ownsPress()` for. The gesture's detector needs `touchAction="pan-y"`.
 */
export function useBrowserDrag(viewRef, { isHeld, ownsPress = isHeld }) {
  const checkHeld = useEffectEvent(isHeld);
  const checkOwned = useEffectEvent(ownsPress);

  useEffect(() => {
    let wasOwned = false;
    const preventIf = (applies, event) => applies && event.cancelable && event.preventDefault();
    const listeners = {
      // Only the main mouse button presses.
      pointerdown: (event) => event.button > 0 && event.stopPropagation(),
      // `touch-action` is settled when a finger lands, so it cannot stop scrolling for a held card.
      touchmove: (event) => preventIf(checkHeld(), event),
      contextmenu: (event) => preventIf(checkOwned(), event),
      pointerup() {
        wasOwned = checkOwned();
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
