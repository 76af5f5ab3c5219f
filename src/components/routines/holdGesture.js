import { Gesture, PointerType } from 'react-native-gesture-handler';

const LONG_PRESS_MS = 300;
const MOUSE_SLOP = 12;

/**
 * One gesture for the whole board, made of worklets. A finger lifts a card by a long press, so that
 * a swipe still scrolls; a mouse cannot swipe, so it may also just pull the card away.
 */
export function holdGesture({ findHold, onTouch, onLift, onMove, onRelease }) {
  const panBy = (pointerTypes) =>
    Gesture.Pan()
      .maxPointers(1)
      .onTouchesDown(({ pointerType, changedTouches }, manager) => {
        'worklet';
        // Anywhere else, a slow press must still reach a button or scroll the list.
        if (!pointerTypes.includes(pointerType) || !findHold(changedTouches[0])) manager.fail();
      })
      .onBegin((touch) => {
        'worklet';
        onTouch(findHold(touch));
      })
      .onStart(onLift)
      .onUpdate(onMove)
      .onEnd(onRelease);

  const { TOUCH, STYLUS, MOUSE, OTHER } = PointerType;
  return Gesture.Race(
    panBy([TOUCH, STYLUS, MOUSE, OTHER])
      .activateAfterLongPress(LONG_PRESS_MS)
      .withTestId('hold-task'),
    panBy([MOUSE]).minDistance(MOUSE_SLOP),
  );
}
