import SwitchRow from '../common/SwitchRow';
import TextField from '../common/TextField';
import ColorField from './ColorField';

const MemberFields = ({ member, nameProblem, onChange, onSubmit }) => (
  <>
    <TextField
      label="Name"
      value={member.name}
      problem={nameProblem}
      autoFocus={member.name === ''}
      autoCapitalize="words"
      onChangeText={(name) => onChange({ name })}
      onSubmitEditing={onSubmit}
    />
    <ColorField value={member.color} onChange={(color) => onChange({ color })} />
    <SwitchRow
      label="Child"
      detail="Children get a column on the routine board"
      value={member.isChild}
      onChange={(isChild) => onChange({ isChild })}
    />
  </>
);

export default MemberFields;
