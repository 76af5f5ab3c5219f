// The widths of the seven days.
import { spread } from './boxes';

/** A narrower day has no room for captions. */
const NARROWEST_CAPTIONED = 92;

/** How many other days a wide one is worth, beside captioned days and beside slim ones. */
const WIDE_WEIGHT = { captioned: 3, slim: 8.5 };

/** In place of a day's index: the user has asked for no wide day. */
export const NO_DAY = -1;

export const widenedOr = (widenedIndex, otherIndex) =>
  widenedIndex === null || widenedIndex === NO_DAY ? otherIndex : widenedIndex;

/** A tap widens a day. On the wide day it goes back to today, and on today to seven equal days. */
export function widenedByTap(index, isWide, { todayIndex }) {
  if (!isWide) return index;
  return index === todayIndex ? NO_DAY : null;
}

export const hasRoomForCaptions = (width, { textScale }) =>
  width >= NARROWEST_CAPTIONED * textScale;

const captionsFitBesideWide = (view) =>
  hasRoomForCaptions(view.pageWidth / (6 + WIDE_WEIGHT.captioned), view);

/** Where seven days would all be slim, one is always wide. Otherwise it is today, if the rest stay captioned. */
function wideIndexOf(hasToday, view) {
  const { widenedIndex, todayIndex } = view;
  if (!hasRoomForCaptions(view.pageWidth / 7, view)) return widenedOr(widenedIndex, todayIndex);
  const isTodayWide = hasToday && !view.chosen && captionsFitBesideWide(view);
  return widenedIndex ?? (isTodayWide ? todayIndex : NO_DAY);
}

/** The seven days' columns, each with whether it `isWide`. */
export function dayColumns(hasToday, view) {
  const wideIndex = wideIndexOf(hasToday, view);
  const weight = captionsFitBesideWide(view) ? WIDE_WEIGHT.captioned : WIDE_WEIGHT.slim;
  const weights = Array.from({ length: 7 }, (_, index) => (index === wideIndex ? weight : 1));
  return spread(weights, view.pageWidth).map((column, index) => ({
    ...column,
    isWide: index === wideIndex,
  }));
}
