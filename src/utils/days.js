// A day is a local calendar date written "yyyy-MM-dd", so days sort and compare as text.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { startOfWeek } from 'date-fns/startOfWeek';

export const MINUTE = 60_000;
export const DAY_MINUTES = 24 * 60;

/** Memoises a function of a day. Its result must not depend on the time zone, which can change. */
export const rememberedByDay = (answer) => weakMapMemoize(answer, { maxSize: 1000 });

/** With a time and no zone, the text is read as local. */
export const midnightOf = (day) => new Date(`${day}T00:00:00`);

/** The local day of a Date or of epoch milliseconds. */
export const dayOf = (instant) => formatISO(instant, { representation: 'date' });

/** Epoch milliseconds at which the wall clock shows `minutes` past midnight on that day. */
export const instantOf = (day, minutes = 0) => midnightOf(day).setHours(0, minutes, 0, 0);

/** Minutes past midnight on the wall clock. */
export function minutesOf(instant) {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

export const shiftDay = (day, count) => dayOf(addDays(midnightOf(day), count));

export const shiftMonth = (day, count) => dayOf(addMonths(midnightOf(day), count));

/** From 1 (Monday) to 7 (Sunday). */
export const isoWeekdayOf = rememberedByDay((day) => getISODay(midnightOf(day)));

export const daysBetween = (from, to) => differenceInCalendarDays(midnightOf(to), midnightOf(from));

export const daysFrom = (day, count) =>
  Array.from({ length: count }, (_, index) => shiftDay(day, index));

export const weekStartOf = (day, weekStartsOn) =>
  dayOf(startOfWeek(midnightOf(day), { weekStartsOn }));

/** "07:30" for 450. */
export const toClockText = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** 450 for "07:30". */
export function fromClockText(text) {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * 60 + minutes;
}

/** The interval, in epoch milliseconds, of `count` days from `day` on. */
export const rangeOfDays = (day, count = 1) => ({
  start: instantOf(day),
  end: instantOf(shiftDay(day, count)),
});

/** The last day that an interval reaches into. One that ends at midnight stops short of it. */
export const lastDayOf = ({ start, end }) => dayOf(Math.max(start, end - 1));
