// Icons are drawn as plain text: the icon set's own component wraps each in two more.
import Ionicons from '@expo/vector-icons/Ionicons';

export const ICON_FONT = Ionicons.getFontFamily();

export const glyphOf = (name) => String.fromCodePoint(Ionicons.glyphMap[name]);
