import { useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import Sheet from '../components/common/Sheet';
import EventList from '../components/calendar/EventList';
import { namesOf, peopleOf } from '../domain/family/members';
import { selectWeekConflicts } from '../redux/slices/calendar/eventSelectors';
import { selectMembers } from '../redux/slices/family/family';
import { selectShownWeek } from '../redux/slices/week/weekSlice';

const ConflictsScreen = () => {
  const conflicts = useSelector((state) => selectWeekConflicts(state, selectShownWeek(state)));
  const members = useSelector(selectMembers);
  const sections = conflicts.map(({ memberId, events }) => ({
    key: `${memberId} ${events[0].key}`,
    title: `${namesOf(peopleOf([memberId], members))} is double-booked`,
    data: events,
  }));
  return (
    <Sheet title="Conflicts" scrolls={false} fitsContent>
      <EventList
        sections={sections}
        empty={<EmptyState icon="checkmark" title="No conflicts this week" />}
      />
    </Sheet>
  );
};

export default ConflictsScreen;
