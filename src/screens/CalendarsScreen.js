import LinkedCalendars from '../components/calendars/LinkedCalendars';
import Sheet from '../components/common/Sheet';

const CalendarsScreen = () => (
  <Sheet title="Calendars">
    <LinkedCalendars />
  </Sheet>
);

export default CalendarsScreen;
