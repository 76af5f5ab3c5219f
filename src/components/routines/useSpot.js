import { createContext, useContext } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';

export const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

/** How a held card tilts, in degrees, and the share by which it grows. */
export const LIFT = { tilt: -1.5, growth: 0.03 };

/** The shared values of `useBoardDrag`. */
export const MotionContext = createContext(null);

/** Whether a move shows in the view from `top` to `bottom`. Of a column, only an edge can show it. */
function isSeen(last, next, top, bottom) {
  'worklet';
  const passes = (from, to) => Math.max(from, to) > top && Math.min(from, to) < bottom;
  if (!next.height) return passes(last.y, next.y);
  return (
    (last.y !== next.y && passes(last.y, next.y)) ||
    passes(last.y + last.height, next.y + next.height)
  );
}

/**
 * The shared value of where a part of the board is. From `first` on it follows `[group][name]` of
 * the layout on show, or the finger while `isHeld`. Only the held card listens to the finger, so a
 * drag's frames stay cheap.
 */
export function useSpot({ group, name, first, isHeld }) {
  const { shown, inHand, scrolled } = useContext(MotionContext);
  const source = isHeld ? inHand : shown;
  const spot = useSharedValue(first);

  useAnimatedReaction(
    () => (isHeld ? source.get() : source.get()[group][name]),
    (next, previous) => {
      const last = previous ?? first;
      if (!next || (next.x === last.x && next.y === last.y && next.height === last.height)) return;
      const { glides, margin, viewHeight } = shown.get();
      const top = scrolled.get();
      const isGlide = glides && !isHeld && isSeen(last, next, top - margin, top + viewHeight);
      spot.set(isGlide ? withTiming(next, GLIDE) : next);
    },
    [group, name, isHeld],
  );

  return spot;
}
