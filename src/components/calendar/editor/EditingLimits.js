import { explainLimits } from '../../../domain/calendar/editingRights';
import Card from '../../common/Card';
import Label from '../../common/Label';
import CalendarAppButton from './CalendarAppButton';

/** Says what cannot be done here with a private, read-only or repeating event. */
const EditingLimits = ({ event, rights }) => {
  const explanation = explainLimits(event, rights);
  if (!explanation) return null;
  return (
    <Card>
      <Label>{explanation}</Label>
      {rights.needsCalendarApp && (
        <CalendarAppButton event={event} label="Open in the calendar app" />
      )}
    </Card>
  );
};

export default EditingLimits;
