import Chip from './Chip';
import Field from './Field';
import Row from './Row';

/** Picks one of `options`, each `{ value, label }` with an optional `color` or `icon`. */
const ChoiceField = ({ label, options, value, onChange, disabled, ...field }) => (
  <Field label={label} {...field}>
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          role="radio"
          selected={own === value}
          disabled={disabled}
          onPress={() => onChange(own)}
          {...option}
        />
      ))}
    </Row>
  </Field>
);

export default ChoiceField;
