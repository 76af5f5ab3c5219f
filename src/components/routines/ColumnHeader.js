import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme';
import { PINNED_TEXT_SCALE } from '../../domain/routines/boardMetrics';
import { isAllDone } from '../../domain/routines/completions';
import { useIsTablet, useReducedMotion } from '../../hooks/useTheme';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import Confetti from './Confetti';
import ProgressCount from './ProgressCount';
import { useProgress } from './useProgress';

/** Whether the last task was ticked just now, and not before the column was drawn or rearranged. */
function useJustFinished(done, total) {
  const [last, setLast] = useState({ done, total, isFinish: false });
  if (last.done !== done || last.total !== total) {
    setLast({ done, total, isFinish: last.total === total && isAllDone(done, total) });
  }
  return last.isFinish;
}

const ColumnHeader = ({ column, metrics }) => {
  const { owner } = column;
  const { avatar, nameHeight, cardWidth, isCompact, isWide } = metrics;
  const { done, total, color } = useProgress(column);
  const isLarge = useIsTablet() && !isCompact;
  const isStill = useReducedMotion();
  const justFinished = useJustFinished(done, total);
  return (
    <View style={styles.header}>
      <Row style={[{ height: nameHeight }, isLarge && styles.large]}>
        <Avatar person={owner} icon={owner.icon} size={avatar} />
        <View style={[styles.words, isWide && styles.oneLine]}>
          <Label
            heading={2}
            size={isLarge ? 'title' : 'large'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            style={styles.name}
          >
            {owner.name}
          </Label>
          <ProgressCount
            {...{ done, total, color }}
            size={isLarge ? 'large' : 'small'}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          />
        </View>
      </Row>
      <ProgressBar share={total && done / total} color={color} />
      {justFinished && !isStill && <Confetti spread={cardWidth * 0.42} rise={nameHeight} />}
    </View>
  );
};

const styles = StyleSheet.create({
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
});

export default ColumnHeader;
