import { BUILT_IN_TYPES } from '../../domain/records/recordTypes';
import { describeProblem, readRecords, writeRecords } from '../storage';
import { createBuiltInStore } from './builtInStore';

/** A later release's value is an error. A damaged one is reported at start-up and copied aside. */
async function read(type) {
  const { records, problem } = await readRecords(type);
  if (problem === 'newer') throw new Error(describeProblem(type, problem));
  return records;
}

/** The built-in store, saved on this device. */
export const SAVED_STORE = {
  api: createBuiltInStore({ read, write: writeRecords }),
  traits: {
    isBuiltIn: true,
    allDayEncoding: 'utc',
    editsOneOccurrence: true,
    movesEvents: true,
    needsTimeZones: false,
    defaultCalendarId: () => null,
    newCalendarDetails: () => ({}),
  },
};

export async function eraseBuiltInStore() {
  for (const type of Object.keys(BUILT_IN_TYPES)) {
    await writeRecords(type, new Map((await read(type)).map(({ id }) => [id, null])));
  }
}
