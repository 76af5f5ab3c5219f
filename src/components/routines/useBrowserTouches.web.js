// What a phone does by itself and a browser must be told.
import { useEffect } from 'react';
import { listen } from '../../utils/listen';

/** How far beyond the window cards are still drawn. */
const DRAWN_MARGIN = 500;
const CLIP_STEP = 200;

/** A held card neither scrolls the list nor is pressed. */
function guardTouches(board, hold) {
  let wasHeld = false;
  const cancelIf = (isCancelled) => (event) =>
    isCancelled() && event.cancelable && event.preventDefault();
  const listeners = {
    touchmove: cancelIf(() => hold.get()),
    contextmenu: cancelIf(() => hold.get()),
    touchend: cancelIf(() => wasHeld),
    pointerdown() {
      wasHeld = false;
    },
    pointerup() {
      wasHeld ||= hold.get() !== null;
    },
    click(event) {
      // A keyboard's click has no `detail`.
      if (wasHeld && event.detail > 0) event.stopPropagation();
    },
  };
  return listen(board, listeners, { capture: true, passive: false });
}

/** A browser works through every card on each frame, unless those far out of sight are clipped. */
function clipFarCards(board, view) {
  function update() {
    const top = Math.round(view.scrollTop / CLIP_STEP) * CLIP_STEP;
    const below = `calc(100% - 100vh - ${top + DRAWN_MARGIN}px)`;
    board.style.clipPath = `inset(${top - DRAWN_MARGIN}px 0 ${below})`;
  }
  update();
  return listen(view, { scroll: update });
}

export function useBrowserTouches({ boardRef, scrollRef, hold, isHeld }) {
  useEffect(() => guardTouches(boardRef.current, hold), [boardRef, hold]);

  useEffect(
    () => clipFarCards(boardRef.current, scrollRef.current.getScrollableNode()),
    [boardRef, scrollRef],
  );

  useEffect(() => {
    // This event ends a Pressable's press, which would keep the card dimmed.
    if (isHeld) boardRef.current.dispatchEvent(new MouseEvent('dragstart', { bubbles: true }));
  }, [boardRef, isHeld]);
}
