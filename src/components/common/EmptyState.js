import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import { leftToRight } from '../../utils/direction';
import Icon from './Icon';
import Label from './Label';
import Row from './Row';

/** Says why there is nothing to show. Its children are the buttons that lead on. */
const EmptyState = ({ icon, title, message, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.well}>
        <Icon name={icon} size={34} tone="accent" />
      </View>
      <Label bold size="title" style={styles.text}>
        {title}
      </Label>
      {message && (
        <Label tone="quiet" style={styles.text}>
          {leftToRight(message)}
        </Label>
      )}
      {children && (
        <Row wrap style={styles.buttons}>
          {children}
        </Row>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    box: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.m,
      padding: SPACE.l,
    },
    well: { padding: SPACE.l + 2, borderRadius: RADIUS.round, backgroundColor: colors.accentSoft },
    text: { maxWidth: 440, textAlign: 'center' },
    buttons: { maxWidth: '100%', justifyContent: 'center' },
  }),
);

export default EmptyState;
