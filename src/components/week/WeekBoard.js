import { useDeferredValue, useLayoutEffect, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { useIsTabShown } from '../../hooks/useIsTabShown';
import { themedStyles } from '../../hooks/useTheme';
import { selectCalendarError, selectHasRead } from '../../redux/slices/calendar/calendarSlice';
import { selectShownAgenda } from '../../redux/slices/week/weekSelectors';
import { selectIsList } from '../../redux/slices/week/weekSlice';
import { isSame } from '../../utils/collections';
import Label from '../common/Label';
import WeekGrid from './WeekGrid';
import WeekList from './WeekList';

function sizeAfter(size, box) {
  // A hidden tab can measure as nothing.
  if (!box?.width) return size;
  const next = { width: Math.round(box.width), height: Math.round(box.height) };
  return isSame(size, next) ? size : next;
}

/** The `size` of the view that takes `ref` and `onLayout`. It is first read before the view is painted. */
function useSize() {
  const ref = useRef(null);
  const [size, measure] = useReducer(sizeAfter, null);
  useLayoutEffect(() => measure(ref.current.getBoundingClientRect?.()), []);
  return { size, ref, onLayout: ({ nativeEvent }) => measure(nativeEvent.layout) };
}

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
  const size = useIsTabShown() ? room : deferredRoom;
  const Week = isList ? WeekList : WeekGrid;

  return (
    <View testID="week-board" {...measured} style={styles.board}>
      {size && <Week size={size} />}
      <UnreadNote />
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    board: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
    note: {
      padding: SPACE.m,
      borderRadius: RADIUS.card,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
  }),
);

export default WeekBoard;
