import { dayOf, daysBetween, lastDayOf } from '../../utils/days';
import { eventsFor, isBanner } from './dayLayout';

const MOST_ROWS = 3;

/** Each banner with the indexes of its `first` and `last` day, in the top `row` that has room. */
function inRows(weekAgenda, chosen) {
  const indexOf = (day) => Math.min(6, Math.max(0, daysBetween(weekAgenda.day, day)));
  const rowEnds = [];
  return eventsFor(weekAgenda.events.filter(isBanner), chosen)
    .map((event) => ({
      event,
      first: indexOf(dayOf(event.start)),
      last: indexOf(lastDayOf(event)),
    }))
    .sort((a, b) => a.first - b.first || b.last - a.last)
    .map((banner) => {
      const free = rowEnds.findIndex((end) => end < banner.first);
      const row = free < 0 ? rowEnds.length : free;
      rowEnds[row] = banner.last;
      return { ...banner, row };
    });
}

const sharesDay = (a, b) => a.first <= b.last && b.first <= a.last;

/**
 * A week's `banners`, for one member or all, and the number of their `rows`. On a day with more
 * than there are rows for, the last row holds a count instead: one of `counts`.
 */
export function layoutBanners(weekAgenda, chosen) {
  const all = inRows(weekAgenda, chosen);
  const row = MOST_ROWS - 1;
  const beyond = all.filter((banner) => banner.row > row);
  const isCounted = (banner) => banner.row >= row && beyond.some((one) => sharesDay(one, banner));
  const counted = all.filter(isCounted);
  const counts = Array.from({ length: 7 }, (_, index) => {
    const place = { first: index, last: index, row };
    const events = counted.filter((one) => sharesDay(one, place)).map((one) => one.event);
    return { ...place, events };
  });
  return {
    banners: all.filter((banner) => !isCounted(banner)),
    counts: counts.filter(({ events }) => events.length > 0),
    rows: all.reduce((rows, banner) => Math.min(MOST_ROWS, Math.max(rows, banner.row + 1)), 0),
  };
}
