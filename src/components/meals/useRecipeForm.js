import { useDispatch, useSelector } from 'react-redux';
import {
  findRecipeNamed,
  findRecipeProblems,
  fromRecipeForm,
  NEW_RECIPE,
  toRecipeForm,
} from '../../domain/meals/recipes';
import { useAsk } from '../../hooks/useFeedback';
import { useForm } from '../../hooks/useForm';
import { saveRecipe, selectRecipe, selectRecipes } from '../../redux/slices/meals/recipes';
import { changedFields } from '../../utils/collections';

const HAS_PROBLEMS = { message: 'Not saved. Check the fields marked in red.' };

const questionAbout = ({ name }) => ({
  title: `You already have a recipe called “${name}”`,
  message: 'Two of the same name are hard to tell apart in the plan.',
  choices: [{ label: 'Save anyway' }],
  cancelLabel: 'Keep editing',
});

/** The form for the recipe with this `id`, or for a new one. It saves only the changed fields. */
export function useRecipeForm(id) {
  const dispatch = useDispatch();
  const ask = useAsk();
  const recipe = useSelector((state) => selectRecipe(state, id));
  const others = useSelector(selectRecipes).filter((other) => other.id !== id);
  const form = useForm(toRecipeForm(recipe ?? NEW_RECIPE), findRecipeProblems);

  async function save() {
    const before = recipe ? fromRecipeForm(form.initial) : {};
    const changes = changedFields(before, fromRecipeForm(form.values));
    const namesake = changes.name && findRecipeNamed(others, changes.name);
    if (namesake && !(await ask(questionAbout(namesake)))) return false;
    return dispatch(saveRecipe({ id, ...changes }));
  }

  return {
    ...form,
    // The faulty field may be far out of view.
    error: Object.values(form.problems).some(Boolean) ? HAS_PROBLEMS : form.error,
    save: () => form.saveWith(save),
  };
}
