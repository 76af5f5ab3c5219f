// The week's drawing primitives: a positioned box and a text. See Plate.web.js for their twins.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { FONTS, OPACITY } from '../../config/theme';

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
    <View testID={testID} style={[styles.plate, styles.holder, style]}>
      {children}
    </View>
  );

/** The style that makes a text read downwards in a box. */
const turned = ({ left, top, width, height }) => ({
  left: left + (width - height) / 2,
  top: top + (height - width) / 2,
  width: height,
  height: width,
  transform: [{ rotate: '90deg' }],
});

/**
 * Text on at most `lines` lines. It flows in its plate, unless it has a `box` of its own or is
 * `turnedIn` one. The caller scales `size`, since it must know how much fits.
 */
export const PlateText = (props) => {
  const { size, lineHeight, color, font = FONTS.bold, lines = 1, centered, box, turnedIn } = props;
  const place = turnedIn ? turned(turnedIn) : box;
  return (
    <Text
      testID={props.testID}
      allowFontScaling={false}
      numberOfLines={lines}
      style={[
        styles.text,
        { fontSize: size, lineHeight, color, fontFamily: font },
        centered && styles.centered,
        place && [styles.plate, styles.passive, place],
      ]}
    >
      {props.children}
    </Text>
  );
};

const styles = StyleSheet.create({
  plate: { position: 'absolute' },
  holder: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  pressed: { opacity: OPACITY.pressed },
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
