import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DAYTIME, DAYTIME_MARGIN } from '../../config/week';
import { useReducedMotion } from '../../hooks/useTheme';
import { selectWeekResets } from '../../redux/slices/week/weekSlice';
import { DAY_MINUTES } from '../../utils/days';
import EdgeHints from './EdgeHints';
import HourLines from './HourLines';

const FIRST_MINUTE = DAYTIME.start - DAYTIME_MARGIN;

/** An event with no more than this many minutes on screen counts as out of view. */
const GLIMPSE = 15;

function visibleFrom(top, { hoursHeight, minuteHeight }) {
  const bottom = top + hoursHeight / minuteHeight;
  return {
    start: top > 0 ? top + GLIMPSE : 0,
    end: bottom + GLIMPSE < DAY_MINUTES ? bottom - GLIMPSE - 1 : DAY_MINUTES,
  };
}

/** The 24 hours behind its children, scrolled to the daytime at first and when the Week is reset. */
const HourGrid = ({ view, children }) => {
  const { minuteHeight } = view;
  const isStill = useReducedMotion();
  const resets = useSelector(selectWeekResets);
  const scroller = useRef(null);
  const [firstOffset] = useState({ x: 0, y: FIRST_MINUTE * minuteHeight });
  const [topMinutes, setTopMinutes] = useState(FIRST_MINUTE);

  const scrollTo = (minutes, animated = false) =>
    scroller.current?.scrollTo({ y: minutes * minuteHeight, animated });

  const showDaytime = useEffectEvent(() => scrollTo(FIRST_MINUTE));
  useLayoutEffect(() => {
    showDaytime();
  }, [resets]);

  const follow = ({ nativeEvent }) =>
    setTopMinutes(Math.round(nativeEvent.contentOffset.y / minuteHeight / GLIMPSE) * GLIMPSE);

  const reveal = (edge) =>
    scrollTo(edge === 'earlier' ? 0 : DAY_MINUTES - view.hoursHeight / minuteHeight, !isStill);

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scroller}
        role="group"
        aria-label="Hours"
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentOffset={firstOffset}
        contentContainerStyle={{ height: DAY_MINUTES * minuteHeight }}
        scrollEventThrottle={100}
        onScroll={follow}
        onContentSizeChange={() => scrollTo(topMinutes)}
        style={styles.scroller}
      >
        <HourLines view={view} />
        {children}
      </ScrollView>
      <EdgeHints view={view} visible={visibleFrom(topMinutes, view)} onReveal={reveal} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser otherwise claims a sideways drag that starts inside a scrolling element.
  scroller: { touchAction: 'pan-y' },
});

export default HourGrid;
