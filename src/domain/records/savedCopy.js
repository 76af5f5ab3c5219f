// A saved copy holds everything that a device stores, except what makes it that device.
import { dayOf } from '../../utils/days';
import { readFamilyFile, SAVED_COPY, writeFamilyFile } from './familyFiles';
import { BUILT_IN_TYPES, FAMILY_TYPES, readRecord } from './recordTypes';

const LEFT_OUT = ['sharing', 'replacedFamily', 'deletedItems'];

const COPIED_TYPES = Object.keys({ ...FAMILY_TYPES, ...BUILT_IN_TYPES }).filter(
  (type) => !LEFT_OUT.includes(type),
);

export const copyFile = (now) => ({
  name: `family-copy-${dayOf(now)}.json`,
  mimeType: 'application/json',
  UTI: 'public.json',
});

export function writeCopy(everything, { deviceId, now }) {
  // The ids of this device's entry and of its open invitation both begin with its own.
  const participants = everything.participants.filter(({ id }) => !id.startsWith(deviceId));
  const family = everything.family.slice(-1);
  const copied = Object.fromEntries(COPIED_TYPES.map((type) => [type, everything[type]]));
  const records = { ...copied, participants, family };
  return writeFamilyFile(SAVED_COPY, { savedAt: new Date(now).toISOString(), records });
}

/** `{ savedAt, records }`, or an error that says what is wrong with the file. */
export function readCopy(text) {
  const file = readFamilyFile(SAVED_COPY, text, { types: COPIED_TYPES, readOne: readRecord });
  return { savedAt: Date.parse(file.savedAt) || null, records: file.records };
}
