import { createAction, createSelector, createSlice, original } from '@reduxjs/toolkit';
import { readRecord, RECORD_TYPES } from '../../domain/records/recordTypes';
import { editRecord, tombstoneOf } from '../../domain/records/stamps';
import { changedFields, isSame } from '../../utils/collections';

/** Records as read from storage, by type. They replace what is in memory and are not saved. */
export const recordsLoaded = createAction('records/loaded');

/** Whole records, by type. They replace what is in memory, unstamped, and are saved. */
export const recordsReplaced = createAction('records/replaced');

const atThisTime = (payload) => ({ payload: [payload].flat(), meta: { now: Date.now() } });

/**
 * The slice for one stored record type; its state is the records by key. `saved` takes one edit or
 * several, each with the fields that make its key, and `removed` takes one key or several.
 */
export function createRecordSlice(type) {
  const { keyOf, isShared } = RECORD_TYPES[type];

  function replace(state, { payload }) {
    if (!payload[type]) return state;
    const next = Object.fromEntries(
      payload[type].map((record) => {
        const held = state[keyOf(record)];
        return [keyOf(record), isSame(held, record) ? held : record];
      }),
    );
    return isSame(state, next) ? state : next;
  }

  function save(state, { payload, meta }) {
    const next = { ...state };
    for (const edit of payload) {
      next[keyOf(edit)] = editRecord(type, next[keyOf(edit)], edit, meta.now);
    }
    return payload.some((edit) => next[keyOf(edit)] !== state[keyOf(edit)]) ? next : state;
  }

  function remove(state, { payload, meta }) {
    const keys = payload.filter((key) => state[key] && !state[key].deleted);
    if (keys.length === 0) return state;
    const next = { ...state };
    for (const key of keys) {
      if (isShared) next[key] = tombstoneOf(state[key], meta.now);
      else delete next[key];
    }
    return next;
  }

  // Built from plain records and frozen at the top, the state is spared Immer's walk through each.
  const plain = (reduce) => (draft, action) => Object.freeze(reduce(original(draft), action));

  const { reducer, actions } = createSlice({
    name: type,
    initialState: {},
    reducers: {
      saved: { prepare: atThisTime, reducer: plain(save) },
      removed: { prepare: atThisTime, reducer: plain(remove) },
    },
    extraReducers: (builder) =>
      builder.addCase(recordsLoaded, plain(replace)).addCase(recordsReplaced, plain(replace)),
  });

  const selectByKey = (state) => state.records[type];
  const selectWithDeleted = createSelector(selectByKey, (records) => Object.values(records));
  const selectAll = createSelector(selectWithDeleted, (records) =>
    records.filter((record) => !record.deleted),
  );
  const selectOne = (state, key) => {
    const record = selectByKey(state)[key];
    return record?.deleted ? undefined : record;
  };

  return { reducer, ...actions, selectByKey, selectWithDeleted, selectAll, selectOne };
}

/** What `writeRecords` must change to get from one state of a type's slice to another. */
export function changesBetween(type, before, after) {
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
