import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { rightOf } from '../../domain/week/boxes';
import { themedStyles } from '../../hooks/useTheme';

/** What lies under a day's events: its line, today's tint, and the lanes or the rails' track. */
const DayGround = ({ placed: { agenda, column, form, lanes } }) => {
  const styles = useStyles();
  const { left, width } = column;
  return (
    <View style={[styles.strip, styles.day, agenda.isToday && styles.today, { left, width }]}>
      {form === 'captioned' && (
        <View style={[styles.strip, styles.track, { width: rightOf(lanes.at(-1)) + 1 }]} />
      )}
      {form === 'blocks' &&
        lanes
          .slice(1)
          .map((lane) => (
            <View key={lane.person.id} style={[styles.strip, styles.line, { left: lane.left }]} />
          ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    strip: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
    day: { borderLeftWidth: 1, borderColor: colors.dayLine },
    today: { backgroundColor: colors.today },
    track: { backgroundColor: colors.track },
    line: { width: 1, backgroundColor: colors.line },
  }),
);

export default memo(DayGround);
