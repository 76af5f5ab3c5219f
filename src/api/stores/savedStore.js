import { toBuiltInFields } from '../../domain/calendar/storedEvents';
import { describeProblem, readRecords, writeRecords } from '../storage';
import { createBuiltInStore } from './builtInStore';
import { plainStore } from './plainStore';

/** A later release's value is an error. A damaged one is reported at start-up and copied aside. */
async function read(type) {
  const { records, problem } = await readRecords(type);
  if (problem === 'newer') throw new Error(describeProblem(type, problem));
  return records;
}

const api = createBuiltInStore({ read, write: writeRecords });

/** The built-in store, saved on this device. */
export const SAVED_STORE = {
  ...plainStore(api, {}, toBuiltInFields),
  deleteReminders: api.deleteReminders,
};
