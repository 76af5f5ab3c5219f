import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS, TapGuardContext } from '../../hooks/useTapGuard';

/** A double tap's second touch comes within this distance of the first. */
const REACH = 18;

const isNear = (a, b) => Math.abs(a.x - b.x) <= REACH && Math.abs(a.y - b.y) <= REACH;
const isSamePlace = (a, b) => isNear(a, b) || (a.target !== undefined && a.target === b.target);

/**
 * Makes a double tap count once, whatever its first tap puts under the finger. Controls ask
 * through `useTapGuard`. Text inputs and the system's pickers cannot, so the spot is also covered,
 * unless the tap `opensNothing`.
 */
const TapGuard = ({ children }) => {
  // A second tap can arrive before the first one's state is rendered.
  const recent = useRef(new Map());
  const [covered, setCovered] = useState([]);

  const admitTap = useCallback((tap) => {
    const taps = recent.current;
    const isByKeyOrScreenReader = !tap.x && !tap.y;
    if (isByKeyOrScreenReader) return true;
    if ([...taps.values()].some((other) => isSamePlace(other, tap))) return false;
    if (tap.repeatable) return true;
    const cover = () => {
      if (!tap.opensNothing) setCovered([...taps.values()].filter((one) => !one.opensNothing));
    };
    // Unlike a clock, a timer waits its turn behind a second tap that a busy app has yet to hear.
    const timer = setTimeout(() => {
      taps.delete(timer);
      cover();
    }, DOUBLE_TAP_MS);
    taps.set(timer, tap);
    cover();
    return true;
  }, []);

  useEffect(() => () => [...recent.current.keys()].forEach(clearTimeout), []);

  return (
    <TapGuardContext value={admitTap}>
      {children}
      {covered.map(({ x, y }) => (
        <View
          key={`${x} ${y}`}
          collapsable={false}
          style={[styles.cover, { left: x - REACH, top: y - REACH }]}
        />
      ))}
    </TapGuardContext>
  );
};

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});

export default TapGuard;
