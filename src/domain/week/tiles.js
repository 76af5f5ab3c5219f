// A tile is a box that can be tapped: a `block`, a `caption`, a `meal` or a `count`. It has `texts`,
// and perhaps a `badge` and a `tail`. All are boxes, measured from the day's left edge and midnight.
import { GRID_TEXT, TILE_PADDING } from '../../config/week';
import { formatShortTime } from '../../utils/format';
import { peopleOf } from '../family/members';
import { bottomOf, rightOf } from './boxes';
import { namingRangeOf } from './dayLayout';
import { fitText } from '../../utils/fitText';

export const WORD_GAP = 4;

const fitAs = (role, text, room, sizes, { textScale }) => ({
  role,
  ...fitText(
    text,
    room,
    sizes.map((size) => size * textScale),
  ),
});

/** With `isTight`, only the smallest size is tried. */
export const fitTitle = (text, room, view) =>
  fitAs('title', text, room, GRID_TEXT.title.slice(room.isTight ? -1 : 0), view);

export const smallestTitleSize = ({ textScale }) => GRID_TEXT.title.at(-1) * textScale;

export const fitNote = (text, room, view) => fitAs('note', text, room, GRID_TEXT.note, view);

/** "Tom, Zoe". */
export const namesOn = (event, { members }, nameOf = (person) => person.name) =>
  peopleOf(event.memberIds, members)
    .map((person) => nameOf(person))
    .join(', ');

/** When an event starts, or when it ends if it began on an earlier day. */
export const timeOn = (event, agenda, { hour12 }) =>
  event.start < agenda.start
    ? `to ${formatShortTime(event.end, hour12)}`
    : formatShortTime(event.start, hour12);

/** The box within which a piece is named, so that its title shows without scrolling. */
export function frameOf(piece, width, { minuteHeight }) {
  const { start, end } = namingRangeOf(piece);
  return { left: 0, top: start * minuteHeight, width, height: (end - start) * minuteHeight };
}

/** Fitted texts one below the other, in a tile at the origin. */
export function inColumn(fits) {
  let bottom = TILE_PADDING.y;
  return fits.map((fit) => {
    const top = bottom;
    bottom += fit.height;
    return { ...fit, left: TILE_PADDING.x, top };
  });
}

/** Two fitted texts side by side, in a tile at the origin. */
export function inRow(first, second) {
  const lineHeight = Math.max(first.lineHeight, second.lineHeight);
  const topOf = (fit) => TILE_PADDING.y + (lineHeight - fit.lineHeight) * 0.75;
  return [
    { ...first, left: TILE_PADDING.x, top: topOf(first) },
    { ...second, left: TILE_PADDING.x + first.width + WORD_GAP, top: topOf(second) },
  ];
}

/** The width that text has in a tile. A fitted text brings its own margin on the right. */
export const textRoomIn = (width) => width - TILE_PADDING.x;

/** The smallest tile at the origin that holds these texts. */
export const around = (texts) => ({
  texts,
  left: 0,
  top: 0,
  width: Math.max(...texts.map(rightOf)),
  height: Math.max(...texts.map(bottomOf)) + TILE_PADDING.y,
});

const moveBox = (box, x, y) => ({ ...box, left: box.left + x, top: box.top + y });

export const moveTexts = (texts, x, y) => texts.map((text) => moveBox(text, x, y));

/** A tile with all its parts, moved right by `x` and down by `y`. */
export const moveTile = (tile, x, y) => ({
  ...moveBox(tile, x, y),
  texts: moveTexts(tile.texts, x, y),
  badge: tile.badge && moveBox(tile.badge, x, y),
});
