import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, RADIUS } from '../../config/theme';
import Icon from '../common/Icon';

const ConflictMark = ({ style }) => (
  <View testID="conflict-mark" style={[styles.mark, style]}>
    <Icon name="warning" size={15} tone="onBadge" />
  </View>
);

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.badge,
  },
});

export default ConflictMark;
