import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme';
import { formatShortDay } from '../../utils/format';
import Label from '../common/Label';
import Tap from '../common/Tap';
import ConflictBadge from './ConflictBadge';

/** Stands for the `counted` rows of a crowded day, which are one `person`'s or everybody's. */
const MoreRow = ({ counted, day, person, style, onPress }) => {
  const count = `+${counted.length} more`;
  const hasConflict = counted.some((row) => row.hasConflict);
  const spoken = [count, formatShortDay(day), person?.name, hasConflict && 'conflict'];
  return (
    <Tap
      testID="more-events"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <Label bold size="small" tone="quiet">
        {count}
      </Label>
      {hasConflict && <ConflictBadge />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});

export default MoreRow;
