// An ordinary write changes only the records that it names, on top of what the key holds at that
// moment, so it never undoes another tab or drops what it cannot read.
import { byteLength } from '../../utils/text';
import { createWriteLog } from './tabs';
import { enqueue, nextValue, openValue, recordsIn, toRow, writeValue } from './values';
import { hasPendingTransaction, keyToRead } from './transactions';

const writeLog = createWriteLog();

/**
 * The readable records of a type, and the `problem` with the rest: "partial" (some records),
 * "damaged" (the whole value) or "newer" (written by a later release).
 */
export const readRecords = (type) =>
  enqueue(async () => {
    const value = await openValue(type, await keyToRead(type));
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

const bytesOf = (due) => byteLength(JSON.stringify(due.map((changes) => [...changes.values()])));

/**
 * Saves a Map of changes by record key: null removes the record, and `{ record, fields }` sets
 * those fields, or adds the whole record if it is not stored.
 */
export const writeRecords = (type, changes) =>
  enqueue(async () => {
    const before = await openValue(type);
    const due = [...writeLog.lostFrom(type, before.writers), changes];
    if (due.every(({ size }) => size === 0)) return;
    if (await hasPendingTransaction()) throw new Error('An unfinished change is being taken back.');

    const rows = due.reduce((held, next) => applyChanges(type, held, next), before.rows);
    const value = nextValue(type, before, rows, {
      writers: writeLog.sign(before.writers),
      bytesAtMost: (before.bytesAtMost ?? Infinity) + bytesOf(due),
    });
    await writeValue(type, before, value);
    writeLog.add(type, changes);
  });

/** Writes again what another tab overwrote unseen, if it did. */
export const repeatLostWrites = async (type) => {
  if (writeLog.has(type)) await writeRecords(type, new Map());
};
