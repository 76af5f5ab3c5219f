import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { inkOf, tintOf } from '../../utils/color';
import { MotionContext, placed, positionAt, useSpot } from './useSpot';

/** The outline of the place where the held task would land, in the colour of that column. */
const DropMark = ({ taskId, start, owners, metrics }) => {
  const theme = useTheme();
  const { landing } = useContext(MotionContext);
  const spot = useSpot('tasks', taskId, start);
  const looks = owners.map(({ color }) => ({
    borderColor: inkOf(color, theme),
    backgroundColor: tintOf(color, theme),
  }));
  const motion = useAnimatedStyle(() => ({
    ...looks[landing.get().column],
    ...positionAt(spot),
  }));
  const size = { width: metrics.cardWidth, height: metrics.cardHeight };
  return <Animated.View testID="drop-mark" style={[placed, styles.mark, size, motion]} />;
};

const styles = StyleSheet.create({
  mark: {
    zIndex: 1,
    opacity: 0.6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});

export default DropMark;
