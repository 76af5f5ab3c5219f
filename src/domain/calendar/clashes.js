// What an event would conflict with, looked up while it is still in the editor.
import { dayOf, instantOf, lastDayOf, rangeOfDays } from '../../utils/days';
import { overlaps } from '../../utils/intervals';
import { clashesOf } from './conflicts';
import { copiesOf } from './copies';
import { changeTest } from './eventForm';
import { TIME_FIELDS } from './eventTimes';

const MOST_DAYS_CHECKED = 367;

/**
 * The times, rule and members of a form. A saved series is followed along its dates only once a
 * change could bring new clashes, so that opening an event does not read a year of the calendar.
 */
export function clashDraftOf(form, original, memberIds) {
  const { allDay, startDay, startMinutes, endDay, endMinutes } = form;
  const isChanged = changeTest(form, original);
  const rule = isChanged(...TIME_FIELDS, 'rule', 'memberIds') ? form.rule : null;
  return { allDay, startDay, startMinutes, endDay, endMinutes, rule, memberIds };
}

/** The whole days that these dates lie in, for about a year at most. */
export function rangeToCheck(dates) {
  const firstDay = dayOf(dates[0].start);
  const ends = [rangeOfDays(lastDayOf(dates.at(-1))), rangeOfDays(firstDay, MOST_DAYS_CHECKED)];
  return { start: instantOf(firstDay), end: Math.min(...ends.map(({ end }) => end)) };
}

const sharesCopy = (a, b, isSameCopy) =>
  copiesOf(a).some((one) => copiesOf(b).some((other) => isSameCopy(one, other)));

const isSameOccurrence = (a, b) => a.key === b.key;
const isSameSeries = (a, b) => a.seriesId === b.seriesId && a.calendarId === b.calendarId;

/** Each of a draft's dates with its `clashes`. What the draft replaces of `edited` is no clash. */
export function datesWithClashes(dates, memberIds, events, edited) {
  const span = { start: dates[0].start, end: dates.at(-1).end, memberIds };
  const isReplaced = dates.length > 1 ? isSameSeries : isSameOccurrence;
  const others = clashesOf(span, events).filter(
    (event) => !edited || !sharesCopy(event, edited, isReplaced),
  );
  return dates.map((date) => ({ ...date, clashes: others.filter((one) => overlaps(date, one)) }));
}
