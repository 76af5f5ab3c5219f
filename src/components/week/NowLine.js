import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { RADIUS } from '../../config/theme';
import { covers } from '../../domain/week/boxes';
import { wordsBoxOf } from '../../domain/week/cards';
import { themedStyles, useReducedMotion } from '../../hooks/useTheme';
import { selectNow } from '../../redux/slices/clock/clockSlice';
import { selectIsAwayFromToday } from '../../redux/slices/week/weekSlice';
import { minutesOf } from '../../utils/days';
import { useHubState } from '../hub/useHubState';

/** A CSS animation, so that it costs the JavaScript thread nothing. */
const PULSE = {
  animationName: {
    from: { opacity: 0.45, transform: [{ scale: 0.5 }] },
    to: { opacity: 0, transform: [{ scale: 1.3 }] },
  },
  animationDuration: '2s',
  animationIterationCount: 'infinite',
};

/** It runs only where it can be seen. */
const Pulse = () => {
  const styles = useStyles();
  const { isNight } = useHubState();
  const isInFront = useIsFocused();
  const isOffScreen = useSelector(selectIsAwayFromToday);
  const isStill = useReducedMotion() || isNight || isOffScreen || !isInFront;
  return isStill ? null : <Animated.View testID="now-pulse" style={[styles.halo, PULSE]} />;
};

/** The current time. Where it would strike through a word, it passes beneath the cards. */
const NowLine = ({ cards, minuteHeight }) => {
  const styles = useStyles();
  const top = minutesOf(useSelector(selectNow)) * minuteHeight;
  const line = { left: 0, top: top - 1, width: Infinity, height: 2 };
  const crossesWords = cards.some((card) => covers(line, wordsBoxOf(card)));
  return (
    <View testID="now-line" style={[styles.line, { top: line.top, zIndex: crossesWords ? -1 : 1 }]}>
      <Pulse />
      <View style={styles.dot} />
    </View>
  );
};

const disc = (size, backgroundColor) => ({
  position: 'absolute',
  left: -size / 2,
  top: 1 - size / 2,
  width: size,
  height: size,
  borderRadius: RADIUS.round,
  backgroundColor,
});

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: 2,
      backgroundColor: colors.now,
      pointerEvents: 'none',
    },
    dot: disc(10, colors.now),
    halo: disc(24, colors.now),
  }),
);

export default NowLine;
