import { changedFields } from '../../utils/collections';
import { readRecord, RECORD_TYPES } from './recordTypes';
import { ALL, partOf, timesOf, toStamp, withReturnAt, withTimes } from './stampsByPart';

/** Always later than the previous stamp, so that a wrong clock cannot make a record uneditable. */
export const nextStamp = (previous, now) =>
  toStamp(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now);

export const tombstoneOf = (record, now) => ({
  id: record.id,
  updatedAt: nextStamp(record, now),
  deleted: true,
});

/**
 * The record after a user's edit, which is `previous` itself if the edit changes nothing. The parts
 * that other devices need to hear of are stamped. An edit with a later `updatedAt` than the
 * record's stamps it whole, and no earlier than that: it replaces a version that is held elsewhere.
 * A deleted record that is put back keeps its stamps, so that unheard edits of it still count.
 */
export function editRecord(type, previous, { updatedAt, stamps, ...edit }, now) {
  const earliest = Math.max(now, Date.parse(updatedAt) || 0);
  if (edit.deleted) return { id: previous?.id, ...edit, updatedAt: nextStamp(previous, earliest) };

  const { isShared, localFields, label } = RECORD_TYPES[type];
  const base = previous?.deleted ? undefined : previous;
  const record = readRecord(type, { ...base, ...edit });
  if (!record) throw new Error(`This change to the ${label} is not valid and was not saved.`);

  const changed = Object.keys(changedFields(base ?? {}, record));
  if (!isShared) return changed.length > 0 ? record : previous;

  const time = Date.parse(nextStamp(previous, earliest));
  if (previous?.deleted && Date.parse(updatedAt) <= Date.parse(previous.updatedAt)) {
    return withReturnAt(type, { ...record, updatedAt, stamps }, time);
  }
  const isWhole = !base || Date.parse(updatedAt) > Date.parse(base.updatedAt);
  if (isWhole) return withTimes(record, new Map([[ALL, time]]));
  if (changed.length === 0) return previous;

  const written = changed.filter((name) => !localFields.includes(name));
  const times = [...timesOf(base), ...written.map((name) => [partOf(type, name), time])];
  return withTimes(record, new Map(times));
}
