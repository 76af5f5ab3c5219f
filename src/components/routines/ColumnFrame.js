import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import ColumnHeader from './ColumnHeader';
import { contained, placed, positionAt, useSpot } from './useSpot';

/** A column's surface and header. Its tasks lie on top of it, so that they can leave it. */
const ColumnFrame = ({ column, start, owner, tasks, section, metrics }) => {
  const styles = useStyles();
  const spot = useSpot('columns', column, start);
  const motion = useAnimatedStyle(() => ({
    height: spot.now.get().height,
    ...positionAt(spot),
  }));
  const size = { width: metrics.columnWidth, padding: metrics.padding };
  return (
    <Animated.View style={[placed, contained, styles.frame, size, motion]}>
      <ColumnHeader key={section} owner={owner} tasks={tasks} metrics={metrics} />
    </Animated.View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    frame: { borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: shadow },
  }),
);

export default memo(ColumnFrame);
