import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADIUS, SPACE, TEXT_SIZES } from '../../config/theme';
import { useMomentText } from './useMomentText';
import { useTheme } from '../../hooks/useTheme';
import { fromClockText, toClockText } from '../../utils/days';
import { useInputStyles } from './inputStyles';
import Label from './Label';

const MODES = {
  date: { write: (day) => day, read: (text) => text, min: '1900-01-01', max: '2200-12-31' },
  time: { write: toClockText, read: fromClockText },
};

/**
 * The browser's own date or time input. Browsers format it by their language, so while it is not
 * being edited the app's own text stands in its place.
 */
const MomentInput = ({ mode, label, value, onChange, disabled, highlighted, faulty }) => {
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  const text = useMomentText(mode, value);
  const { write, read, ...bounds } = MODES[mode];
  // What is being typed can be incomplete; only complete values are passed on.
  const [typed, setTyped] = useState(null);

  function handleChange({ target: { value: entered, validity } }) {
    setTyped((before) => (before === null ? null : entered));
    if (entered && validity.valid) onChange(read(entered));
  }

  return (
    <View
      style={[
        inputStyles.box,
        styles[mode],
        highlighted && inputStyles.highlighted,
        faulty && inputStyles.faulty,
        disabled && inputStyles.locked,
      ]}
    >
      {typed === null && <Label aria-hidden>{text}</Label>}
      <input
        type={mode}
        aria-label={label}
        aria-invalid={faulty}
        disabled={disabled}
        value={typed ?? write(value)}
        onFocus={() => setTyped(write(value))}
        onBlur={() => setTyped(null)}
        onChange={handleChange}
        style={{
          ...INPUT,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          opacity: typed === null ? 0 : 1,
        }}
        {...bounds}
      />
    </View>
  );
};

const INPUT = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${SPACE.s}px 0 ${SPACE.m}px`,
  border: 0,
  borderRadius: RADIUS.card,
  background: 'none',
  font: `${TEXT_SIZES.body}px ${FONTS.regular}`,
};

const styles = StyleSheet.create({
  date: { minWidth: 160, flexGrow: 3 },
  time: { minWidth: 124, flexGrow: 1 },
});

export default MomentInput;
