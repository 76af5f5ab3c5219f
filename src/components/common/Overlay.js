import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MESSAGE_ROOM } from '../../config/messages';
import { RADIUS, SPACE } from '../../config/theme';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useTakeFocus } from '../../hooks/useTakeFocus';
import { themedStyles } from '../../hooks/useTheme';
import Tap from './Tap';

/** A panel over a scrim, or over everything if it `fills`. A tap outside or Escape dismisses it. */
const Overlay = ({
  label,
  role = 'dialog',
  fills,
  isActive = true,
  onDismiss,
  style,
  children,
}) => {
  const styles = useStyles();
  const ref = useTakeFocus();
  const { bottom } = useSafeAreaInsets();
  useDismissKey(isActive, onDismiss);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        !fills && [styles.scrim, { paddingBottom: MESSAGE_ROOM + bottom }],
      ]}
    >
      <Tap
        role="none"
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <View
        ref={ref}
        role={role}
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={fills ? styles.filling : [styles.floating, style]}
      >
        {children}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors, liftedShadow }) =>
  StyleSheet.create({
    scrim: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACE.l,
      backgroundColor: colors.scrim,
    },
    filling: {
      flex: 1,
      outlineWidth: 0,
      outlineStyle: 'solid',
      backgroundColor: colors.background,
    },
    floating: {
      width: '100%',
      maxHeight: '100%',
      outlineWidth: 0,
      outlineStyle: 'solid',
      borderWidth: 1,
      borderColor: colors.line,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.sheet,
      boxShadow: liftedShadow,
    },
  }),
);

export default Overlay;
