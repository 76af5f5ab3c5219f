import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectCalendars } from '../../redux/slices/calendar/calendarLinks';
import { selectMembers } from '../../redux/slices/family/family';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

const describe = (member, calendars) =>
  [
    member.isChild ? 'Child' : 'Adult',
    ...calendars.filter(({ id }) => member.calendarIds.includes(id)).map(({ title }) => title),
  ].join(' · ');

const MemberList = () => {
  const { navigate } = useNavigation();
  const members = useSelector(selectMembers);
  const calendars = useSelector(selectCalendars);
  return (
    <Card title="Members">
      {members.map((member) => (
        <ListRow
          key={member.id}
          label={member.name}
          detail={describe(member, calendars)}
          leading={<Avatar person={member} />}
          onPress={() => navigate('MemberEditor', { memberId: member.id })}
        />
      ))}
      <Button icon="add" label="Add member" onPress={() => navigate('MemberEditor')} />
    </Card>
  );
};

export default MemberList;
