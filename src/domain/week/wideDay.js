// A wide day: a column of cards for each lane, with the meals in the gaps.
import { DAY_MINUTES } from '../../utils/days';
import { conflictsFor } from '../calendar/conflicts';
import { bottomOf, covers, firstFree, rightOf, spread } from './boxes';
import { badgeRise, countCard, eventCard, mealCard, wordsBoxOf } from './cards';
import { anchorOf, mostDriftAmong, namingRangeOf } from './dayLayout';
import { MARGIN, MARGINS, slotCount, spreadLanes } from './laneWidths';

/** The minutes that a meal moves to keep clear of the cards. */
const MEAL_DRIFT = 75;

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
  const isAdrift = wordsTop - anchor > mostDriftAmong(day.pieces) * minuteHeight;
  if (isAdrift || bottom > DAY_MINUTES * minuteHeight) return null;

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

/** The part of a placed card that nothing may cover. */
function wordsAndBadgeOf(card, { cardSizes }) {
  const words = wordsBoxOf(card);
  if (card.kind !== 'event' || !card.hasConflict) return words;
  const top = card.top - badgeRise(cardSizes);
  return { ...words, top, height: bottomOf(words) - top };
}

/** The cards with a "+N" in the first gap between their words. With no gap, it counts those that it covers too. */
function withCount(cards, counted, lane, view) {
  const room = { width: lane.width - MARGINS, person: lane.person };
  const { width, height } = countCard(counted, room, view);
  const last = namingRangeOf(counted[0]).end * view.minuteHeight - height;
  const wanted = Math.min(anchorOf(counted[0]) * view.minuteHeight, last);
  const words = cards.map((card) => wordsAndBadgeOf(card, view));
  const below = words.map((box) => bottomOf(box) + 1);
  const tops = [wanted, ...below.filter((top) => top > wanted && top <= last)];
  const boxes = tops.map((top) => ({ left: lane.left + MARGIN.left, top, width, height }));
  const box = firstFree(boxes, words) ?? boxes[0];
  const isCovered = (card) => covers(box, wordsAndBadgeOf(card, view));
  const pieces = [...counted, ...cards.filter(isCovered).map((card) => card.piece)];
  return [
    ...cards.filter((card) => !isCovered(card)),
    { ...countCard(pieces, room, view), ...box },
  ];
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
  const words = cards.map((card) => wordsAndBadgeOf(card, view));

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
