/** Makes a function that runs the tasks given to it one at a time, in order. */
export function createQueue() {
  let last = Promise.resolve();
  return (task) => {
    last = last.then(task, task);
    return last;
  };
}

/**
 * Wraps a task so that it never runs twice at once. Calls that come while it runs are all
 * answered by one more run, so replies cannot arrive out of order or pile up. Tasks that share
 * an `enqueue` also wait for each other.
 */
export function coalesced(task, enqueue = createQueue()) {
  let waiting = null;
  return () => {
    waiting ??= enqueue(() => {
      waiting = null;
      return task();
    });
    return waiting;
  };
}

/** Lets touches be answered and the screen be drawn between two pieces of a long job. */
export const nextTask = () => new Promise((resolve) => setTimeout(resolve));

/** Calls back once the next frame has been painted. Returns a function that cancels this. */
export function afterPaint(callback) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(callback)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
