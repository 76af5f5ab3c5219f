// What a block says: inside it where that fits, and otherwise in a tail.
import { TILE_PADDING } from '../../config/week';
import { timesOnDay } from '../calendar/eventText';
import { bottomOf, firstFree, rightOf } from './boxes';
import { textWidth, wordsOf } from '../../utils/fitText';
import {
  around,
  fitNote,
  fitTitle,
  frameOf,
  inColumn,
  inRow,
  moveTexts,
  namesOn,
  smallestTitleSize,
  textRoomIn,
  timeOn,
  WORD_GAP,
} from './tiles';

const MOST_TAIL_LINES = 4;

/** The points by which a block's words move in from its edges, if there is room. */
const MOST_MARGIN = 2;

const areWhole = (fits) => fits.every((fit) => fit.isWhole);

/** The narrowest tile in which no word of the title is broken. */
export const leastWidthFor = ({ title }, view) =>
  Math.max(...wordsOf(title).map((word) => textWidth(word, smallestTitleSize(view)))) +
  TILE_PADDING.x;

/** The title, and the members where no column names them. Null if they cannot all be whole. */
function essentialsIn(room, event, view) {
  if (view.hasColumns) {
    const title = fitTitle(event.title, room, view);
    return title.isWhole ? inColumn([title]) : null;
  }
  const names = fitNote(namesOn(event, view), room, view);
  const above = fitTitle(event.title, { ...room, height: room.height - names.height }, view);
  if (areWhole([above, names])) return inColumn([above, names]);
  const rest = { ...room, width: room.width - WORD_GAP - names.width };
  const beside = fitTitle(event.title, rest, view);
  return areWhole([beside, names]) && names.lines === 1 ? inRow(beside, names) : null;
}

/** Adds the first of the wordings that is whole in the room below the texts. */
function withNote(texts, wordings, room, view) {
  const top = Math.max(TILE_PADDING.y, ...texts.map(bottomOf));
  const rest = { ...room, height: room.height + TILE_PADDING.y - top };
  const note = wordings.map((text) => fitNote(text, rest, view)).find((fit) => fit.isWhole);
  return note ? [...texts, { ...note, left: TILE_PADDING.x, top }] : texts;
}

/** A bar as a block, with the words that fit in its visible part. It `needsTail` if the title does not. */
export function blockTile(bar, agenda, view) {
  const { event } = bar.piece;
  const top = Math.max(bar.top, frameOf(bar.piece, bar.width, view).top);
  const room = { width: textRoomIn(bar.width), height: bottomOf(bar) - top - TILE_PADDING.y };
  const essentials = essentialsIn(room, event, view);
  const times = [timesOnDay(event, agenda, view.hour12), timeOn(event, agenda, view)];
  let texts = withNote(essentials ?? [], times, { ...room, mostLines: 1 }, view);
  if (essentials && event.location) texts = withNote(texts, [event.location], room, view);
  const used = around(texts);
  const margin = (spare) => Math.max(0, Math.min(spare / 2, MOST_MARGIN));
  return {
    ...bar,
    kind: 'block',
    texts: moveTexts(
      texts,
      bar.left + margin(bar.width - used.width),
      top + margin(bottomOf(bar) - top - used.height),
    ),
    needsTail: !essentials,
  };
}

/** Below the block, beside it, and last above it. */
function placesAround(block, { width, height }) {
  const flush = Math.max(width, block.width);
  const across = (top) =>
    [block.left, rightOf(block) - flush].map((left) => ({ left, top, width: flush, height }));
  return [
    ...across(bottomOf(block)),
    ...[rightOf(block), block.left - width].map((left) => ({
      left,
      top: block.top,
      width,
      height,
    })),
    ...across(block.top - height),
  ];
}

/** The block with its title in a tail that covers none of the boxes `taken`, if there is such a place. */
export function withTail(block, taken, dayWidth, view) {
  const { event } = block.piece;
  const frame = frameOf(block.piece, dayWidth, view);
  const narrowest = Math.max(block.width, leastWidthFor(event, view));
  for (const width of [narrowest, dayWidth / 2]) {
    const room = {
      width: textRoomIn(width),
      height: Infinity,
      mostLines: MOST_TAIL_LINES,
      isTight: true,
    };
    const texts = essentialsIn(room, event, view);
    const tail = texts && firstFree(placesAround(block, around(texts)), taken, frame);
    if (tail) {
      const moved = moveTexts(texts, tail.left, tail.top);
      const inTail = moved.map((text) => ({ ...text, isInTail: true }));
      return { ...block, tail, texts: [...block.texts, ...inTail] };
    }
  }
  return null;
}
