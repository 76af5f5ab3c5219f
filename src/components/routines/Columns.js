// The heads and the surfaces of a row of columns. The cards lie on top, so that they can leave them.
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { PINNED_TEXT_SCALE } from '../../domain/routines/boardMetrics';
import { isAllDone, progressText } from '../../domain/routines/completions';
import { themedStyles, useIsTablet, useReducedMotion, useTheme } from '../../hooks/useTheme';
import { selectDoneCount } from '../../redux/slices/routines/routineSelectors';
import { inkOf } from '../../utils/color';
import { fitText } from '../../utils/fitText';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import Confetti from './Confetti';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: PINNED_TEXT_SCALE };
const ALL_DONE = progressText(1, 1);

/** The text sizes in a head, of which the largest that fits is taken. */
const LARGE = { name: [24, 20, 18, 16, 14], doneName: [18, 16, 14], done: [36, 32, 28, 24] };
const SMALL = { name: [18, 16, 14, 12], doneName: [14, 12], done: [26, 22, 20, 18] };

const useIsAllDone = ({ due }) =>
  useSelector((state) => isAllDone(selectDoneCount(state, due), due.length));

/** Whether the last task was ticked just now, and not before the column was drawn or rearranged. */
function useJustFinished(isDone, total) {
  const [last, setLast] = useState({ isDone, total, isFinish: false });
  if (last.isDone !== isDone || last.total !== total) {
    setLast({ isDone, total, isFinish: isDone && last.total === total });
  }
  return last.isFinish;
}

/** The only part of a head that an ordinary tick redraws. */
const Progress = ({ column: { owner, due }, size }) => {
  const styles = useStyles();
  const color = inkOf(owner.color, useTheme());
  const done = useSelector((state) => selectDoneCount(state, due));
  return (
    <View style={styles.progress}>
      <Label {...ONE_LINE} bold size={size} style={{ color }}>
        {progressText(done, due.length)}
      </Label>
      {due.length > 0 && (
        <View style={styles.bar}>
          <ProgressBar share={done / due.length} color={color} />
        </View>
      )}
    </View>
  );
};

/** Once all is done, the head is filled with its owner's colour, to be seen across the room. */
const Head = memo(function Head({ column, metrics }) {
  const styles = useStyles();
  const { owner, due } = column;
  const { avatar, columnWidth, padding, headerHeight, isCompact, pinnedScale } = metrics;
  const isDone = useIsAllDone(column);
  const justFinished = useJustFinished(isDone, due.length);
  const isStill = useReducedMotion();
  const sizes = useIsTablet() && !isCompact ? LARGE : SMALL;
  const gap = isCompact ? SPACE.s : SPACE.m;
  const room = { width: (columnWidth - 2 * padding - avatar - gap) / pinnedScale, mostLines: 1 };
  const fitted = (text, choices) => ({ fontSize: fitText(text, room, choices).size });
  const tone = isDone ? 'onFill' : 'text';
  return (
    <Row
      style={[
        styles.head,
        { width: columnWidth, gap, paddingHorizontal: padding },
        isDone && { backgroundColor: owner.color },
      ]}
    >
      <Avatar person={owner} icon={owner.icon} size={avatar} />
      <View style={styles.words}>
        <Label
          {...ONE_LINE}
          heading={2}
          tone={tone}
          style={fitted(owner.name, isDone ? sizes.doneName : sizes.name)}
        >
          {owner.name}
        </Label>
        {isDone ? (
          <Label {...ONE_LINE} bold tone={tone} style={[styles.done, fitted(ALL_DONE, sizes.done)]}>
            {ALL_DONE}
          </Label>
        ) : (
          <Progress column={column} size={sizes === LARGE ? 'large' : 'small'} />
        )}
      </View>
      {justFinished && !isStill && (
        <Confetti spread={columnWidth * 0.4} rise={headerHeight * 0.7} />
      )}
    </Row>
  );
});

/** The heads are opaque, since the tasks scroll away under them. */
export const ColumnHeads = ({ columns, metrics }) => {
  const styles = useStyles();
  const { headerHeight, left, gap } = metrics;
  return (
    <View style={[styles.heads, { height: headerHeight, paddingLeft: left, gap }]}>
      {columns.map((column) => (
        <Head key={column.owner.id} column={column} metrics={metrics} />
      ))}
    </View>
  );
};

const Body = ({ column, width }) => {
  const styles = useStyles();
  const frame = useIsAllDone(column) && [styles.framed, { borderColor: column.owner.color }];
  return <View style={[styles.body, { width }, frame]} />;
};

export const ColumnBodies = ({ columns, rowHeight, metrics }) => {
  const styles = useStyles();
  const { headerHeight, left, gap, columnWidth } = metrics;
  return (
    <View style={[styles.bodies, { height: rowHeight - headerHeight, paddingLeft: left, gap }]}>
      {columns.map((column) => (
        <Body key={column.owner.id} column={column} width={columnWidth} />
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    heads: {
      flexDirection: 'row',
      paddingTop: SPACE.xs,
      overflow: 'hidden',
      backgroundColor: colors.background,
    },
    head: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
    words: { flex: 1, minWidth: 0 },
    progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
    bar: { flex: 1 },
    done: { marginTop: -SPACE.xs },
    bodies: { flexDirection: 'row', paddingBottom: SPACE.m },
    body: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
    framed: { borderWidth: SPACE.xs, borderTopWidth: 0 },
  }),
);
