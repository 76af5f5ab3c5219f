import { createAction, createSelector, isAnyOf } from '@reduxjs/toolkit';
import { readRecord, RECORD_TYPES } from '../../domain/records/recordTypes';
import { editRecord } from '../../domain/records/stamps';
import { changedFields, isSame } from '../../utils/collections';

/** Records as read from storage, by type. They replace what is in memory and are not saved. */
export const recordsLoaded = createAction('records/loaded');

/** Whole records, by type. They replace what is in memory, unstamped, and are saved. */
export const recordsReplaced = createAction('records/replaced');

const isReplacement = isAnyOf(recordsLoaded, recordsReplaced);

const atThisTime = (payload) => ({ payload: [payload].flat(), meta: { now: Date.now() } });

/**
 * The slice for one stored record type. `saved` takes one edit or several, each with the fields
 * that make its key, and `removed` takes one key or several. The state is a Map from keys to
 * records: with thousands of them, that is copied several times faster than an object.
 */
export function createRecordSlice(type) {
  const { keyOf, isShared } = RECORD_TYPES[type];
  const saved = createAction(`${type}/saved`, atThisTime);
  const removed = createAction(`${type}/removed`, atThisTime);

  const unlessSame = (state, next, keys) =>
    next.size === state.size && keys.every((key) => next.get(key) === state.get(key))
      ? state
      : next;

  function replace(state, records) {
    const next = new Map();
    for (const record of records) {
      const key = keyOf(record);
      next.set(key, isSame(state.get(key), record) ? state.get(key) : record);
    }
    return unlessSame(state, next, [...next.keys()]);
  }

  function save(state, edits, now) {
    const next = new Map(state);
    for (const edit of edits) {
      next.set(keyOf(edit), editRecord(type, next.get(keyOf(edit)), edit, now));
    }
    return unlessSame(state, next, edits.map(keyOf));
  }

  function remove(state, keys, now) {
    const living = keys.filter((key) => state.has(key) && !state.get(key).deleted);
    const toDeletion = (id) => ({ id, deleted: true });
    if (isShared) return save(state, living.map(toDeletion), now);
    const next = new Map(state);
    for (const key of living) next.delete(key);
    return unlessSame(state, next, living);
  }

  function reducer(state = new Map(), action) {
    const { payload, meta } = action;
    if (saved.match(action)) return save(state, payload, meta.now);
    if (removed.match(action)) return remove(state, payload, meta.now);
    return isReplacement(action) && payload[type] ? replace(state, payload[type]) : state;
  }

  const selectMap = (state) => state.records[type];
  const selectWithDeleted = createSelector(selectMap, (records) => [...records.values()]);
  const selectAll = createSelector(selectWithDeleted, (records) =>
    records.filter((record) => !record.deleted),
  );
  const selectOne = (state, key) => {
    const record = selectMap(state).get(key);
    return record?.deleted ? undefined : record;
  };

  return {
    reducer,
    saved,
    removed,
    selectMap,
    selectWithDeleted,
    selectAll,
    selectOne,
  };
}

/** What `writeRecords` must change to get from one state of a type's slice to another. */
export function changesBetween(type, before, after) {
  const changes = new Map();
  if (before === after) return changes;
  for (const key of before.keys()) if (!after.has(key)) changes.set(key, null);
  after.forEach((record, key) => {
    if (record === before.get(key)) return;
    // Settings that could not be read stand at their defaults, which must not replace them.
    const base = before.get(key) ?? readRecord(type, {}) ?? {};
    changes.set(key, { record, fields: changedFields(base, record) });
  });
  return changes;
}
