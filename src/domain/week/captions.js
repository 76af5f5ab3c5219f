// A captioned day: the lanes as rails, and beside them a caption for each event and meal.
import { placeBars } from './bars';
import { captionTile, countTile, mealTile } from './captionTiles';
import { namingRangeOf } from './dayLayout';
import { spreadRails, wantedRailsWidth } from './rails';
import { stack } from './stack';
import { moveTile } from './tiles';

const GAP = 2;

/** No caption is further from its start than this many minutes. */
export const MOST_DRIFT = 180;

/** The ways to set a day, in the order in which they are tried. `rails` is their share of its width. */
const ROOMY = { rails: 0.22, drift: 100 };
const TIGHT = { rails: 0.14, drift: MOST_DRIFT, isTight: true };

/** A day that is full from end to end has no free time to drift into. */
const FULL = { ...TIGHT, rails: ROOMY.rails, drift: 45 };
const FULL_FROM = 36;

const anchorOf = (piece) => Math.max(piece.start, namingRangeOf(piece).start);

/** Packs captions as high as they may go, to find which have room with `spare` points left over. */
function admit(pieces, tileOf, drift, spare, { minuteHeight }) {
  const named = [];
  const counted = [];
  let bottom = 0;
  for (const piece of pieces) {
    const range = namingRangeOf(piece);
    const anchor = anchorOf(piece);
    const least = Math.max(range.start, anchor - drift) * minuteHeight;
    const lowest = (anchor + drift) * minuteHeight;
    const top = Math.max(bottom, least);
    const floor = range.end * minuteHeight;
    // Text is fitted only where it may find room, which keeps a day of thousands cheap.
    const tile = top + spare <= Math.min(lowest, floor - spare) ? tileOf(piece) : null;
    const most = tile && Math.min(lowest, floor - tile.height);
    if (tile && top + spare <= most) {
      named.push({ tile, height: tile.height + GAP, wanted: anchor * minuteHeight, least, most });
      bottom = top + tile.height + GAP;
    } else {
      counted.push(piece);
    }
  }
  return { named, counted };
}

/** The captions with a "+N" after those that crowded the last piece out. */
function withCount({ named, counted }, width, view) {
  const tile = countTile(counted, width, view);
  const last = counted.at(-1);
  const wanted = anchorOf(last) * view.minuteHeight;
  const before = named.filter((item) => item.wanted <= wanted);
  const most = namingRangeOf(last).end * view.minuteHeight - tile.height;
  const count = { tile, height: tile.height + GAP, wanted, least: 0, most };
  return [...before, count, ...named.slice(before.length)];
}

function arrange(day, pieces, { rails, drift, isTight }, view) {
  const { agenda, isWide } = day;
  const wanted = isWide || day.lanes.length > 1 ? Infinity : wantedRailsWidth(day.lanes);
  const railsWidth = Math.min(day.width * rails, wanted);
  const width = day.width - railsWidth - GAP - 1;
  const tileOf = (piece) =>
    piece.meal
      ? { ...mealTile(piece, width, view), width }
      : captionTile(piece, agenda, { width, isWide, isTight }, view);

  const { named, counted } = admit(pieces, tileOf, drift, 0, view);
  if (counted.length === 0) return { railsWidth, items: named };
  const spare = countTile(counted, width, view).height + GAP;
  return { railsWidth, items: withCount(admit(pieces, tileOf, drift, spare, view), width, view) };
}

const namesAll = ({ items }) =>
  items.every(({ tile }) => tile.kind !== 'count' && tile.texts.at(-1).isWhole);

function bestArrangement(day, view) {
  const pieces = [...day.pieces, ...day.meals].sort((a, b) => anchorOf(a) - anchorOf(b));
  if (pieces.length >= FULL_FROM) return arrange(day, pieces, FULL, view);
  const roomy = arrange(day, pieces, ROOMY, view);
  return namesAll(roomy) ? roomy : arrange(day, pieces, TIGHT, view);
}

/** What there is no room to name is counted in one "+N", and has no rail. */
export function placeCaptions(day, view) {
  const { railsWidth, items } = bestArrangement(day, view);
  const tops = stack(items);
  const tiles = items.map(({ tile }, index) => moveTile(tile, railsWidth + 1, tops[index]));
  const named = new Set(tiles.map((tile) => tile.piece));
  const lanes = spreadRails(day.lanes, railsWidth);
  const rails = placeBars(lanes, view, (piece) => named.has(piece));
  return { form: 'captioned', lanes, rails, tiles };
}
