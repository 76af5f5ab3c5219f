import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../config/theme';
import { useIsTablet } from '../../hooks/useTheme';
import { formatMinutes } from '../../utils/format';
import { Plate, PlateText } from './Plate';

const HOURS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);

const HourLines = ({ view }) => {
  const { gutterWidth, minuteHeight, textScale, hour12 } = view;
  const { colors } = view.theme;
  const isTablet = useIsTablet();
  const size = (isTablet ? 12 : 11) * textScale;

  function labelOf(minutes) {
    const time = formatMinutes(minutes, hour12);
    if (isTablet) return hour12 ? time.replace(':00', '') : time;
    return time.replace(/:00 ?|m$/g, '');
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((minutes) => (
        <Plate
          key={minutes}
          style={{
            top: minutes * minuteHeight,
            left: gutterWidth,
            right: 0,
            height: 1,
            backgroundColor: colors.line,
          }}
        >
          <PlateText
            isWhole
            size={size}
            lineHeight={size + 2}
            color={colors.quiet}
            font={FONTS.regular}
            box={{
              top: -size / 2 - 1,
              left: -gutterWidth,
              width: gutterWidth - 5,
              textAlign: 'right',
            }}
          >
            {labelOf(minutes)}
          </PlateText>
        </Plate>
      ))}
    </View>
  );
};

export default memo(HourLines);
