import { useSelector } from 'react-redux';
import { slotById } from '../../domain/meals/plan';
import { describeMeal } from '../../domain/week/spoken';
import { useTheme } from '../../hooks/useTheme';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { formatMinutes, formatShortDay } from '../../utils/format';
import Icon from '../common/Icon';
import EventRow from './EventRow';
import TimedRow from './TimedRow';

const MealRow = ({ meal, day, onOpen }) => {
  const { colors } = useTheme();
  const hour12 = useSelector(selectHour12);
  const { label, minutes } = slotById(meal.slot);
  return (
    <TimedRow
      testID="meal-row"
      aria-label={describeMeal(meal, formatShortDay(day), hour12)}
      times={[formatMinutes(minutes, hour12)]}
      title={meal.title}
      aside={label}
      colors={{ bar: colors.meal, aside: colors.quiet }}
      onPress={() => onOpen(day, meal.slot)}
    >
      <Icon name="restaurant" size={14} tone="quiet" />
    </TimedRow>
  );
};

/** One of `rowsOfDay`: an event or a meal. It opens its editor. */
const DayRow = ({ row: { event, meal, agenda, hasConflict }, actions }) =>
  event ? (
    <EventRow event={event} range={agenda} hasConflict={hasConflict} onOpen={actions.openEvent} />
  ) : (
    <MealRow meal={meal} day={agenda.day} onOpen={actions.openMeal} />
  );

export default DayRow;
