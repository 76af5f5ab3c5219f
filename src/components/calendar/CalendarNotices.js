import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectLinkTrouble } from '../../redux/slices/calendar/calendarLinks';
import {
  calendarReadRequested,
  selectCalendarError,
} from '../../redux/slices/calendar/calendarSlice';
import Notice from '../common/Notice';

const LINK_TROUBLES = {
  none: 'No calendar is shown yet.',
  doubtful: 'A linked calendar has changed and is hidden until you confirm it.',
  missing: 'A linked calendar is no longer on this device.',
};

/** Says why the events on screen may be incomplete. */
const CalendarNotices = ({ style }) => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const error = useSelector(selectCalendarError);
  const trouble = useSelector(selectLinkTrouble);

  if (error) {
    return (
      <Notice
        message={`The calendar could not be read, so this may be out of date. ${error}`}
        action={{ label: 'Try again', onPress: () => dispatch(calendarReadRequested()) }}
        style={style}
      />
    );
  }
  if (!trouble) return null;
  return (
    <Notice
      message={LINK_TROUBLES[trouble]}
      action={{ label: 'Choose calendars', onPress: () => navigate('Calendars') }}
      style={style}
    />
  );
};

export default CalendarNotices;
