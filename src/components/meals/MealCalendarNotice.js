import { useDispatch, useSelector } from 'react-redux';
import { updateMealCalendar } from '../../redux/slices/meals/mealCalendar';
import { selectMealCalendarError } from '../../redux/slices/meals/mealsSlice';
import Notice from '../common/Notice';

const MealCalendarNotice = () => {
  const dispatch = useDispatch();
  const error = useSelector(selectMealCalendarError);
  if (!error) return null;
  return (
    <Notice
      message={error}
      action={{ label: 'Try again', onPress: () => dispatch(updateMealCalendar()) }}
    />
  );
};

export default MealCalendarNotice;
