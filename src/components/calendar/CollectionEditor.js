import { collectionNameProblem } from '../../domain/calendar/collectionNames';
import { useAsk } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { tidy } from '../../utils/text';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

/** Renames or deletes a built-in calendar or list, the `noun`. `contents` names what it holds. */
const CollectionEditor = ({ noun, contents, collection, all, onRename, onDelete }) => {
  const ask = useAsk();
  const others = all.filter((other) => other.id !== collection.id);
  const form = useForm({ title: collection.title }, ({ title }) => ({
    title: collectionNameProblem(title, others),
  }));

  const save = () => form.saveWith(() => onRename(tidy(form.values.title)));

  async function remove() {
    const isSure = await ask({
      title: `Delete ${collection.title}?`,
      message: `The ${noun} and all its ${contents} are deleted for good.`,
      choices: [{ label: 'Delete', kind: 'danger' }],
    });
    if (isSure) form.finishWith(onDelete);
  }

  return (
    <Sheet title={`Edit ${noun}`} action={{ label: 'Save', onPress: save }} error={form.error}>
      <TextField
        label="Name"
        value={form.values.title}
        problem={form.problems.title}
        onChangeText={(title) => form.change({ title })}
        onSubmitEditing={save}
      />
      <Button kind="warning" icon="trash-outline" label={`Delete ${noun}`} onPress={remove} />
    </Sheet>
  );
};

export default CollectionEditor;
