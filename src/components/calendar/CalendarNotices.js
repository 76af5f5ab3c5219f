import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectLinkTrouble, selectShownCalendars } from '../../redux/slices/calendar/calendarLinks';
import {
  calendarReadRequested,
  rsvpRecheckRequested,
  selectCalendarError,
  selectRsvpError,
} from '../../redux/slices/calendar/calendarSlice';
import Notice from '../common/Notice';

const LINK_TROUBLES = {
  none: 'No calendar is shown yet.',
  doubtful: 'A linked calendar has changed and is hidden until you confirm it.',
  missing: 'A linked calendar is no longer on this device.',
};

const selectHiddenCalendar = (state) => selectShownCalendars(state).find((one) => one.isHidden);

/** Says why the events on screen may be wrong or incomplete, the gravest reason first. */
const CalendarNotices = ({ style }) => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const error = useSelector(selectCalendarError);
  const trouble = useSelector(selectLinkTrouble);
  const hidden = useSelector(selectHiddenCalendar);
  const replyError = useSelector(selectRsvpError);

  const notice = (message, action) => <Notice message={message} action={action} style={style} />;
  const retry = (request) => ({ label: 'Try again', onPress: () => dispatch(request()) });
  const choose = { label: 'Choose calendars', onPress: () => navigate('Calendars') };

  if (error) return notice(error, retry(calendarReadRequested));
  if (trouble) return notice(LINK_TROUBLES[trouble], choose);
  if (hidden) {
    const advice = 'Turn it on, with sync, in the calendar app.';
    return notice(`“${hidden.title}” is turned off, so its events cannot show. ${advice}`, choose);
  }
  if (!replyError) return null;
  return notice(
    `An invitation shown here may be declined. ${replyError}`,
    retry(rsvpRecheckRequested),
  );
};

export default CalendarNotices;
