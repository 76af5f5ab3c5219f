import { clashDraftOf } from '../../../domain/calendar/clashes';
import Button from '../../common/Button';
import Row from '../../common/Row';
import TextField from '../../common/TextField';
import CalendarField from './CalendarField';
import ClashLine from './ClashLine';
import { FavoriteToggle } from './EventFavorites';
import MembersField from './MembersField';
import RepeatField from './RepeatField';

/** The editor's fields below the title and the times. */
const EventDetails = ({ event, form, rights, isDraft, onDelete }) => {
  const { values, problems, memberIds, choose } = form;
  const showsWords = !event?.isPrivate;
  return (
    <>
      <RepeatField form={form} event={event} isLocked={!rights.rule} highlighted={isDraft} />
      <MembersField
        memberIds={values.memberIds}
        lockedIds={form.lockedIds}
        onChange={(ids) => choose({ memberIds: ids })}
      />
      {memberIds.length > 0 && !values.allDay && (
        <ClashLine draft={clashDraftOf(values, form.original, memberIds)} event={event} />
      )}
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
