import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import Label from './Label';
import Tap from './Tap';

/** A raised surface with an optional heading. With `onPress` the whole card is a button. */
const Card = ({ title, onPress, style, children, ...props }) => {
  const styles = useStyles();
  const Surface = onPress ? Tap : View;
  return (
    <Surface style={[styles.card, style]} onPress={onPress} {...props}>
      {title && (
        <Label heading={2} size="large">
          {title}
        </Label>
      )}
      {children}
    </Surface>
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    card: {
      padding: SPACE.l,
      gap: SPACE.m,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
  }),
);

export default Card;
