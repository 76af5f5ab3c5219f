import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeAdded } from '../../domain/shopping/items';
import { useAsk, useToast } from '../../hooks/useFeedback';
import { useSubmit } from '../../hooks/useSubmit';
import { addIngredients } from '../../redux/slices/shopping/shoppingItems';
import { selectLinkedLists } from '../../redux/slices/shopping/shoppingSlice';
import Button from '../common/Button';
import { collectionOptions } from '../common/collectionOptions';
import Field from '../common/Field';

const AddIngredientsButton = ({ recipe }) => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const { submit, error } = useSubmit();
  const lists = useSelector(selectLinkedLists).filter((list) => list.isWritable);

  async function chooseList() {
    const id = await ask({ title: 'Add to which list?', choices: collectionOptions(lists) });
    return lists.find((list) => list.id === id);
  }

  async function add() {
    if (lists.length === 0) {
      toast('Choose a shopping list first.');
      navigate('ShoppingLists');
      return;
    }
    const list = lists.length === 1 ? lists[0] : await chooseList();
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
