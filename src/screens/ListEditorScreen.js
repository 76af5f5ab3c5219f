import { useDispatch, useSelector } from 'react-redux';
import CollectionEditor from '../components/calendar/CollectionEditor';
import { deleteList, renameList } from '../redux/slices/shopping/shoppingLists';
import { selectLists } from '../redux/slices/shopping/shoppingSlice';

const ListEditorScreen = ({ route }) => {
  const { list } = route.params;
  const dispatch = useDispatch();
  return (
    <CollectionEditor
      noun="list"
      contents="items"
      collection={list}
      all={useSelector(selectLists)}
      onRename={(title) => dispatch(renameList(list.id, title))}
      onDelete={() => dispatch(deleteList(list.id))}
    />
  );
};

export default ListEditorScreen;
