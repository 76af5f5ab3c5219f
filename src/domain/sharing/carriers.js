// What a calendar's carriers hold, and what this device must write to it.
import { groupBy } from '../../utils/collections';
import { dayOf, daysBetween, instantOf, rangeOfDays, shiftDay } from '../../utils/days';
import {
  checksumOf,
  fromPayload,
  partCountOf,
  readNotes,
  toPayload,
  writeNotes,
} from './carrierNotes';
import { addsTo, mergeData } from './merge';
import { bySharedType, readSharedRecord } from './sharedData';

export const MAX_CARRIERS = 20;

/** Phones sync only the weeks around today, so carriers are dated ahead and moved once past. */
const DAYS_AHEAD = 7;
const START_MINUTES = 4 * 60;
const LENGTH_MINUTES = 5;

/** Where to look: around today, and on the day where this device last left its carriers. */
export const carrierRanges = (today, carrierDay) => [
  rangeOfDays(shiftDay(today, -4 * DAYS_AHEAD), 6 * DAYS_AHEAD),
  ...(carrierDay ? [rangeOfDays(shiftDay(carrierDay, -1), 3)] : []),
];

/** The entries that carry this family's data, each with what its notes say. */
export const findCarriers = (entries, familyId) =>
  entries
    .map((entry) => ({ entry, ...readNotes(entry.notes) }))
    .filter((carrier) => carrier.familyId === familyId);

/** A record that is not valid is left out, and does not take the rest with it. */
function readData(payload, familyId) {
  const received = fromPayload(payload);
  return bySharedType((type) =>
    (received[type] ?? [])
      .map((record) => readSharedRecord(type, record))
      .filter((record) => record && (type !== 'family' || record.id === familyId)),
  );
}

function toSet(carriers) {
  const [{ familyId, deviceId, part }] = carriers;
  const texts = new Map(carriers.map((one) => [one.part.number, one.part.text]));
  if (texts.size !== part.count) return [];
  const payload = Array.from({ length: part.count }, (_, index) => texts.get(index + 1)).join('');
  if (checksumOf(payload) !== part.setSum) return [];
  return {
    deviceId,
    payload,
    data: readData(payload, familyId),
    sentAt: Math.max(...carriers.map((one) => one.part.sentAt)),
    day: dayOf(Math.min(...carriers.map((one) => one.entry.start))),
  };
}

/** The sets of which every part has arrived whole: `{ deviceId, payload, data, sentAt, day }`. */
export function completeSets(carriers) {
  const whole = carriers.filter((carrier) => carrier.part);
  return [...groupBy(whole, (one) => `${one.deviceId} ${one.part.setSum}`).values()].flatMap(toSet);
}

/** What a device sends: all but past meals, and without the recipes if they do not fit. */
export function outgoing(shared, today) {
  // A meal's id starts with its date, which a tombstone has nowhere else.
  const current = { ...shared, mealPlan: shared.mealPlan.filter(({ id }) => id >= today) };
  for (const data of [current, { ...current, recipes: [] }]) {
    const payload = toPayload(data);
    if (partCountOf(payload) <= MAX_CARRIERS) {
      return { data, payload, leavesRecipesOut: data !== current };
    }
  }
  return null;
}

/** The payload that this device's carriers should take now, or null to leave them alone. */
export function payloadToWrite({ sending, sets, ownCarriers, deviceId, today }) {
  // An older set may lie outside what another phone syncs, so it cannot be counted on.
  const fresh = sets.filter(({ day }) => daysBetween(day, today) <= DAYS_AHEAD);
  if (addsTo(sending.data, mergeData(...fresh.map((set) => set.data)))) return sending.payload;

  const isMisplaced = ({ entry }) => {
    const daysAhead = daysBetween(today, dayOf(entry.start));
    return daysAhead < 0 || daysAhead > DAYS_AHEAD + 1;
  };
  if (!ownCarriers.some(isMisplaced)) return null;
  return (sets.find((set) => set.deviceId === deviceId) ?? sending).payload;
}

/** The day and the entries of the set that carries a payload. */
export function carrierEntries(payload, { familyId, deviceId, now }) {
  const day = shiftDay(dayOf(now), DAYS_AHEAD);
  const entries = writeNotes(payload, { familyId, deviceId, sentAt: now }).map((notes) => ({
    title: 'Family Command Center sync (please keep)',
    notes,
    start: instantOf(day, START_MINUTES),
    end: instantOf(day, START_MINUTES + LENGTH_MINUTES),
    allDay: false,
  }));
  return { day, entries };
}

/** A calendar that Android hides never returns its events. */
export const canCarry = (calendar) => calendar.isWritable && !calendar.isHidden;
