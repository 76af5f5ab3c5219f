import { useDispatch } from 'react-redux';
import { useAttempt, useToast } from '../../hooks/useFeedback';
import { createItem, deleteItem } from '../../redux/slices/shopping/shoppingItems';

/** Deletes an item and offers to undo that. Rejects if the store refuses. */
export function useDeleteItem() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  return async (item) => {
    const details = await dispatch(deleteItem(item));
    const undo = { label: 'Undo', onPress: () => attempt(createItem(item.listId, details)) };
    toast(`Deleted “${item.title}”`, details && undo);
  };
}
