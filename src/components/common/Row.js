import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme';

/** Children side by side. With `wrap` they flow onto more lines; `spread` pushes them apart. */
const Row = ({ wrap, spread, style, ...props }) => (
  <View style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export default Row;
