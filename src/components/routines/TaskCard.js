import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { fitTitle } from '../../domain/routines/boardMetrics';
import { useInstantToggle } from '../../hooks/useInstantToggle';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { selectIsDone } from '../../redux/slices/routines/routineTicks';
import { inkOf, tintOf } from '../../utils/color';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';
import Tick from '../common/Tick';
import TaskPicture from './TaskPicture';

const ROOMY = { picture: 52, check: 36, gap: SPACE.m };
const COMPACT = { picture: 44, check: 28, gap: 6 };

const ARROWS = [
  { name: 'up', step: -1 },
  { name: 'down', step: 1 },
];

/** A task to tick, or in edit mode one to open, with its arrows. `actions` are `useTaskActions`. */
const TaskCard = ({ task, owner, owners, isFirst, isLast, isEditing, metrics, actions }) => {
  const styles = useStyles();
  const theme = useTheme();
  const isTicked = useSelector((state) => selectIsDone(state, task.id)) && !isEditing;
  const [isDone, toggle] = useInstantToggle(isTicked, () => actions.tick(task.id));
  const { cardWidth: width, cardHeight: height, arrowsWidth, scale } = metrics;
  const { picture, check, gap } = metrics.isCompact ? COMPACT : ROOMY;
  const titleWidth = width - picture - 3 * gap - (arrowsWidth || check + gap);
  const { lines, ...font } = fitTitle(task.title, titleWidth / scale);

  const canStep = (step) => (step < 0 ? !isFirst : !isLast);
  const spokenActions = [
    ...ARROWS.filter(({ step }) => canStep(step)).map(({ name, step }) => ({
      name: `Move ${name}`,
      run: () => actions.step(task.id, step),
    })),
    ...owners
      .filter((other) => other !== owner)
      .map(({ id, name }) => ({ name: `Move to ${name}`, run: () => actions.handTo(task.id, id) })),
    { name: 'Edit', run: () => actions.edit(task.id) },
  ];

  const surface = isDone ? { backgroundColor: tintOf(owner.color, theme) } : styles.open;
  return (
    <View style={[styles.card, surface, { width, height }]}>
      <Tap
        {...(isEditing
          ? { 'aria-label': `Edit ${task.title}, ${owner.name}` }
          : {
              testID: 'routine-task',
              role: 'checkbox',
              'aria-checked': isDone,
              'aria-label': `${task.title}, ${owner.name}`,
            })}
        accessibilityActions={spokenActions.map(({ name }) => ({ name, label: name }))}
        onAccessibilityAction={({ nativeEvent }) =>
          spokenActions.find(({ name }) => name === nativeEvent.actionName).run()
        }
        onPress={isEditing ? () => actions.edit(task.id) : toggle}
        style={[styles.face, { gap, paddingHorizontal: gap }]}
      >
        <TaskPicture icon={task.icon} color={owner.color} size={picture}>
          {isEditing && (
            <View style={styles.badge}>
              <Icon name="pencil" size={12} tone="onFill" />
            </View>
          )}
        </TaskPicture>
        <Label
          bold
          tone={isDone ? 'quiet' : 'text'}
          numberOfLines={lines}
          style={[styles.title, font, isDone && styles.struck]}
        >
          {task.title}
        </Label>
        {!isEditing && <Tick isChecked={isDone} size={check} color={inkOf(owner.color, theme)} />}
      </Tap>
      {isEditing &&
        ARROWS.map(({ name, step }) => (
          <Button
            key={name}
            iconOnly
            kind="plain"
            icon={`arrow-${name}`}
            label={`Move ${task.title} ${name}, ${owner.name}`}
            disabled={!canStep(step)}
            onPress={() => actions.step(task.id, step)}
          />
        ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', borderRadius: RADIUS.card },
    open: { backgroundColor: colors.raised, boxShadow: shadow },
    face: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
    title: { flex: 1 },
    struck: { textDecorationLine: 'line-through' },
    badge: {
      position: 'absolute',
      right: -2,
      bottom: -2,
      padding: SPACE.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colors.accentFill,
    },
  }),
);

export default memo(TaskCard);
