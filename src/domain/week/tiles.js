import { peopleOf } from '../family/members';

/** "Tom, Zoe". */
export const namesOn = (event, { members }) =>
  peopleOf(event.memberIds, members)
    .map((person) => person.name)
    .join(', ');
