// Loads the stored records, and saves every change to them at once and in order.
import { isAnyOf } from '@reduxjs/toolkit';
import { readRecords, writeRecords } from '../../api/storage';
import { FAMILY_TYPES, readRecord, RECORD_TYPES } from '../../domain/records/recordTypes';
import { coalesced } from '../../utils/async';
import { changedFields } from '../../utils/collections';
import { recordsLoaded } from './recordSlice';
import { clockTicked } from '../slices/clock/clockSlice';
import {
  loadFinished,
  loadRequested,
  saveFinished,
  saveRequested,
  selectReadProblems,
} from './storageSlice';

const TYPES = Object.keys(FAMILY_TYPES);

/** What `writeRecords` must change to get from one state of a type to another. */
function changesBetween(type, before, after) {
  const changes = new Map();
  if (before === after) return changes;
  for (const key in before) if (!after[key]) changes.set(key, null);
  for (const key in after) {
    const record = after[key];
    if (record === before[key]) continue;
    // Settings that could not be read stand at their defaults, which must not replace them.
    const base = before[key] ?? readRecord(type, {}) ?? {};
    changes.set(key, { record, fields: changedFields(base, record) });
  }
  return changes;
}

const read = (type) =>
  readRecords(type).catch(() => ({ records: undefined, problem: 'unavailable' }));

export function keepRecordsSaved({ dispatch, getState }, listen) {
  /** The records as they last were in storage; what differs from them is unsaved. */
  const stored = { ...getState().records };
  const staleTypes = new Set();
  const unsaved = (type) => changesBetween(type, stored[type], getState().records[type]);

  async function save() {
    let failure = null;
    for (const type of TYPES) {
      const saving = getState().records[type];
      const changes = unsaved(type);
      try {
        if (changes.size > 0) await writeRecords(type, changes);
        stored[type] = saving;
      } catch (error) {
        failure ??= error.message;
      }
    }
    dispatch(saveFinished(failure));
  }

  async function load() {
    const types = [...staleTypes];
    const results = await Promise.all(types.map(read));
    const loaded = {};
    const problems = {};
    for (const [index, type] of types.entries()) {
      // Loading would discard unsaved changes, so that type waits until they are written.
      if (type in FAMILY_TYPES && unsaved(type).size > 0) continue;
      staleTypes.delete(type);
      loaded[type] = results[index].records;
      problems[type] = results[index].problem;
    }
    dispatch(recordsLoaded(loaded));
    for (const type of TYPES) if (loaded[type]) stored[type] = getState().records[type];
    dispatch(loadFinished(problems));
  }

  const synchronise = coalesced(async () => {
    await save();
    if (staleTypes.size > 0) await load();
  });

  listen({
    predicate: (action, state, previous) =>
      state.records !== previous.records && !recordsLoaded.match(action),
    effect: synchronise,
  });
  listen({
    actionCreator: loadRequested,
    effect({ payload: types = Object.keys(RECORD_TYPES) }) {
      for (const type of types) if (type in RECORD_TYPES) staleTypes.add(type);
      return synchronise();
    },
  });
  listen({
    matcher: isAnyOf(saveRequested, clockTicked),
    effect() {
      for (const [type, problem] of Object.entries(selectReadProblems(getState()))) {
        if (problem === 'unavailable') staleTypes.add(type);
      }
      return synchronise();
    },
  });
}
