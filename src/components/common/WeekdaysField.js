import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, TOUCH_SIZE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { selectWeekStartsOn } from '../../redux/slices/settings/settings';
import { toggled } from '../../utils/collections';
import { shortWeekdayName, weekdayName, weekdaysInOrder } from '../../utils/weekdays';
import Field from './Field';
import Label from './Label';
import Row from './Row';
import Tap from './Tap';

/** Picks any days of the week. `weekdays` is a sorted list, in which Monday is 1. */
const WeekdaysField = ({ label, weekdays, onChange, children, ...field }) => {
  const styles = useStyles();
  const weekStartsOn = useSelector(selectWeekStartsOn);
  return (
    <Field label={label} {...field}>
      {children}
      <Row wrap role="group" aria-label={label} style={styles.days}>
        {weekdaysInOrder(weekStartsOn).map((weekday) => {
          const isChosen = weekdays.includes(weekday);
          return (
            <Tap
              key={weekday}
              role="checkbox"
              aria-label={weekdayName(weekday)}
              aria-checked={isChosen}
              style={[styles.day, isChosen && styles.chosen]}
              onPress={() => onChange(toggled(weekdays, weekday).sort())}
            >
              <Label size="small" bold={isChosen} tone={isChosen ? 'onFill' : 'text'}>
                {shortWeekdayName(weekday)}
              </Label>
            </Tap>
          );
        })}
      </Row>
    </Field>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    days: { justifyContent: 'space-between', columnGap: 0 },
    day: {
      minWidth: '13.5%',
      minHeight: TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: colors.raised,
      boxShadow: shadow,
    },
    chosen: { backgroundColor: colors.accentFill },
  }),
);

export default WeekdaysField;
