import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { isBuiltIn, selectLacksAccess } from '../../redux/slices/access/accessSlice';
import {
  confirmCalendar,
  forgetCalendar,
  hideCalendar,
  selectDoubtfulCalendars,
  selectShownIds,
  selectMissingIds,
  showCalendar,
  toggleOwner,
} from '../../redux/slices/calendar/calendarLinks';
import { selectMembers } from '../../redux/slices/family/family';
import { counted } from '../../utils/text';
import Notice from '../common/Notice';
import PermissionCard from '../common/PermissionCard';
import CalendarChooser from './CalendarChooser';

/** The family's calendar links, saved as they are changed. */
const LinkedCalendars = () => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const lacksAccess = useSelector((state) => selectLacksAccess(state, 'event'));
  const shownIds = useSelector(selectShownIds);
  const doubtful = useSelector(selectDoubtfulCalendars);
  const missingIds = useSelector(selectMissingIds);
  const members = useSelector(selectMembers);
  const forget = (id) => dispatch(forgetCalendar(id));
  const edit = (calendar) => navigate('CalendarEditor', { calendar });

  if (lacksAccess) return <PermissionCard kind="event" />;
  return (
    <>
      {doubtful.map((calendar) => (
        <Notice
          key={calendar.id}
          message={`A link now leads to “${calendar.title}”, which may not be the calendar that was linked. Show it, or untick it below.`}
          action={{ label: 'Show it', onPress: () => dispatch(confirmCalendar(calendar)) }}
        />
      ))}
      {missingIds.length > 0 && (
        <Notice
          message={`${counted(missingIds.length, 'linked calendar')} cannot be found. If it is listed below, tick it again.`}
          action={{ label: 'Forget the old link', onPress: () => missingIds.forEach(forget) }}
        />
      )}
      <CalendarChooser
        shownIds={shownIds}
        members={members}
        onShow={(id) => dispatch(showCalendar(id))}
        onHide={(id) => dispatch(hideCalendar(id))}
        onToggleOwner={(id, member) => dispatch(toggleOwner(id, member))}
        onEdit={isBuiltIn('event') ? edit : undefined}
      />
    </>
  );
};

export default LinkedCalendars;
