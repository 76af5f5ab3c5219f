import { nanoid } from '@reduxjs/toolkit';
import { findByName } from '../../../domain/family/members';
import { tidy } from '../../../utils/text';
import { records } from '../../records';
import { isBuiltIn } from '../access/accessSlice';
import { createCalendar, listCalendars } from '../calendar/calendarLinks';
import { saveMember, selectFamily, selectMembers } from '../family/family';
import { settingsChanged } from '../settings/settings';
import { selectSharing } from '../sharing/sharingSlice';
import { selectReadProblems } from '../../records/storageSlice';

/**
 * With a family, "joining" right after an invitation and "ready" otherwise. Without one,
 * "recovery" if the stored one cannot be read, else "onboarding".
 */
export function selectStage(state) {
  if (selectFamily(state)) return selectSharing(state).isJoining ? 'joining' : 'ready';
  return selectReadProblems(state).family ? 'recovery' : 'onboarding';
}

/**
 * The links that onboarding starts from. A device's default calendar is its owner's; the built-in
 * store's calendar is the whole family's, and is created here.
 */
export const suggestLinks = () => async (dispatch) => {
  const calendars = await dispatch(listCalendars());
  if (isBuiltIn('event')) {
    return {
      shownIds: [calendars[0]?.id ?? (await dispatch(createCalendar('Family')))],
      ownIds: [],
    };
  }
  const ids = calendars.filter((calendar) => calendar.isDefault).map((calendar) => calendar.id);
  return { shownIds: ids, ownIds: ids };
};

/** Members can outlast their family's record, which then takes the id that they name. */
const selectFamilyId = (state) => selectMembers(state)[0]?.familyId ?? nanoid();

export const finishOnboarding =
  ({ familyName, member, shownIds, ownIds }) =>
  (dispatch, getState) => {
    const familyId = selectFamilyId(getState());
    const id = findByName(selectMembers(getState()), member.name)?.id;
    dispatch(settingsChanged({ shownCalendarIds: shownIds }));
    dispatch(saveMember({ ...member, id, familyId, calendarIds: ownIds }));
    dispatch(records.family.saved({ id: familyId, name: tidy(familyName) }));
  };

/** Writes a new family record beside whatever else is stored. */
export const rebuildFamily = (name) => (dispatch, getState) =>
  dispatch(records.family.saved({ id: selectFamilyId(getState()), name: tidy(name) }));

/** Only a record that is beyond reading is replaced, never one that may open later. */
export const selectCanRebuildFamily = (state) =>
  ['damaged', 'partial'].includes(selectReadProblems(state).family);
