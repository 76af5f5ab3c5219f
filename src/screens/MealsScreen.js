import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import Page from '../components/common/Page';
import MealCalendarNotice from '../components/meals/MealCalendarNotice';
import MealDay from '../components/meals/MealDay';
import { useTodayInView } from '../components/meals/useTodayInView';
import WeekArrows from '../components/week/WeekArrows';
import { selectToday } from '../redux/slices/clock/clockSlice';
import { returnedToToday, selectShownWeek, selectThisWeek } from '../redux/slices/week/weekSlice';
import { daysFrom } from '../utils/days';
import { formatWeek } from '../utils/format';

/** The plan for the week that the Week shows; turning one turns the other. */
const MealsScreen = () => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const today = useSelector(selectToday);
  const week = useSelector(selectShownWeek);
  const isThisWeek = useSelector(selectThisWeek) === week;
  const days = daysFrom(week, 7);
  const { pageProps, noteDayLayout } = useTodayInView(days, today);

  const actions = (
    <>
      <WeekArrows />
      <Button icon="book-outline" label="Recipes" onPress={() => navigate('Recipes')} />
    </>
  );

  return (
    <Page
      pinsTitle
      title={`Meals, ${formatWeek(week, today, 'MMM')}`}
      actions={actions}
      {...pageProps}
    >
      <MealCalendarNotice />
      {days.map((date, index) => (
        <MealDay
          key={date}
          date={date}
          isToday={date === today}
          onLayout={({ nativeEvent }) => noteDayLayout(index, nativeEvent.layout)}
        />
      ))}
      {!isThisWeek && (
        <Button kind="plain" label="Back to today" onPress={() => dispatch(returnedToToday())} />
      )}
    </Page>
  );
};

export default MealsScreen;
