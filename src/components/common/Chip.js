import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { inkOf } from '../../utils/color';
import Icon from './Icon';
import Label from './Label';
import Tap from './Tap';

/** One of several options: a checkbox, or a radio if `role` says so. `color` is a member's. */
const Chip = ({ label, color, selected, role = 'checkbox', icon, style, ...props }) => {
  const styles = useStyles();
  const theme = useTheme();
  const tone = selected ? 'onFill' : 'text';
  const shownIcon = icon ?? (selected ? 'checkmark' : null);
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={Boolean(selected)}
      style={[
        styles.chip,
        selected && { backgroundColor: color ?? theme.colors.accentFill },
        style,
      ]}
      {...props}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
      {!shownIcon && color && (
        <View
          style={[styles.dot, { backgroundColor: theme.isDark ? inkOf(color, theme) : color }]}
        />
      )}
      <Label tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Label>
    </Tap>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    chip: {
      minHeight: TOUCH_SIZE,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACE.m,
      borderRadius: RADIUS.round,
      backgroundColor: colors.raised,
      boxShadow: shadow,
    },
    dot: { width: 12, height: 12, margin: 2, borderRadius: RADIUS.round },
    label: { flexShrink: 1 },
  }),
);

export default Chip;
