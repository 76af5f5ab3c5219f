import { Gesture, PointerType, State } from 'react-native-gesture-handler';

/**
 * The board's one gesture. It recognises nothing by itself, since the ready-made gestures and
 * Pressable all treat several fingers as one. It reports each finger to these worklets.
 */
export function boardGesture({ onDown, onMove, onLetGo, onCancel }) {
  const { KEY, MOUSE } = PointerType;
  const { ACTIVE } = State;

  const eachFinger = (report) => (event, manager) => {
    'worklet';
    // A browser's Space and Enter arrive as touches too. They are the focused control's.
    if (event.pointerType === KEY) return;
    for (const { id, x, y, absoluteX, absoluteY } of event.changedTouches) {
      const inWindow = { x: absoluteX, y: absoluteY };
      report({ id, at: { x, y }, inWindow, isMouse: event.pointerType === MOUSE }, manager);
    }
  };
  const letEachGo = eachFinger(onLetGo);

  return Gesture.Manual()
    .withTestId('board-touches')
    .onTouchesDown(eachFinger(onDown))
    .onTouchesMove(eachFinger(onMove))
    .onTouchesCancelled(eachFinger(onCancel))
    .onTouchesUp((event, manager) => {
      'worklet';
      letEachGo(event, manager);
      if (event.numberOfTouches > 0) return;
      // To end without being active would cancel the press of a button on the board.
      if (event.state === ACTIVE) manager.end();
      else manager.fail();
    });
}
