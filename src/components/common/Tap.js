import { Pressable, StyleSheet } from 'react-native';
import { OPACITY } from '../../config/theme';
import { useTapGuard } from '../../hooks/useTapGuard';

/**
 * Anything that can be tapped. It dims while pressed. A double tap counts once, unless the control
 * is `repeatable`, as a paging arrow is. One that `opensNothing` spares the app a cover over the spot.
 */
const Tap = ({ role = 'button', repeatable, opensNothing, style, disabled, onPress, ...props }) => {
  const admitTap = useTapGuard();

  function press(event) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (admitTap({ x, y, repeatable, opensNothing })) onPress(event);
  }

  // In a browser, Pressable answers the Space key for buttons only.
  function pressBySpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      delayPressIn={0}
      onPress={press}
      onKeyDown={pressBySpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});

export default Tap;
