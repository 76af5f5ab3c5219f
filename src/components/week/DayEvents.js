import { useCallback, useLayoutEffect, useRef } from 'react';
import { FIXED_COLORS } from '../../config/theme';
import { describeEvent, timesOnDay } from '../../domain/calendar/eventText';
import { namesOf, peopleOf } from '../../domain/family/members';
import { ALL_LANE } from '../../domain/week/dayLayout';
import { BADGE_SIZE } from './ConflictBadge';
import EventBlock, { THINNEST_TITLED } from './EventBlock';
import { PlateText } from './Plate';

/** How many slivers a cluster holds, as they cannot say what they are. */
const Count = ({ cluster, lane, view }) => {
  const hasConflict = cluster.pieces.some(({ event }) => event.conflict);
  const style = {
    left: lane.left + Math.min(0, (lane.width - BADGE_SIZE) / 2),
    top: cluster.start * view.minuteHeight - BADGE_SIZE / 2,
    width: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: hasConflict ? FIXED_COLORS.badge : view.theme.colors.text,
  };
  const color = hasConflict ? FIXED_COLORS.onBadge : view.theme.colors.card;
  return (
    <PlateText
      isWhole
      box={style}
      centered
      size={cluster.pieces.length > 99 ? 9 : 11}
      lineHeight={BADGE_SIZE}
      color={color}
    >
      {cluster.pieces.length}
    </PlateText>
  );
};

const gapOf = ({ blockWidth }) => Math.min(1, blockWidth / 4);

const isUntitled = (cluster) =>
  cluster.pieces.length > 1 && cluster.blockWidth - gapOf(cluster) < THINNEST_TITLED;

/** Overlapping events side by side, each as wide as the lane divided by their number. */
function blocksOf({ cluster, lane }, { agenda, dayName, view }) {
  const { pieces, blockWidth, isTooThin } = cluster;
  const { members, minuteHeight, textScale, actions } = view;
  const gap = gapOf(cluster);
  const owner = view.lanes.find(({ id }) => id === lane.id);

  return pieces.map(({ event, start, end }, index) => {
    const people = peopleOf(event.memberIds, members);
    const names = namesOf(people);
    const times = timesOnDay(event, agenda, view.hour12);
    return {
      event,
      times,
      textScale,
      label: describeEvent(event, dayName, times, names),
      names: lane.id === ALL_LANE ? names : undefined,
      color: owner.color ?? people[0].color,
      left: lane.left + index * blockWidth + gap,
      top: start * minuteHeight,
      width: blockWidth - gap,
      height: (end - start) * minuteHeight - 1,
      open: () => (isTooThin ? actions.openCluster(cluster) : actions.openEvent(event)),
    };
  });
}

/** Keyed by position, the blocks of the week that a page held before are reused. */
const DayEvents = ({ lanes, ...day }) => {
  const clusters = lanes.flatMap((lane) => lane.clusters.map((cluster) => ({ lane, cluster })));
  const blocks = clusters.flatMap((placed) => blocksOf(placed, day));

  // One handler for good, so that an edit draws again only the blocks that it changed.
  const drawn = useRef(blocks);
  useLayoutEffect(() => {
    drawn.current = blocks;
  });
  const openAt = useCallback((position) => drawn.current[position].open(), []);

  return (
    <>
      {blocks.map(({ open, ...block }, position) => (
        <EventBlock key={position} {...block} position={position} onPress={openAt} />
      ))}
      {clusters
        .filter(({ cluster }) => isUntitled(cluster))
        .map((placed, position) => (
          <Count key={position} {...placed} view={day.view} />
        ))}
    </>
  );
};

export default DayEvents;
