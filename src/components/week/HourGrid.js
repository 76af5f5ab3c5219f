import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { RADIUS } from '../../config/theme';
import { DAYTIME, DAYTIME_MARGIN } from '../../config/week';
import { rightOf } from '../../domain/week/boxes';
import { countOutside } from '../../domain/week/slots';
import { useReducedMotion } from '../../hooks/useTheme';
import { selectHoursHeight } from '../../redux/slices/week/weekSelectors';
import { selectShownWeek, selectWeekResets } from '../../redux/slices/week/weekSlice';
import { DAY_MINUTES } from '../../utils/days';
import { formatDay } from '../../utils/format';
import { counted } from '../../utils/text';
import Icon from '../common/Icon';
import Tap from '../common/Tap';
import CarriedEvent from './CarriedEvent';
import GridGround from './GridGround';
import GridText from './GridText';
import { useSwipeLock } from './Pager';
import { useEventDrag } from './useEventDrag';
import { usePlacedWeek } from './usePlacedWeek';

const FIRST_MINUTE = DAYTIME.start - DAYTIME_MARGIN;

/** An event with no more than this many minutes on screen counts as out of view. */
const GLIMPSE = 15;

const HINT_WIDTH = 30;
const HINT_ICONS = { earlier: 'chevron-up', later: 'chevron-down' };

/** Marks at the grid's edges for each day's events that are scrolled out of view. */
const EdgeHints = ({ view, topMinute, onReveal }) => {
  const { colors } = view.theme;
  const week = useSelector(selectShownWeek);
  const { days } = usePlacedWeek(week, view);
  const minutes = useSelector((state) => selectHoursHeight(state, week, view)) / view.minuteHeight;
  const bottom = topMinute + minutes;
  const visible = {
    start: topMinute > 0 ? topMinute + GLIMPSE : 0,
    end: bottom + GLIMPSE < DAY_MINUTES ? bottom - GLIMPSE - 1 : DAY_MINUTES,
  };

  function drawHint({ agenda, column }, edge, count) {
    const width = Math.min(HINT_WIDTH, column.width);
    // Over the rails, or over the wide day's last column: where words are least likely to be.
    const left = view.gutterWidth + (column.isWide ? rightOf(column) - width : column.left);
    return (
      <Tap
        key={`${agenda.day} ${edge}`}
        aria-label={`${counted(count, `${edge} event`)} on ${formatDay(agenda.day, 'EEEE')}`}
        hitSlop={10}
        onPress={() => onReveal(edge === 'earlier' ? 0 : DAY_MINUTES - minutes)}
        style={[styles.hint, styles[edge], { left, width, backgroundColor: colors.text }]}
      >
        <Icon name={HINT_ICONS[edge]} size={11} tone="card" />
        <GridText style={[styles.count, { color: colors.card }]}>{count}</GridText>
      </Tap>
    );
  }

  return days.flatMap((day) =>
    Object.entries(countOutside(day.pieces, visible))
      .filter(([, count]) => count > 0)
      .map(([edge, count]) => drawHint(day, edge, count)),
  );
};

/**
 * Scrolls to the daytime at first and when the Week is reset, and keeps the same hour at the top
 * when the screen is turned. `exactTop` is a ref to that minute, and `topMinute` follows it in steps.
 */
function useHourScroll(view) {
  const resets = useSelector(selectWeekResets);
  const ref = useRef(null);
  const exactTop = useRef(FIRST_MINUTE);
  const [topMinute, setTopMinute] = useState(FIRST_MINUTE);
  const [firstOffset] = useState({ x: 0, y: FIRST_MINUTE * view.minuteHeight });

  // Layout and scroll events can reach a handler that was made for an earlier size.
  const latestView = useRef(view);
  const scrollTo = (minute, animated = false) =>
    ref.current?.scrollTo({ y: minute * latestView.current.minuteHeight, animated });
  const restore = () => scrollTo(exactTop.current);

  useLayoutEffect(() => {
    exactTop.current = FIRST_MINUTE;
  }, [resets]);
  useLayoutEffect(() => {
    latestView.current = view;
    ref.current.scrollTo({ y: exactTop.current * view.minuteHeight, animated: false });
  }, [resets, view]);

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { minuteHeight, hoursHeight } = latestView.current;
    // A new size pushes the offset about before the grid is redrawn to fit it.
    const isResizing =
      Math.abs(contentSize.height - DAY_MINUTES * minuteHeight) > 2 ||
      layoutMeasurement.height > hoursHeight + 2;
    if (isResizing) return;
    exactTop.current = contentOffset.y / minuteHeight;
    setTopMinute(Math.round(exactTop.current / GLIMPSE) * GLIMPSE);
  }

  const scrollProps = {
    ref,
    contentOffset: firstOffset,
    contentContainerStyle: { height: DAY_MINUTES * view.minuteHeight },
    scrollEventThrottle: 16,
    onScroll,
    onLayout: restore,
    onContentSizeChange: restore,
  };
  return { scrollProps, exactTop, topMinute, scrollTo };
}

/** The 24 hours, which scroll together with the pages in `children`, and the drag above them. */
const HourGrid = ({ view, children }) => {
  const isAnimated = !useReducedMotion();
  const { scrollProps, exactTop, topMinute, scrollTo } = useHourScroll(view);
  const { ref, gesture, hold, motion } = useEventDrag(view, exactTop);
  useSwipeLock(hold !== null);

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={ref} collapsable={false} style={styles.fill}>
          <ScrollView
            role="group"
            aria-label="Hours"
            tabIndex={0}
            showsVerticalScrollIndicator={false}
            scrollEnabled={!hold}
            style={styles.scroller}
            {...scrollProps}
          >
            <GridGround view={view} />
            {children}
          </ScrollView>
        </View>
      </GestureDetector>
      <EdgeHints view={view} topMinute={topMinute} onReveal={(top) => scrollTo(top, isAnimated)} />
      {hold && <CarriedEvent hold={hold} motion={motion} view={view} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser otherwise claims a sideways drag that starts inside a scrolling element.
  scroller: { touchAction: 'pan-y' },
  hint: {
    position: 'absolute',
    height: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  earlier: { top: 1 },
  later: { bottom: 1 },
  count: { fontSize: 11 },
});

export default HourGrid;
