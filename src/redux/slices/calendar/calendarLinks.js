import { createSelector } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import {
  hasChangedIdentity,
  identityOf,
  linkedCalendarIds,
  ownersByCalendar,
  shownCalendarIdsOf,
} from '../../../domain/calendar/calendarLinks';
import { freeName } from '../../../domain/calendar/collectionNames';
import { toggled, unique, without } from '../../../utils/collections';
import { BY_CONTENT } from '../../memoize';
import { records } from '../../records';
import { selectIsSettled, selectReadProblems } from '../../records/storageSlice';
import { calendarsListed } from './calendarSlice';
import { changeFamily, selectFamily, selectMembers } from '../family/family';
import { selectSettings, settingsChanged } from '../settings/settings';

const NONE = [];

export const selectCalendars = (state) => state.calendar.calendars ?? NONE;

export const selectOwners = createSelector(selectMembers, ownersByCalendar);

const LINK_SOURCES = [selectSettings, selectMembers, selectFamily];

export const selectShownIds = createSelector(LINK_SOURCES, shownCalendarIdsOf, BY_CONTENT);

export const selectLinkedIds = createSelector(LINK_SOURCES, linkedCalendarIds);

/** An unticked calendar is not read or written, even if it is a member's or takes the meals. */
export const selectIsUnticked = (state, id) => id !== null && !selectShownIds(state).includes(id);

const selectTicked = (isDoubtful) =>
  createSelector(
    [selectCalendars, selectShownIds, (state) => selectSettings(state).knownCalendars],
    (calendars, shownIds, known) =>
      calendars.filter(
        (one) => shownIds.includes(one.id) && hasChangedIdentity(one, known) === isDoubtful,
      ),
    BY_CONTENT,
  );

/** The calendars that are read. */
export const selectShownCalendars = selectTicked(false);

/** Ticked calendars that are not read until the user confirms them. */
export const selectDoubtfulCalendars = selectTicked(true);

/** Links to calendars that the device no longer lists. */
export const selectMissingIds = createSelector(
  [(state) => state.calendar.calendars, selectShownIds],
  (calendars, ids) =>
    calendars ? ids.filter((id) => !calendars.some((one) => one.id === id)) : [],
);

/** Why events may be absent: "doubtful", "missing", "none" (nothing is linked), or null. */
export function selectLinkTrouble(state) {
  if (selectDoubtfulCalendars(state).length > 0) return 'doubtful';
  if (selectMissingIds(state).length > 0) return 'missing';
  return selectShownIds(state).length === 0 ? 'none' : null;
}

/** The calendars that can take a new event, the device's default first. */
export const selectTargetCalendars = createSelector(selectShownCalendars, (calendars) =>
  calendars.filter((one) => one.isWritable).sort((a, b) => b.isDefault - a.isDefault),
);

export const showCalendar = (id) => (dispatch, getState) =>
  dispatch(settingsChanged({ shownCalendarIds: unique([...selectShownIds(getState()), id]) }));

/** Stops reading a calendar. It keeps its owner and its meals, in case it is ticked again. */
export const hideCalendar = (id) => (dispatch, getState) =>
  dispatch(settingsChanged({ shownCalendarIds: without(selectShownIds(getState()), id) }));

/** Removes every link to a calendar that is gone. */
export const forgetCalendar = (id) => (dispatch, getState) => {
  const state = getState();
  dispatch(hideCalendar(id));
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

/** Stores the list of shown calendars when settings arrive without it: loaded, restored or undone. */
export function keepShownCalendarsStored({ dispatch }, listen) {
  listen({
    // A list derived while some records cannot be read would lack their calendars.
    predicate: (action, state) =>
      !selectSettings(state).shownCalendarIds &&
      selectIsSettled(state) &&
      selectFamily(state) !== undefined &&
      ['settings', 'members', 'family'].every((type) => !selectReadProblems(state)[type]),
    effect: (action, { getState }) =>
      dispatch(settingsChanged({ shownCalendarIds: selectShownIds(getState()) })),
  });
}
