// An ordinary write changes only the records that it names, on top of what the key holds at that
// moment, so it never drops what it cannot read.
import { LIMITS } from '../../config/limits';
import { byteLength } from '../../utils/text';
import { currentKey } from './transactions';
import {
  enqueue,
  nextValue,
  openValue,
  recordsIn,
  setAsideIfDamaged,
  toRow,
  writeValue,
} from './values';

/**
 * The readable records of a type, and the `problem` with the rest: "partial" (some records),
 * "damaged" (the whole value) or "newer" (written by a later release).
 */
export const readRecords = (type) =>
  enqueue(async () => {
    const value = await openValue(type, await currentKey(type));
    const records = recordsIn(value);
    const isPartial = records.length < value.rows.length;
    return { records, problem: value.problem ?? (isPartial ? 'partial' : null) };
  });

function applyChanges(type, rows, changes) {
  const unplaced = new Map(changes);
  const next = [];
  for (const row of rows) {
    const change = changes.get(row.key);
    if (change === undefined) {
      next.push(row);
      continue;
    }
    unplaced.delete(row.key);
    if (change) next.push(toRow(type, { ...row.stored, ...change.fields }));
  }
  for (const change of unplaced.values()) if (change) next.push(toRow(type, change.record));
  return next;
}

/**
 * Saves a Map of changes by record key: null removes the record, and `{ record, fields }` sets
 * those fields, or adds the whole record if it is not stored.
 */
export const writeRecords = (type, changes) =>
  enqueue(async () => {
    if (changes.size === 0) return;
    const key = await currentKey(type);
    const before = await openValue(type, key);
    const addedBytes = byteLength(JSON.stringify([...changes.values()]));
    const value = nextValue(type, before, applyChanges(type, before.rows, changes), {
      maxBytes: LIMITS.storedBytes,
      bytesAtMost: (before.bytesAtMost ?? Infinity) + addedBytes,
    });
    await setAsideIfDamaged(type, before);
    await writeValue(type, value, key);
  });
