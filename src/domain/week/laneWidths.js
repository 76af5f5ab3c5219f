// How a wide day's width is shared out: among its lanes, and in a lane among events that overlap.
import { textWidth } from '../../utils/fitText';
import { EVERYONE } from '../family/members';
import { spread, sum } from './boxes';
import { widthsWanted } from './cards';

/** Of a card's share of its column, the points left free before it and after it. */
export const MARGIN = { left: 2, right: 1 };
export const MARGINS = MARGIN.left + MARGIN.right;

/** Widths at the usual text size: a card with two letters and an ellipsis, one with a word, and the most that one asks for. */
const NARROWEST_CARD = 34;
const LEGIBLE_CARD = 60;
const WIDEST_ASK = 110;

export const HEAD_AVATAR = 20;

/** The width of a column's head, with its avatar alone or with the name beside it. */
export const headWidth = (name, { textScale, cardSizes }) =>
  (HEAD_AVATAR + 6) * textScale + (name ? textWidth(name, cardSizes.title.drawn) + 2 : 0);

/** The most pieces of a cluster that run at one time. */
function mostAtOnce(cluster) {
  const ends = cluster.map(({ end }) => end).sort((a, b) => a - b);
  let ended = 0;
  return cluster.reduce((most, { start }, index) => {
    while (ends[ended] <= start) ended++;
    return Math.max(most, index + 1 - ended);
  }, 0);
}

/** Each piece in each lane, with the widths that its card would like. A crowd that cannot fit asks for none. */
const cardsWanted = ({ lanes, agenda, width }, view) =>
  lanes.flatMap((lane) =>
    lane.clusters
      .filter((cluster) => cluster.length * NARROWEST_CARD * view.textScale <= width)
      .flatMap((cluster) => {
        const crowd = { lane, size: cluster.length, atOnce: mostAtOnce(cluster) };
        return cluster.map((piece) => ({
          ...crowd,
          ...widthsWanted(piece, lane.person, agenda, view),
          piece,
        }));
      }),
  );

/** The width of a lane that holds `count` cards side by side, with a little to spare for rounding. */
const widthFor = (count, cardWidth, { textScale }) =>
  count * (Math.min(cardWidth, WIDEST_ASK * textScale) + MARGINS + 0.5);

/** The widths that the lanes ask for, as lists of `{ lane, width }`, the most pressing list first. */
function widthsAsked(lanes, cards, view) {
  const narrowest = NARROWEST_CARD * view.textScale - MARGINS;
  const forCards = (widthOf) => cards.map((card) => ({ ...card, width: widthOf(card) }));
  const forLanes = (some, widthOf) => some.map((lane) => ({ lane, width: widthOf(lane) }));
  const cheapestPerEvent = (asks) => [
    ...new Map(asks.sort((a, b) => b.width - a.width).map((ask) => [ask.piece, ask])).values(),
  ];
  const nameWidth = ({ person }) => headWidth(person !== EVERYONE && person.name, view);
  const busy = lanes.filter((lane) => lane.depth > 0);
  return [
    // A clash shows side by side.
    forLanes(busy, ({ depth }) => widthFor(Math.min(depth, 2), narrowest, view)),
    forCards(({ atOnce }) => widthFor(Math.min(atOnce, 3), narrowest, view)),
    // Every event can be read in one of its lanes, and none is counted.
    cheapestPerEvent(forCards(({ atOnce, least }) => widthFor(atOnce, least, view))),
    forCards(({ atOnce }) => widthFor(atOnce, narrowest, view)),
    // Every card has a slot of its own, and can be read.
    cheapestPerEvent(forCards(({ size, least }) => widthFor(size, least, view))),
    forCards(({ size }) => widthFor(size, narrowest, view)),
    forCards(({ size, least }) => widthFor(size, least, view)),
    // The rest is comfort.
    forCards(({ size, neat }) => widthFor(size, neat, view)),
    forLanes(busy, nameWidth),
    forCards(({ size, oneLine }) => widthFor(size, oneLine, view)),
    forLanes(lanes, nameWidth),
  ];
}

/**
 * The `lanes` side by side. Each gets what it asks while there is room, and the busy ones most of
 * the rest. `isReadable` says whether a piece's words then fit its share of some lane.
 */
export function spreadLanes(day, view) {
  const { lanes, width } = day;
  if (lanes.length === 1)
    return { lanes: [{ ...lanes[0], left: 0, width }], isReadable: () => true };

  const cards = cardsWanted(day, view);
  const granted = new Map(lanes.map((lane) => [lane, headWidth('', view)]));
  let spare = width - sum([...granted.values()]);
  for (const asks of widthsAsked(lanes, cards, view)) {
    for (const ask of asks.sort((a, b) => a.width - b.width)) {
      const more = ask.width - granted.get(ask.lane);
      if (more <= 0 || more > spare) continue;
      granted.set(ask.lane, ask.width);
      spare -= more;
    }
  }
  const claims = lanes.map(({ depth }) => 0.2 + Math.min(depth, 4));
  const unit = Math.max(0, spare) / sum(claims);
  const weights = lanes.map((lane, index) => granted.get(lane) + unit * claims[index]);
  const readable = cards.filter(
    ({ lane, size, least }) => widthFor(size, least, view) <= weights[lanes.indexOf(lane)],
  );
  return {
    lanes: spread(weights, width).map((column, index) => ({ ...lanes[index], ...column })),
    isReadable: (piece) => readable.some((card) => card.piece === piece),
  };
}

/**
 * The number of slots in which a cluster stands side by side: one for each piece, which makes them
 * `column / clusterSize` wide. Only if an event could then be read nowhere do pieces that follow
 * one another share a slot. A crowd gets as many slots as have room for a word.
 */
export function slotCount(cluster, lane, { isReadable }, view) {
  const fitting = (width) => Math.floor(lane.width / (width * view.textScale));
  const most = fitting(NARROWEST_CARD);
  if (cluster.length <= most && cluster.every(isReadable)) return cluster.length;
  const atOnce = mostAtOnce(cluster);
  return atOnce <= most ? atOnce : Math.max(Math.min(1, most), fitting(LEGIBLE_CARD));
}
