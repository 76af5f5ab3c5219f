import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { ToastContext } from '../../hooks/useFeedback';
import { themedStyles } from '../../hooks/useTheme';
import { leftToRight } from '../../utils/direction';
import Button from './Button';
import Icon from './Icon';
import Label from './Label';
import Row from './Row';
import Tap from './Tap';

/**
 * Floats `useToast`'s message over the foot of its parent, so that it moves nothing. The status
 * view is always there, so that screen readers notice a message.
 */
const Toast = ({ inset = 0, style }) => {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const isShown = useIsFocused() && toast !== null;

  // On a phone, two buttons beside the words would leave those a narrow column.
  const wraps = isShown && toast.actions.length > 1;

  function act(action) {
    toast.close();
    action.onPress();
  }

  return (
    <View style={[styles.place, style]}>
      <Row
        style={
          isShown && [styles.toast, wraps && styles.wrapping, { marginBottom: SPACE.s + inset }]
        }
      >
        <View role="status" style={styles.message}>
          {isShown && <Label tone="background">{leftToRight(toast.message)}</Label>}
        </View>
        {isShown &&
          toast.actions.map((action) => (
            <Button key={action.label} label={action.label} onPress={() => act(action)} />
          ))}
        {isShown && (
          <Tap aria-label="Dismiss" onPress={toast.close} style={styles.close}>
            <Icon name="close" tone="background" />
          </Tap>
        )}
      </Row>
    </View>
  );
};

const useStyles = themedStyles(({ colors, liftedShadow }) =>
  StyleSheet.create({
    place: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      alignItems: 'center',
      paddingHorizontal: SPACE.m,
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: '100%',
      gap: SPACE.xs,
      marginTop: SPACE.s,
      padding: SPACE.xs,
      paddingLeft: SPACE.l,
      borderRadius: RADIUS.card,
      backgroundColor: colors.text,
      boxShadow: liftedShadow,
    },
    wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingVertical: SPACE.s },
    message: { flexShrink: 1, marginRight: SPACE.s },
    close: {
      width: TOUCH_SIZE,
      height: TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);

export default Toast;
