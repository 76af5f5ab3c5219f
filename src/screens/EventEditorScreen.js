import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import CalendarAppButton from '../components/calendar/editor/CalendarAppButton';
import ClashLine from '../components/calendar/editor/ClashLine';
import {
  FavoritePicker,
  FavoriteToggle,
  SentenceField,
} from '../components/calendar/editor/DraftFields';
import { CalendarField, MembersField, TimeFields } from '../components/calendar/editor/EventFields';
import RepeatField from '../components/calendar/editor/RepeatField';
import { useEventEditor } from '../components/calendar/editor/useEventEditor';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import Label from '../components/common/Label';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import { clashDraftOf } from '../domain/calendar/clashes';
import { explainLimits } from '../domain/calendar/editingRights';
import { selectEvent } from '../redux/slices/calendar/eventSelectors';
import { selectAssistantOn } from '../redux/slices/settings/settings';

/** Says what cannot be done here with a private, read-only or repeating event. */
const Limits = ({ event, rights }) => {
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

/** The fields below the times. */
const Details = ({ event, form }) => {
  const { values, problems, rights, choose } = form;
  const showsWords = !event?.isPrivate;
  return (
    <>
      <RepeatField form={form} event={event} isLocked={!rights.rule} highlighted={form.isDraft} />
      <MembersField
        memberIds={values.memberIds}
        lockedIds={form.lockedIds}
        onChange={(memberIds) => choose({ memberIds })}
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
          <Button kind="warning" icon="trash-outline" label="Delete event" onPress={form.remove} />
        )}
      </Row>
    </>
  );
};

const Editor = ({ event, slot, isOverToday }) => {
  const hasAssistant = useSelector(selectAssistantOn);
  const form = useEventEditor(event, slot, isOverToday);
  const { values, problems, rights, memberIds, isDraft, choose, save } = form;
  const canClash = memberIds.length > 0 && !values.allDay;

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
      errorAction={form.errorAction}
    >
      {event && <Limits event={event} rights={rights} />}
      {!event && hasAssistant && (
        <SentenceField
          value={values.sentence}
          problem={form.sentenceProblem}
          onChange={(sentence) => form.change({ sentence })}
          onFill={form.fillFromSentence}
        />
      )}
      {!event && <FavoritePicker onPick={form.fillFromFavorite} />}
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
      <TimeFields
        form={values}
        problem={problems.end}
        highlighted={isDraft}
        disabled={!rights.times}
        onChange={choose}
      />
      <Details event={event} form={form} />
    </Sheet>
  );
};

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
  return <Editor event={event} slot={params} isOverToday={params.isOverToday} />;
};

export default EventEditorScreen;
