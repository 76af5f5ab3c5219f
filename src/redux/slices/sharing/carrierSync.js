// Keeps the family in step through carriers: reads everybody's, and writes only this device's.
import { isAnyOf, lruMemoize } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import {
  canCarry,
  carrierEntries,
  carrierRanges,
  completeSets,
  findCarriers,
  MAX_CARRIERS,
  payloadToWrite,
} from '../../../domain/sharing/carriers';
import { addsTo, mergeData } from '../../../domain/sharing/merge';
import { checkStorable, withLocalFields } from '../../../domain/sharing/sharedData';
import { coalesced } from '../../../utils/async';
import { isSame } from '../../../utils/collections';
import { MINUTE } from '../../../utils/days';
import { recordsReplaced } from '../../records/recordSlice';
import { checkAccess } from '../access/accessSlice';
import { listCalendars } from '../calendar/calendarLinks';
import { clockTicked, selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import {
  checkAllLoaded,
  identifyDevice,
  selectChannelCalendar,
  selectHeld,
  selectOutgoing,
  selectSharedData,
  selectSharing,
  sharingChanged,
  syncFinished,
  syncRequested,
  takePart,
} from './sharingSlice';
import { loadFinished, selectIsLoaded } from '../../records/storageSlice';

/** Calendar services throttle quick writes, so edits are batched. */
const PAUSE_BETWEEN_WRITES = 3 * MINUTE;

/** A service that damages or drops what it is given would otherwise be sent it without end. */
const PAUSE_BEFORE_REPEATING = 60 * MINUTE;

const PROBLEMS = {
  access: 'Calendar access is needed.',
  gone: 'The chosen calendar is missing, renamed, read-only or hidden. Stop, and choose it again.',
  newer: 'Another device has a newer version of the app. Update the app to get its edits.',
  tooLarge: `Even without recipes, the family is too large for ${MAX_CARRIERS} sync events. Send your edits with Invite.`,
  damaged:
    'This device’s sync events were changed or removed. They are written again within the hour.',
};

/** Whether the user stopped, or the device now belongs to another family. */
function selectIsLeaving(state) {
  const { channel, isStopping } = selectSharing(state);
  return isStopping || channel?.familyId !== selectFamily(state)?.id;
}

/** Most reads find the carriers unchanged. */
const readSets = lruMemoize(completeSets, isSame);

const takeIn = (sets) => (dispatch, getState) => {
  const state = getState();
  const received = mergeData(...sets.map((set) => set.data));
  if (addsTo(received, selectSharedData(state))) {
    const held = selectHeld(state);
    const next = withLocalFields(mergeData(selectSharedData(state), received), held);
    checkStorable(next, held);
    dispatch(recordsReplaced(next));
  }

  const heardAt = { ...selectSharing(state).heardAt };
  for (const { deviceId, sentAt } of sets) {
    if (!(Date.parse(heardAt[deviceId]) >= sentAt)) heardAt[deviceId] = new Date(sentAt).toJSON();
  }
  dispatch(sharingChanged({ heardAt }));
};

/** Reuses this device's carriers, so that it never has more than one set's worth. */
async function replaceCarriers(calendarId, ownCarriers, entries) {
  for (const [index, entry] of entries.entries()) {
    const old = ownCarriers[index]?.entry;
    if (old) await calendar.updateEntry(old, () => entry);
    else await calendar.createEntry(calendarId, { ...entry, availability: 'free', alarms: [] });
  }
  for (const { entry } of ownCarriers.slice(entries.length)) await calendar.deleteEntry(entry);
}

/** `pace` remembers the last write. Resolves with a problem that the user should know of. */
const send =
  ({ channel, deviceId, sets, ownCarriers }, pace) =>
  async (dispatch, getState) => {
    const sending = selectOutgoing(getState());
    if (!sending) return PROBLEMS.tooLarge;
    const today = selectToday(getState());
    const payload = payloadToWrite({ sending, sets, ownCarriers, deviceId, today });
    if (!payload) return null;

    const now = Date.now();
    const waited = pace.isUrgent ? Infinity : Math.abs(now - pace.writtenAt);
    if (payload === pace.payload && waited < PAUSE_BEFORE_REPEATING) return PROBLEMS.damaged;
    if (waited < PAUSE_BETWEEN_WRITES) return null;

    const { day, entries } = carrierEntries(payload, { ...channel, deviceId, now });
    await replaceCarriers(channel.calendarId, ownCarriers, entries);
    dispatch(sharingChanged({ carrierDay: day }));
    Object.assign(pace, { writtenAt: now, payload });
    return null;
  };

const exchange = (pace) => async (dispatch, getState) => {
  const { channel, carrierDay } = selectSharing(getState());
  if (!channel) return null;
  if (!(await dispatch(checkAccess('event')))) return PROBLEMS.access;
  await dispatch(listCalendars());
  const found = selectChannelCalendar(getState());
  const isUsable = Boolean(found && canCarry(found));

  const ranges = carrierRanges(selectToday(getState()), carrierDay);
  const entries = await calendar.listEntries(isUsable ? [channel.calendarId] : [], ranges);
  const carriers = findCarriers(entries, channel.familyId);
  const deviceId = dispatch(identifyDevice());
  const ownCarriers = carriers.filter((carrier) => carrier.deviceId === deviceId);

  checkAllLoaded(getState());
  if (selectIsLeaving(getState())) {
    await replaceCarriers(channel.calendarId, ownCarriers, []);
    Object.assign(pace, { writtenAt: 0, payload: null });
    dispatch(sharingChanged({ channel: null, isStopping: false, carrierDay: null }));
    return null;
  }
  if (!isUsable) return PROBLEMS.gone;

  const sets = readSets(carriers);
  let problem = carriers.some((carrier) => carrier.isNewer) ? PROBLEMS.newer : null;
  try {
    dispatch(takeIn(sets));
  } catch (error) {
    // What cannot be taken in must not hold back this device's own edits.
    problem = error.message;
  }
  dispatch(takePart());
  return (await dispatch(send({ channel, deviceId, sets, ownCarriers }, pace))) ?? problem;
};

const isSyncTrigger = isAnyOf(clockTicked, loadFinished, syncRequested);

export function keepFamilyInStep({ dispatch }, listen) {
  const pace = { writtenAt: 0, payload: null, isUrgent: false };
  let isRequested = false;

  const sync = coalesced(async () => {
    [pace.isUrgent, isRequested] = [isRequested, false];
    dispatch(syncFinished(await dispatch(exchange(pace)).catch((error) => error.message)));
  });

  listen({
    predicate: (action, state, previous) =>
      selectIsLoaded(state) &&
      selectSharing(state).channel !== null &&
      (isSyncTrigger(action) ||
        selectSharing(state).channel !== selectSharing(previous).channel ||
        selectIsLeaving(state) !== selectIsLeaving(previous)),
    effect(action) {
      isRequested ||= syncRequested.match(action);
      return sync();
    },
  });
}
