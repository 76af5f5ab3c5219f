// What a phone does by itself and a browser must be told.
import { useEffect } from 'react';
import { holderOf } from '../../domain/routines/touches';
import { listen } from '../../utils/listen';

function guardTouches(view, touches, scrolled) {
  let wasOnCard = false;
  const isOnCard = () => touches.get().fingers.length > 0;
  const preventIf = (applies) => (event) => applies() && event.cancelable && event.preventDefault();
  const listeners = {
    pointerdown(event) {
      // Scrolling is reported a frame late, and only the main mouse button presses.
      scrolled.set(view.scrollTop);
      if (event.button > 0) event.stopPropagation();
    },
    // `touch-action` is settled when a finger lands, so it cannot stop scrolling for a held card.
    touchmove: preventIf(() => holderOf(touches.get())),
    contextmenu: preventIf(isOnCard),
    // The gesture has answered a press on a card. The click that follows would answer it again.
    pointerup() {
      wasOnCard = isOnCard();
    },
    touchend: preventIf(() => wasOnCard),
    click(event) {
      const isByKey = event.detail === 0;
      if (wasOnCard && !isByKey) event.stopPropagation();
    },
  };
  return listen(view, listeners, { capture: true, passive: false });
}

export function useBrowserTouches({ touches, motion, scrollRef, layout }) {
  const { headerHeight } = layout.metrics;
  useEffect(() => {
    const view = scrollRef.current.getScrollableNode();
    // The keyboard's focus must not come to rest under the pinned names.
    view.style.scrollPaddingTop = `${headerHeight}px`;
    return guardTouches(view, touches, motion.scrolled);
  }, [touches, motion, scrollRef, headerHeight]);
}
