// The one way to write an event. An `edit` is a `form` with the `original` values that it began
// with, and `ask` puts a question to the user, as `useAsk` does.
import { calendar } from '../../../api/calendar';
import { copiesOf } from '../../../domain/calendar/copies';
import { editingRights, moveRefusal } from '../../../domain/calendar/editingRights';
import {
  changedMemberIds,
  editedFields,
  entryChanges,
  isAsShown,
  newEntryOf,
  rearrangingEdit,
  storedMemberIds,
} from '../../../domain/calendar/eventForm';
import {
  chooseTargets,
  DELETE_QUESTION,
  describeEdit,
  rearrangeQuestion,
  REPEAT_ELSEWHERE,
  saveQuestion,
} from '../../../domain/calendar/eventQuestions';
import { describeReplaced } from '../../../domain/calendar/repeatText';
import { allowedScopes, canRepeat, scopesForChanges } from '../../../domain/calendar/seriesScopes';
import { collectionOptions } from '../../../utils/collectionOptions';
import { isSame } from '../../../utils/collections';
import { records } from '../../records';
import { selectToday } from '../clock/clockSlice';
import { selectMemberAliases, selectMembers } from '../family/family';
import { selectHour12 } from '../settings/settings';
import { selectCalendars, selectOwners, selectShownCalendars } from './calendarLinks';
import { calendarReadRequested, entryWritten } from './calendarSlice';

const MOST_TAGS = 1000;

const CHANGED_ELSEWHERE = 'This event was just changed in another app, so it was left as it is.';

/** The copies that a save or a delete got through before it failed. The next try skips them. */
const finishedCopies = new WeakSet();

export const rightsFor = (event) => editingRights(event, calendar.traits);

export const moveRefusalOf = (event) => moveRefusal(event, calendar.traits);

/** What a shown calendar is called, told apart from any namesake. */
export const selectCalendarName = (state, id) =>
  collectionOptions(selectShownCalendars(state)).find(({ value }) => value === id)?.label ??
  'another calendar';

const selectMemberLinks = (state) => ({
  aliases: selectMemberAliases(state),
  tags: records.eventTags.selectMap(state),
});

const selectWording = (state) => ({ members: selectMembers(state), hour12: selectHour12(state) });

const selectTag = (state, { id }) => records.eventTags.selectOne(state, id);

/** The oldest tags past the limit, of those that only repeat a marker and are not in view. */
function selectSurplusTagIds(state) {
  const tags = records.eventTags.selectAll(state);
  if (tags.length < MOST_TAGS) return [];
  const writable = selectCalendars(state).filter((one) => one.isWritable);
  const idsInView = new Set(state.calendar.entries.map((entry) => entry.id));
  return tags
    .filter((tag) => !tag.markers && writable.some(({ id }) => id === tag.calendarId))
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

const showWritten = (entry, replacedKey) => (dispatch, getState) => {
  dispatch(entryWritten({ entry, replacedKey }));
  const memberIds = storedMemberIds(entry, records.eventTags.selectMap(getState()));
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

/** Resolves with the `entry`, and with what Undo needs: its `snapshot` and the tag's `former` value. */
const updateCopy = (target, edit, changesFor) => async (dispatch, getState) => {
  const { copy, scope } = target;
  const former = selectTag(getState(), copy);
  if (!copy.isWritable) {
    const storedIds = former?.memberIds ?? copy.namedIds;
    dispatch(saveTag(copy, changedMemberIds(storedIds, edit, selectMemberAliases(getState()))));
    return { ...target, entry: copy, tag: { former, written: selectTag(getState(), copy) } };
  }
  const { snapshot, ...entry } = await calendar.updateEntry(copy, changesFor(copy), scope);
  dispatch(showWritten(entry, copy.key));
  return { ...target, entry, snapshot, tag: { former, written: selectTag(getState(), copy) } };
};

const undoUpdates = (updates) =>
  rereadingOnFailure((dispatch, getState) =>
    writeEach(updates, async ({ copy, entry, snapshot, tag }) => {
      const isTagAsWritten = isSame(selectTag(getState(), copy), tag.written);
      if (snapshot) {
        const restored = await calendar.restoreEntry(snapshot);
        dispatch(entryWritten({ entry: restored, replacedKey: entry.key }));
      } else if (!isTagAsWritten) throw new Error('Its members have been changed since.');
      if (!isTagAsWritten) return;
      const { saved, removed } = records.eventTags;
      dispatch(tag.former ? saved(tag.former) : removed(copy.id));
    }),
  );

/** A read-only copy takes only members, in a tag that all its dates share. */
function scopesToSave(copy, edit, links, isRearranging) {
  if (!copy.isWritable) {
    const isMembersOnly = editedFields(edit.form, edit.original).join() === 'memberIds';
    return isMembersOnly && !(isRearranging && copy.repeats) ? ['this'] : [];
  }
  if (isRearranging) return moveRefusalOf(copy) ? [] : ['this'];
  return scopesForChanges(copy, entryChanges(copy, edit, links), calendar.traits);
}

const updateEvent =
  (event, edit, { ask, question = saveQuestion(event, rightsFor(event), edit), isRearranging }) =>
  async (dispatch, getState) => {
    const state = getState();
    const links = selectMemberLinks(state);
    const changesFor = (copy) => (entry) => {
      if (isRearranging && !isAsShown(entry, copy, links)) throw new Error(CHANGED_ELSEWHERE);
      return entryChanges(entry, edit, links);
    };
    const candidates = candidatesOf(state, event, (copy) =>
      scopesToSave(copy, edit, links, isRearranging),
    );
    for (const one of candidates.filter(({ scopes }) => scopes.includes('following'))) {
      const replaced = await calendar.replacedChanges(one.copy, changesFor(one.copy));
      one.followingWarning = describeReplaced(replaced, selectToday(state));
    }

    const targets = await chooseTargets(question, event, candidates, ask);
    if (!targets) return null;
    if (targets.length === 0) throw new Error('Save these changes one at a time.');
    const updates = await writeEach(targets, (one) => dispatch(updateCopy(one, edit, changesFor)));
    // After a retry, Undo would not reach the copies that the first try wrote.
    const isRetry = candidates.length < copiesOf(event).length;
    const canUndo = !isRetry && updates.every(({ copy, snapshot }) => snapshot || !copy.isWritable);
    return {
      entry: updates.at(-1).entry,
      summary: describeEdit(event, edit, selectWording(state)),
      undo: canUndo ? undoUpdates(updates) : null,
    };
  };

/**
 * Saves an edit of `event`, or without one a new event. Resolves with null if the user cancels, and
 * else with the `entry`. A change to one event or date adds a `summary` and the thunk to `undo` it.
 * `lacksRepeat` says that the calendar app must still make a new event repeat.
 */
export const saveEvent = (event, edit, options) =>
  rereadingOnFailure(
    event ? updateEvent(event, edit, options) : createEvent(edit.form, options.ask),
  );

/**
 * Saves a `change` of `{ start, end, handOver: { from, to } }` for this date alone, provided that
 * the event is still as it was shown. Resolves like `saveEvent`, and with null if nothing can change.
 */
export const rearrangeEvent = (event, change, { ask, asksFirst }) =>
  rereadingOnFailure(async (dispatch, getState) => {
    const edit = rearrangingEdit(event, change, selectOwners(getState()));
    if (moveRefusalOf(event) || editedFields(edit.form, edit.original).length === 0) return null;
    const movable = copiesOf(event).filter((copy) => !moveRefusalOf(copy));
    const hasGuests = (await Promise.all(movable.map(calendar.hasGuests))).includes(true);
    const wording = selectWording(getState());
    const question = rearrangeQuestion(event, edit, wording, { asksFirst, hasGuests });
    return dispatch(saveEvent(event, edit, { ask, question, isRearranging: true }));
  });

/** Resolves with whether it deleted anything. */
export const removeEvent = (event, { ask }) =>
  rereadingOnFailure(async (dispatch, getState) => {
    const candidates = candidatesOf(getState(), event, (copy) =>
      copy.isWritable ? allowedScopes(copy, calendar.traits).remove : [],
    );
    const targets = await chooseTargets(DELETE_QUESTION, event, candidates, ask);
    if (!targets?.length) return false;
    await writeEach(targets, async ({ copy, scope }) => {
      await calendar.deleteEntry(copy, scope);
      dispatch(entryWritten({ replacedKey: copy.key }));
      if (!copy.repeats) dispatch(records.eventTags.removed(copy.id));
    });
    return true;
  });

export const editInCalendarApp = (event) =>
  rereadingOnFailure(() => calendar.editInCalendarApp(event));
