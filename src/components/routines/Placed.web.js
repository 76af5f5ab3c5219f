// A browser has no UI thread for Reanimated, so a drag must spare its one thread all layout and paint.
// Each card is a layer, and a move changes only that layer's transform.
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLIDE, LIFT, useSpot } from './useSpot';

const NEVER = { delay: 1e9, duration: 1 };
const LISTENER_ID = 0;

/** In whole points, since a layer between pixels is blurred. */
const shift = (x, y) => `translate(${Math.round(x)}px, ${Math.round(y)}px)`;

/** A part `isRestless` while a drag may move it at any moment. */
const Placed = ({
  group,
  name,
  start,
  isHeld,
  isRestless,
  isTilted,
  zIndex = 0,
  style,
  children,
}) => {
  const ref = useRef(null);
  const [first] = useState(start);
  const spot = useSpot({ group, name, first, isHeld });

  useLayoutEffect(() => {
    const element = ref.current;
    spot.addListener(LISTENER_ID, ({ x, y, height }) => {
      element.style.transform = shift(x - first.x, y - first.y);
      if (height) element.style.height = `${height}px`;
    });
    return () => spot.removeListener(LISTENER_ID);
  }, [first, spot]);

  useEffect(() => {
    if (!isRestless) return undefined;
    // While an animation is due, a browser moves the card without working out its layers again.
    const due = ref.current.animate({ transform: [shift(0, 0), shift(1, 1)] }, NEVER);
    return () => due.cancel();
  }, [isRestless]);

  const { x: left, y: top, height } = first;
  return (
    <div ref={ref} style={{ ...PLACE, ...(group === 'tasks' && LAYER), left, top, height, zIndex }}>
      <View style={[styles.part, isTilted && styles.tilted, style]}>{children}</View>
    </div>
  );
};

const PLACE = { position: 'absolute', display: 'flex' };
const LAYER = { willChange: 'transform', transform: shift(0, 0) };

const styles = StyleSheet.create({
  part: { transition: `transform ${GLIDE.duration}ms ease-out` },
  tilted: { transform: `rotate(${LIFT.tilt}deg) scale(${1 + LIFT.growth})` },
});

export default Placed;
