import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { itemTitleProblem } from '../../domain/shopping/items';
import { addItem, selectSuggestedCategory } from '../../redux/slices/shopping/shoppingItems';
import { tidy } from '../../utils/text';
import Button from '../common/Button';
import Field from '../common/Field';
import Row from '../common/Row';
import TextField from '../common/TextField';
import { useMakeRoomFor } from '../../hooks/useMakeRoom';
import CategoryField from './CategoryField';

const BLANK = { title: '', category: null };

/** The field clears at once, ready for the next item. One that cannot be saved comes back. */
const ItemAdder = ({ listId }) => {
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(BLANK);
  const [problem, setProblem] = useState();
  const makeRoom = useMakeRoomFor(problem?.cause);
  const { title } = draft;
  const isValid = !itemTitleProblem(title);
  const suggested = useSelector((state) => isValid && selectSuggestedCategory(state, title));
  const category = draft.category ?? suggested;

  function type(text) {
    setDraft(text ? { ...draft, title: text } : BLANK);
    if (title === '') setProblem(undefined);
  }

  async function add() {
    setProblem({ message: itemTitleProblem(title) });
    if (!isValid) return;
    setDraft(BLANK);
    try {
      await dispatch(addItem(listId, { title, category }));
    } catch (error) {
      setProblem({ message: `“${tidy(title)}” was not added. ${error.message}`, cause: error });
      setDraft((next) => (next.title === '' ? draft : next));
    }
  }

  return (
    <>
      <Field problem={problem?.message}>
        <Row>
          <TextField
            hideLabel
            label="Add an item"
            value={title}
            onChangeText={type}
            onSubmitEditing={add}
            blurOnSubmit={false}
            returnKeyType="done"
            style={styles.input}
          />
          <Button kind="primary" label="Add" onPress={add} />
        </Row>
      </Field>
      {makeRoom && <Button {...makeRoom} />}
      {isValid && (
        <CategoryField value={category} onChange={(one) => setDraft({ title, category: one })} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ input: { flex: 1 } });

export default ItemAdder;
