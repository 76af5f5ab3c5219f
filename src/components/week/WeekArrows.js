import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { turnWeek } from '../../redux/slices/week/weekSlice';
import Button from '../common/Button';
import { isKeyPress } from '../common/isKeyPress';
import { usePageTurn } from './Pager';

/** A button answers a press however long it lasts. */
const LONGEST_PRESS_MS = 60_000;

const PlainArrow = ({ step, isAnswered, ...button }) => {
  const dispatch = useDispatch();
  const press = (event) => isAnswered?.(event) || dispatch(turnWeek(step));
  return <Button iconOnly repeatable onPress={press} {...button} />;
};

/** A gesture answers fingers and mice on the UI thread. Keys and screen readers press the button. */
const PagingArrow = ({ turn, step, ...button }) => {
  const touches = useSharedValue(0);
  const touchPresses = useRef(0);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId(step > 0 ? 'next-week' : 'previous-week')
        .maxDuration(LONGEST_PRESS_MS)
        .onBegin(() => touches.set(touches.get() + 1))
        .onEnd((event, isTap) => {
          if (isTap && !isKeyPress(event)) turn(step);
        }),
    [turn, step, touches],
  );

  // A touch presses the button too. Some screen readers press at a point without touching it.
  function isAnswered(event) {
    const isTouch = Boolean(event?.nativeEvent?.pageX) && touchPresses.current < touches.get();
    if (isTouch) touchPresses.current += 1;
    return isTouch;
  }

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false}>
        <PlainArrow step={step} isAnswered={isAnswered} {...button} />
      </View>
    </GestureDetector>
  );
};

const WeekArrows = () => {
  const turn = usePageTurn();
  const Arrow = turn ? PagingArrow : PlainArrow;
  return (
    <>
      <Arrow icon="chevron-back" label="Previous week" step={-1} turn={turn} />
      <Arrow icon="chevron-forward" label="Next week" step={1} turn={turn} />
    </>
  );
};

export default WeekArrows;
