import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { PINNED_TEXT_SCALE } from '../../domain/routines/boardMetrics';
import { isAllDone } from '../../domain/routines/completions';
import { themedStyles, useIsTablet, useReducedMotion } from '../../hooks/useTheme';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import Confetti from './Confetti';
import ProgressCount from './ProgressCount';
import { useProgress } from './useProgress';

const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: PINNED_TEXT_SCALE,
};

/** Whether the last task was ticked just now, and not before the column was drawn or rearranged. */
function useJustFinished(done, total) {
  const [last, setLast] = useState({ done, total, isFinish: false });
  if (last.done !== done || last.total !== total) {
    setLast({ done, total, isFinish: last.total === total && isAllDone(done, total) });
  }
  return last.isFinish;
}

const Header = memo(function Header({ owner, done, total, color, metrics }) {
  const styles = useStyles();
  const { avatar, nameHeight, cardWidth, isCompact, isWide } = metrics;
  const justFinished = useJustFinished(done, total);
  const isStill = useReducedMotion();
  const isTablet = useIsTablet();
  const isLarge = isTablet && !isCompact;
  return (
    <View style={styles.header}>
      <Row style={[{ height: nameHeight }, isLarge && styles.large]}>
        <Avatar person={owner} icon={owner.icon} size={avatar} />
        <View style={[styles.words, (isWide || !isTablet) && styles.oneLine]}>
          <Label {...ONE_LINE} heading={2} size={isLarge ? 'title' : 'large'} style={styles.name}>
            {owner.name}
          </Label>
          <ProgressCount
            {...{ ...ONE_LINE, done, total, color }}
            size={isLarge ? 'large' : 'small'}
          />
        </View>
      </Row>
      <ProgressBar share={total && done / total} color={color} />
      {justFinished && !isStill && <Confetti spread={cardWidth * 0.42} rise={nameHeight} />}
    </View>
  );
});

const ColumnHeader = ({ column, metrics }) => (
  <Header owner={column.owner} metrics={metrics} {...useProgress(column)} />
);

/** The bare surfaces of a row of columns. The tasks lie on top, so that they can leave them. */
export const ColumnBodies = ({ columns, rowHeight, metrics }) => {
  const styles = useStyles();
  const { headerHeight, left, gap, columnWidth } = metrics;
  return (
    <View style={[styles.bodies, { height: rowHeight - headerHeight, paddingLeft: left, gap }]}>
      {columns.map(({ owner }) => (
        <View key={owner.id} style={[styles.body, { width: columnWidth }]} />
      ))}
    </View>
  );
};

/** The heads of a row of columns. They are opaque, since the tasks scroll away under them. */
export const ColumnTops = ({ columns, metrics }) => {
  const styles = useStyles();
  const { headerHeight, left, gap, columnWidth, padding } = metrics;
  return (
    <View style={[styles.tops, { height: headerHeight, paddingLeft: left, gap }]}>
      {columns.map((column) => (
        <View
          key={column.owner.id}
          style={[
            styles.top,
            { width: columnWidth, paddingTop: padding, paddingHorizontal: padding },
          ]}
        >
          <ColumnHeader column={column} metrics={metrics} />
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    header: { flex: 1, justifyContent: 'space-between' },
    large: { gap: SPACE.m },
    words: { flex: 1 },
    oneLine: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACE.s,
    },
    name: { flexShrink: 1 },
    bodies: { flexDirection: 'row', paddingBottom: SPACE.m },
    body: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
    tops: {
      flexDirection: 'row',
      paddingTop: SPACE.xs,
      overflow: 'hidden',
      backgroundColor: colors.background,
    },
    top: {
      paddingBottom: SPACE.s,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
  }),
);
