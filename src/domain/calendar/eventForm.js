// The Event Editor's values, and what saving them changes in an entry. `memberIds` are those named
// on the event, without the calendar's owners.
import { LIMITS } from '../../config/limits';
import { isSame, unique, without } from '../../utils/collections';
import { lengthProblem, lineProblem, tidy } from '../../utils/text';
import { knownMemberIds, namedMemberIds } from './events';
import {
  END_FIELDS,
  newTimeFields,
  START_FIELDS,
  TIME_FIELDS,
  timeFields,
  timesOf,
  withAllDay,
  withEndTime,
  withStart,
} from './eventTimes';
import { handOver } from './handOver';
import { escapeNotes } from './htmlNotes';
import { notesWithMembers, splitMarker } from './markers';
import { ruleAfterMove } from './recurrence';
import { onFirstDay, ruleProblem, ruleStartingOn } from './repeatForm';

const FIELDS = unique([
  'title',
  ...TIME_FIELDS,
  'rule',
  'memberIds',
  'location',
  'calendarId',
  'notes',
]);

export const formOf = (event) => ({
  title: event.title,
  location: event.location,
  notes: event.notes,
  memberIds: event.namedIds,
  calendarId: event.calendarId,
  rule: event.rule,
  ...timeFields(event),
});

/** A `slot` is a `day`, with the `minutes` and the `memberId` if the user tapped one in the Week. */
export const newForm = (slot, now) => ({
  title: '',
  location: '',
  notes: '',
  memberIds: slot.memberId ? [slot.memberId] : [],
  calendarId: null,
  rule: null,
  ...newTimeFields(slot, now),
});

/** A saved series' rule, as it would be if this occurrence and the following moved to `day`. */
const savedRuleOn = ({ rule, startDay }, day) =>
  rule && day !== startDay ? ruleAfterMove(rule, startDay, day) : rule;

/**
 * The names of the fields that the user changed; without an `original`, all of them. A rule that
 * only followed the start does not count, so that one occurrence can still move alone.
 */
export function editedFields(form, original) {
  if (!original) return FIELDS;
  const unedited = { ...original, rule: savedRuleOn(original, form.startDay) };
  return FIELDS.filter((name) => !isSame(unedited[name], form[name]));
}

export const includesAny = (edited, names) => names.some((name) => edited.includes(name));

function withStartDay(form, startDay, original) {
  const rule = editedFields(form, original).includes('rule')
    ? ruleStartingOn(form, startDay)
    : savedRuleOn(original, startDay);
  return { ...withStart(form, { startDay }), rule };
}

/** The form after the user set one `field`, with what follows from that for the others. */
export function withField(form, field, original) {
  if ('allDay' in field) return withAllDay(form, field.allDay);
  if ('startDay' in field) return withStartDay(form, field.startDay, original);
  if ('startMinutes' in field) return withStart(form, field);
  if ('endDay' in field) return { ...form, ...field, isEndDaySet: true };
  if ('endMinutes' in field) return withEndTime(form, field.endMinutes);
  return { ...form, ...field };
}

/** The edit that gives an event another `start` and `end`, or makes a `handOver`, or both. */
export function rearrangingEdit(event, { start, end, handOver: between }, owners) {
  const original = formOf(event);
  const times = start === undefined ? original : timeFields({ start, end, allDay: event.allDay });
  const isHandedOver = between && handOver(event, between, owners).isChanged;
  const form = {
    ...original,
    ...times,
    rule: savedRuleOn(original, times.startDay),
    memberIds: isHandedOver
      ? [...without(original.memberIds, between.from), between.to]
      : original.memberIds,
  };
  return { form, original };
}

export const titleProblem = (title) => lineProblem('The title', title, LIMITS.title);

/** What an existing entry already holds is left alone, even where a new one would be refused. */
export function formProblems(form, original) {
  const edited = editedFields(form, original);
  const ifEdited = (names, problem) => (includesAny(edited, names) ? problem : undefined);
  const { start, end } = timesOf(form);
  const endProblem = form.allDay
    ? 'The last day cannot be before the first.'
    : 'The end must be after the start.';
  return {
    title: ifEdited(['title'], titleProblem(form.title)),
    end: ifEdited(TIME_FIELDS, end <= start ? endProblem : undefined),
    rule: ifEdited(['rule'], ruleProblem(form)),
    location: ifEdited(['location'], lengthProblem('The location', form.location, LIMITS.title)),
    notes: ifEdited(['notes'], lengthProblem('The notes', form.notes, LIMITS.longText)),
  };
}

/**
 * The members who cannot be taken off, because one of `calendarIds` is theirs. While the calendar
 * only follows the chosen members, those stay free to be unchosen.
 */
export const lockedMemberIds = (form, calendarIds, owners) =>
  unique(calendarIds.flatMap((id) => owners.get(id) ?? [])).filter(
    (id) => form.calendarId || !form.memberIds.includes(id),
  );

export const newEntryOf = (form) => ({
  title: tidy(form.title),
  location: tidy(form.location),
  notes: notesWithMembers(
    escapeNotes(form.notes),
    form.memberIds.length > 0 ? form.memberIds : null,
  ),
  rule: form.rule,
  ...timesOf(onFirstDay(form)),
});

/**
 * The stored ids with the members whom the user added, and without those whom they took off. Ids
 * that name nobody whom this device knows stay.
 */
export function changedMemberIds(storedIds, { form, original }, aliases) {
  const added = form.memberIds.filter((id) => !original.memberIds.includes(id));
  const removed = original.memberIds.filter((id) => !form.memberIds.includes(id));
  return unique([
    ...added,
    ...(storedIds ?? []).filter((id) => !removed.includes(aliases.get(id))),
  ]);
}

/** The ids that a writable entry names, or null if it never named any. */
export const storedMemberIds = (entry, tags) =>
  namedMemberIds(entry, splitMarker(entry.notes), tags.get(entry.id), true);

/** Whether an entry, as it is in the store now, still has the times and members of a shown `copy`. */
export const isAsShown = (entry, copy, { aliases, tags }) =>
  ['start', 'end', 'allDay'].every((name) => entry[name] === copy[name]) &&
  isSame(knownMemberIds(storedMemberIds(entry, tags), aliases), copy.namedIds);

/**
 * What to change in an entry, as it is in the store now, for an `edit`: a `form` and the `original`
 * that it began as. Everything else stays, also what somebody changed elsewhere meanwhile.
 */
export function entryChanges(entry, edit, { aliases, tags }) {
  const hasNewRule = editedFields(edit.form, edit.original).includes('rule');
  const form = hasNewRule ? onFirstDay(edit.form) : edit.form;
  const edited = editedFields(form, edit.original);
  const changes = {};
  if (edited.includes('title')) changes.title = tidy(form.title);
  if (edited.includes('location')) changes.location = tidy(form.location);
  if (edited.includes('calendarId')) changes.calendarId = form.calendarId;
  if (hasNewRule) changes.rule = form.rule;
  if (includesAny(edited, TIME_FIELDS)) {
    // The form has no seconds and cannot tell apart the hour that a clock change repeats, so an end
    // that the user left alone is taken from the entry.
    const { start, end, allDay } = timesOf(form);
    changes.allDay = allDay;
    changes.start = includesAny(edited, START_FIELDS) ? start : entry.start;
    changes.end = includesAny(edited, END_FIELDS) ? end : entry.end;
  }
  if (includesAny(edited, ['notes', 'memberIds'])) {
    const storedIds = storedMemberIds(entry, tags);
    changes.notes = notesWithMembers(
      edited.includes('notes') ? escapeNotes(form.notes) : splitMarker(entry.notes).text,
      edited.includes('memberIds') ? changedMemberIds(storedIds, edit, aliases) : storedIds,
    );
  }
  return changes;
}
