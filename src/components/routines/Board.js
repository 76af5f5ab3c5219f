import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useTapGuard } from '../../hooks/useTapGuard';
import {
  selectColumnOwners,
  selectShownColumns,
} from '../../redux/slices/routines/routineSelectors';
import { selectIsEditing } from '../../redux/slices/routines/routinesSlice';
import BoardHint from './BoardHint';
import { boardParts } from './boardParts';
import JumpRow from './JumpRow';
import { useBoardLayout, useIsNear } from './useBoardLayout';
import { useBoardTouches } from './useBoardTouches';
import { useBrowserTouches } from './useBrowserTouches';
import { MotionContext, useMotion } from './useMotion';
import { useTaskActions } from './useTaskActions';

/** The columns of one section. */
const Board = ({ section }) => {
  const isEditing = useSelector(selectIsEditing);
  const owners = useSelector(selectColumnOwners);
  const columns = useSelector((state) => selectShownColumns(state, section));
  const hasChildren = owners.length > 1;
  const needsHint = !hasChildren || columns.every(({ tasks }) => tasks.length === 0);

  const actions = useTaskActions();
  const admitTap = useTapGuard();
  const onOutcome = useCallback(
    ({ type, taskId, slot }, point) => {
      if (type === 'drop') actions.move(taskId, owners[slot.column].id, slot.index);
      else if (admitTap({ ...point, opensNothing: !isEditing })) actions.tap(taskId);
    },
    [actions, admitTap, isEditing, owners],
  );

  const scrollRef = useAnimatedRef();
  const { layout, ...measuring } = useBoardLayout(columns, { isEditing, fills: !needsHint });
  const { motion, lifted } = useMotion(layout);
  const { touches, gesture, onScroll } = useBoardTouches({ motion, scrollRef, onOutcome });
  useBrowserTouches({ touches, motion, scrollRef, layout });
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

  // A scroll view with nowhere to go would still take a wobbling finger from its task.
  const scrolls = needsHint || layout.height > layout.viewHeight;
  useEffect(() => {
    if (!scrolls) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [scrollRef, scrolls]);

  return (
    <MotionContext value={motion}>
      {layout.rows.length > 1 && <JumpRow {...{ columns, layout, scrollRef }} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.view}>
          <Animated.ScrollView
            ref={scrollRef}
            testID="routine-board"
            contentContainerStyle={styles.content}
            scrollEnabled={scrolls}
            stickyHeaderIndices={pinned}
            onScroll={onScroll}
            {...measuring}
          >
            {parts}
            {needsHint && <BoardHint hasChildren={hasChildren} section={section} />}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
    </MotionContext>
  );
};

const styles = StyleSheet.create({ view: { flex: 1 }, content: { flexGrow: 1 } });

export default Board;
