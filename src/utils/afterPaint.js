/** Calls back once the next frame is on screen. Returns the way to cancel. */
export function afterPaint(callback) {
  let timer;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
