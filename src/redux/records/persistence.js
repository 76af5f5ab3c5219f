// Loads the stored records, and saves every change to them at once and in order.
import { isAnyOf, weakMapMemoize } from '@reduxjs/toolkit';
import {
  claimStorage,
  hasPendingTransaction,
  readRecords,
  recover,
  writeRecords,
} from '../../api/storage';
import { FAMILY_TYPES, RECORD_TYPES } from '../../domain/records/recordTypes';
import { coalesced, createQueue } from '../../utils/async';
import { clockTicked } from '../slices/clock/clockSlice';
import { changesBetween, recordsLoaded } from './recordSlice';
import {
  loadFinished,
  loadRequested,
  saveFinished,
  saveRequested,
  selectIsLoaded,
  selectIsSettled,
  selectReadProblems,
  tabChanged,
  transactionStarted,
} from './storageSlice';

const TYPES = Object.keys(FAMILY_TYPES);
const ALL_TYPES = Object.keys(RECORD_TYPES);

const read = (type) =>
  readRecords(type).catch(() => ({ records: undefined, problem: 'unavailable' }));

/** One for each store. Its three tasks wait for each other. */
const persisterOf = weakMapMemoize((dispatch, getState) => {
  /** The records as they last were in storage; what differs from them is unsaved. */
  const stored = { ...getState().records };
  const staleTypes = new Set();
  const enqueue = createQueue();
  const unsaved = (type) => changesBetween(type, stored[type], getState().records[type]);
  const markStale = (types) => types.forEach((type) => staleTypes.add(type));

  /** Resolves with the first failure, if there is one. */
  async function save() {
    let failure = null;
    for (const type of TYPES) {
      const saving = getState().records[type];
      const changes = unsaved(type);
      try {
        if (changes.size > 0) await writeRecords(type, changes);
        stored[type] = saving;
      } catch (error) {
        failure ??= error;
      }
    }
    dispatch(saveFinished(failure));
    return failure;
  }

  function show(recordsByType) {
    dispatch(recordsLoaded(recordsByType));
    for (const type of TYPES) if (recordsByType[type]) stored[type] = getState().records[type];
  }

  async function load() {
    const types = [...staleTypes];
    const results = await Promise.all(types.map(read));
    const isPending = await hasPendingTransaction().catch(() => true);
    const loaded = {};
    const problems = {};
    for (const [index, type] of types.entries()) {
      // Loading would discard unsaved changes, so that type waits until they are written.
      if (type in FAMILY_TYPES && unsaved(type).size > 0) continue;
      staleTypes.delete(type);
      loaded[type] = results[index].records;
      problems[type] = results[index].problem;
    }
    show(loaded);
    dispatch(loadFinished({ problems, isPending }));
  }

  // A rollback that fails is tried again each minute. Until then the snapshot is used.
  async function settle() {
    await Promise.allSettled([recover()]);
    if (selectIsSettled(getState())) return;
    markStale(ALL_TYPES);
    await load();
  }

  async function saveOrThrow() {
    const failure = await save();
    if (failure) throw failure;
  }

  async function runTransaction(write) {
    dispatch(transactionStarted());
    try {
      // This drops whatever was edited in the meantime, since it was an edit of the old records.
      show(await write(saveOrThrow));
    } catch (cause) {
      throw new Error(`${cause.message} Nothing was changed.`, { cause });
    } finally {
      await settle();
      // What could not be saved before may now be gone, or fit.
      await save();
    }
  }

  return {
    markStale,
    settle: coalesced(settle, enqueue),
    runTransaction: (write) => enqueue(() => runTransaction(write)),
    synchronise: coalesced(async () => {
      const failure = await save();
      if (staleTypes.size > 0) await load();
      return failure === null;
    }, enqueue),
  };
});

const getPersister = () => (dispatch, getState) => persisterOf(dispatch, getState);

/** Resolves with true once every change so far is stored, or with false if one could not be. */
export const whenSaved = () => (dispatch) => dispatch(getPersister()).synchronise();

/**
 * Replaces several record types, and only then shows them. `write(save)` stores them and resolves
 * with them by type. No other save runs meanwhile, unless it calls `save`.
 */
export const runTransaction = (write) => (dispatch) =>
  dispatch(getPersister()).runTransaction(write);

/** Makes this the one browser tab that uses storage, and loads the records. */
export const openStorage = () => (dispatch) =>
  claimStorage({
    onWaiting: () => dispatch(tabChanged('waiting')),
    onGranted() {
      dispatch(tabChanged('live'));
      dispatch(loadRequested());
    },
    async onLost() {
      dispatch(tabChanged('elsewhere'));
      await dispatch(whenSaved());
    },
  });

export function keepRecordsSaved({ dispatch, getState }, listen) {
  const { markStale, settle, synchronise } = dispatch(getPersister());

  listen({
    predicate: (action, state, previous) =>
      state.records !== previous.records && !recordsLoaded.match(action),
    effect: synchronise,
  });
  listen({
    actionCreator: loadRequested,
    async effect() {
      markStale(ALL_TYPES);
      await synchronise();
      await settle();
    },
  });
  listen({
    matcher: isAnyOf(saveRequested, clockTicked),
    async effect() {
      const problems = selectReadProblems(getState());
      markStale(ALL_TYPES.filter((type) => problems[type] === 'unavailable'));
      if (selectIsLoaded(getState()) && !selectIsSettled(getState())) await settle();
      await synchronise();
    },
  });
}
