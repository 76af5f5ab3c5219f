import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { toFavorite } from '../../domain/shopping/items';
import { useAttempt } from '../../hooks/useFeedback';
import { toggleFavorite } from '../../redux/slices/favorites/favorites';
import { changeItem, selectIsStarred } from '../../redux/slices/shopping/shoppingItems';
import { selectItem, selectShownList } from '../../redux/slices/shopping/shoppingSlice';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Star from '../common/Star';
import { SwipeRow } from './Swipe';
import { useDeleteItem } from './useDeleteItem';

const ItemCheck = ({ id }) => {
  const attempt = useAttempt();
  const item = useSelector((state) => selectItem(state, id));
  if (!item) return null;
  return (
    <CheckRow
      opensNothing
      label={item.title}
      detail={item.note}
      checked={item.completed}
      disabled={item.isUnsaved}
      onChange={(completed) => attempt(changeItem(item, { completed }))}
      style={styles.check}
    />
  );
};

function selectRow(state, id) {
  const item = selectItem(state, id);
  return (
    item && {
      title: item.title,
      isLocked: item.isUnsaved || !selectShownList(state)?.isWritable,
      isStarred: selectIsStarred(state, item),
    }
  );
}

/** Only the checkbox follows the whole item, so that a tick draws nothing else again. */
const ItemRow = ({ id }) => {
  const store = useStore();
  const { navigate } = useNavigation();
  const attempt = useAttempt();
  const deleteItem = useDeleteItem();
  const row = useSelector((state) => selectRow(state, id), shallowEqual);
  const currentItem = () => selectItem(store.getState(), id);
  // The item may have gone from its list during the swipe.
  const remove = () => currentItem() && deleteItem(currentItem());

  if (!row) return null;
  return (
    <SwipeRow isLocked={row.isLocked} onDelete={remove}>
      <ItemCheck id={id} />
      <Star
        name={row.title}
        isStarred={row.isStarred}
        onPress={() => attempt(toggleFavorite(toFavorite(currentItem())))}
      />
      <Button
        iconOnly
        kind="plain"
        icon="ellipsis-horizontal"
        label={`Edit ${row.title}`}
        disabled={row.isLocked}
        onPress={() => navigate('ItemEditor', { item: currentItem() })}
      />
    </SwipeRow>
  );
};

const styles = StyleSheet.create({
  check: {
    flex: 1,
    minHeight: TOUCH_SIZE + SPACE.s,
    paddingLeft: SPACE.m,
  },
});

export default memo(ItemRow);
