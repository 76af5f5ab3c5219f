import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import ListArea from '../components/common/ListArea';
import ListRow from '../components/common/ListRow';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import Star from '../components/common/Star';
import TextField from '../components/common/TextField';
import { SPACE } from '../config/theme';
import { describeRecipe, searchRecipes } from '../domain/meals/recipes';
import { saveRecipe, selectRecipes } from '../redux/slices/meals/recipes';

const NO_RECIPES = {
  title: 'No recipes yet',
  message: 'Save one to plan it as a meal and send its ingredients to the shopping list.',
};
const NO_MATCH = { title: 'No recipe by that name', message: 'Try a shorter word.' };

const RecipeRow = memo(function RecipeRow({ recipe }) {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const { id, name, favorite } = recipe;
  return (
    <Row>
      <ListRow
        label={name}
        detail={describeRecipe(recipe)}
        trailing={null}
        onPress={() => navigate('Recipe', { recipeId: id })}
        style={styles.row}
      />
      <Star
        name={name}
        isStarred={favorite}
        onPress={() => dispatch(saveRecipe({ id, favorite: !favorite }))}
      />
    </Row>
  );
});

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

const styles = StyleSheet.create({
  row: { flex: 1, paddingVertical: SPACE.s },
});

export default RecipesScreen;
