import { StyleSheet, View } from 'react-native';
import Icon from '../common/Icon';

const SIZE = 28;

const RING = <Icon name="ellipse-outline" size={SIZE} tone="outline" />;
const MARK = <Icon name="checkmark-circle" size={SIZE} tone="accent" />;

/** Both states are always laid out, so that a tick does not lay a long list out again. */
const Tick = ({ isChecked }) => (
  <View>
    <View style={isChecked && styles.unseen}>{RING}</View>
    <View style={[StyleSheet.absoluteFill, !isChecked && styles.unseen]}>{MARK}</View>
  </View>
);

const styles = StyleSheet.create({ unseen: { opacity: 0 } });

export default Tick;
