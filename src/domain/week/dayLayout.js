// Where a day's events go, in wall-clock minutes and lanes. Sizes in points come later.
import { MEAL_MINUTES } from '../../config/meals';
import { DAYTIME, DAYTIME_MARGIN } from '../../config/week';
import { DAY_MINUTES, MINUTE, minutesOf } from '../../utils/days';
import { byStart, clustersOf, overlaps } from '../../utils/intervals';
import { belongsTo, EVERYONE } from '../family/members';
import { slotById } from '../meals/plan';

const SHORTEST_PIECE = 15;
const FULL_DAY = DAY_MINUTES * MINUTE;

export const isBanner = (event) => event.allDay || event.end - event.start >= FULL_DAY;

/** The events of the chosen member, or all if none is chosen. */
export const eventsFor = (events, chosen) =>
  chosen ? events.filter((event) => belongsTo(event, chosen.id)) : events;

function minutesOn(day, instant) {
  if (instant <= day.start) return 0;
  if (instant >= day.end) return DAY_MINUTES;
  // Only on a day when the clocks change does the wall clock differ from the time that passed.
  return day.end - day.start === FULL_DAY
    ? Math.floor((instant - day.start) / MINUTE)
    : minutesOf(instant);
}

function pieceOf(event, day) {
  const start = Math.min(minutesOn(day, event.start), DAY_MINUTES - SHORTEST_PIECE);
  return { event, start, end: Math.max(minutesOn(day, event.end), start + SHORTEST_PIECE) };
}

/** The part of each timed event that is drawn on a day, as `{ event, start, end }`, by start. */
export const piecesOf = (agenda, chosen) =>
  eventsFor(agenda.events, chosen)
    .filter((event) => !isBanner(event))
    .map((event) => pieceOf(event, agenda))
    .sort(byStart);

/** A day's meals as `{ meal, start, end }`. */
export const mealPiecesOf = (agenda) =>
  agenda.meals.map((meal) => {
    const start = slotById(meal.slot).minutes;
    return { meal, start, end: start + MEAL_MINUTES };
  });

/**
 * A person's column, or without one everybody's. A cluster is the pieces that overlap as drawn,
 * directly or through others, and `depth` is the size of the largest.
 */
export function laneOf(pieces, person) {
  const clusters = clustersOf(pieces);
  const depth = clusters.reduce((most, cluster) => Math.max(most, cluster.length), 0);
  return { person, clusters, depth };
}

/** A lane for each of the people: members, and Everyone. */
export function lanesOf(pieces, people) {
  const piecesById = new Map(people.map(({ id }) => [id, []]));
  for (const piece of pieces) {
    const { memberIds } = piece.event;
    if (memberIds.length === 0) piecesById.get(EVERYONE.id)?.push(piece);
    for (const id of memberIds) piecesById.get(id)?.push(piece);
  }
  return people.map((person) => laneOf(piecesById.get(person.id), person));
}

/** The minutes within which a piece is named: the daytime, if it reaches into it. */
export const namingRangeOf = (piece) =>
  overlaps(piece, DAYTIME)
    ? { start: DAYTIME.start, end: DAYTIME.end + DAYTIME_MARGIN }
    : { start: 0, end: DAY_MINUTES };

/** The minute at which a piece's words belong: its start, or the daytime's if it reaches into that. */
export const anchorOf = (piece) => Math.max(piece.start, namingRangeOf(piece).start);

/** The minutes that words may move from there. A day that is full has no free time to move into. */
export const mostDriftAmong = (pieces) => (pieces.length < 36 ? 240 : 45);
