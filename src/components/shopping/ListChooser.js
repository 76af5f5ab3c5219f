import { useDispatch, useSelector } from 'react-redux';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { createList, toggleListLink } from '../../redux/slices/shopping/shoppingLists';
import { selectLinkedListIds, selectLists } from '../../redux/slices/shopping/shoppingSlice';
import { describeCalendar } from '../calendar/describeCalendar';
import CheckRow from '../common/CheckRow';
import Label from '../common/Label';
import NameAdder from '../common/NameAdder';

/** Which of the device's lists are shopping lists, and the way to make one. */
const ListChooser = () => {
  const dispatch = useDispatch();
  const lists = useSelector(selectLists);
  const linkedIds = useSelector(selectLinkedListIds);
  return (
    <>
      <Label tone="quiet">
        {isBuiltIn('reminder')
          ? 'These lists are kept by the app, and stay on this device.'
          : 'Only ticked lists are read. To shop together, share a list in Reminders.'}
      </Label>
      {lists.map((list) => (
        <CheckRow
          key={list.id}
          label={list.title}
          detail={describeCalendar(list)}
          checked={linkedIds.includes(list.id)}
          onChange={() => dispatch(toggleListLink(list.id))}
        />
      ))}
      <NameAdder
        label="New list"
        buttonLabel="Create"
        initialText={lists.length === 0 ? 'Groceries' : ''}
        onAdd={(title) => dispatch(createList(title))}
      />
    </>
  );
};

export default ListChooser;
