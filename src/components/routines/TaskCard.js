import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { describeDays } from '../../domain/routines/weekdays';
import { themedStyles, useReducedMotion, useTheme } from '../../hooks/useTheme';
import { selectIsDone } from '../../redux/slices/routines/routineSelectors';
import { tintOf } from '../../utils/color';
import Button from '../common/Button';
import Row from '../common/Row';
import Tap from '../common/Tap';
import TaskDays from './TaskDays';
import TaskFace from './TaskFace';

/** Fingers are the board's gesture's. The Tap on a card serves keyboards and screen readers. */
const keepFingersFromTap = () => true;

/** A task to tick, or in Edit one to open, with its arrows. `actions` are `useTaskActions`. */
const TaskCard = ({ task, owner, owners, index, isLast, isHeld, isEditing, metrics, actions }) => {
  const styles = useStyles();
  const theme = useTheme();
  const isStill = useReducedMotion();
  const isDone = useSelector((state) => selectIsDone(state, task.id)) && !isEditing;
  const { cardWidth, cardHeight, faceWidth, faceHeight, hasArrowsBelow } = metrics;

  const steps = [
    { way: 'up', isPossible: index > 0, run: () => actions.move(task.id, owner.id, index - 1) },
    { way: 'down', isPossible: !isLast, run: () => actions.move(task.id, owner.id, index + 1) },
  ];
  const spokenActions = [
    ...steps.filter(({ isPossible }) => isPossible).map(({ way, run }) => [`Move ${way}`, run]),
    ...owners
      .filter((other) => other !== owner)
      .map(({ id, name }) => [`Move to ${name}`, () => actions.move(task.id, id, Infinity)]),
    ['Edit', () => actions.edit(task.id)],
  ];
  const name = `${task.title}, ${owner.name}`;

  return (
    <View
      style={[
        styles.card,
        { width: cardWidth, height: cardHeight, flexDirection: hasArrowsBelow ? 'column' : 'row' },
        isDone ? { backgroundColor: tintOf(owner.color, theme) } : styles.open,
        isHeld && styles.held,
        isHeld && !isStill && styles.tilted,
      ]}
    >
      <View onStartShouldSetResponderCapture={keepFingersFromTap}>
        <Tap
          {...(isEditing
            ? { 'aria-label': `Edit ${name}${task.weekdays ? `, ${describeDays(task)}` : ''}` }
            : {
                'aria-label': name,
                role: 'checkbox',
                'aria-checked': isDone,
                testID: 'routine-task',
              })}
          accessibilityActions={spokenActions.map(([label]) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            new Map(spokenActions).get(nativeEvent.actionName)()
          }
          onPress={() => actions.tap(task.id)}
          style={[styles.card, { width: faceWidth, height: faceHeight }]}
        >
          <TaskFace {...{ task, owner, isDone, isEditing, metrics }} />
        </Tap>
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
};

const useStyles = themedStyles(({ colors, shadow, liftedShadow }) =>
  StyleSheet.create({
    card: { borderRadius: RADIUS.card },
    open: { backgroundColor: colors.raised, boxShadow: shadow },
    held: { boxShadow: liftedShadow },
    tilted: { transform: [{ rotate: '-1.5deg' }, { scale: 1.04 }] },
    tools: { flex: 1, gap: 0 },
    toolsBelow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
    days: { flex: 1, paddingLeft: SPACE.s },
  }),
);

export default memo(TaskCard);
