import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { ToastContext } from '../../hooks/useFeedback';
import { themedStyles } from '../../hooks/useTheme';
import Button from './Button';
import Icon from './Icon';
import Label from './Label';
import Row from './Row';
import Tap from './Tap';

/**
 * The place of `useToast`'s messages, at the foot of each screen. A message takes room of its own,
 * so it covers no control. The place is always there, so that screen readers notice a message.
 */
const Toast = ({ inset = 0 }) => {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const isShown = useIsFocused() && toast !== null;

  function act() {
    toast.close();
    toast.action.onPress();
  }

  return (
    <View style={styles.place}>
      <Row style={isShown && [styles.toast, { marginBottom: SPACE.s + inset }]}>
        <View role="status" style={styles.message}>
          {isShown && <Label tone="background">{toast.message}</Label>}
        </View>
        {isShown && toast.action && <Button label={toast.action.label} onPress={act} />}
        {isShown && (
          <Tap aria-label="Dismiss" onPress={toast.close} style={styles.close}>
            <Icon name="close" tone="background" />
          </Tap>
        )}
      </Row>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    place: { alignItems: 'center', paddingHorizontal: SPACE.m },
    toast: {
      maxWidth: '100%',
      gap: SPACE.xs,
      marginTop: SPACE.s,
      padding: SPACE.xs,
      paddingLeft: SPACE.l,
      borderRadius: RADIUS.card,
      backgroundColor: colors.text,
    },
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
