// Swipe to delete. One gesture serves the whole list, since one in each row would nearly double
// what the list mounts.
import { createContext, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADIUS, SPACE } from '../../config/theme';
import { useBrowserDrag } from '../../hooks/useBrowserDrag';
import { themedStyles } from '../../hooks/useTheme';
import Icon from '../common/Icon';

/** Further than a scroll view needs, so that the list and the favourites can start first. */
const STARTING_DISTANCE = 20;
const DELETING_DISTANCE = 90;
/** A flick counts as if the finger had gone on for this long. */
const FLICK_SECONDS = 0.05;

const SwipeContext = createContext(null);

function createSwipe() {
  // One object, since the worklets plugin gives the gesture's callbacks copies of plain variables.
  const rows = { touched: null, swiped: null };
  return {
    /** Takes the `{ moveTo, onDelete }` of the row under a new touch, or null. */
    touch(row) {
      rows.touched = row;
      // The touch stays with the row's own controls.
      return false;
    },
    isHeld: () => rows.swiped !== null,
    gesture: Gesture.Pan()
      .withTestId('swipe')
      .runOnJS(true)
      .activeOffsetX(-STARTING_DISTANCE)
      .failOffsetY([-STARTING_DISTANCE, STARTING_DISTANCE])
      .onStart(() => {
        rows.swiped = rows.touched;
      })
      .onUpdate(({ translationX }) => rows.swiped?.moveTo(Math.min(0, translationX)))
      .onEnd(({ translationX, velocityX }, isLetGo) => {
        const distance = -(translationX + velocityX * FLICK_SECONDS);
        if (isLetGo && distance >= DELETING_DISTANCE) rows.swiped?.onDelete();
        rows.swiped?.moveTo(0);
        rows.swiped = null;
      }),
  };
}

/** Wraps the one list whose rows are SwipeRows. */
export const SwipeArea = ({ children }) => {
  const ref = useRef(null);
  const [swipe] = useState(createSwipe);
  useBrowserDrag(ref, swipe);
  return (
    <SwipeContext value={swipe}>
      <View
        ref={ref}
        style={useStyles().area}
        onStartShouldSetResponderCapture={() => swipe.touch(null)}
      >
        <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
          {children}
        </GestureDetector>
      </View>
    </SwipeContext>
  );
};

/** A card that calls `onDelete` when it is swiped away to the left, unless it `isLocked`. */
export const SwipeRow = ({ isLocked, onDelete, children }) => {
  const styles = useStyles();
  const swipe = useContext(SwipeContext);
  const [offset, moveTo] = useState(0);
  return (
    <View
      style={[styles.card, offset < 0 && { transform: [{ translateX: offset }] }]}
      onStartShouldSetResponderCapture={() => swipe.touch(isLocked ? null : { moveTo, onDelete })}
    >
      {children}
      {offset < 0 && (
        <View style={[styles.bin, { right: offset, width: Math.max(0, -offset - SPACE.xs) }]}>
          <Icon name="trash" size={22} tone="onFill" />
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    area: { flex: 1 },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: SPACE.xs,
      paddingRight: SPACE.xs,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
    bin: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      backgroundColor: colors.warningFill,
    },
  }),
);
