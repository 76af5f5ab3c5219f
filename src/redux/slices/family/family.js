import { createSelector, nanoid } from '@reduxjs/toolkit';
import { bySortIndex, memberAliases, nextSortIndex } from '../../../domain/family/members';
import { tidy } from '../../../utils/text';
import { records } from '../../records';

export const selectFamily = (state) => records.family.selectAll(state).at(-1);

export const selectMembers = createSelector(records.members.selectAll, (members) =>
  [...members].sort(bySortIndex),
);

/** Leads from any id that a member ever had to the id that they have now. */
export const selectMemberAliases = createSelector(records.members.selectWithDeleted, memberAliases);

export const changeFamily = (fields) => (dispatch, getState) =>
  dispatch(records.family.saved({ id: selectFamily(getState()).id, ...fields }));

/** Adds a member, or changes the given fields of the one with that `id`. */
export const saveMember = (fields) => (dispatch, getState) => {
  const member = { ...fields, id: fields.id ?? nanoid(10) };
  if (member.name) member.name = tidy(member.name);
  if (!fields.id) {
    member.familyId ??= selectFamily(getState()).id;
    member.sortIndex = nextSortIndex(selectMembers(getState()));
  }
  dispatch(records.members.saved(member));
};

export const selectTasksOfMember = (state, memberId) =>
  records.routineTasks
    .selectAll(state)
    .filter((task) => selectMemberAliases(state).get(task.ownerId) === memberId);

/** Deletes a member and their routine tasks. Calendar events are not touched. */
export const deleteMember = (memberId) => (dispatch, getState) => {
  const tasks = selectTasksOfMember(getState(), memberId);
  dispatch(records.routineTasks.removed(tasks.map((task) => task.id)));
  dispatch(records.members.removed(memberId));
};
