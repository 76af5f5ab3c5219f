import { useAttempt } from '../../../hooks/useFeedback';
import { editInCalendarApp } from '../../../redux/slices/calendar/eventEditing';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Label from '../../common/Label';

function explain(event, rights) {
  if (!event.isWritable) {
    return 'This calendar is read-only. You can still choose the members; that is kept on this device.';
  }
  if (rights.isWholeSeries) {
    return 'This event repeats. Its title, notes and members change for all events of the series. Move or delete it in the calendar app.';
  }
  return event.repeats ? 'This event repeats. A change here affects only this one.' : null;
}

/** Says how far changes to a read-only or repeating event reach. */
const EditingLimits = ({ event, rights }) => {
  const attempt = useAttempt();
  const explanation = explain(event, rights);
  if (!explanation) return null;
  return (
    <Card>
      <Label>{explanation}</Label>
      {rights.isWholeSeries && (
        <Button
          icon="open-outline"
          label="Open in the calendar app"
          onPress={() => attempt(editInCalendarApp(event))}
        />
      )}
    </Card>
  );
};

export default EditingLimits;
