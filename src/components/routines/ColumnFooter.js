import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Button from '../common/Button';
import Placed from './Placed';

const ColumnFooter = ({ column, start, owner, metrics }) => {
  const { navigate } = useNavigation();
  return (
    <Placed group="footers" name={column} start={start} style={{ width: metrics.cardWidth }}>
      <Button
        kind="plain"
        icon="add"
        label="Add task"
        aria-label={`Add task for ${owner.name}`}
        onPress={() => navigate('TaskEditor', { ownerId: owner.id })}
      />
    </Placed>
  );
};

export default memo(ColumnFooter);
