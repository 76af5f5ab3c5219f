// The web's Pressable renders again for each hover, focus and press, before the tap's own result.
import { StyleSheet, View } from 'react-native';
import { OPACITY } from '../../config/theme';
import { dimWhilePressed } from './dimWhilePressed';

/** Gives any role the keys that a button has by itself. */
function clickByKey(event) {
  if (event.key !== ' ' && event.key !== 'Enter') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

const Tap = ({ role = 'button', style, disabled, onPress, ...props }) => (
  <View
    role={role}
    aria-disabled={disabled}
    tabIndex={disabled ? -1 : 0}
    style={[style, disabled ? styles.disabled : styles.enabled]}
    {...(!disabled && {
      onClick: onPress,
      onPointerDown: dimWhilePressed,
      onKeyDown: role === 'button' ? undefined : clickByKey,
    })}
    {...props}
  />
);

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' },
  disabled: { opacity: OPACITY.disabled },
});

export default Tap;
