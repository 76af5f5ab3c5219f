import { useContext } from 'react';
import { TextInput } from 'react-native';
import { InputContext } from '../../hooks/useIdle';
import { useTheme } from '../../hooks/useTheme';
import Field from './Field';
import { useInputStyles } from './inputStyles';

/** A labelled text input. With `hideLabel`, the label is its placeholder and is read out. */
const TextField = ({ label, hideLabel, hint, problem, highlighted, style, ...input }) => {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const noteInput = useContext(InputContext);
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} problem={problem} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        placeholder={hideLabel ? label : undefined}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoComplete="off"
        onChange={noteInput}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.multiline,
          highlighted && styles.highlighted,
          problem && styles.faulty,
          input.readOnly && styles.locked,
        ]}
        {...input}
      />
    </Field>
  );
};

export default TextField;
