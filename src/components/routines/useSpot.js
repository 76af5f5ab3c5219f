import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';

const IS_WEB = Platform.OS === 'web';

export const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

/** The shared values of `useBoardDrag`. */
export const MotionContext = createContext(null);

export const { placed, contained } = StyleSheet.create({
  placed: { position: 'absolute', left: 0, top: 0 },
  // For views of a set size: a tick inside one does not make a browser lay out the whole board.
  contained: IS_WEB ? { contain: 'size layout' } : {},
});

/**
 * The style that puts a `placed` view at a spot, with any further `effects` of a transform. A
 * browser pays for each transform on every frame, so there a view at rest has none.
 */
export function positionAt({ now, resting }, effects = []) {
  'worklet';
  const { x, y } = now.get();
  if (!IS_WEB) return { transform: [{ translateX: x }, { translateY: y }, ...effects] };
  const { x: left, y: top } = resting.get();
  const shift = x === left && y === top ? [] : [{ translateX: x - left }, { translateY: y - top }];
  return { left, top, transform: [...shift, ...effects] };
}

/**
 * Where something is `now`, and where it was last told to be `resting`. It begins at `start` and
 * follows `[group][key]` of the layout on show, or the finger while `isHeld`. Only the held card
 * listens to the finger, so a drag's frames stay cheap.
 */
export function useSpot(group, key, start, isHeld = false) {
  const { shown, inHand, scrolled } = useContext(MotionContext);
  const source = isHeld ? inHand : shown;
  const now = useSharedValue(start);
  const resting = useSharedValue(start);

  useAnimatedReaction(
    () => (isHeld ? source.get() : source.get()[group][key]),
    (next, previous) => {
      const last = previous ?? resting.get();
      if (!next || (next.x === last.x && next.y === last.y && next.height === last.height)) return;
      const { glides, margin, viewHeight } = shown.get();
      const isInView =
        Math.max(next.y, last.y) + (next.height ?? margin) > scrolled.get() &&
        Math.min(next.y, last.y) < scrolled.get() + viewHeight;
      if (!isHeld) resting.set(next);
      now.set(glides && isInView && !isHeld ? withTiming(next, GLIDE) : next);
    },
    [group, key, isHeld],
  );

  return { now, resting };
}
