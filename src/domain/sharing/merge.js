// The one merge, for invitations and carriers alike. The versions of each part of a record have a
// total order and the highest wins, so the result does not depend on how often or in what order
// data meets. For that, a deleted record keeps its content here; a device drops it when it saves.
import { groupBy, isSame, unique } from '../../utils/collections';
import { isObject } from '../records/fieldChecks';
import { fromParts, partsOf, readPart, withoutDeletedContent } from '../records/stampsByPart';
import { bySharedType, SHARED_TYPES } from '../records/everything';

const withSortedKeys = (key, value) =>
  isObject(value)
    ? Object.fromEntries(
        Object.keys(value)
          .sort()
          .map((name) => [name, value[name]]),
      )
    : value;

/** Plain data as a text that does not depend on the order of its fields. */
export const contentOf = (value) => JSON.stringify(value, withSortedKeys);

/** The later version of a part, and on a tie the one whose content sorts last. */
function laterOf(a, b) {
  if (a.time !== b.time) return a.time > b.time ? a : b;
  return isSame(a.fields, b.fields) || contentOf(a.fields) > contentOf(b.fields) ? a : b;
}

function mergeVersions(type, versions) {
  const [first] = versions;
  if (versions.every((version) => isSame(version, first))) return first;
  const parts = unique(versions.flatMap((version) => partsOf(type, version))).map((part) =>
    versions.map((version) => readPart(type, version, part)).reduce(laterOf),
  );
  return fromParts(first.id, parts);
}

/** Merges any number of sets of shared data. A set may leave types out. */
export const mergeData = (...sets) =>
  bySharedType((type) => {
    const records = sets.flatMap((set) => set[type] ?? []);
    const versionsById = groupBy(records, ({ id }) => id);
    return [...versionsById.values()].map((versions) => mergeVersions(type, versions));
  });

/** Whether a device that holds `known` would hold something else after merging `data`. */
export const addsTo = (data, known) =>
  SHARED_TYPES.some((type) => {
    const byId = new Map(known[type].map((record) => [record.id, record]));
    const kept = (...versions) =>
      contentOf(withoutDeletedContent(type, mergeVersions(type, versions)));
    return data[type].some((record) => {
      const held = byId.get(record.id);
      return !held || kept(held, record) !== kept(held);
    });
  });
