import { READING_WIDTH, SPACE, TOUCH_SIZE } from '../../config/theme';

/** Six of these fit a small tablet in landscape, and four in portrait. */
const NARROWEST_COLUMN = 156;
const ROOMY_COLUMN = 264;
const WIDE_CARD = 308;

/** How much taller a card may grow. From `stacksFrom` on, a narrow one has its picture on top. */
const GROWTH = { wide: 36, narrow: 76, stacksFrom: 36 };

/** Pinned text stops growing here, so that large text leaves room for the tasks. */
export const PINNED_TEXT_SCALE = 1.4;

const SIZES = {
  tablet: { padding: SPACE.l, avatar: 64, picture: 52, tick: 36, faceHeight: 76, cardGap: 10 },
  phone: { padding: SPACE.m, avatar: 48, picture: 48, tick: 32, faceHeight: 66, cardGap: 8 },
  compact: { padding: SPACE.s, avatar: 48, picture: 44, tick: 24, faceHeight: 72, cardGap: 8 },
};

/** The sizes on a card's face, which has grown by `growth`. */
function faceSizes(sizes, growth, { isWide, isCompact }) {
  const isStacked = !isWide && growth >= GROWTH.stacksFrom;
  if (isStacked) {
    return { isStacked, picture: sizes.picture + growth / 2, tick: 36, largestTitle: 20 };
  }
  if (isWide) {
    const largestTitle = growth === GROWTH.wide ? 28 : 20;
    return { picture: sizes.picture + growth / 2, tick: sizes.tick + growth / 4, largestTitle };
  }
  return { largestTitle: isCompact ? 16 : 18 };
}

/** The pinned row of everyone's names: `across` buttons of one size to a line. */
function nameRowSizes(room, columnCount, textScale) {
  const gap = 6;
  const lines = Math.ceil(columnCount / Math.floor((room + gap) / (TOUCH_SIZE + gap)));
  const across = Math.ceil(columnCount / lines);
  const height = Math.round(TOUCH_SIZE * textScale);
  return { lines, across, gap, height, width: Math.floor((room + gap) / across - gap) };
}

/**
 * The sizes on a board of this `width`. Columns that do not fit `across` it go in further rows,
 * under a `nameRow`. Cards grow taller by as much of `spare` as suits them.
 */
export function boardMetrics({ width, fontScale, columnCount, isTablet, isEditing }, spare = 0) {
  const scale = Math.max(1, fontScale);
  const pinnedScale = Math.min(scale, PINNED_TEXT_SCALE);
  const room = width - 2 * SPACE.m;
  const fitting = (least, gap) => Math.max(1, Math.floor((room + gap) / (least * scale + gap)));
  const across = isTablet ? Math.min(columnCount, fitting(NARROWEST_COLUMN, SPACE.s)) : 1;
  const isCompact = across > fitting(ROOMY_COLUMN, SPACE.m);
  const gap = isCompact ? SPACE.s : SPACE.m;
  const columnWidth = Math.min(READING_WIDTH, Math.floor((room + gap) / across - gap));

  const sizes = isCompact ? SIZES.compact : SIZES[isTablet ? 'tablet' : 'phone'];
  const cardWidth = columnWidth - 2 * sizes.padding;
  const isWide = cardWidth >= WIDE_CARD * scale;
  const growth = Math.min(spare, GROWTH[isWide ? 'wide' : 'narrow']);
  const faceHeight = Math.round(sizes.faceHeight * scale) + growth;
  // A card's face takes taps and holds. In Edit its arrows lie beside the face, or else below it.
  const hasArrowsBelow = isEditing && !isWide;
  const cardHeight = faceHeight + (hasArrowsBelow ? Math.round(TOUCH_SIZE * scale) : 0);
  return {
    ...sizes,
    ...faceSizes(sizes, growth, { isWide, isCompact }),
    across,
    isCompact,
    hasArrowsBelow,
    growth,
    scale,
    pinnedScale,
    width,
    gap,
    left: Math.floor((width - across * (columnWidth + gap) + gap) / 2),
    columnWidth,
    nameRow: columnCount > across ? nameRowSizes(room, columnCount, pinnedScale) : null,
    headerHeight:
      SPACE.xs + Math.round(sizes.avatar * pinnedScale) + 2 * Math.min(sizes.padding, SPACE.m),
    cardWidth,
    cardHeight,
    faceWidth: cardWidth - (isEditing && !hasArrowsBelow ? 2 * TOUCH_SIZE : 0),
    faceHeight,
    pitch: cardHeight + sizes.cardGap,
  };
}
