import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { OPACITY } from '../../config/theme';
import Placed from './Placed';
import TaskCard from './TaskCard';
import { MotionContext } from './useMotion';

/** A task's card in its place, dimmed while pressed. The one last lifted is `isOnTop`. */
const MovableTask = ({ x, y, isOnTop, ...card }) => {
  const { isHeld } = card;
  const taskId = card.task.id;
  const { pressedIds } = useContext(MotionContext);
  const dimming = useAnimatedStyle(() => ({
    opacity: pressedIds.get().includes(taskId) ? OPACITY.pressed : 1,
  }));
  return (
    <Placed
      taskId={taskId}
      start={{ x, y }}
      isHeld={isHeld}
      style={[styles.resting, isOnTop && styles.onTop, isHeld && styles.overHeaders, dimming]}
    >
      <TaskCard {...card} />
    </Placed>
  );
};

// A scroll view puts its sticky headers at 10.
const styles = StyleSheet.create({
  resting: { zIndex: 2 },
  onTop: { zIndex: 3 },
  overHeaders: { zIndex: 11 },
});

export default memo(MovableTask);
