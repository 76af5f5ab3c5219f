import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../config/theme';
import { themedStyles, useReducedMotion } from '../../hooks/useTheme';
import Placed from './Placed';
import TaskCard from './TaskCard';

/** Carries a task's card to its place, or under the finger. The one last lifted is `isOnTop`. */
const MovableTask = ({ x, y, isHeld, isRestless, isOnTop, ...card }) => {
  const styles = useStyles();
  return (
    <Placed
      group="tasks"
      name={card.task.id}
      start={{ x, y }}
      isHeld={isHeld}
      isRestless={isRestless}
      isTilted={!useReducedMotion() && isHeld}
      zIndex={isOnTop ? 3 : 2}
      style={isHeld && styles.held}
    >
      <TaskCard {...card} />
    </Placed>
  );
};

const useStyles = themedStyles(({ liftedShadow }) =>
  StyleSheet.create({
    held: { borderRadius: RADIUS.card, boxShadow: liftedShadow },
  }),
);

export default memo(MovableTask);
