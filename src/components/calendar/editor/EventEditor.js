import { useSelector } from 'react-redux';
import { GoneError } from '../../../api/collections';
import { favoriteOf } from '../../../domain/calendar/eventFavorites';
import { formProblems, timesOf } from '../../../domain/calendar/eventForm';
import { useAttempt } from '../../../hooks/useFeedback';
import { selectAssistantOn } from '../../../redux/slices/settings/settings';
import Button from '../../common/Button';
import Row from '../../common/Row';
import Sheet from '../../common/Sheet';
import TextField from '../../common/TextField';
import CalendarField from './CalendarField';
import ClashLine from './ClashLine';
import EditingLimits from './EditingLimits';
import { FavoritePicker, FavoriteToggle } from './EventFavorites';
import MembersField from './MembersField';
import SentenceField from './SentenceField';
import TimeFields from './TimeFields';
import { useEventEditor } from './useEventEditor';

const EventEditor = ({ event, slot }) => {
  const attempt = useAttempt();
  const hasAssistant = useSelector(selectAssistantOn);
  const editor = useEventEditor(event, slot);
  const { form, rights, isDraft, memberIds } = editor;
  const { values, problems, change } = form;
  const isGone = Boolean(event) && form.error instanceof GoneError;

  return (
    <Sheet
      title={event ? 'Edit event' : 'New event'}
      action={{
        label: rights.isWholeSeries ? 'Save all events' : 'Save',
        disabled: form.isBusy,
        onPress: editor.save,
      }}
      error={form.error}
      errorAction={isGone ? { label: 'Save as a new event', onPress: editor.saveAsNew } : undefined}
    >
      {event && <EditingLimits event={event} rights={rights} />}
      {!event && hasAssistant && <SentenceField onDraft={editor.fillFromDraft} />}
      {!event && (
        <FavoritePicker onPick={(favorite) => attempt(() => editor.fillFromFavorite(favorite))} />
      )}
      <TextField
        label="Title"
        value={values.title}
        problem={problems.title}
        hint={isDraft ? 'This is a draft. Check it, then tap Save.' : undefined}
        highlighted={isDraft}
        readOnly={!rights.text}
        onChangeText={(title) => change({ title })}
        onSubmitEditing={editor.save}
      />
      <TimeFields
        form={values}
        problem={problems.end}
        highlighted={isDraft}
        disabled={!rights.times}
        onChange={change}
      />
      <MembersField
        memberIds={values.memberIds}
        lockedIds={editor.lockedIds}
        onChange={(ids) => change({ memberIds: ids })}
      />
      <ClashLine
        draft={{ ...timesOf(values), memberIds }}
        startDay={values.startDay}
        ownKey={event?.key}
      />
      <CalendarField
        calendarId={editor.calendarId}
        copyIds={event?.copies
          ?.map((copy) => copy.calendarId)
          .filter((id) => id !== event.calendarId)}
        isLocked={!rights.calendar}
        onChange={(calendarId) => change({ calendarId })}
      />
      <TextField
        multiline
        label="Notes"
        value={values.notes}
        problem={problems.notes}
        readOnly={!rights.text}
        onChangeText={(notes) => change({ notes })}
      />
      <Row wrap spread>
        <FavoriteToggle
          favorite={favoriteOf(values, memberIds)}
          disabled={Boolean(formProblems(values).title)}
        />
        {event && rights.times && (
          <Button
            kind="warning"
            icon="trash-outline"
            label="Delete event"
            onPress={editor.remove}
          />
        )}
      </Row>
    </Sheet>
  );
};

export default EventEditor;
