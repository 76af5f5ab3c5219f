// What a phone does by itself and a browser must be told.
import { useEffect } from 'react';

/** How far beyond the window cards are still drawn during a drag. */
const DRAWN_MARGIN = 400;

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

/** A browser works through every card on each frame, so those far out of sight are hidden. */
function hideFarCards(board) {
  const cards = [...board.querySelectorAll('[data-movable]')];
  let lastTop = Infinity;
  function update() {
    const { top: boardTop } = board.getBoundingClientRect();
    if (Math.abs(boardTop - lastTop) < DRAWN_MARGIN / 2) return;
    lastTop = boardTop;
    const tops = cards.map((card) => card.getBoundingClientRect().top);
    cards.forEach((card, index) => {
      const isFar = tops[index] < -DRAWN_MARGIN || tops[index] > window.innerHeight + DRAWN_MARGIN;
      card.style.visibility = isFar && card.dataset.movable !== 'held' ? 'hidden' : '';
    });
  }
  update();
  const stop = listen(window, { scroll: update });
  return () => {
    stop();
    for (const card of cards) card.style.visibility = '';
  };
}

export function useBrowserTouches(boardRef, hold, isHeld) {
  useEffect(() => guardTouches(boardRef.current, hold), [boardRef, hold]);

  useEffect(() => {
    if (!isHeld) return undefined;
    // This event ends a Pressable's press, which would keep the card dimmed.
    boardRef.current.dispatchEvent(new MouseEvent('dragstart', { bubbles: true }));
    return hideFarCards(boardRef.current);
  }, [boardRef, isHeld]);
}
