import { createSelector } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { LIMITS } from '../../../config/limits';
import {
  hasChangedIdentity,
  identityOf,
  linkedCalendarIds,
  ownersByCalendar,
} from '../../../domain/calendar/calendarLinks';
import { toggled, unique, without } from '../../../utils/collections';
import { lineProblem, tidy } from '../../../utils/text';
import { BY_CONTENT } from '../../memoize';
import { records } from '../../records';
import { calendarsListed } from './calendarSlice';
import { changeFamily, selectFamily, selectMembers } from '../family/family';
import { selectSettings, settingsChanged } from '../settings/settings';

const NONE = [];

export const selectCalendars = (state) => state.calendar.calendars ?? NONE;

export const selectOwners = createSelector(selectMembers, ownersByCalendar);

export const selectLinkedIds = createSelector(
  [selectSettings, selectMembers, selectFamily],
  linkedCalendarIds,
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

export const showCalendar = (id) => (dispatch, getState) => {
  const { linkedCalendarIds: ids } = selectSettings(getState());
  dispatch(settingsChanged({ linkedCalendarIds: unique([...ids, id]) }));
};

/** Removes every link to a calendar, so that it is no longer read. */
export const hideCalendar = (id) => (dispatch, getState) => {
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

/** Creates a calendar in the store and resolves with its id. */
export const createCalendar = (title) => async (dispatch) => {
  const problem = lineProblem('The name', title, LIMITS.title);
  if (problem) throw new Error(problem);
  const { id } = await calendar.createCollection(tidy(title));
  await dispatch(listCalendars());
  return id;
};
