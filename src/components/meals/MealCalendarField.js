import { useDispatch, useSelector } from 'react-redux';
import { useAsk } from '../../hooks/useFeedback';
import { isBuiltIn, selectLacksAccess } from '../../redux/slices/access/accessSlice';
import { selectCalendars, selectIsUnticked } from '../../redux/slices/calendar/calendarLinks';
import {
  chooseMealCalendar,
  selectMealCalendar,
  selectMealCalendarId,
  selectUpcomingMeals,
} from '../../redux/slices/meals/mealsSlice';
import ChoiceField from '../common/ChoiceField';
import { collectionOptions } from '../../utils/collectionOptions';

const questionAbout = ({ title }) => ({
  title: `Remove the meals from “${title}”?`,
  message:
    'The meals from today on would go for everyone who shares that calendar. They stay in the plan.',
  choices: [
    { label: 'Remove them', value: 'remove', kind: 'danger' },
    { label: 'Leave them', value: 'leave' },
  ],
});

function hintFor({ lacksAccess, unticked }) {
  if (lacksAccess) return 'Allow calendar access to choose one.';
  return unticked
    ? `“${unticked.title}” is unticked in Calendars, so meals are not written to it.`
    : 'Each meal becomes an event there, and that calendar is shown in the Week. With none, meals show only in this app.';
}

const MealCalendarField = () => {
  const dispatch = useDispatch();
  const ask = useAsk();
  const lacksAccess = useSelector((state) => selectLacksAccess(state, 'event'));
  const calendars = useSelector(selectCalendars).filter((one) => one.isWritable && !one.isHidden);
  const chosenId = useSelector(selectMealCalendarId);
  const chosen = useSelector(selectMealCalendar);
  const isUnticked = useSelector((state) => selectIsUnticked(state, chosenId));
  const hasMeals = useSelector((state) => selectUpcomingMeals(state).length > 0);

  async function choose(id) {
    const affectsOthers = id !== chosenId && chosen && hasMeals && !isBuiltIn('event');
    const answer = affectsOthers ? await ask(questionAbout(chosen)) : 'remove';
    if (answer) dispatch(chooseMealCalendar(id, { leavesEvents: answer === 'leave' }));
  }

  return (
    <ChoiceField
      label="Calendar for meals"
      hint={hintFor({ lacksAccess, unticked: isUnticked && chosen })}
      options={[{ value: null, label: 'None' }, ...collectionOptions(calendars)]}
      value={chosenId}
      onChange={choose}
    />
  );
};

export default MealCalendarField;
