import { useSelector } from 'react-redux';
import { selectLacksAccess } from '../../redux/slices/access/accessSlice';
import { selectHasListed, selectShoppingError } from '../../redux/slices/shopping/shoppingSlice';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import PermissionCard from '../common/PermissionCard';
import ListChooser from './ListChooser';
import ShoppingNotice from './ShoppingNotice';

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
