// What invitations and backups have in common: JSON with a format name, a version and lists
// of records by type.
import { LIMITS } from '../../config/limits';
import { byteLength, capitalised, counted } from '../../utils/text';
import { living } from './everything';
import { isObject } from './fieldChecks';
import { FORMAT_VERSION, RECORD_TYPES } from './recordTypes';

export const INVITATION = {
  format: 'family-command-center-invitation',
  noun: 'invitation',
  withArticle: 'an invitation',
  maxBytes: LIMITS.invitationBytes,
  toMake: 'Make one with Invite in Settings → Family.',
  toOpen: 'Use Open an invitation in Settings → Family, or Join a family on the first screen.',
  ifDamaged: 'Ask for a new one.',
};

export const BACKUP = {
  format: 'family-command-center-copy',
  noun: 'copy',
  withArticle: 'a saved copy',
  maxBytes: LIMITS.backupBytes,
  toMake: 'Make one with Save a copy in Settings.',
  toOpen: 'Use Restore a copy, in Settings or on the first screen.',
  ifDamaged: 'Choose another copy.',
};

/** What bytes that are not UTF-8 are read as. It is written escaped, so a bare one is damage. */
const UNREADABLE = '\ufffd';

export function checkFileSize(kind, bytes) {
  if (bytes <= kind.maxBytes) return;
  const limit = `${capitalised(kind.withArticle)} can be at most ${kind.maxBytes / 1e6} MB.`;
  throw new Error(`This file is too large. ${limit}`);
}

export function writeFamilyFile(kind, fields) {
  const file = { format: kind.format, v: FORMAT_VERSION, ...fields };
  const text = JSON.stringify(file).replaceAll(UNREADABLE, '\\ufffd');
  checkFileSize(kind, byteLength(text));
  return text;
}

const damaged = (kind, how, cause) =>
  new Error(`This ${kind.noun} is damaged: ${how}. ${kind.ifDamaged}`, { cause });

function foreign(kind, format) {
  const actual = [INVITATION, BACKUP].find((one) => one.format === format);
  const rest = actual ? ` but ${actual.withArticle}. ${actual.toOpen}` : `. ${kind.toMake}`;
  return new Error(`This file is not ${kind.withArticle}${rest}`);
}

function parse(kind, text) {
  if (text === '') throw new Error(`This file is empty. ${kind.ifDamaged}`);
  if (text.includes(UNREADABLE) && text.replaceAll('\0', '').includes(kind.format)) {
    throw damaged(kind, 'it was saved in another encoding than UTF-8');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!text.includes(kind.format)) throw foreign(kind);
    throw damaged(kind, 'it is cut short or was altered', error);
  }
}

function readList(kind, type, list, readOne) {
  const { label } = RECORD_TYPES[type];
  if (!Array.isArray(list)) throw damaged(kind, `its ${label} cannot be read`);
  return list.map((received, index) => {
    const record = readOne(type, received);
    if (!record) throw damaged(kind, `entry ${index + 1} of its ${label} is not valid`);
    return record;
  });
}

/**
 * The file's fields, with its `records` of these types each read by `readOne(type, record)`.
 * Throws an error that says what is wrong with the file.
 */
export function readFamilyFile(kind, text, { types, readOne }) {
  // Trimming also removes a byte-order mark.
  const file = parse(kind, text.trim());
  if (file?.format !== kind.format) throw foreign(kind, file?.format);
  if (file.v > FORMAT_VERSION) {
    throw new Error(
      `A newer version of the app made this ${kind.noun}. Update the app to open it.`,
    );
  }
  if (file.v !== FORMAT_VERSION) throw damaged(kind, 'it has no valid version');
  if (!isObject(file.records)) throw damaged(kind, 'it holds no family');

  const records = {};
  for (const type of types) {
    records[type] = type in file.records ? readList(kind, type, file.records[type], readOne) : [];
  }
  records.family = living(records.family);
  if (records.family.length !== 1) throw damaged(kind, 'it must hold exactly one family');
  return { ...file, records };
}

const CONTENT_NOUNS = {
  members: 'member',
  events: 'event',
  reminders: 'shopping item',
  routineTasks: 'routine task',
  recipes: 'recipe',
  mealPlan: 'planned meal',
  favorites: 'favourite',
};

/** "2 members", "1 recipe" and so on, for each kind of content among records by type. */
export const describeContents = (records) =>
  Object.entries(CONTENT_NOUNS).flatMap(([type, noun]) => {
    const { length } = living(records[type] ?? []);
    return length > 0 ? counted(length, noun) : [];
  });
