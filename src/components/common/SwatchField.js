import { StyleSheet } from 'react-native';
import { RADIUS } from '../../config/theme';
import { themedStyles } from '../../hooks/useTheme';
import Field from './Field';
import Row from './Row';
import Tap from './Tap';

/** Picks one of `options`, each `{ name, value }`, which `renderOption(value)` draws as a circle. */
const SwatchField = ({ label, options, value, onChange, renderOption }) => {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Tap
            key={option.name}
            role="radio"
            aria-label={option.name}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.ring, option.value === value && styles.chosen]}
          >
            {renderOption(option.value)}
          </Tap>
        ))}
      </Row>
    </Field>
  );
};

const useStyles = themedStyles(({ colors }) =>
  StyleSheet.create({
    grid: { gap: 0 },
    ring: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: RADIUS.round },
    chosen: { borderColor: colors.text },
  }),
);

export default SwatchField;
