// A transaction replaces several record types, all or none. Their values are first copied to a
// snapshot, `{ id, types }`, which is then marked as pending. While that mark stands the snapshot
// is what counts: reads and saves go to it, and `recover` puts it back. Removing the mark is the one
// write that commits the transaction.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { LIMITS } from '../../config/limits';
import {
  enqueue,
  KEY_PREFIX,
  nextValue,
  openValue,
  recordsIn,
  setAsideIfDamaged,
  storageKey,
  toRow,
  writeText,
  writeValue,
} from './values';

const PENDING_KEY = `${KEY_PREFIX}pending`;

const SNAPSHOT_INFIX = '.before-';

const snapshotKey = ({ id }, type) => storageKey(type) + SNAPSHOT_INFIX + id;

const markPending = ({ id, types }) => writeText(PENDING_KEY, [id, ...types].join(' '));

async function readPending() {
  const text = await AsyncStorage.getItem(PENDING_KEY);
  if (text === null) return null;
  const [id, ...types] = text.split(' ');
  return { id, types };
}

export const hasPendingTransaction = async () => (await readPending()) !== null;

/** The key that holds a type's records now. */
export async function currentKey(type) {
  const pending = await readPending();
  return pending?.types.includes(type) ? snapshotKey(pending, type) : storageKey(type);
}

/** Makes one key hold what another does, which may be nothing. */
async function copyKey(from, to) {
  const text = await AsyncStorage.getItem(from);
  if (text === (await AsyncStorage.getItem(to))) return;
  await (text === null ? AsyncStorage.removeItem(to) : writeText(to, text));
}

/** Going backwards retraces sizes that storage has already held, so it needs no more room. */
async function rollBack() {
  const pending = await readPending();
  if (!pending) return;
  for (const type of pending.types.reverse()) {
    await copyKey(snapshotKey(pending, type), storageKey(type));
  }
  await AsyncStorage.removeItem(PENDING_KEY);
}

/** Removes every snapshot but the one that Undo goes back to. */
async function dropSnapshots() {
  const value = await openValue('replacedFamily');
  if (value.problem) return;
  const kept = recordsIn(value)[0]?.snapshot;
  const keptKeys = kept?.types.map((type) => snapshotKey(kept, type)) ?? [];
  for (const key of await AsyncStorage.getAllKeys()) {
    const isSnapshot = key.startsWith(KEY_PREFIX) && key.includes(SNAPSHOT_INFIX);
    if (isSnapshot && !keptKeys.includes(key)) await AsyncStorage.removeItem(key);
  }
}

/** Takes back a change that failed or was cut short, and frees the room of unneeded snapshots. */
export const recover = () => enqueue(() => rollBack().then(dropSnapshots));

/** Records that cannot be read stay, as they do in any write. */
async function planWrite(type, records) {
  const before = await openValue(type);
  const unreadable = before.rows.filter((row) => !row.record);
  const byKey = new Map(records.map((record) => toRow(type, record)).map((row) => [row.key, row]));
  const rows = [...byKey.values(), ...unreadable];
  return { type, before, value: nextValue(type, before, rows, { maxBytes: LIMITS.storedBytes }) };
}

/**
 * Replaces the records of these types, and resolves with them as they now read. With `undo`, the
 * snapshot stays, under a `replacedFamily` record with those fields. Call `recover` afterwards,
 * whether it worked or not.
 */
export const writeTransaction = (recordsByType, undo) =>
  enqueue(async () => {
    await rollBack();
    const id = nanoid(8);
    const snapshot = { id, types: Object.keys(recordsByType) };
    const next = { ...recordsByType, ...(undo && { replacedFamily: [{ ...undo, snapshot }] }) };
    const types = Object.keys(next);
    const writes = await Promise.all(types.map((type) => planWrite(type, next[type])));

    for (const type of types) await copyKey(storageKey(type), snapshotKey(snapshot, type));
    await markPending({ id, types });
    for (const { type, before, value } of writes) {
      await setAsideIfDamaged(type, before);
      await writeValue(type, value);
    }
    await AsyncStorage.removeItem(PENDING_KEY);
    return Object.fromEntries(writes.map(({ type, value }) => [type, recordsIn(value)]));
  });

/** The records of a snapshot, by type. */
export const readSnapshot = (snapshot) =>
  enqueue(async () => {
    const recordsByType = {};
    for (const type of snapshot.types) {
      recordsByType[type] = recordsIn(await openValue(type, snapshotKey(snapshot, type)));
    }
    return recordsByType;
  });
