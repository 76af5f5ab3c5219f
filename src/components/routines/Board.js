import { useCallback } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectIsEditing, selectShownSection } from '../../redux/slices/routines/routinesSlice';
import { selectColumns, selectColumnOwners } from '../../redux/slices/routines/routineTasks';
import Label from '../common/Label';
import BoardHint from './BoardHint';
import ColumnFooter from './ColumnFooter';
import ColumnFrame from './ColumnFrame';
import DropMark from './DropMark';
import MovableTask from './MovableTask';
import { useBoardDrag } from './useBoardDrag';
import { useBoardLayout } from './useBoardLayout';
import { useIsNear } from './useIsNear';
import { MotionContext } from './useSpot';
import { useTaskActions } from './useTaskActions';

/**
 * The columns of the shown section. All their parts are siblings, in reading order, so a task that
 * changes column stays the same view: it glides there and keeps the focus.
 */
const Board = () => {
  const section = useSelector(selectShownSection);
  const isEditing = useSelector(selectIsEditing);
  const owners = useSelector(selectColumnOwners);
  const columns = useSelector((state) => selectColumns(state, section));
  const hasChildren = owners.length > 1;
  const needsHint = !hasChildren || columns.every(({ tasks }) => tasks.length === 0);

  const { actions, news } = useTaskActions();
  const { metrics, order, layout, onBoardLayout, onViewLayout } = useBoardLayout(
    columns,
    isEditing,
    !needsHint,
  );
  const { scrollRef, boardRef, onScroll, gesture, motion, lifted } = useBoardDrag({
    order,
    metrics,
    height: layout.height,
    onTap: actions.tap,
    onDrop: useCallback(
      (id, { column, index }) => actions.move(id, owners[column].id, index),
      [actions, owners],
    ),
  });

  const isNear = useIsNear(motion.scrolled, metrics, order.flat().length);

  function drawTask(owner, task, isFirst, isLast) {
    const spot = layout.tasks[task.id];
    const isOnTop = task.id === lifted.id;
    // A keyboard or a screen reader enters a column at either end, wherever the board is scrolled.
    if (!(isFirst || isLast || isOnTop || isNear(spot))) return [];
    return (
      <MovableTask
        key={task.id}
        {...spot}
        isHeld={isOnTop && lifted.isHeld}
        isRestless={lifted.isHeld}
        {...{ task, owner, owners, isOnTop, isFirst, isLast, isEditing, metrics, actions }}
      />
    );
  }

  const parts = columns.flatMap(({ owner, tasks }, column) => [
    <ColumnFrame
      key={`frame ${owner.id}`}
      start={layout.columns[column]}
      {...{ column, owner, tasks, section, metrics }}
    />,
    ...tasks.flatMap((task, index) =>
      drawTask(owner, task, index === 0, index === tasks.length - 1),
    ),
    <ColumnFooter
      key={`footer ${owner.id}`}
      start={layout.footers[column]}
      {...{ column, owner, metrics }}
    />,
  ]);
  const heldHome = lifted.isHeld && layout.tasks[lifted.id];

  return (
    <MotionContext value={motion}>
      <Animated.ScrollView
        ref={scrollRef}
        testID="routine-board"
        style={styles.view}
        contentContainerStyle={styles.content}
        onLayout={onViewLayout}
        onScroll={onScroll}
      >
        <GestureDetector gesture={gesture} touchAction="manipulation">
          <View
            ref={boardRef}
            collapsable={false}
            style={[styles.board, { height: layout.height }]}
            onLayout={onBoardLayout}
          >
            {parts}
            {heldHome && <DropMark taskId={lifted.id} start={heldHome} {...{ owners, metrics }} />}
          </View>
        </GestureDetector>
        {needsHint && <BoardHint hasChildren={hasChildren} section={section} />}
      </Animated.ScrollView>
      {Platform.OS === 'web' && (
        <Label aria-live="polite" style={styles.unseen}>
          {news}
        </Label>
      )}
    </MotionContext>
  );
};

const styles = StyleSheet.create({
  view: Platform.select({ web: { willChange: 'scroll-position' }, default: {} }),
  content: { flexGrow: 1 },
  board: { zIndex: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

export default Board;
