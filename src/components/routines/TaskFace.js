import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { describeDays } from '../../domain/routines/weekdays';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { selectIsDone } from '../../redux/slices/routines/routineSelectors';
import { inkOf, tintOf } from '../../utils/color';
import { accentRoom, fitText } from '../../utils/fitText';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';
import Tick from '../common/Tick';
import TaskPicture from './TaskPicture';

const DAYS_HEIGHT = 16;

/** Cards are all one size, so a title takes the largest of these that fits. */
const TITLE_SIZES = [28, 24, 20, 18, 16, 14, 12];

/** A task's days, which stand out unless it is daily. */
export const TaskDays = ({ task, ...props }) => {
  const isDaily = !task.weekdays;
  return (
    <Label size="caption" bold={!isDaily} tone={isDaily ? 'quiet' : 'accent'} {...props}>
      {describeDays(task)}
    </Label>
  );
};

function roleProps({ task, owner, isEditing, isDone }) {
  const name = `${task.title}, ${owner.name}`;
  return isEditing
    ? { 'aria-label': task.weekdays ? `Edit ${name}, ${describeDays(task)}` : `Edit ${name}` }
    : { 'aria-label': name, role: 'checkbox', 'aria-checked': isDone, testID: 'routine-task' };
}

/**
 * How a face is arranged: its `frame`, the `room` for its words, and the `corner` for its tick or
 * pencil, unless the tick is beside the title.
 */
function arrange(metrics, isEditing) {
  const { isCompact, isStacked, faceWidth: width, faceHeight: height, picture, tick } = metrics;
  const gap = isCompact ? SPACE.s : SPACE.m;
  if (isStacked) {
    return {
      frame: {
        width,
        height,
        flexDirection: 'column',
        justifyContent: 'space-evenly',
        paddingHorizontal: SPACE.s,
      },
      room: { width: width - 2 * SPACE.s, height: height - picture - SPACE.s },
      corner: { right: SPACE.xs, top: SPACE.xs },
    };
  }
  const hasTickBeside = !isEditing && !isCompact;
  const paddingRight = hasTickBeside ? gap : SPACE.xs;
  const taken = picture + 2 * gap + (hasTickBeside ? tick + gap : 0) + paddingRight;
  return {
    frame: { width, height, flexDirection: 'row', gap, paddingLeft: gap, paddingRight },
    room: { width: width - taken, height },
    corner: !hasTickBeside && { left: gap + picture - 18, top: (height + picture) / 2 - 20 },
  };
}

/** A task's picture, title and tick. */
const TaskFace = ({ task, owner, isEditing, metrics, ...tap }) => {
  const styles = useStyles();
  const theme = useTheme();
  const isDone = useSelector((state) => selectIsDone(state, task.id)) && !isEditing;
  const { scale, largestTitle, isStacked } = metrics;
  const { frame, room, corner } = arrange(metrics, isEditing);
  const hasDays = isEditing && !metrics.hasArrowsBelow;
  const height = room.height / scale - SPACE.s - (hasDays ? DAYS_HEIGHT : 0);
  const sizes = TITLE_SIZES.filter((size) => size <= largestTitle);
  const { size, lineHeight } = fitText(task.title, { width: room.width / scale, height }, sizes);

  const tick = <Tick isChecked={isDone} size={metrics.tick} color={inkOf(owner.color, theme)} />;
  const title = (
    <Label
      bold
      tone={isDone ? 'quiet' : 'text'}
      numberOfLines={Math.floor(height / lineHeight)}
      style={[
        { fontSize: size, lineHeight, ...accentRoom(size) },
        isStacked ? styles.centred : !hasDays && styles.words,
        isDone && styles.struck,
      ]}
    >
      {task.title}
    </Label>
  );

  return (
    <Tap
      {...roleProps({ task, owner, isEditing, isDone })}
      {...tap}
      style={[styles.face, frame, isDone && { backgroundColor: tintOf(owner.color, theme) }]}
    >
      <TaskPicture icon={task.icon} color={owner.color} size={metrics.picture} />
      {hasDays ? (
        <View style={styles.words}>
          {title}
          <TaskDays task={task} numberOfLines={1} />
        </View>
      ) : (
        title
      )}
      {corner ? (
        <View
          style={[styles.badge, corner, isEditing ? styles.pencil : !isStacked && styles.backed]}
        >
          {isEditing ? <Icon name="pencil" size={12} tone="onFill" /> : tick}
        </View>
      ) : (
        tick
      )}
    </Tap>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    face: { alignItems: 'center', borderRadius: RADIUS.card },
    words: { flex: 1 },
    centred: { maxWidth: '100%', textAlign: 'center' },
    struck: { textDecorationLine: 'line-through' },
    badge: { position: 'absolute', borderRadius: RADIUS.round },
    backed: { backgroundColor: colors.raised },
    pencil: { padding: SPACE.xs, backgroundColor: colors.accentFill },
  }),
);

export default TaskFace;
