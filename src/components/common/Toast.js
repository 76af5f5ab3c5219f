import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import Button from './Button';
import Label from './Label';
import Row from './Row';

const SHOWN_MS = 8000;
const ABOVE_TAB_BAR = 72;

/** The place of `useToast`'s messages. It is always there, so that screen readers notice them. */
const Toast = ({ toast, onDone }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  function act() {
    onDone();
    toast.action.onPress();
  }

  return (
    <View role="status" style={[styles.place, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {toast && (
        <Row style={styles.toast}>
          <Label tone="background" style={styles.message}>
            {toast.message}
          </Label>
          {toast.action && <Button label={toast.action.label} onPress={act} />}
        </Row>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, liftedShadow }) =>
  StyleSheet.create({
    place: {
      position: 'absolute',
      left: SPACE.l,
      right: SPACE.l,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      minHeight: TOUCH_SIZE + SPACE.s,
      maxWidth: '100%',
      gap: SPACE.l,
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.s,
      borderRadius: RADIUS.card,
      backgroundColor: colors.text,
      boxShadow: liftedShadow,
    },
    message: { flexShrink: 1 },
  }),
);

export default Toast;
