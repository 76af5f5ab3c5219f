import { describeProblem, readRecords } from '../../api/storage';
import { BUILT_IN_TYPES, FAMILY_TYPES } from '../../domain/records/recordTypes';
import { records } from '.';
import { isOutOfReach, selectReadProblems } from './storageSlice';

const inMemory = (state, type) => ({
  records: records[type].selectWithDeleted(state),
  problem: selectReadProblems(state)[type],
});

/** All of this device's records by type, unsaved ones too. Throws if some are out of reach. */
export async function readEverything(state) {
  const everything = {};
  for (const type of Object.keys({ ...FAMILY_TYPES, ...BUILT_IN_TYPES })) {
    const found = type in FAMILY_TYPES ? inMemory(state, type) : await readRecords(type);
    if (isOutOfReach(found.problem)) throw new Error(describeProblem(type, found.problem));
    everything[type] = found.records;
  }
  return everything;
}
