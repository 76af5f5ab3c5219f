import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { MESSAGE_ROOM } from '../../config/messages';
import { furthestScroll, scrollToShow } from '../../domain/routines/boardLayout';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useReducedMotion } from '../../hooks/useTheme';
import { selectToday } from '../../redux/slices/clock/clockSlice';
import {
  selectColumnOwners,
  selectLacking,
  selectShownColumns,
} from '../../redux/slices/routines/routineSelectors';
import {
  selectIsEditing,
  selectShownSection,
  selectTaskToShow,
  taskShown,
} from '../../redux/slices/routines/routinesSlice';
import { boardParts } from './boardParts';
import { BoardHint } from './BoardSetUp';
import NameRow from './NameRow';
import { useBoardLayout, useBoardSize, useIsNear } from './useBoardLayout';
import { useBoardTouches } from './useBoardTouches';
import { MotionContext, useMotion } from './useMotion';
import { useScrollViewInput } from './useScrollViewInput';
import { useTaskActions } from './useTaskActions';

/** Keeps the scroll offset right, and scrolls to a task that was just saved or moved out of view. */
function useScrollOffset({ scrolled, glides }, layout, jumpTo) {
  const dispatch = useDispatch();
  const animated = !useReducedMotion();
  const taskId = useSelector(selectTaskToShow);
  const furthest = furthestScroll(layout);

  // This also runs when the tab wakes, since iOS destroys the views of a hidden tab.
  useLayoutEffect(() => {
    if (scrolled.get() > 0) jumpTo(Math.min(scrolled.get(), furthest), false);
  }, [scrolled, furthest, jumpTo]);

  useLayoutEffect(() => {
    if (taskId) glides.set(true);
  }, [taskId, glides]);

  useEffect(() => {
    if (!taskId) return;
    const offset = scrollToShow(taskId, { layout, scrolled: scrolled.get() });
    if (offset !== null) jumpTo(offset, animated);
    dispatch(taskShown());
  }, [taskId, layout, scrolled, jumpTo, animated, dispatch]);
}

const SectionBoard = ({ section, size, measuring }) => {
  const isEditing = useSelector(selectIsEditing);
  const owners = useSelector(selectColumnOwners);
  const columns = useSelector((state) => selectShownColumns(state, section));
  const lacking = useSelector((state) => selectLacking(state, section));
  const [hintHeight, setHintHeight] = useState(MESSAGE_ROOM);

  const actions = useTaskActions();
  const admitTap = useTapGuard();
  const onOutcome = useCallback(
    ({ type, taskId, slot }, point) => {
      if (type === 'drop') actions.drop(taskId, owners[slot.column].id, slot.index);
      else if (admitTap({ ...point, target: taskId, opensNothing: !isEditing }))
        actions.tap(taskId);
    },
    [actions, admitTap, isEditing, owners],
  );

  const scrollRef = useAnimatedRef();
  const layout = useBoardLayout(columns, {
    ...size,
    isEditing,
    hintHeight: lacking ? hintHeight : 0,
  });
  const { motion, lifted } = useMotion(layout);
  const { touches, gesture, onScroll, stopFling } = useBoardTouches({
    motion,
    scrollRef,
    onOutcome,
  });
  const input = useScrollViewInput({ touches, motion, scrollRef, layout });
  const isNear = useIsNear(motion.scrolled, layout);
  const { parts, pinned } = boardParts({
    columns,
    layout,
    lifted,
    isNear,
    owners,
    isEditing,
    actions,
  });
  const jumpTo = useCallback(
    (y, animated) => {
      stopFling();
      scrollRef.current.scrollTo({ y, animated });
    },
    [stopFling, scrollRef],
  );
  useScrollOffset(motion, layout, jumpTo);

  return (
    <MotionContext value={motion}>
      {layout.metrics.nameRow && <NameRow {...{ columns, layout, jumpTo }} />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.view}>
          <Animated.ScrollView
            ref={scrollRef}
            testID="routine-board"
            contentContainerStyle={{ minHeight: layout.height }}
            stickyHeaderIndices={pinned}
            onScroll={onScroll}
            {...input}
            {...measuring}
          >
            {parts}
            {lacking && (
              <View
                style={styles.hint}
                onLayout={({ nativeEvent }) => setHintHeight(nativeEvent.layout.height)}
              >
                <BoardHint lacking={lacking} section={section} />
              </View>
            )}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
    </MotionContext>
  );
};

/** The columns of the shown section. A new day or section starts at the top, with nothing in hand. */
const Board = () => {
  const today = useSelector(selectToday);
  const section = useSelector(selectShownSection);
  return <SectionBoard key={`${today} ${section}`} section={section} {...useBoardSize()} />;
};

const styles = StyleSheet.create({ view: { flex: 1 }, hint: { paddingVertical: MESSAGE_ROOM } });

export default Board;
