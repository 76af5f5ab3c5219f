import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { familyNameProblem } from '../../domain/family/members';
import { changeFamily, selectFamily } from '../../redux/slices/family/family';
import { tidy } from '../../utils/text';
import TextField from '../common/TextField';

/** Renames the family as the user types. While the text will not do, the old name holds. */
const FamilyNameField = () => {
  const dispatch = useDispatch();
  const savedName = useSelector((state) => selectFamily(state)?.name ?? '');
  const [edit, setEdit] = useState(null);
  const problem = edit ? familyNameProblem(edit.text) : undefined;

  function rename(text) {
    const oldName = edit?.oldName ?? savedName;
    setEdit({ text, oldName });
    dispatch(changeFamily({ name: familyNameProblem(text) ? oldName : tidy(text) }));
  }

  return (
    <TextField
      label="Family name"
      value={edit?.text ?? savedName}
      problem={problem}
      autoCapitalize="words"
      onChangeText={rename}
      onBlur={() => problem || setEdit(null)}
    />
  );
};

export default FamilyNameField;
