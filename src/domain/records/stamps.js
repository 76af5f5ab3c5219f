import { changedFields } from '../../utils/collections';
import { readRecord, RECORD_TYPES } from './recordTypes';

/** Always later than the previous stamp, so that a wrong clock cannot make a record uneditable. */
export const nextStamp = (previous, now) =>
  new Date(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now).toISOString();

export const tombstoneOf = (record, now) => ({
  id: record.id,
  updatedAt: nextStamp(record, now),
  deleted: true,
});

/**
 * The record after a user's edit. It is `previous` itself if the edit changes nothing, and it is
 * stamped only if other devices need to hear of the change.
 */
export function editRecord(type, previous, edit, now) {
  const { isShared, localFields, label } = RECORD_TYPES[type];
  const base = previous?.deleted ? undefined : previous;
  const record = readRecord(type, { ...base, ...edit });
  if (!record) throw new Error(`This change to the ${label} is not valid and was not saved.`);

  const changed = Object.keys(changedFields(base ?? {}, record));
  if (changed.length === 0) return previous;
  const needsStamp = isShared && changed.some((name) => !localFields.includes(name));
  return needsStamp ? { ...record, updatedAt: nextStamp(previous, now) } : record;
}
