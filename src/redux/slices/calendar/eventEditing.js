import { calendar } from '../../../api/calendar';
import {
  editingRights,
  entryChanges,
  newEntryOf,
  withUnknownIds,
} from '../../../domain/calendar/eventForm';
import { markedMemberIds, splitMarker } from '../../../domain/calendar/markers';
import { records } from '../../records';
import { calendarReadRequested, entryWritten } from './calendarSlice';
import { selectMemberAliases } from '../family/family';

export const rightsFor = (event) => editingRights(event, calendar.traits);

/** A write can fail because access was revoked or the event is gone; reading again shows which. */
const readingOnFailure = (write) => (dispatch, getState) =>
  write(dispatch, getState).catch((error) => {
    dispatch(calendarReadRequested());
    throw error;
  });

const saveTag = ({ id, calendarId }, memberIds) =>
  records.eventTags.saved({ eventId: id, calendarId, memberIds });

/** A tag goes by id, which all occurrences share, so a repeating event has only its marker. */
const showWritten = (entry, replacedKey) => (dispatch) => {
  dispatch(entryWritten({ entry, replacedKey }));
  const memberIds = markedMemberIds(splitMarker(entry.notes));
  if (memberIds && !entry.repeats) dispatch(saveTag(entry, memberIds));
};

export const createEvent = (form, calendarId) =>
  readingOnFailure(async (dispatch) => {
    dispatch(showWritten(await calendar.createEntry(calendarId, newEntryOf(form))));
  });

/** Saves the `changed` fields of a form. Of a read-only event, only the members can change. */
export const updateEvent = (event, form, changed) =>
  readingOnFailure(async (dispatch, getState) => {
    const aliases = selectMemberAliases(getState());
    const tags = records.eventTags.selectByKey(getState());
    if (event.isWritable) {
      const changesFor = (entry) => entryChanges(entry, form, changed, { aliases, tags });
      dispatch(showWritten(await calendar.updateEntry(event, changesFor), event.key));
    } else if (changed.memberIds) {
      dispatch(saveTag(event, withUnknownIds(form.memberIds, tags[event.id]?.memberIds, aliases)));
    }
  });

export const deleteEvent = (event) =>
  readingOnFailure(async (dispatch) => {
    await calendar.deleteEntry(event);
    dispatch(entryWritten({ replacedKey: event.key }));
    if (!event.repeats) dispatch(records.eventTags.removed(event.id));
  });

export const editInCalendarApp = (event) =>
  readingOnFailure(() => calendar.editInCalendarApp(event));
