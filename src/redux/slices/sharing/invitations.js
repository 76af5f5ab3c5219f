import { shareFile } from '../../../api/files';
import { checkFileSize, INVITATION } from '../../../domain/records/familyFiles';
import { undoable } from '../../../domain/records/snapshots';
import {
  INVITATION_FILE,
  readInvitation,
  writeInvitation,
} from '../../../domain/sharing/invitation';
import { joinedRecords } from '../../../domain/sharing/joining';
import { records } from '../../records';
import { runTransaction } from '../../records/persistence';
import { isBuiltIn } from '../access/accessSlice';
import { createCalendar, selectShownIds, showCalendar } from '../calendar/calendarLinks';
import { checkAllLoaded, selectSharedData, sharingChanged, registerDevice } from './sharingSlice';

/** A device has one open invitation, so that a cancelled share sheet leaves no trail of them. */
export const invite = () => (dispatch, getState) => {
  checkAllLoaded(getState());
  const device = dispatch(registerDevice());
  const id = `${device.id}-invitation`;
  const name = `Invitation from ${device.name}`;
  const since = new Date().toISOString();
  dispatch(records.participants.saved({ id, name, status: 'invited', since }));
  return shareFile(INVITATION_FILE, writeInvitation({ id, data: selectSharedData(getState()) }));
};

/** The invitation in a picked or opened file. */
export async function readInvitationFile(file) {
  checkFileSize(INVITATION, file.size);
  return readInvitation(await file.text());
}

/** `way` and `namesakes` are as `joinFamily` takes them. A refusal changes nothing. */
export const acceptInvitation =
  ({ id, data }, { way, namesakes }) =>
  async (dispatch, getState) => {
    const choices = { way, namesakes, now: Date.now() };
    await dispatch(
      runTransaction((held) => undoable(way, held, joinedRecords(held, data, choices))),
    );
    const device = dispatch(registerDevice());
    // Opening one's own invitation is no answer to it.
    const isAnswer = records.participants.selectOne(getState(), id)?.status === 'invited';
    if (isAnswer && !id.startsWith(device.id)) dispatch(records.participants.removed(id));
  };

/** The built-in store starts without calendars, and new events need one. */
export const provideCalendar = () => async (dispatch, getState) => {
  if (isBuiltIn('event') && selectShownIds(getState()).length === 0) {
    dispatch(showCalendar(await dispatch(createCalendar('Family'))));
  }
};

export const finishJoining = () => sharingChanged({ isJoining: false });
