import { LIMITS } from '../../config/limits';
import { EVERYONE_COLOR, MEMBER_COLORS } from '../../config/theme';
import { comparable, lineProblem, listed } from '../../utils/text';

/** Stands where a member would for events that belong to nobody in particular. */
export const EVERYONE = { id: 'everyone', name: 'Everyone', color: EVERYONE_COLOR, icon: 'people' };

/** The Week and the routine board each have a column that is no member's. */
const COMMON_COLUMNS = [EVERYONE, { name: 'Shared' }];

/** The gap left between neighbours' `sortIndex`, so that a move changes one record. */
export const SORT_GAP = 1024;

export const bySortIndex = (a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1);

export const nextSortIndex = (sorted) => (sorted.at(-1)?.sortIndex ?? 0) + SORT_GAP;

/** A blank member, in the first colour that the fewest others have. */
export function newMember(others) {
  const uses = ({ hex }) => others.filter((member) => member.color === hex).length;
  const [color] = [...MEMBER_COLORS].sort((a, b) => uses(a) - uses(b));
  return { name: '', color: color.hex, isChild: false, calendarIds: [] };
}

export const findByName = (members, name) =>
  members.find((member) => comparable(member.name) === comparable(name));

export const familyNameProblem = (name) => lineProblem('The family name', name, LIMITS.familyName);

export function memberNameProblem(name, otherMembers) {
  const problem = lineProblem('The name', name, LIMITS.memberName);
  if (problem) return problem;
  const column = findByName(COMMON_COLUMNS, name);
  if (column) return `“${column.name}” is the whole family’s column. Choose another name.`;
  const namesake = findByName(otherMembers, name);
  return namesake && `${namesake.name} is already in the family. Add an initial.`;
}

/**
 * A Map from every id that leads to a living member to that member's id. It takes all member
 * records: the tombstone of one who was joined with another leads on through `mergedInto`.
 */
export function memberAliases(records) {
  const byId = new Map(records.map((record) => [record.id, record]));
  const aliases = new Map();
  for (const record of records) {
    const visited = new Set();
    let member = record;
    while (member?.deleted && !visited.has(member)) {
      visited.add(member);
      member = byId.get(member.mergedInto);
    }
    if (member && !member.deleted) aliases.set(record.id, member.id);
  }
  return aliases;
}

/** The members with these ids, in the family's order, or Everyone alone. */
export function peopleOf(memberIds, members) {
  const people = members.filter((member) => memberIds.includes(member.id));
  return people.length > 0 ? people : [EVERYONE];
}

export const namesOf = (people) => listed(people.map((person) => person.name));

/** Whether an event shows under a member, or under Everyone. */
export const belongsTo = (event, personId) =>
  personId === EVERYONE.id ? event.memberIds.length === 0 : event.memberIds.includes(personId);
