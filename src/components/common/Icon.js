import { Text } from 'react-native';
import { sharedStyle, useTheme } from '../../hooks/useTheme';
import { glyphOf, ICON_FONT } from './iconFont';

/** A decorative Ionicon, in the theme colour `tone` unless a `color` is given. */
const Icon = ({ name, size = 20, tone = 'text', color, style }) => {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[iconStyle(size, color ?? colors[tone]), style]}
    >
      {glyphOf(name)}
    </Text>
  );
};

const iconStyle = sharedStyle((fontSize, color) => ({
  fontFamily: ICON_FONT,
  fontSize,
  color,
  userSelect: 'none',
}));

export default Icon;
