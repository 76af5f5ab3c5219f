// The seven days' widths and forms, which are the same in every week.
import { rightOf, spread } from './boxes';

/** At the usual text size: the least width of a captioned day, and the width at which nearly every word fits it. */
const NARROWEST_CAPTIONED = 92;
const ROOMY_CAPTIONED = 104;

/** The wide day's share of the week: the least and the most beside captioned days, and beside slim ones. */
const WIDE_SHARE = { least: 1 / 3, most: 0.4, besideSlim: 0.6 };

/** The index of the wide day, or null. Unless another is chosen it is today's weekday, on screens that have one. */
function wideIndexOf({ widenedIndex, todayIndex, chosen, isUpright, pageWidth, textScale }) {
  const fitsSevenDays = pageWidth / 7 >= NARROWEST_CAPTIONED * textScale;
  return widenedIndex ?? (fitsSevenDays && (isUpright || chosen) ? null : todayIndex);
}

/** Each day's `left`, `width` and `form`, and whether it `isWide`: wider than the others. */
export function dayColumns(view) {
  const { pageWidth, textScale, isUpright, chosen } = view;
  const wideIndex = wideIndexOf(view);
  const leftBy = (dayWidth) => 1 - (6 * dayWidth * textScale) / pageWidth;
  const areSlim =
    wideIndex !== null && (isUpright || leftBy(NARROWEST_CAPTIONED) < WIDE_SHARE.least);
  const share = areSlim
    ? WIDE_SHARE.besideSlim
    : Math.max(WIDE_SHARE.least, Math.min(leftBy(ROOMY_CAPTIONED), WIDE_SHARE.most));

  // One member's days need only one column of cards, so all of them have the wide form.
  const usualForm = areSlim ? 'slim' : chosen ? 'wide' : 'captioned';
  const weights = Array.from({ length: 7 }, (_, index) =>
    index === wideIndex ? share : (1 - share) / 6,
  );
  return spread(weights, pageWidth).map((column, index) => ({
    // Whole points keep the thin rails sharp.
    left: Math.round(column.left),
    width: Math.round(rightOf(column)) - Math.round(column.left),
    isWide: index === wideIndex,
    form: index === wideIndex ? 'wide' : usualForm,
  }));
}
