import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { GLIDE, LIFT, useSpot } from './useSpot';

/** A part of the board, which begins at `start` and is moved on the UI thread; see `useSpot`. */
const Placed = ({ group, name, start, isHeld, isTilted, zIndex = 0, style, children }) => {
  const [first] = useState(start);
  const spot = useSpot({ group, name, first, isHeld });
  const lift = useSharedValue(0);

  useEffect(() => {
    if (!isTilted) return undefined;
    lift.set(withTiming(1, GLIDE));
    return () => lift.set(withTiming(0, GLIDE));
  }, [isTilted, lift]);

  const motion = useAnimatedStyle(() => {
    const { x, y, height } = spot.get();
    const transform = [
      { translateX: x },
      { translateY: y },
      { rotate: `${lift.get() * LIFT.tilt}deg` },
      { scale: 1 + lift.get() * LIFT.growth },
    ];
    return height ? { height, transform } : { transform };
  });

  return (
    <Animated.View style={[styles.placed, { zIndex }, style, motion]}>{children}</Animated.View>
  );
};

const styles = StyleSheet.create({ placed: { position: 'absolute', left: 0, top: 0 } });

export default Placed;
