import { useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { rowAt, rowOf } from '../../domain/routines/boardLayout';
import { useReducedMotion } from '../../hooks/useTheme';
import Row from '../common/Row';
import JumpButton from './JumpButton';
import { MotionContext } from './useMotion';

const GAP = 6;
const ONE_LINE_WIDTH = 80;

/** Everyone's name and count, over a board that cannot show all its columns side by side. */
const JumpRow = ({ columns, layout, scrollRef }) => {
  const { scrolled } = useContext(MotionContext);
  const animated = !useReducedMotion();
  const [firstInView, setFirstInView] = useState(0);
  const { width, scale, headerHeight } = layout.metrics;
  const share = (width - 2 * SPACE.m + GAP) / columns.length - GAP;

  useAnimatedReaction(
    () => rowAt(scrolled.get() + headerHeight, layout).first,
    (first, previous) => {
      if (first !== (previous ?? 0)) scheduleOnRN(setFirstInView, first);
    },
  );

  return (
    <Row wrap={share < TOUCH_SIZE} style={styles.row}>
      {columns.map((column, index) => {
        const { first, top } = rowOf(index, layout);
        return (
          <JumpButton
            key={column.owner.id}
            column={column}
            way={first !== firstInView && (first < firstInView ? 'up' : 'down')}
            isCrowded={share < ONE_LINE_WIDTH * scale}
            onPress={() => scrollRef.current.scrollTo({ y: top, animated })}
          />
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { gap: GAP, paddingHorizontal: SPACE.m, paddingBottom: SPACE.xs },
});

export default JumpRow;
