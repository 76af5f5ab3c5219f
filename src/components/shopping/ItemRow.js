import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { SPACE, TOUCH_SIZE } from '../../config/theme';
import { toFavorite } from '../../domain/shopping/items';
import { useAttempt } from '../../hooks/useFeedback';
import { toggleFavorite } from '../../redux/slices/favorites';
import { changeItem, selectIsStarred } from '../../redux/slices/shoppingItems';
import { selectItem } from '../../redux/slices/shoppingSlice';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Row from '../common/Row';
import Star from '../common/Star';
import SwipeToDelete from './SwipeToDelete';
import Tick from './Tick';
import { useDeleteItem } from './useDeleteItem';

const ItemControls = ({ id, unlessSwiped }) => {
  const { navigate } = useNavigation();
  const attempt = useAttempt();
  const item = useSelector((state) => selectItem(state, id));
  const isStarred = useSelector((state) => item && selectIsStarred(state, item));
  if (!item) return null;
  return (
    <Row style={styles.row}>
      <CheckRow
        label={item.title}
        detail={item.note}
        checked={item.completed}
        disabled={item.isUnsaved}
        onChange={unlessSwiped((completed) => attempt(changeItem(item, { completed })))}
        leading={<Tick isChecked={item.completed} />}
        style={styles.check}
      />
      <Star
        name={item.title}
        isStarred={isStarred}
        onPress={unlessSwiped(() => attempt(toggleFavorite(toFavorite(item))))}
      />
      <Button
        iconOnly
        kind="plain"
        icon="ellipsis-horizontal"
        label={`Edit ${item.title}`}
        disabled={item.isUnsaved}
        onPress={unlessSwiped(() => navigate('ItemEditor', { item }))}
      />
    </Row>
  );
};

/** Only the controls follow the item, so that a tick does not set the swipe up again. */
const ItemRow = ({ id }) => {
  const store = useStore();
  const attempt = useAttempt();
  const deleteItem = useDeleteItem();
  const isUnsaved = useSelector((state) => selectItem(state, id)?.isUnsaved);
  // A browser ends a drag of the mouse with a click.
  const isSwiped = useRef(false);
  const unlessSwiped = (act) => (value) => isSwiped.current || act(value);

  return (
    <SwipeToDelete
      enabled={!isUnsaved}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onDelete={() => attempt(() => deleteItem(selectItem(store.getState(), id)))}
    >
      <ItemControls id={id} unlessSwiped={unlessSwiped} />
    </SwipeToDelete>
  );
};

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: SPACE.xs },
  check: {
    flex: 1,
    minHeight: TOUCH_SIZE + SPACE.s,
    paddingLeft: SPACE.m,
    paddingVertical: SPACE.xs,
  },
});

export default memo(ItemRow);
