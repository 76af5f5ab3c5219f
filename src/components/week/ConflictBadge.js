import { Text } from 'react-native';
import { FIXED_COLORS } from '../../config/theme';
import { BADGE_SIZE } from '../../config/week';
import { sharedStyle } from '../../hooks/useTheme';
import { glyphOf, ICON_FONT } from '../common/iconFont';

/** A warning sign on a yellow disc, as a single view. What it marks says "conflict" in its name. */
const ConflictBadge = ({ size = BADGE_SIZE, style, testID = 'conflict-badge' }) => (
  <Text testID={testID} allowFontScaling={false} style={[badgeStyle(size), style]}>
    {glyphOf('warning')}
  </Text>
);

const badgeStyle = sharedStyle((size) => ({
  width: size,
  height: size,
  borderRadius: BADGE_SIZE,
  backgroundColor: FIXED_COLORS.badge,
  color: FIXED_COLORS.onBadge,
  fontFamily: ICON_FONT,
  fontSize: size * 0.66,
  lineHeight: size - 1,
  includeFontPadding: false,
  textAlign: 'center',
}));

export default ConflictBadge;
