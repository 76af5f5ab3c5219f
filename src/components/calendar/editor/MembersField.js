import { useSelector } from 'react-redux';
import { namesOf, peopleOf } from '../../../domain/family/members';
import { selectMembers } from '../../../redux/slices/family/family';
import { toggled } from '../../../utils/collections';
import Chip from '../../common/Chip';
import Field from '../../common/Field';
import Row from '../../common/Row';

/** Who an event is for. `lockedIds` are members whom its calendar makes part of it. */
const MembersField = ({ memberIds, lockedIds, onChange }) => {
  const members = useSelector(selectMembers);

  function hint() {
    if (lockedIds.length > 0) {
      return `Locked for ${namesOf(peopleOf(lockedIds, members))}, because the event is in their calendar.`;
    }
    return memberIds.length === 0 ? 'With nobody chosen, it shows under Everyone.' : undefined;
  }

  return (
    <Field label="Members" hint={hint()}>
      <Row wrap>
        {members.map(({ id, name, color }) => {
          const isLocked = lockedIds.includes(id);
          return (
            <Chip
              key={id}
              label={name}
              color={color}
              icon={isLocked ? 'lock-closed' : undefined}
              selected={isLocked || memberIds.includes(id)}
              disabled={isLocked}
              onPress={() => onChange(toggled(memberIds, id))}
            />
          );
        })}
      </Row>
    </Field>
  );
};

export default MembersField;
