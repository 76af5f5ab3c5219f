// Reads everybody's carriers from the calendar, and writes only this device's.
import { calendar } from '../../../api/calendar';
import { mayBeRestored, takeNewDeviceId } from '../../../api/thisDevice';
import { carrierRanges, findCarriers } from '../../../domain/sharing/carriers';
import { selectToday } from '../clock/clockSlice';
import { deviceIdentified, identifyDevice, selectSharing } from './sharingSlice';

/** Resolves with `{ deviceId, own, others }`. */
export const readCarriers = (calendarId) => async (dispatch, getState) => {
  const { carrierDay, lastMessageNumber } = selectSharing(getState());
  const ranges = carrierRanges(selectToday(getState()), carrierDay);
  const carriers = findCarriers(await calendar.listEntries([calendarId], ranges));

  // A message under this id that this device never sent is from the one whose backup it started on.
  const heldId = dispatch(identifyDevice());
  const isFromTwin = ({ deviceId, body }) =>
    deviceId === heldId && body?.number > lastMessageNumber;
  if (carriers.some(isFromTwin) && mayBeRestored()) dispatch(deviceIdentified(takeNewDeviceId()));

  const deviceId = dispatch(identifyDevice());
  return {
    deviceId,
    own: carriers.filter((carrier) => carrier.deviceId === deviceId),
    others: carriers.filter((carrier) => carrier.deviceId !== deviceId),
  };
};

/** Writes the entries over the spare carriers, which takes fewer writes, and deletes the rest. */
export async function replaceCarriers(calendarId, spare, entries) {
  for (const [index, entry] of entries.entries()) {
    const old = spare[index]?.entry;
    if (old) await calendar.updateEntry(old, () => entry);
    else await calendar.createEntry(calendarId, { ...entry, availability: 'free', alarms: [] });
  }
  for (const { entry } of spare.slice(entries.length)) await calendar.deleteEntry(entry);
}
