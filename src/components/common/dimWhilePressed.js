import { OPACITY } from '../../config/theme';
import { listen } from '../../utils/listen';

/** Answers a browser's `pointerdown`. Under a finger, `:active` would come a tenth of a second late. */
export function dimWhilePressed({ currentTarget: { style } }) {
  function restore() {
    style.opacity = '';
    stopListening();
  }
  const ends = {
    pointerup: restore,
    pointercancel: restore,
    dragstart: restore,
    contextmenu: restore,
  };
  const stopListening = listen(window, ends);
  style.opacity = OPACITY.pressed;
}
