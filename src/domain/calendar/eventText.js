import { unique } from '../../utils/collections';
import { dayOf, lastDayOf } from '../../utils/days';
import { formatDay, formatShortDay, formatTime } from '../../utils/format';
import { counted, listed } from '../../utils/text';
import { namesOf, peopleOf } from '../family/members';

const CLASHES_NAMED = 3;

const clockTimes = ({ start, end }, hour12) =>
  `${formatTime(start, hour12)} – ${formatTime(end, hour12)}`;

/** An event's times as seen from one day: "10:00 – 11:00", "From 18:00" or "All day". */
export function timesOnDay(event, dayRange, hour12) {
  if (event.allDay || (event.start <= dayRange.start && event.end >= dayRange.end))
    return 'All day';
  if (event.start < dayRange.start) return `Until ${formatTime(event.end, hour12)}`;
  if (event.end > dayRange.end) return `From ${formatTime(event.start, hour12)}`;
  return clockTimes(event, hour12);
}

/** An event's days and times in full: "Mon 14 Jun, 10:00 – 11:00". */
export function daysAndTimes(event, hour12) {
  const [first, last] = [dayOf(event.start), lastDayOf(event)];
  if (first === last)
    return `${formatShortDay(first)}, ${event.allDay ? 'all day' : clockTimes(event, hour12)}`;
  if (event.allDay) return `${formatShortDay(first)} – ${formatShortDay(last)}, all day`;
  const moment = (instant) => `${formatShortDay(dayOf(instant))}, ${formatTime(instant, hour12)}`;
  return `${moment(event.start)} – ${moment(event.end)}`;
}

/** How an event is read out: its title, the details given, and whether it repeats or conflicts. */
export const describeEvent = (event, ...details) =>
  [event.title, ...details, event.repeats && 'repeats', event.conflict && 'conflict']
    .filter(Boolean)
    .join(', ');

/** "12 October", with the year unless it is today's. */
export const dateInWords = (day, today) =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy');

function firstFew(names) {
  const others = names.length - CLASHES_NAMED;
  return listed(others > 0 ? [...names.slice(0, CLASHES_NAMED), counted(others, 'other')] : names);
}

/** "Clashes with Dentist (Maya, Mon 14 Jun, 10:00 – 11:00)." for a draft with these members. */
export function describeClashes(clashes, memberIds, members, hour12) {
  const names = clashes.map((event) => {
    const sharedIds = event.memberIds.filter((id) => memberIds.includes(id));
    return `${event.title} (${namesOf(peopleOf(sharedIds, members))}, ${daysAndTimes(event, hour12)})`;
  });
  return `Clashes with ${firstFew(names)}.`;
}

/**
 * "Clashes with Piano on 3 of 12 dates, first on 1 July." Each of `dates` has a `start` and its
 * `clashes`. With `goesOn`, they are only the first year of a longer series.
 */
export function describeSeriesClashes({ dates, goesOn }, today) {
  const clashing = dates.filter(({ clashes }) => clashes.length > 0);
  const titles = unique(clashing.flatMap(({ clashes }) => clashes.map((event) => event.title)));
  const share = `${clashing.length} of ${dates.length} dates${goesOn ? ' in a year' : ''}`;
  const first = dateInWords(dayOf(clashing[0].start), today);
  return `Clashes with ${firstFew(titles)} on ${share}, first on ${first}.`;
}
