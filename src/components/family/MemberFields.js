import { MEMBER_COLORS, MEMBER_PICTURES } from '../../config/theme';
import Avatar from '../common/Avatar';
import SwatchField from '../common/SwatchField';
import SwitchRow from '../common/SwitchRow';
import TextField from '../common/TextField';

const COLORS = MEMBER_COLORS.map(({ name, hex }) => ({ name, value: hex }));

const PICTURES = [
  { name: 'No picture', value: null },
  ...Object.entries(MEMBER_PICTURES).map(([name, value]) => ({ name, value })),
];

const MemberFields = ({ member, nameProblem, childNote, onChange, onSubmit }) => (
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
    <SwitchRow
      label="Child"
      detail={childNote ?? 'Children get a column on the routine board'}
      value={member.isChild}
      onChange={(isChild) => onChange({ isChild })}
    />
    <SwatchField
      label="Colour"
      options={COLORS}
      value={member.color}
      onChange={(color) => onChange({ color })}
      renderOption={(color) => (
        <Avatar
          person={{ name: '', color }}
          icon={color === member.color ? 'checkmark' : undefined}
        />
      )}
    />
    <SwatchField
      label="Picture"
      options={PICTURES}
      value={member.picture ?? null}
      onChange={(picture) => onChange({ picture })}
      renderOption={(picture) => (
        <Avatar
          person={{ ...member, picture }}
          icon={picture || member.name ? undefined : 'person'}
        />
      )}
    />
  </>
);

export default MemberFields;
