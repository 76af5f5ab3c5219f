import { memo, useCallback, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { LIFTED_TRANSFORM } from '../../config/dragging';
import { OPACITY, RADIUS, SPACE } from '../../config/theme';
import { themedStyles, useReducedMotion } from '../../hooks/useTheme';
import Button from '../common/Button';
import Row from '../common/Row';
import AtTaskSpot from './AtTaskSpot';
import TaskFace, { TaskDays } from './TaskFace';
import { MotionContext } from './useMotion';

/** Fingers belong to the board's gesture. The face's own Tap serves keyboards and screen readers. */
const keepFingersFromTap = () => true;

/** The props that offer these choices, each `{ label, run }`, to a screen reader. */
const screenReaderActions = (choices) => ({
  accessibilityActions: choices.map(({ label }) => ({ name: label, label })),
  onAccessibilityAction: ({ nativeEvent }) =>
    choices.find(({ label }) => label === nativeEvent.actionName).run(),
});

/** A task to tick, or in Edit one to open, with its arrows. `actions` are `useTaskActions`. */
const CardContent = memo(function CardContent({
  task,
  owner,
  owners,
  index,
  isLast,
  isHeld,
  isEditing,
  metrics,
  actions,
}) {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const { cardWidth, cardHeight, hasArrowsBelow } = metrics;

  const moveTo =
    ({ id }, place) =>
    () =>
      actions.move(task.id, id, place);
  const steps = [
    { way: 'up', label: 'Move up', isPossible: index > 0, run: moveTo(owner, index - 1) },
    { way: 'down', label: 'Move down', isPossible: !isLast, run: moveTo(owner, index + 1) },
  ];
  const choices = [
    ...steps.filter(({ isPossible }) => isPossible),
    ...owners
      .filter((other) => other !== owner)
      .map((other) => ({ label: `Move to ${other.name}`, run: moveTo(other, Infinity) })),
    { label: 'Edit', run: () => actions.edit(task.id) },
  ];

  return (
    <View
      style={[
        styles.card,
        { width: cardWidth, height: cardHeight, flexDirection: hasArrowsBelow ? 'column' : 'row' },
        isHeld && styles.held,
        isHeld && !isStill && styles.tilted,
      ]}
    >
      <View onStartShouldSetResponderCapture={keepFingersFromTap}>
        <TaskFace
          {...{ task, owner, isEditing, metrics }}
          {...screenReaderActions(choices)}
          onPress={() => actions.tap(task.id)}
        />
      </View>
      {isEditing && (
        <Row style={[styles.tools, hasArrowsBelow && styles.toolsBelow]}>
          {hasArrowsBelow && <TaskDays task={task} numberOfLines={2} style={styles.days} />}
          {steps.map(({ way, isPossible, run }) => (
            <Button
              key={way}
              iconOnly
              kind="plain"
              icon={`arrow-${way}`}
              label={`Move ${task.title} ${way}, ${owner.name}`}
              disabled={!isPossible}
              onPress={run}
            />
          ))}
        </Row>
      )}
    </View>
  );
});

/** A card's spot as a shared value. The touch rules are told of it, so they know what is where. */
function useDrawnSpot(taskId, start) {
  const { drawn } = useContext(MotionContext);
  const spot = useSharedValue(start);
  const report = useCallback(
    (at) => {
      'worklet';
      drawn.modify((spots) => {
        'worklet';
        spots[taskId] = at && { x: at.x, y: at.y };
        return spots;
      }, false);
    },
    [drawn, taskId],
  );
  useAnimatedReaction(() => spot.get(), report, [report]);
  useEffect(() => () => report(null), [report]);
  return spot;
}

/** A task's card in its place, dimmed while pressed. The one last lifted is `isOnTop`. */
const TaskCard = ({ x, y, isOnTop, ...card }) => {
  const styles = useStyles();
  const { isHeld } = card;
  const taskId = card.task.id;
  const { pressedIds } = useContext(MotionContext);
  const spot = useDrawnSpot(taskId, { x, y });
  const dimming = useAnimatedStyle(() => ({
    opacity: pressedIds.get().includes(taskId) ? OPACITY.pressed : 1,
  }));
  return (
    <AtTaskSpot
      taskId={taskId}
      spot={spot}
      isHeld={isHeld}
      style={[styles.resting, isOnTop && styles.onTop, isHeld && styles.overHeaders, dimming]}
    >
      <CardContent {...card} />
    </AtTaskSpot>
  );
};

const useStyles = themedStyles(({ colors, shadow, liftedShadow }) =>
  StyleSheet.create({
    resting: { zIndex: 2 },
    onTop: { zIndex: 3 },
    // A scroll view puts its sticky headers at 10.
    overHeaders: { zIndex: 11 },
    card: { borderRadius: RADIUS.card, backgroundColor: colors.raised, boxShadow: shadow },
    held: { boxShadow: liftedShadow },
    tilted: { transform: LIFTED_TRANSFORM },
    tools: { flex: 1, gap: 0 },
    toolsBelow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
    days: { flex: 1, paddingLeft: SPACE.s },
  }),
);

export default memo(TaskCard);
