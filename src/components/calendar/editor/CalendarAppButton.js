import { useAttempt } from '../../../hooks/useFeedback';
import { editInCalendarApp } from '../../../redux/slices/calendar/eventEditing';
import Button from '../../common/Button';

/** Opens an event in the device's calendar app, for what this app cannot do there safely. */
const CalendarAppButton = ({ event, label }) => {
  const attempt = useAttempt();
  return (
    <Button icon="open-outline" label={label} onPress={() => attempt(editInCalendarApp(event))} />
  );
};

export default CalendarAppButton;
