import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import CalendarAppButton from '../components/calendar/editor/CalendarAppButton';
import ClashLine from '../components/calendar/editor/ClashLine';
import {
  FavoritePicker,
  FavoriteToggle,
  SentenceField,
} from '../components/calendar/editor/DraftFields';
import { DetailFields, RepeatRow, TimeFields } from '../components/calendar/editor/EventFields';
import { useEventEditor } from '../components/calendar/editor/useEventEditor';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import Label from '../components/common/Label';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import { SPACE } from '../config/theme';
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

const Editor = ({ event, slot, isOverToday }) => {
  const hasAssistant = useSelector(selectAssistantOn);
  const editor = useEventEditor(event, slot, isOverToday);
  // The title and the times are painted first, and the rest in the next render.
  const showsAll = useDeferredValue(true, false);
  const { form, save } = editor;
  const { values, problems, rights, memberIds, isDraft, choose } = form;
  const canClash = showsAll && memberIds.length > 0 && !values.allDay;

  return (
    <Sheet
      isWide
      title={event ? 'Edit event' : 'New event'}
      action={{
        label: rights.isWholeSeries ? 'Save all events' : 'Save',
        disabled: editor.isBusy,
        onPress: save,
      }}
      fitsContent={false}
      footer={canClash && <ClashLine draft={{ ...values, memberIds }} event={event} />}
      error={editor.error}
      errorAction={editor.errorAction}
    >
      {event && <Limits event={event} rights={rights} />}
      {!event && hasAssistant && (
        <SentenceField
          value={values.sentence}
          problem={problems.sentence}
          onChange={editor.typeSentence}
          onFill={editor.fillFromSentence}
        />
      )}
      {!event && <FavoritePicker onPick={editor.fillFromFavorite} />}
      <View style={styles.columns}>
        <View style={styles.column}>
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
          <TimeFields event={event} form={form} />
          {showsAll && <RepeatRow event={event} form={form} />}
        </View>
        <View style={styles.column}>{showsAll && <DetailFields event={event} form={form} />}</View>
      </View>
      {showsAll && (
        <Row wrap spread>
          {!event?.isPrivate && <FavoriteToggle form={form} />}
          {rights.remove && (
            <Button
              kind="warning"
              icon="trash-outline"
              label="Delete event"
              onPress={editor.remove}
            />
          )}
        </Row>
      )}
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

const styles = StyleSheet.create({
  // Side by side where both fit, so that a landscape tablet shows the whole form.
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.l, columnGap: 2 * SPACE.l },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 400, minWidth: 0, gap: SPACE.l },
});

export default EventEditorScreen;
