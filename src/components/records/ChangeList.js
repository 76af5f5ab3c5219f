import { useState } from 'react';
import { leftToRight } from '../../utils/direction';
import Button from '../common/Button';
import Field from '../common/Field';
import Label from '../common/Label';

const FIRST_LINES = 12;

/** Names what a merge or a restore would do, a line for each record. */
const ChangeList = ({ label, lines }) => {
  const [limit, setLimit] = useState(FIRST_LINES);
  if (lines.length === 0) return null;
  return (
    <Field label={label}>
      <Label>
        {lines
          .slice(0, limit)
          .map((line) => `• ${leftToRight(line)}`)
          .join('\n')}
      </Label>
      {lines.length > limit && (
        <Button
          kind="plain"
          label={`Show ${lines.length - limit} more`}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Field>
  );
};

export default ChangeList;
