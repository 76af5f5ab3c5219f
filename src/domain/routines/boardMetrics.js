import { READING_WIDTH, SPACE, TOUCH_SIZE } from '../../config/theme';

/** Six of these fit a small tablet in landscape, and four in portrait. */
const NARROWEST_COLUMN = 156;
const ROOMY_COLUMN = 264;
const WIDE_CARD = 308;

/** What a header's progress bar takes, with the header's margins. */
const BAR_ROOM = 30;

/** Pinned text stops growing here, so that large text leaves room for the tasks. */
export const PINNED_TEXT_SCALE = 1.4;

const SIZES = {
  tablet: { padding: SPACE.l, avatar: 52, picture: 52, tick: 36, faceHeight: 76, cardGap: 10 },
  phone: { padding: SPACE.m, avatar: 32, picture: 48, tick: 32, faceHeight: 66, cardGap: 8 },
  compact: { padding: SPACE.s, avatar: 38, picture: 44, tick: 24, faceHeight: 72, cardGap: 8 },
};

/** The sizes on a board of this `width`. Columns that do not fit `across` it go in further rows. */
export function boardMetrics({ width, fontScale, columnCount, isTablet, isEditing }) {
  const scale = Math.max(1, fontScale);
  const room = width - 2 * SPACE.m;
  const fitting = (least, gap) => Math.max(1, Math.floor((room + gap) / (least * scale + gap)));
  const across = isTablet ? Math.min(columnCount, fitting(NARROWEST_COLUMN, SPACE.s)) : 1;
  const isCompact = across > fitting(ROOMY_COLUMN, SPACE.m);
  const gap = isCompact ? SPACE.s : SPACE.m;
  const columnWidth = Math.min(READING_WIDTH, Math.floor((room + gap) / across - gap));

  const sizes = isCompact ? SIZES.compact : SIZES[isTablet ? 'tablet' : 'phone'];
  const cardWidth = columnWidth - 2 * sizes.padding;
  const faceHeight = Math.round(sizes.faceHeight * scale);
  const nameHeight = Math.round(sizes.avatar * Math.min(scale, PINNED_TEXT_SCALE));
  const isWide = cardWidth >= WIDE_CARD * scale;
  // A card's face takes taps and holds. In Edit its arrows lie beside the face, or else below it.
  const hasArrowsBelow = isEditing && !isWide;
  const cardHeight = faceHeight + (hasArrowsBelow ? Math.round(TOUCH_SIZE * scale) : 0);
  return {
    ...sizes,
    across,
    isCompact,
    isWide,
    hasArrowsBelow,
    scale,
    width,
    gap,
    left: Math.floor((width - across * (columnWidth + gap) + gap) / 2),
    columnWidth,
    nameHeight,
    headerHeight: nameHeight + sizes.padding + BAR_ROOM,
    cardWidth,
    cardHeight,
    faceWidth: cardWidth - (isEditing && !hasArrowsBelow ? 2 * TOUCH_SIZE : 0),
    faceHeight,
    pitch: cardHeight + sizes.cardGap,
  };
}
