import { Text } from 'react-native';
import { FONTS } from '../../config/theme';
import { useInitials } from '../../hooks/useInitials';
import { sharedStyle, useTheme } from '../../hooks/useTheme';
import { lineOf } from '../../utils/color';
import { glyphOf, ICON_FONT } from './iconFont';

/** An Avatar without hooks, for the week's grid, which draws hundreds. It is a single view. */
export const avatarFace = (person, { initials, icon = person.icon, size, theme, style, key }) => (
  <Text
    key={key}
    aria-hidden
    allowFontScaling={false}
    numberOfLines={1}
    ellipsizeMode="clip"
    style={[faceStyle(person, theme, size, icon, initials), style]}
  >
    {icon ? glyphOf(icon) : (person.picture ?? initials)}
  </Text>
);

/** A person's picture ringed in their colour, or their initials or an `icon` on it. */
const Avatar = ({ person, size = 40, ...props }) => {
  const initialsOf = useInitials();
  return avatarFace(person, { initials: initialsOf(person), size, theme: useTheme(), ...props });
};

const faceStyle = sharedStyle(({ picture, color }, theme, size, icon, initials) => {
  const ring = picture ? Math.max(1, Math.round(size / 16)) : 0;
  const isOneSign = icon || [...initials].length === 1;
  return {
    flexShrink: 0,
    width: size,
    height: size,
    overflow: 'hidden',
    borderRadius: size / 2,
    borderWidth: ring,
    borderColor: lineOf(color, theme),
    backgroundColor: picture ? theme.colors.raised : color,
    color: picture ? theme.colors.text : theme.colors.onFill,
    fontFamily: icon ? ICON_FONT : FONTS.bold,
    fontSize: picture ? size / 2 + 2 : size * (isOneSign ? 0.56 : 0.44),
    lineHeight: size - 2 * ring,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  };
});

export default Avatar;
