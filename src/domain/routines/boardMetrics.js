import { READING_WIDTH, SPACE, TEXT_SIZES, TOUCH_SIZE } from '../../config/theme';

const GAP = SPACE.m;
const CARD_GAP = 10;
const BAR_HEIGHT = 8;
const ARROWS_WIDTH = 2 * TOUCH_SIZE;
const NARROWEST_COLUMN = 216;
const ROOMY_COLUMN = 280;

/** As many columns as fit side by side, spread evenly over the rows that this takes. */
function columnsAcross(count, width, narrowest) {
  const fitting = Math.max(1, Math.floor((width - GAP) / (narrowest + GAP)));
  return Math.ceil(count / Math.ceil(count / fitting));
}

/** The board's sizes in a scroll view of `width` by `height`. */
export function boardMetrics({
  width,
  height,
  fontScale,
  columnCount,
  isTablet,
  isEditing,
  fills,
}) {
  const scale = Math.max(1, fontScale);
  const arrowsWidth = isEditing ? ARROWS_WIDTH : 0;
  const narrowest = (isEditing ? ROOMY_COLUMN : NARROWEST_COLUMN) * scale;
  const across = isTablet ? columnsAcross(columnCount, width, narrowest) : 1;
  const columnWidth = Math.min(READING_WIDTH, Math.floor((width - GAP) / across - GAP));
  const isCompact = columnWidth < (ROOMY_COLUMN + arrowsWidth / 2) * scale;
  const padding = isTablet && !isCompact ? SPACE.l : SPACE.m;
  const cardHeight = Math.round((isTablet ? 76 : 68) * scale);
  const nameHeight = Math.round(TOUCH_SIZE * scale);
  return {
    across,
    isCompact,
    scale,
    gap: GAP,
    left: Math.floor((width - across * (columnWidth + GAP) + GAP) / 2),
    top: SPACE.xs,
    columnWidth,
    padding,
    nameHeight,
    barHeight: BAR_HEIGHT,
    headerHeight: 2 * padding + nameHeight + SPACE.m + BAR_HEIGHT,
    footerHeight: nameHeight + padding,
    leastColumnHeight: fills && across === columnCount ? height - SPACE.xs - GAP : 0,
    cardWidth: columnWidth - 2 * padding,
    cardHeight,
    pitch: cardHeight + CARD_GAP,
    arrowsWidth,
    viewWidth: width,
    viewHeight: height,
  };
}

const TITLE_SIZES = [
  { fontSize: 20, lines: 1 },
  { fontSize: TEXT_SIZES.large, lines: 2 },
  { fontSize: TEXT_SIZES.body, lines: 2 },
  { fontSize: TEXT_SIZES.small, lines: 3 },
  { fontSize: TEXT_SIZES.caption, lines: 4 },
];
const LETTER_WIDTH = 0.56;
const LINE_HEIGHT = 1.2;

/** East Asian characters and emoji are wide, and a line can break after any of them. */
const WORDS = /[\u2e80-\uffff]|[^\s\u2e80-\uffff]+/g;

function countLines(words, lettersPerLine) {
  let lines = 1;
  let used = -1;
  for (const { length } of words) {
    if (length > lettersPerLine) return Infinity;
    used += length + 1;
    if (used > lettersPerLine) [lines, used] = [lines + 1, length];
  }
  return lines;
}

/** Cards are all one height, so a title takes the largest text that fits, or is cut to `lines`. */
export function fitTitle(title, width) {
  const words = title.match(WORDS) ?? [];
  const fitting = TITLE_SIZES.find(
    ({ fontSize, lines }) => countLines(words, width / (fontSize * LETTER_WIDTH)) <= lines,
  );
  const { fontSize, lines } = fitting ?? TITLE_SIZES.at(-1);
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT, lines: fitting ? undefined : lines };
}
