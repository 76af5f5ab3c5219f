import { shareFile } from '../../../api/files';
import { writeRecords } from '../../../api/storage';
import { recordsBefore } from '../../../domain/backup/clearing';
import { checkFileSize, BACKUP } from '../../../domain/records/familyFiles';
import { restoredRecords } from '../../../domain/backup/restoring';
import { backupFile, readBackup, writeBackup } from '../../../domain/backup/backupFile';
import { undoable } from '../../../domain/records/snapshots';
import { records } from '../../records';
import { readEverything } from '../../records/everything';
import { runTransaction, whenSaved } from '../../records/persistence';
import { recordsReplaced } from '../../records/recordSlice';
import { roomMade, saveRequested } from '../../records/storageSlice';
import { isBuiltIn } from '../access/accessSlice';
import { calendarReadRequested } from '../calendar/calendarSlice';
import { selectToday } from '../clock/clockSlice';
import { identifyDevice } from '../sharing/sharingSlice';

/** Hands a backup to the user. Resolves with everything that it was made from. */
export const saveBackup = () => async (dispatch, getState) => {
  const everything = await readEverything(getState());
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

export const restoreBackup = (backup) =>
  runTransaction((held) =>
    undoable('restore', held, restoredRecords(held, backup.records, isBuiltIn)),
  );

/** Removes what is older than `day` among the `backedUp` records, from this device only. */
export const clearBefore = (day, backedUp) => async (dispatch, getState) => {
  const { events, ...others } = recordsBefore(day, backedUp, selectToday(getState()));
  await writeRecords('events', new Map(events.map(({ id }) => [id, null])));
  dispatch(records.eventTags.removed(events.map(({ id }) => id)));
  dispatch(calendarReadRequested());
  for (const [type, list] of Object.entries(others)) {
    const old = new Set(list);
    const kept = records[type].selectWithDeleted(getState()).filter((one) => !old.has(one));
    dispatch(recordsReplaced({ [type]: kept }));
  }
  dispatch(roomMade());
  // What did not fit before may fit once all of that is written.
  if (!(await dispatch(whenSaved()))) dispatch(saveRequested());
};
