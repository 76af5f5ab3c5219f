// What an event would conflict with, looked up while it is still in the editor. A `draft` has the
// form's times and rule, and all of its members. `event` is the one being edited, if any.
import { isSame, unique } from '../../utils/collections';
import { dayOf, daysBetween, daysFrom, lastDayOf } from '../../utils/days';
import { overlaps } from '../../utils/intervals';
import { counted, listed } from '../../utils/text';
import { namesOf, peopleOf } from '../family/members';
import { clashesOf } from './conflicts';
import { copiesOf } from './copies';
import { dateInWords, daysAndTimes } from './eventText';
import { timeFields, timesOf } from './eventTimes';
import { ruleAfterMove } from './recurrence';
import { firstYearOf } from './repeatForm';

const CLASHES_NAMED = 3;
const MOST_DAYS_OF_A_DATE = 367;

/**
 * The times to look at. `date` is that of a single event, or of an occurrence that can be saved by
 * itself. `series` is the first year of the dates that can change with it. A saved series has none
 * until a change could bring new clashes, so that opening it does not read a year of the calendar.
 */
export function datesToCheck(draft, event) {
  const date = timesOf(draft);
  if (!draft.rule || draft.rule.isCustom) return { date };
  const keepsRule =
    event?.rule &&
    isSame(draft.rule, ruleAfterMove(event.rule, dayOf(event.start), draft.startDay));
  if (!keepsRule) return { series: firstYearOf(draft) };
  const isUnchanged =
    isSame(date, timesOf(timeFields(event))) &&
    draft.memberIds.every((id) => event.memberIds.includes(id));
  if (isUnchanged) return { date };
  const { dates, goesOn } = firstYearOf(draft);
  return { date, series: { dates: dates.slice(1), goesOn } };
}

const allDates = ({ date, series }) => [...(date ? [date] : []), ...(series?.dates ?? [])];

const daysOf = (date) => {
  const first = dayOf(date.start);
  return daysFrom(first, Math.min(daysBetween(first, lastDayOf(date)) + 1, MOST_DAYS_OF_A_DATE));
};

/** The days that must be read for what `datesToCheck` gave. */
export const daysToCheck = (checked) => unique(allDates(checked).flatMap(daysOf));

/** The entries that could clash. Copies have the same times, so they stay or go together. */
export function entriesToCheck(checked, entries) {
  const dates = allDates(checked);
  return entries.filter((entry) => !entry.allDay && dates.some((date) => overlaps(date, entry)));
}

const sharesCopy = (a, b, isSameCopy) =>
  copiesOf(a).some((one) => copiesOf(b).some((other) => isSameCopy(one, other)));

const isSameOccurrence = (a, b) => a.key === b.key;
const isSameOrLater = (a, b) =>
  a.seriesId === b.seriesId && a.calendarId === b.calendarId && a.start >= b.start;

function firstFew(names) {
  const others = names.length - CLASHES_NAMED;
  return listed(others > 0 ? [...names.slice(0, CLASHES_NAMED), counted(others, 'other')] : names);
}

/** "Dentist (Maya, Mon 14 Jun, 10:00 – 11:00)". */
function nameClashes(clashes, memberIds, { members, hour12 }) {
  const names = clashes.map((event) => {
    const sharedIds = event.memberIds.filter((id) => memberIds.includes(id));
    return `${event.title} (${namesOf(peopleOf(sharedIds, members))}, ${daysAndTimes(event, hour12)})`;
  });
  return firstFew(names);
}

/** "Piano on 3 of 12 dates, first on 1 July", or '' if none of the dates has `clashes`. */
function nameSeriesClashes(dates, goesOn, { today }) {
  const clashing = dates.filter(({ clashes }) => clashes.length > 0);
  if (clashing.length === 0) return '';
  const titles = unique(clashing.flatMap(({ clashes }) => clashes.map((event) => event.title)));
  const share = `${clashing.length} of ${counted(dates.length, 'date')}${goesOn ? ' in a year' : ''}`;
  const first = dateInWords(dayOf(clashing[0].start), today);
  return `${firstFew(titles)} on ${share}, first on ${first}`;
}

/**
 * What the checked dates clash with among `events`, in words, or ''. What the draft replaces is no
 * clash: one date replaces only itself, so it can clash with its own series.
 */
export function describeClashes({ date, series }, events, { memberIds, event, ...wording }) {
  const othersThan = (isReplaced) =>
    events.filter((other) => !event || !sharesCopy(other, event, isReplaced));
  const clashesOn = (times, others) => clashesOf({ ...times, memberIds }, others);

  const ofDate = date ? clashesOn(date, othersThan(isSameOccurrence)) : [];
  const others = othersThan(isSameOrLater);
  const dates = (series?.dates ?? []).map((one) => ({ ...one, clashes: clashesOn(one, others) }));
  const ofSeries = nameSeriesClashes(dates, series?.goesOn, wording);
  const [dateLead, seriesLead] =
    date && series ? ['This date clashes', 'The following dates clash'] : ['Clashes', 'Clashes'];
  return [
    ofDate.length > 0 && `${dateLead} with ${nameClashes(ofDate, memberIds, wording)}.`,
    ofSeries && `${seriesLead} with ${ofSeries}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
