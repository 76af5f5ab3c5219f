import { dayOf, lastDayOf } from '../../utils/days';
import { formatDay, formatTime } from '../../utils/format';
import { counted, listed } from '../../utils/text';
import { namesOf, peopleOf } from '../family/members';

const CLASHES_NAMED = 3;

const shortDay = (day) => formatDay(day, 'EEE d MMM');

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
    return `${shortDay(first)}, ${event.allDay ? 'all day' : clockTimes(event, hour12)}`;
  if (event.allDay) return `${shortDay(first)} – ${shortDay(last)}, all day`;
  const moment = (instant) => `${shortDay(dayOf(instant))}, ${formatTime(instant, hour12)}`;
  return `${moment(event.start)} – ${moment(event.end)}`;
}

/** How an event is read out: its title, the details given, and whether it repeats or conflicts. */
export const describeEvent = (event, ...details) =>
  `${event.title}, ${details.join(', ')}${event.repeats ? ', repeats' : ''}${event.conflict ? ', conflict' : ''}`;

/** "Clashes with Dentist (Maya, Mon 14 Jun, 10:00 – 11:00)." for a draft with these members. */
export function describeClashes(clashes, memberIds, members, hour12) {
  const named = clashes.slice(0, CLASHES_NAMED).map((event) => {
    const sharedIds = event.memberIds.filter((id) => memberIds.includes(id));
    return `${event.title} (${namesOf(peopleOf(sharedIds, members))}, ${daysAndTimes(event, hour12)})`;
  });
  const others = clashes.length - named.length;
  return `Clashes with ${listed(others > 0 ? [...named, counted(others, 'other')] : named)}.`;
}
