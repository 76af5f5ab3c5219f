import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useTheme';
import { MotionContext } from './useMotion';

const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

/** A view that begins at `start` and then glides to its task's spot, or follows the finger. */
const AtTaskSpot = ({ taskId, start, isHeld, style, ...props }) => {
  const { spots, heldSpot } = useContext(MotionContext);
  const glides = !useReducedMotion() && !isHeld;
  // Only the held card listens to the finger, so a drag's frames stay cheap.
  const source = isHeld ? heldSpot : spots;
  const spot = useSharedValue(start);

  useAnimatedReaction(
    () => (isHeld ? source.get() : source.get()[taskId]),
    (next, previous) => {
      const last = previous ?? spot.get();
      if (!next || (next.x === last.x && next.y === last.y)) return;
      // An animation changes the object that it starts from, so that must be a copy.
      spot.set(glides ? withTiming({ ...next }, GLIDE) : { ...next });
    },
    [taskId, isHeld, glides],
  );

  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: spot.get().x }, { translateY: spot.get().y }],
  }));

  return <Animated.View style={[styles.placed, style, position]} {...props} />;
};

const styles = StyleSheet.create({ placed: { position: 'absolute', left: 0, top: 0 } });

export default AtTaskSpot;
