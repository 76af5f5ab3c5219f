import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS } from '../../config/theme';
import { themedStyles, useReducedMotion } from '../../hooks/useTheme';

/** A CSS transition, so that it costs the JavaScript thread nothing. */
const GLIDE = { transitionProperty: 'transform', transitionDuration: '300ms' };

/** A thin bar, filled to a `share` from 0 to 1. It is decorative: say the figure beside it. */
const ProgressBar = ({ share, color, height = 8 }) => {
  const styles = useStyles();
  const fill = { backgroundColor: color, transform: [{ translateX: `${(share - 1) * 100}%` }] };
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Animated.View style={[styles.fill, fill, !useReducedMotion() && GLIDE]} />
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
