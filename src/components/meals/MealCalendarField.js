import { useDispatch, useSelector } from 'react-redux';
import { selectLacksAccess } from '../../redux/slices/access/accessSlice';
import { selectCalendars } from '../../redux/slices/calendar/calendarLinks';
import { chooseMealCalendar, selectMealCalendarId } from '../../redux/slices/meals/mealsSlice';
import ChoiceField from '../common/ChoiceField';
import { collectionOptions } from '../common/collectionOptions';

const MealCalendarField = () => {
  const dispatch = useDispatch();
  const lacksAccess = useSelector((state) => selectLacksAccess(state, 'event'));
  const calendars = useSelector(selectCalendars).filter((one) => one.isWritable && !one.isHidden);
  return (
    <ChoiceField
      label="Calendar for meals"
      hint={
        lacksAccess
          ? 'Allow calendar access to choose one.'
          : 'Each meal becomes an event there, and that calendar is shown in the Week. With none, meals show only in this app.'
      }
      options={[{ value: null, label: 'None' }, ...collectionOptions(calendars)]}
      value={useSelector(selectMealCalendarId)}
      onChange={(id) => dispatch(chooseMealCalendar(id))}
    />
  );
};

export default MealCalendarField;
