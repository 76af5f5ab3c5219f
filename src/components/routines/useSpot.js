import { createContext, useContext } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

export const GLIDE_MS = 200;

/** The control points of the glide's easing curve. */
export const GLIDE_CURVE = [0.33, 1, 0.68, 1];

/** How a held card tilts, in degrees, and the share by which it grows. */
export const LIFT = { tilt: -1.5, growth: 0.03 };

/** The shared values of `useBoardDrag`. */
export const MotionContext = createContext(null);

/**
 * Calls the worklet `moveTo(next, last, glides)` whenever a part of the board must move. From
 * `first` on it follows `[group][name]` of the layout on show, or the finger while `isHeld`. Only
 * the held card listens to the finger, so a drag's frames stay cheap.
 */
export function useSpot({ group, name, first, isHeld }, moveTo) {
  const { shown, inHand, scrolled } = useContext(MotionContext);
  const source = isHeld ? inHand : shown;

  useAnimatedReaction(
    () => (isHeld ? source.get() : source.get()[group][name]),
    (next, previous) => {
      const last = previous ?? first;
      if (!next || (next.x === last.x && next.y === last.y && next.height === last.height)) return;
      const { glides, margin, viewHeight } = shown.get();
      const isInView =
        Math.max(next.y, last.y) + (next.height ?? margin) > scrolled.get() &&
        Math.min(next.y, last.y) < scrolled.get() + viewHeight;
      moveTo(next, last, glides && isInView && !isHeld);
    },
    [group, name, isHeld],
  );
}
