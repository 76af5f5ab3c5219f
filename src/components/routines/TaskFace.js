import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TEXT_SIZES } from '../../config/theme';
import { fitTitle } from '../../domain/routines/fitTitle';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { inkOf } from '../../utils/color';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tick from '../common/Tick';
import TaskDays from './TaskDays';
import TaskPicture from './TaskPicture';

const DAYS_HEIGHT = 16;

/** A task's picture, title and tick. On a compact card the tick sits on the picture's corner. */
const TaskFace = ({ task, owner, isDone, isEditing, metrics }) => {
  const styles = useStyles();
  const color = inkOf(owner.color, useTheme());
  const { isCompact, faceWidth, faceHeight, picture, scale } = metrics;
  const gap = isCompact ? SPACE.s : SPACE.m;
  const hasTickBeside = !isEditing && !isCompact;
  const hasDays = isEditing && !metrics.hasArrowsBelow;
  const { lines, ...font } = fitTitle(task.title, {
    width:
      (faceWidth - picture - 2 * gap - (hasTickBeside ? metrics.tick + 2 * gap : SPACE.xs)) / scale,
    height: faceHeight / scale - SPACE.s - (hasDays ? DAYS_HEIGHT : 0),
    largest: metrics.isWide ? undefined : TEXT_SIZES[isCompact ? 'body' : 'large'],
  });
  const tick = <Tick isChecked={isDone} size={metrics.tick} color={color} />;

  return (
    <View
      style={[styles.face, { gap, paddingLeft: gap, paddingRight: hasTickBeside ? gap : SPACE.xs }]}
    >
      <View>
        <TaskPicture icon={task.icon} color={owner.color} size={picture} />
        {!hasTickBeside && (
          <View style={[styles.corner, isEditing && styles.pencil]}>
            {isEditing ? <Icon name="pencil" size={12} tone="onFill" /> : tick}
          </View>
        )}
      </View>
      <View style={styles.words}>
        <Label
          bold
          tone={isDone ? 'quiet' : 'text'}
          numberOfLines={lines}
          style={[font, isDone && styles.struck]}
        >
          {task.title}
        </Label>
        {hasDays && <TaskDays task={task} numberOfLines={1} />}
      </View>
      {hasTickBeside && tick}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    face: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    words: { flex: 1 },
    struck: { textDecorationLine: 'line-through' },
    corner: {
      position: 'absolute',
      right: -5,
      bottom: -7,
      borderRadius: RADIUS.round,
      backgroundColor: colors.raised,
    },
    pencil: { right: -2, bottom: -2, padding: SPACE.xs, backgroundColor: colors.accentFill },
  }),
);

export default TaskFace;
