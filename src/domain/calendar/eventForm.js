// The Event Editor's values. Days and clock times are apart, so that switching all-day off brings
// the times back. `memberIds` are those named on the event, without the calendar's owners.
import { LIMITS } from '../../config/limits';
import { unique } from '../../utils/collections';
import {
  DAY_MINUTES,
  dayOf,
  daysBetween,
  instantOf,
  lastDayOf,
  minutesOf,
  shiftDay,
} from '../../utils/days';
import { lengthProblem, lineProblem, tidy } from '../../utils/text';
import { namedMemberIds } from './events';
import { notesWithMembers, splitMarker } from './markers';

const HOUR = 60;
const USUAL_START = 9 * HOUR;
const START_FIELDS = ['allDay', 'startDay', 'startMinutes'];
const END_FIELDS = ['allDay', 'endDay', 'endMinutes'];

/** The wall-clock minutes from a form's start to its end. */
export const lengthOf = (form) =>
  daysBetween(form.startDay, form.endDay) * DAY_MINUTES + form.endMinutes - form.startMinutes;

/** The fields for a start and a length in wall-clock minutes. */
export function spanFields(startDay, startMinutes, length) {
  const days = Math.floor((startMinutes + length) / DAY_MINUTES);
  const endMinutes = startMinutes + length - days * DAY_MINUTES;
  return { startDay, startMinutes, endDay: shiftDay(startDay, days), endMinutes };
}

/** The fields for an event's or a draft's times. */
export function timeFields({ start, end, allDay }) {
  const startDay = dayOf(start);
  if (allDay) {
    const endDay = lastDayOf({ start: +start, end: +end });
    return { allDay, ...spanFields(startDay, USUAL_START, HOUR), endDay };
  }
  return {
    allDay,
    startDay,
    startMinutes: minutesOf(start),
    endDay: dayOf(end),
    endMinutes: minutesOf(end),
  };
}

export const formOf = (event) => ({
  title: event.title,
  notes: event.notes,
  memberIds: event.namedIds,
  calendarId: event.calendarId,
  ...timeFields(event),
});

/** Without `minutes`, it starts at the next full hour today and at 9:00 on another day. */
export function newForm({ day, minutes, memberId }, now) {
  const nextHour = Math.min(23, Math.floor(minutesOf(now) / HOUR) + 1) * HOUR;
  return {
    title: '',
    notes: '',
    memberIds: memberId ? [memberId] : [],
    calendarId: null,
    allDay: false,
    ...spanFields(day, minutes ?? (day === dayOf(now) ? nextHour : USUAL_START), HOUR),
  };
}

/** Moving the start keeps the length. */
export const withStart = (form, { startDay = form.startDay, startMinutes = form.startMinutes }) =>
  spanFields(startDay, startMinutes, lengthOf(form));

/** An event that ends at midnight does not become all-day on the following day too. */
export function withAllDay(form, allDay) {
  const endsAtMidnight = allDay && form.endMinutes === 0 && form.endDay > form.startDay;
  return endsAtMidnight
    ? { allDay, endDay: shiftDay(form.endDay, -1), endMinutes: DAY_MINUTES - 1 }
    : { allDay };
}

export const timesOf = (form) => ({
  allDay: form.allDay,
  start: instantOf(form.startDay, form.allDay ? 0 : form.startMinutes),
  end: form.allDay ? instantOf(shiftDay(form.endDay, 1)) : instantOf(form.endDay, form.endMinutes),
});

/** What an existing entry already holds is left alone, even where a new one would be refused. */
export function formProblems(form, original) {
  const isChanged = (...names) => !original || names.some((name) => form[name] !== original[name]);
  const { start, end } = timesOf(form);
  const endProblem = form.allDay
    ? 'The last day cannot be before the first.'
    : 'The end must be after the start.';
  return {
    title: isChanged('title') ? lineProblem('The title', form.title, LIMITS.title) : undefined,
    end: isChanged(...START_FIELDS, ...END_FIELDS) && end <= start ? endProblem : undefined,
    notes: isChanged('notes') ? lengthProblem('The notes', form.notes, LIMITS.longText) : undefined,
  };
}

/**
 * The members who cannot be taken off: the calendar's owners, and those whom other copies bring.
 * While the calendar only follows the chosen members, those stay free to be unchosen.
 */
export function lockedMemberIds(form, calendarId, event, owners) {
  const ownersOf = (id) => owners.get(id) ?? [];
  const own = ownersOf(calendarId).filter((id) => form.calendarId || !form.memberIds.includes(id));
  const fromCopies = (event?.memberIds ?? []).filter(
    (id) => !event.namedIds.includes(id) && !ownersOf(event.calendarId).includes(id),
  );
  return unique([...own, ...fromCopies]);
}

export const newEntryOf = (form) => ({
  title: tidy(form.title),
  notes: notesWithMembers(form.notes, form.memberIds.length > 0 ? form.memberIds : null),
  ...timesOf(form),
});

/** The ids to store: those chosen, and those that name nobody whom this device knows. */
export const withUnknownIds = (chosenIds, storedIds, aliases) =>
  unique([...chosenIds, ...(storedIds ?? []).filter((id) => !aliases.has(id))]);

/**
 * What to change in an entry, as it is in the store now, for the fields that the user changed.
 * Everything else stays, also what somebody changed elsewhere while the form was open.
 */
export function entryChanges(entry, form, changed, { aliases, tags }) {
  const changes = {};
  if ('title' in changed) changes.title = tidy(form.title);
  if ('calendarId' in changed) changes.calendarId = form.calendarId;
  const [movesStart, movesEnd] = [START_FIELDS, END_FIELDS].map((names) =>
    names.some((name) => name in changed),
  );
  if (movesStart || movesEnd) {
    // The form holds neither seconds nor which of a repeated hour is meant, so the other end is kept.
    const { start, end, allDay } = timesOf(form);
    Object.assign(changes, {
      allDay,
      start: movesStart ? start : entry.start,
      end: movesEnd ? end : entry.end,
    });
  }
  if ('notes' in changed || 'memberIds' in changed) {
    const marker = splitMarker(entry.notes);
    const storedIds = namedMemberIds(entry, marker, tags, true);
    changes.notes = notesWithMembers(
      changed.notes ?? marker.text,
      changed.memberIds ? withUnknownIds(form.memberIds, storedIds, aliases) : storedIds,
    );
  }
  return changes;
}

/** What the editor may do with an event, or with a new one, in a store with these traits. */
export function editingRights(event, traits) {
  if (!event) return { text: true, times: true, calendar: true };
  const isWholeSeries = event.repeats && !traits.editsOneOccurrence;
  return {
    text: event.isWritable,
    times: event.isWritable && !isWholeSeries,
    calendar: event.isWritable && traits.movesEvents && !event.repeats,
    isWholeSeries: event.isWritable && isWholeSeries,
  };
}
