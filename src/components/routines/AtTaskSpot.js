import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useTheme';
import { MotionContext } from './useMotion';

const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

/** A view at the shared value `spot`, which it takes to its task's spot, or after the finger. */
const AtTaskSpot = ({ taskId, spot, isHeld, style, ...props }) => {
  const { spots, heldSpot, glides } = useContext(MotionContext);
  const mayGlide = !useReducedMotion() && !isHeld;
  // Only the held card listens to the finger, so a drag's frames stay cheap.
  const source = isHeld ? heldSpot : spots;

  useAnimatedReaction(
    () => (isHeld ? source.get() : source.get()[taskId]),
    (next, previous) => {
      const isGliding = mayGlide && glides.get();
      const last = (isGliding && previous) || spot.get();
      if (!next || (next.x === last.x && next.y === last.y)) return;
      // An animation changes the object that it starts from, so that must be a copy.
      spot.set(isGliding ? withTiming({ ...next }, GLIDE) : { ...next });
    },
    [taskId, isHeld, mayGlide],
  );

  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: spot.get().x }, { translateY: spot.get().y }],
  }));

  return <Animated.View style={[styles.placed, style, position]} {...props} />;
};

const styles = StyleSheet.create({ placed: { position: 'absolute', left: 0, top: 0 } });

export default AtTaskSpot;
