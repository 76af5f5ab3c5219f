import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectShownCalendars } from '../../redux/slices/calendar/calendarLinks';
import { selectFamily, selectMembers } from '../../redux/slices/family/family';
import { counted, listed } from '../../utils/text';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

const FamilySettings = () => {
  const { navigate } = useNavigation();
  const family = useSelector(selectFamily);
  const members = useSelector(selectMembers);
  const calendars = useSelector(selectShownCalendars);
  return (
    <Card>
      <ListRow
        label="Family"
        detail={`${family?.name} · ${counted(members.length, 'member')}`}
        leading={<Icon name="people-outline" size={24} tone="accent" />}
        onPress={() => navigate('Family')}
      />
      <ListRow
        label="Calendars"
        detail={listed(calendars.map((calendar) => calendar.title)) || 'None shown'}
        leading={<Icon name="calendar-outline" size={24} tone="accent" />}
        onPress={() => navigate('Calendars')}
      />
    </Card>
  );
};

export default FamilySettings;
