import { useDispatch, useSelector } from 'react-redux';
import { selectLacksAccess } from '../../redux/slices/accessSlice';
import { selectCalendars } from '../../redux/slices/calendarLinks';
import { chooseMealCalendar, selectMealCalendarId } from '../../redux/slices/mealsSlice';
import ChoiceField from '../common/ChoiceField';

/** Calendars of the same name are told apart by their accounts. */
function toOption({ id, title, account }, index, all) {
  const isAmbiguous = account && all.some((other) => other.id !== id && other.title === title);
  return { value: id, label: isAmbiguous ? `${title} (${account})` : title };
}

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
      options={[{ value: null, label: 'None' }, ...calendars.map(toOption)]}
      value={useSelector(selectMealCalendarId)}
      onChange={(id) => dispatch(chooseMealCalendar(id))}
    />
  );
};

export default MealCalendarField;
