import { shareFile } from '../../../api/files';
import { checkFileSize, INVITATION } from '../../../domain/records/familyFiles';
import { toStamp } from '../../../domain/records/stampsByPart';
import {
  INVITATION_FILE,
  readInvitation,
  writeInvitation,
} from '../../../domain/sharing/invitation';
import { clashingIds, planJoining } from '../../../domain/sharing/joining';
import { records } from '../../records';
import { isBuiltIn } from '../access/accessSlice';
import { createCalendar, selectShownIds, showCalendar } from '../calendar/calendarLinks';
import { readDeviceEntries } from '../sample/sampleFamily';
import { replaceFamily } from '../snapshot/snapshot';
import { checkAllLoaded, selectSharedData, sharingChanged, registerDevice } from './sharingSlice';

/** A device has one open invitation, so that a cancelled share sheet leaves no trail of them. */
export const invite = () => (dispatch, getState) => {
  checkAllLoaded(getState());
  const device = dispatch(registerDevice());
  const id = `${device.id}-invitation`;
  const name = `Invitation from ${device.name}`;
  const since = toStamp(Date.now());
  dispatch(records.participants.saved({ id, name, status: 'invited', since }));
  return shareFile(INVITATION_FILE, writeInvitation({ id, data: selectSharedData(getState()) }));
};

/** The invitation in a picked or opened file. */
export async function readInvitationFile(file) {
  checkFileSize(INVITATION, file.size);
  return readInvitation(await file.text());
}

/** `way` and `namesakes` are as `joinFamily` takes them, and `options` as `replaceFamily` does. */
export const acceptInvitation =
  ({ id, data }, { way, namesakes }, options) =>
  async (dispatch, getState) => {
    const hasClashes = clashingIds(selectSharedData(getState()), data).length > 0;
    const entries = hasClashes ? await readDeviceEntries(getState()) : [];
    const choices = { way, namesakes, entries, now: Date.now() };
    await dispatch(replaceFamily(way, (held) => planJoining(held, data, choices), options));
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
