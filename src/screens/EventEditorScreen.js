import { useState } from 'react';
import { useStore } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import Sheet from '../components/common/Sheet';
import EventEditor from '../components/calendar/editor/EventEditor';
import { selectEvent } from '../redux/slices/calendar/eventSelectors';

/**
 * Takes an `eventKey`, or for a new event a `day` with optional `minutes` and `memberId`.
 * `isOverToday` says that Today opened it, and not the Week.
 */
const EventEditorScreen = ({ route: { params } }) => {
  const store = useStore();
  // The event as it was opened: neither a refresh nor midnight takes the form away.
  const [event] = useState(() => selectEvent(store.getState(), params.eventKey));

  if (params.eventKey && !event) {
    return (
      <Sheet title="Edit event">
        <EmptyState icon="calendar-outline" title="This event was deleted or moved" />
      </Sheet>
    );
  }
  return <EventEditor event={event} slot={params} isOverToday={params.isOverToday} />;
};

export default EventEditorScreen;
