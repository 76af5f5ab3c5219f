// A wide day: a column of cards for each lane, with the meals in the gaps.
import { DAY_MINUTES } from '../../utils/days';
import { textWidth } from '../../utils/fitText';
import { conflictsFor } from '../calendar/conflicts';
import { EVERYONE } from '../family/members';
import { bottomOf, covers, firstFree, rightOf, spread, sum } from './boxes';
import { badgeRise, countCard, eventCard, mealCard, widthsWanted, wordsBoxOf } from './cards';
import { anchorOf, mostDriftAmong, namingRangeOf } from './dayLayout';

/** Of a card's share of its column, the points left free before it and after it. */
const MARGIN = { left: 2, right: 1 };
const MARGINS = MARGIN.left + MARGIN.right;

/** Widths at the usual text size: a card with two letters and an ellipsis, one with a word, and the most that one asks for. */
const NARROWEST_CARD = 34;
const LEGIBLE_CARD = 60;
const WIDEST_ASK = 110;

/** The minutes that a meal moves to keep clear of the cards. */
const MEAL_DRIFT = 75;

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

/** For each piece in each lane, the shares of the lane that its card would like. Hopeless crowds ask nothing. */
function cardsWanted({ lanes, agenda, width }, view) {
  const shareFor = (wanted) => Math.min(wanted, WIDEST_ASK * view.textScale) + MARGINS + 0.5;
  return lanes.flatMap((lane) =>
    lane.clusters
      .filter((cluster) => cluster.length * NARROWEST_CARD * view.textScale <= width)
      .flatMap((cluster) => {
        const atOnce = mostAtOnce(cluster);
        return cluster.map((piece) => {
          const [words, note, oneLine] = widthsWanted(piece, lane.person, agenda, view).map(
            shareFor,
          );
          return { lane, piece, size: cluster.length, atOnce, words, note, oneLine };
        });
      }),
  );
}

/**
 * The widths that the lanes ask for, as lists of `{ lane, width }`, the most pressing list first.
 * Every event should be readable in one of its lanes before any is readable in all.
 */
function widthsAsked(lanes, cards, view) {
  const narrowest = NARROWEST_CARD * view.textScale + 0.5;
  const forCards = (widthOf) => cards.map((card) => ({ ...card, width: widthOf(card) }));
  const forEvents = (widthOf) => {
    const widestFirst = forCards(widthOf).sort((a, b) => b.width - a.width);
    return [...new Map(widestFirst.map((ask) => [ask.piece, ask])).values()];
  };
  const forLanes = (some, widthOf) => some.map((lane) => ({ lane, width: widthOf(lane) }));
  const nameWidth = ({ person }) => headWidth(person !== EVERYONE && person.name, view);
  const busy = lanes.filter((lane) => lane.depth > 0);
  return [
    forLanes(busy, (lane) => Math.min(lane.depth, 2) * narrowest),
    forEvents((card) => card.atOnce * card.words),
    forCards((card) => card.atOnce * narrowest),
    forEvents((card) => card.size * card.words),
    forCards((card) => card.size * narrowest),
    forCards((card) => card.size * card.words),
    forCards((card) => card.size * card.note),
    forLanes(busy, nameWidth),
    forCards((card) => card.size * card.oneLine),
    forLanes(lanes, nameWidth),
  ];
}

/**
 * The `lanes` side by side. Each gets what it asks while there is room, and the busy ones most of
 * the rest. `isReadable` says whether a piece's words then fit its share of some lane.
 */
function spreadLanes(day, view) {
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
    ({ lane, size, words }) => size * words <= weights[lanes.indexOf(lane)],
  );
  return {
    lanes: spread(weights, width).map((column, index) => ({ ...lanes[index], ...column })),
    isReadable: (piece) => readable.some((card) => card.piece === piece),
  };
}

/** An event's card in a `slot`, below the cards above it. Null if that would be too far down. */
function placeCard(piece, slot, lane, day, view) {
  const { minuteHeight, cardSizes: sizes } = view;
  const [start, anchor, end] = [piece.start, anchorOf(piece), piece.end].map(
    (minutes) => minutes * minuteHeight,
  );
  const hasConflict = conflictsFor(piece.event, lane.person);
  const free = slot.bottom + (hasConflict ? badgeRise(sizes) - sizes.paddingY : 0);
  const room = {
    width: slot.width,
    height: end - 1 - Math.max(anchor, free),
    person: lane.person,
    hasBar: true,
    isRoomy: day.lanes.length === 1,
  };
  const card = eventCard(piece, room, day.agenda, view);

  // At the end of the daytime a card rises, so that its words stay in view.
  const latest = namingRangeOf(piece).end * minuteHeight - card.height;
  const wordsTop = Math.max(free, Math.min(anchor, latest));
  const top = Math.max(free, Math.min(start, wordsTop));
  const bottom = Math.max(end - 1, wordsTop + card.height);
  if (
    wordsTop - anchor > mostDriftAmong(day.pieces) * minuteHeight ||
    bottom > DAY_MINUTES * minuteHeight
  )
    return null;

  const barTop = Math.max(start, slot.highestBar);
  return {
    ...card,
    left: slot.left,
    top,
    height: bottom - top,
    wordsTop: wordsTop - top,
    bar: { top: barTop - top, height: Math.max(0, end - 1 - barTop) },
  };
}

/** The cards with a "+N" in the first gap between their words. With no gap, it counts those that it covers too. */
function withCount(cards, counted, lane, view) {
  const room = { width: lane.width - MARGINS, person: lane.person };
  const { width, height } = countCard(counted, room, view);
  const last = namingRangeOf(counted[0]).end * view.minuteHeight - height;
  const wanted = Math.min(anchorOf(counted[0]) * view.minuteHeight, last);
  const words = cards.map(wordsBoxOf);
  const tops = [wanted, ...words.map(bottomOf).filter((top) => top > wanted && top <= last)];
  const boxes = tops.map((top) => ({ left: lane.left + MARGIN.left, top, width, height }));
  const box = firstFree(boxes, words) ?? boxes[0];
  const isCovered = (card) => covers(box, wordsBoxOf(card));
  const pieces = [...counted, ...cards.filter(isCovered).map((card) => card.piece)];
  return [
    ...cards.filter((card) => !isCovered(card)),
    { ...countCard(pieces, room, view), ...box },
  ];
}

/**
 * The number of slots in which a cluster stands side by side: one for each piece, which makes them
 * `column / clusterSize` wide. Only if an event could then be read nowhere do pieces that follow
 * one another share a slot. A crowd gets as many slots as have room for a word.
 */
function slotCount(cluster, lane, { isReadable }, view) {
  const fitting = (width) => Math.floor(lane.width / (width * view.textScale));
  const most = fitting(NARROWEST_CARD);
  if (cluster.length <= most && cluster.every(isReadable)) return cluster.length;
  const atOnce = mostAtOnce(cluster);
  return atOnce <= most ? atOnce : Math.max(Math.min(1, most), fitting(LEGIBLE_CARD));
}

/** A lane's cards, and a "+N" for the pieces that found no slot, along with those already `counted`. */
function placeLane(lane, day, view, counted = []) {
  const cards = [];
  let bottom = 0;
  for (const cluster of lane.clusters) {
    const count = slotCount(cluster, lane, day, view);
    const slots = spread(Array(count).fill(1), lane.width, lane.left).map((column, index) => ({
      left: column.left + MARGIN.left,
      width: column.width - MARGINS,
      // Only along the column's edge can a bar pass the cluster above without crossing its words.
      highestBar: index === 0 ? 0 : bottom,
      bottom,
      end: 0,
    }));
    cluster.forEach((piece, index) => {
      const [emptiest] = slots
        .filter(({ end }) => end <= piece.start)
        .sort((a, b) => a.bottom - b.bottom);
      const slot = slots[index] ?? emptiest;
      const card = slot && placeCard(piece, slot, lane, day, view);
      if (!card) return counted.push(piece);
      cards.push(card);
      Object.assign(slot, { end: piece.end, bottom: bottomOf(card) + 1 });
      bottom = Math.max(bottom, slot.bottom);
    });
  }
  return counted.length > 0 ? withCount(cards, counted, lane, view) : cards;
}

/** A meal near its time: clear of the cards, or else of their words. Undefined if it has no room. */
function placeMeal(piece, cards, day, view) {
  const wanted = piece.start * view.minuteHeight;
  const meal = mealCard(piece, day.width - MARGINS, view);
  const rise = badgeRise(view.cardSizes);
  const withBadge = (box) => ({ ...box, top: box.top - rise, height: box.height + rise });
  const words = cards.map((card) =>
    (card.hasConflict ? withBadge : (box) => box)(wordsBoxOf(card)),
  );

  const clearOf = (taken, lefts, drift) => {
    const boxes = [wanted, ...taken.flatMap((box) => [bottomOf(box), box.top - meal.height])]
      .filter((top) => Math.abs(top - wanted) <= drift * view.minuteHeight)
      .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted))
      .flatMap((top) =>
        lefts.map((left) => ({ left, top, width: meal.width, height: meal.height })),
      )
      .filter((box) => rightOf(box) <= day.width);
    return firstFree(boxes, taken);
  };
  const lefts = day.lanes.map((lane) => lane.left + MARGIN.left);
  const rightmost = day.width - meal.width - MARGIN.right;
  const box =
    clearOf([...cards, ...words], [...lefts, rightmost], MEAL_DRIFT) ??
    clearOf(words, [rightmost], 2 * MEAL_DRIFT);
  return box && { ...meal, ...box };
}

/** An event in several columns has a card in each. Screen readers and the Tab key meet the most readable. */
function markSpoken(cards) {
  const spoken = new Map();
  for (const card of cards.filter(({ kind }) => kind === 'event')) {
    const earlier = spoken.get(card.piece);
    if (!earlier || (card.title.isWhole && !earlier.title.isWhole)) spoken.set(card.piece, card);
  }
  return cards.map((card) =>
    spoken.get(card.piece) === card ? { ...card, isSpoken: true } : card,
  );
}

/** Where a meal finds no room, the day's meals are counted in the last lane. */
export function placeWideDay(unplaced, view) {
  const day = { ...unplaced, ...spreadLanes(unplaced, view) };
  const { lanes, meals } = day;
  let cards = lanes.flatMap((lane) => placeLane(lane, day, view));
  for (const piece of meals) {
    const meal = placeMeal(piece, cards, day, view);
    if (!meal) {
      const countedIn = (lane) => (lane === lanes.at(-1) ? [...meals] : []);
      cards = lanes.flatMap((lane) => placeLane(lane, day, view, countedIn(lane)));
      break;
    }
    cards.push(meal);
  }
  return { form: 'wide', lanes, rails: [], cards: markSpoken(cards.sort((a, b) => a.top - b.top)) };
}
