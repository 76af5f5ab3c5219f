import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { assistant } from '../api/assistant';
import ListArea from '../components/common/ListArea';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import NotePreviewRow from '../components/shopping/NotePreviewRow';
import { describeAdded } from '../domain/shopping/items';
import { previewNote, startsChosen } from '../domain/shopping/notePreview';
import { useToast } from '../hooks/useFeedback';
import { useForm } from '../hooks/useForm';
import { addItems } from '../redux/slices/shopping/shoppingItems';
import { selectItemsOfList, selectShownList } from '../redux/slices/shopping/shoppingSlice';
import { counted } from '../utils/text';

const PasteNoteScreen = () => {
  const dispatch = useDispatch();
  const toast = useToast();
  const list = useSelector(selectShownList);
  const listed = useSelector((state) => selectItemsOfList(state, list?.id));
  const form = useForm({ text: '' }, () => ({}));
  const [choices, setChoices] = useState({});
  const choose = useCallback((key, is) => setChoices((made) => ({ ...made, [key]: is })), []);

  const text = useDeferredValue(form.values.text);
  const { items, problem } = useMemo(
    () => previewNote(text, assistant.categorizeItems, listed),
    [text, listed],
  );
  const isChosen = (item) => choices[item.key] ?? startsChosen(item);
  const chosen = items.filter(isChosen);

  async function add() {
    const outcome = await dispatch(addItems(list.id, chosen));
    if (!outcome.error) return toast(describeAdded(outcome, list));
    for (const { key } of chosen.slice(0, outcome.count)) choose(key, false);
    throw new Error(describeAdded(outcome, list));
  }

  return (
    <Sheet
      title="Paste note"
      scrolls={false}
      error={form.error}
      action={{
        label: `Add ${counted(chosen.length, 'item')}`,
        disabled: !list || chosen.length === 0 || form.isBusy,
        onPress: () => form.finishWith(add),
      }}
    >
      <ListArea
        data={items}
        extraData={choices}
        renderItem={({ item }) => (
          <NotePreviewRow item={item} isChosen={isChosen(item)} onChoose={choose} />
        )}
        header={
          <TextField
            multiline
            autoFocus
            label="Note"
            hint="Paste or type a list. Untick what you do not need."
            problem={problem}
            value={form.values.text}
            onChangeText={(value) => form.change({ text: value })}
            numberOfLines={5}
          />
        }
      />
    </Sheet>
  );
};

export default PasteNoteScreen;
