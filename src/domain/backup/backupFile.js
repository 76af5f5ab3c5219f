// A backup holds everything that a device stores, except what makes it that device.
import { dayOf } from '../../utils/days';
import { readFamilyFile, BACKUP, writeFamilyFile } from '../records/familyFiles';
import { BUILT_IN_TYPES, FAMILY_TYPES, readRecord } from '../records/recordTypes';
import { toStamp } from '../records/stampsByPart';
import { asOrdinaryFamily } from '../sharing/invitation';

const LEFT_OUT = ['sharing', 'replacedFamily', 'deletedItems'];

const BACKED_UP_TYPES = Object.keys({ ...FAMILY_TYPES, ...BUILT_IN_TYPES }).filter(
  (type) => !LEFT_OUT.includes(type),
);

export const backupFile = (now) => ({
  name: `family-copy-${dayOf(now)}.json`,
  mimeType: 'application/json',
  UTI: 'public.json',
});

export function writeBackup(everything, { deviceId, now }) {
  // The ids of this device's entry and of its open invitation both begin with its own.
  const participants = everything.participants.filter(({ id }) => !id.startsWith(deviceId));
  const family = everything.family.slice(-1);
  const backedUp = Object.fromEntries(BACKED_UP_TYPES.map((type) => [type, everything[type]]));
  const records = { ...backedUp, participants, family };
  return writeFamilyFile(BACKUP, { savedAt: toStamp(now), records });
}

/** `{ savedAt, records }`, or an error that says what is wrong with the file. */
export function readBackup(text) {
  const file = readFamilyFile(BACKUP, text, { types: BACKED_UP_TYPES, readOne: readRecord });
  return { savedAt: Date.parse(file.savedAt) || null, records: asOrdinaryFamily(file) };
}
