import { memo } from 'react';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { FIXED_COLORS, RADIUS } from '../../config/theme';
import { daysAndTimes, describeEvent } from '../../domain/calendar/eventText';
import { namesOf, peopleOf } from '../../domain/family/members';
import { countRows } from '../../domain/week/banners';
import { selectBanners } from '../../redux/slices/calendar/eventSelectors';
import ConflictBadge, { BADGE_SIZE } from './ConflictBadge';
import { Plate, PlateText } from './Plate';

const NARROWEST_NAMED = 120;

const Banner = ({ event, first, last, row, view }) => {
  const { columns, bannerHeight } = view;
  const people = peopleOf(event.memberIds, view.members);
  const names = namesOf(people);
  const width = columns[last].left + columns[last].width - columns[first].left - 4;
  const height = bannerHeight - 4;
  const style = {
    left: columns[first].left + 2,
    top: row * bannerHeight + 4,
    width,
    height,
    paddingLeft: width < NARROWEST_NAMED ? 3 : 8,
    paddingRight: event.conflict ? BADGE_SIZE + 2 : 0,
    borderRadius: RADIUS.small,
    backgroundColor: (view.chosen ?? people[0]).color,
  };
  const isNamed = event.memberIds.length > 0 && width >= NARROWEST_NAMED;
  return (
    <Plate
      testID="all-day-banner"
      label={describeEvent(event, daysAndTimes(event, view.hour12), names)}
      onPress={() => view.actions.openEvent(event)}
      style={style}
    >
      <PlateText size={13 * view.textScale} lineHeight={height} color={FIXED_COLORS.onFill}>
        {isNamed ? `${event.title} · ${names}` : event.title}
      </PlateText>
      {event.conflict && <ConflictBadge position={{ top: (height - BADGE_SIZE) / 2, right: 2 }} />}
    </Plate>
  );
};

/** A week's all-day and day-long events. More rows than the header has room for scroll. */
const Banners = ({ week, view }) => {
  const banners = useSelector((state) => selectBanners(state, week, view.chosen?.id));
  if (banners.length === 0) return null;
  return (
    <ScrollView
      style={{ marginTop: view.headerHeight }}
      contentContainerStyle={{ height: countRows(banners) * view.bannerHeight }}
    >
      {banners.map((banner) => (
        <Banner key={banner.event.key} {...banner} view={view} />
      ))}
    </ScrollView>
  );
};

export default memo(Banners);
