import { useDispatch, useSelector } from 'react-redux';
import {
  selectShoppingError,
  shoppingReadRequested,
} from '../../redux/slices/shopping/shoppingSlice';
import Notice from '../common/Notice';

const ShoppingNotice = () => {
  const dispatch = useDispatch();
  const error = useSelector(selectShoppingError);
  if (!error) return null;
  return (
    <Notice
      message={`The lists could not be read, so this may be out of date. ${error}`}
      action={{ label: 'Try again', onPress: () => dispatch(shoppingReadRequested()) }}
    />
  );
};

export default ShoppingNotice;
