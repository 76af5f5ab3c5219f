// What accepting an invitation does to the records that a device holds.
import { findByName, memberAliases } from '../family/members';
import {
  bySharedType,
  familyOf,
  isSameFamily,
  living,
  SHARED_TYPES,
  singleOf,
  withEventsOwed,
} from '../records/everything';
import { editRecord, tombstoneOf } from '../records/stamps';
import { isSample, withoutSampleCollections } from '../sample/records';
import { mergeData } from './merge';
import { sharedPart, withLocalFields } from './sharedData';
import { findDuplicates } from './duplicates';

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

/** The tombstones that lead from members' former ids to their present ones. */
function formerMembers(own, invited, { namesakes, now }) {
  const invitedIds = new Set(invited.members.map(({ id }) => id));
  return [
    ...own.members.filter((one) => one.mergedInto && !invitedIds.has(one.id)),
    ...namesakes.map((pair) => ({ ...tombstoneOf(pair.own, now), mergedInto: pair.invited.id })),
  ];
}

function duplicatesOf(own, invited, choices) {
  if (choices.way === 'replace' || isSameFamily(own, invited)) return new Map();
  const members = [...invited.members, ...formerMembers(own, invited, choices)];
  return findDuplicates(own, invited, memberAliases(members));
}

/**
 * What a merge takes into another family: what that one does not have already. Neither family's
 * deletions count against the other, so this one's stay behind, and that one's are outdated.
 */
function broughtAlong(own, invited, choices) {
  const duplicates = duplicatesOf(own, invited, choices);
  const moved = (record) => ({
    ...record,
    ...(record.familyId && { familyId: familyOf(invited).id }),
    ...(duplicates.has(record.recipeId) && { recipeId: duplicates.get(record.recipeId) }),
  });
  return bySharedType((type) => {
    if (type === 'family' || type === 'participants') return [];
    const deleted = invited[type].filter((record) => record.deleted && !record.mergedInto);
    const tombstones = new Map(deleted.map((record) => [record.id, record]));
    const outliving = (record) =>
      tombstones.has(record.id)
        ? editRecord(type, tombstones.get(record.id), record, choices.now)
        : record;
    return living(own[type])
      .filter(({ id }) => !duplicates.has(id))
      .map(moved)
      .map(outliving);
  });
}

function keptOf(own, invited, choices) {
  if (choices.way === 'replace') return {};
  return isSameFamily(own, invited) ? own : broughtAlong(own, invited, choices);
}

/**
 * The shared records after accepting. `choices` has the `way`, the time `now`, and the `namesakes`
 * that each become one member, the invitation's.
 */
export function joinFamily(held, invited, choices) {
  if (dropsSample(held, invited, choices.way)) return withLocalFields(invited, mergeData());
  const own = sharedPart(held);
  const members = formerMembers(own, invited, choices);
  return withLocalFields(mergeData(invited, keptOf(own, invited, choices), { members }), held);
}

/** A task that both families had stays done. */
function ticksOnDuplicates({ routineCompletions: ticks }, duplicates) {
  if (!ticks.some(({ taskId }) => duplicates.has(taskId))) return {};
  const moved = (tick) => ({ ...tick, taskId: duplicates.get(tick.taskId) ?? tick.taskId });
  return { routineCompletions: ticks.map(moved) };
}

/** All the records that accepting writes, given everything that the device holds. */
export function joinedRecords(held, invited, choices) {
  const joined = joinFamily(held, invited, choices);
  const firstSteps = isSameFamily(held, invited) ? {} : { isJoining: true, isRestored: false };
  return {
    ...joined,
    mealPlan: withEventsOwed(held.mealPlan, joined.mealPlan),
    sharing: [{ ...singleOf(held, 'sharing'), ...firstSteps }],
    // Unchanged, but Undo needs the links as they were before the first steps.
    settings: held.settings,
    ...ticksOnDuplicates(held, duplicatesOf(held, invited, choices)),
    ...(dropsSample(held, invited, choices.way) && withoutSampleCollections(held)),
  };
}
