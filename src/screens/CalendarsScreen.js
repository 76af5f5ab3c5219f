import LinkedCalendars from '../components/calendar/LinkedCalendars';
import Sheet from '../components/common/Sheet';

const CalendarsScreen = () => (
  <Sheet title="Calendars">
    <LinkedCalendars />
  </Sheet>
);

export default CalendarsScreen;
