import { shareFile } from '../../../api/files';
import { readRecords, writeRecords } from '../../../api/storage';
import { LIMITS } from '../../../config/limits';
import { recordsBefore } from '../../../domain/backup/clearing';
import { checkFileSize, BACKUP } from '../../../domain/records/familyFiles';
import { planRestoring } from '../../../domain/backup/restoring';
import { backupFile, readBackup, writeBackup } from '../../../domain/backup/backupFile';
import { familyOf, SHARED_TYPES } from '../../../domain/records/everything';
import { RECORD_TYPES } from '../../../domain/records/recordTypes';
import { storedBytes } from '../../../domain/sharing/sharedData';
import { isSame } from '../../../utils/collections';
import { records } from '../../records';
import { readEverything } from '../../records/everything';
import { whenSaved } from '../../records/persistence';
import { recordsReplaced } from '../../records/recordSlice';
import { roomMade, saveRequested, selectSaveError } from '../../records/storageSlice';
import { isBuiltIn } from '../access/accessSlice';
import { calendarReadRequested } from '../calendar/calendarSlice';
import { selectToday } from '../clock/clockSlice';
import { identifyDevice } from '../sharing/sharingSlice';
import { replaceFamily } from '../snapshot/snapshot';

/** Leaves room for the stamps that a restore adds. */
const MAX_BACKED_UP_BYTES = (LIMITS.storedBytes + LIMITS.restoredBytes) / 2;

/** Everything, with the unsaved changes too, unless they make a type too large to be restored. */
async function readRestorable(state) {
  const everything = await readEverything(state);
  for (const type of selectSaveError(state) ? SHARED_TYPES : []) {
    const isTooLarge = storedBytes(everything[type]) > MAX_BACKED_UP_BYTES;
    if (isTooLarge) everything[type] = (await readRecords(type)).records;
  }
  return everything;
}

/** Hands a backup to the user. Resolves with everything that it was made from. */
export const saveBackup = () => async (dispatch, getState) => {
  const everything = await readRestorable(getState());
  if (!familyOf(everything)) throw new Error('There is no family to save a copy of.');
  // A device that never shared has no id yet, and a full store could not give it one.
  const deviceId = everything.participants.length > 0 ? dispatch(identifyDevice()) : null;
  const now = Date.now();
  await shareFile(backupFile(now), writeBackup(everything, { deviceId, now }));
  return everything;
};

/** The backup in a picked file. */
export async function readBackupFile(file) {
  checkFileSize(BACKUP, file.size);
  return readBackup(await file.text());
}

/** `options` are as `replaceFamily` takes them. */
export function restoreBackup(backup, options) {
  const plan = (held) => planRestoring(held, backup.records, { isBuiltIn, now: Date.now() });
  return replaceFamily('restore', plan, options);
}

/** Removes what is older than `day` among the `backedUp` records, from this device only. */
export const clearBefore = (day, backedUp) => async (dispatch, getState) => {
  const { events, ...others } = recordsBefore(day, backedUp, selectToday(getState()));
  await writeRecords('events', new Map(events.map(({ id }) => [id, null])));
  dispatch(records.eventTags.removed(events.map(({ id }) => id)));
  dispatch(calendarReadRequested());
  for (const [type, list] of Object.entries(others)) {
    const { keyOf } = RECORD_TYPES[type];
    const old = new Map(list.map((record) => [keyOf(record), record]));
    const kept = records[type]
      .selectWithDeleted(getState())
      .filter((record) => !isSame(record, old.get(keyOf(record))));
    dispatch(recordsReplaced({ [type]: kept }));
  }
  dispatch(roomMade());
  // What did not fit before may fit once all of that is written.
  if (!(await dispatch(whenSaved()))) dispatch(saveRequested());
};
