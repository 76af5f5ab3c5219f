import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { selectCalendarError, selectHasRead } from '../../redux/slices/calendar/calendarSlice';
import { selectZoneOffset } from '../../redux/slices/clock/clockSlice';
import { selectWeekStartsOn } from '../../redux/slices/settings/settings';
import { selectShownWeek } from '../../redux/slices/week/weekSlice';
import { rangeOfDays } from '../../utils/days';
import Label from '../common/Label';
import WeekPager from './WeekPager';

const selectShownRange = createSelector([selectShownWeek, selectZoneOffset], (week) =>
  rangeOfDays(week, 7),
);

/** A week that has not been read must not pass for a free one. */
const UnreadNote = () => {
  const styles = useStyles();
  const hasRead = useSelector((state) => selectHasRead(state, selectShownRange(state)));
  const hasFailed = useSelector(selectCalendarError) !== null;
  if (hasRead) return null;
  return (
    <Label bold tone="quiet" style={styles.note}>
      {hasFailed ? 'This week’s events are not known' : 'Reading the calendar…'}
    </Label>
  );
};

const WeekBoard = () => {
  const styles = useStyles();
  const weekStartsOn = useSelector(selectWeekStartsOn);
  const [size, setSize] = useState(null);

  function measure({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    // A hidden tab can measure as nothing.
    if (width > 0 && (width !== size?.width || height !== size?.height)) setSize({ width, height });
  }

  return (
    <View testID="week-board" onLayout={measure} style={styles.board}>
      {size && <WeekPager key={weekStartsOn} size={size} />}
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
      ...Platform.select({ web: { contain: 'strict' } }),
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
