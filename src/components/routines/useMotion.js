import { createContext, useLayoutEffect, useMemo, useState } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spotsOf } from '../../domain/routines/boardLayout';
import { carriedSpot, landingSlot } from '../../domain/routines/carrying';
import { holderOf } from '../../domain/routines/touches';

export const MotionContext = createContext(null);

const NOTHING_LIFTED = { id: null, isHeld: false };

/** Sets a shared value only to new content, since every card that follows it would be woken. */
function update(shared, value) {
  'worklet';
  const isNew = JSON.stringify(value) !== JSON.stringify(shared.get());
  if (isNew) shared.set(value);
  return isNew;
}

/**
 * The `motion`: shared values that move the cards without React, `view`, which reads them for the
 * touch rules, and `show`, which sets them from the touches. `lifted` tells which task was last in
 * hand, and whether it still `isHeld`.
 */
export function useMotion(layout) {
  const board = useSharedValue(layout);
  const scrolled = useSharedValue(0);
  const pressedIds = useSharedValue([]);
  const inHand = useSharedValue(NOTHING_LIFTED);
  const heldSpot = useSharedValue(null);
  const landing = useSharedValue(null);
  // Where each card belongs, and where it is drawn on its way there.
  const spots = useDerivedValue(() => spotsOf(board.get(), landing.get()));
  const drawn = useSharedValue({});
  // Cards glide only once the user has moved one, so that a waking tab has them all in place.
  const glides = useSharedValue(false);
  const [lifted, setLifted] = useState(NOTHING_LIFTED);

  // A dropped card keeps its new place until the layout that has it there arrives.
  useLayoutEffect(() => {
    board.set(layout);
    if (!lifted.isHeld) landing.set(null);
  }, [board, landing, layout, lifted]);

  useLayoutEffect(
    () => () => {
      glides.set(false);
      pressedIds.set([]);
      inHand.set(NOTHING_LIFTED);
      setLifted(NOTHING_LIFTED);
    },
    [glides, pressedIds, inHand],
  );

  const motion = useMemo(() => {
    function view() {
      'worklet';
      const topId = inHand.get().id;
      return { layout: board.get(), scrolled: scrolled.get(), drawn: drawn.get(), topId };
    }

    function show(touches) {
      'worklet';
      const holder = holderOf(touches);
      const isPressing = (finger) =>
        finger !== holder && ['pressing', 'holding'].includes(finger.phase);
      update(
        pressedIds,
        touches.fingers.filter(isPressing).map(({ taskId }) => taskId),
      );
      if (holder) {
        const slot = holder.phase === 'carrying' ? landingSlot(holder, view()) : null;
        glides.set(true);
        update(heldSpot, carriedSpot(holder, view()));
        update(landing, slot && { ...slot, taskId: holder.taskId });
      }
      const next = { id: holder?.taskId ?? inHand.get().id, isHeld: Boolean(holder) };
      if (update(inHand, next)) scheduleOnRN(setLifted, next);
    }
    return { scrolled, pressedIds, heldSpot, landing, spots, drawn, glides, view, show };
  }, [board, scrolled, pressedIds, inHand, heldSpot, landing, spots, drawn, glides]);

  return { motion, lifted };
}
