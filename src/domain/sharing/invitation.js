// The invitation file holds a family's shared data.
import { INVITATION, readFamilyFile, writeFamilyFile } from '../records/familyFiles';
import { isSample, withFamilyId } from '../sample/leaving';
import { checksumOf } from './carrierNotes';
import { mergeData } from './merge';
import { SHARED_TYPES } from '../records/everything';
import { readSharedRecord } from './sharedData';

/** The type is also declared in app.json, so that the system opens such files with the app. */
export const INVITATION_FILE = {
  name: 'family-invitation.fccinvite',
  mimeType: 'application/x-family-invitation',
  UTI: 'app.familycommandcenter.invitation',
};

/** `id` names the participant that stands for the invitation until somebody accepts it. */
export const writeInvitation = ({ id, data }) => writeFamilyFile(INVITATION, { id, records: data });

/** A sample in an older version's file is an ordinary family, the same on each device that opens it. */
export function asOrdinaryFamily({ records, ...header }) {
  if (!isSample(records)) return records;
  return withFamilyId(records, `kept-${checksumOf(JSON.stringify([header, records.family]))}`);
}

/** `{ id, data }`, or an error that says what is wrong with the file. */
export function readInvitation(text) {
  const file = readFamilyFile(INVITATION, text, { types: SHARED_TYPES, readOne: readSharedRecord });
  return { id: String(file.id), data: mergeData(asOrdinaryFamily(file)) };
}
