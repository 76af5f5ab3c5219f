import { useDispatch, useSelector } from 'react-redux';
import {
  deleteErrorSeen,
  selectDeleteError,
  selectShoppingError,
  shoppingReadRequested,
} from '../../redux/slices/shopping/shoppingSlice';
import Notice from '../common/Notice';

const ShoppingNotice = () => {
  const dispatch = useDispatch();
  const readError = useSelector(selectShoppingError);
  const deleteError = useSelector(selectDeleteError);
  return (
    <>
      {readError !== null && (
        <Notice
          message={`The lists could not be read, so this may be out of date. ${readError}`}
          action={{ label: 'Try again', onPress: () => dispatch(shoppingReadRequested()) }}
        />
      )}
      {deleteError !== null && (
        <Notice
          message={`An item could not be deleted, and is back on its list. ${deleteError}`}
          action={{ label: 'OK', onPress: () => dispatch(deleteErrorSeen()) }}
        />
      )}
    </>
  );
};

export default ShoppingNotice;
