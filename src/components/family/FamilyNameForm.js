import { useState } from 'react';
import { familyNameProblem } from '../../domain/family/members';
import Button from '../common/Button';
import TextField from '../common/TextField';

/** Asks for the family's name and passes it on once it is valid. */
const FamilyNameForm = ({ initialName = '', submitLabel, onSubmit }) => {
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const problem = familyNameProblem(name);

  function submit() {
    setWasSubmitted(true);
    if (!problem) onSubmit(name);
  }

  return (
    <>
      <TextField
        label="Family name"
        placeholder="For example, The Parkers"
        value={name}
        problem={wasSubmitted ? problem : undefined}
        autoCapitalize="words"
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <Button kind="primary" label={submitLabel} onPress={submit} />
    </>
  );
};

export default FamilyNameForm;
