import { toggled } from '../../utils/collections';
import Chip from '../common/Chip';
import Field from '../common/Field';
import Row from '../common/Row';

/** Picks any of the board's columns, by the ids of their `owners`. */
const ColumnsField = ({ owners, ownerIds, problem, onChange }) => {
  const toggle = (id) => {
    const chosen = toggled(ownerIds, id);
    onChange(owners.map((owner) => owner.id).filter((one) => chosen.includes(one)));
  };
  return (
    <Field label="Columns" problem={problem}>
      <Row wrap role="group" aria-label="Columns">
        {owners.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            color={color}
            selected={ownerIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
    </Field>
  );
};

export default ColumnsField;
