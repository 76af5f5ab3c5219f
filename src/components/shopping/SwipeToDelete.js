import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../../config/theme';
import { themedStyles, useReducedMotion } from '../../hooks/useTheme';
import Icon from '../common/Icon';

const DELETING_DISTANCE = 90;
const WITHOUT_MOTION = { reduceMotion: 'always' };

const Bin = () => (
  <View style={useStyles().bin}>
    <Icon name="trash" size={22} tone="onFill" />
  </View>
);

const drawBin = () => <Bin />;

/** A card that calls `onDelete` when it is swiped away to the left. */
const SwipeToDelete = ({ onDelete, ...props }) => {
  const styles = useStyles();
  return (
    <Swipeable
      renderRightActions={drawBin}
      rightThreshold={DELETING_DISTANCE}
      overshootRight={false}
      animationOptions={useReducedMotion() ? WITHOUT_MOTION : undefined}
      onSwipeableWillOpen={onDelete}
      containerStyle={styles.frame}
      childrenContainerStyle={styles.card}
      {...props}
    />
  );
};

const useStyles = themedStyles(({ colors, shadow }) =>
  StyleSheet.create({
    frame: { marginBottom: SPACE.xs, borderRadius: RADIUS.card, boxShadow: shadow },
    card: { backgroundColor: colors.card },
    bin: {
      flex: 1,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingHorizontal: SPACE.xl,
      backgroundColor: colors.warningFill,
    },
  }),
);

export default SwipeToDelete;
