import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../config/theme';
import { themedStyles, useReducedMotion } from '../../hooks/useTheme';

/** A thin bar, filled to a `share` from 0 to 1. It is decorative: say the figure beside it. */
const ProgressBar = ({ share, color, height = 8 }) => {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const slide = useAnimatedStyle(() => {
    const offset = `${(share - 1) * 100}%`;
    return { transform: [{ translateX: isStill ? offset : withTiming(offset) }] };
  });
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, slide]} />
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    track: { overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.line },
    fill: { flex: 1, borderRadius: RADIUS.round },
  }),
);

export default ProgressBar;
