import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { isBuiltIn, selectLacksAccess } from '../../redux/slices/access/accessSlice';
import { createList, toggleListLink } from '../../redux/slices/shopping/shoppingLists';
import {
  selectHasListed,
  selectLinkedListIds,
  selectLists,
  selectShoppingError,
} from '../../redux/slices/shopping/shoppingSlice';
import CollectionAdder from '../calendar/CollectionAdder';
import CollectionRow from '../calendar/CollectionRow';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import Label from '../common/Label';
import PermissionCard from '../common/PermissionCard';
import ShoppingNotice from './ShoppingNotice';

/** Which of the device's lists are shopping lists, and the way to make one. */
const ListChooser = () => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const lists = useSelector(selectLists);
  const linkedIds = useSelector(selectLinkedListIds);
  const edit = (list) => navigate('ListEditor', { list });
  return (
    <>
      <Label tone="quiet">
        {isBuiltIn('reminder')
          ? 'These lists are kept by the app, and stay on this device.'
          : 'Only ticked lists are read. To shop together, share a list in Reminders.'}
      </Label>
      {lists.map((list) => (
        <CollectionRow
          key={list.id}
          collection={list}
          checked={linkedIds.includes(list.id)}
          onChange={() => dispatch(toggleListLink(list.id))}
          onEdit={isBuiltIn('reminder') ? edit : undefined}
        />
      ))}
      <CollectionAdder
        label="New list"
        others={lists}
        initialText={lists.length === 0 ? 'Groceries' : ''}
        onCreate={(title) => dispatch(createList(title))}
      />
    </>
  );
};

/** The list chooser on a card with this `title`, or whatever stands in its way. */
const ListSetup = ({ title }) => {
  const lacksAccess = useSelector((state) => selectLacksAccess(state, 'reminder'));
  const hasListed = useSelector(selectHasListed);
  const hasFailed = useSelector(selectShoppingError) !== null;

  if (lacksAccess) return <PermissionCard kind="reminder" />;
  if (!hasListed && !hasFailed)
    return <EmptyState icon="cart-outline" title="Reading the lists…" />;
  return (
    <>
      <ShoppingNotice />
      {hasListed && (
        <Card title={title}>
          <ListChooser />
        </Card>
      )}
    </>
  );
};

export default ListSetup;
