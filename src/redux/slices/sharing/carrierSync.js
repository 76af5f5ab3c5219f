// Keeps the family in step: receives what the calendar carries, and sends what other devices lack.
import { isAnyOf, lruMemoize } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { mayBeRestored, takeNewDeviceId } from '../../../api/thisDevice';
import { toStamp } from '../../../domain/records/stampsByPart';
import {
  canCarry,
  carrierEntries,
  carrierRanges,
  findCarriers,
} from '../../../domain/sharing/carriers';
import { addsTo, mergeData } from '../../../domain/sharing/merge';
import { orphanedTasks, withLocalFields } from '../../../domain/sharing/sharedData';
import { readMessages } from '../../../domain/sharing/syncMessages';
import { planMessages } from '../../../domain/sharing/syncPlan';
import { explainSilence, isBehind } from '../../../domain/sharing/syncSilence';
import { coalesced } from '../../../utils/async';
import { isSame } from '../../../utils/collections';
import { MINUTE } from '../../../utils/days';
import { records } from '../../records';
import { recordsReplaced } from '../../records/recordSlice';
import { loadFinished, selectIsSettled } from '../../records/storageSlice';
import { checkAccess } from '../access/accessSlice';
import { listCalendars, selectCalendars } from '../calendar/calendarLinks';
import { clockTicked, selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import {
  checkAllLoaded,
  deviceIdentified,
  identifyDevice,
  selectChannelCalendar,
  selectExpectedDevices,
  selectSharedRecords,
  selectSharedData,
  selectSharing,
  selectVersions,
  sharingChanged,
  syncFinished,
  syncRequested,
  registerDevice,
} from './sharingSlice';

/** Calendar services throttle quick writes, so edits are batched. */
const PAUSE_BETWEEN_WRITES = 3 * MINUTE;

/** A service that damages or drops what it is given would otherwise be sent it without end. */
const PAUSE_BEFORE_REPEATING = 60 * MINUTE;

const PROBLEMS = {
  access: 'Calendar access is needed.',
  gone: 'The chosen calendar is missing, renamed, read-only or hidden. Stop, and choose it again.',
  damaged:
    'This device’s sync events were changed or removed. They are written again within the hour.',
  leftBehind:
    'Syncing has stopped, but its calendar is missing, read-only or hidden. Delete any sync events that are left there in the calendar app.',
};

/** "sync", "leave" (the user stopped, or joined another family), or null for nothing to do now. */
function selectTask(state) {
  const { channel, isStopping } = selectSharing(state);
  if (!channel || !selectIsSettled(state)) return null;
  return isStopping || channel.familyId !== selectFamily(state)?.id ? 'leave' : 'sync';
}

/** Whether a task that began in an `earlier` state is still wanted. */
const hasSameTask = (state, earlier) =>
  selectTask(state) === selectTask(earlier) &&
  isSame(selectSharing(state).channel, selectSharing(earlier).channel);

/** Resolves with `{ deviceId, own, others }`. */
const readCarriers = (calendarId) => async (dispatch, getState) => {
  const { carrierDay, lastMessageNumber } = selectSharing(getState());
  const ranges = carrierRanges(selectToday(getState()), carrierDay);
  const carriers = findCarriers(await calendar.listEntries([calendarId], ranges));

  // A device restored from another's backup has its id, and finds messages that it never sent.
  const heldId = dispatch(identifyDevice());
  const isFromOriginal = ({ deviceId, body }) =>
    deviceId === heldId && body?.number > lastMessageNumber;
  if (carriers.some(isFromOriginal) && mayBeRestored())
    dispatch(deviceIdentified(takeNewDeviceId()));

  const deviceId = dispatch(identifyDevice());
  return {
    deviceId,
    own: carriers.filter((carrier) => carrier.deviceId === deviceId),
    others: carriers.filter((carrier) => carrier.deviceId !== deviceId),
  };
};

/** Writes the entries over the spare carriers, which takes fewer writes, and deletes the rest. */
async function replaceCarriers(calendarId, spare, entries) {
  for (const [index, entry] of entries.entries()) {
    const old = spare[index]?.entry;
    if (old) await calendar.updateEntry(old, () => entry);
    else await calendar.createEntry(calendarId, { ...entry, availability: 'free', alarms: [] });
  }
  for (const { entry } of spare.slice(entries.length)) await calendar.deleteEntry(entry);
}

/** Most reads find the carriers unchanged. */
const messagesIn = lruMemoize(readMessages, isSame);

const receive = (messages) => (dispatch, getState) => {
  const state = getState();
  const times = messages.map(({ deviceId, sentAt }) => [deviceId, toStamp(sentAt)]);
  const heardAt = { ...selectSharing(state).heardAt, ...Object.fromEntries(times) };
  dispatch(sharingChanged({ heardAt }));

  const received = mergeData(...messages.map((message) => message.data));
  if (!addsTo(received, selectSharedData(state))) return;
  // What does not fit in storage waits in memory, like any edit that could not be saved.
  const merged = mergeData(selectSharedData(state), received);
  dispatch(recordsReplaced(withLocalFields(merged, selectSharedRecords(state))));
};

/** Waits until nothing more is on its way, since that may bring their members back. */
const deleteOrphanedTasks = (messages) => (dispatch, getState) => {
  const state = getState();
  const ids = orphanedTasks(selectSharedRecords(state)).map(({ id }) => id);
  if (ids.length === 0 || isBehind(messages, selectVersions(state), selectToday(state))) return;
  dispatch(records.routineTasks.removed(ids));
};

/** `pace` remembers the last message. */
const send =
  ({ deviceId, own }, messages, pace) =>
  async (dispatch, getState) => {
    const state = getState();
    const { channel, lastMessageNumber } = selectSharing(state);
    const [versions, today] = [selectVersions(state), selectToday(state)];
    const { kept, payload } = planMessages({ versions, messages, deviceId, today });
    const keptKeys = kept.flatMap(({ carriers }) => carriers.map(({ entry }) => entry.key));
    const spare = own.filter(({ entry }) => !keptKeys.includes(entry.key));
    if (!payload) return replaceCarriers(channel.calendarId, spare, []);

    const sentAt = Date.now();
    const waited = pace.isUrgent ? Infinity : Math.abs(sentAt - pace.sentAt);
    const isResend = payload === pace.payload && waited < PAUSE_BEFORE_REPEATING;
    if (isResend) throw new Error(PROBLEMS.damaged);
    if (waited < PAUSE_BETWEEN_WRITES) return;

    const number = Math.max(lastMessageNumber, ...own.map(({ body }) => body?.number ?? 0)) + 1;
    const { day, entries } = carrierEntries(payload, { ...channel, deviceId, number, sentAt });
    dispatch(sharingChanged({ lastMessageNumber: number }));
    await replaceCarriers(channel.calendarId, spare, entries);
    dispatch(sharingChanged({ carrierDay: day }));
    Object.assign(pace, { sentAt, payload });
  };

const sync = (pace) => async (dispatch, getState) => {
  const state = getState();
  const { calendarId, familyId } = selectSharing(state).channel;
  const chosen = selectChannelCalendar(state);
  if (!chosen || !canCarry(chosen)) throw new Error(PROBLEMS.gone);
  const carriers = await dispatch(readCarriers(calendarId));
  if (!hasSameTask(getState(), state)) return {};

  const messages = messagesIn([...carriers.own, ...carriers.others], familyId);
  dispatch(receive(messages));
  dispatch(deleteOrphanedTasks(messages));
  dispatch(registerDevice());
  await dispatch(send(carriers, messages, pace));
  const silence = explainSilence({
    carriers: carriers.others,
    messages,
    versions: selectVersions(getState()),
    expected: selectExpectedDevices(getState()),
    familyId,
    today: selectToday(state),
  });
  return { silence };
};

/** Goes by the calendar's id alone: whatever it is called now, this device's carriers may go. */
const leave = () => async (dispatch, getState) => {
  const state = getState();
  const { channel, nextChannel } = selectSharing(state);
  const { calendarId } = channel;
  const isInReach = selectCalendars(state).some((one) => one.id === calendarId && canCarry(one));
  if (isInReach) {
    const { own } = await dispatch(readCarriers(calendarId));
    await replaceCarriers(calendarId, own, []);
  }
  if (!hasSameTask(getState(), state)) return {};
  const left = { channel: nextChannel, nextChannel: null, isStopping: false, carrierDay: null };
  dispatch(sharingChanged(left));
  return isInReach ? {} : { problem: PROBLEMS.leftBehind };
};

/** Resolves with what `syncFinished` takes. */
const runTask = (pace) => async (dispatch, getState) => {
  if (!(await dispatch(checkAccess('event')))) throw new Error(PROBLEMS.access);
  await dispatch(listCalendars());
  checkAllLoaded(getState());
  const task = { sync, leave }[selectTask(getState())];
  return task ? dispatch(task(pace)) : {};
};

const isSyncTrigger = isAnyOf(clockTicked, loadFinished, syncRequested);

export function keepFamilyInStep({ dispatch, getState }, listen) {
  const pace = { sentAt: 0, payload: null, isUrgent: false };
  let isRequested = false;

  const run = coalesced(async () => {
    if (!selectTask(getState())) return;
    [pace.isUrgent, isRequested] = [isRequested, false];
    const outcome = await dispatch(runTask(pace)).catch((error) => ({ problem: error.message }));
    dispatch(syncFinished(outcome));
  });

  listen({
    predicate: (action, state, previous) =>
      selectTask(state) !== null && (isSyncTrigger(action) || !hasSameTask(state, previous)),
    effect(action, { getOriginalState }) {
      isRequested ||= syncRequested.match(action) || !hasSameTask(getState(), getOriginalState());
      return run();
    },
  });
}
