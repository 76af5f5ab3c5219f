import { glyphOf, ICON_FONT } from '../common/iconFont';
import { PlateText } from './Plate';

/** An Ionicon, centred in a line of `height`. */
const PlateIcon = ({ name, size, height, ...text }) => (
  <PlateText centered font={ICON_FONT} size={size} lineHeight={height} isWhole {...text}>
    {glyphOf(name)}
  </PlateText>
);

export default PlateIcon;
