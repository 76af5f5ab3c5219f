import { dayOf, daysBetween, lastDayOf } from '../../utils/days';
import { textWidth } from '../../utils/fitText';
import { conflictsFor } from '../calendar/conflicts';
import { describeCompany, peopleIn } from '../family/company';
import { rightOf } from './boxes';
import { countCard, fitLines } from './cards';
import { eventsFor, isBanner } from './dayLayout';

const MOST_ROWS = 3;

/** In fewer ems than this, a cut title would be a letter and dots. */
const NARROWEST_TITLE = 2.5;

/** The points between a banner's edges and its title. */
const PADDING = 6;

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

const boxOf = ({ first, last, row }, { columns, headerHeight, bannerHeight }) => ({
  left: columns[first].left + 2,
  top: headerHeight + row * bannerHeight + 3,
  width: rightOf(columns[last]) - columns[first].left - 3,
  height: bannerHeight - 3,
});

/** In the top row a banner may take a second line from the headers, unless column heads are there. */
const hasRoomAbove = ({ first, last, row }, { isTablet, hasColumns, columns }) =>
  isTablet &&
  row === 0 &&
  columns
    .slice(first, last + 1)
    .every(({ form }) => form === 'captioned' || (form === 'wide' && !hasColumns));

/** A banner's box and what it shows: whose it is in words, or else as `avatars` before its `title`. */
export function placeBanner(banner, view) {
  const { event } = banner;
  const { cardSizes: sizes, members, chosen } = view;
  const box = boxOf(banner, view);
  const people = peopleIn(event, members);
  const hasConflict = conflictsFor(event, chosen);
  const card = { ...box, person: chosen ?? people[0], hasConflict, avatars: [] };
  const room = box.width - PADDING - (hasConflict ? sizes.badge : 0);

  const isNamed = event.memberIds.length > 0 && !chosen;
  const worded = isNamed ? `${event.title} · ${describeCompany(event, members)}` : event.title;
  if (textWidth(worded, sizes.title.drawn) <= room)
    return { ...card, title: { text: worded, lines: 1 } };

  const step = sizes.avatar + 1;
  const narrowest = NARROWEST_TITLE * sizes.title.fontSize;
  const mostAvatars = Math.max(room + PADDING > step ? 1 : 0, Math.floor(room / 3 / step));
  const avatars = people.slice(0, mostAvatars);
  const width = room - (isNamed ? avatars.length * step : 0);
  if (width < narrowest) return { ...card, avatars };
  const title = fitLines(event.title, sizes.title, width, hasRoomAbove(banner, view) ? 2 : 1);
  const extra = title.lines > 1 ? sizes.title.lineHeight - sizes.gap : 0;
  const grown = { top: box.top - extra, height: box.height + extra };
  return { ...card, ...grown, avatars: isNamed ? avatars : [], title };
}

export function placeBannerCount({ events, ...place }, view) {
  const box = boxOf(place, view);
  const pieces = events.map((event) => ({ event }));
  return {
    ...countCard(pieces, { width: box.width, person: view.chosen }, view),
    ...box,
    isAllDay: true,
  };
}
