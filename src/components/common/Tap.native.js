import { Pressable, StyleSheet } from 'react-native';
import { OPACITY } from '../../config/theme';

/** Anything that can be tapped. It dims while pressed. */
const Tap = ({ role = 'button', style, disabled, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});

export default Tap;
