import { Platform, Pressable, StyleSheet } from 'react-native';

/** The web's Pressable waits 50 ms before it shows a press, and takes Space only on buttons. */
const webProps = (role, onPress) => ({
  delayPressIn: 0,
  onKeyDown(event) {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    onPress?.(event);
  },
});

/** Anything that can be tapped. It dims while pressed. */
const Tap = ({ role = 'button', style, disabled, onPress, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={onPress}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...(Platform.OS === 'web' && !disabled && webProps(role, onPress))}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.55 },
});

export default Tap;
