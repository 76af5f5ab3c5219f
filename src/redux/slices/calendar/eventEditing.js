// The one way to write an event. An `edit` is a `form` with the `original` values that it began
// with, and `ask` puts a question to the user, as `useAsk` does.
import { calendar } from '../../../api/calendar';
import { copiesOf } from '../../../domain/calendar/copies';
import { editingRights } from '../../../domain/calendar/editingRights';
import {
  changedMemberIds,
  editedFields,
  entryChanges,
  newEntryOf,
} from '../../../domain/calendar/eventForm';
import {
  chooseTargets,
  DELETE_QUESTION,
  REPEAT_ELSEWHERE,
  saveQuestion,
} from '../../../domain/calendar/eventQuestions';
import { markedMemberIds, splitMarker } from '../../../domain/calendar/markers';
import { allowedScopes, canRepeat, scopesForChanges } from '../../../domain/calendar/seriesScopes';
import { collectionOptions } from '../../../utils/collectionOptions';
import { records } from '../../records';
import { selectMemberAliases } from '../family/family';
import { selectCalendars, selectShownCalendars } from './calendarLinks';
import { calendarReadRequested, entryWritten } from './calendarSlice';

const MOST_TAGS = 1000;

/** The copies that a save or a delete got through before it failed. The next try skips them. */
const finishedCopies = new WeakSet();

export const rightsFor = (event) => editingRights(event, calendar.traits);

/** What a shown calendar is called, told apart from any namesake. */
export const selectCalendarName = (state, id) =>
  collectionOptions(selectShownCalendars(state)).find(({ value }) => value === id)?.label ??
  'another calendar';

const selectMemberLinks = (state) => ({
  aliases: selectMemberAliases(state),
  tags: records.eventTags.selectMap(state),
});

/** The oldest tags past the limit, apart from those of read-only events and of the weeks in view. */
function selectSurplusTagIds(state) {
  const tags = records.eventTags.selectAll(state);
  if (tags.length < MOST_TAGS) return [];
  const writable = selectCalendars(state).filter((one) => one.isWritable);
  const idsInView = new Set(state.calendar.entries.map((entry) => entry.id));
  return tags
    .filter((tag) => writable.some(({ id }) => id === tag.calendarId))
    .map((tag) => tag.eventId)
    .filter((id) => !idsInView.has(id))
    .slice(0, -MOST_TAGS);
}

/**
 * A tag is this device's record of an event's members. A read-only event has no other. For the
 * rest it stands in for the marker, which an edit in another app can remove.
 */
const saveTag = (entry, memberIds) => (dispatch, getState) => {
  dispatch(records.eventTags.removed(selectSurplusTagIds(getState())));
  dispatch(records.eventTags.saved({ eventId: entry.id, calendarId: entry.calendarId, memberIds }));
};

const showWritten = (entry, replacedKey) => (dispatch) => {
  dispatch(entryWritten({ entry, replacedKey }));
  const memberIds = markedMemberIds(splitMarker(entry.notes));
  // A tag goes by id, which all occurrences share, so a repeating event has only its marker.
  if (memberIds && !entry.repeats) dispatch(saveTag(entry, memberIds));
  return entry;
};

/** A write can fail because access was revoked or the event is gone; reading again shows which. */
const rereadingOnFailure = (thunk) => (dispatch, getState) =>
  thunk(dispatch, getState).catch((error) => {
    dispatch(calendarReadRequested());
    throw error;
  });

/** The copies that are still to be written, each with the `scopes` in which that is safe. */
const candidatesOf = (state, event, scopesOf) =>
  copiesOf(event)
    .filter((copy) => !finishedCopies.has(copy))
    .map((copy) => ({
      copy,
      calendarName: selectCalendarName(state, copy.calendarId),
      scopes: scopesOf(copy),
    }));

/** Writes one copy after another, and resolves with the results. A failure names its calendar. */
async function writeEach(targets, write) {
  const results = [];
  for (const target of targets) {
    try {
      results.push(await write(target));
    } catch (cause) {
      if (results.length === 0) throw cause;
      for (const { copy } of targets.slice(0, results.length)) finishedCopies.add(copy);
      throw new Error(`Done, except in ${target.calendarName}: ${cause.message}`, { cause });
    }
  }
  return results;
}

const createEvent = (form, ask) => async (dispatch) => {
  if (!form.calendarId) throw new Error('Choose a calendar that can take the event.');
  const lacksRepeat = Boolean(form.rule) && !canRepeat(form, calendar.traits);
  if (lacksRepeat && !(await ask(REPEAT_ELSEWHERE))) return null;
  const details = { ...newEntryOf(form), ...(lacksRepeat && { rule: null }) };
  const entry = await calendar.createEntry(form.calendarId, details);
  return { entry: dispatch(showWritten(entry)), lacksRepeat };
};

const updateCopy = (copy, edit, scope) => async (dispatch, getState) => {
  const links = selectMemberLinks(getState());
  if (!copy.isWritable) {
    const storedIds = links.tags.get(copy.id)?.memberIds ?? copy.namedIds;
    dispatch(saveTag(copy, changedMemberIds(storedIds, edit, links.aliases)));
    return copy;
  }
  const changesFor = (entry) => entryChanges(entry, edit, links);
  return dispatch(showWritten(await calendar.updateEntry(copy, changesFor, scope), copy.key));
};

const updateEvent = (event, edit, ask) => async (dispatch, getState) => {
  const edited = editedFields(edit.form, edit.original);
  const links = selectMemberLinks(getState());
  const candidates = candidatesOf(getState(), event, (copy) => {
    if (!copy.isWritable) return edited.join() === 'memberIds' ? ['all'] : [];
    return scopesForChanges(copy, entryChanges(copy, edit, links), calendar.traits);
  });
  const question = saveQuestion(event, rightsFor(event), edited);
  const targets = await chooseTargets(question, event, candidates, ask);
  if (!targets) return null;
  if (targets.length === 0) throw new Error('Save these changes one at a time.');
  const entries = await writeEach(targets, ({ copy, scope }) =>
    dispatch(updateCopy(copy, edit, scope)),
  );
  return { entry: entries.at(-1) };
};

/**
 * Saves an edit of `event`, or without one a new event. Resolves with null if the user cancels,
 * and else with the `entry`; `lacksRepeat` says that the calendar app must still make it repeat.
 */
export const saveEvent = (event, edit, { ask }) =>
  rereadingOnFailure(event ? updateEvent(event, edit, ask) : createEvent(edit.form, ask));

/** Resolves with false if the user cancels. */
export const removeEvent = (event, { ask }) =>
  rereadingOnFailure(async (dispatch, getState) => {
    const candidates = candidatesOf(getState(), event, (copy) =>
      copy.isWritable ? allowedScopes(copy, calendar.traits).remove : [],
    );
    const targets = await chooseTargets(DELETE_QUESTION, event, candidates, ask);
    if (!targets) return false;
    await writeEach(targets, async ({ copy, scope }) => {
      await calendar.deleteEntry(copy, scope);
      dispatch(entryWritten({ replacedKey: copy.key }));
      if (!copy.repeats) dispatch(records.eventTags.removed(copy.id));
    });
    return true;
  });

export const editInCalendarApp = (event) =>
  rereadingOnFailure(() => calendar.editInCalendarApp(event));
