import { createContext, useCallback, useEffect, useRef, useState } from 'react';

/** Text fields call this, since a keyboard on the screen is no touch that the app can see. */
export const InputContext = createContext(undefined);

/** `[isIdle, noteInput]`: idle once `delay` ms pass without a call to `noteInput`, while `isOn`. */
export function useIdle(delay, isOn, startsIdle) {
  const [isIdle, setIsIdle] = useState(startsIdle);
  const timer = useRef(null);

  const startTimer = useCallback(() => {
    clearTimeout(timer.current);
    if (isOn) timer.current = setTimeout(() => setIsIdle(true), delay);
  }, [delay, isOn]);

  const noteInput = useCallback(() => {
    setIsIdle(isOn ? false : startsIdle);
    startTimer();
  }, [isOn, startsIdle, startTimer]);

  useEffect(() => {
    startTimer();
    return () => clearTimeout(timer.current);
  }, [startTimer]);

  return [isOn && isIdle, noteInput];
}
