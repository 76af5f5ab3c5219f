// What a phone does by itself and a browser must be told.
import { useEffect } from 'react';
import { listen } from '../../utils/listen';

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

/** The page's other listeners, the gesture's among them, would take half of each frame to hear a move. */
function takeMoves(onMove) {
  let isMouse = true;
  const listeners = {
    pointermove(event) {
      isMouse = event.pointerType === 'mouse';
      event.stopPropagation();
      if (event.isPrimary) onMove({ absoluteX: event.clientX, absoluteY: event.clientY });
    },
    touchmove(event) {
      event.stopPropagation();
      if (event.cancelable) event.preventDefault();
    },
    // Without a wheel, only the drag itself can scroll the board.
    scroll: (event) => isMouse || event.stopPropagation(),
  };
  return listen(window, listeners, { capture: true, passive: false });
}

export function useBrowserTouches({ boardRef, hold, isHeld, onMove }) {
  useEffect(() => guardTouches(boardRef.current, hold), [boardRef, hold]);

  useEffect(() => (isHeld ? takeMoves(onMove) : undefined), [isHeld, onMove]);

  useEffect(() => {
    // This event ends the press, which would keep the card dimmed.
    if (isHeld) boardRef.current.dispatchEvent(new MouseEvent('dragstart', { bubbles: true }));
  }, [boardRef, isHeld]);
}
