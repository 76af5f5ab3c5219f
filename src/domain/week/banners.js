import { dayOf, daysBetween, lastDayOf } from '../../utils/days';
import { belongsTo } from '../family/members';
import { isBanner } from './dayLayout';

/**
 * A week's banners, for one member or all: `{ event, first, last, row }` with the indexes of its
 * first and last day in the week, each in the top row that has room.
 */
export function layoutBanners(weekAgenda, memberId) {
  const indexOf = (day) => Math.min(6, Math.max(0, daysBetween(weekAgenda.day, day)));
  const rowEnds = [];
  return weekAgenda.events
    .filter((event) => isBanner(event) && (!memberId || belongsTo(event, memberId)))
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

export const countRows = (banners) => banners.reduce((rows, { row }) => Math.max(rows, row + 1), 0);
