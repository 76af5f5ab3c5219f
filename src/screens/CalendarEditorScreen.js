import { useDispatch, useSelector } from 'react-redux';
import CollectionEditor from '../components/calendar/CollectionEditor';
import {
  deleteCalendar,
  renameCalendar,
  selectCalendars,
} from '../redux/slices/calendar/calendarLinks';

const CalendarEditorScreen = ({ route }) => {
  const { calendar } = route.params;
  const dispatch = useDispatch();
  return (
    <CollectionEditor
      noun="calendar"
      contents="events"
      collection={calendar}
      all={useSelector(selectCalendars)}
      onRename={(title) => dispatch(renameCalendar(calendar, title))}
      onDelete={() => dispatch(deleteCalendar(calendar.id))}
    />
  );
};

export default CalendarEditorScreen;
