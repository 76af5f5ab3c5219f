import { useState } from 'react';
import { useSelector } from 'react-redux';
import { joinFamily } from '../../domain/sharing/joining';
import { describeOverwrites } from '../../domain/sharing/overwrites';
import { selectNow } from '../../redux/slices/clock/clockSlice';
import { selectHour12 } from '../../redux/slices/settings/settings';
import Button from '../common/Button';
import Field from '../common/Field';
import Label from '../common/Label';

const FIRST_LINES = 12;

/** Names what merging the `invited` records into those that are `held` would overwrite. */
const Overwrites = ({ held, invited, namesakes }) => {
  const now = useSelector(selectNow);
  const hour12 = useSelector(selectHour12);
  const [limit, setLimit] = useState(FIRST_LINES);
  const merged = joinFamily(held, invited, { way: 'merge', namesakes, now });
  const lines = describeOverwrites(held, invited, merged, hour12);
  if (lines.length === 0) return null;
  return (
    <Field label="What the merge changes">
      <Label>
        {lines
          .slice(0, limit)
          .map((line) => `• ${line}`)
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

export default Overwrites;
