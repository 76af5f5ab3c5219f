import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { glyphOf, ICON_FONT } from './iconFont';

/** A decorative Ionicon, in the theme colour `tone` unless a `color` is given. */
const Icon = ({ name, size = 20, tone = 'text', color, style }) => {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: color ?? colors[tone] }, style]}
    >
      {glyphOf(name)}
    </Text>
  );
};

const styles = StyleSheet.create({ icon: { fontFamily: ICON_FONT, userSelect: 'none' } });

export default Icon;
