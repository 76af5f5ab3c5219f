// Edits of a built-in series at the occurrence of one `day`. They take the records of its parts from
// that one on (see series.js), and give the records that take their place.
import { isSame, unique } from '../../utils/collections';
import { dayOf, daysBetween, shiftDay } from '../../utils/days';
import { deviceZone } from '../../utils/zones';
import { ALL_DAY_ENCODINGS } from './allDay';
import { markedMemberIds, notesWithMembers, splitMarker } from './markers';
import { isRuleDay, ruleDays } from './recurrence';
import {
  clockOf,
  daysAhead,
  lastDayBefore,
  occurrenceOn,
  timesOfEvent,
  toPart,
  toRecord,
  untilOnDevice,
  usualTimes,
  withDaysShifted,
} from './series';
import { readPattern, readUntil } from './storedRules';

const TIMES = ['startDate', 'endDate', 'allDay'];

/** Days from one 29 February to the next, within which every rule repeats. */
const LONGEST_GAP = 4 * 365 + 1;

/** Null, a missing field and an empty text are the same. */
const differ = (a, b) => (a || '') !== (b || '');

const startOn = (part, day) => Date.parse(occurrenceOn(part, day).startDate);
const withUntil = (part, until) => ({ ...part, rule: { ...part.rule, until } });
const endless = (rule) => ({ ...rule, until: null });
const isEmpty = ({ firstDay, rule, exceptions }) =>
  rule.until !== null && rule.until < firstDay && !Object.values(exceptions).some(Boolean);

/** `change` gives a day's new exception, or undefined to drop it. */
function mapExceptions(part, change) {
  const entries = Object.entries(part.exceptions).map(([day, fields]) => [
    day,
    change(day, fields),
  ]);
  const exceptions = Object.fromEntries(entries.filter(([, fields]) => fields !== undefined));
  return { ...part, exceptions };
}

function toRecords(parts) {
  const kept = parts.filter((part) => !isEmpty(part));
  return kept.map((part, at) =>
    toRecord({ ...part, record: { ...part.record, nextId: kept[at + 1]?.record.id } }),
  );
}

/** Changes one occurrence, or skips it if `fields` is null. Only what differs is an exception. */
export function changeOne(record, day, fields) {
  const { exceptions: { [day]: former, ...exceptions } = {}, ...series } = record;
  const usual = occurrenceOn(toPart(series), day);
  const changed = { ...usual, ...former, ...fields };
  const differs = (name) => differ(changed[name], usual[name]);
  const own = Object.keys({ ...former, ...fields })
    .filter((name) => (TIMES.includes(name) ? TIMES.some(differs) : differs(name)))
    .map((name) => [name, changed[name] ?? null]);
  if (!fields || own.length > 0) exceptions[day] = fields && Object.fromEntries(own);
  return [Object.keys(exceptions).length > 0 ? { ...series, exceptions } : series];
}

/** A part without the occurrences that start at `instant` or later. Days before `fromDay` stay. */
function cutOff(part, instant, fromDay = '') {
  const lastStaying = [lastDayBefore(part, instant), fromDay && shiftDay(fromDay, -1)].sort()[1];
  const until = part.rule.until && part.rule.until < lastStaying ? part.rule.until : lastStaying;
  return mapExceptions(withUntil(part, until), (day, fields) => {
    if (fields && (day < fromDay || startOn(part, day) < instant)) return fields;
    return day <= until ? null : undefined;
  });
}

/** Removes the occurrence of `day` and all that follow it. */
export function deleteFollowing(records, day) {
  const [first, ...later] = records.map(toPart);
  const instant = startOn(first, day);
  return toRecords([cutOff(first, instant, day), ...later.map((part) => cutOff(part, instant))]);
}

/** The part up to `day`, and the part from it on. A date that was moved before it goes first. */
function splitAt(part, day, newId) {
  const instant = startOn(part, day);
  const before = cutOff(part, instant, day);
  const record = isEmpty(before) ? part.record : { ...part.record, id: newId };
  const rest = mapExceptions({ ...part, record, firstDay: day }, (other, fields) => {
    if (other <= day) return undefined;
    return other in before.exceptions ? null : fields;
  });
  return [before, rest];
}

/**
 * The first day and the wall-clock times that `fields` give a part. On the night of a clock change
 * an occurrence shows other times than its series has, and those must not become the series'.
 */
function editedTimes(part, fields) {
  if (!fields.startDate) return {};
  const { allDay } = fields;
  const { start, end } = timesOfEvent(fields);
  const timeZone = part.allDay && !allDay ? deviceZone() : part.timeZone;
  const clock = clockOf({ allDay, timeZone });
  const firstDay = allDay ? ALL_DAY_ENCODINGS.utc.dayOf(start) : dayOf(start);
  const midnight = Date.parse(firstDay);
  const asMeant = (instant, ...meant) =>
    meant.find((wall) => clock.toInstant(wall) === instant) ?? clock.toWall(instant);
  const wallLength = (times) => clock.toWall(times.end) - clock.toWall(times.start);

  const usualStart = midnight + part.timeOfDay;
  const wallStart = asMeant(start, usualStart);
  const keepsLength =
    allDay === part.allDay &&
    wallLength({ start, end }) === wallLength(usualTimes(part, part.firstDay));
  const length = keepsLength
    ? part.length
    : asMeant(end, usualStart + part.length, wallStart + part.length) - wallStart;
  return { allDay, timeZone, clock, firstDay, timeOfDay: wallStart - midnight, length };
}

/** Notes hold a text and the members. Members are added and removed; `text` picks the text. */
function mergeNotes(notes, pickText) {
  if (!differ(notes.own, notes.former)) return notes.edited;
  const [own, former, edited] = [notes.own, notes.former, notes.edited].map((one) => {
    const marker = splitMarker(one ?? '');
    return { text: marker.text, ids: markedMemberIds(marker) };
  });
  const isNamed = ({ ids }, id) => Boolean(ids?.includes(id));
  const ids = unique([
    ...(own.ids ?? []).filter((id) => isNamed(edited, id) || !isNamed(former, id)),
    ...(edited.ids ?? []).filter((id) => !isNamed(former, id)),
  ]);
  const text = pickText(own.text, former.text, edited.text);
  return notesWithMembers(text, own.ids || ids.length > 0 ? ids : null);
}

const editedText = (own, former, edited) => (edited === former ? own : edited);
const ownText = (own, former, edited) => (own === former ? edited : own);

/** A part with the edit's title, place, notes or calendar. One date keeps what it has of its own. */
function withDetails(part, details, formerNotes) {
  const record = { ...part.record, ...details };
  if (!('notes' in details)) return { ...part, record };
  const edit = { former: formerNotes, edited: details.notes };
  record.notes = mergeNotes({ ...edit, own: part.record.notes }, editedText);
  const ofPart = { former: part.record.notes, edited: record.notes };
  return mapExceptions({ ...part, record }, (day, fields) =>
    fields && 'notes' in fields
      ? { ...fields, notes: mergeNotes({ ...ofPart, own: fields.notes }, ownText) }
      : fields,
  );
}

const startOf = ({ allDay, timeZone, clock, timeOfDay }) => ({
  allDay,
  timeZone,
  clock,
  timeOfDay,
});

/** A part with the edit's start or length, whichever of them changed. */
function withTimes(part, former, edited) {
  const start = isSame(startOf(former), startOf(edited)) ? startOf(part) : startOf(edited);
  const needsLength = edited.length !== former.length || start.allDay !== part.allDay;
  const takesLength = needsLength && start.allDay === edited.allDay;
  return { ...part, ...start, length: takesLength ? edited.length : part.length };
}

/** What a part can have of its own, and lose to an edit. Members are merged, so never lost. */
const valuesOf = (part) => [
  ...['title', 'location', 'calendarId'].map((name) => part.record[name] || ''),
  splitMarker(part.record.notes ?? '').text,
  startOf(part),
  part.length,
];

const losesOwnValue = (part, changed, former) =>
  valuesOf(part).some(
    (own, at) => !isSame(own, valuesOf(former)[at]) && !isSame(own, valuesOf(changed)[at]),
  );

/** The days of a part's pattern from `day` on, as if it had no end. */
const daysFrom = ({ rule, firstDay }, day) =>
  ruleDays(endless(rule), firstDay, day, shiftDay(day, LONGEST_GAP));

const hasDay = ({ rule, firstDay }, day) => isRuleDay(endless(rule), firstDay, day);

const paceOf = ({ frequency, interval, weekdays }) => [frequency, interval, weekdays?.length];

/**
 * Gives a function from a former day to the day that takes its exception: itself, or the one that
 * it was moved to, or none. Once Thursdays are given up, a skipped Thursday must not cost a Monday.
 */
function dayMapping(former, edited) {
  const lost = daysFrom(former, former.firstDay).find((day) => !hasDay(edited, day));
  const gained = daysFrom(edited, edited.firstDay).find((day) => !hasDay(former, day));
  const isMove = isSame(paceOf(former.rule), paceOf(edited.rule));
  const shift = isMove && lost && gained ? daysBetween(lost, gained) : 0;
  const isPostponed = isSame(endless(former.rule), endless(edited.rule));
  return (day) => {
    if (isPostponed && day === edited.firstDay) return undefined;
    if (hasDay(edited, day)) return day;
    const moved = shiftDay(day, shift);
    return hasDay(edited, moved) && !hasDay(former, moved) ? moved : undefined;
  };
}

const changeOf = (part, day) => {
  const occurrence = occurrenceOn(part, day);
  const { dayOf: readDay } = ALL_DAY_ENCODINGS[occurrence.allDay ? 'utc' : 'local'];
  return { day: readDay(Date.parse(occurrence.startDate)), andFollowing: false };
};
const changeFrom = (part) => ({ day: part.firstDay, andFollowing: true });

/** The parts on the edit's days. Each still begins where it did, or at the next of those days. */
function withDays(parts, former, edited, replaced) {
  const toNewDay = dayMapping(former, edited);
  const firstDays = parts.map(({ firstDay }, at) => {
    if (at === 0) return edited.firstDay;
    const from = [toNewDay(firstDay) ?? firstDay, shiftDay(edited.firstDay, 1)].sort()[1];
    return daysFrom(edited, from)[0];
  });

  const exceptions = {};
  parts.forEach((part, at) => {
    const since = at > 0 && shiftDay(parts[at - 1].rule.until, 1);
    const hadOwnDays =
      since &&
      [former, edited].every((one) => !isSame(daysFrom(part, since), daysFrom(one, since)));
    if (hadOwnDays || firstDays[at] >= firstDays[at + 1]) replaced.push(changeFrom(part));
    for (const [day, fields] of Object.entries(part.exceptions)) {
      const newDay = toNewDay(day);
      if (newDay && !exceptions[newDay]) exceptions[newDay] = fields;
      else if (fields) replaced.push(changeOf(part, day));
    }
  });

  return parts.map((part, at) => {
    const [firstDay, next] = firstDays.slice(at);
    const rule = { ...edited.rule, until: next ? shiftDay(next, -1) : null };
    return mapExceptions({ ...part, firstDay, rule, exceptions }, (day, fields) =>
      day >= firstDay && (!next || day < next) ? fields : undefined,
    );
  });
}

/** The parts of a series that ends on `until`, or never. */
function withEnd(parts, until, replaced) {
  const isAfterEnd = (day) => until !== null && day > until;
  const begun = parts.filter((part, at) => at === 0 || !isAfterEnd(part.firstDay));
  replaced.push(...parts.filter((part) => !begun.includes(part)).map(changeFrom));
  const last = begun.pop();
  const ended = mapExceptions(withUntil(last, until), (day, fields) => {
    if (!isAfterEnd(day) || (fields && !isAfterEnd(changeOf(last, day).day))) return fields;
    if (fields) replaced.push(changeOf(last, day));
    return undefined;
  });
  return [...begun, ended];
}

/** Makes the occurrence of `day` a single event, with which the series ends. */
function stopRepeating(records, day, fields, newId) {
  const [first, ...later] = records.map(toPart);
  const [before, rest] = splitAt(first, day, newId);
  const { seriesDay, originalStartDate, isDetached, ...single } = occurrenceOn(rest, day);
  const changedDays = Object.keys(rest.exceptions).filter((other) => rest.exceptions[other]);
  return {
    records: [...toRecords([before]), { ...single, ...fields }],
    replaced: [
      ...changedDays.map((other) => changeOf(rest, other)),
      ...later.map((part) => changeFrom(withDaysShifted(part, daysAhead(part, day)))),
    ],
  };
}

/**
 * Changes the occurrence of `day` and all that follow it, in just the respects in which `fields`
 * differ from it. If dates come before, it takes `newId`. Gives the `records`, and the later changes
 * that were `replaced`, each as `{ day, andFollowing }`.
 */
export function changeFollowing(records, day, fields, newId) {
  const { startDate, endDate, allDay, recurrenceRule, timeZone, ...details } = fields;
  if (recurrenceRule === null) return stopRepeating(records, day, fields, newId);

  // The fields name days as the device does, which in a far zone are not the series' own.
  const onDevice = (part) => withDaysShifted(part, daysAhead(part, day));
  const [first, ...later] = records.map(toPart);
  const [before, rest] = splitAt(first, day, newId);
  const formerParts = [rest, ...later].map(onDevice);
  const [former] = formerParts;
  const edited = { ...former, ...editedTimes(former, fields) };
  if (recurrenceRule) edited.rule = readPattern(recurrenceRule, edited.firstDay);

  const replaced = [];
  let parts = formerParts.map((part) => {
    const changed = withTimes(withDetails(part, details, former.record.notes), former, edited);
    if (losesOwnValue(part, changed, former)) replaced.push(changeFrom(part));
    return changed;
  });
  const hasNewDays =
    edited.firstDay !== former.firstDay || !isSame(endless(edited.rule), endless(former.rule));
  const needsSplit = hasNewDays || !isSame(parts[0], former);
  if (!needsSplit) parts[0] = onDevice(first);
  if (hasNewDays) parts = withDays(parts, former, edited, replaced);

  const { start, end } = usualTimes(edited, edited.firstDay);
  const formerUntil = untilOnDevice(later.at(-1) ?? first);
  const until = recurrenceRule
    ? readUntil(recurrenceRule, { start, allDay: edited.allDay }, ALL_DAY_ENCODINGS.utc)
    : formerUntil;
  if (hasNewDays || until !== formerUntil) parts = withEnd(parts, until, replaced);
  // Around a clock change, this date can need times that the wall clock cannot give it.
  if (startDate && !isSame(timesOfEvent(fields), { start, end })) {
    const own = { [edited.firstDay]: { startDate, endDate, allDay } };
    parts[0] = { ...parts[0], exceptions: { ...parts[0].exceptions, ...own } };
  }
  return { records: toRecords(needsSplit ? [before, ...parts] : parts), replaced };
}
