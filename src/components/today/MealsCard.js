import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { slotById } from '../../domain/meals/plan';
import { useIsTablet } from '../../hooks/useTheme';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import { selectMealsOfDay } from '../../redux/slices/meals/mealSelectors';
import { returnedToToday } from '../../redux/slices/week/weekSlice';
import Label from '../common/Label';
import Row from '../common/Row';
import TodayCard from './TodayCard';

const NO_MEALS = 'No meals planned';

const MealsCard = () => {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const meals = useSelector((state) => selectMealsOfDay(state, selectToday(state)));
  const summary = meals.map(({ slot, title }) => `${slot}, ${title}`).join('; ');
  return (
    <TodayCard
      tab="Meals"
      icon="restaurant"
      title="Meals"
      summary={summary || NO_MEALS}
      onOpen={() => dispatch(returnedToToday())}
    >
      <View>
        {meals.map(({ slot, title }) => (
          <Row key={slot}>
            <Label tone="quiet" style={styles.slot}>
              {slotById(slot).label}
            </Label>
            <Label bold size={isTablet ? 'title' : 'large'} numberOfLines={1} style={styles.title}>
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

const styles = StyleSheet.create({ slot: { minWidth: 72 }, title: { flex: 1 } });

export default MealsCard;
