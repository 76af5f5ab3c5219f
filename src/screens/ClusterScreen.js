import { useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import Sheet from '../components/common/Sheet';
import EventList from '../components/calendar/EventList';
import { selectEvents } from '../redux/slices/calendar/eventSelectors';
import { counted } from '../utils/text';

/** Lists the events of a cluster whose blocks are too thin to tap. */
const ClusterScreen = ({ route }) => {
  const keys = new Set(route.params.eventKeys);
  const events = useSelector(selectEvents).filter((event) => keys.has(event.key));
  const section = { key: 'events', title: counted(events.length, 'event'), data: events };
  return (
    <Sheet title="Overlapping events" scrolls={false} fitsContent>
      <EventList
        sections={events.length > 0 ? [section] : []}
        empty={<EmptyState icon="checkmark" title="These events were moved or deleted" />}
      />
    </Sheet>
  );
};

export default ClusterScreen;
