import { useRoute } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { useIsTabShown } from '../../hooks/useIsTabShown';
import { themedStyles } from '../../hooks/useTheme';
import { selectCalendarError, selectHasRead } from '../../redux/slices/calendar/calendarSlice';
import { selectShownAgenda } from '../../redux/slices/week/weekSelectors';
import { selectIsList } from '../../redux/slices/week/weekSlice';
import Label from '../common/Label';
import { useSize } from './useSize';
import WeekGrid from './WeekGrid';
import WeekList from './WeekList';

/** A week that has not been read must not pass for a free one. */
const UnreadNote = () => {
  const styles = useStyles();
  const hasRead = useSelector((state) => selectHasRead(state, selectShownAgenda(state)));
  const hasFailed = useSelector(selectCalendarError) !== null;
  if (hasRead) return null;
  return (
    <Label bold tone="quiet" style={styles.note}>
      {hasFailed ? 'This week’s events are not known' : 'Reading the calendar…'}
    </Label>
  );
};

/** The room that the toolbar leaves, filled with the grid or the list. */
const WeekBoard = () => {
  const styles = useStyles();
  const isList = useSelector(selectIsList);
  const { size: room, ...measured } = useSize();
  // Behind another tab the weeks are drawn in slices, between which taps are answered.
  const deferredRoom = useDeferredValue(room);
  const size = useIsTabShown(useRoute()) ? room : deferredRoom;
  const Week = isList ? WeekList : WeekGrid;

  return (
    <View testID="week-board" {...measured} style={[styles.board, !isList && styles.card]}>
      {size && <Week size={size} />}
      <UnreadNote />
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    board: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    card: { borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: shadow },
    note: {
      padding: SPACE.m,
      borderRadius: RADIUS.card,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
  }),
);

export default WeekBoard;
