// The invitation file: a family's shared data as JSON, under a format name and a version.
import { LIMITS } from '../../config/limits';
import { byteLength, counted } from '../../utils/text';
import { FAMILY_TYPES, FORMAT_VERSION, isObject } from '../records/recordTypes';
import { mergeData } from './merge';
import { bySharedType, living, readSharedRecord } from './sharedData';

const FORMAT = 'family-command-center-invitation';

/** The type is also declared in app.json, so that the system opens such files with the app. */
export const INVITATION_FILE = {
  name: 'family-invitation.fccinvite',
  mimeType: 'application/x-family-invitation',
  UTI: 'app.familycommandcenter.invitation',
};

/** What bytes that are not UTF-8 are read as. It is written escaped, so a bare one is damage. */
const UNREADABLE = '\ufffd';

export function checkInvitationSize(bytes) {
  if (bytes > LIMITS.invitationBytes) {
    const megabytes = LIMITS.invitationBytes / 1e6;
    throw new Error(`This file is too large. An invitation can be at most ${megabytes} MB.`);
  }
}

/** `id` names the participant that stands for the invitation until somebody accepts it. */
export function writeInvitation({ id, data }) {
  const file = { format: FORMAT, v: FORMAT_VERSION, id, records: data };
  const text = JSON.stringify(file).replaceAll(UNREADABLE, '\\ufffd');
  checkInvitationSize(byteLength(text));
  return text;
}

const damaged = (cause) => new Error(`This invitation is damaged: ${cause}. Ask for a new one.`);

const foreign = () =>
  new Error('This file is not an invitation. Make one with Invite in Settings → Family.');

function parse(text) {
  try {
    // Trimming also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw text.includes(FORMAT) ? damaged('it is cut short or was altered') : foreign();
  }
}

function readList(type, list = []) {
  const { label } = FAMILY_TYPES[type];
  if (!Array.isArray(list)) throw damaged(`its ${label} cannot be read`);
  return list.map((received, index) => {
    const record = readSharedRecord(type, received);
    if (!record) throw damaged(`entry ${index + 1} of its ${label} is not valid`);
    return record;
  });
}

/** `{ id, data }`, or an error that says what is wrong with the file. */
export function readInvitation(text) {
  if (text.trim() === '') throw new Error('This file is empty. Ask for a new invitation.');
  if (text.includes(UNREADABLE) && text.replaceAll('\0', '').includes(FORMAT)) {
    throw damaged('it was saved in another encoding than UTF-8');
  }
  const file = parse(text);
  if (file?.format !== FORMAT) throw foreign();
  if (file.v > FORMAT_VERSION) {
    throw new Error('A newer version of the app made this invitation. Update the app to open it.');
  }
  if (file.v !== FORMAT_VERSION) throw damaged('it has no valid version');
  if (!isObject(file.records)) throw damaged('it holds no family');
  const data = mergeData(bySharedType((type) => readList(type, file.records[type])));
  if (data.family.length !== 1) throw damaged('it must hold exactly one family');
  return { id: String(file.id), data };
}

const CONTENT_NOUNS = {
  members: 'member',
  routineTasks: 'routine task',
  recipes: 'recipe',
  mealPlan: 'planned meal',
  favorites: 'favourite',
};

/** "2 members", "1 recipe" and so on, for each kind of content that there is. */
export const describeContents = (data) =>
  Object.entries(CONTENT_NOUNS).flatMap(([type, noun]) => {
    const { length } = living(data[type]);
    return length > 0 ? counted(length, noun) : [];
  });
