// What a phone does by itself and a browser must be told.
import { useEffect } from 'react';

/** How far beyond the window cards are still drawn. */
const DRAWN_MARGIN = 500;
const CLIP_STEP = 200;

/** Adds listeners that run before React's. Returns the function that removes them. */
function listen(element, listeners) {
  const stop = new AbortController();
  for (const [type, listener] of Object.entries(listeners)) {
    element.addEventListener(type, listener, {
      capture: true,
      passive: false,
      signal: stop.signal,
    });
  }
  return () => stop.abort();
}

/** A held card neither scrolls the list nor is pressed, and a tap ticks as the finger lifts. */
function guardTouches(board, hold) {
  let wasHeld = false;
  let isTap = false;
  function interrupt(event) {
    isTap = false;
    if (hold.get() && event.cancelable) event.preventDefault();
  }
  return listen(board, {
    touchmove: interrupt,
    contextmenu: interrupt,
    pointerdown() {
      wasHeld = false;
    },
    pointerup() {
      wasHeld ||= hold.get() !== null;
    },
    touchstart(event) {
      // The touch that stops a fling cannot be cancelled.
      isTap = event.cancelable && event.touches.length === 1;
    },
    touchend(event) {
      const checkbox = event.target.closest('[role="checkbox"]');
      if (!checkbox || !isTap || wasHeld || !event.cancelable) return;
      // The browser's own click would come a frame or two later.
      event.preventDefault();
      checkbox.click();
    },
    click(event) {
      // A keyboard's click has no `detail`.
      if (wasHeld && event.detail > 0) event.stopPropagation();
    },
  });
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
