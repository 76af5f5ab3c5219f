import { shareFile } from '../../../api/files';
import { readRecord } from '../../../domain/records/recordTypes';
import {
  checkInvitationSize,
  INVITATION_FILE,
  readInvitation,
  writeInvitation,
} from '../../../domain/sharing/invitation';
import { dropsSample, isSameFamily, joinFamily } from '../../../domain/sharing/joining';
import { bySharedType, checkStorable } from '../../../domain/sharing/sharedData';
import { records } from '../../records';
import { recordsReplaced } from '../../records/recordSlice';
import { isBuiltIn } from '../access/accessSlice';
import { createCalendar, selectLinkedIds, showCalendar } from '../calendar/calendarLinks';
import { selectFamily } from '../family/family';
import { selectSettings, settingsChanged } from '../settings/settings';
import {
  checkAllLoaded,
  identifyDevice,
  selectHeld,
  selectSharedData,
  sharingChanged,
  takePart,
} from './sharingSlice';

/** A device has one open invitation, so that a cancelled share sheet leaves no trail of them. */
export const invite = () => (dispatch, getState) => {
  checkAllLoaded(getState());
  const device = dispatch(takePart());
  const id = `${device.id}-invitation`;
  const name = `Invitation from ${device.name}`;
  const since = new Date().toISOString();
  dispatch(records.participants.saved({ id, name, status: 'invited', since }));
  return shareFile(INVITATION_FILE, writeInvitation({ id, data: selectSharedData(getState()) }));
};

/** The invitation in a picked or opened file. */
export async function readInvitationFile(file) {
  checkInvitationSize(file.size);
  return readInvitation(await file.text());
}

export const selectReplacedFamily = (state) =>
  records.replacedFamily.selectOne(state, 'replacedFamily');

export const forgetReplacedFamily = () => records.replacedFamily.removed('replacedFamily');

function copyOfFamily(state) {
  const { linkedCalendarIds, linkedListIds } = selectSettings(state);
  return {
    name: selectFamily(state)?.name ?? 'The earlier family',
    records: selectHeld(state),
    links: { linkedCalendarIds, linkedListIds },
  };
}

/** `way` and `namesakes` are as `joinFamily` takes them. A refusal changes nothing. */
export const acceptInvitation =
  ({ id, data }, { way, namesakes }) =>
  (dispatch, getState) => {
    const state = getState();
    checkAllLoaded(state);
    dispatch(identifyDevice());
    const held = selectHeld(state);
    const next = joinFamily(held, data, { way, namesakes, now: Date.now() });
    if (way === 'replace' && Object.values(held).some((list) => list.length > 0)) {
      next.replacedFamily = [copyOfFamily(state)];
    }
    checkStorable(next, held);

    if (!isSameFamily(held, data)) dispatch(sharingChanged({ isJoining: true }));
    if (dropsSample(held, data, way)) {
      dispatch(settingsChanged({ linkedCalendarIds: [], linkedListIds: [] }));
    }
    dispatch(recordsReplaced(next));
    const device = dispatch(takePart());
    // Opening one's own invitation is no answer to it.
    const isAnswer = records.participants.selectOne(getState(), id)?.status === 'invited';
    if (isAnswer && !id.startsWith(device.id)) dispatch(records.participants.removed(id));
  };

/** Brings the replaced family back as it was. */
export const undoReplace = () => (dispatch, getState) => {
  const { records: kept, links } = selectReplacedFamily(getState());
  const restored = bySharedType((type) =>
    (kept[type] ?? []).map((record) => readRecord(type, record)).filter(Boolean),
  );
  dispatch(recordsReplaced(restored));
  dispatch(settingsChanged({ ...links }));
  dispatch(sharingChanged({ isJoining: false }));
  dispatch(forgetReplacedFamily());
};

/** The built-in store starts without calendars, and new events need one. */
export const provideCalendar = () => async (dispatch, getState) => {
  if (isBuiltIn('event') && selectLinkedIds(getState()).length === 0) {
    dispatch(showCalendar(await dispatch(createCalendar('Family'))));
  }
};

export const finishJoining = () => sharingChanged({ isJoining: false });
