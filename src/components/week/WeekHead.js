// The part of a week that stays at the top: the dates, the heads of the columns, and the banners.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RADIUS } from '../../config/theme';
import { daysAndTimes, describeEvent } from '../../domain/calendar/eventText';
import { placeBanner, placeBannerCount } from '../../domain/week/banners';
import { HEAD_AVATAR, headWidth } from '../../domain/week/laneWidths';
import { whoAndWhere } from '../../domain/week/spoken';
import { selectBanners } from '../../redux/slices/week/weekSelectors';
import { isSame } from '../../utils/collections';
import { textWidth } from '../../utils/fitText';
import { formatDay, formatShortDay } from '../../utils/format';
import Tap from '../common/Tap';
import { boxStyle, cardAvatars, CARDS, cardText } from './Cards';
import ConflictBadge from './ConflictBadge';
import { usePlacedWeek } from './usePlacedWeek';

/** The height of the dates on a tablet, where the heads of the columns lie below them. */
const DATE_HEIGHT = 30;

/** The date as `[text, size]`. The longest date and the narrowest day decide, so that days look alike. */
function dateIn(column, weekday, number, { columns, textScale }) {
  const { isWide } = column;
  const width = isWide ? column.width : Math.min(...columns.map((one) => one.width));
  const fits = (longest, size) => textWidth(longest, size * textScale) < width - 4;
  if (isWide && fits('Wednesday 28', 18)) return [`${weekday} ${number}`, 18 * textScale];
  if (fits('Wed 28', 16)) return [`${weekday.slice(0, 3)} ${number}`, 16 * textScale];
  const letters = fits('Wed', 12) ? 3 : 2;
  return [`${weekday.slice(0, letters)}\n${number}`, Math.min(12 * textScale, (width - 3) / 1.8)];
}

/** A member's avatar over their column, with their name where that has room. */
const ColumnHead = ({ person, left, width, view }) => {
  const { ink, line } = view.palette[person.id];
  const isNamed = headWidth(person.name, view) <= width + 0.01;
  return (
    <View
      testID="column-head"
      role="img"
      aria-label={person.name}
      style={[styles.columnHead, { left: left + 2, width: width - 3, borderColor: line }]}
    >
      {cardAvatars([person], view, Math.floor(Math.min(HEAD_AVATAR * view.textScale, width - 4)))}
      {isNamed && cardText(person.name, 1, view.cardSizes.title, ink)}
    </View>
  );
};

/** A day's date, over the `heads` of its columns. A tap widens the day, or goes back. */
const DayHeader = memo(function DayHeader({ day, isToday, index, heads, view }) {
  const { theme, textScale, headerHeight, actions } = view;
  const column = view.columns[index];
  const { left, width, isWide } = column;
  const fullDate = formatDay(day);
  const [weekday, number] = fullDate.split(' ');
  const [date, fontSize] = dateIn(column, weekday, number, view);
  const color = isToday ? theme.colors.accent : theme.colors.text;
  const isOverHeads = view.isTablet && !date.includes('\n');
  const box = {
    left,
    width,
    height: headerHeight,
    paddingBottom: isOverHeads ? headerHeight - DATE_HEIGHT * textScale : 0,
  };
  return (
    <Tap
      aria-label={isToday ? `${fullDate}, today` : fullDate}
      aria-expanded={isWide}
      onPress={() => actions.widenDay(isWide ? null : index)}
      style={[styles.header, box]}
    >
      {cardText(date, 2, { fontSize }, color, styles.date)}
      {heads.map((head, position) => (
        <ColumnHead key={position} {...head} view={view} />
      ))}
    </Tap>
  );
}, isSame);

const Banner = memo(function Banner({ banner, view }) {
  const { event } = banner;
  const { cardSizes: sizes, theme } = view;
  const { person, title, avatars, hasConflict, ...box } = placeBanner(banner, view);
  const backgroundColor = view.palette[person.id].banner;
  return (
    <Tap
      testID="all-day-banner"
      aria-label={describeEvent(
        event,
        daysAndTimes(event, view.hour12),
        ...whoAndWhere(event, view.members),
      )}
      onPress={() => view.actions.openEvent(event)}
      style={[styles.banner, { ...boxStyle(box), backgroundColor }]}
    >
      {cardAvatars(avatars, view)}
      {title && cardText(title.text, title.lines, sizes.title, theme.colors.text, styles.title)}
      {hasConflict && <ConflictBadge size={sizes.badge} />}
    </Tap>
  );
}, isSame);

const headsOf = ({ form, lanes }, view) =>
  form === 'wide' && view.hasColumns
    ? lanes.map(({ person, left, width }) => ({ person, left, width }))
    : [];

const WeekHead = ({ week, view }) => {
  const { days } = usePlacedWeek(week, view);
  const { banners, counts } = useSelector((state) => selectBanners(state, week));
  return (
    <>
      {days.map((placed, index) => (
        <DayHeader
          key={index}
          day={placed.agenda.day}
          isToday={placed.agenda.isToday}
          index={index}
          heads={headsOf(placed, view)}
          view={view}
        />
      ))}
      {banners.map((banner, position) => (
        <Banner key={position} banner={banner} view={view} />
      ))}
      {counts.map((count) => {
        const { day } = days[count.first].agenda;
        const date = { day, name: formatShortDay(day) };
        return (
          <CARDS.count key={day} card={placeBannerCount(count, view)} date={date} view={view} />
        );
      })}
    </>
  );
};

const styles = StyleSheet.create({
  header: { position: 'absolute', justifyContent: 'center' },
  date: { textAlign: 'center' },
  columnHead: {
    position: 'absolute',
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 2,
    borderBottomWidth: 2,
  },
  banner: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.small,
  },
  title: { flex: 1, marginLeft: 2 },
});

export default memo(WeekHead);
