// Who is in an event, told from the children's side: whose event it is, and who takes them.
import { namesOf, peopleOf } from './members';

const childrenOf = (people) => people.filter((person) => person.isChild);
const adultsOf = (people) => people.filter((person) => !person.isChild);

/** An event's members, children first, or Everyone alone. The first gives the event its colour. */
export function peopleIn(event, members) {
  const people = peopleOf(event.memberIds, members);
  return [...childrenOf(people), ...adultsOf(people)];
}

/** Who comes along, as one person's column shows it: a child's adults, or an adult's children. */
export const companionsOf = (event, person, members) =>
  (person.isChild ? adultsOf : childrenOf)(peopleOf(event.memberIds, members));

/** "Leo with Tom", "Maya and Tom" or "Everyone". */
export function describeCompany(event, members) {
  const people = peopleOf(event.memberIds, members);
  return [childrenOf(people), adultsOf(people)].map(namesOf).filter(Boolean).join(' with ');
}
