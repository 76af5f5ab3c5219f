import { useDispatch, useSelector } from 'react-redux';
import Sheet from '../components/common/Sheet';
import SwitchRow from '../components/common/SwitchRow';
import TextField from '../components/common/TextField';
import IngredientFields from '../components/meals/IngredientFields';
import {
  findRecipeProblems,
  fromRecipeForm,
  NEW_RECIPE,
  toRecipeForm,
} from '../domain/meals/recipes';
import { useForm } from '../hooks/useForm';
import { saveRecipe, selectRecipe } from '../redux/slices/meals/recipes';
import { changedFields } from '../utils/collections';

const HAS_PROBLEMS = { message: 'Not saved. Check the fields marked in red.' };

const RecipeEditorScreen = ({ route }) => {
  const id = route.params?.recipeId;
  const dispatch = useDispatch();
  const recipe = useSelector((state) => selectRecipe(state, id));
  const form = useForm(toRecipeForm(recipe ?? NEW_RECIPE), findRecipeProblems);
  const { values, problems } = form;

  const save = () =>
    form.saveWith(() => {
      const before = recipe ? fromRecipeForm(form.initial) : {};
      dispatch(saveRecipe({ id, ...changedFields(before, fromRecipeForm(values)) }));
    });

  const textField = (name) => ({
    value: values[name],
    problem: problems[name],
    onChangeText: (text) => form.change({ [name]: text }),
  });

  return (
    <Sheet
      title={id ? 'Edit recipe' : 'New recipe'}
      action={{ label: 'Save', onPress: save }}
      // The faulty field may be far out of view.
      error={Object.values(problems).some(Boolean) ? HAS_PROBLEMS : form.error}
    >
      <TextField label="Name" autoFocus={!id} {...textField('name')} />
      <TextField label="Servings" inputMode="numeric" {...textField('servings')} />
      <IngredientFields
        ingredients={values.ingredients}
        problems={problems.ingredients}
        onChange={(ingredients) => form.change({ ingredients })}
      />
      <TextField label="Steps" multiline numberOfLines={6} {...textField('steps')} />
      <SwitchRow
        label="Favourite"
        value={values.favorite}
        onChange={(favorite) => form.change({ favorite })}
      />
    </Sheet>
  );
};

export default RecipeEditorScreen;
