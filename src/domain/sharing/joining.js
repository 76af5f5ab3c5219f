// What accepting an invitation does to the records that a device holds.
import { findByName } from '../family/members';
import { SAMPLE_FAMILY } from '../sample/family';
import { tombstoneOf } from '../records/stamps';
import { mergeData } from './merge';
import { bySharedType, living, SHARED_TYPES, sharedPart, withLocalFields } from './sharedData';

const familyIdOf = (data) => data.family.at(-1)?.id;

export const isSameFamily = (held, invited) => familyIdOf(held) === familyIdOf(invited);

export const isSample = (data) => familyIdOf(data) === SAMPLE_FAMILY.id;

/** Onboarding leaves a family with one member, and an invitation adds only participants. */
const holdsOnlyOnboarding = (held) =>
  living(held.members).length <= 1 &&
  SHARED_TYPES.filter((type) => !['family', 'members', 'participants'].includes(type)).every(
    (type) => living(held[type]).length === 0,
  );

/** The ways to accept, of "merge" and "replace", with the suggested one first. */
export function waysToJoin(held, invited) {
  if (isSameFamily(held, invited)) return ['merge', 'replace'];
  // Merged into the sample, a real family could be erased along with it.
  if (holdsOnlyOnboarding(held) || isSample(invited)) return ['replace'];
  return isSample(held) ? ['replace', 'merge'] : ['merge', 'replace'];
}

/** Whether nothing of the held family may stay, not even its links to calendars and lists. */
export const dropsSample = (held, invited, way) =>
  way === 'replace' && isSample(held) && !isSample(invited);

/** `{ own, invited }` for each of this device's members who has a namesake in the invitation. */
export function findNamesakes(held, invited, way) {
  if (dropsSample(held, invited, way) || (isSample(invited) && !isSample(held))) return [];
  const unknownTo = (others) => (member) => !others.some(({ id }) => id === member.id);
  const known = isSameFamily(held, invited) ? held.members : living(held.members);
  const newcomers = living(invited.members).filter(unknownTo(known));
  return living(held.members)
    .filter(unknownTo(invited.members))
    .map((own) => ({ own, invited: findByName(newcomers, own.name) }))
    .filter((pair) => pair.invited);
}

/**
 * What a device takes into another family. Its deletions stay behind, since a cleared meal would
 * clear the other family's. Only those that lead from a member's former id come along.
 */
function broughtAlong(own, invited, way) {
  const familyId = familyIdOf(invited);
  const invitedIds = new Set(invited.members.map(({ id }) => id));
  const aliases = own.members.filter((one) => one.mergedInto && !invitedIds.has(one.id));
  const contents = bySharedType((type) =>
    way === 'replace' || type === 'family' || type === 'participants'
      ? []
      : living(own[type]).map((record) => (record.familyId ? { ...record, familyId } : record)),
  );
  return mergeData(contents, { members: aliases });
}

/** The records after accepting. The `namesakes` each become one member, the invitation's. */
export function joinFamily(held, invited, { way, namesakes, now }) {
  if (dropsSample(held, invited, way)) return withLocalFields(invited, mergeData());
  const own = sharedPart(held);
  const kept =
    way === 'merge' && isSameFamily(held, invited) ? own : broughtAlong(own, invited, way);
  const members = namesakes.map((pair) => ({
    ...tombstoneOf(pair.own, now),
    mergedInto: pair.invited.id,
  }));
  return withLocalFields(mergeData(invited, kept, { members }), held);
}
