import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

/** A task's emoji in a round well, tinted with its owner's colour. */
const TaskPicture = ({ icon, color, size = TOUCH_SIZE }) => {
  const { colors, isDark } = useTheme();
  // Translucent, so that it shows on a ticked card too.
  const backgroundColor = `${color}${isDark ? '6B' : '29'}`;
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
