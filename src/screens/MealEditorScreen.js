import Button from '../components/common/Button';
import CheckRow from '../components/common/CheckRow';
import Icon from '../components/common/Icon';
import ListArea from '../components/common/ListArea';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import AddIngredientsButton from '../components/meals/AddIngredientsButton';
import { useMealForm } from '../components/meals/useMealForm';
import { slotById } from '../domain/meals/plan';
import { formatDay } from '../utils/format';

const STAR = <Icon name="star" tone="accent" />;

const MealEditorScreen = ({ route, navigation }) => {
  const { date, slot } = route.params;
  const form = useMealForm(date, slot);
  const { recipe, hasRecipes } = form;
  const showRecipe = () => navigation.navigate('Recipe', { recipeId: recipe.id });

  const header = (
    <>
      <TextField
        label="Meal"
        hint={hasRecipes ? 'Type anything, or choose a recipe below.' : undefined}
        value={form.text}
        problem={form.problem}
        onChangeText={form.type}
        onSubmitEditing={form.save}
      />
      <Row wrap>
        {form.isPlanned && (
          <Button kind="warning" icon="trash-outline" label="Clear meal" onPress={form.clear} />
        )}
        {hasRecipes && (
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
      action={{ label: 'Save', onPress: form.save }}
      error={form.error}
      scrolls={false}
    >
      <ListArea
        header={header}
        data={form.matches}
        renderItem={({ item }) => (
          <CheckRow
            label={item.name}
            trailing={item.favorite ? STAR : null}
            checked={item.id === recipe?.id}
            onChange={(isChecked) => form.choose(isChecked ? item : null)}
          />
        )}
      />
    </Sheet>
  );
};

export default MealEditorScreen;
