import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import CheckRow from '../components/common/CheckRow';
import Icon from '../components/common/Icon';
import ListArea from '../components/common/ListArea';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import AddIngredientsButton from '../components/meals/AddIngredientsButton';
import { mealTextProblem, slotById } from '../domain/meals/plan';
import { searchRecipes } from '../domain/meals/recipes';
import { useToast } from '../hooks/useFeedback';
import { useForm } from '../hooks/useForm';
import { updateMealCalendar } from '../redux/slices/meals/mealCalendar';
import { selectMeal } from '../redux/slices/meals/mealSelectors';
import { clearMeal, planMeal } from '../redux/slices/meals/mealsSlice';
import { selectRecipe, selectRecipes } from '../redux/slices/meals/recipes';
import { formatDay } from '../utils/format';

const STAR = <Icon name="star" tone="accent" />;

const MealEditorScreen = ({ route }) => {
  const { date, slot } = route.params;
  const dispatch = useDispatch();
  const toast = useToast();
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

  /** The sheet closes on the saved plan. The calendar follows, and a failure there is told. */
  function apply(change) {
    dispatch(change);
    dispatch(updateMealCalendar()).then((message) => message && toast(message));
  }

  const save = () => form.saveWith(() => apply(planMeal({ date, slot, ...values })));
  const clear = () => form.finishWith(() => apply(clearMeal(date, slot)));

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
      {meal && <Button kind="warning" icon="trash-outline" label="Clear meal" onPress={clear} />}
      {recipes.length > 0 && <AddIngredientsButton recipe={recipe} />}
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
