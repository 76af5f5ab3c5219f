import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { DIMMED_SHARE } from '../../domain/hub/hub';
import { DOUBLE_TAP_MS } from '../../hooks/useTapGuard';
import NightClock from './NightClock';

/**
 * Lies over the app while it is dim or night. A touch wakes the hub at once, and the cover stays,
 * clear, until that touch and a double tap's second are over, so that they do nothing else.
 */
const HubCover = ({ isDim, needsOverlay, isNight, onWake }) => {
  const [touch, setTouch] = useState(null);

  useEffect(() => {
    if (touch !== 'lifted') return undefined;
    const timer = setTimeout(() => setTouch(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const wake = (nextTouch) => () => {
    setTouch(nextTouch);
    onWake();
  };

  return (
    <>
      {isNight && <NightClock onKey={onWake} />}
      {(isDim || isNight || touch) && (
        <Pressable
          role="button"
          aria-label="Wake the screen"
          delayPressIn={0}
          onPressIn={wake('down')}
          onPressOut={() => setTouch((current) => current && 'lifted')}
          onPress={wake('lifted')}
          style={[StyleSheet.absoluteFill, styles.clear, needsOverlay && !isNight && styles.dark]}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // On Android, gestures pass through a view that has no background.
  clear: { backgroundColor: 'rgba(0, 0, 0, 0.01)' },
  dark: { backgroundColor: `rgba(0, 0, 0, ${1 - DIMMED_SHARE})` },
});

export default HubCover;
