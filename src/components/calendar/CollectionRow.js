import { StyleSheet } from 'react-native';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Row from '../common/Row';
import { describeCalendar } from './describeCalendar';

/** A calendar or a list to tick. With `onEdit`, it has a button to rename or delete it. */
const CollectionRow = ({ collection, onEdit, ...check }) => (
  <Row>
    <CheckRow
      label={collection.title}
      detail={describeCalendar(collection)}
      style={styles.check}
      {...check}
    />
    {onEdit && (
      <Button
        iconOnly
        kind="plain"
        icon="ellipsis-horizontal"
        label={`Rename or delete ${collection.title}`}
        onPress={() => onEdit(collection)}
      />
    )}
  </Row>
);

const styles = StyleSheet.create({ check: { flex: 1 } });

export default CollectionRow;
