import { StyleSheet } from 'react-native';
import Button from '../../common/Button';
import Field from '../../common/Field';
import Row from '../../common/Row';
import TextField from '../../common/TextField';

/** Takes a sentence that describes a new event. */
const SentenceField = ({ value, problem, onChange, onFill }) => (
  <Field problem={problem}>
    <Row>
      <TextField
        hideLabel
        label="Describe it: swim Thursday 4pm"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onFill}
        style={styles.input}
      />
      <Button label="Fill in" onPress={onFill} />
    </Row>
  </Field>
);

const styles = StyleSheet.create({ input: { flex: 1 } });

export default SentenceField;
