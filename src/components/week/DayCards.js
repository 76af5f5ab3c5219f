import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { RADIUS } from '../../config/theme';
import { covers } from '../../domain/week/boxes';
import { wordsBoxOf } from '../../domain/week/cards';
import { describeOnDay } from '../../domain/week/spoken';
import { fillColor, useReducedMotion } from '../../hooks/useTheme';
import { selectNow } from '../../redux/slices/clock/clockSlice';
import { selectIsAwayFromToday } from '../../redux/slices/week/weekSlice';
import { isSame } from '../../utils/collections';
import { minutesOf } from '../../utils/days';
import { formatShortDay } from '../../utils/format';
import { useHubState } from '../hub/useHubState';
import { boxStyle, CARDS } from './Cards';
import ConflictBadge from './ConflictBadge';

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
        fillColor(view.palette[rail.person.id].line),
        boxStyle(rail),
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

/** A CSS animation, so that it costs the JavaScript thread nothing. */
const PULSE = {
  animationName: {
    from: { opacity: 0.45, transform: [{ scale: 0.5 }] },
    to: { opacity: 0, transform: [{ scale: 1.3 }] },
  },
  animationDuration: '2s',
  animationIterationCount: 'infinite',
};

/** It runs only where it can be seen. */
const Pulse = ({ fill }) => {
  const { isNight } = useHubState();
  const isInFront = useIsFocused();
  const isOffScreen = useSelector(selectIsAwayFromToday);
  const isStill = useReducedMotion() || isNight || isOffScreen || !isInFront;
  return isStill ? null : <Animated.View testID="now-pulse" style={[styles.halo, fill, PULSE]} />;
};

/** The current time. Where it would strike through a word, it passes beneath the cards. */
const NowLine = ({ cards, view: { minuteHeight, theme } }) => {
  const top = minutesOf(useSelector(selectNow)) * minuteHeight;
  const line = { left: 0, top: top - 1, width: Infinity, height: 2 };
  const crossesWords = cards.some((card) => covers(line, wordsBoxOf(card)));
  const fill = { backgroundColor: theme.colors.now };
  return (
    <View
      testID="now-line"
      style={[styles.now, fill, { top: line.top, zIndex: crossesWords ? -1 : 1 }]}
    >
      <Pulse fill={fill} />
      <View style={[styles.dot, fill]} />
    </View>
  );
};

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
      {isToday && <NowLine cards={cards} view={view} />}
    </View>
  );
};

const disc = (size) => ({
  position: 'absolute',
  left: -size / 2,
  top: 1 - size / 2,
  width: size,
  height: size,
  borderRadius: RADIUS.round,
});

const styles = StyleSheet.create({
  day: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, zIndex: -2, pointerEvents: 'none' },
  rail: { position: 'absolute', borderRadius: 3, pointerEvents: 'none' },
  raised: { zIndex: 1 },
  badge: { position: 'absolute' },
  now: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
  dot: disc(10),
  halo: disc(24),
});

export default memo(DayCards);
