import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeOnDay } from '../../domain/week/spoken';
import { isSame } from '../../utils/collections';
import { formatShortDay } from '../../utils/format';
import { boxStyle, CARDS } from './Cards';
import ConflictBadge from './ConflictBadge';
import NowLine from './NowLine';

const SPOKEN = { accessible: true, role: 'img' };
const SILENT = { 'aria-hidden': true };

/** A thin bar that says who and when. It is read out only on a slim day, which has no cards. */
const Rail = memo(function Rail({ rail, date, view }) {
  const { badge } = rail;
  return (
    <View
      testID="event-block"
      aria-label={describeOnDay(rail.event, date, view)}
      {...(rail.isSpoken ? SPOKEN : SILENT)}
      style={[
        styles.rail,
        badge && styles.raised,
        { ...boxStyle(rail), backgroundColor: view.palette[rail.person.id].line },
      ]}
    >
      {badge && (
        <ConflictBadge
          style={[styles.badge, { left: badge.left - rail.left, top: badge.top - rail.top }]}
        />
      )}
    </View>
  );
}, isSame);

/**
 * One placed day of the hour grid. It draws again only when its own events or meals change. Keyed
 * by position, the views of the week that the page held before are reused.
 */
const DayCards = ({ day: { agenda, column, form, lanes, rails, cards }, view }) => {
  const { day, start, end, isToday } = agenda;
  const { colors } = view.theme;
  const date = useMemo(() => ({ day, start, end, name: formatShortDay(day) }), [day, start, end]);
  const backgroundColor = isToday ? colors.today : undefined;
  return (
    <View style={[styles.day, { left: column.left, width: column.width, backgroundColor }]}>
      {(form === 'wide' ? lanes.slice(1) : []).map(({ left }, position) => (
        <View key={position} style={[styles.line, { left, backgroundColor: colors.line }]} />
      ))}
      {cards.map((card, position) => {
        const Card = CARDS[card.kind];
        return <Card key={position} card={card} date={date} view={view} />;
      })}
      {rails.map((rail, position) => (
        <Rail key={position} rail={rail} date={date} view={view} />
      ))}
      {isToday && <NowLine cards={cards} minuteHeight={view.minuteHeight} />}
    </View>
  );
};

const styles = StyleSheet.create({
  day: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, zIndex: -2, pointerEvents: 'none' },
  rail: { position: 'absolute', borderRadius: 3, pointerEvents: 'none' },
  raised: { zIndex: 1 },
  badge: { position: 'absolute' },
});

export default memo(DayCards);
