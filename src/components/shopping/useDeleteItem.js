import { useDispatch } from 'react-redux';
import { describeDeleted } from '../../domain/shopping/items';
import { useToast } from '../../hooks/useFeedback';
import { deleteItem, undoDeletes } from '../../redux/slices/shopping/itemDeleting';
import { selectUndoableItems } from '../../redux/slices/shopping/shoppingSlice';

/** Deletes an item, and offers one Undo for all that were deleted in a row. */
export function useDeleteItem() {
  const dispatch = useDispatch();
  const toast = useToast();
  return (item) => {
    const items = dispatch(deleteItem(item));
    toast(describeDeleted(items), {
      label: 'Undo',
      onPress: () => dispatch(undoDeletes(items)),
      isValid: (state) => selectUndoableItems(state).length >= items.length,
    });
  };
}
