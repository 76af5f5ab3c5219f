// A month is written as its first day.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectWeekStartsOn } from '../../redux/slices/settings/settings';
import { selectShownWeek, selectWideDay } from '../../redux/slices/week/weekSlice';
import { daysFrom, shiftDay, shiftMonth, weekStartOf } from '../../utils/days';
import { formatDay } from '../../utils/format';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Row from '../common/Row';
import Tap from '../common/Tap';

/** Enough for any month, and always the same, so that the arrows stay under the finger. */
const WEEKS_SHOWN = 6;
const MONTHS_SHOWN = 12;

const monthOf = (day) => `${day.slice(0, 7)}-01`;

function toneOf(day, month, today) {
  if (day === today) return 'onFill';
  return monthOf(day) === month ? 'text' : 'quiet';
}

/** A month's weeks, with today and the week on screen marked. */
const Days = ({ month, onChoose }) => {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const shownWeek = useSelector(selectShownWeek);
  const first = weekStartOf(month, useSelector(selectWeekStartsOn));
  const weeks = Array.from({ length: WEEKS_SHOWN }, (_, row) =>
    daysFrom(shiftDay(first, 7 * row), 7),
  );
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

/** The twelve months from `first` on, so that the year ahead needs no paging. */
const Months = ({ first, onChoose }) => {
  const styles = useStyles();
  const thisMonth = monthOf(useSelector(selectToday));
  const months = Array.from({ length: MONTHS_SHOWN }, (_, index) => shiftMonth(first, index));
  return (
    <View style={styles.months}>
      {months.map((month) => (
        <Tap
          key={month}
          aria-label={formatDay(month, 'MMMM yyyy')}
          onPress={() => onChoose(month)}
          style={[styles.month, month === thisMonth && styles.shown]}
        >
          <Label bold size="large" numberOfLines={1}>
            {formatDay(month, 'MMM')}
          </Label>
          <Label size="small" tone="quiet">
            {formatDay(month, 'yyyy')}
          </Label>
        </Tap>
      ))}
    </View>
  );
};

/** A month of days to choose from. Its name opens a choice of months, which pages by the year. */
const MonthPicker = ({ onChoose }) => {
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(useSelector(selectWideDay)));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const [unit, step] = isChoosingMonth ? ['year', MONTHS_SHOWN] : ['month', 1];
  const name = formatDay(month, 'MMMM yyyy');

  function chooseMonth(chosen) {
    setMonth(chosen);
    setIsChoosingMonth(false);
  }

  const arrow = (icon, label, count) => (
    <Button
      iconOnly
      repeatable
      icon={icon}
      label={`${label} ${unit}`}
      onPress={() => setMonth((shown) => shiftMonth(shown, count))}
    />
  );

  return (
    <>
      <Row spread>
        {arrow('chevron-back', 'Previous', -step)}
        <Tap
          aria-label={`${name}, choose a month`}
          aria-expanded={isChoosingMonth}
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
          style={styles.name}
        >
          <Label heading={2} size="title" aria-live="polite" style={styles.words}>
            {name}
          </Label>
          <Icon name={isChoosingMonth ? 'chevron-up' : 'chevron-down'} size={18} />
        </Tap>
        {arrow('chevron-forward', 'Next', step)}
      </Row>
      {isChoosingMonth ? (
        <Months first={month} onChoose={chooseMonth} />
      ) : (
        <Days month={month} onChoose={onChoose} />
      )}
    </>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    name: {
      flexShrink: 1,
      minHeight: TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
    },
    words: { flexShrink: 1 },
    grid: { gap: SPACE.xs },
    week: { flexDirection: 'row', borderRadius: RADIUS.round },
    weekday: { flex: 1, textAlign: 'center' },
    day: {
      flex: 1,
      minHeight: TOUCH_SIZE + SPACE.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
    },
    today: { backgroundColor: colors.accentFill },
    months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
    month: {
      flexGrow: 1,
      flexBasis: '30%',
      minHeight: 76,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      backgroundColor: colors.raised,
    },
    shown: { backgroundColor: colors.accentSoft },
  }),
);

export default MonthPicker;
