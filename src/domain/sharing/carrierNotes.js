// A carrier is a calendar event whose notes hold one part of a device's message:
//
//   [sync: <version> <family id> <device id>]
//   <a sentence for people>
//   {<message number>.<part>.<parts>.<sent at>.<base64url>.<checksum of all that>}
//
// The marker comes first, so that a carrier that was cut short is still recognised.
import { splitMarker } from '../calendar/markers';

export const CARRIER_VERSION = 2;

/** With its header a part stays under 6,000 characters; Google cuts notes at about 8,192. */
const PART_LENGTH = 5700;

const EXPLANATION = 'Keeps Family Command Center in step between your devices. Please leave it be.';

const BODY = /\{((\d+)\.(\d+)\.(\d+)\.(\d+)\.([\w-]+))\.(\d+)\}/;
const MARKUP = /<[^<>]*>|&#?\w+;|[\s\u00ad\u200b]/g;

const { imul } = Math;
const { fromCharCode } = String;

/** FNV-1a. It finds accidents, not forgeries: whoever can write to the calendar is family. */
export function checksumOf(text) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

/** JSON in characters that no calendar service rewrites. */
export function toPayload(data) {
  const bytes = new TextEncoder().encode(JSON.stringify(data));
  const binary = Array.from(bytes, (byte) => fromCharCode(byte)).join('');
  return btoa(binary).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function fromPayload(payload) {
  const base64 = payload.replaceAll('-', '+').replaceAll('_', '/');
  const binary = atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
  const bytes = new Uint8Array(binary.length).map((_, at) => binary.charCodeAt(at));
  return JSON.parse(new TextDecoder().decode(bytes));
}

export const partCountOf = (payload) => Math.ceil(payload.length / PART_LENGTH);

/** The notes of each carrier of a message. `sentAt` is in epoch milliseconds. */
export function writeNotes(payload, { familyId, deviceId, number, sentAt }) {
  const marker = `[sync: ${CARRIER_VERSION} ${familyId} ${deviceId}]`;
  const count = partCountOf(payload);
  return Array.from({ length: count }, (_, index) => {
    const text = payload.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
    const body = [number, index + 1, count, sentAt, text].join('.');
    return `${marker}\n${EXPLANATION}\n{${body}.${checksumOf(body)}}`;
  });
}

function readBody(notes) {
  const [, body, ...fields] = notes.replace(MARKUP, '').match(BODY) ?? [];
  const [number, part, parts, sentAt] = fields.slice(0, 4).map(Number);
  const [text, checksum] = fields.slice(4);
  return body && checksumOf(body) === Number(checksum)
    ? { number, part, parts, sentAt, text }
    : null;
}

/** Whose carrier these notes are, with its `body` if that can be read. Null for other notes. */
export function readNotes(notes) {
  const { name, value } = splitMarker(notes);
  if (name !== 'sync') return null;
  const [digits, familyId, deviceId] = value.split(/\s+/);
  const version = Number(digits);
  return {
    version,
    familyId,
    deviceId,
    body: version === CARRIER_VERSION ? readBody(notes) : null,
  };
}
