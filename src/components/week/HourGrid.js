import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useReducedMotion } from '../../hooks/useTheme';
import { selectWeekResets } from '../../redux/slices/week/weekSlice';
import { DAY_MINUTES } from '../../utils/days';
import EdgeHints from './EdgeHints';
import HourLines from './HourLines';
import { DAYTIME } from './useWeekView';

/** An event with no more than this many minutes on screen counts as out of view. */
const GLIMPSE = 15;

/** The 24 hours behind its children, scrolled to the daytime at first and when the Week is reset. */
const HourGrid = ({ view, children }) => {
  const { minuteHeight } = view;
  const animated = !useReducedMotion();
  const resetKey = useSelector(selectWeekResets);
  const [height, setHeight] = useState(Infinity);
  const scroller = useRef(null);
  const [topMinutes, setTopMinutes] = useState(DAYTIME.start);

  useEffect(() => {
    scroller.current.scrollTo({ y: DAYTIME.start * minuteHeight, animated: false });
  }, [minuteHeight, resetKey]);

  const follow = ({ nativeEvent }) =>
    setTopMinutes(Math.round(nativeEvent.contentOffset.y / minuteHeight / GLIMPSE) * GLIMPSE);

  const reveal = (edge) =>
    edge === 'earlier'
      ? scroller.current.scrollTo({ y: 0, animated })
      : scroller.current.scrollToEnd({ animated });

  const bottomMinutes = topMinutes + height / minuteHeight;
  const visible = {
    start: topMinutes > 0 ? topMinutes + GLIMPSE : 0,
    end: bottomMinutes + GLIMPSE < DAY_MINUTES ? bottomMinutes - GLIMPSE - 1 : DAY_MINUTES,
  };

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ScrollView
        ref={scroller}
        role="group"
        aria-label="Hours"
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentOffset={{ x: 0, y: DAYTIME.start * minuteHeight }}
        contentContainerStyle={{ height: DAY_MINUTES * minuteHeight }}
        scrollEventThrottle={100}
        onScroll={follow}
        style={styles.scroller}
      >
        <HourLines view={view} />
        {children}
      </ScrollView>
      <EdgeHints view={view} visible={visible} onReveal={reveal} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser otherwise claims a sideways drag that starts inside a scrolling element.
  scroller: { touchAction: 'pan-y' },
});

export default HourGrid;
