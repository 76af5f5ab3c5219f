import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../../config/theme';
import { fromFavorite, itemTitleProblem } from '../../domain/shopping/items';
import { useAttempt } from '../../hooks/useFeedback';
import { useStayWhileIdle } from '../../hooks/useIdle';
import { useSaveError } from '../../hooks/useMakeRoom';
import { useIsTablet } from '../../hooks/useTheme';
import { isBuiltIn } from '../../redux/slices/access/accessSlice';
import { selectFavorites, toggleFavorite } from '../../redux/slices/favorites/favorites';
import { selectAssistantOn } from '../../redux/slices/settings/settings';
import {
  addItem,
  addUnlessOpen,
  selectSuggestedCategory,
} from '../../redux/slices/shopping/shoppingItems';
import { listChosen, selectLinkedLists } from '../../redux/slices/shopping/shoppingSlice';
import { tidy } from '../../utils/text';
import Button from '../common/Button';
import Chip from '../common/Chip';
import ChoiceField from '../common/ChoiceField';
import { collectionOptions } from '../../utils/collectionOptions';
import Field from '../common/Field';
import Label from '../common/Label';
import Row from '../common/Row';
import TextField from '../common/TextField';
import CategoryField from './CategoryField';
import ShoppingNotice from './ShoppingNotice';

const BLANK = { title: '', category: null };

/** The field clears at once, ready for the next item. One that cannot be saved comes back. */
const ItemAdder = ({ listId }) => {
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(BLANK);
  const [problem, setProblem] = useState();
  const { error, makeRoom } = useSaveError(problem?.cause ?? problem);
  const { title } = draft;
  const isValid = !itemTitleProblem(title);
  const suggested = useSelector((state) => isValid && selectSuggestedCategory(state, title));
  const category = draft.category ?? suggested;
  useStayWhileIdle(title !== '');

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
      <Field problem={error && problem.message}>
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

/** On a phone the buttons keep to one line that scrolls, so that the list stays in view. */
const Shelf = ({ children }) =>
  useIsTablet() ? (
    <Row wrap>{children}</Row>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
    >
      <Row style={styles.line}>{children}</Row>
    </ScrollView>
  );

/** The starred items. A tap adds one to the list or, while they are edited, unstars it. */
const FavoriteItems = ({ listId }) => {
  const attempt = useAttempt();
  const favorites = useSelector((state) => selectFavorites(state, 'item'));
  const [isEditing, setIsEditing] = useState(false);

  function choose(favorite) {
    attempt(isEditing ? toggleFavorite(favorite) : addUnlessOpen(listId, fromFavorite(favorite)));
    if (favorites.length === 1) setIsEditing(false);
  }

  if (favorites.length === 0) return null;
  return (
    <Field label="Favourites">
      <Shelf>
        {favorites.map((favorite) => (
          <Chip
            key={favorite.id}
            role="button"
            aria-checked={undefined}
            icon={isEditing ? 'close' : 'add'}
            label={favorite.label}
            aria-label={`${isEditing ? 'Remove favourite' : 'Add'} ${favorite.label}`}
            onPress={() => choose(favorite)}
          />
        ))}
        <Button
          kind="plain"
          label={isEditing ? 'Done' : 'Edit'}
          aria-label={isEditing ? 'Done editing favourites' : 'Edit favourites'}
          onPress={() => setIsEditing(!isEditing)}
        />
      </Shelf>
    </Field>
  );
};

function hintFor(list) {
  if (!list.isWritable) return 'This list is read-only.';
  return isBuiltIn('reminder') ? 'This list stays on this device.' : undefined;
}

/** The title, the list picker and the ways to add to the shown `list`. */
const ListControls = ({ list }) => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const lists = useSelector(selectLinkedLists);
  const canPaste = useSelector(selectAssistantOn) && list.isWritable;
  return (
    <>
      <Row wrap spread>
        <Label heading={1} size="title">
          Shopping
        </Label>
        <Row wrap>
          {canPaste && (
            <Button
              icon="sparkles-outline"
              label="Paste note"
              onPress={() => navigate('PasteNote')}
            />
          )}
          <Button iconOnly icon="list" label="Lists" onPress={() => navigate('ShoppingLists')} />
        </Row>
      </Row>
      <ShoppingNotice />
      <ChoiceField
        label="List"
        hint={hintFor(list)}
        options={collectionOptions(lists)}
        value={list.id}
        onChange={(id) => dispatch(listChosen(id))}
      />
      {list.isWritable && <ItemAdder listId={list.id} />}
      {list.isWritable && <FavoriteItems listId={list.id} />}
    </>
  );
};

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -SPACE.l },
  line: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  input: { flex: 1 },
});

export default ListControls;
