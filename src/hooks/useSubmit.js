import { useRef, useState } from 'react';

/** Runs one task at a time, so that a double tap saves once, and keeps the last task's error. */
export function useSubmit() {
  const isRunning = useRef(false);
  const [status, setStatus] = useState({ isBusy: false, error: null });

  async function submit(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus({ isBusy: true, error: null });
    let error = null;
    try {
      await task();
    } catch (thrown) {
      error = thrown;
    }
    isRunning.current = false;
    setStatus({ isBusy: false, error });
  }

  return { ...status, submit };
}
