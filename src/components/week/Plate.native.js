// The week's drawing primitives: a positioned box and a text. See Plate.web.js for their twins.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { FONTS } from '../../config/theme';

/** A box placed by its `style`. With `onPress` it is a button; without, touches pass through. */
export const Plate = ({ style, label, onPress, testID, children }) =>
  onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [styles.plate, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  ) : (
    <View testID={testID} style={[styles.plate, styles.passive, style]}>
      {children}
    </View>
  );

/** Text on at most `lines` lines. The caller scales `size`, since it must know how much fits. */
export const PlateText = ({
  size,
  lineHeight,
  color,
  font = FONTS.bold,
  lines = 1,
  centered,
  children,
}) => (
  <Text
    allowFontScaling={false}
    numberOfLines={lines}
    style={[
      styles.text,
      { fontSize: size, lineHeight, color, fontFamily: font },
      centered && styles.centered,
    ]}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  plate: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
