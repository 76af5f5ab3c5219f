import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import Label from '../components/common/Label';
import Sheet from '../components/common/Sheet';
import AddIngredientsButton from '../components/meals/AddIngredientsButton';
import { describeRecipe } from '../domain/meals/recipes';
import { useAsk } from '../hooks/useFeedback';
import { useStayWhileIdle } from '../hooks/useIdle';
import { deleteRecipe, selectRecipe } from '../redux/slices/meals/recipes';

const RecipeScreen = ({ route, navigation }) => {
  const { recipeId } = route.params;
  const dispatch = useDispatch();
  const ask = useAsk();
  const recipe = useSelector((state) => selectRecipe(state, recipeId));
  // Someone may be cooking from it.
  useStayWhileIdle(true);

  if (!recipe) {
    return (
      <Sheet title="Recipe">
        <EmptyState icon="book-outline" title="This recipe was deleted" />
      </Sheet>
    );
  }

  async function remove() {
    const isSure = await ask({
      title: `Delete ${recipe.name}?`,
      message: 'Meals that use it keep its name.',
      choices: [{ label: 'Delete', kind: 'danger' }],
    });
    if (!isSure) return;
    navigation.goBack();
    dispatch(deleteRecipe(recipe));
  }

  const ingredients = recipe.ingredients.map(({ name, qty }) => (qty ? `${name}, ${qty}` : name));
  return (
    <Sheet
      title={recipe.name}
      action={{ label: 'Edit', onPress: () => navigation.navigate('RecipeEditor', { recipeId }) }}
    >
      <Label tone="quiet">{describeRecipe(recipe)}</Label>
      <AddIngredientsButton recipe={recipe} />
      {Object.entries({ Ingredients: ingredients.join('\n'), Steps: recipe.steps })
        .filter(([, text]) => text !== '')
        .map(([title, text]) => (
          <Card key={title} title={title}>
            <Label selectable>{text}</Label>
          </Card>
        ))}
      <Button kind="warning" icon="trash-outline" label="Delete recipe" onPress={remove} />
    </Sheet>
  );
};

export default RecipeScreen;
