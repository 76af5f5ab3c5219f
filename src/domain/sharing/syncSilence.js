import { listed } from '../../utils/text';
import { CARRIER_VERSION } from './carrierNotes';
import { isRecent } from './carriers';
import { isAheadOf } from './syncDigest';

const CHECK =
  'Open the app there, and check that it syncs through this calendar and that both devices have the right date.';

/** Whether another device has records that have yet to arrive. */
export const isBehind = (messages, versions, today) =>
  messages.some((one) => isRecent(one, today) && isAheadOf(one.digest, versions));

/**
 * Why another device's edits do not arrive, or null if all do. `carriers` are those of the others,
 * `versions` what this device holds after reading the `messages`, and `expected` the participants
 * that have been heard from before.
 */
export function explainSilence({ carriers, messages, versions, expected, familyId, today }) {
  const recent = carriers.filter((carrier) => isRecent(carrier, today));
  const ours = recent.filter((carrier) => carrier.familyId === familyId);
  if (ours.some(({ version }) => version > CARRIER_VERSION)) {
    return 'Another device has a newer version of the app. Update the app to get its edits.';
  }

  const heard = new Set(ours.filter(({ body }) => body).map(({ deviceId }) => deviceId));
  const unreadable = ours.find(({ deviceId }) => !heard.has(deviceId));
  if (unreadable) {
    return unreadable.version < CARRIER_VERSION
      ? 'Another device has an older version of the app. Update the app there to keep in step.'
      : 'Another device’s sync events arrive damaged. If that goes on, choose another calendar.';
  }

  if (isBehind(messages, versions, today)) {
    return 'Some edits have yet to arrive. Keep the app open here and on another device for a while.';
  }

  const silent = expected.filter(({ id }) => !heard.has(id)).map(({ name }) => `“${name}”`);
  if (silent.length > 0) {
    return `Nothing is heard from ${listed(silent)}. ${CHECK} Remove a device that is no longer used from Participants.`;
  }
  if (heard.size > 0) return null;
  return recent.length > 0
    ? 'Another device syncs a different family through this calendar. To share one family, tap Invite on one device and open the invitation on the other.'
    : `Nothing is heard from another device yet. ${CHECK}`;
}
