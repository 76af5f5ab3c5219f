import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { slotById } from '../../domain/meals/plan';
import { useIsTablet } from '../../hooks/useTheme';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectMealsOfDay } from '../../redux/slices/meals/mealSelectors';
import { todaysMealsRequested } from '../../redux/slices/meals/mealsSlice';
import { returnedToToday } from '../../redux/slices/week/weekSlice';
import Label from '../common/Label';
import Row from '../common/Row';
import TodayCard from './TodayCard';

const LONGEST_LARGE_TITLE = 18;
const NO_MEALS = 'No meals planned';

const MealsCard = () => {
  const dispatch = useDispatch();
  const meals = useSelector((state) => selectMealsOfDay(state, selectToday(state)));
  const isLarge = useIsTablet() && meals.every(({ title }) => title.length <= LONGEST_LARGE_TITLE);
  const size = isLarge ? 'title' : 'large';
  const summary = meals.map(({ slot, title }) => `${slot}, ${title}`).join('; ');

  function showToday() {
    dispatch(returnedToToday());
    dispatch(todaysMealsRequested());
  }

  return (
    <TodayCard
      tab="Meals"
      icon="restaurant"
      title="Meals"
      summary={summary || NO_MEALS}
      onOpen={showToday}
    >
      <View style={styles.meals}>
        {meals.map(({ slot, title }) => (
          <Row key={slot} wrap style={styles.meal}>
            <Label tone="quiet" style={styles.slot}>
              {slotById(slot).label}
            </Label>
            <Label bold size={size} numberOfLines={3} style={styles.title}>
              {title}
            </Label>
          </Row>
        ))}
        {meals.length === 0 && (
          <Label size="large" tone="quiet">
            {NO_MEALS}
          </Label>
        )}
      </View>
    </TodayCard>
  );
};

const styles = StyleSheet.create({
  meals: { gap: 4 },
  meal: { alignItems: 'baseline', rowGap: 0 },
  slot: { minWidth: 72 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});

export default MealsCard;
