/** Adds listeners, by event type, to a browser's event target. Returns the way to remove them. */
export function listen(target, listeners, options) {
  const stop = new AbortController();
  for (const [type, listener] of Object.entries(listeners)) {
    target.addEventListener(type, listener, { ...options, signal: stop.signal });
  }
  return () => stop.abort();
}
