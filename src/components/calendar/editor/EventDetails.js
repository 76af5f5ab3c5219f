import Button from '../../common/Button';
import Row from '../../common/Row';
import TextField from '../../common/TextField';
import CalendarField from './CalendarField';
import { FavoriteToggle } from './EventFavorites';
import MembersField from './MembersField';
import RepeatField from './RepeatField';
import TimeFields from './TimeFields';

/** The editor's fields below the title. */
const EventDetails = ({ event, form, rights, isDraft, onDelete }) => {
  const { values, problems, choose } = form;
  const showsWords = !event?.isPrivate;
  return (
    <>
      <TimeFields
        form={values}
        problem={problems.end}
        highlighted={isDraft}
        disabled={!rights.times}
        onChange={choose}
      />
      <RepeatField form={form} event={event} isLocked={!rights.rule} highlighted={isDraft} />
      <MembersField
        memberIds={values.memberIds}
        lockedIds={form.lockedIds}
        onChange={(ids) => choose({ memberIds: ids })}
      />
      {showsWords && (
        <TextField
          label="Location"
          value={values.location}
          problem={problems.location}
          readOnly={!rights.text}
          onChangeText={(location) => choose({ location })}
        />
      )}
      <CalendarField
        calendarIds={form.calendarIds}
        isLocked={!rights.calendar}
        onChange={(calendarId) => choose({ calendarId })}
      />
      {showsWords && (
        <TextField
          multiline
          label="Notes"
          value={values.notes}
          problem={problems.notes}
          readOnly={!rights.text}
          onChangeText={(notes) => choose({ notes })}
        />
      )}
      <Row wrap spread>
        {showsWords && <FavoriteToggle form={form} />}
        {rights.remove && (
          <Button kind="warning" icon="trash-outline" label="Delete event" onPress={onDelete} />
        )}
      </Row>
    </>
  );
};

export default EventDetails;
