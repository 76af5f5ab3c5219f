import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CalendarNotices from '../components/calendar/CalendarNotices';
import ScrollArea from '../components/common/ScrollArea';
import DayPlan from '../components/today/DayPlan';
import MealsCard from '../components/today/MealsCard';
import RoutineCard from '../components/today/RoutineCard';
import ShoppingCard from '../components/today/ShoppingCard';
import TodayHeader from '../components/today/TodayHeader';
import { useWeekPreload } from '../components/today/useWeekPreload';
import { SPACE } from '../config/theme';
import { useIsTablet } from '../hooks/useTheme';

/** What the header, the margins and the tab bar take of a tablet's height. */
const FRAME_HEIGHT = 180;

/** A lower window, such as a phone on its side, scrolls as a whole. */
const LOWEST_WALL = 560;

/** The least height that the cards need under the events, on an upright tablet. */
const CARDS_HEIGHT = 280;

const CARDS = [MealsCard, RoutineCard, ShoppingCard];

/** On a wall the events and the cards scroll apart, so that long cards push no row out of view. */
const SideBySide = ({ width, height }) => {
  const cardsWidth = Math.round(width * 0.32);
  return (
    <View style={styles.wall}>
      <View style={styles.header}>
        <TodayHeader />
        <CalendarNotices />
      </View>
      <View style={styles.panes}>
        <ScrollArea style={styles.plan} contentStyle={[styles.pane, styles.leftPane]}>
          <DayPlan width={width - cardsWidth - SPACE.l} height={height} />
        </ScrollArea>
        <ScrollArea
          style={[styles.cards, { width: cardsWidth + SPACE.l + SPACE.s }]}
          contentStyle={[styles.pane, styles.rightPane]}
        >
          {CARDS.map((Card, index) => (
            <Card key={index} />
          ))}
        </ScrollArea>
      </View>
    </View>
  );
};

const Stacked = ({ width, height, isTablet }) => (
  <ScrollArea contentStyle={isTablet && styles.flush}>
    <TodayHeader />
    <CalendarNotices />
    <DayPlan width={width} height={isTablet ? height - CARDS_HEIGHT : Infinity} />
    <View style={[styles.stack, isTablet && styles.inLine]}>
      {CARDS.map((Card, index) => (
        <View key={index} style={isTablet && styles.plan}>
          <Card />
        </View>
      ))}
    </View>
  </ScrollArea>
);

const TodayScreen = () => {
  const isTablet = useIsTablet();
  const window = useWindowDimensions();
  const { left, right, top, bottom } = useSafeAreaInsets();
  const width = window.width - left - right - 2 * SPACE.l;
  const height = window.height - top - bottom - FRAME_HEIGHT;
  const isWall =
    isTablet && window.width > window.height && window.height >= LOWEST_WALL * window.fontScale;
  const Layout = isWall ? SideBySide : Stacked;
  useWeekPreload();
  return <Layout width={width} height={height} isTablet={isTablet} />;
};

const styles = StyleSheet.create({
  wall: { flex: 1 },
  header: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.s },
  panes: { flex: 1, flexDirection: 'row' },
  plan: { flex: 1 },
  cards: { flexGrow: 0, flexShrink: 0 },
  pane: { paddingTop: SPACE.xs, paddingBottom: SPACE.l },
  leftPane: { paddingRight: SPACE.s },
  rightPane: { paddingLeft: SPACE.s },
  flush: { paddingBottom: SPACE.l },
  stack: { gap: SPACE.l },
  inLine: { flexDirection: 'row' },
});

export default TodayScreen;
