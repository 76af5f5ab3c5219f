import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';

export const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

/** The shared values of `useBoardDrag`. */
export const MotionContext = createContext(null);

/** Everything on the board starts in its corner and is moved from there by a transform. */
export const { placed } = StyleSheet.create({ placed: { position: 'absolute', left: 0, top: 0 } });

export function translationTo({ x, y }) {
  'worklet';
  return [{ translateX: x }, { translateY: y }];
}

/**
 * A shared value that begins at `start` and follows `[group][key]` of the layout on show, or the
 * finger while `isHeld`. Only the held card listens to the finger, so a drag's frames stay cheap.
 */
export function useSpot(group, key, start, isHeld = false) {
  const { shown, inHand, scrolled } = useContext(MotionContext);
  const source = isHeld ? inHand : shown;
  const spot = useSharedValue(start);

  useAnimatedReaction(
    () => (isHeld ? source.get() : source.get()[group][key]),
    (next, previous) => {
      const last = previous ?? spot.get();
      if (!next || (next.x === last.x && next.y === last.y && next.height === last.height)) return;
      const { glides, margin, viewHeight } = shown.get();
      const isInView =
        Math.max(next.y, last.y) + (next.height ?? margin) > scrolled.get() &&
        Math.min(next.y, last.y) < scrolled.get() + viewHeight;
      spot.set(glides && isInView && !isHeld ? withTiming(next, GLIDE) : next);
    },
    [group, key, isHeld],
  );

  return spot;
}
