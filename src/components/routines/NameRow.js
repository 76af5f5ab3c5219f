import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE, TEXT_SIZES } from '../../config/theme';
import { rowAt, rowOf } from '../../domain/routines/boardLayout';
import { PINNED_TEXT_SCALE } from '../../domain/routines/boardMetrics';
import { isAllDone, progressText } from '../../domain/routines/completions';
import { useReducedMotion, useTheme } from '../../hooks/useTheme';
import { selectDoneCount } from '../../redux/slices/routines/routineSelectors';
import { inkOf, tintOf } from '../../utils/color';
import { textWidth } from '../../utils/fitText';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import Row from '../common/Row';
import Tap from '../common/Tap';
import { MotionContext } from './useMotion';

const AVATAR = 26;
const BORDER = 2;
const TEXT = { bold: true, numberOfLines: 1, maxFontSizeMultiplier: PINNED_TEXT_SCALE };

/** Names are whole or left out, since cut ones can look alike. Avatars then tell who is who. */
function whatFits(columns, { nameRow, pinnedScale }) {
  const widths = columns.map(({ owner }) => textWidth(owner.name, TEXT_SIZES.small * pinnedScale));
  const room = nameRow.width - 2 * BORDER;
  const spare = room - Math.max(...widths);
  const hasName = spare >= 0;
  const isStacked = room < 2 * AVATAR * pinnedScale + SPACE.s;
  return {
    hasName,
    hasAvatar: !hasName || spare >= AVATAR + SPACE.s,
    isStacked: !hasName && isStacked,
  };
}

const NameButton = ({ column: { owner, due }, index, fits, isInView, size, onPress }) => {
  const theme = useTheme();
  const { landing } = useContext(MotionContext);
  const done = useSelector((state) => selectDoneCount(state, due));
  const isDone = isAllDone(done, due.length);
  const ink = inkOf(owner.color, theme);
  const backgroundColor = isDone ? owner.color : tintOf(owner.color, theme);
  const dropMark = useAnimatedStyle(() => ({ opacity: landing.get()?.column === index ? 1 : 0 }));
  return (
    <Tap
      aria-label={`Go to ${owner.name}, ${progressText(done, due.length)}`}
      onPress={onPress}
      style={[
        styles.button,
        size,
        fits.isStacked && styles.stacked,
        { backgroundColor, borderColor: isInView ? ink : backgroundColor },
      ]}
    >
      {fits.hasAvatar && (
        <Avatar person={owner} icon={owner.icon} size={fits.isStacked ? 22 : AVATAR} />
      )}
      <View style={styles.words}>
        {fits.hasName && (
          <Label {...TEXT} size="small" tone={isDone ? 'onFill' : 'text'}>
            {owner.name}
          </Label>
        )}
        <Label {...TEXT} size="caption" style={{ color: isDone ? theme.colors.onFill : ink }}>
          {due.length > 0 ? `${done}/${due.length}` : '–'}
        </Label>
      </View>
      <Animated.View style={[styles.dropMark, { borderColor: theme.colors.text }, dropMark]} />
    </Tap>
  );
};

/**
 * Everyone's name and count, over a board that cannot show all its columns side by side. A tap
 * jumps to a column, and a task can be dropped on a name.
 */
const NameRow = ({ columns, layout, jumpTo }) => {
  const { scrolled } = useContext(MotionContext);
  const animated = !useReducedMotion();
  const [firstInView, setFirstInView] = useState(0);
  const { nameRow, headerHeight } = layout.metrics;
  const { width, height, gap } = nameRow;
  const fits = whatFits(columns, layout.metrics);

  useAnimatedReaction(
    () => rowAt(scrolled.get() + headerHeight, layout).first,
    (first, previous) => {
      if (first !== (previous ?? 0)) scheduleOnRN(setFirstInView, first);
    },
  );

  return (
    <Row wrap style={[styles.row, { gap, paddingBottom: gap }]}>
      {columns.map((column, index) => {
        const { first, top } = rowOf(index, layout);
        return (
          <NameButton
            key={column.owner.id}
            {...{ column, index, fits }}
            size={{ width, height }}
            isInView={first === firstInView}
            onPress={() => jumpTo(top, animated)}
          />
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.m },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
    borderWidth: BORDER,
    borderRadius: RADIUS.card,
  },
  stacked: { flexDirection: 'column' },
  words: { alignItems: 'center' },
  dropMark: {
    position: 'absolute',
    inset: -2 * BORDER,
    borderWidth: 2 * BORDER,
    borderRadius: RADIUS.card + BORDER,
    pointerEvents: 'none',
  },
});

export default NameRow;
