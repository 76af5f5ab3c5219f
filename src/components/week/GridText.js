import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../config/theme';

/** Text in the grid. The caller scales its size, since the layout must know how much fits. */
const GridText = ({ style, ...props }) => (
  <Text allowFontScaling={false} style={[styles.text, style]} {...props} />
);

const styles = StyleSheet.create({
  text: { fontFamily: FONTS.bold, includeFontPadding: false },
});

export default GridText;
