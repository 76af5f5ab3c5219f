// Finding an event by words of its title or place.
import { instantOf, shiftDay, shiftMonth } from '../../utils/days';
import { comparable } from '../../utils/text';

/** Letters that Unicode does not part into a letter and an accent, as people type them. */
const PLAIN_LETTERS = { '’': "'", '‘': "'", ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ' };
const ODD_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const searchable = (text) => comparable(text).replace(ODD_LETTER, (one) => PLAIN_LETTERS[one]);

/** From a month back to a year ahead. */
export const rangeToSearch = (today) => ({
  start: instantOf(shiftMonth(today, -1)),
  end: instantOf(shiftDay(shiftMonth(today, 12), 1)),
});

/**
 * Prepares events, sorted by start, for any number of searches: those still to come, soonest first,
 * and then those that are over, latest first.
 */
export function indexEvents(events, now) {
  const texts = new Map();
  const entries = events.map((event) => {
    const text = `${event.title} ${event.location}`;
    if (!texts.has(text)) texts.set(text, searchable(text));
    return { event, text: texts.get(text), isOver: event.end <= now };
  });
  return [
    ...entries.filter((one) => !one.isOver),
    ...entries.filter((one) => one.isOver).reverse(),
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
