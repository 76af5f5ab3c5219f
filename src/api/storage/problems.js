import { RECORD_TYPES } from '../../domain/records/recordTypes';

/** A write found no room, in its key or in all of the app's storage. */
export class StorageFullError extends Error {}

/** Whether making room would help with this error, or with one that caused it. */
export const isStorageFull = (error) =>
  Boolean(error) && (error instanceof StorageFullError || isStorageFull(error.cause));

/** The error to throw for a failed write. Phones tell of a full disk only in the message. */
export function explained(cause) {
  if (cause.name === 'QuotaExceededError') {
    return new StorageFullError('The browser’s storage is full.', { cause });
  }
  const isFull = /disk is full|no space left/i.test(cause.message);
  return isFull ? new StorageFullError('The disk is full.', { cause }) : cause;
}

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
