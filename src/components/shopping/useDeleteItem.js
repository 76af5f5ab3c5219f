import { useDispatch } from 'react-redux';
import { useAttempt, useToast } from '../../hooks/useFeedback';
import { deleteItem, undoDelete } from '../../redux/slices/shopping/itemDeleting';

/** Deletes an item and offers to undo that. */
export function useDeleteItem() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  return (item) => {
    dispatch(deleteItem(item));
    toast(`Deleted “${item.title}”`, { label: 'Undo', onPress: () => attempt(undoDelete(item)) });
  };
}
