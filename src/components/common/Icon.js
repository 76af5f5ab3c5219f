import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';

/** A decorative Ionicon, in the theme colour `tone` unless a `color` is given. */
const Icon = ({ name, size = 20, tone = 'text', color, style }) => {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
  );
};

export default Icon;
