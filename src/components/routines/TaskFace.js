import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE, TEXT_SIZES } from '../../config/theme';
import { describeDays } from '../../domain/routines/weekdays';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { selectIsDone } from '../../redux/slices/routines/routineSelectors';
import { inkOf, tintOf } from '../../utils/color';
import { fitText } from '../../utils/fitText';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';
import Tick from '../common/Tick';
import TaskPicture from './TaskPicture';

const DAYS_HEIGHT = 16;

/** Cards are all one size, so a title takes the largest of these that fits. */
const TITLE_SIZES = [20, 18, 16, 14, 12];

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

/** A task's picture, title and tick. On a compact card the tick sits on the picture's corner. */
const TaskFace = ({ task, owner, isEditing, metrics, ...tap }) => {
  const styles = useStyles();
  const theme = useTheme();
  const isDone = useSelector((state) => selectIsDone(state, task.id)) && !isEditing;
  const { isCompact, isWide, faceWidth: width, faceHeight: height, picture, scale } = metrics;
  const hasTickBeside = !isEditing && !isCompact;
  const hasDays = isEditing && !metrics.hasArrowsBelow;
  const gap = isCompact ? SPACE.s : SPACE.m;
  const paddingRight = hasTickBeside ? gap : SPACE.xs;
  const taken = picture + 2 * gap + (hasTickBeside ? metrics.tick + gap : 0) + paddingRight;
  const room = {
    width: (width - taken) / scale,
    height: height / scale - SPACE.s - (hasDays ? DAYS_HEIGHT : 0),
  };
  const largest = isWide ? TITLE_SIZES[0] : TEXT_SIZES[isCompact ? 'body' : 'large'];
  const { size, lineHeight } = fitText(
    task.title,
    room,
    TITLE_SIZES.filter((one) => one <= largest),
  );

  const tick = <Tick isChecked={isDone} size={metrics.tick} color={inkOf(owner.color, theme)} />;
  const title = (
    <Label
      bold
      tone={isDone ? 'quiet' : 'text'}
      numberOfLines={Math.floor(room.height / lineHeight)}
      style={[{ fontSize: size, lineHeight }, !hasDays && styles.words, isDone && styles.struck]}
    >
      {task.title}
    </Label>
  );
  const corner = { left: gap + picture - 18, top: (height + picture) / 2 - 20 };

  return (
    <Tap
      {...roleProps({ task, owner, isEditing, isDone })}
      {...tap}
      style={[
        styles.face,
        { width, height, gap, paddingLeft: gap, paddingRight },
        isDone && { backgroundColor: tintOf(owner.color, theme) },
      ]}
    >
      <TaskPicture icon={task.icon} color={owner.color} size={picture} />
      {hasDays ? (
        <View style={styles.words}>
          {title}
          <TaskDays task={task} numberOfLines={1} />
        </View>
      ) : (
        title
      )}
      {hasTickBeside ? (
        tick
      ) : (
        <View style={[styles.badge, corner, isEditing && styles.pencil]}>
          {isEditing ? <Icon name="pencil" size={12} tone="onFill" /> : tick}
        </View>
      )}
    </Tap>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    face: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
    words: { flex: 1 },
    struck: { textDecorationLine: 'line-through' },
    badge: { position: 'absolute', borderRadius: RADIUS.round, backgroundColor: colors.raised },
    pencil: { padding: SPACE.xs, backgroundColor: colors.accentFill },
  }),
);

export default TaskFace;
