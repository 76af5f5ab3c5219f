import { useMemo } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { turnWeek } from '../../redux/slices/week/weekSlice';
import Button from '../common/Button';
import { usePageTurn } from './Pager';

/** A button answers a press however long it lasts. */
const LONGEST_PRESS_MS = 60_000;

/** Only a browser reports keys to a gesture. On a phone the same number means an unknown tool. */
const KEY_POINTERS = Platform.select({ web: [PointerType.KEY], default: [] });

const PlainArrow = ({ step, isAnswered, ...button }) => {
  const dispatch = useDispatch();
  const press = (event) => isAnswered?.(event) || dispatch(turnWeek(step));
  return <Button iconOnly repeatable onPress={press} {...button} />;
};

/** A gesture answers fingers and mice on the UI thread. Keys and screen readers press the button. */
const PagingArrow = ({ turn, step, ...button }) => {
  const wasTouched = useSharedValue(false);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId(step > 0 ? 'next-week' : 'previous-week')
        .maxDuration(LONGEST_PRESS_MS)
        .onBegin(() => wasTouched.set(true))
        .onEnd(({ pointerType }, isTap) => {
          if (isTap && !KEY_POINTERS.includes(pointerType)) turn(step);
        }),
    [turn, step, wasTouched],
  );

  function isAnswered(event) {
    const isTouch = wasTouched.get() && Boolean(event?.nativeEvent?.pageX);
    wasTouched.set(false);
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
