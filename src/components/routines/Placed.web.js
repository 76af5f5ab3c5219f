// A browser has no UI thread for Reanimated, so glides are left to its compositor. It pays for each
// transform on every frame, so a part at rest has none.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLIDE_CURVE, GLIDE_MS, LIFT, useSpot } from './useSpot';

const GLIDE = { duration: GLIDE_MS, easing: `cubic-bezier(${GLIDE_CURVE})` };
const NEVER = { delay: 1e9, duration: 1 };

const shift = (x, y) => `translate(${x}px, ${y}px)`;

function createMover(first) {
  let resting = first;
  let glide = null;

  /** Ends any glide, and returns how far it was from its goal. */
  function interrupt() {
    if (!glide) return { x: 0, y: 0 };
    const { animation, x, y } = glide;
    const remaining = 1 - (animation.effect.getComputedTiming().progress ?? 1);
    animation.cancel();
    glide = null;
    return { x: x * remaining, y: y * remaining };
  }

  return {
    carry({ style }, next) {
      interrupt();
      style.transform = shift(next.x - resting.x, next.y - resting.y);
    },
    settle(element, next, last, glides) {
      const lag = interrupt();
      resting = next;
      Object.assign(element.style, { left: `${next.x}px`, top: `${next.y}px`, transform: '' });
      if (next.height) element.style.height = `${next.height}px`;
      const [x, y] = [last.x + lag.x - next.x, last.y + lag.y - next.y];
      if (!glides || (x === 0 && y === 0)) return;
      glide = { x, y, animation: element.animate({ transform: [shift(x, y), 'none'] }, GLIDE) };
    },
  };
}

const Placed = ({ group, name, start, isHeld, isTilted, zIndex = 0, style, ...props }) => {
  const ref = useRef(null);
  const [first] = useState(start);
  const [mover] = useState(() => createMover(first));

  useSpot({ group, name, first, isHeld }, (...move) => {
    if (ref.current) (isHeld ? mover.carry : mover.settle)(ref.current, ...move);
  });

  useEffect(() => {
    if (!isHeld) return undefined;
    // While an animation is due, a browser moves the card without working out its layers again.
    const due = ref.current.animate({ transform: ['none', shift(1, 1)] }, NEVER);
    return () => due.cancel();
  }, [isHeld]);

  const { x: left, y: top, height } = first;
  const willChange = isHeld ? 'transform' : undefined;
  return (
    <div ref={ref} style={{ ...PLACE, left, top, height, zIndex, willChange }}>
      <View style={[styles.part, isTilted && styles.tilted, style]} {...props} />
    </div>
  );
};

const PLACE = { position: 'absolute', display: 'flex' };

const styles = StyleSheet.create({
  part: { transition: `transform ${GLIDE_MS}ms ${GLIDE.easing}` },
  tilted: { transform: `rotate(${LIFT.tilt}deg) scale(${1 + LIFT.growth})` },
});

export default Placed;
