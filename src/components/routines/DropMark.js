import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { inkOf, tintOf } from '../../utils/color';
import Placed from './Placed';
import { MotionContext } from './useSpot';

/** The outline of the place where the held task would land, in the colour of that column. */
const DropMark = ({ taskId, start, owners, metrics }) => {
  const theme = useTheme();
  const { landing } = useContext(MotionContext);
  const looks = owners.map(({ color }) => ({
    borderColor: inkOf(color, theme),
    backgroundColor: tintOf(color, theme),
  }));
  const look = useAnimatedStyle(() => ({ ...looks[landing.get().column] }));
  const size = { width: metrics.cardWidth, height: metrics.cardHeight };
  return (
    <Placed group="tasks" name={taskId} start={start} zIndex={1} isRestless>
      <Animated.View testID="drop-mark" style={[styles.mark, size, look]} />
    </Placed>
  );
};

const styles = StyleSheet.create({
  mark: {
    opacity: 0.6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});

export default DropMark;
