// A shared record knows when each of its parts was last written. A part is one field, or several
// that only make sense together. `updatedAt` is the latest of those times. Where they differ,
// `stamps` lists them: `all` for when the record was written whole, then each part written since.
import { unique } from '../../utils/collections';

export const ALL = 'all';
const DELETION = 'deletion';

/** A part without fields: when the record was put back. Like an edit, it undoes earlier deletions. */
export const RETURN = 'return';

const PART_OF_FIELD = new Map([
  ['ownerId', 'place'],
  ['section', 'place'],
  ['sortIndex', 'place'],
  ['deleted', DELETION],
  ['mergedInto', DELETION],
  ['lastName', DELETION],
]);

/** A move or a star is no edit of a record's content, so it never outweighs a deletion. */
const NOT_CONTENT = ['place', 'favorite', DELETION];

const BOOKKEEPING = ['id', 'updatedAt', 'stamps'];

/** A meal is one part: one device's recipe with another's text would be nobody's meal. */
export const partOf = (type, field) =>
  PART_OF_FIELD.get(field) ?? (type === 'mealPlan' ? ALL : field);

const dataFieldsOf = (record) => Object.keys(record).filter((name) => !BOOKKEEPING.includes(name));

/** A Map from parts to epoch milliseconds. Stamps that do not fit their record are ignored. */
export function timesOf({ stamps = {}, updatedAt, deleted }) {
  const times = new Map(Object.entries(stamps).map(([part, at]) => [part, Date.parse(at)]));
  const latest = Date.parse(updatedAt);
  const main = deleted ? DELETION : ALL;
  const fit = times.has(main) && Math.max(...times.values()) === latest;
  return fit ? times : new Map([[main, latest]]);
}

/** The parts that a record has a field or a stamp for. A field that was removed keeps its stamp. */
export const partsOf = (type, record) =>
  unique([...timesOf(record).keys(), ...dataFieldsOf(record).map((name) => partOf(type, name))]);

/** `{ part, time, fields }`. The time is -Infinity where the record says nothing of that part. */
export function readPart(type, record, part) {
  const times = timesOf(record);
  const names = dataFieldsOf(record).filter((name) => partOf(type, name) === part);
  return {
    part,
    time: times.get(part === DELETION || times.has(part) ? part : ALL) ?? -Infinity,
    fields: Object.fromEntries(names.map((name) => [name, record[name]])),
  };
}

/** Epoch milliseconds as they are stored. */
export const toStamp = (time) => new Date(time).toISOString();

/** The record with these times as its stamps, in the one form that equal times always take. */
export function withTimes({ stamps: replaced, ...record }, times) {
  const listed = [...times].filter(
    ([part, time]) => part === ALL || part === DELETION || time !== times.get(ALL),
  );
  const updatedAt = toStamp(Math.max(...times.values()));
  if (listed.length === 1) return { ...record, updatedAt };
  const stamps = Object.fromEntries(listed.map(([part, time]) => [part, toStamp(time)]));
  return { ...record, updatedAt, stamps };
}

export const withReturnAt = (type, record, time) =>
  withTimes(record, new Map([...timesOf(record), [partOf(type, RETURN), time]]));

/** Builds a record from `{ part, time, fields }`. A later edit of its content undoes a deletion. */
export function fromParts(id, parts) {
  const deletion = parts.find(({ part }) => part === DELETION);
  const isUndone = parts.some(
    ({ part, time }) => !NOT_CONTENT.includes(part) && time > deletion?.time,
  );
  const standing = parts.filter((one) => one.time > -Infinity && !(isUndone && one === deletion));
  return withTimes(
    standing.reduce((record, { fields }) => ({ ...record, ...fields }), { id }),
    new Map(standing.map(({ part, time }) => [part, time])),
  );
}

/** A deleted record without what was written before its deletion. */
export function withoutDeletedContent(type, record) {
  if (!record.deleted || !record.stamps) return record;
  const parts = partsOf(type, record).map((part) => readPart(type, record, part));
  const deletedAt = readPart(type, record, DELETION).time;
  return fromParts(
    record.id,
    parts.filter(({ part, time }) => part === DELETION || time > deletedAt),
  );
}
