import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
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
import Row from '../common/Row';
import Star from '../common/Star';
import SwipeToDelete from './SwipeToDelete';
import { useDeleteItem } from './useDeleteItem';

const ItemCheck = ({ id, unlessSwiped }) => {
  const attempt = useAttempt();
  const item = useSelector((state) => selectItem(state, id));
  if (!item) return null;
  return (
    <CheckRow
      label={item.title}
      detail={item.note}
      checked={item.completed}
      disabled={item.isUnsaved}
      onChange={unlessSwiped(() => attempt(changeItem(item, { completed: !item.completed })))}
      style={styles.check}
    />
  );
};

function selectLooks(state, id) {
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
  const looks = useSelector((state) => selectLooks(state, id), shallowEqual);
  // A browser ends a drag of the mouse with a click.
  const isSwiped = useRef(false);

  const currentItem = () => selectItem(store.getState(), id);
  const unlessSwiped = (act) => () => isSwiped.current || act();

  if (!looks) return null;
  return (
    <SwipeToDelete
      enabled={!looks.isLocked}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onDelete={() => deleteItem(currentItem())}
    >
      <Row style={styles.row}>
        <ItemCheck id={id} unlessSwiped={unlessSwiped} />
        <Star
          name={looks.title}
          isStarred={looks.isStarred}
          onPress={unlessSwiped(() => attempt(toggleFavorite(toFavorite(currentItem()))))}
        />
        <Button
          iconOnly
          kind="plain"
          icon="ellipsis-horizontal"
          label={`Edit ${looks.title}`}
          disabled={looks.isLocked}
          onPress={unlessSwiped(() => navigate('ItemEditor', { item: currentItem() }))}
        />
      </Row>
    </SwipeToDelete>
  );
};

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: SPACE.xs },
  check: {
    flex: 1,
    minHeight: TOUCH_SIZE + SPACE.s,
    paddingLeft: SPACE.m,
  },
});

export default memo(ItemRow);
