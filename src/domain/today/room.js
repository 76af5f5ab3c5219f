// How large the parts of a row on Today are, and how much room its chips have.
import { SPACE } from '../../config/theme';
import { textWidth } from '../../utils/fitText';
import { zoomOf } from '../week/gridSizes';

/**
 * In points. A chip has a `title`, smaller once it is `over`, and a `note`; `count` is the width
 * of "+N". A person has an `avatar` and a `name`, and `text` is the size of all other words.
 */
const SIZES = {
  tablet: {
    title: 22,
    over: 17,
    note: 16,
    height: 60,
    padding: 12,
    gap: 10,
    count: 52,
    avatar: 44,
    name: 24,
    text: 18,
  },
  phone: {
    title: 16,
    over: 14,
    note: 14,
    height: 49,
    padding: 10,
    gap: 8,
    count: 44,
    avatar: 32,
    name: 18,
    text: 16,
  },
};

/** The names' column grows with the longest word of a name, between these widths. */
const NAME_COLUMN = { least: 150, most: 220 };
export const NAME_GAP = 10;

const MOST_LINES = 4;
export const TOMORROW_HEIGHT = 64;

/** The card on a 1180×820 tablet. */
const USUAL_CARD = { width: 765, height: 640 };

/** The room for the row of each of the `people`, who share a card of this `width` and `height`. */
export function roomOf({ width, height }, people, isTablet, fontScale) {
  const zoom = zoomOf({ width, height }, USUAL_CARD);
  const sizes = Object.fromEntries(
    Object.entries(SIZES[isTablet ? 'tablet' : 'phone']).map(([part, size]) => [
      part,
      Math.round(size * zoom),
    ]),
  );
  const words = people.flatMap(({ name }) => name.split(/[\s-]/));
  const longest = Math.max(...words.map((word) => textWidth(word, sizes.text * fontScale)));
  const wanted = Math.max(NAME_COLUMN.least * zoom, sizes.avatar + 2 * NAME_GAP + longest);
  const nameWidth = isTablet ? Math.min(wanted, NAME_COLUMN.most * zoom) : 0;
  const rowHeight = (height - TOMORROW_HEIGHT) / people.length - SPACE.s;
  const lines = Math.floor(rowHeight / (sizes.height * fontScale + sizes.gap));
  return {
    sizes,
    fontScale,
    nameWidth,
    width: width - 2 * SPACE.l - nameWidth,
    lines: Math.min(Math.max(1, lines), MOST_LINES),
  };
}
