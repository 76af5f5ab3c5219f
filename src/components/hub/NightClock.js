import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { NIGHT_COLORS } from '../../config/theme';
import { driftAt } from '../../domain/hub/hub';
import { useTakeFocus } from '../../hooks/useTakeFocus';
import { useReducedMotion } from '../../hooks/useTheme';
import { selectNow, selectToday } from '../../redux/slices/clock/clockSlice';
import { selectHour12 } from '../../redux/slices/settings/settings';
import { formatDay, formatTime } from '../../utils/format';
import Label from '../common/Label';

const GLIDE = { transitionProperty: 'transform', transitionDuration: '2s' };

/** The night screen. It takes the focus, so that a key wakes the hub as a touch does. */
const NightClock = ({ onKey }) => {
  const now = useSelector(selectNow);
  const time = formatTime(now, useSelector(selectHour12));
  const date = formatDay(useSelector(selectToday));
  const { width, height } = useWindowDimensions();
  const ref = useTakeFocus();
  const size = Math.min(width / 5, height / 3);
  const { x, y } = driftAt(now);
  const drift = { transform: [{ translateX: x }, { translateY: y }] };

  useEffect(() => Keyboard.dismiss(), []);

  function wake(event) {
    // The focus goes back to a form at once, which must not receive this key.
    event.preventDefault();
    onKey();
  }

  return (
    <View
      ref={ref}
      testID="night-screen"
      role="group"
      aria-label={`${time}, ${date}`}
      onKeyDown={wake}
      style={styles.night}
    >
      <StatusBar hidden />
      <Animated.View testID="night-clock" style={[drift, !useReducedMotion() && GLIDE]}>
        <Label heading={1} allowFontScaling={false} style={[styles.text, { fontSize: size }]}>
          {time}
        </Label>
        <Label style={[styles.text, { fontSize: Math.max(24, size / 5) }]}>{date}</Label>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  night: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: NIGHT_COLORS.background,
  },
  text: { textAlign: 'center', color: NIGHT_COLORS.text },
});

export default NightClock;
