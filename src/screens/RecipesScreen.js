import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import ListArea from '../components/common/ListArea';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import RecipeRow from '../components/meals/RecipeRow';
import { searchRecipes } from '../domain/meals/recipes';
import { selectRecipes } from '../redux/slices/meals/recipes';

const NO_RECIPES = {
  title: 'No recipes yet',
  message: 'Save one to plan it as a meal and send its ingredients to the shopping list.',
};
const NO_MATCH = { title: 'No recipe by that name', message: 'Try a shorter word.' };

const drawRecipe = ({ item }) => <RecipeRow recipe={item} />;

const RecipesScreen = ({ navigation }) => {
  const recipes = useSelector(selectRecipes);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchRecipes(recipes, query), [recipes, query]);
  const hasRecipes = recipes.length > 0;
  return (
    <Sheet
      title="Recipes"
      action={{ label: 'New recipe', onPress: () => navigation.navigate('RecipeEditor') }}
      scrolls={false}
    >
      <ListArea
        data={matches}
        renderItem={drawRecipe}
        header={
          hasRecipes && (
            <TextField hideLabel label="Search recipes" value={query} onChangeText={setQuery} />
          )
        }
        ListEmptyComponent={
          <EmptyState icon="book-outline" {...(hasRecipes ? NO_MATCH : NO_RECIPES)} />
        }
      />
    </Sheet>
  );
};

export default RecipesScreen;
