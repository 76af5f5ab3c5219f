import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { SECTIONS } from '../../config/routines';
import { SPACE } from '../../config/theme';
import { progressText } from '../../domain/routines/completions';
import { useTheme } from '../../hooks/useTheme';
import { selectCurrentSection } from '../../redux/slices/routines/routinesSlice';
import { selectColumns, selectDoneCount } from '../../redux/slices/routines/routineSelectors';
import { inkOf } from '../../utils/color';
import Avatar from '../common/Avatar';
import Label from '../common/Label';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import ProgressCount from '../routines/ProgressCount';
import TodayCard from './TodayCard';

/** More columns than this go two to a line, so that the cards below stay on screen. */
const MOST_FULL_LINES = 4;

const OwnerProgress = memo(function OwnerProgress({ owner, done, total, isHalf }) {
  const color = inkOf(owner.color, useTheme());
  return (
    <Row style={isHalf ? styles.half : styles.full}>
      {!isHalf && <Avatar person={owner} icon={owner.icon} size={36} />}
      <View style={styles.figures}>
        <Row spread>
          <Label bold size={isHalf ? 'body' : 'large'} numberOfLines={1} style={styles.name}>
            {owner.name}
          </Label>
          <ProgressCount {...{ done, total, color }} size={isHalf ? 'small' : 'large'} />
        </Row>
        <ProgressBar share={done / total} color={color} />
      </View>
    </Row>
  );
});

const RoutineCard = () => {
  const section = useSelector(selectCurrentSection);
  const allColumns = useSelector((state) => selectColumns(state, section));
  const columns = allColumns.filter(({ due }) => due.length > 0);
  const emptyText = allColumns.some(({ tasks }) => tasks.length > 0)
    ? 'Nothing today.'
    : 'No tasks yet. Tap to add some.';
  const doneCounts = useSelector(
    (state) => columns.map(({ due }) => selectDoneCount(state, due)),
    shallowEqual,
  );
  const lines = columns.map(({ owner, due }, index) => ({
    owner,
    done: doneCounts[index],
    total: due.length,
  }));
  const summary = lines.map(
    ({ owner, done, total }) => `${owner.name} ${progressText(done, total)}`,
  );
  const { label, icon } = SECTIONS.find(({ id }) => id === section);

  return (
    <TodayCard
      tab="Routines"
      icon={icon}
      title={`${label} routine`}
      summary={summary.join(', ') || emptyText}
    >
      {lines.length === 0 ? (
        <Label size="large" tone="quiet">
          {emptyText}
        </Label>
      ) : (
        <Row wrap style={styles.lines}>
          {lines.map((line) => (
            <OwnerProgress key={line.owner.id} {...line} isHalf={lines.length > MOST_FULL_LINES} />
          ))}
        </Row>
      )}
    </TodayCard>
  );
};

const styles = StyleSheet.create({
  lines: { columnGap: SPACE.l },
  full: { width: '100%', gap: SPACE.m },
  half: { width: '46%' },
  figures: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
});

export default RoutineCard;
