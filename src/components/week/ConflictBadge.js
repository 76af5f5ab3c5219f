import { StyleSheet, Text } from 'react-native';
import { FIXED_COLORS } from '../../config/theme';
import { BADGE_SIZE } from '../../config/week';
import { glyphOf, ICON_FONT } from '../common/iconFont';

/** A warning sign on a yellow disc, as a single view. What it marks says "conflict" in its name. */
const ConflictBadge = ({ size = BADGE_SIZE, style, testID = 'conflict-badge' }) => (
  <Text
    testID={testID}
    allowFontScaling={false}
    style={[
      styles.badge,
      { width: size, height: size, lineHeight: size - 1, fontSize: size * 0.66 },
      style,
    ]}
  >
    {glyphOf('warning')}
  </Text>
);

const styles = StyleSheet.create({
  badge: {
    borderRadius: BADGE_SIZE,
    backgroundColor: FIXED_COLORS.badge,
    color: FIXED_COLORS.onBadge,
    fontFamily: ICON_FONT,
    includeFontPadding: false,
    textAlign: 'center',
  },
});

export default ConflictBadge;
