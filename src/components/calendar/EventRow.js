import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { daysAndTimes, describeEvent } from '../../domain/calendar/eventText';
import { namesOf, peopleOf } from '../../domain/family/members';
import { selectMembers } from '../../redux/slices/family/family';
import { selectHour12 } from '../../redux/slices/settings/settings';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import ConflictMark from './ConflictMark';

/** An event in a list. It opens the editor. */
const EventRow = ({ event }) => {
  const { navigate } = useNavigation();
  const people = peopleOf(event.memberIds, useSelector(selectMembers));
  const details = [daysAndTimes(event, useSelector(selectHour12)), namesOf(people)];
  return (
    <ListRow
      label={event.title}
      detail={details.join(' · ')}
      aria-label={describeEvent(event, ...details)}
      leading={<Avatar person={people[0]} size={32} />}
      trailing={event.conflict ? <ConflictMark /> : undefined}
      onPress={() => navigate('EventEditor', { eventKey: event.key })}
    />
  );
};

export default memo(EventRow);
