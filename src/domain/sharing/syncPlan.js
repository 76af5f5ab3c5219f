// What a device keeps in the calendar: its digest, and the records that another device lacks and
// nobody else carries. That follows from the calendar alone, so whatever is lost is sent again.
import { groupBy, unique, without } from '../../utils/collections';
import { partCountOf } from './carrierNotes';
import { isDormant, isRecent, isWellDated } from './carriers';
import { differsFromAll, digestOf, lackedBy } from './syncDigest';
import { latestOfEachDevice, writeMessage } from './syncMessages';

/** About ten carriers. Calendar services throttle quick writes, so the rest waits its turn. */
const MESSAGE_CHARACTERS = 40_000;

/** A device with this many carriers is told what has arrived, so that it can remove them. */
const MANY_CARRIERS = 5;

/** About four carriers. More is not kept in the calendar for a device that may be gone for good. */
const DORMANT_CHARACTERS = 14_000;

const idsOf = (versions) => new Set(versions.map(({ id }) => id));
const idsIn = (messages) => idsOf(messages.flatMap((message) => message.versions));
const carriesAny = (message, ids) => message.versions.some(({ id }) => ids.has(id));

/** This device's messages, less those that are misdated or still tell of something deleted. */
function validMessages(own, versions, today) {
  const deleted = new Set(versions.filter(({ record }) => record.deleted).map(({ key }) => key));
  const isDeletedSince = ({ key, record }) => !record.deleted && deleted.has(key);
  return own.filter((one) => isWellDated(one, today) && !one.versions.some(isDeletedSince));
}

/** All that a dormant device lacks, or if that is much, what it lacked when it was last open. */
function keptForDormant({ digest, sentAt }, versions) {
  const lacked = lackedBy(digest, versions);
  const characters = lacked.reduce((sum, { size }) => sum + size, 0);
  return characters <= DORMANT_CHARACTERS ? lacked : lacked.filter(({ time }) => time <= sentAt);
}

/** What this device must carry. Of two that carry the same, the one with the lower id keeps it. */
function owedVersions({ versions, others, dormant, carried, deviceId }) {
  const lacked = [
    ...latestOfEachDevice(others).flatMap(({ digest }) => lackedBy(digest, versions)),
    ...dormant.flatMap((message) => keptForDormant(message, versions)),
  ];
  const byOthers = idsIn(others);
  const byLowerIds = idsIn(others.filter((message) => message.deviceId < deviceId));
  return unique(lacked).filter(({ id }) => !(carried.has(id) ? byLowerIds : byOthers).has(id));
}

/** Merely hearing an edit is no reason to write: that would make one write a device of each edit. */
function needsNewDigest(latest, others, versions) {
  const digests = [latest, ...latestOfEachDevice(others)].map(({ digest }) => digest);
  if (differsFromAll(digests, versions)) return true;
  const arrived = idsOf(lackedBy(latest.digest, versions));
  return [...groupBy(others, (message) => message.deviceId).values()].some(
    (messages) =>
      messages.flatMap(({ carriers }) => carriers).length >= MANY_CARRIERS &&
      messages.some((message) => carriesAny(message, arrived)),
  );
}

function newestThatFit(versions) {
  const batch = [];
  let characters = 0;
  for (const version of [...versions].sort((a, b) => b.time - a.time)) {
    if (characters >= MESSAGE_CHARACTERS) break;
    batch.push(version);
    characters += version.size;
  }
  return batch;
}

/**
 * Takes the `versions` that a device holds and the `messages` in its calendar. Gives those of its
 * own messages that are `kept`, and the `payload` of a new one, or null if none is needed.
 */
export function planMessages({ versions, messages, deviceId, today }) {
  const own = messages.filter((one) => one.deviceId === deviceId);
  const others = messages.filter((one) => one.deviceId !== deviceId && isRecent(one, today));
  const dormant = latestOfEachDevice(messages).filter(
    (one) => one.deviceId !== deviceId && isDormant(one, today),
  );
  const valid = validMessages(own, versions, today);
  const carried = idsIn(valid);
  const owed = owedVersions({ versions, others, dormant, carried, deviceId });
  const owedIds = idsOf(owed);

  const latest = own.at(-1);
  const kept = valid.filter(
    (one) => carriesAny(one, owedIds) || (one === latest && one.carriers.length === 1),
  );
  const unsent = newestThatFit(owed.filter(({ id }) => !carried.has(id)));
  const digest = digestOf(versions, today);
  if (!kept.includes(latest)) return { kept, payload: writeMessage(digest, unsent) };
  if (unsent.length === 0 && !needsNewDigest(latest, others, versions)) {
    return { kept, payload: null };
  }

  // The new message replaces the latest where it has room for what that one still carries.
  const stillOwed = latest.versions.filter(({ id }) => owedIds.has(id));
  const alone = writeMessage(digest, unsent);
  const joined = writeMessage(digest, [...unsent, ...stillOwed]);
  return partCountOf(joined) === partCountOf(alone)
    ? { kept: without(kept, latest), payload: joined }
    : { kept, payload: alone };
}
