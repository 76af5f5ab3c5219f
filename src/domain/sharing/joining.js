// What accepting an invitation does to the records that a device holds.
import { unique } from '../../utils/collections';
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
import {
  isSample,
  ownIdOf,
  sampleIdsOf,
  sharedIdsOf,
  withoutSample,
  withOwnIds,
} from '../sample/leaving';
import { findDuplicates } from './duplicates';
import { mergeData } from './merge';
import { checkStorable, orphanedTasks, sharedPart, withLocalFields } from './sharedData';

/** Whether a device of the `former` family has merged it into the `other`. */
const wasMergedInto = (other, former) => familyOf(other).formerIds?.includes(familyOf(former).id);

/** The sample ids that name one record here and another in the invitation. */
export function clashingIds(held, invited) {
  const sampleIds = sampleIdsOf(held);
  if (sampleIds.length === 0 || !familyOf(held) || isSample(held)) return [];
  if (isSameFamily(held, invited)) return [];
  const [ownIds, invitedIds] = [held, invited].map((records) => new Set(sharedIdsOf(records)));
  // An earlier merge of the two gave new ids to those that clashed. The rest are the same records.
  function clashes(id) {
    if (wasMergedInto(invited, held)) return invitedIds.has(ownIdOf(id, familyOf(held).id));
    if (wasMergedInto(held, invited)) return ownIds.has(ownIdOf(id, familyOf(invited).id));
    return true;
  }
  return sampleIds.filter((id) => invitedIds.has(id) && clashes(id));
}

/** What is held, without a sample and without clashing ids. The functions below take this. */
export function readyToJoin(held, invited, entries) {
  if (isSample(held)) return withoutSample(held);
  const ids = clashingIds(held, invited);
  return ids.length > 0 ? withOwnIds(held, ids, entries) : held;
}

/** `{ own, invited }` for each of this device's members who has a namesake in the invitation. */
export function findNamesakes(held, invited) {
  const unknownTo = (others) => (member) => !others.some(({ id }) => id === member.id);
  const known = isSameFamily(held, invited) ? held.members : living(held.members);
  const newcomers = living(invited.members).filter(unknownTo(known));
  return living(held.members)
    .filter(unknownTo(invited.members))
    .map((own) => ({ own, invited: findByName(newcomers, own.name) }))
    .filter((pair) => pair.invited);
}

/** The ways to accept, of "merge" and "replace", with the suggested one first. */
export function waysToJoin(held, invited) {
  const members = living(held.members);
  const hasContent = SHARED_TYPES.some(
    (type) =>
      !['family', 'members', 'participants'].includes(type) && living(held[type]).length > 0,
  );
  if (hasContent || members.length > 1 || isSameFamily(held, invited)) return ['merge', 'replace'];
  // A lone member may have events, which lose them unless the invitation has their name.
  return findNamesakes(held, invited).length < members.length ? ['replace', 'merge'] : ['replace'];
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

/** Every family has the same slots, so a meal that one cleared does not clear the other's. */
function mealsBroughtAlong(own, invited, now) {
  const cleared = wasMergedInto(invited, own) ? [] : invited.mealPlan.filter((one) => one.deleted);
  const tombstones = new Map(cleared.map((meal) => [meal.id, meal]));
  return living(own.mealPlan).map((meal) =>
    tombstones.has(meal.id) ? editRecord('mealPlan', tombstones.get(meal.id), meal, now) : meal,
  );
}

/**
 * What a merge takes into another family. Deletions come along, and a duplicate leaves a tombstone,
 * so that a second device of this family brings neither back when it follows.
 */
function broughtAlong(own, invited, choices) {
  const family = familyOf(invited);
  const duplicates = duplicatesOf(own, invited, choices);
  const invitedIds = new Set(sharedIdsOf(invited));
  const moved = (record) =>
    duplicates.has(record.id)
      ? { ...tombstoneOf(record, 0), mergedInto: duplicates.get(record.id) }
      : {
          ...record,
          ...(record.familyId && { familyId: family.id }),
          ...(duplicates.has(record.recipeId) && { recipeId: duplicates.get(record.recipeId) }),
        };
  // If the two were merged the other way round too, both of a pair would lead to the other.
  const isUndisputed = ({ id, mergedInto }) => !mergedInto || !invitedIds.has(id);
  const formerIds = unique([
    ...(family.formerIds ?? []),
    ...own.family.flatMap(({ id, formerIds = [] }) => [id, ...formerIds]),
  ]).filter((id) => id !== family.id);
  return {
    ...bySharedType((type) => own[type].filter(isUndisputed).map(moved)),
    mealPlan: mealsBroughtAlong(own, invited, choices.now).map(moved),
    family: [editRecord('family', family, { formerIds }, choices.now)],
    participants: [],
  };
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
  const own = sharedPart(held);
  const members = formerMembers(own, invited, choices);
  const merged = mergeData(invited, keptOf(own, invited, choices), { members });
  const orphans = new Set(orphanedTasks(merged));
  const routineTasks = merged.routineTasks.map((task) =>
    orphans.has(task) ? tombstoneOf(task, choices.now) : task,
  );
  return withLocalFields({ ...merged, routineTasks }, held);
}

/** The members who are not among the `joined` records under any id, and so leave their events. */
export function membersLost(held, joined) {
  const aliases = memberAliases(joined.members);
  return living(held.members).filter(({ id }) => !aliases.has(id));
}

/** A task that both families had stays done. */
function ticksOnDuplicates({ routineCompletions: ticks }, duplicates) {
  if (!ticks.some(({ taskId }) => duplicates.has(taskId))) return {};
  const moved = (tick) => ({ ...tick, taskId: duplicates.get(tick.taskId) ?? tick.taskId });
  return { routineCompletions: ticks.map(moved) };
}

/**
 * The `records` that accepting writes, and the `undo` notes, given all that the device holds.
 * Where ids clash, `choices` also has the `entries` of the device's calendars.
 */
export function planJoining(everything, invited, choices) {
  const held = readyToJoin(everything, invited, choices.entries);
  const joined = joinFamily(held, invited, choices);
  if (choices.way === 'merge') checkStorable(joined, held);

  const clashing = clashingIds(everything, invited);
  const formerIds = clashing.map((id) => [ownIdOf(id, familyOf(held).id), id]);
  const { events, eventTags, routineCompletions } = held;
  const firstSteps = isSameFamily(held, invited) ? {} : { isJoining: true, isRestored: false };
  const records = {
    ...(isSample(everything) && held),
    ...(clashing.length > 0 && { events, eventTags, routineCompletions }),
    ...joined,
    mealPlan: withEventsOwed(held.mealPlan, joined.mealPlan),
    sharing: [{ ...singleOf(held, 'sharing'), ...firstSteps }],
    // Undo needs the links as they were before the first steps.
    settings: held.settings,
    ...ticksOnDuplicates(held, duplicatesOf(held, invited, choices)),
  };
  return { records, undo: clashing.length > 0 && { formerIds: Object.fromEntries(formerIds) } };
}
