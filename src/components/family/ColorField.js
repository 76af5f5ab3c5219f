import { StyleSheet } from 'react-native';
import { MEMBER_COLORS, RADIUS, TOUCH_SIZE } from '../../config/theme';
import Field from '../common/Field';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tap from '../common/Tap';

const ColorField = ({ value, onChange }) => (
  <Field label="Colour">
    <Row wrap role="radiogroup" aria-label="Colour">
      {MEMBER_COLORS.map((color) => (
        <Tap
          key={color.hex}
          role="radio"
          aria-label={color.name}
          aria-checked={color.hex === value}
          onPress={() => onChange(color.hex)}
          style={[styles.swatch, { backgroundColor: color.hex }]}
        >
          {color.hex === value && <Icon name="checkmark" size={26} tone="onFill" />}
        </Tap>
      ))}
    </Row>
  </Field>
);

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});

export default ColorField;
