import { useDispatch } from 'react-redux';
import Button from '../components/common/Button';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import CategoryField from '../components/shopping/CategoryField';
import { useDeleteItem } from '../components/shopping/useDeleteItem';
import { itemNoteProblem, itemTitleProblem } from '../domain/shopping/items';
import { useForm } from '../hooks/useForm';
import { changeItem } from '../redux/slices/shopping/shoppingItems';

const ItemEditorScreen = ({ route }) => {
  const { item } = route.params;
  const dispatch = useDispatch();
  const deleteItem = useDeleteItem();
  const form = useForm(item, ({ title, note }) => ({
    title: title === item.title ? undefined : itemTitleProblem(title),
    note: note === item.note ? undefined : itemNoteProblem(note),
  }));

  const save = () => form.saveWith(() => dispatch(changeItem(item, form.changes)));

  return (
    <Sheet title="Edit item" action={{ label: 'Save', onPress: save }} error={form.error}>
      <TextField
        label="Item"
        value={form.values.title}
        problem={form.problems.title}
        onChangeText={(title) => form.change({ title })}
        onSubmitEditing={save}
      />
      <TextField
        label="Amount or note"
        multiline={item.note.includes('\n')}
        value={form.values.note}
        problem={form.problems.note}
        onChangeText={(note) => form.change({ note })}
        onSubmitEditing={save}
      />
      <CategoryField
        value={form.values.category}
        onChange={(category) => form.change({ category })}
      />
      <Button
        kind="warning"
        icon="trash-outline"
        label="Delete item"
        onPress={() => form.finishWith(() => deleteItem(item))}
      />
    </Sheet>
  );
};

export default ItemEditorScreen;
