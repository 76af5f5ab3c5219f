import { BADGE_SIZE } from '../../config/week';
import { DAY_MINUTES } from '../../utils/days';
import { isFirstOfEvent, placeBars, spreadLanes } from './bars';
import { firstFree, sum } from './boxes';
import { countTile } from './captionTiles';
import { moveTile } from './tiles';

/** More rails than this in a slim day would be a smear. */
const MOST_SLIM_EVENTS = 24;

/** The points that a lane would like: an empty one shrinks, and a clash widens its own. */
const wantedWidth = ({ depth }) => (depth === 0 ? 2 : 3 + 4 * Math.min(depth, 3));

export const wantedRailsWidth = (lanes) => sum(lanes.map(wantedWidth));

export const spreadRails = (lanes, width) => spreadLanes(lanes, lanes.map(wantedWidth), width);

/** A slim day: rails and badges only, or nothing but a count if it is crowded. */
export function placeSlim({ pieces, lanes: unplaced, width }, view) {
  const lanes = spreadRails(unplaced, width);
  if (pieces.length > MOST_SLIM_EVENTS) {
    const middle = pieces[Math.floor(pieces.length / 2)];
    const count = moveTile(countTile(pieces, width, view), 0, middle.start * view.minuteHeight);
    return { form: 'slim', lanes, rails: [], tiles: [count] };
  }

  // Badges at the same height would hide each other, so one stands for them all.
  const taken = [];
  const frame = { left: 0, top: 0, width, height: DAY_MINUTES * view.minuteHeight };
  function badgeOf(bar) {
    const left = Math.max(0, Math.min(bar.left - BADGE_SIZE / 2, width - BADGE_SIZE));
    const top = Math.max(0, bar.top - BADGE_SIZE + 2);
    const badge = firstFree([{ left, top, width: BADGE_SIZE, height: BADGE_SIZE }], taken, frame);
    if (badge) taken.push(badge);
    return badge;
  }

  const rails = placeBars(lanes, view).map((bar, _, bars) => ({
    ...bar,
    isSpoken: isFirstOfEvent(bar, bars),
    badge: bar.hasConflict ? badgeOf(bar) : undefined,
  }));
  return { form: 'slim', lanes, rails, tiles: [] };
}
