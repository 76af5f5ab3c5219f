import { createContext, useLayoutEffect, useMemo, useState } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spotsOf } from '../../domain/routines/boardLayout';
import { carriedSpot, landingSlot } from '../../domain/routines/carrying';
import { holderOf } from '../../domain/routines/touches';

export const MotionContext = createContext(null);

/** Sets a shared value only to new content, since every card that follows it would be woken. */
function update(shared, value) {
  'worklet';
  const isNew = JSON.stringify(value) !== JSON.stringify(shared.get());
  if (isNew) shared.set(value);
  return isNew;
}

/**
 * The `motion`: shared values that move the cards without React, and `show`, which sets them from
 * the touches. `lifted` tells which task was last in hand, and whether it still `isHeld`.
 */
export function useMotion(layout) {
  const board = useSharedValue(layout);
  const scrolled = useSharedValue(0);
  const pressedIds = useSharedValue([]);
  const heldId = useSharedValue(null);
  const heldSpot = useSharedValue(null);
  const landing = useSharedValue(null);
  const spots = useDerivedValue(() => spotsOf(board.get(), landing.get()));
  const [lifted, setLifted] = useState({ id: null, isHeld: false });

  // A dropped card keeps its new place until the layout that has it there arrives.
  useLayoutEffect(() => {
    board.set(layout);
    if (!lifted.isHeld) landing.set(null);
  }, [board, landing, layout, lifted]);

  const motion = useMemo(() => {
    function show(touches, view) {
      'worklet';
      const pressing = touches.fingers.filter(({ phase }) => phase === 'pressing');
      update(
        pressedIds,
        pressing.map(({ taskId }) => taskId),
      );
      const holder = holderOf(touches);
      if (holder) {
        const slot = landingSlot(holder, view);
        update(heldSpot, carriedSpot(holder, view));
        update(landing, slot && { ...slot, taskId: holder.taskId });
      }
      const id = holder?.taskId ?? heldId.get();
      if (update(heldId, holder ? id : null)) scheduleOnRN(setLifted, { id, isHeld: !!holder });
    }
    return { board, scrolled, pressedIds, heldSpot, landing, spots, show };
  }, [board, scrolled, pressedIds, heldId, heldSpot, landing, spots]);

  return { motion, lifted };
}
