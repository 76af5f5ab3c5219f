// Finding an event by words of its title or place.
import { instantOf, shiftDay, shiftMonth } from '../../utils/days';
import { comparable } from '../../utils/text';

/** Letters that Unicode does not part into a letter and an accent, as people type them. */
const PLAIN_LETTERS = { '’': "'", '‘': "'", ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ' };
const ODD_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const searchable = (text) => comparable(text).replace(ODD_LETTER, (one) => PLAIN_LETTERS[one]);

/** Counted from today. The coming month is first, so that its results show while the rest is read. */
const MONTHS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, -1];

/** From a month back to a year ahead, both days included, in the order in which to read it. */
export const rangesToSearch = (today) =>
  MONTHS.map((month) => ({
    start: instantOf(shiftMonth(today, month)),
    end: instantOf(shiftDay(shiftMonth(today, month + 1), 1)),
  }));

/**
 * Prepares events, sorted by start, for any number of searches: those still to come, soonest first,
 * and then those that are over, latest first. They join the `index` of the ranges read before.
 */
export function indexEvents(events, now, index = []) {
  const knownKeys = new Set(index.map(({ event }) => event.key));
  const texts = new Map();
  const added = events
    .filter(({ key }) => !knownKeys.has(key))
    .map((event) => {
      const text = `${event.title} ${event.location}`;
      if (!texts.has(text)) texts.set(text, searchable(text));
      return { event, text: texts.get(text), isOver: event.end <= now };
    });
  return [
    ...[...index, ...added].filter(({ isOver }) => !isOver),
    ...[...index, ...added.reverse()].filter(({ isOver }) => isOver),
  ];
}

/** The index's entries that hold every word of the query, each series once. */
export function findEvents(index, query) {
  const words = searchable(query).split(' ');
  const seriesFound = new Set();
  return index.filter(({ event, text }) => {
    if (!words.every((word) => text.includes(word))) return false;
    if (!event.repeats) return true;
    const series = `${event.calendarId}|${event.seriesId}`;
    return !seriesFound.has(series) && seriesFound.add(series);
  });
}
