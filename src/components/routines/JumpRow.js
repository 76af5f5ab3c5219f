import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { rowAt, rowOf } from '../../domain/routines/boardLayout';
import { PINNED_TEXT_SCALE } from '../../domain/routines/boardMetrics';
import { progressText } from '../../domain/routines/completions';
import { useIsTablet, useReducedMotion, useTheme } from '../../hooks/useTheme';
import { tintOf } from '../../utils/color';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';
import Tap from '../common/Tap';
import { MotionContext } from './useMotion';
import { useProgress } from './useProgress';

const GAP = 6;
const ONE_LINE_WIDTH = 80;
const TEXT = { bold: true, numberOfLines: 1, maxFontSizeMultiplier: PINNED_TEXT_SCALE };

/** A column's name and count. Its `way` from what is in view is "up" or "down", or it has none. */
const JumpButton = ({ column, way, isCrowded, onPress }) => {
  const { owner } = column;
  const { done, total, color } = useProgress(column);
  const isTablet = useIsTablet();
  const tint = tintOf(owner.color, useTheme());
  return (
    <Tap
      aria-label={`Go to ${owner.name}, ${progressText(done, total)}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: tint, borderColor: way ? tint : color }]}
    >
      {isTablet && way && <Icon name={`arrow-${way}`} size={16} color={color} />}
      <View style={[styles.words, !isCrowded && styles.oneLine]}>
        <Label {...TEXT} size={isTablet ? 'body' : 'small'} style={styles.name}>
          {owner.name}
        </Label>
        <Label {...TEXT} size={isTablet ? 'small' : 'caption'} style={{ color }}>
          {total > 0 ? `${done}/${total}` : '–'}
        </Label>
      </View>
    </Tap>
  );
};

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
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1, alignItems: 'center' },
  oneLine: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1, maxWidth: '100%' },
});

export default JumpRow;
