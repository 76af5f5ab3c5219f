import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import Icon from './Icon';
import Label from './Label';
import Tap from './Tap';

const TONES = {
  primary: 'onFill',
  secondary: 'text',
  plain: 'accent',
  warning: 'warning',
  danger: 'onFill',
};

/** `kind` is a key of TONES. With `iconOnly`, the label is only read out. */
const Button = ({ label, icon, iconOnly, kind = 'secondary', style, ...props }) => {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      style={[styles.button, !iconOnly && styles.padded, styles[kind], style]}
      {...props}
    >
      {icon && <Icon name={icon} size={iconOnly ? 22 : 18} tone={TONES[kind]} />}
      {!iconOnly && (
        <Label bold tone={TONES[kind]} style={styles.label}>
          {label}
        </Label>
      )}
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    button: {
      minWidth: TOUCH_SIZE,
      minHeight: TOUCH_SIZE,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.s,
      borderRadius: RADIUS.round,
    },
    padded: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
    label: { flexShrink: 1, textAlign: 'center' },
    primary: { backgroundColor: colors.accentFill },
    secondary: { backgroundColor: colors.raised, boxShadow: shadow },
    warning: { backgroundColor: colors.warningSoft },
    danger: { backgroundColor: colors.warningFill },
  }),
);

export default Button;
