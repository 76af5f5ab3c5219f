import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { EVERYONE } from '../domain/family/members';
import { selectMembers } from '../redux/slices/family/family';
import { distinctInitials, initialOf } from '../utils/initials';

const selectInitials = createSelector(selectMembers, (members) => {
  const labels = distinctInitials([...members, EVERYONE].map(({ name }) => name));
  return ({ name }) => labels.get(name) ?? initialOf(name);
});

/** A function from a person to a short label that nobody else in the family has. */
export const useInitials = () => useSelector(selectInitials);
