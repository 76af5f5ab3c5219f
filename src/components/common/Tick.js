import { StyleSheet, View } from 'react-native';
import Icon from './Icon';

const UNSEEN = 'transparent';

/** A checkbox's ring or mark. Both are always laid out, so a tick only has to be painted. */
const Tick = ({ isChecked, size = 28, color }) => (
  <View>
    <Icon
      name="ellipse-outline"
      size={size}
      tone="outline"
      color={isChecked ? UNSEEN : undefined}
    />
    <Icon
      name="checkmark-circle"
      size={size}
      tone="accent"
      color={isChecked ? color : UNSEEN}
      style={styles.mark}
    />
  </View>
);

const styles = StyleSheet.create({ mark: { position: 'absolute' } });

export default Tick;
