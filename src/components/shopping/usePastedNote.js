import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { assistant } from '../../api/assistant';
import { describeAdded } from '../../domain/shopping/items';
import { previewNote, startsTicked } from '../../domain/shopping/notePreview';
import { useToast } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { addItems } from '../../redux/slices/shopping/shoppingItems';
import { selectItemsOfList } from '../../redux/slices/shopping/shoppingSlice';

/** A note being pasted into `list`: its text, the rows of its preview and their ticks. */
export function usePastedNote(list) {
  const dispatch = useDispatch();
  const toast = useToast();
  const listed = useSelector((state) => selectItemsOfList(state, list?.id));
  const form = useForm({ text: '' }, () => ({}));
  const [ticks, setTicks] = useState({});
  const tick = useCallback((key, is) => setTicks((made) => ({ ...made, [key]: is })), []);

  const text = useDeferredValue(form.values.text);
  const preview = useMemo(
    () => previewNote(text, assistant.categorizeItems, listed),
    [text, listed],
  );
  const isTicked = (row) => ticks[row.key] ?? startsTicked(row);
  const ticked = preview.rows.filter(isTicked);

  async function addTicked() {
    const outcome = await dispatch(addItems(list.id, ticked));
    if (!outcome.error) return toast(describeAdded(outcome, list));
    // A second try must not add these again.
    for (const { key } of ticked.slice(0, outcome.count)) tick(key, false);
    throw new Error(describeAdded(outcome, list));
  }

  return { ...preview, form, ticked, isTicked, tick, add: () => form.finishWith(addTicked) };
}
