// Turns a day's lanes and meals into rectangles, in points from the day's left edge and midnight.
import { MEAL_MINUTES, MEAL_SLOTS } from '../../config/meals';
import { joined, overlaps, spanOf } from '../../utils/intervals';

/** Below this width a finger cannot pick one block of a cluster. */
const THINNEST_TARGET = 16;
const MEAL_STRIP = 20;
/** In a phone's narrow day a meal is a mere tab, so that the events keep their titles. */
const MEAL_TAB = 5;
const SLOT_MINUTES = 30;
const EMPTY_LANE_WEIGHT = 1;

/** Side by side, with widths in proportion to the weights. */
function spread(weights, total) {
  const sum = weights.reduce((a, b) => a + b, 0);
  let left = 0;
  return weights.map((weight) => {
    const width = (total * weight) / sum;
    left += width;
    return { left: left - width, width };
  });
}

/** The seven days' columns. The one at `wideIndex`, if any, takes `wideShare` of the width. */
export function dayColumns(total, wideIndex, wideShare) {
  const wideWeight = (6 * wideShare) / (1 - wideShare);
  const weights = Array.from({ length: 7 }, (_, index) => (index === wideIndex ? wideWeight : 1));
  return spread(weights, total);
}

/** In a narrow day an empty lane shrinks, and one with overlaps gets the most room. */
function narrowWeight({ clusters }) {
  const most = clusters.reduce((size, cluster) => Math.max(size, cluster.length), 0);
  return most === 0 ? EMPTY_LANE_WEIGHT : 1 + 1.75 * Math.min(most, 3);
}

function placeLanes(lanes, width, isWide) {
  const columns = spread(isWide ? lanes.map(() => 1) : lanes.map(narrowWeight), width);
  return lanes.map((lane, index) => ({
    id: lane.id,
    ...columns[index],
    clusters: lane.clusters.map((pieces) => {
      const blockWidth = columns[index].width / pieces.length;
      const isTooThin = pieces.length > 1 && blockWidth < THINNEST_TARGET;
      return { pieces, blockWidth, isTooThin, ...spanOf(pieces) };
    }),
  }));
}

/** The widest stretch of the day's width that no cluster takes up during an interval. */
function widestGap(lanes, width, interval) {
  const taken = lanes
    .filter((lane) => lane.clusters.some((cluster) => overlaps(cluster, interval)))
    .map((lane) => ({ start: lane.left, end: lane.left + lane.width }));
  const walls = joined([...taken, { start: width, end: width }]);
  return walls
    .map((wall, index) => {
      const left = walls[index - 1]?.end ?? 0;
      return { left, width: wall.start - left };
    })
    .reduce((widest, gap) => (gap.width > widest.width ? gap : widest));
}

const placeMeals = (meals, lanes, width) =>
  meals.map((meal) => {
    const start = MEAL_SLOTS.find(({ id }) => id === meal.slot).minutes;
    const interval = { start, end: start + MEAL_MINUTES };
    return { ...meal, ...interval, ...widestGap(lanes, width, interval) };
  });

/**
 * `{ lanes, meals }`, each with its `left` and `width`. A meal goes where no event is; if there is
 * no such place, the lanes give up a strip at the day's edge.
 */
export function placeDay(layout, meals, width, isWide) {
  const place = (lanesWidth) => {
    const lanes = placeLanes(layout, lanesWidth, isWide);
    return { lanes, meals: placeMeals(meals, lanes, width) };
  };
  const strip = width >= 3 * MEAL_STRIP ? MEAL_STRIP : MEAL_TAB;
  const placed = place(width);
  return placed.meals.every((meal) => meal.width >= strip) ? placed : place(width - strip);
}

const indexAt = (columns, x) => columns.findLastIndex(({ left }) => left <= Math.max(0, x));

/** What a tap on a week means: the day, lane and half hour, and a cluster too thin to hit, if any. */
export function slotAt(days, x, minutes) {
  const { agenda, column, lanes } =
    days[
      indexAt(
        days.map((day) => day.column),
        x,
      )
    ];
  const lane = lanes[indexAt(lanes, x - column.left)];
  const start = Math.floor(minutes / SLOT_MINUTES) * SLOT_MINUTES;
  const thinCluster = lane.clusters.find(
    (cluster) => cluster.isTooThin && cluster.start <= minutes && minutes < cluster.end,
  );
  const left = column.left + lane.left;
  return { day: agenda.day, lane, left, start, end: start + SLOT_MINUTES, thinCluster };
}

/** How many of a day's events lie wholly before, and wholly after, the visible minutes. */
export function countOutside(lanes, visible) {
  const pieces = [
    ...new Set(lanes.flatMap((lane) => lane.clusters.flatMap(({ pieces }) => pieces))),
  ];
  return {
    earlier: pieces.filter((piece) => piece.end <= visible.start).length,
    later: pieces.filter((piece) => piece.start >= visible.end).length,
  };
}
