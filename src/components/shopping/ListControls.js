import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { selectAssistantOn } from '../../redux/slices/settings/settings';
import { listChosen, selectLinkedLists } from '../../redux/slices/shopping/shoppingSlice';
import Button from '../common/Button';
import ChoiceField from '../common/ChoiceField';
import { collectionOptions } from '../common/collectionOptions';
import Label from '../common/Label';
import Row from '../common/Row';
import FavoriteItems from './FavoriteItems';
import ItemAdder from './ItemAdder';
import ShoppingNotice from './ShoppingNotice';

function hintFor(list) {
  if (!list.isWritable) return 'This list is read-only.';
  return isBuiltIn('reminder') ? 'This list stays on this device.' : undefined;
}

/** The title, the list picker and the ways to add to the shown `list`. */
const ListControls = ({ list }) => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const lists = useSelector(selectLinkedLists);
  const canPaste = useSelector(selectAssistantOn) && list.isWritable;
  return (
    <>
      <Row wrap spread>
        <Label heading={1} size="title">
          Shopping
        </Label>
        <Row wrap>
          {canPaste && (
            <Button
              icon="sparkles-outline"
              label="Paste note"
              onPress={() => navigate('PasteNote')}
            />
          )}
          <Button iconOnly icon="list" label="Lists" onPress={() => navigate('ShoppingLists')} />
        </Row>
      </Row>
      <ShoppingNotice />
      <ChoiceField
        label="List"
        hint={hintFor(list)}
        options={collectionOptions(lists)}
        value={list.id}
        onChange={(id) => dispatch(listChosen(id))}
      />
      {list.isWritable && <ItemAdder listId={list.id} />}
      {list.isWritable && <FavoriteItems listId={list.id} />}
    </>
  );
};

export default ListControls;
