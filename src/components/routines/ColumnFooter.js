import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../common/Button';

/** "Add task", at the spot under a column's last card. */
const ColumnFooter = ({ x, y, owner, width }) => {
  const { navigate } = useNavigation();
  return (
    <Button
      kind="plain"
      icon="add"
      label="Add task"
      aria-label={`Add task for ${owner.name}`}
      style={[styles.footer, { left: x, top: y, width }]}
      onPress={() => navigate('TaskEditor', { ownerId: owner.id })}
    />
  );
};

const styles = StyleSheet.create({ footer: { position: 'absolute' } });

export default memo(ColumnFooter);
