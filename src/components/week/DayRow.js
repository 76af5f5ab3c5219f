import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { timesOnDay } from '../../domain/calendar/eventText';
import { slotById } from '../../domain/meals/plan';
import { describeMeal } from '../../domain/week/spoken';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { formatMinutes, formatShortDay } from '../../utils/format';
import Icon from '../common/Icon';
import Label from '../common/Label';
import Tap from '../common/Tap';
import EventRow, { timeWidth } from './EventRow';

const MealRow = ({ meal, day, onOpen }) => {
  const hour12 = useSelector(selectHour12);
  const { fontScale } = useWindowDimensions();
  return (
    <Tap
      testID="meal-row"
      aria-label={describeMeal(meal, formatShortDay(day), hour12)}
      onPress={() => onOpen(day, meal.slot)}
      style={styles.meal}
    >
      <Label size="small" tone="quiet" style={{ minWidth: timeWidth(hour12) * fontScale }}>
        {formatMinutes(slotById(meal.slot).minutes, hour12)}
      </Label>
      <Icon name="restaurant" size={15} tone="quiet" />
      <Label tone="quiet" style={styles.mealTitle}>
        {meal.title}
      </Label>
    </Tap>
  );
};

/** "10:00 – 11:00" and "From 18:00" each take two lines. */
const inTwoLines = (times) => times.replace(/^(From|Until) /, '$1 – ').split(' – ');

/** One of `rowsOfDay`, an event or a meal, which opens its editor. */
const DayRow = ({ row: { event, meal, hasConflict }, agenda, person, actions }) => {
  const hour12 = useSelector(selectHour12);
  if (meal) return <MealRow meal={meal} day={agenda.day} onOpen={actions.openMeal} />;
  const [when, whenBelow] = inTwoLines(timesOnDay(event, agenda, hour12));
  return (
    <EventRow {...{ event, when, whenBelow, person, hasConflict }} onOpen={actions.openEvent} />
  );
};

const styles = StyleSheet.create({
  meal: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
  },
  mealTitle: { flexShrink: 1, marginLeft: 2 },
});

export default DayRow;
