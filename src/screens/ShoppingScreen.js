import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Page from '../components/common/Page';
import ScrollArea from '../components/common/ScrollArea';
import ItemList from '../components/shopping/ItemList';
import ListControls from '../components/shopping/ListControls';
import ListSetup from '../components/shopping/ListSetup';
import { useIsTablet } from '../hooks/useTheme';
import { listLeft, selectShownList } from '../redux/slices/shopping/shoppingSlice';

const ShoppingScreen = () => {
  const dispatch = useDispatch();
  const isTablet = useIsTablet();
  const list = useSelector(selectShownList);
  useFocusEffect(useCallback(() => () => dispatch(listLeft()), [dispatch]));

  if (!list) {
    return (
      <Page narrow title="Shopping">
        <ListSetup title="Start with a list" />
      </Page>
    );
  }
  const controls = <ListControls list={list} />;
  if (!isTablet) return <ItemList listId={list.id} header={controls} />;
  return (
    <View style={styles.columns}>
      <ScrollArea style={styles.controls}>{controls}</ScrollArea>
      <ItemList listId={list.id} />
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  controls: { width: '42%', flexGrow: 0, flexShrink: 0 },
});

export default ShoppingScreen;
