import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapGuardContext } from '../../hooks/useTapGuard';

/** A double tap's second touch comes within this time and this distance of the first. */
const DOUBLE_TAP_MS = 350;
const REACH = 18;

const isNear = (a, b) => Math.abs(a.x - b.x) <= REACH && Math.abs(a.y - b.y) <= REACH;

/**
 * Makes a double tap count once, whatever its first tap puts under the finger. Controls ask
 * through `useTapGuard`. Text inputs and the system's pickers cannot, so the spot is also covered.
 */
const TapGuard = ({ children }) => {
  // A second tap can arrive before the first one's state is rendered.
  const lastTap = useRef(null);
  const timer = useRef(null);
  const [covered, setCovered] = useState(null);

  const admitTap = useCallback((tap) => {
    function guard(spot) {
      lastTap.current = spot;
      setCovered(spot);
    }

    const isByKeyOrScreenReader = !tap.x && !tap.y;
    if (isByKeyOrScreenReader) return true;
    if (lastTap.current && isNear(lastTap.current, tap)) return false;
    clearTimeout(timer.current);
    guard(tap.repeatable ? null : tap);
    // Unlike a clock, a timer waits its turn behind a second tap that a busy app has yet to hear.
    timer.current = setTimeout(() => guard(null), DOUBLE_TAP_MS);
    return true;
  }, []);

  useEffect(() => () => clearTimeout(timer.current), []);

  return (
    <TapGuardContext value={admitTap}>
      {children}
      {covered && (
        <View
          collapsable={false}
          style={[styles.cover, { left: covered.x - REACH, top: covered.y - REACH }]}
        />
      )}
    </TapGuardContext>
  );
};

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});

export default TapGuard;
