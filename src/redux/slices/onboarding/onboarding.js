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
 * The links that onboarding starts from. A device's default calendar is the first member's; the
 * built-in store's calendar is the whole family's, and is created here.
 */
export const suggestLinks =
  ([first, ...others]) =>
  async (dispatch) => {
    const calendars = await dispatch(listCalendars());
    if (isBuiltIn('event')) {
      return { shownIds: [calendars[0]?.id ?? (await dispatch(createCalendar('Family')))] };
    }
    const ids = calendars.filter((calendar) => calendar.isDefault).map((calendar) => calendar.id);
    return { shownIds: ids, members: [{ ...first, calendarIds: ids }, ...others] };
  };

/** If only the family's record was lost, the new one takes the id that its members have. */
const selectFamilyId = (state) => selectMembers(state)[0]?.familyId ?? nanoid();

export const finishOnboarding =
  ({ familyName, members, shownIds }) =>
  (dispatch, getState) => {
    const familyId = selectFamilyId(getState());
    dispatch(settingsChanged({ shownCalendarIds: shownIds }));
    for (const member of members) {
      const id = findByName(selectMembers(getState()), member.name)?.id;
      dispatch(saveMember({ ...member, id, familyId }));
    }
    dispatch(records.family.saved({ id: familyId, name: tidy(familyName) }));
  };

/** Writes a new family record beside whatever else is stored. */
export const rebuildFamily = (name) => (dispatch, getState) =>
  dispatch(records.family.saved({ id: selectFamilyId(getState()), name: tidy(name) }));

/** Only a record that is beyond reading is replaced, never one that may open later. */
export const selectCanRebuildFamily = (state) =>
  ['damaged', 'partial'].includes(selectReadProblems(state).family);
