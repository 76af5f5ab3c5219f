// A clue is one thing that a sentence says about its day. `next(from)` is the first day that it
// allows from that day on, if any, and `fits(day)` is whether it agrees with a day. The clue of
// the highest `rank` picks the day; the others must agree.
import { getDay } from 'date-fns/getDay';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, shiftDay, shiftMonth } from '../../../utils/days';

export const RANK = { period: 0, weekday: 1, dayOfMonth: 2, date: 3 };

// 29 February can be eight years away.
const YEARS_AHEAD = 9;

const existingDay = (year, month, date) =>
  isExists(year, month - 1, date) ? dayOf(new Date(year, month - 1, date)) : undefined;

const clueOf = (rank, next) => ({ rank, next, fits: (day) => next(day) === day });

const firstFrom = (from, count, candidateAt) =>
  Array.from({ length: count }, (_, index) => candidateAt(index)).find((day) => day >= from);

export const dayClue = (day) => clueOf(RANK.date, () => day);

/** Without a year, the next such date. */
export function dateClue(month, date, year) {
  if (year) return dayClue(existingDay(year, month, date));
  return clueOf(RANK.date, (from) =>
    firstFrom(from, YEARS_AHEAD, (years) =>
      existingDay(parseISO(from).getFullYear() + years, month, date),
    ),
  );
}

/** That date of the month in which `day` lies. */
export function dateInMonthOf(day, date) {
  const [year, month] = day.split('-').map(Number);
  return existingDay(year, month, date);
}

export const dayOfMonthClue = (date) =>
  clueOf(RANK.dayOfMonth, (from) =>
    firstFrom(from, 3, (months) => dateInMonthOf(shiftMonth(from, months), date)),
  );

export const weekdayClue = (weekday) =>
  clueOf(RANK.weekday, (from) => shiftDay(from, (weekday - getDay(parseISO(from)) + 7) % 7));

/** A stretch of days that a weekday can narrow down. Alone, it means `day`, if it has one. */
const periodClue = (notBefore, lastDay, day) => ({
  rank: RANK.period,
  notBefore,
  lastDay,
  next: () => day,
  fits: (other) => other >= notBefore && other <= lastDay,
});

export const weekClue = (weekStart, day) => periodClue(weekStart, shiftDay(weekStart, 6), day);

/** The next such month, which may be the present one. */
export function monthClue(month, today) {
  const first = dateClue(month, 1).next(dateInMonthOf(today, 1));
  return periodClue(first, dayOf(lastDayOfMonth(parseISO(first))));
}

export const laterOf = (day, other) => (other > day ? other : day);

export const strongestOf = (clues) =>
  clues.reduce((best, clue) => (clue.rank > best.rank ? clue : best));

/** The one day, from that day on, on which all the clues agree, if there is one. */
export function agreedDay(clues, from) {
  const day = strongestOf(clues).next(clues.map((clue) => clue.notBefore).reduce(laterOf, from));
  return day && clues.every((clue) => clue.fits(day)) ? day : undefined;
}
