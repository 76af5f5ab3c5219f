// Where a day's events go, in wall-clock minutes and lanes. Sizes in points come later.
import { DAY_MINUTES, MINUTE, minutesOf } from '../../utils/days';
import { byStart, clustersOf } from '../../utils/intervals';
import { EVERYONE } from '../family/members';

/** The one lane of a phone's day, which holds everybody's events. */
export const ALL_LANE = 'all';

const SHORTEST_BLOCK = 15;
const FULL_DAY = DAY_MINUTES * MINUTE;

export const isBanner = (event) => event.allDay || event.end - event.start >= FULL_DAY;

/** The part of an event that is drawn on a day. It is never shorter than can be seen. */
function pieceOf(event, day) {
  const start = Math.min(minutesOn(day, event.start), DAY_MINUTES - SHORTEST_BLOCK);
  return { event, start, end: Math.max(minutesOn(day, event.end), start + SHORTEST_BLOCK) };
}

function minutesOn(day, instant) {
  if (instant <= day.start) return 0;
  if (instant >= day.end) return DAY_MINUTES;
  // Only on a day when the clocks change does the wall clock differ from the time that passed.
  return day.end - day.start === FULL_DAY
    ? Math.floor((instant - day.start) / MINUTE)
    : minutesOf(instant);
}

/**
 * A lane `{ id, clusters }` for each of `laneIds`: members, Everyone or ALL_LANE. A cluster is the
 * pieces that overlap as drawn, directly or through others; they share the lane's width equally.
 */
export function layoutDay(agenda, laneIds) {
  const lanes = new Map(laneIds.map((id) => [id, []]));
  for (const event of agenda.events) {
    if (isBanner(event)) continue;
    const piece = pieceOf(event, agenda);
    lanes.get(ALL_LANE)?.push(piece);
    if (event.memberIds.length === 0) lanes.get(EVERYONE.id)?.push(piece);
    for (const id of event.memberIds) lanes.get(id)?.push(piece);
  }
  return [...lanes].map(([id, pieces]) => ({ id, clusters: clustersOf(pieces.sort(byStart)) }));
}
