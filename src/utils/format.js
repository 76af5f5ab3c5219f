import { format } from 'date-fns/format';
import { midnightOf, minutesOf, rememberedByDay, shiftDay } from './days';

/** "17:00" or "5:00 pm", for minutes past midnight. */
export function formatMinutes(minutes, hour12) {
  const hours = Math.floor(minutes / 60) % 24;
  const past = String(minutes % 60).padStart(2, '0');
  return hour12 ? `${hours % 12 || 12}:${past} ${hours < 12 ? 'am' : 'pm'}` : `${hours}:${past}`;
}

export const formatTime = (instant, hour12) => formatMinutes(minutesOf(instant), hour12);

/** "17:00", or "5pm" and "5:30pm". */
export const formatShortTime = (instant, hour12) =>
  formatTime(instant, hour12).replace(/(:00)? /, '');

/** A day in a date-fns pattern; "Monday 14 June" by default. */
export const formatDay = rememberedByDay((day, pattern = 'EEEE d MMMM') =>
  format(midnightOf(day), pattern),
);

/** "Mon 14 Jun". */
export const formatShortDay = (day) => formatDay(day, 'EEE d MMM');

/** "14 – 20 June", or "28 Jun – 4 Jul" across months. The year is added unless it is today's. */
export function formatWeek(weekStart, today, monthPattern = 'MMMM') {
  const last = shiftDay(weekStart, 6);
  const year = [weekStart, last].some((day) => day.startsWith(today.slice(0, 4))) ? '' : ' yyyy';
  return weekStart.slice(0, 7) === last.slice(0, 7)
    ? `${formatDay(weekStart, 'd')} – ${formatDay(last, `d ${monthPattern}${year}`)}`
    : `${formatDay(weekStart, 'd MMM')} – ${formatDay(last, `d MMM${year}`)}`;
}
