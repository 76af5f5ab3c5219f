import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { isAllDone } from '../../domain/routines/completions';
import { useReducedMotion, useTheme } from '../../hooks/useTheme';
import { selectDoneCount } from '../../redux/slices/routines/routineTicks';
import { inkOf } from '../../utils/color';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import Confetti from './Confetti';
import ProgressCount from './ProgressCount';

/** Whether the last task was ticked just now, and not before the column was drawn or rearranged. */
function useJustFinished(done, total) {
  const [last, setLast] = useState({ done, total, isFinish: false });
  if (last.done !== done || last.total !== total) {
    setLast({ done, total, isFinish: last.total === total && isAllDone(done, total) });
  }
  return last.isFinish;
}

const ColumnHeader = ({ owner, tasks, metrics }) => {
  const done = useSelector((state) => selectDoneCount(state, tasks));
  const total = tasks.length;
  const { isCompact, nameHeight, barHeight, cardWidth } = metrics;
  const color = inkOf(owner.color, useTheme());
  const isStill = useReducedMotion();
  const justFinished = useJustFinished(done, total);
  return (
    <View style={styles.header}>
      <Row style={[styles.title, { height: nameHeight }]}>
        <Avatar person={owner} icon={owner.icon} size={TOUCH_SIZE} />
        <View style={[styles.words, !isCompact && styles.oneLine]}>
          <Label
            heading={2}
            size={isCompact ? 'large' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.name}
          >
            {owner.name}
          </Label>
          <ProgressCount {...{ done, total, color }} size={isCompact ? 'small' : 'large'} />
        </View>
      </Row>
      <ProgressBar share={total && done / total} color={color} height={barHeight} />
      {justFinished && !isStill && <Confetti spread={cardWidth * 0.42} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACE.m },
  title: { gap: SPACE.m },
  words: { flex: 1 },
  oneLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.s,
  },
  name: { flexShrink: 1 },
});

export default ColumnHeader;
