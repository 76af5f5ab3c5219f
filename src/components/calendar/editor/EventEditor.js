import { useSelector } from 'react-redux';
import { GoneError } from '../../../api/collections';
import { clashDraftOf } from '../../../domain/calendar/clashes';
import { rightsFor } from '../../../redux/slices/calendar/eventEditing';
import { selectAssistantOn } from '../../../redux/slices/settings/settings';
import Sheet from '../../common/Sheet';
import TextField from '../../common/TextField';
import ClashLine from './ClashLine';
import EditingLimits from './EditingLimits';
import EventDetails from './EventDetails';
import { FavoritePicker } from './EventFavorites';
import SentenceField from './SentenceField';
import { useDrafts } from './useDrafts';
import { useEventForm } from './useEventForm';
import { useEventWrites } from './useEventWrites';

/** Edits an existing `event`, or a new one in `slot`. */
const EventEditor = ({ event, slot, isOverToday }) => {
  const hasAssistant = useSelector(selectAssistantOn);
  const rights = rightsFor(event);
  const form = useEventForm(event, slot);
  const drafts = useDrafts(form);
  const writes = useEventWrites({ event, form, rights, isOverToday });
  const { values, problems, memberIds, choose } = form;
  const { isDraft } = drafts;
  // The form does not hold a private event's words, so it cannot take that one's place.
  const canSaveAsNew = form.error instanceof GoneError && Boolean(event) && !event.isPrivate;
  const canClash = memberIds.length > 0 && !values.allDay;

  const save = () => (drafts.hasWaitingSentence() ? drafts.fillFromSentence() : writes.save());

  return (
    <Sheet
      title={event ? 'Edit event' : 'New event'}
      action={{
        label: rights.isWholeSeries ? 'Save all events' : 'Save',
        disabled: form.isBusy,
        onPress: save,
      }}
      fitsContent={false}
      footer={
        canClash && (
          <ClashLine draft={clashDraftOf(values, form.original, memberIds)} event={event} />
        )
      }
      error={form.error}
      errorAction={
        canSaveAsNew ? { label: 'Save as a new event', onPress: writes.saveAsNew } : undefined
      }
    >
      {event && <EditingLimits event={event} rights={rights} />}
      {!event && hasAssistant && (
        <SentenceField
          value={values.sentence}
          problem={drafts.sentenceProblem}
          onChange={(sentence) => form.change({ sentence })}
          onFill={drafts.fillFromSentence}
        />
      )}
      {!event && <FavoritePicker onPick={drafts.fillFromFavorite} />}
      <TextField
        label="Title"
        value={values.title}
        problem={problems.title}
        hint={isDraft ? 'This is a draft. Check it, then tap Save.' : undefined}
        highlighted={isDraft}
        readOnly={!rights.text}
        onChangeText={(title) => choose({ title })}
        onSubmitEditing={save}
      />
      <EventDetails
        event={event}
        form={form}
        rights={rights}
        isDraft={isDraft}
        onDelete={writes.remove}
      />
    </Sheet>
  );
};

export default EventEditor;
