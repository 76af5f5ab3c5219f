import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { describeAdded } from '../../domain/shopping/items';
import { useAsk, useToast } from '../../hooks/useFeedback';
import { useSubmit } from '../../hooks/useSubmit';
import { addIngredients } from '../../redux/slices/shopping/shoppingItems';
import { readLists } from '../../redux/slices/shopping/shoppingLists';
import { selectLinkedLists } from '../../redux/slices/shopping/shoppingSlice';
import Button from '../common/Button';
import { collectionOptions } from '../../utils/collectionOptions';
import Field from '../common/Field';

const AddIngredientsButton = ({ recipe }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const { submit, error } = useSubmit();
  const writableLists = () => selectLinkedLists(store.getState()).filter((list) => list.isWritable);

  /** Opens the Lists sheet, and resolves once it has closed and its lists are read. */
  async function setUpLists() {
    toast('Choose or create a list. The ingredients are added when you close this.');
    await new Promise((resolve) => {
      const stopListening = navigation.addListener('focus', () => resolve(stopListening()));
      navigation.navigate('ShoppingLists');
    });
    await dispatch(readLists());
  }

  async function chooseList() {
    if (writableLists().length === 0) await setUpLists();
    const lists = writableLists();
    if (lists.length === 0) throw new Error('Nothing was added, since there is no list to add to.');
    if (lists.length === 1) return lists[0];
    const id = await ask({ title: 'Add to which list?', choices: collectionOptions(lists) });
    return lists.find((list) => list.id === id);
  }

  async function add() {
    const list = await chooseList();
    if (list) toast(describeAdded(await dispatch(addIngredients(list.id, recipe)), list));
  }

  return (
    <Field problem={error?.message} style={styles.field}>
      <Button
        icon="cart-outline"
        label="Add ingredients to shopping"
        disabled={!recipe?.ingredients.length}
        onPress={() => submit(add)}
      />
    </Field>
  );
};

const styles = StyleSheet.create({ field: { maxWidth: '100%' } });

export default AddIngredientsButton;
