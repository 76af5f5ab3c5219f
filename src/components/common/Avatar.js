import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../config/theme';
import { useInitials } from '../../hooks/useInitials';
import { useTheme } from '../../hooks/useTheme';
import { lineOf } from '../../utils/color';
import { glyphOf, ICON_FONT } from './iconFont';

/** An Avatar without hooks, for the week's grid, which draws hundreds. It is a single view. */
export const AvatarFace = ({ person, initials, icon = person.icon, size, theme, style }) => {
  const { picture, color } = person;
  const ring = picture ? Math.max(1, Math.round(size / 16)) : 0;
  const isOneSign = icon || [...initials].length === 1;
  const textSize = size * (isOneSign ? 0.56 : 0.44);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.face,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          borderWidth: ring,
          borderColor: lineOf(color, theme),
          backgroundColor: picture ? theme.colors.raised : color,
          color: picture ? theme.colors.text : theme.colors.onFill,
          fontFamily: icon ? ICON_FONT : FONTS.bold,
          fontSize: picture ? size / 2 + 2 : textSize,
          lineHeight: size - 2 * ring,
        },
        style,
      ]}
    >
      {icon ? glyphOf(icon) : (picture ?? initials)}
    </Text>
  );
};

/** A person's picture ringed in their colour, or their initials or an `icon` on it. */
const Avatar = ({ person, size = 40, ...props }) => {
  const initialsOf = useInitials();
  const theme = useTheme();
  return (
    <AvatarFace
      person={person}
      initials={initialsOf(person)}
      size={size}
      theme={theme}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  face: {
    flexShrink: 0,
    overflow: 'hidden',
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
});

export default Avatar;
