// A narrow day: its lanes as thin rails. A captioned one has a card for each event beside them.
import { BADGE_SIZE } from '../../config/week';
import { conflictsFor } from '../calendar/conflicts';
import { firstFree, spread, stack, sum } from './boxes';
import { badgeRise, countCard, eventCard, mealCard } from './cards';
import { anchorOf, mostDriftAmong, namingRangeOf } from './dayLayout';

const RAIL_WIDTH = 4;
const WIDEST_TRACK = 21;
const TRACK_LEFT = 2;

/** More rails than this in a slim day would be a smear. */
const MOST_SLIM_EVENTS = 24;

/** The width that the rails take beside captions: the same on every day, so that each member has one place. */
export const trackWidth = ({ people, textScale }) =>
  Math.min(Math.max(people.length, 3) * RAIL_WIDTH, WIDEST_TRACK) * textScale;

/** The lanes side by side in a track. A clash widens its own, and the empty ones give way to it. */
function spreadRails(lanes, width) {
  const busy = lanes.map(({ depth }) => Math.min(depth, 3));
  const spare = lanes.length - sum(busy);
  const empty = Math.max(0.2, spare / busy.filter((weight) => weight === 0).length);
  const columns = spread(
    busy.map((weight) => weight || empty),
    width,
    TRACK_LEFT,
  );
  return lanes.map((lane, index) => ({ ...lane, ...columns[index] }));
}

/** A rail at `column / clusterSize` for each piece that passes `isDrawn`, from top to bottom. */
function placeRails(lanes, { minuteHeight }, isDrawn = () => true) {
  const rails = [];
  for (const { person, clusters, left, width } of lanes) {
    for (const cluster of clusters) {
      const share = width / cluster.length;
      // Whole points keep rails of one width alike on any screen.
      const railWidth = Math.max(share / 2, Math.floor(share - (cluster.length > 1 ? 1 : 0.4)));
      cluster.forEach((piece, index) => {
        if (!isDrawn(piece)) return;
        rails.push({
          piece,
          event: piece.event,
          person,
          left: left + index * share,
          top: piece.start * minuteHeight,
          width: railWidth,
          height: (piece.end - piece.start) * minuteHeight - 1,
        });
      });
    }
  }
  return rails.sort((a, b) => a.top - b.top);
}

/**
 * Packs the cards as high as they may go, to find which have room with `spare` points left over.
 * Those are `named`, as items for `stack`, and the rest are `counted`.
 */
function admit(pieces, cardOf, spare, { minuteHeight, cardSizes: sizes }) {
  const drift = mostDriftAmong(pieces) * minuteHeight;
  const named = [];
  const counted = [];
  let bottom = 0;
  pieces.forEach((piece, index) => {
    const range = namingRangeOf(piece);
    const anchor = anchorOf(piece) * minuteHeight;
    const above = piece.event?.conflict ? badgeRise(sizes) - sizes.paddingY - sizes.gap : 0;
    const least = Math.max(range.start * minuteHeight, anchor - drift) - above;
    const top = Math.max(bottom, least);
    const floor = range.end * minuteHeight;
    const next = pieces[index + 1] ? anchorOf(pieces[index + 1]) * minuteHeight : floor;
    // Text is fitted only where it may find room, which keeps a day of thousands cheap.
    const card = top + spare <= Math.min(anchor + drift, floor) && cardOf(piece, next - anchor);
    const most = card && Math.min(anchor + drift, floor - card.height) - above;
    if (!card || top + spare > most) return counted.push(piece);
    const height = above + card.height + sizes.gap;
    named.push({ card, above, height, wanted: anchor - above, least, most });
    bottom = top + height;
  });
  return { named, counted };
}

/** The items of the cards that have room, with a "+N" after those that crowded the last piece out. */
function nameOrCount(pieces, cardOf, room, view) {
  const unhindered = admit(pieces, cardOf, 0, view);
  if (unhindered.counted.length === 0) return unhindered.named;

  const height = countCard([], room, view).height + view.cardSizes.gap;
  const { named, counted } = admit(pieces, cardOf, height, view);
  const card = countCard(counted, room, view);
  const wanted = anchorOf(counted.at(-1)) * view.minuteHeight;
  const most = namingRangeOf(counted.at(-1)).end * view.minuteHeight - card.height;
  const before = named.filter((item) => item.wanted + item.above <= wanted + 0.01);
  const count = { card, above: 0, height, wanted, least: 0, most };
  return [...before, count, ...named.slice(before.length)];
}

/** What there is no room to name is counted in one "+N", and has no rail. */
export function placeCaptionedDay(day, view) {
  const left = TRACK_LEFT + trackWidth(view);
  const room = { width: day.width - left - 1.5, person: view.chosen, isRoomy: day.isWide };
  const cardOf = (piece, height) =>
    piece.meal
      ? mealCard(piece, room.width, view)
      : { ...eventCard(piece, { ...room, height }, day.agenda, view), isSpoken: true };
  const pieces = [...day.pieces, ...day.meals].sort((a, b) => anchorOf(a) - anchorOf(b));
  const items = nameOrCount(pieces, cardOf, room, view);
  const tops = stack(items);
  const cards = items.map(({ card, above }, index) => ({
    ...card,
    left,
    top: tops[index] + above,
  }));

  const named = new Set(cards.map((card) => card.piece));
  const lanes = spreadRails(day.lanes, trackWidth(view));
  const rails = placeRails(lanes, view, (piece) => named.has(piece));
  return { form: 'captioned', lanes, rails, cards };
}

/** Rails and badges only, or nothing but a count if the day is crowded. */
export function placeSlimDay({ pieces, width, ...day }, view) {
  const lanes = spreadRails(day.lanes, width - TRACK_LEFT);
  if (pieces.length > MOST_SLIM_EVENTS) {
    const top = pieces[Math.floor(pieces.length / 2)].start * view.minuteHeight;
    const count = countCard(pieces, { width: width - 2, person: view.chosen }, view);
    return { form: 'slim', lanes, rails: [], cards: [{ ...count, left: 1.5, top }] };
  }

  // Badges at the same height would hide each other, so one stands for them all.
  const badges = [];
  function badgeOf(rail) {
    const left = Math.max(0, Math.min(rail.left - BADGE_SIZE / 2, width - BADGE_SIZE));
    const top = Math.max(0, rail.top - BADGE_SIZE + 2);
    const badge = firstFree([{ left, top, width: BADGE_SIZE, height: BADGE_SIZE }], badges);
    if (badge) badges.push(badge);
    return badge;
  }

  const rails = placeRails(lanes, view).map((rail, _, all) => ({
    ...rail,
    isSpoken: all.find(({ piece }) => piece === rail.piece) === rail,
    badge: conflictsFor(rail.event, rail.person) ? badgeOf(rail) : undefined,
  }));
  return { form: 'slim', lanes, rails, cards: [] };
}
