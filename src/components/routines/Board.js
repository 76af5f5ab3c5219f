import { useCallback } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectIsEditing, selectShownSection } from '../../redux/slices/boardSlice';
import { selectColumns, selectOwners } from '../../redux/slices/routineTasks';
import Label from '../common/Label';
import BoardHint from './BoardHint';
import ColumnFooter from './ColumnFooter';
import ColumnFrame from './ColumnFrame';
import DropMark from './DropMark';
import MovableTask from './MovableTask';
import { useBoardDrag } from './useBoardDrag';
import { useBoardLayout } from './useBoardLayout';
import { MotionContext } from './useSpot';
import { useTaskActions } from './useTaskActions';

/**
 * The columns of the shown section. All their parts are siblings, in reading order, so a task that
 * changes column stays the same view: it glides there and keeps the focus.
 */
const Board = () => {
  const section = useSelector(selectShownSection);
  const isEditing = useSelector(selectIsEditing);
  const owners = useSelector(selectOwners);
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

  const parts = columns.flatMap(({ owner, tasks }, column) => [
    <ColumnFrame
      key={`frame ${owner.id}`}
      start={layout.columns[column]}
      {...{ column, owner, tasks, section, metrics }}
    />,
    ...tasks.map((task, index) => (
      <MovableTask
        key={task.id}
        {...layout.tasks[task.id]}
        isOnTop={task.id === lifted.id}
        isHeld={task.id === lifted.id && lifted.isHeld}
        isFirst={index === 0}
        isLast={index === tasks.length - 1}
        {...{ task, owner, owners, isEditing, metrics, actions }}
      />
    )),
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
  content: { flexGrow: 1 },
  board: { zIndex: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

export default Board;
