import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS, SPACE } from '../../config/theme';
import { BADGE_SIZE } from '../../config/week';
import { conflictsFor } from '../../domain/calendar/conflicts';
import { daysAndTimes, describeEvent } from '../../domain/calendar/eventText';
import { leadOf } from '../../domain/week/bars';
import { rightOf } from '../../domain/week/boxes';
import { textWidth } from '../../utils/fitText';
import { describeCount, whoAndWhere } from '../../domain/week/spoken';
import { namesOn, smallestTitleSize } from '../../domain/week/tiles';
import { selectBanners } from '../../redux/slices/week/weekSelectors';
import { shiftDay } from '../../utils/days';
import { formatShortDay } from '../../utils/format';
import Tap from '../common/Tap';
import ConflictBadge from './ConflictBadge';
import GridText from './GridText';
import { countColors } from './tileKinds';

/** In fewer ems than this, a cut title would be a letter and dots. */
const NARROWEST_TITLE = 2.5;

const boxOf = ({ first, last, row }, columns, { headerHeight, bannerHeight }) => ({
  left: columns[first].left + 2,
  top: headerHeight + row * bannerHeight + 3,
  width: rightOf(columns[last]) - columns[first].left - 3,
  height: bannerHeight - 3,
});

function wordsIn(width, event, view) {
  const size = smallestTitleSize(view);
  const named = `${event.title} · ${namesOn(event, view)}`;
  if (event.memberIds.length > 0 && textWidth(named, size) <= width) return named;
  return width >= NARROWEST_TITLE * size ? event.title : '';
}

const Banner = ({ event, box, view }) => {
  const hasConflict = conflictsFor(event, view.chosen);
  const words = wordsIn(box.width - SPACE.xs - (hasConflict ? BADGE_SIZE : 0), event, view);
  const text = { fontSize: smallestTitleSize(view), color: view.theme.colors.onFill };
  return (
    <Tap
      testID="all-day-banner"
      aria-label={describeEvent(
        event,
        daysAndTimes(event, view.hour12),
        ...whoAndWhere(event, view.members),
      )}
      onPress={() => view.actions.openEvent(event)}
      style={[styles.banner, { ...box, backgroundColor: leadOf(event, view).color }]}
    >
      <GridText numberOfLines={1} style={[styles.title, text]}>
        {words}
      </GridText>
      {hasConflict && <ConflictBadge style={styles.badge} />}
    </Tap>
  );
};

const Count = ({ events, day, box, view }) => {
  const hasConflict = events.some((event) => conflictsFor(event, view.chosen));
  const { ground, text: color } = countColors(hasConflict, view.theme);
  const fontSize = Math.min(smallestTitleSize(view), box.width / 2);
  return (
    <Tap
      testID="more-events"
      aria-label={describeCount(`+${events.length} all day`, formatShortDay(day), hasConflict)}
      onPress={() => view.actions.openDay(day)}
      style={[styles.banner, { ...box, backgroundColor: ground }]}
    >
      <GridText style={{ fontSize, color }}>+{events.length}</GridText>
    </Tap>
  );
};

/** A week's all-day and day-long events, and a count on each day that has more than fit. */
const Banners = ({ week, columns, view }) => {
  const { banners, counts } = useSelector((state) => selectBanners(state, week));
  return (
    <>
      {banners.map(({ event, ...place }) => (
        <Banner key={event.key} event={event} box={boxOf(place, columns, view)} view={view} />
      ))}
      {counts.map(({ events, ...place }) => (
        <Count
          key={place.first}
          events={events}
          day={shiftDay(week, place.first)}
          box={boxOf(place, columns, view)}
          view={view}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  title: { flex: 1, marginLeft: SPACE.xs },
  badge: { marginRight: 2 },
});

export default memo(Banners);
