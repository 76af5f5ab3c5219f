import { BADGE_SIZE } from '../../config/week';
import { DAY_MINUTES } from '../../utils/days';
import { isFirstOfEvent, placeBars, spreadLanes } from './bars';
import { firstFree, sum } from './boxes';
import { countTile } from './captionTiles';
import { moveTile } from './tiles';

const THINNEST_RAIL = 0.6;

/** The points that a lane would like: an empty one shrinks, and a clash widens its own. */
const wantedWidth = ({ depth }) => (depth === 0 ? 2 : 3 + 4 * Math.min(depth, 3));

export const wantedRailsWidth = (lanes) => sum(lanes.map(wantedWidth));

export const spreadRails = (lanes, width) => spreadLanes(lanes, lanes.map(wantedWidth), width);

/** A slim day: rails and badges only. Events whose rails would be too thin to see are counted. */
export function placeSlim({ pieces, lanes: unplaced, width }, view) {
  const lanes = spreadRails(unplaced, width);
  const bars = placeBars(lanes, view, (piece, share) => share >= THINNEST_RAIL);
  const drawn = new Set(bars.map((bar) => bar.piece));
  const counted = pieces.filter((piece) => !drawn.has(piece));
  const middle = counted[Math.floor(counted.length / 2)];
  const tiles = middle
    ? [moveTile(countTile(counted, width, view), 0, middle.start * view.minuteHeight)]
    : [];

  // Badges at the same height would hide each other, so one stands for them all.
  const taken = [...tiles];
  const frame = { left: 0, top: 0, width, height: DAY_MINUTES * view.minuteHeight };
  function badgeOf(bar) {
    const left = Math.max(0, Math.min(bar.left - BADGE_SIZE / 2, width - BADGE_SIZE));
    const top = Math.max(0, bar.top - BADGE_SIZE + 2);
    const badge = firstFree([{ left, top, width: BADGE_SIZE, height: BADGE_SIZE }], taken, frame);
    if (badge) taken.push(badge);
    return badge;
  }

  const rails = bars.map((bar) => ({
    ...bar,
    isSpoken: isFirstOfEvent(bar, bars),
    badge: bar.hasConflict ? badgeOf(bar) : undefined,
  }));
  return { form: 'slim', lanes, rails, tiles };
}
