import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { dimBacklight, restoreBacklight } from '../../api/backlight';
import { keepScreenOn } from '../../api/wakeLock';
import { WAKE_MS } from '../../domain/hub/hub';
import { selectFamily } from '../../redux/slices/family/family';
import { askDevice, selectIsBedtime, selectIsHub } from '../../redux/slices/hub/hubSlice';
import { weekReset } from '../../redux/slices/week/weekSlice';

/**
 * `[isIdle, noteInput]`: idle once `delay` ms pass without a call to `noteInput`, while `isOn`.
 * `startsIdle` applies to the app's start alone: switching on counts as input.
 */
function useIdle(delay, isOn, startsIdle) {
  const [isIdle, setIsIdle] = useState(startsIdle);
  const timer = useRef(null);
  if (isIdle && !isOn) setIsIdle(false);

  const startTimer = useCallback(() => {
    clearTimeout(timer.current);
    if (isOn) timer.current = setTimeout(() => setIsIdle(true), delay);
  }, [delay, isOn]);

  const noteInput = useCallback(() => {
    setIsIdle(false);
    startTimer();
  }, [startTimer]);

  useEffect(() => {
    startTimer();
    return () => clearTimeout(timer.current);
  }, [startTimer]);

  return [isIdle, noteInput];
}

/** Whether the app is in front. Coming back counts as input. */
function useIsInFront(onReturn) {
  const [isInFront, setIsInFront] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setIsInFront(state === 'active');
      if (state === 'active') onReturn();
    });
    return () => subscription.remove();
  }, [onReturn]);
  return isInFront;
}

/** Dims the backlight while `isDim`. Returns whether an overlay has to do it instead. */
function useBacklight(isDim) {
  const dispatch = useDispatch();
  const [needsOverlay, setNeedsOverlay] = useState(false);
  useEffect(() => {
    if (!isDim) return undefined;
    dispatch(askDevice('backlight', dimBacklight)).then((isDimmed) => setNeedsOverlay(!isDimmed));
    return () => void dispatch(askDevice('backlight', restoreBacklight));
  }, [isDim, dispatch]);
  return isDim && needsOverlay;
}

/** Wall hub mode: keeps the screen on, and says when it is dim and when it is night. */
export function useHub() {
  const dispatch = useDispatch();
  const isHub = useSelector(selectIsHub);
  const isBedtime = useSelector(selectIsBedtime);
  const dimAfterSec = useSelector((state) => selectFamily(state)?.dimAfterSec);
  const [isIdle, delayDimming] = useIdle(dimAfterSec * 1000, isHub, false);
  const [isUnattended, delayNight] = useIdle(WAKE_MS, isHub, true);

  const noteInput = useCallback(() => {
    delayDimming();
    delayNight();
  }, [delayDimming, delayNight]);

  const isInFront = useIsInFront(noteInput);
  const isDim = isIdle && isInFront;

  // Android and browsers lose the lock in the background, so it is taken anew on each return.
  useEffect(() => {
    if (!isHub || !isInFront) return undefined;
    dispatch(askDevice('wakeLock', () => keepScreenOn(true)));
    return () => void dispatch(askDevice('wakeLock', () => keepScreenOn(false)));
  }, [isHub, isInFront, dispatch]);

  useEffect(() => {
    if (isIdle) dispatch(weekReset());
  }, [isIdle, dispatch]);

  return {
    isIdle,
    isDim,
    needsOverlay: useBacklight(isDim),
    isNight: isBedtime && isUnattended,
    noteInput,
  };
}
