import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { createList, toggleListLink } from '../../redux/slices/shopping/shoppingLists';
import { selectLinkedListIds, selectLists } from '../../redux/slices/shopping/shoppingSlice';
import CollectionAdder from '../calendar/CollectionAdder';
import CollectionRow from '../calendar/CollectionRow';
import Label from '../common/Label';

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

export default ListChooser;
