import { View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useIsTablet } from '../../hooks/useTheme';
import { selectLacksAccess } from '../../redux/slices/access/accessSlice';
import {
  listChosen,
  selectHasListed,
  selectOpenItems,
  selectShoppingError,
  selectShownList,
} from '../../redux/slices/shopping/shoppingSlice';
import Label from '../common/Label';
import TodayCard from './TodayCard';

const ITEMS_SHOWN = 5;

const selectTopItems = (state) => selectOpenItems(state).slice(0, ITEMS_SHOWN);

/** Why no item is shown. "Nothing to buy" is said only of lists that were read without fault. */
function selectEmptyText(state) {
  if (selectLacksAccess(state, 'reminder')) return 'Reminders access is off';
  if (selectShoppingError(state)) return 'The lists could not be read';
  if (!selectHasListed(state)) return 'Reading the lists…';
  return selectShownList(state) ? 'Nothing to buy' : 'No list yet';
}

const ShoppingCard = () => {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const items = useSelector(selectTopItems, shallowEqual);
  const count = useSelector((state) => selectOpenItems(state).length);
  const emptyText = useSelector(selectEmptyText);
  return (
    <TodayCard
      tab="Shopping"
      icon="cart"
      title={count > ITEMS_SHOWN ? `Shopping · ${count}\u00a0to\u00a0buy` : 'Shopping'}
      summary={items.map((item) => item.title).join(', ') || emptyText}
      onOpen={() => count > 0 && dispatch(listChosen(items[0].listId))}
    >
      <View>
        {items.map(({ id, title }) => (
          <Label key={id} bold size={isTablet ? 'title' : 'large'} numberOfLines={1}>
            {title}
          </Label>
        ))}
        {count === 0 && (
          <Label size="large" tone="quiet">
            {emptyText}
          </Label>
        )}
      </View>
    </TodayCard>
  );
};

export default ShoppingCard;
