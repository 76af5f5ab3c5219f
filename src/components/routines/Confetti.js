import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PIECES = ['⭐', '🎉', '✨', '⭐', '🎈', '✨', '⭐'];
const BURST = { duration: 1300, easing: Easing.out(Easing.cubic) };

const Piece = ({ symbol, side, spread, rise, flight }) => {
  const style = useAnimatedStyle(() => {
    const flown = flight.get();
    return {
      opacity: Math.min(1, (1 - flown) * 12),
      transform: [
        { translateX: side * spread * flown },
        { translateY: -rise * (1 - (side * side) / 2) * flown },
        { rotate: `${side * 50 * flown}deg` },
        { scale: 0.4 + flown },
      ],
    };
  });
  return (
    <Animated.Text allowFontScaling={false} style={[styles.piece, style]}>
      {symbol}
    </Animated.Text>
  );
};

/** One burst from the bottom middle of its parent, `spread` points to either side and `rise` up. */
const Confetti = ({ spread, rise }) => {
  const flight = useSharedValue(0);
  useEffect(() => flight.set(withTiming(1, BURST)), [flight]);
  return (
    <View aria-hidden testID="confetti" style={styles.source}>
      {PIECES.map((symbol, index) => (
        <Piece
          key={index}
          symbol={symbol}
          side={(2 * index) / (PIECES.length - 1) - 1}
          spread={spread}
          rise={rise}
          flight={flight}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  source: { position: 'absolute', left: '50%', bottom: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', left: -16, top: -16, width: 32, fontSize: 22 },
});

export default Confetti;
