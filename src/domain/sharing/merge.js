// The one merge, for invitations and carriers alike. Each record's versions have a total order
// and the highest wins, so the result does not depend on how often or in what order data meets.
import { isSame } from '../../utils/collections';
import { isObject } from '../records/recordTypes';
import { bySharedType, SHARED_TYPES } from './sharedData';

const withSortedKeys = (key, value) =>
  isObject(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const contentOf = (record) => JSON.stringify(record, withSortedKeys);

/** The later stamp wins. On a tie a deletion does, and then the content that sorts last. */
function outranks(record, rival) {
  if (!rival) return true;
  const lead =
    Date.parse(record.updatedAt) - Date.parse(rival.updatedAt) ||
    Boolean(record.deleted) - Boolean(rival.deleted);
  if (lead !== 0) return lead > 0;
  return !isSame(record, rival) && contentOf(record) > contentOf(rival);
}

function winnersById(records) {
  const winners = new Map();
  for (const record of records) {
    if (outranks(record, winners.get(record.id))) winners.set(record.id, record);
  }
  return winners;
}

/** Merges any number of sets of shared data. A set may leave types out. */
export const mergeData = (...sets) =>
  bySharedType((type) => [...winnersById(sets.flatMap((set) => set[type] ?? [])).values()]);

/** Whether merging `data` into `known` would change it. */
export const addsTo = (data, known) =>
  SHARED_TYPES.some((type) => {
    const winners = winnersById(known[type]);
    return data[type].some((record) => outranks(record, winners.get(record.id)));
  });
