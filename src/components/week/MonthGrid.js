import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { monthOf } from '../../domain/week/month';
import { themedStyles } from '../../hooks/useTheme';
import { formatDay } from '../../utils/format';
import Label from '../common/Label';
import Tap from '../common/Tap';

function toneOf(day, month, today) {
  if (day === today) return 'onFill';
  return monthOf(day) === month ? 'text' : 'quiet';
}

/** A month's `weeks`, with today and the week on screen marked. */
const MonthGrid = ({ month, weeks, today, shownWeek, onChoose }) => {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((day) => (
          <Label key={day} size="small" tone="quiet" numberOfLines={1} style={styles.weekday}>
            {formatDay(day, 'EEEEEE')}
          </Label>
        ))}
      </View>
      {weeks.map((days, row) => (
        <View key={row} style={[styles.week, days[0] === shownWeek && styles.shown]}>
          {days.map((day, column) => (
            <Tap
              key={column}
              aria-label={formatDay(day, `d MMMM yyyy, EEEE${day === today ? ", 'today'" : ''}`)}
              onPress={() => onChoose(day)}
              style={[styles.day, day === today && styles.today]}
            >
              <Label size="large" bold={monthOf(day) === month} tone={toneOf(day, month, today)}>
                {Number(day.slice(-2))}
              </Label>
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    grid: { gap: SPACE.xs },
    week: { flexDirection: 'row', borderRadius: RADIUS.round },
    shown: { backgroundColor: colors.accentSoft },
    weekday: { flex: 1, textAlign: 'center' },
    day: {
      flex: 1,
      minHeight: TOUCH_SIZE + SPACE.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
    },
    today: { backgroundColor: colors.accentFill },
  }),
);

export default MonthGrid;
