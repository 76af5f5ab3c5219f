import { createSelector } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import {
  hasChangedIdentity,
  identityOf,
  linkedCalendarIds,
  ownersByCalendar,
} from '../../../domain/calendar/calendarLinks';
import { freeName } from '../../../domain/calendar/collectionNames';
import { toggled, unique, without } from '../../../utils/collections';
import { BY_CONTENT } from '../../memoize';
import { records } from '../../records';
import { calendarsListed } from './calendarSlice';
import { changeFamily, selectFamily, selectMembers } from '../family/family';
import { selectSettings, settingsChanged } from '../settings/settings';

const NONE = [];

export const selectCalendars = (state) => state.calendar.calendars ?? NONE;

export const selectOwners = createSelector(selectMembers, ownersByCalendar);

const isUnticked = (settings, id) =>
  settings.untickedCalendarIds.includes(id) && !settings.linkedCalendarIds.includes(id);

/** An unticked calendar is not read or written, even if it is a member's or takes the meals. */
export const selectIsUnticked = (state, id) => isUnticked(selectSettings(state), id);

export const selectLinkedOrUntickedIds = createSelector(
  [selectSettings, selectMembers, selectFamily],
  linkedCalendarIds,
);

export const selectLinkedIds = createSelector(
  [selectSettings, selectLinkedOrUntickedIds],
  (settings, ids) => ids.filter((id) => !isUnticked(settings, id)),
  BY_CONTENT,
);

const selectLinked = (isDoubtful) =>
  createSelector(
    [selectCalendars, selectLinkedIds, (state) => selectSettings(state).knownCalendars],
    (calendars, linkedIds, known) =>
      calendars.filter(
        (one) => linkedIds.includes(one.id) && hasChangedIdentity(one, known) === isDoubtful,
      ),
    BY_CONTENT,
  );

/** The calendars that are read. */
export const selectShownCalendars = selectLinked(false);

/** Linked calendars that are not read until the user confirms them. */
export const selectDoubtfulCalendars = selectLinked(true);

/** Links to calendars that the device no longer lists. */
export const selectMissingIds = createSelector(
  [(state) => state.calendar.calendars, selectLinkedIds],
  (calendars, ids) =>
    calendars ? ids.filter((id) => !calendars.some((one) => one.id === id)) : [],
);

/** Why events may be absent: "doubtful", "missing", "none" (nothing is linked), or null. */
export function selectLinkTrouble(state) {
  if (selectDoubtfulCalendars(state).length > 0) return 'doubtful';
  if (selectMissingIds(state).length > 0) return 'missing';
  return selectLinkedIds(state).length === 0 ? 'none' : null;
}

/** The calendars that can take a new event, the device's default first. */
export const selectTargetCalendars = createSelector(selectShownCalendars, (calendars) =>
  calendars.filter((one) => one.isWritable).sort((a, b) => b.isDefault - a.isDefault),
);

/** Lets unticked calendars be read again, for as long as they are a member's or take the meals. */
export const resumeCalendars = (ids) => (dispatch, getState) => {
  const { untickedCalendarIds: unticked } = selectSettings(getState());
  dispatch(settingsChanged({ untickedCalendarIds: unticked.filter((id) => !ids.includes(id)) }));
};

export const showCalendar = (id) => (dispatch, getState) => {
  const { linkedCalendarIds: ids } = selectSettings(getState());
  dispatch(settingsChanged({ linkedCalendarIds: unique([...ids, id]) }));
  dispatch(resumeCalendars([id]));
};

/** Stops reading a calendar. Whose it is, and that it takes the meals, are kept for its return. */
export const hideCalendar = (id) => (dispatch, getState) => {
  const settings = selectSettings(getState());
  dispatch(
    settingsChanged({
      linkedCalendarIds: without(settings.linkedCalendarIds, id),
      untickedCalendarIds: unique([...settings.untickedCalendarIds, id]),
    }),
  );
};

/** Removes every link to a calendar that is gone. */
export const forgetCalendar = (id) => (dispatch, getState) => {
  const state = getState();
  dispatch(
    settingsChanged({ linkedCalendarIds: without(selectSettings(state).linkedCalendarIds, id) }),
  );
  dispatch(
    records.members.saved(
      selectMembers(state).map((member) => ({
        id: member.id,
        calendarIds: without(member.calendarIds, id),
      })),
    ),
  );
  if (selectFamily(state)?.mealCalendarId === id) dispatch(changeFamily({ mealCalendarId: null }));
};

export const toggleOwner = (calendarId, member) => (dispatch) => {
  dispatch(showCalendar(calendarId));
  const calendarIds = toggled(member.calendarIds, calendarId);
  dispatch(records.members.saved({ id: member.id, calendarIds }));
};

export const confirmCalendar = (confirmed) => (dispatch, getState) => {
  const known = selectSettings(getState()).knownCalendars;
  dispatch(
    settingsChanged({ knownCalendars: { ...known, [confirmed.id]: identityOf(confirmed) } }),
  );
};

export const listCalendars = () => async (dispatch) => {
  const calendars = await calendar.listCollections();
  dispatch(calendarsListed(calendars));
  return calendars;
};

/** Creates a calendar in the store and resolves with its id. A name that is taken gets a number. */
export const createCalendar = (title) => async (dispatch) => {
  const { id } = await calendar.createCollection(freeName(title, await calendar.listCollections()));
  await dispatch(listCalendars());
  return id;
};

export const renameCalendar = (renamed, title) => async (dispatch) => {
  await calendar.renameCollection(renamed.id, title);
  await dispatch(listCalendars());
  // A link knows its calendar by name, and would take this for another one.
  dispatch(confirmCalendar({ ...renamed, title }));
};

export const deleteCalendar = (id) => async (dispatch) => {
  await calendar.deleteCollection(id);
  dispatch(forgetCalendar(id));
  await dispatch(listCalendars());
};

/** A member's calendars stay shown, as Everyone's, when any device deletes that member. */
export function keepCalendarsOfDeletedMembers({ dispatch }, listen) {
  listen({
    predicate: (action, state, previous) => state.records.members !== previous.records.members,
    effect(action, { getState, getOriginalState }) {
      const before = getOriginalState();
      records.members
        .selectWithDeleted(getState())
        .filter((member) => member.deleted)
        .flatMap(({ id }) => records.members.selectOne(before, id)?.calendarIds ?? [])
        .filter((id) => !selectIsUnticked(before, id))
        .forEach((id) => dispatch(showCalendar(id)));
    },
  });
}
