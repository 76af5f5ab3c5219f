import { useRef, useState } from 'react';

/** A quicker task is done before its form would have been drawn again. */
const BUSY_AFTER_MS = 100;

/** Runs one task at a time, so that a double tap saves once, and keeps the last task's error. */
export function useSubmit() {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  async function submit(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    if (error) setError(null);
    const timer = setTimeout(() => setIsBusy(true), BUSY_AFTER_MS);
    try {
      await task();
    } catch (thrown) {
      setError(thrown);
    }
    clearTimeout(timer);
    isRunning.current = false;
    setIsBusy(false);
  }

  return { isBusy, error, submit };
}
