// One AsyncStorage key per record type. A write changes only the records that it names, on top of
// what the key holds at that moment, so it never undoes another tab or drops what it cannot read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS } from '../config/limits';
import { FORMAT_VERSION, readRecord, RECORD_TYPES } from '../domain/records/recordTypes';
import { createQueue } from '../utils/async';
import { byteLength } from '../utils/text';

export const KEY_PREFIX = 'fcc/';

const enqueue = createQueue();

/** The last text of each key with its parsed form, since most reads find it unchanged. */
const lastSeen = new Map();

function parse(type, text) {
  if (text === null) return { rows: [] };
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    return { rows: [], problem: 'damaged' };
  }
  if (value?.v > FORMAT_VERSION) return { rows: [], problem: 'newer' };
  if (value?.v !== FORMAT_VERSION || !Array.isArray(value.records)) {
    return { rows: [], problem: 'damaged' };
  }
  return { rows: value.records.map((stored) => toRow(type, stored)) };
}

/** A stored value with its readable `record` and that record's `key`, both null if it is bad. */
function toRow(type, stored) {
  const record = readRecord(type, stored);
  return { stored, record, key: record && RECORD_TYPES[type].keyOf(record) };
}

async function open(type) {
  const text = await AsyncStorage.getItem(KEY_PREFIX + type);
  if (lastSeen.get(type)?.text !== text) lastSeen.set(type, { text, ...parse(type, text) });
  return lastSeen.get(type);
}

/**
 * The readable records of a type, and the `problem` with the rest: "partial" (some records),
 * "damaged" (the whole value) or "newer" (written by a later release).
 */
export const readRecords = (type) =>
  enqueue(async () => {
    const { rows, problem } = await open(type);
    const records = rows.map((row) => row.record).filter(Boolean);
    return { records, problem: problem ?? (records.length < rows.length ? 'partial' : null) };
  });

function applyChanges(type, rows, changes) {
  const unplaced = new Map(changes);
  const changed = rows.map((row) => {
    const { key } = row;
    if (!changes.has(key)) return row;
    unplaced.delete(key);
    const change = changes.get(key);
    return change && toRow(type, { ...row.stored, ...change.fields });
  });
  const added = [...unplaced.values()].filter(Boolean).map(({ record }) => toRow(type, record));
  return [...changed.filter(Boolean), ...added];
}

/**
 * Saves a Map of changes by record key: null removes the record, and `{ record, fields }` sets
 * those fields, or adds the whole record if it is not stored.
 */
export const writeRecords = (type, changes) =>
  enqueue(async () => {
    const { label } = RECORD_TYPES[type];
    const before = await open(type);
    if (before.problem === 'newer') {
      throw new Error(`A newer version of the app saved the ${label}. Update the app.`);
    }

    const rows = applyChanges(type, before.rows, changes);
    const text = JSON.stringify({ v: FORMAT_VERSION, records: rows.map((row) => row.stored) });
    const isGrowing = text.length > (before.text?.length ?? 0);
    if (isGrowing && byteLength(text) > LIMITS.storedBytes) {
      const megabytes = LIMITS.storedBytes / 1e6;
      throw new Error(`The ${label} would pass the limit of ${megabytes} MB. Delete some first.`);
    }

    if (before.problem === 'damaged') {
      await AsyncStorage.setItem(`${KEY_PREFIX}${type}.damaged-${Date.now()}`, before.text);
    }
    await AsyncStorage.setItem(KEY_PREFIX + type, text);
    lastSeen.set(type, { text, rows });
  });

/** Says what a read's problem means for the user. */
export function describeProblem(type, problem) {
  const { label } = RECORD_TYPES[type];
  return {
    partial: `Part of the saved ${label} could not be read. It is kept as it is.`,
    damaged: `The saved ${label} could not be read. A copy is kept.`,
    newer: `A newer version of the app saved the ${label}. Update the app to see them.`,
    unavailable: `The saved ${label} could not be opened. Nothing was removed.`,
  }[problem];
}
