import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import CalendarNotices from '../components/calendar/CalendarNotices';
import Button from '../components/common/Button';
import Label from '../components/common/Label';
import Row from '../components/common/Row';
import ScrollArea from '../components/common/ScrollArea';
import DayPlan from '../components/today/DayPlan';
import { MealsCard, RoutineCard, ShoppingCard } from '../components/today/TabCards';
import { useWeekPreload } from '../components/today/useWeekPreload';
import { SPACE } from '../config/theme';
import { useIsTablet } from '../hooks/useTheme';
import { selectNow, selectToday } from '../redux/slices/clock/clockSlice';
import { selectFamily } from '../redux/slices/family/family';
import { selectHour12 } from '../redux/slices/settings/settings';
import { formatDay, formatTime } from '../utils/format';

/** What the header, the margins and the tab bar take of a tablet's height. */
const FRAME_HEIGHT = 180;

/** A lower window, such as a phone on its side, scrolls as a whole. */
const LOWEST_WALL = 560;

/** What the three cards need to stand in one line under the events, as on an upright tablet. */
const CARDS_IN_LINE = { width: 660, height: 280 };

const Clock = (props) => (
  <Label bold maxFontSizeMultiplier={1.3} style={styles.clock} {...props}>
    {formatTime(useSelector(selectNow), useSelector(selectHour12))}
  </Label>
);

const Header = () => {
  const { navigate } = useNavigation();
  const isTablet = useIsTablet();
  const today = useSelector(selectToday);
  const familyName = useSelector((state) => selectFamily(state)?.name);
  return (
    <Row style={styles.header}>
      <View style={styles.filling}>
        <Row>
          {!isTablet && <Clock />}
          <Label size={isTablet ? 'large' : 'body'} tone="quiet" style={styles.family}>
            {familyName}
          </Label>
        </Row>
        <Label
          heading={1}
          size="title"
          maxFontSizeMultiplier={1.5}
          style={isTablet && styles.largeDate}
        >
          {formatDay(today)}
        </Label>
      </View>
      <Button
        kind="primary"
        icon="add"
        iconOnly={!isTablet}
        label="Add"
        aria-label="Add an event today"
        onPress={() => navigate('EventEditor', { day: today, isOverToday: true })}
      />
      {isTablet && <Clock size="display" />}
    </Row>
  );
};

/** On a wall the events and the cards scroll apart, so that long cards push no row out of view. */
const SideBySide = ({ width, height }) => {
  const cardsWidth = Math.round(width * 0.32);
  return (
    <View style={styles.filling}>
      <View style={styles.top}>
        <Header />
        <CalendarNotices />
      </View>
      <View style={styles.panes}>
        <ScrollArea style={styles.filling} contentStyle={[styles.pane, styles.leftPane]}>
          <DayPlan width={width - cardsWidth - SPACE.l} height={height} />
        </ScrollArea>
        <ScrollArea
          style={[styles.cards, { width: cardsWidth + SPACE.l + SPACE.s }]}
          contentStyle={[styles.pane, styles.rightPane]}
        >
          <MealsCard />
          <RoutineCard />
          <ShoppingCard />
        </ScrollArea>
      </View>
    </View>
  );
};

const Stacked = ({ width, height, hasCardsInLine }) => (
  <ScrollArea contentStyle={hasCardsInLine && styles.flush}>
    <Header />
    <CalendarNotices />
    <DayPlan width={width} height={hasCardsInLine ? height - CARDS_IN_LINE.height : Infinity} />
    <View style={[styles.stack, hasCardsInLine && styles.inLine]}>
      {[MealsCard, RoutineCard, ShoppingCard].map((Card, index) => (
        <View key={index} style={hasCardsInLine && styles.filling}>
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
  const hasCardsInLine = width >= CARDS_IN_LINE.width * window.fontScale;
  useWeekPreload();
  if (isWall) return <SideBySide width={width} height={height} />;
  return <Stacked width={width} height={height} hasCardsInLine={hasCardsInLine} />;
};

const styles = StyleSheet.create({
  header: { gap: SPACE.l },
  family: { flexShrink: 1 },
  largeDate: { fontSize: 40, lineHeight: 48 },
  clock: { fontVariant: ['tabular-nums'] },
  filling: { flex: 1 },
  top: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.s },
  panes: { flex: 1, flexDirection: 'row' },
  cards: { flexGrow: 0, flexShrink: 0 },
  pane: { paddingTop: SPACE.xs, paddingBottom: SPACE.l },
  leftPane: { paddingRight: SPACE.s },
  rightPane: { paddingLeft: SPACE.s },
  flush: { paddingBottom: SPACE.l },
  stack: { gap: SPACE.l },
  inLine: { flexDirection: 'row' },
});

export default TodayScreen;
