import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStayWhileIdle } from '../../hooks/useIdle';
import { useSubmit } from '../../hooks/useSubmit';
import Button from './Button';
import Field from './Field';
import Row from './Row';
import TextField from './TextField';

/** A text field with a button that creates something by that name. If it fails, the text stays. */
const NameAdder = ({ label, buttonLabel, initialText = '', onAdd }) => {
  const [text, setText] = useState(initialText);
  const { submit, error } = useSubmit();
  useStayWhileIdle(text !== '' && text !== initialText);

  const add = () =>
    submit(async () => {
      await onAdd(text);
      setText('');
    });

  return (
    <Field problem={error?.message}>
      <Row>
        <TextField
          hideLabel
          label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={add}
          style={styles.input}
        />
        <Button label={buttonLabel} onPress={add} style={styles.button} />
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({ input: { flex: 1 }, button: { maxWidth: '50%' } });

export default NameAdder;
