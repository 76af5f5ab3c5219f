import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { familyNameProblem } from '../../domain/family/members';
import { changeFamily, selectFamily } from '../../redux/slices/family/family';
import { tidy } from '../../utils/text';
import TextField from '../common/TextField';

/** Renames the family as the user types. A name that is not valid stays in the field only. */
const FamilyNameField = () => {
  const dispatch = useDispatch();
  const savedName = useSelector((state) => selectFamily(state)?.name ?? '');
  const [typed, setTyped] = useState(null);
  const problem = typed === null ? undefined : familyNameProblem(typed);

  function rename(name) {
    setTyped(name);
    if (!familyNameProblem(name)) dispatch(changeFamily({ name: tidy(name) }));
  }

  return (
    <TextField
      label="Family name"
      value={typed ?? savedName}
      problem={problem}
      autoCapitalize="words"
      onChangeText={rename}
      onBlur={() => problem || setTyped(null)}
    />
  );
};

export default FamilyNameField;
