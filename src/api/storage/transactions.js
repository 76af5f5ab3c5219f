// A transaction replaces several record types, all or none. Their values are first copied to a
// snapshot, `{ id, types }`, which is then marked as pending. While that mark stands the snapshot
// is what counts: reads and saves go to it, and `recover` moves it back. So removing the mark
// commits a transaction, and setting it again undoes one.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { LIMITS } from '../../config/limits';
import { unique } from '../../utils/collections';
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

/** A snapshot that is kept holds this much room for its Undo, in case storage fills up meanwhile. */
const RESERVE = { name: 'reserve', text: ' '.repeat(1000) };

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

async function copyKey(from, to) {
  const text = await AsyncStorage.getItem(from);
  if (text !== null) await writeText(to, text);
}

/** Removing first means that this needs no more room than taking the snapshot did. */
async function rollBack() {
  const pending = await readPending();
  if (!pending) return;
  for (const type of pending.types) await AsyncStorage.removeItem(storageKey(type));
  for (const type of pending.types) await copyKey(snapshotKey(pending, type), storageKey(type));
  await AsyncStorage.removeItem(PENDING_KEY);
}

/** Removes every snapshot but the one that Undo goes back to. */
async function dropSnapshots() {
  const value = await openValue('replacedFamily');
  if (value.problem) return;
  const kept = recordsIn(value)[0]?.snapshot;
  const keptKeys = kept ? [...kept.types, RESERVE.name].map((type) => snapshotKey(kept, type)) : [];
  for (const key of await AsyncStorage.getAllKeys()) {
    const isSnapshot = key.startsWith(KEY_PREFIX) && key.includes(SNAPSHOT_INFIX);
    if (isSnapshot && !keptKeys.includes(key)) await AsyncStorage.removeItem(key);
  }
}

/** Moves a pending snapshot back, and frees the room of unneeded ones. */
export const recover = () => enqueue(() => rollBack().then(dropSnapshots));

/** `{ type, before, value }` for each type. Records that cannot be read stay, as in any write. */
const planWrites = (recordsByType) =>
  Promise.all(
    Object.entries(recordsByType).map(async ([type, records]) => {
      const before = await openValue(type);
      const unreadable = before.rows.filter((row) => !row.record);
      const rows = records.map((record) => toRow(type, record));
      const next = [...new Map(rows.map((row) => [row.key, row])).values(), ...unreadable];
      const value = nextValue(type, before, next, { maxBytes: LIMITS.restoredBytes });
      return { type, before, value };
    }),
  );

const recordsWritten = (writes) =>
  Object.fromEntries(writes.map(({ type, value }) => [type, recordsIn(value)]));

async function recordsOf(snapshot) {
  const recordsByType = {};
  for (const type of snapshot.types) {
    recordsByType[type] = recordsIn(await openValue(type, snapshotKey(snapshot, type)));
  }
  return recordsByType;
}

/** The records of a snapshot, by type. */
export const readSnapshot = (snapshot) => enqueue(() => recordsOf(snapshot));

// Each of the three below resolves with the records as they now read. Call `recover` afterwards,
// whether it worked or not.

/** With `undo`, the snapshot stays, under a `replacedFamily` record with those fields. */
export const writeTransaction = (recordsByType, undo) =>
  enqueue(async () => {
    await rollBack();
    const snapshot = { id: nanoid(8), types: Object.keys(recordsByType) };
    const next = { ...recordsByType, ...(undo && { replacedFamily: [{ ...undo, snapshot }] }) };
    const types = Object.keys(next);
    const writes = await planWrites(next);

    for (const type of types) await copyKey(storageKey(type), snapshotKey(snapshot, type));
    if (undo) await writeText(snapshotKey(snapshot, RESERVE.name), RESERVE.text);
    await markPending({ ...snapshot, types });
    for (const { type, before, value } of writes) {
      await setAsideIfDamaged(type, before);
      await writeValue(type, value);
    }
    await AsyncStorage.removeItem(PENDING_KEY);
    return recordsWritten(writes);
  });

/** Goes back to a snapshot, with `recordsByType` in place of what it has of those types. */
export const returnToSnapshot = (snapshot, recordsByType) =>
  enqueue(async () => {
    await rollBack();
    const target = {
      ...snapshot,
      types: unique([...snapshot.types, ...Object.keys(recordsByType)]),
    };
    await AsyncStorage.removeItem(snapshotKey(target, RESERVE.name));
    for (const type of target.types) await setAsideIfDamaged(type, await openValue(type));
    for (const { type, value } of await planWrites(recordsByType)) {
      await writeValue(type, value, snapshotKey(target, type));
    }
    const records = await recordsOf(target);
    await markPending(target);
    return records;
  });

const growthOf = ({ before, value }) => value.text.length - (before.text?.length ?? 0);

/**
 * For when there is no room for a snapshot. A failure is taken back from memory. The family goes
 * first and comes last, so an app that is stopped half-way opens on its first screen, not on a mix.
 */
export const writeInPlace = ({ family, ...others }) =>
  enqueue(async () => {
    await rollBack();
    const writes = [
      ...(await planWrites({ family: [] })),
      ...(await planWrites(others)).sort((a, b) => growthOf(a) - growthOf(b)),
      ...(await planWrites({ family })),
    ];
    const done = [];
    try {
      for (const write of writes) {
        await setAsideIfDamaged(write.type, write.before);
        await writeValue(write.type, write.value);
        done.unshift(write);
      }
    } catch (error) {
      for (const { type, before } of done) {
        await (before.text === null
          ? AsyncStorage.removeItem(storageKey(type))
          : writeValue(type, before));
      }
      throw error;
    }
    return recordsWritten(writes);
  });
