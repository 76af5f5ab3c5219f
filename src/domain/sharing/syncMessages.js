// A message is a device's digest and some records, in one carrier or, if it is long, in several.
import { groupBy } from '../../utils/collections';
import { fromPayload, toPayload } from './carrierNotes';
import { bySharedType } from '../records/everything';
import { readSharedRecord } from './sharedData';
import { versionsOf } from './syncDigest';

export function writeMessage(digest, versions) {
  const records = bySharedType((type) =>
    versions.filter((version) => version.type === type).map(({ record }) => record),
  );
  return toPayload({ digest, records });
}

/** A record that is not valid is left out, and does not take the rest with it. */
const readData = (records, familyId) =>
  bySharedType((type) =>
    records[type]
      .map((record) => readSharedRecord(type, record))
      .filter((record) => record && (type !== 'family' || record.id === familyId)),
  );

function toMessage(carriers) {
  const [{ familyId, deviceId, day, body }] = carriers;
  const byPart = new Map(carriers.map((carrier) => [carrier.body.part, carrier]));
  if (byPart.size !== body.parts) return [];
  const parts = [...byPart.values()].sort((a, b) => a.body.part - b.body.part);
  const { digest, records } = fromPayload(parts.map((part) => part.body.text).join(''));
  const data = readData(records, familyId);
  const { number, sentAt } = body;
  return {
    deviceId,
    number,
    sentAt,
    day,
    carriers: parts,
    digest,
    data,
    versions: versionsOf(data),
  };
}

/** A family's messages of which every part has arrived whole, each device's in the order sent. */
export function readMessages(carriers, familyId) {
  const readable = carriers.filter((carrier) => carrier.body && carrier.familyId === familyId);
  const messageIdOf = ({ deviceId, body }) => `${deviceId} ${body.number} ${body.sentAt}`;
  return [...groupBy(readable, messageIdOf).values()]
    .flatMap(toMessage)
    .sort((a, b) => a.number - b.number);
}

export const latestOfEachDevice = (messages) => [
  ...new Map(messages.map((message) => [message.deviceId, message])).values(),
];
