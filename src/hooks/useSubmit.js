import { useRef, useState } from 'react';

/** A quicker task is done before its form would have been drawn again. */
const BUSY_AFTER_MS = 100;

/** Runs one task at a time, so that a double tap saves once, and keeps the last task's error. */
export function useSubmit() {
  const isRunning = useRef(false);
  const timer = useRef(null);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  function startTiming() {
    timer.current = setTimeout(() => setIsBusy(true), BUSY_AFTER_MS);
  }

  function stopTiming() {
    clearTimeout(timer.current);
    setIsBusy(false);
  }

  async function submit(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    if (error) setError(null);
    startTiming();
    try {
      await task();
    } catch (thrown) {
      setError(thrown);
    }
    isRunning.current = false;
    stopTiming();
  }

  /** A task that waits for the user is not busy, so the focus can return to its button. */
  function waitForUser(answer) {
    stopTiming();
    return answer.finally(startTiming);
  }

  return { isBusy, error, submit, waitForUser };
}
