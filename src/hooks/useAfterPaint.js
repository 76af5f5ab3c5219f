import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../utils/afterPaint';

/**
 * The value as it was before its latest change, until that change is on screen. Work that depends
 * on it then runs in the background, where a tap can interrupt it. It starts as null.
 */
export function useAfterPaint(value) {
  const [painted, setPainted] = useState(null);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(value))), [value]);
  return painted;
}
