import { useState } from 'react';
import { afterPaint } from '../utils/afterPaint';

/**
 * `[isOn, toggle]` for a checkbox. The tick is painted first and `onChange(isOn)` follows it, so
 * however long the store takes, the finger does not wait. It must change `isStored` at once.
 */
export function useInstantToggle(isStored, onChange) {
  const [ahead, setAhead] = useState(null);
  const isOn = ahead ?? isStored;

  function toggle() {
    setAhead(!isOn);
    afterPaint(() => {
      onChange(!isOn);
      setAhead(null);
    });
  }

  return [isOn, toggle];
}
