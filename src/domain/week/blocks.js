// A day of filled blocks. Each step gives null where it would have to cut or hide a word.
import { BADGE_SIZE, GRID_TEXT } from '../../config/week';
import { isFirstOfEvent, placeBars, spreadLanes } from './bars';
import { blockTile, leastWidthFor, withTail } from './blockWords';
import { bottomOf, firstFree, rightOf, sum } from './boxes';
import { mealTile } from './captionTiles';
import { laneOf } from './dayLayout';
import { textWidth } from '../../utils/fitText';
import { frameOf, moveTile } from './tiles';

/** Below this width a finger cannot pick one block of a cluster. */
const THINNEST_BLOCK = 20;

/** Ever more modest wishes: the most that one block asks for, and whether a head shows its name. */
const WISHES = [
  { block: 84, isNamed: true },
  { block: 60, isNamed: true },
  { block: 60 },
  { block: 44 },
];
const INITIAL_WIDTH = 18;

/** How far a badge may stand above its block to keep clear of the title. */
const BADGE_RISES = [6, BADGE_SIZE - 3, BADGE_SIZE - 1];

function wishedWidth({ person, clusters }, { block, isNamed }, view) {
  const { textScale } = view;
  const head = isNamed
    ? textWidth(person.name, GRID_TEXT.note[0] * textScale) + 2
    : INITIAL_WIDTH * textScale;
  const wishOf = ({ event }) => Math.min(leastWidthFor(event, view) + 1, block * textScale);
  return Math.max(
    head,
    ...clusters.map((pieces) => pieces.length * Math.max(...pieces.map(wishOf))),
  );
}

/** Each lane gets what its longest words need, and most of what is left goes to the busy ones. */
function laneWeights(lanes, width, view) {
  if (lanes.length === 1) return [1];
  let wished;
  for (const wish of WISHES) {
    wished = lanes.map((lane) => wishedWidth(lane, wish, view));
    if (sum(wished) <= width) break;
  }
  const shares = lanes.map(({ depth }) => 1 + 3 * depth);
  const extra = Math.max(0, width - sum(wished)) / sum(shares);
  return wished.map((wish, index) => wish + extra * shares[index]);
}

const wordsAndBadges = (tiles) =>
  tiles.flatMap(({ texts, badge }) => (badge ? [...texts, badge] : texts));

const everything = (tiles) =>
  tiles.flatMap((tile) => [tile, tile.badge, tile.tail].filter(Boolean));

/** On one of the block's corners, where it hides no word. */
function withBadge(block, tiles, dayWidth) {
  const corners = [...BADGE_RISES.map((rise) => block.top - rise), bottomOf(block) - BADGE_SIZE / 2]
    .flatMap((top) => [rightOf(block) - BADGE_SIZE, block.left].map((left) => ({ left, top })))
    .map((corner) => ({ ...corner, width: BADGE_SIZE, height: BADGE_SIZE }));
  const frame = { left: 0, top: 0, width: dayWidth, height: Infinity };
  const badge = firstFree(corners, wordsAndBadges(tiles), frame);
  return badge && { ...block, badge };
}

/** At its time, where no block is, or else over a part of one that has no words. */
function placeMeal(piece, tiles, dayWidth, view) {
  const tile = mealTile(piece, dayWidth, view);
  const top = piece.start * view.minuteHeight;
  const at = (left) => ({ left, top, width: tile.width, height: tile.height });
  const frame = frameOf(piece, dayWidth, view);
  const lefts = [0, ...tiles.map((other) => rightOf(other) + 1)].sort((a, b) => a - b);
  const place =
    firstFree(lefts.map(at), everything(tiles), frame) ??
    firstFree([at(dayWidth - tile.width - 3)], wordsAndBadges(tiles), frame);
  return place && moveTile(tile, place.left, top);
}

/** Changes each tile that passes `isDue` in turn, so that each sees what those before it took. */
function changeEach(tiles, isDue, change) {
  const changed = [...tiles];
  for (const [index, tile] of tiles.entries()) {
    if (isDue(tile)) changed[index] = change(tile, changed);
    if (!changed[index]) return null;
  }
  return changed;
}

/** Null if the day cannot be drawn as blocks with every title whole. */
export function placeBlocks({ agenda, pieces, meals, width, ...day }, view) {
  const unplaced = view.hasColumns ? day.lanes : [laneOf(pieces)];
  if (sum(unplaced.map((lane) => lane.depth)) * THINNEST_BLOCK > width) return null;
  const lanes = spreadLanes(unplaced, laneWeights(unplaced, width, view), width);
  const bars = placeBars(lanes, view);
  const blocks = bars.map((bar) => ({
    ...blockTile(bar, agenda, view),
    isRepeat: !isFirstOfEvent(bar, bars),
  }));

  const placed = changeEach(
    blocks,
    (block) => block.hasConflict,
    (block, others) => withBadge(block, others, width),
  );
  if (!placed) return null;
  for (const piece of meals) {
    const meal = placeMeal(piece, placed, width, view);
    if (!meal) return null;
    placed.push(meal);
  }
  const tiles = changeEach(
    placed,
    (tile) => tile.needsTail,
    (block, others) => withTail(block, everything(others), width, view),
  );
  return tiles && { form: 'blocks', lanes, rails: [], tiles: tiles.sort((a, b) => a.top - b.top) };
}
