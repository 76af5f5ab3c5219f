import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { mix } from '../../utils/color';

/** A task's emoji in a round well, tinted with its owner's colour. */
const TaskPicture = ({ icon, color, size = TOUCH_SIZE }) => {
  const { colors, isDark } = useTheme();
  const backgroundColor = mix(color, colors.raised, isDark ? 0.42 : 0.18);
  return (
    <View aria-hidden style={[styles.well, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={{ fontSize: size * 0.56, color: colors.text }}>
        {icon}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});

export default memo(TaskPicture);
