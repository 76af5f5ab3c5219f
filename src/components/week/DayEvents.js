import { FIXED_COLORS } from '../../config/theme';
import { describeEvent, timesOnDay } from '../../domain/eventText';
import { namesOf, peopleOf } from '../../domain/members';
import { ALL_LANE } from '../../domain/week/dayLayout';
import { BADGE_SIZE } from './ConflictBadge';
import EventBlock, { THINNEST_TITLED } from './EventBlock';
import { PlateText } from './Plate';

/** How many slivers a cluster holds, as they cannot say what they are. */
const Count = ({ cluster, lane, top, view }) => {
  const hasConflict = cluster.pieces.some(({ event }) => event.conflict);
  const style = {
    left: lane.left + Math.min(0, (lane.width - BADGE_SIZE) / 2),
    top: top - BADGE_SIZE / 2,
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

/** Overlapping events side by side, each as wide as the lane divided by their number. */
const Cluster = ({ cluster, lane, agenda, dayName, view }) => {
  const { pieces, blockWidth, isTooThin } = cluster;
  const { members, minuteHeight, actions } = view;
  const gap = Math.min(1, blockWidth / 4);
  const owner = view.lanes.find(({ id }) => id === lane.id);

  const blocks = pieces.map(({ event, start, end }, index) => {
    const people = peopleOf(event.memberIds, members);
    const names = namesOf(people);
    const times = timesOnDay(event, agenda, view.hour12);
    return (
      <EventBlock
        key={index}
        event={event}
        label={describeEvent(event, dayName, times, names)}
        times={times}
        names={lane.id === ALL_LANE ? names : undefined}
        color={owner.color ?? people[0].color}
        left={lane.left + index * blockWidth + gap}
        top={start * minuteHeight}
        width={blockWidth - gap}
        height={(end - start) * minuteHeight - 1}
        textScale={view.textScale}
        onPress={() => (isTooThin ? actions.openCluster(cluster) : actions.openEvent(event))}
      />
    );
  });

  const isUntitled = pieces.length > 1 && blockWidth - gap < THINNEST_TITLED;
  return (
    <>
      {blocks}
      {isUntitled && (
        <Count cluster={cluster} lane={lane} top={cluster.start * minuteHeight} view={view} />
      )}
    </>
  );
};

export default Cluster;
