import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { CHECKED_OFF } from '../../domain/shopping/items';
import { useAsk, useAttempt } from '../../hooks/useFeedback';
import { deleteCheckedItems } from '../../redux/slices/shopping/itemDeleting';
import { selectLines, selectShownList } from '../../redux/slices/shopping/shoppingSlice';
import { capitalised } from '../../utils/text';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Label from '../common/Label';
import ListArea from '../common/ListArea';
import Row from '../common/Row';
import ItemRow from './ItemRow';
import { SwipeArea } from './Swipe';

const DeleteChecked = () => {
  const ask = useAsk();
  const attempt = useAttempt();
  const list = useSelector(selectShownList);

  async function remove() {
    const isSure = await ask({
      title: 'Delete all checked items?',
      message: `They are removed from “${list.title}” for good.`,
      choices: [{ label: 'Delete', kind: 'danger' }],
    });
    if (isSure) attempt(deleteCheckedItems(list.id));
  }

  return <Button kind="plain" label="Delete all" onPress={remove} />;
};

const keyOf = (line) => line.heading ?? line;

const drawLine = ({ item: line }) =>
  line.heading ? (
    <Row wrap spread style={styles.heading}>
      <Label heading={2} tone="quiet">
        {capitalised(line.heading)}
      </Label>
      {line.heading === CHECKED_OFF && <DeleteChecked />}
    </Row>
  ) : (
    <ItemRow id={line} />
  );

/** A list's items by category, under a `header` that scrolls with them. */
const ItemList = ({ listId, header }) => {
  const lines = useSelector((state) => selectLines(state, listId));
  const isEmpty = lines.length === 0 || lines[0].heading === CHECKED_OFF;
  return (
    <SwipeArea>
      <ListArea
        data={lines}
        keyExtractor={keyOf}
        renderItem={drawLine}
        header={
          <>
            {header}
            {isEmpty && (
              <EmptyState icon="cart-outline" title="List is empty" message="Add what you need." />
            )}
          </>
        }
      />
    </SwipeArea>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.s, paddingBottom: SPACE.xs, paddingLeft: SPACE.xs },
});

export default ItemList;
