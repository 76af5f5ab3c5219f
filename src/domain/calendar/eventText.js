import { dayOf, lastDayOf } from '../../utils/days';
import { formatDay, formatShortDay, formatTime } from '../../utils/format';

const clockTimes = ({ start, end }, hour12) =>
  `${formatTime(start, hour12)} – ${formatTime(end, hour12)}`;

export const fillsDay = (event, dayRange) =>
  event.allDay || (event.start <= dayRange.start && event.end >= dayRange.end);

/** An event's times as seen from one day: "10:00 – 11:00", "From 18:00" or "All day". */
export function timesOnDay(event, dayRange, hour12) {
  if (fillsDay(event, dayRange)) return 'All day';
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
