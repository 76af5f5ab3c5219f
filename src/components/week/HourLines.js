import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../config/theme';
import { themedStyles, useIsTablet } from '../../hooks/useTheme';
import { formatMinutes } from '../../utils/format';
import GridText from './GridText';

const HOURS = Array.from({ length: 23 }, (_, index) => index + 1);

/** The top and bottom borders of every other hour draw all the lines. */
const RULED_HOURS = HOURS.filter((hour) => hour % 2 === 1);

function labelOf(hour, hour12, isTablet) {
  const time = formatMinutes(hour * 60, hour12);
  if (isTablet) return hour12 ? time.replace(':00', '') : time;
  return time.replace(/:00 ?|m$/g, '');
}

const HourLines = ({ view: { gutterWidth, minuteHeight, textScale, hour12 } }) => {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const height = 60 * minuteHeight;
  const fontSize = (isTablet ? 12 : 11) * textScale;
  const label = { width: gutterWidth - 4, fontSize, lineHeight: 1.4 * fontSize };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {RULED_HOURS.map((hour) => (
        <View
          key={hour}
          style={[styles.hour, { top: hour * height, left: gutterWidth, height: height + 1 }]}
        />
      ))}
      {HOURS.map((hour) => (
        <GridText
          key={hour}
          style={[styles.label, { ...label, top: hour * height - 0.7 * fontSize }]}
        >
          {labelOf(hour, hour12, isTablet)}
        </GridText>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    hour: {
      position: 'absolute',
      right: 0,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.hourLine,
    },
    label: {
      position: 'absolute',
      color: colors.quiet,
      fontFamily: FONTS.regular,
      textAlign: 'right',
    },
  }),
);

export default memo(HourLines);
