import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../components/common/Button';
import CheckRow from '../components/common/CheckRow';
import Icon from '../components/common/Icon';
import ListArea from '../components/common/ListArea';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import AddIngredientsButton from '../components/meals/AddIngredientsButton';
import { useMealActions } from '../components/meals/useMealActions';
import { mealTextProblem, slotById } from '../domain/meals/plan';
import { searchRecipes } from '../domain/meals/recipes';
import { useForm } from '../hooks/useForm';
import { selectMeal } from '../redux/slices/meals/mealSelectors';
import { selectRecipe, selectRecipes } from '../redux/slices/meals/recipes';
import { formatDay } from '../utils/format';

const STAR = <Icon name="star" tone="accent" />;

const MealEditorScreen = ({ route, navigation }) => {
  const { date, slot } = route.params;
  const actions = useMealActions(date, slot);
  const meal = useSelector((state) => selectMeal(state, date, slot));
  const form = useForm(
    { text: meal?.title ?? '', recipeId: meal?.recipeId ?? null },
    ({ text }) => ({
      text: mealTextProblem(text),
    }),
  );
  const { values } = form;
  const recipe = useSelector((state) => selectRecipe(state, values.recipeId));
  const recipes = useSelector(selectRecipes);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchRecipes(recipes, query), [recipes, query]);

  const save = () => form.saveWith(() => actions.plan(values));
  const clear = () => form.finishWith(actions.clear);
  const showRecipe = () => navigation.navigate('Recipe', { recipeId: recipe.id });

  function type(text) {
    form.change({ text, recipeId: null });
    setQuery(text);
  }

  const header = (
    <>
      <TextField
        label="Meal"
        hint={recipes.length > 0 ? 'Type anything, or choose a recipe below.' : undefined}
        value={values.text}
        problem={form.problems.text}
        onChangeText={type}
        onSubmitEditing={save}
      />
      <Row wrap>
        {meal && <Button kind="warning" icon="trash-outline" label="Clear meal" onPress={clear} />}
        {recipes.length > 0 && (
          <>
            <Button
              icon="book-outline"
              label="Show recipe"
              disabled={!recipe}
              onPress={showRecipe}
            />
            <AddIngredientsButton recipe={recipe} />
          </>
        )}
      </Row>
    </>
  );

  return (
    <Sheet
      title={`${slotById(slot).label}, ${formatDay(date, 'EEE d MMM')}`}
      action={{ label: 'Save', onPress: save }}
      error={form.error}
      scrolls={false}
    >
      <ListArea
        header={header}
        data={matches}
        extraData={values.recipeId}
        renderItem={({ item: { id, name, favorite } }) => (
          <CheckRow
            label={name}
            trailing={favorite ? STAR : null}
            checked={id === values.recipeId}
            onChange={(is) => form.change({ text: is ? name : query, recipeId: is ? id : null })}
          />
        )}
      />
    </Sheet>
  );
};

export default MealEditorScreen;
