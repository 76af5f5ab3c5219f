import { useDispatch, useSelector } from 'react-redux';
import {
  findRecipeProblems,
  fromRecipeForm,
  NEW_RECIPE,
  toRecipeForm,
} from '../../domain/meals/recipes';
import { useForm } from '../../hooks/useForm';
import { saveRecipe, selectRecipe } from '../../redux/slices/meals/recipes';
import { changedFields } from '../../utils/collections';

const HAS_PROBLEMS = { message: 'Not saved. Check the fields marked in red.' };

/** The form for the recipe with this `id`, or for a new one. It saves only the changed fields. */
export function useRecipeForm(id) {
  const dispatch = useDispatch();
  const recipe = useSelector((state) => selectRecipe(state, id));
  const form = useForm(toRecipeForm(recipe ?? NEW_RECIPE), findRecipeProblems);

  function save() {
    const before = recipe ? fromRecipeForm(form.initial) : {};
    dispatch(saveRecipe({ id, ...changedFields(before, fromRecipeForm(form.values)) }));
  }

  return {
    ...form,
    // The faulty field may be far out of view.
    error: Object.values(form.problems).some(Boolean) ? HAS_PROBLEMS : form.error,
    save: () => form.saveWith(save),
  };
}
