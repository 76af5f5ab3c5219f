import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { mealTextProblem } from '../../domain/meals/plan';
import { findRecipeNamed, searchRecipes } from '../../domain/meals/recipes';
import { useToast } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { updateMealCalendar } from '../../redux/slices/meals/mealCalendar';
import { selectMeal } from '../../redux/slices/meals/mealSelectors';
import { clearMeal, planMeal } from '../../redux/slices/meals/mealsSlice';
import { selectRecipe, selectRecipes } from '../../redux/slices/meals/recipes';
import { comparable } from '../../utils/text';

const findProblems = ({ text }) => ({ text: mealTextProblem(text) });

/** The form for one slot of the plan: its text, its recipe, and the recipes that match the text. */
export function useMealForm(date, slot) {
  const dispatch = useDispatch();
  const toast = useToast();
  const meal = useSelector((state) => selectMeal(state, date, slot));
  const recipes = useSelector(selectRecipes);
  const recipeIdFor = (text) => findRecipeNamed(recipes, text)?.id ?? null;
  const form = useForm(() => {
    const text = meal?.title ?? '';
    return { text, recipeId: meal?.recipeId ?? recipeIdFor(text) };
  }, findProblems);
  const recipe = useSelector((state) => selectRecipe(state, form.values.recipeId));
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchRecipes(recipes, query), [recipes, query]);
  // The field follows a rename of the recipe, but is not respelt while its name is being typed.
  const showsRecipeName = recipe && comparable(recipe.name) !== comparable(query);

  /** The plan changes at once. The calendar follows, and a failure there is shown. */
  function changePlan(change, undo) {
    dispatch(change);
    dispatch(updateMealCalendar()).then((message) => message && toast(message, undo));
  }

  const plan = (fields) => changePlan(planMeal({ date, slot, ...fields }));

  function clear() {
    const undo = {
      label: 'Undo',
      onPress: () => plan({ text: meal.title, recipeId: meal.recipeId }),
      isValid: (state) => !selectMeal(state, date, slot),
    };
    changePlan(clearMeal(date, slot), undo);
    toast(`Cleared “${meal.title}”`, undo);
  }

  function type(text) {
    form.change({ text, recipeId: recipeIdFor(text) });
    setQuery(text);
  }

  return {
    text: showsRecipeName ? recipe.name : form.values.text,
    problem: form.problems.text,
    error: form.error,
    isPlanned: Boolean(meal),
    hasRecipes: recipes.length > 0,
    recipe,
    matches,
    type,
    /** Takes a recipe, or null to go back to what was typed. */
    choose: (chosen) => form.change({ text: chosen?.name ?? query, recipeId: chosen?.id ?? null }),
    save: () =>
      form.saveWith(() => plan({ text: recipe?.name ?? form.values.text, recipeId: recipe?.id })),
    clear: () => form.finishWith(clear),
  };
}
