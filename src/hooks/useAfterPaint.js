import { startTransition, useEffect, useState } from 'react';

/**
 * The value as it was before its latest change, until that change is on screen. Work that depends
 * on it then runs in the background, where a tap can interrupt it. It starts as null.
 */
export function useAfterPaint(value) {
  const [painted, setPainted] = useState(null);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
