import Ionicons from '@expo/vector-icons/Ionicons';
import { PlateText } from './Plate';

const FONT = Ionicons.getFontFamily();

/** An Ionicon as plain text, centred in a line of `height`. */
const PlateIcon = ({ name, size, height, ...text }) => (
  <PlateText centered font={FONT} size={size} lineHeight={height} isWhole {...text}>
    {String.fromCodePoint(Ionicons.glyphMap[name])}
  </PlateText>
);

export default PlateIcon;
