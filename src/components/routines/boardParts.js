import { useNavigation } from '@react-navigation/native';
import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { RADIUS } from '../../config/theme';
import { slotOf, spotOf } from '../../domain/routines/boardLayout';
import { useTheme } from '../../hooks/useTheme';
import { inkOf, mix } from '../../utils/color';
import Button from '../common/Button';
import AtTaskSpot from './AtTaskSpot';
import { ColumnBodies, ColumnHeads } from './Columns';
import TaskCard from './TaskCard';
import { MotionContext } from './useMotion';

/** "Add task", at the spot under a column's last card. */
const AddTaskButton = memo(function AddTaskButton({ x, y, owner, width }) {
  const { navigate } = useNavigation();
  return (
    <Button
      kind="plain"
      icon="add"
      label="Add task"
      aria-label={`Add task for ${owner.name}`}
      style={[styles.addTask, { left: x, top: y, width }]}
      onPress={() => navigate('TaskEditor', { ownerId: owner.id })}
    />
  );
});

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
  const spot = useSharedValue(spotOf(home, layout));
  const size = { width: layout.metrics.cardWidth, height: layout.metrics.cardHeight };
  return (
    <AtTaskSpot testID="drop-mark" taskId={taskId} spot={spot} style={[styles.mark, size, look]} />
  );
};

/**
 * The `parts` of the board's scroll view, and the indices of those that stay `pinned`. They are all
 * siblings, so a task that changes column stays the same view: it glides there and keeps the focus.
 */
export function boardParts({ columns, layout, lifted, isNear, ...card }) {
  const { metrics, rows } = layout;
  // Cards of another size are new views, which are in place from their first frame.
  const size = `${metrics.cardWidth} ${metrics.cardHeight}`;

  function drawColumn({ owner, shown }, column) {
    const cards = shown.flatMap((task, index) => {
      const spot = spotOf({ column, index }, layout);
      const isLast = index === shown.length - 1;
      const isOnTop = task.id === lifted.id;
      // A keyboard or a screen reader enters a column at either end, wherever the board is scrolled.
      if (!(index === 0 || isLast || isOnTop || isNear(spot))) return [];
      return (
        <TaskCard
          key={`${task.id} ${size}`}
          isHeld={isOnTop && lifted.isHeld}
          {...{ ...spot, ...card, task, owner, index, isLast, isOnTop, metrics }}
        />
      );
    });
    const end = spotOf({ column, index: shown.length }, layout);
    return [
      ...cards,
      <AddTaskButton key={`add ${owner.id}`} {...end} owner={owner} width={metrics.cardWidth} />,
    ];
  }

  const parts = [];
  const pinned = [];
  for (const { first, height } of rows) {
    const inRow = columns.slice(first, first + metrics.across);
    pinned.push(parts.length);
    parts.push(
      <ColumnHeads key={`heads ${first}`} columns={inRow} metrics={metrics} />,
      <ColumnBodies key={`bodies ${first}`} columns={inRow} rowHeight={height} metrics={metrics} />,
      ...inRow.flatMap((column, at) => drawColumn(column, first + at)),
    );
  }
  if (lifted.isHeld && slotOf(lifted.id, layout)) {
    parts.push(
      <DropMark key="drop mark" taskId={lifted.id} owners={card.owners} layout={layout} />,
    );
  }
  return { parts, pinned };
}

const styles = StyleSheet.create({
  addTask: { position: 'absolute' },
  mark: { zIndex: 1, borderWidth: 2, borderStyle: 'dashed', borderRadius: RADIUS.card },
});
