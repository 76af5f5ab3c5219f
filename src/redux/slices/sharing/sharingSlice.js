import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { describeProblem } from '../../../api/storage';
import { DEVICE_KIND, readDeviceId } from '../../../api/thisDevice';
import { LIMITS } from '../../../config/limits';
import { identityOf } from '../../../domain/calendar/calendarLinks';
import { readRecord } from '../../../domain/records/recordTypes';
import { toStamp } from '../../../domain/records/stampsByPart';
import { byArrival } from '../../../domain/sharing/participants';
import { bySharedType, SHARED_TYPES } from '../../../domain/records/everything';
import { sharedPart } from '../../../domain/sharing/sharedData';
import { versionsOf } from '../../../domain/sharing/syncDigest';
import { lineProblem, tidy } from '../../../utils/text';
import { records } from '../../records';
import { selectCalendars } from '../calendar/calendarLinks';
import { changeFamily, selectFamily } from '../family/family';
import { isOutOfReach, selectReadProblems } from '../../records/storageSlice';

/** Asks for the carriers to be read, and written without waiting for more edits. */
export const syncRequested = createAction('sharing/syncRequested');

const sharingSlice = createSlice({
  name: 'sharing',
  initialState: { deviceId: null, syncProblem: null, silence: null },
  reducers: {
    deviceIdentified(state, { payload }) {
      state.deviceId = payload;
    },
    /** `problem` is what stops this device, and `silence` why another is not heard. */
    syncFinished(state, { payload: { problem = null, silence = null } }) {
      state.syncProblem = problem;
      state.silence = silence;
    },
  },
  selectors: {
    selectDeviceId: (state) => state.deviceId,
    selectSyncProblem: (state) => state.syncProblem,
    selectSilence: (state) => state.silence,
  },
});

export const { deviceIdentified, syncFinished } = sharingSlice.actions;
export const { selectDeviceId, selectSilence, selectSyncProblem } = sharingSlice.selectors;

const DEFAULTS = readRecord('sharing', {});

/** What this device stores about sharing. `channel` is the calendar that carries the family. */
export const selectSharing = (state) => records.sharing.selectOne(state, 'sharing') ?? DEFAULTS;
export const sharingChanged = records.sharing.saved;

/** The records of the shared types as this device holds them, by type. */
export const selectSharedRecords = createSelector(
  SHARED_TYPES.map((type) => records[type].selectWithDeleted),
  (...lists) => bySharedType((type) => lists[SHARED_TYPES.indexOf(type)]),
);

export const selectSharedData = createSelector(selectSharedRecords, sharedPart);

export const selectVersions = createSelector(selectSharedRecords, versionsOf);

export const selectParticipants = createSelector(records.participants.selectAll, (participants) =>
  [...participants].sort(byArrival),
);

/** The other participants that have been heard from through a calendar. */
export const selectExpectedDevices = (state) =>
  selectParticipants(state).filter(
    ({ id }) => id !== selectDeviceId(state) && selectSharing(state).heardAt[id],
  );

/** The carrying calendar, unless it is gone or its id now names another. */
export function selectChannelCalendar(state) {
  const { channel } = selectSharing(state);
  return selectCalendars(state).find(
    (one) => one.id === channel?.calendarId && identityOf(one) === channel.identity,
  );
}

/** Throws while stored records are out of reach: they would be left out, or lose to older ones. */
export function checkAllLoaded(state) {
  for (const type of SHARED_TYPES) {
    const problem = selectReadProblems(state)[type];
    if (isOutOfReach(problem)) throw new Error(describeProblem(type, problem));
  }
}

/** Returns this device's id. */
export const identifyDevice = () => (dispatch, getState) => {
  if (!selectDeviceId(getState())) dispatch(deviceIdentified(readDeviceId()));
  return selectDeviceId(getState());
};

/** Puts this device among the participants, unless it is there. Returns its record. */
export const registerDevice = () => (dispatch, getState) => {
  const id = dispatch(identifyDevice());
  if (!records.participants.selectOne(getState(), id)) {
    const since = toStamp(Date.now());
    dispatch(records.participants.saved({ id, name: DEVICE_KIND, status: 'joined', since }));
  }
  dispatch(changeFamily({ shareStatus: 'shared' }));
  return records.participants.selectOne(getState(), id);
};

export const renameDevice = (name) => (dispatch) => {
  const problem = lineProblem('The name', name, LIMITS.familyName);
  if (problem) throw new Error(problem);
  dispatch(records.participants.saved({ id: dispatch(registerDevice()).id, name: tidy(name) }));
};

export const startSync = (calendar) => (dispatch, getState) => {
  const familyId = selectFamily(getState()).id;
  const channel = { familyId, calendarId: calendar.id, identity: identityOf(calendar) };
  dispatch(sharingChanged({ channel, isStopping: false }));
};

/** The channel is kept until this device's carriers are removed from it. */
export const stopSync = () => sharingChanged({ isStopping: true, nextChannel: null });

export default sharingSlice;
