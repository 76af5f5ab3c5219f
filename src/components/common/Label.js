import { StyleSheet, Text } from 'react-native';
import { FONTS, TEXT_SIZES } from '../../config/theme';
import { textColor, useTheme } from '../../hooks/useTheme';

/** All text. `size` names a text size, `tone` a theme colour, and `heading` is a level. */
const Label = ({ size = 'body', tone = 'text', bold, heading, style, ...props }) => {
  const { colors } = useTheme();
  return (
    <Text
      role={heading ? 'heading' : undefined}
      aria-level={heading}
      style={[
        sizes[size],
        bold || heading ? styles.bold : styles.regular,
        textColor(colors[tone]),
        style,
      ]}
      {...props}
    />
  );
};

const sizes = StyleSheet.create(
  Object.fromEntries(Object.entries(TEXT_SIZES).map(([name, fontSize]) => [name, { fontSize }])),
);

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
});

export default Label;
