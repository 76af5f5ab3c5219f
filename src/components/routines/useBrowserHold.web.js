import { useEffect } from 'react';

/** Does for a browser what a phone does by itself: a held card neither scrolls nor is pressed. */
export function useBrowserHold(boardRef, hold, isHeld) {
  useEffect(() => {
    const board = boardRef.current;
    let wasHeld = false;
    const preventWhileHeld = (event) => {
      if (hold.get() && event.cancelable) event.preventDefault();
    };
    const listeners = Object.entries({
      touchmove: preventWhileHeld,
      contextmenu: preventWhileHeld,
      pointerdown() {
        wasHeld = false;
      },
      pointerup() {
        wasHeld ||= hold.get() !== null;
      },
      // A keyboard's click has no `detail`.
      click(event) {
        if (wasHeld && event.detail > 0) event.stopPropagation();
      },
    });
    const stop = new AbortController();
    for (const [type, listener] of listeners) {
      board.addEventListener(type, listener, {
        capture: true,
        passive: false,
        signal: stop.signal,
      });
    }
    return () => stop.abort();
  }, [boardRef, hold]);

  useEffect(() => {
    // This event ends a Pressable's press, which would keep the card dimmed.
    if (isHeld) boardRef.current.dispatchEvent(new MouseEvent('dragstart', { bubbles: true }));
  }, [boardRef, isHeld]);
}
