// A bar is a piece in one lane, at `column / clusterSize`: a block if it is wide, a rail if thin.
import { conflictsFor } from '../calendar/conflicts';
import { peopleOf } from '../family/members';
import { spread } from './boxes';

/** The lanes side by side, each with its `left` and `width`. */
export function spreadLanes(lanes, weights, width) {
  const columns = spread(weights, width);
  return lanes.map((lane, index) => ({ ...lane, ...columns[index] }));
}

/** Whose colour an event has where no column says so. */
export const leadOf = (event, view) => view.chosen ?? peopleOf(event.memberIds, view.members)[0];

function barOf(piece, lane, share, position, view) {
  return {
    piece,
    person: lane.person ?? leadOf(piece.event, view),
    hasConflict: conflictsFor(piece.event, lane.person),
    left: lane.left + position * share,
    top: piece.start * view.minuteHeight,
    width: share - Math.min(1, share / 4),
    height: (piece.end - piece.start) * view.minuteHeight - 1,
  };
}

/** The bars of those pieces that pass `isDrawn`, from top to bottom. */
export function placeBars(lanes, view, isDrawn = () => true) {
  const bars = [];
  for (const lane of lanes) {
    for (const cluster of lane.clusters) {
      const share = lane.width / cluster.length;
      cluster.forEach((piece, position) => {
        if (isDrawn(piece)) bars.push(barOf(piece, lane, share, position, view));
      });
    }
  }
  return bars.sort((a, b) => a.top - b.top);
}

/** An event of several members has several bars. A screen reader meets only the first. */
export const isFirstOfEvent = (bar, bars) => bars.find(({ piece }) => piece === bar.piece) === bar;
