// An `edit` is the editor's `form` with the `original` values that it began with.
import { calendar } from '../../../api/calendar';
import { editingRights } from '../../../domain/calendar/editingRights';
import {
  changedMemberIds,
  editedFields,
  entryChanges,
  newEntryOf,
} from '../../../domain/calendar/eventForm';
import { markedMemberIds, splitMarker } from '../../../domain/calendar/markers';
import { allowedScopes, canRepeat, scopesForChanges } from '../../../domain/calendar/seriesScopes';
import { records } from '../../records';
import { selectMemberAliases } from '../family/family';
import { calendarReadRequested, entryWritten } from './calendarSlice';
import { saveTag } from './eventTags';

export const rightsFor = (event) => editingRights(event, calendar.traits);

export const canSaveSeries = (form) => canRepeat(form, calendar.traits);

const memberLinks = (state) => ({
  aliases: selectMemberAliases(state),
  tags: records.eventTags.selectMap(state),
});

/** The scopes in which an edit can be saved to one copy. A read-only one takes only members. */
export function scopesToSave(state, copy, edit) {
  if (copy.isWritable) {
    return scopesForChanges(copy, entryChanges(copy, edit, memberLinks(state)), calendar.traits);
  }
  return editedFields(edit.form, edit.original).join() === 'memberIds' ? ['all'] : [];
}

export const scopesToDelete = (copy) =>
  copy.isWritable ? allowedScopes(copy, calendar.traits).remove : [];

/** A write can fail because access was revoked or the event is gone; reading again shows which. */
const readingOnFailure = (write) => (dispatch, getState) =>
  write(dispatch, getState).catch((error) => {
    dispatch(calendarReadRequested());
    throw error;
  });

/** A tag goes by id, which all occurrences share, so a repeating event has only its marker. */
const showWritten = (entry, replacedKey) => (dispatch) => {
  dispatch(entryWritten({ entry, replacedKey }));
  const memberIds = markedMemberIds(splitMarker(entry.notes));
  if (memberIds && !entry.repeats) dispatch(saveTag(entry, memberIds));
  return entry;
};

/** Resolves with the entry, which for a series is its first occurrence. */
export const createEvent = (form, calendarId) =>
  readingOnFailure(async (dispatch) =>
    dispatch(showWritten(await calendar.createEntry(calendarId, newEntryOf(form)))),
  );

/** Saves an edit to one copy of an event, and resolves with that as it is now. */
export const updateEvent = (copy, edit, scope) =>
  readingOnFailure(async (dispatch, getState) => {
    const links = memberLinks(getState());
    if (!copy.isWritable) {
      const storedIds = links.tags.get(copy.id)?.memberIds ?? copy.namedIds;
      dispatch(saveTag(copy, changedMemberIds(storedIds, edit, links.aliases)));
      return copy;
    }
    const changesFor = (entry) => entryChanges(entry, edit, links);
    return dispatch(showWritten(await calendar.updateEntry(copy, changesFor, scope), copy.key));
  });

export const deleteEvent = (copy, scope) =>
  readingOnFailure(async (dispatch) => {
    await calendar.deleteEntry(copy, scope);
    dispatch(entryWritten({ replacedKey: copy.key }));
    if (!copy.repeats) dispatch(records.eventTags.removed(copy.id));
  });

export const editInCalendarApp = (event) =>
  readingOnFailure(() => calendar.editInCalendarApp(event));
