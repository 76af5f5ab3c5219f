// "Shared data" is what may leave a device: lists of records by type, tombstones included,
// without the fields that mean something on one device only.
import { LIMITS } from '../../config/limits';
import { unique } from '../../utils/collections';
import { byteLength, lengthProblem, tidy } from '../../utils/text';
import { memberAliases } from '../family/members';
import { bySharedType, living, SHARED_TYPES } from '../records/everything';
import { FAMILY_TYPES, FORMAT_VERSION, readRecord } from '../records/recordTypes';
import { withoutDeletedContent } from '../records/stampsByPart';

export function withoutLocalFields(type, record) {
  const copy = { ...record };
  for (const name of FAMILY_TYPES[type].localFields) delete copy[name];
  return copy;
}

/** The shared data among the records that a device holds. */
export const sharedPart = (held) =>
  bySharedType((type) => held[type].map((record) => withoutLocalFields(type, record)));

/** The calendars of members who were joined with another go to that one. */
export function withOwnCalendars(members, heldMembers) {
  const aliases = memberAliases(members);
  return members.map((member) => {
    if (member.deleted) return member;
    const selves = living(heldMembers).filter(({ id }) => aliases.get(id) === member.id);
    return { ...member, calendarIds: unique(selves.flatMap((self) => self.calendarIds)) };
  });
}

/** Shared data as a device keeps it: with its own local fields, and nothing that was deleted. */
export function withLocalFields(data, held) {
  const restored = bySharedType((type) => {
    const { localFields } = FAMILY_TYPES[type];
    const byId = new Map(held[type].map((record) => [record.id, record]));
    return data[type].map((record) => {
      if (record.deleted) return withoutDeletedContent(type, record);
      if (localFields.length === 0) return record;
      // The family's id changes on joining another, and its meal calendar stays.
      const own = type === 'family' ? held.family.at(-1) : byId.get(record.id);
      const local = Object.fromEntries(localFields.map((name) => [name, own?.[name]]));
      return readRecord(type, { ...record, ...local });
    });
  });
  return { ...restored, members: withOwnCalendars(restored.members, held.members) };
}

/** Less strict than the editors: version 1.0.0 saved names that have only invisible characters. */
const isShortLine = (text, limit) => text.trim() !== '' && !lengthProblem('', tidy(text), limit);

/** What the editors ensure on this device, and other code relies on. */
const IS_VALID = {
  // The family's id is written into calendar markers.
  family: ({ id, name }) => /^[\w-]{1,64}$/.test(id) && isShortLine(name, LIMITS.familyName),
  members: ({ name }) => isShortLine(name, LIMITS.memberName),
  routineTasks: ({ title }) => isShortLine(title, LIMITS.taskTitle),
  recipes: ({ name }) => isShortLine(name, LIMITS.recipeName),
  mealPlan: ({ id, date, slot }) => id === `${date}:${slot}`,
};

/** A tombstone may hold a later star or move, which counts again if the record comes back. */
const isValidTombstone = (type, record) =>
  type !== 'family' &&
  withoutDeletedContent(type, record).deleted &&
  FAMILY_TYPES[type].fields.every(([name, [check]]) => !(name in record) || check(record[name]));

/** Any other spelling could mean different instants on different devices. */
const STAMP = /^\d{4}-\d\d-\d\d(T[\d:.]+(Z|[+-]\d\d:\d\d))?$/;

/** A record from another device as shared data, or null if it is not valid. */
export function readSharedRecord(type, received) {
  if (!received) return null;
  const record = readRecord(type, withoutLocalFields(type, received));
  if (!record) return null;
  const stamps = [record.updatedAt, ...Object.values(record.stamps ?? {})];
  if (!stamps.every((stamp) => STAMP.test(stamp))) return null;
  const isValid = record.deleted
    ? isValidTombstone(type, record)
    : (IS_VALID[type]?.(record) ?? true);
  return isValid ? withoutLocalFields(type, record) : null;
}

/** The tasks of members who were deleted. A device gave them those before it heard of that. */
export function orphanedTasks({ members, routineTasks }) {
  const aliases = memberAliases(members);
  const goneIds = members.map(({ id }) => id).filter((id) => !aliases.has(id));
  return living(routineTasks).filter(({ ownerId }) => goneIds.includes(ownerId));
}

export const storedBytes = (records) => byteLength(JSON.stringify({ v: FORMAT_VERSION, records }));

/** Throws if a merge would grow a type past what one storage key can hold. */
export function checkStorable(merged, held) {
  for (const type of SHARED_TYPES) {
    const bytes = storedBytes(merged[type]);
    if (bytes > LIMITS.storedBytes && bytes > storedBytes(held[type])) {
      throw new Error(
        `The ${FAMILY_TYPES[type].label} would pass the limit of ${LIMITS.storedBytes / 1e6} MB. Delete some recipes or meals first.`,
      );
    }
  }
}
