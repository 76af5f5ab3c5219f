import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS } from '../../config/theme';
import { slotOf, spotOf } from '../../domain/routines/boardLayout';
import { useTheme } from '../../hooks/useTheme';
import { inkOf, mix } from '../../utils/color';
import Placed from './Placed';
import { MotionContext } from './useMotion';

/** The outline of the place where the held task would land, in the colour of that column. */
const DropMark = ({ taskId, owners, layout }) => {
  const theme = useTheme();
  const { landing } = useContext(MotionContext);
  const home = slotOf(taskId, layout);
  const looks = owners.map(({ color }) => ({
    borderColor: mix(inkOf(color, theme), theme.colors.card, 0.6),
    backgroundColor: mix(inkOf(color, theme), theme.colors.card, 0.08),
  }));
  const look = useAnimatedStyle(() => ({ ...looks[(landing.get() ?? home).column] }));
  const size = { width: layout.metrics.cardWidth, height: layout.metrics.cardHeight };
  return (
    <Placed
      testID="drop-mark"
      taskId={taskId}
      start={spotOf(home, layout)}
      style={[styles.mark, size, look]}
    />
  );
};

const styles = StyleSheet.create({
  mark: { zIndex: 1, borderWidth: 2, borderStyle: 'dashed', borderRadius: RADIUS.card },
});

export default DropMark;
