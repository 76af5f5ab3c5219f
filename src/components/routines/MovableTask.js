import { memo, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../config/theme';
import { themedStyles, useReducedMotion } from '../../hooks/useTheme';
import TaskCard from './TaskCard';
import { GLIDE, placed, positionAt, useSpot } from './useSpot';

const TILT_DEGREES = -1.5;
const GROWTH = 0.03;

/** Carries a task's card to its place, or under the finger. The one last lifted is `isOnTop`. */
const MovableTask = ({ x, y, isHeld, isOnTop, ...card }) => {
  const styles = useStyles();
  const isTilted = !useReducedMotion() && isHeld;
  const spot = useSpot('tasks', card.task.id, { x, y }, isHeld);
  const lift = useSharedValue(0);

  useEffect(() => {
    if (!isTilted) return undefined;
    lift.set(withTiming(1, GLIDE));
    return () => lift.set(withTiming(0, GLIDE));
  }, [isTilted, lift]);

  const motion = useAnimatedStyle(() => {
    const tilt = [
      { rotate: `${lift.get() * TILT_DEGREES}deg` },
      { scale: 1 + lift.get() * GROWTH },
    ];
    return positionAt(spot, lift.get() > 0 ? tilt : []);
  });

  return (
    <Animated.View
      style={[placed, isOnTop ? styles.onTop : styles.resting, isHeld && styles.held, motion]}
    >
      <TaskCard {...card} />
    </Animated.View>
  );
};

const useStyles = themedStyles(({ liftedShadow }) =>
  StyleSheet.create({
    resting: { zIndex: 2 },
    onTop: { zIndex: 3 },
    held: {
      borderRadius: RADIUS.card,
      boxShadow: liftedShadow,
      ...Platform.select({ web: { willChange: 'transform' } }),
    },
  }),
);

export default memo(MovableTask);
