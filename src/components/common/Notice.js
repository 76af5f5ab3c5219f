import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { leftToRight } from '../../utils/direction';
import Button from './Button';
import Icon from './Icon';
import Label from './Label';
import Row from './Row';

/** A warning that stays while its cause does. `action` is `{ label, onPress }`; children follow it. */
const Notice = ({ message, action, style, children }) => {
  const styles = useStyles();
  return (
    <Row style={[styles.notice, style]}>
      <Icon name="warning" tone="warning" />
      <Row wrap style={styles.body}>
        <Label role="alert" tone="warning" style={styles.message}>
          {leftToRight(message)}
        </Label>
        {action && <Button {...action} />}
        {children}
      </Row>
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    notice: {
      minHeight: TOUCH_SIZE,
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.s,
      borderRadius: RADIUS.card,
      backgroundColor: colors.warningSoft,
    },
    body: { flex: 1 },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  }),
);

export default Notice;
