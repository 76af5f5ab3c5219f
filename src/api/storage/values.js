// One AsyncStorage key holds each record type. Opened, its value is `{ text, rows, problem }`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { FORMAT_VERSION, readRecord, RECORD_TYPES } from '../../domain/records/recordTypes';
import { createQueue } from '../../utils/async';
import { byteLength } from '../../utils/text';
import { explained, StorageFullError } from './problems';

export const KEY_PREFIX = 'fcc/';

export const storageKey = (type) => KEY_PREFIX + type;

/** Everything that touches storage takes its turn here. */
export const enqueue = createQueue();

/** The last value of each type, since most reads find it unchanged. */
const lastSeen = new Map();

/** What is `stored`, with its readable `record` and that record's `key`, both null if it is bad. */
export function toRow(type, stored) {
  const record = readRecord(type, stored);
  return { stored, record, key: record && RECORD_TYPES[type].keyOf(record) };
}

export const recordsIn = weakMapMemoize(({ rows }) =>
  rows.map((row) => row.record).filter(Boolean),
);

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

export async function openValue(type, key = storageKey(type)) {
  const text = await AsyncStorage.getItem(key);
  if (lastSeen.get(type)?.text !== text) lastSeen.set(type, { text, ...parse(type, text) });
  return lastSeen.get(type);
}

export const writeText = (key, text) =>
  AsyncStorage.setItem(key, text).catch((error) => Promise.reject(explained(error)));

/**
 * The value with these rows that is to follow `before`. Throws if it may not be written. Counting
 * a long text's bytes is slow, and is spared while `bytesAtMost` is within `maxBytes`.
 */
export function nextValue(type, before, rows, { maxBytes, bytesAtMost = Infinity }) {
  const { label } = RECORD_TYPES[type];
  if (before.problem === 'newer') {
    throw new Error(`A newer version of the app saved the ${label}. Update the app.`);
  }
  const text = JSON.stringify({ v: FORMAT_VERSION, records: rows.map((row) => row.stored) });
  const isGrowing = text.length > (before.text?.length ?? 0);
  const bytes = bytesAtMost <= maxBytes ? bytesAtMost : byteLength(text);
  if (isGrowing && bytes > maxBytes) {
    throw new StorageFullError(`The ${label} would pass the limit of ${maxBytes / 1e6} MB.`);
  }
  return { text, rows, bytesAtMost: bytes };
}

export async function setAsideIfDamaged(type, { problem, text }) {
  if (problem === 'damaged') await writeText(`${storageKey(type)}.damaged-${Date.now()}`, text);
}

export async function writeValue(type, value, key = storageKey(type)) {
  await writeText(key, value.text);
  lastSeen.set(type, value);
}
