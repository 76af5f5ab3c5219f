import { useEffect } from 'react';
import { listen } from '../utils/listen';

const CONTROLS = 'button, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

/** A touch this soon after scrolling may only be meant to stop it. */
const AFTER_SCROLL_MS = 150;

/** A finger cannot hover, yet React and every gesture would work through these after each lift. */
function muteAfterLift() {
  const mute = (event) =>
    event.pointerType === 'touch' && event.buttons === 0 && event.stopPropagation();
  const types = ['gotpointercapture', 'lostpointercapture', 'pointerout', 'pointerleave'];
  return listen(window, Object.fromEntries(types.map((type) => [type, mute])), { capture: true });
}

/** Clicks a control as the finger lifts. The browser's own click comes a frame or two later. */
export function useQuickTaps() {
  useEffect(() => muteAfterLift(), []);

  useEffect(() => {
    let scrolledAt = -Infinity;
    let isTap = false;
    const stopWatching = listen(
      document,
      {
        scroll: ({ timeStamp }) => (scrolledAt = timeStamp),
        touchstart: ({ touches, timeStamp }) =>
          (isTap = touches.length === 1 && timeStamp - scrolledAt > AFTER_SCROLL_MS),
        touchmove: () => (isTap = false),
      },
      { capture: true, passive: true },
    );
    // On the window, so that the control has heard of the lift before it is clicked.
    const stopClicking = listen(window, {
      touchend(event) {
        const control = event.target.closest(CONTROLS);
        if (!isTap || !control || !event.cancelable || event.defaultPrevented) return;
        event.preventDefault();
        control.click();
      },
    });
    return () => {
      stopWatching();
      stopClicking();
    };
  }, []);
}
