import { shareFile } from '../../../api/files';
import { writeRecords } from '../../../api/storage';
import { recordsBefore } from '../../../domain/records/clearing';
import { checkFileSize, SAVED_COPY } from '../../../domain/records/familyFiles';
import { restoredRecords } from '../../../domain/records/restoring';
import { copyFile, readCopy, writeCopy } from '../../../domain/records/savedCopy';
import { undoable } from '../../../domain/records/undoing';
import { records } from '../../records';
import { readEverything } from '../../records/everything';
import { changeWhole, whenSaved } from '../../records/persistence';
import { recordsReplaced } from '../../records/recordSlice';
import { saveRequested } from '../../records/storageSlice';
import { isBuiltIn } from '../access/accessSlice';
import { calendarReadRequested } from '../calendar/calendarSlice';
import { selectToday } from '../clock/clockSlice';
import { identifyDevice } from '../sharing/sharingSlice';

/** Hands a copy to the user. Resolves with everything that it was made from. */
export const saveCopy = () => async (dispatch, getState) => {
  const everything = await readEverything(getState());
  // A device that never shared has no id yet, and a full store could not give it one.
  const deviceId = everything.participants.length > 0 ? dispatch(identifyDevice()) : null;
  const now = Date.now();
  await shareFile(copyFile(now), writeCopy(everything, { deviceId, now }));
  return everything;
};

/** The copy in a picked file. */
export async function readCopyFile(file) {
  checkFileSize(SAVED_COPY, file.size);
  return readCopy(await file.text());
}

export const restoreCopy = (copy) =>
  changeWhole((held) => undoable('restore', held, restoredRecords(held, copy.records, isBuiltIn)));

/** Removes what is older than `day` among the `copied` records, from this device only. */
export const clearBefore = (day, copied) => async (dispatch, getState) => {
  const { events, ...others } = recordsBefore(day, copied, selectToday(getState()));
  await writeRecords('events', new Map(events.map(({ id }) => [id, null])));
  dispatch(records.eventTags.removed(events.map(({ id }) => id)));
  dispatch(calendarReadRequested());
  for (const [type, list] of Object.entries(others)) {
    const old = new Set(list);
    const kept = records[type].selectWithDeleted(getState()).filter((one) => !old.has(one));
    dispatch(recordsReplaced({ [type]: kept }));
  }
  // What did not fit before may fit once all of that is written.
  if (!(await dispatch(whenSaved()))) dispatch(saveRequested());
};
