// Changing "this and following" splits a built-in series into parts, each a record with the `nextId`
// of the one after it. To the family it is still one series, so an edit reaches the later parts too.
import { isSame } from '../../utils/collections';
import { shiftDay } from '../../utils/days';
import { markedMemberIds, notesWithMembers, splitMarker } from './markers';
import { scheduleOf } from './series';
import { changeFrom, endAt, endBefore, exceptionsWhere, withEnd } from './seriesEdits';
import { patternOf } from './storedRules';

/** Days from one 29 February to the next. */
const LONGEST_GAP = 4 * 365 + 1;

/** A record and the later parts of its series, in order. */
export function partsFrom(series, records) {
  const parts = new Set([series]);
  for (const { nextId } of parts) {
    const next = nextId && records.find(({ id }) => id === nextId);
    if (next?.recurrenceRule) parts.add(next);
  }
  return [...parts];
}

function ruleEndingOn(series, day) {
  const endDate = day && new Date(scheduleOf(series).startOn(day)).toISOString();
  return { ...series.recurrenceRule, endDate };
}

/** The first part's rule, lasting until the last part ends. */
const wholeRule = ([series, ...later]) =>
  later.length > 0
    ? ruleEndingOn(series, scheduleOf(later.at(-1)).lastDay())
    : series.recurrenceRule;

/** What an occurrence of the first part tells of the whole series. */
export const fieldsOfWhole = (parts) => ({
  recurrenceRule: wholeRule(parts),
  lastPartId: parts.at(-1).id,
});

/** The records that are left without the occurrence of `day` and all that follow it. */
export function deleteFollowing([series, ...later], day) {
  const start = Date.parse(scheduleOf(series).occurrenceOn(day).startDate);
  return [...endAt(series, day), ...later.flatMap((part) => endBefore(part, start))];
}

/** Notes hold both a text and the members. A part keeps whichever of them was not edited. */
function editedNotes(ownNotes, oldNotes, newNotes) {
  const [own, old, edited] = [ownNotes, oldNotes, newNotes].map((one) => splitMarker(one ?? ''));
  return notesWithMembers(
    (edited.text === old.text ? own : edited).text,
    markedMemberIds(edited.value === old.value ? own : edited),
  );
}

const detailsOf = ({ title, notes, location, calendarId }) => ({
  title,
  notes,
  location,
  calendarId,
});

/** Splits a series where a former part began, so that the part's details still hold from there. */
function splitAtPart(series, part) {
  if (!series.recurrenceRule || isSame(detailsOf(series), detailsOf(part))) return [series];
  const { firstDay, namedDays, occurrenceOn } = scheduleOf({ ...series, exceptions: {} });
  const from = scheduleOf(part).firstDay;
  const day = namedDays(from, shiftDay(from, LONGEST_GAP)).find((one) => one > firstDay);
  if (!day) return [series];
  const { startDate, endDate } = occurrenceOn(day);
  return [
    {
      ...series,
      nextId: part.id,
      recurrenceRule: ruleEndingOn(series, shiftDay(day, -1)),
      exceptions: exceptionsWhere(series, (other) => other < day),
    },
    {
      ...series,
      ...detailsOf(part),
      id: part.id,
      startDate,
      endDate,
      exceptions: exceptionsWhere(series, (other) => other >= day),
    },
  ];
}

/** New days or times replace those of the later parts, which keep their details. */
function reschedule(parts, day, fields, newId) {
  const [series, ...later] = parts;
  const whole = {
    ...series,
    nextId: undefined,
    recurrenceRule: wholeRule(parts),
    exceptions: Object.assign({}, ...parts.map((part) => part.exceptions)),
  };
  const records = changeFrom(whole, day, fields, newId);
  for (const part of later) records.push(...splitAtPart(records.pop(), part));
  return records;
}

function keepsSchedule(series, day, fields) {
  const { rule, occurrenceOn } = scheduleOf(series);
  const occurrence = occurrenceOn(day);
  const changed = { ...occurrence, ...fields };
  return (
    ['startDate', 'endDate', 'allDay'].every((name) => changed[name] === occurrence[name]) &&
    isSame(changed.recurrenceRule && patternOf(changed.recurrenceRule, day), rule)
  );
}

/** The records after a change to the occurrence of `day` and all that follow it. */
export function changeFollowing([series, ...laterParts], day, fields, newId) {
  const { startDate, endDate, allDay, recurrenceRule, timeZone, ...details } = fields;
  const later = laterParts.map((part) => ({
    ...part,
    ...details,
    ...('notes' in details && { notes: editedNotes(part.notes, series.notes, details.notes) }),
  }));
  if (!keepsSchedule(series, day, fields))
    return reschedule([series, ...later], day, fields, newId);

  const hasDetails = Object.keys(details).length > 0;
  const parts = [...(hasDetails ? changeFrom(series, day, details, newId) : [series]), ...later];
  if (!recurrenceRule) return parts;
  const end = recurrenceRule.endDate;
  const begun = parts.filter((part) => !end || Date.parse(part.startDate) <= Date.parse(end));
  return [...begun.slice(0, -1), withEnd(begun.at(-1), day, end)];
}
