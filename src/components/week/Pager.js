// Turning the weeks. A swipe or an arrow moves the pages on the UI thread, and the store follows
// once that frame is painted. A week is known here by its page number, which counts up from 2000.
import {
  createContext,
  memo,
  startTransition,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useSelector, useStore } from 'react-redux';
import { WEEKS_DRAWN } from '../../config/week';
import { useBrowserDrag } from '../../hooks/useBrowserDrag';
import { useIsTabShown } from '../../hooks/useIsTabShown';
import { useReducedMotion } from '../../hooks/useTheme';
import { selectShownWeek, turnWeek } from '../../redux/slices/week/weekSlice';
import { afterPaint } from '../../utils/async';
import { daysBetween, shiftDay } from '../../utils/days';
import { useTabStops } from './useTabStops';

const SWIPE_STARTS_AFTER = 14;
const SHARE_THAT_TURNS = 0.2;
const SHARE_THAT_FADES = 0.05;
/** A flick counts as far as it would carry on in this many seconds. */
const FLICK_SECONDS = 0.15;
const SETTLE = { duration: 180 };

/** The pages are a ring of slots. A week that comes into reach reuses the views of one that left. */
const SLOTS = WEEKS_DRAWN.length;

const pageOf = (week) => Math.floor(daysBetween('2000-01-01', week) / 7);

function slotOf(page) {
  'worklet';
  return ((page % SLOTS) + SLOTS) % SLOTS;
}

function withinOnePage(pages) {
  'worklet';
  return Math.max(-1, Math.min(1, pages));
}

/**
 * `position` is the page in view, with a fraction during a swipe. `progress` holds the page that it
 * is `resting` on, the page that is `wanted`, those that are `drawn`, and a count of the `turns`.
 */
function createPaging(position, progress, dispatch) {
  let turnsStored = 0;

  const storeTurn = (step) =>
    afterPaint(() => {
      turnsStored += 1;
      dispatch(turnWeek(step));
    });

  /** The pages wait where they are until the wanted one is drawn, so that none shows blank. */
  function update(changes) {
    'worklet';
    const next = { ...progress.get(), ...changes };
    const resting = next.drawn.includes(next.wanted) ? next.wanted : next.resting;
    progress.set({ ...next, resting });
    return resting;
  }

  function drag(pages) {
    'worklet';
    const { resting, drawn } = progress.get();
    if (drawn.includes(resting + Math.sign(pages))) position.set(resting + withinOnePage(pages));
  }

  function turn(step, isAnimated) {
    'worklet';
    const { wanted, turns } = progress.get();
    const resting = update({ wanted: wanted + step, turns: turns + Math.abs(step) });
    position.set(isAnimated ? withTiming(resting, SETTLE) : resting);
    if (step !== 0) scheduleOnRN(storeTurn, step);
  }

  function followStore(drawn, shown, turnsSeen) {
    'worklet';
    const before = progress.get();
    // While a turn is still on its way to the store, the store's week is out of date.
    const resting = update({ drawn, wanted: turnsSeen === before.turns ? shown : before.wanted });
    if (resting !== before.resting) position.set(resting);
  }

  const noteDrawn = (drawn, shown) => scheduleOnUI(followStore, drawn, shown, turnsStored);

  return { position, drag, turn, noteDrawn };
}

const PagingContext = createContext(null);
const PagesContext = createContext(null);
const SwipeLockContext = createContext(null);

/** Goes around a Pager and the arrows that turn it. */
export const PagingProvider = ({ children }) => {
  const { dispatch, getState } = useStore();
  const page = pageOf(selectShownWeek(getState()));
  const position = useSharedValue(page);
  const progress = useSharedValue({ resting: page, wanted: page, drawn: [], turns: 0 });
  const paging = useMemo(
    () => createPaging(position, progress, dispatch),
    [position, progress, dispatch],
  );
  return <PagingContext value={paging}>{children}</PagingContext>;
};

/** The worklet `turn(step)`, or undefined where there are no pages to move. */
export const usePageTurn = () => useContext(PagingContext)?.turn;

/** Keeps every finger from swiping while `isLocked`. */
export function useSwipeLock(isLocked) {
  const setLocked = useContext(SwipeLockContext);
  useLayoutEffect(() => setLocked(isLocked), [setLocked, isLocked]);
}

function useSwipe(width, isLocked) {
  const { drag, turn } = useContext(PagingContext);
  const isAnimated = !useReducedMotion();
  const isSwiping = useSharedValue(false);
  const ref = useRef(null);
  useBrowserDrag(ref, { isHeld: () => isSwiping.get() });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-swipe')
        .enabled(!isLocked)
        .activeOffsetX([-SWIPE_STARTS_AFTER, SWIPE_STARTS_AFTER])
        .failOffsetY([-SWIPE_STARTS_AFTER, SWIPE_STARTS_AFTER])
        .onStart(() => isSwiping.set(true))
        .onUpdate(({ translationX }) => drag(-translationX / width))
        .onEnd(({ translationX, velocityX }, isComplete) => {
          const pages = -(translationX + velocityX * FLICK_SECONDS) / width;
          turn(isComplete && Math.abs(pages) > SHARE_THAT_TURNS ? Math.sign(pages) : 0, isAnimated);
          isSwiping.set(false);
        }),
    [width, isLocked, isAnimated, isSwiping, drag, turn],
  );
  return { ref, gesture };
}

/** Provides the week on screen at once, and its neighbours in the background once it is painted. */
const DrawnWeeks = ({ width, view, children }) => {
  const { position, noteDrawn } = useContext(PagingContext);
  const week = useSelector(selectShownWeek);
  const current = useMemo(() => ({ week, view }), [week, view]);
  const [painted, setPainted] = useState(null);
  const isTabShown = useIsTabShown();

  // Behind another tab the neighbours wait, since each drawn page slows the tab's opening.
  useEffect(() => {
    if (isTabShown) return afterPaint(() => startTransition(() => setPainted(current)));
  }, [isTabShown, current]);

  const pages = useMemo(() => {
    const bySlot = [];
    function add(from, step) {
      const pageWeek = shiftDay(from.week, 7 * step);
      const page = pageOf(pageWeek);
      const isShown = from === current && step === 0;
      bySlot[slotOf(page)] = { page, week: pageWeek, view: from.view, isShown, position, width };
    }
    if (painted) WEEKS_DRAWN.forEach((step) => add(painted, step));
    add(current, 0);
    return bySlot.filter(Boolean);
  }, [current, painted, position, width]);

  useLayoutEffect(() => {
    noteDrawn(
      pages.map(({ page }) => page),
      pageOf(week),
    );
  }, [noteDrawn, pages, week]);

  return <PagesContext value={pages}>{children}</PagesContext>;
};

/** Each page is moved by itself, because Android gives no touch to a child outside its parent. */
const Slot = memo(function Slot({ slot, position, width, isShown, fitsPage, Page, week, view }) {
  const slide = useAnimatedStyle(() => {
    const pagesAhead = slotOf(slot - position.get() + 1) - 1;
    return { transform: [{ translateX: withinOnePage(pagesAhead) * width }] };
  });
  return (
    <Animated.View
      ref={useTabStops(isShown)}
      testID="week-page"
      aria-hidden={!isShown || undefined}
      // In a browser, an animated view loses this from its style.
      pointerEvents="box-none"
      style={[!(fitsPage && isShown) && StyleSheet.absoluteFill, slide]}
    >
      <Page week={week} view={view} />
    </Animated.View>
  );
});

const Slots = (shared) =>
  useContext(PagesContext).map(({ page, ...own }) => (
    <Slot key={slotOf(page)} slot={slotOf(page)} {...shared} {...own} />
  ));

/**
 * The drawn weeks, each as a `Page`, from `left` on. They fill their parent, or with `fitsPage` are
 * as tall as the page on screen. A Pager can have several.
 */
export const Pages = ({ left = 0, ...props }) => (
  <View style={[!props.fitsPage && StyleSheet.absoluteFill, styles.window, { marginLeft: left }]}>
    <Slots {...props} />
  </View>
);

/** Shows what lies still under the pages only while they rest, so that no line crosses their words. */
export const WhileResting = ({ left = 0, children }) => {
  const { position } = useContext(PagingContext);
  const fade = useAnimatedStyle(() => {
    const share = Math.abs(position.get() - Math.round(position.get()));
    return { opacity: Math.max(0, 1 - share / SHARE_THAT_FADES) };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { left }, fade]}>{children}</Animated.View>
  );
};

/**
 * Fills its parent with weeks that are `width` wide. Each is a memoised `Page` of `{ week, view }`,
 * unless `children` lay out Pages of their own.
 */
const Pager = ({ width, view, Page, children = <Pages Page={Page} /> }) => {
  const [isLocked, setLocked] = useState(false);
  const { ref, gesture } = useSwipe(width, isLocked);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={ref} collapsable={false} style={styles.pager}>
        <DrawnWeeks width={width} view={view}>
          <SwipeLockContext value={setLocked}>{children}</SwipeLockContext>
        </DrawnWeeks>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  pager: { position: 'absolute', inset: 0, userSelect: 'none' },
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
});

export default Pager;
