import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/common/Button';
import Field from '../components/common/Field';
import Row from '../components/common/Row';
import Sheet from '../components/common/Sheet';
import SwitchRow from '../components/common/SwitchRow';
import TextField from '../components/common/TextField';
import { useRecipeForm } from '../components/meals/useRecipeForm';
import { LIMITS } from '../config/limits';
import { BLANK_INGREDIENT, TOO_MANY_INGREDIENTS } from '../domain/meals/recipes';

/** A line for each ingredient. `problems` has a message at the index of each faulty one. */
const IngredientFields = ({ ingredients, problems, onChange }) => {
  const [wasAddPressed, setWasAddPressed] = useState(false);
  const [isRefused, setIsRefused] = useState(false);

  const change = (index, fields) =>
    onChange(ingredients.map((one, at) => (at === index ? { ...one, ...fields } : one)));

  function add() {
    const isFull = ingredients.length >= LIMITS.ingredients;
    setIsRefused(isFull);
    setWasAddPressed(true);
    if (!isFull) onChange([...ingredients, BLANK_INGREDIENT]);
  }

  function remove(index) {
    setIsRefused(false);
    onChange(ingredients.filter((one, at) => at !== index));
  }

  return (
    <Field label="Ingredients" problem={isRefused ? TOO_MANY_INGREDIENTS : undefined}>
      {ingredients.map(({ name, qty }, index) => (
        <Field key={index} problem={problems?.[index]}>
          <Row>
            <TextField
              hideLabel
              label={`Ingredient ${index + 1}`}
              autoFocus={wasAddPressed}
              value={name}
              onChangeText={(text) => change(index, { name: text })}
              style={styles.name}
            />
            <TextField
              hideLabel
              label={`Amount ${index + 1}`}
              placeholder="Amount"
              value={qty}
              onChangeText={(text) => change(index, { qty: text })}
              onSubmitEditing={index === ingredients.length - 1 ? add : undefined}
              blurOnSubmit={false}
              style={styles.amount}
            />
            <Button
              iconOnly
              kind="plain"
              icon="remove-circle-outline"
              label={`Remove ingredient ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Row>
        </Field>
      ))}
      <Button icon="add" label="Add ingredient" onPress={add} style={styles.add} />
    </Field>
  );
};

const RecipeEditorScreen = ({ route }) => {
  const id = route.params?.recipeId;
  const form = useRecipeForm(id);
  const { values, problems } = form;

  const textField = (name) => ({
    value: values[name],
    problem: problems[name],
    onChangeText: (text) => form.change({ [name]: text }),
  });

  return (
    <Sheet
      title={id ? 'Edit recipe' : 'New recipe'}
      action={{ label: 'Save', onPress: form.save }}
      error={form.error}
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

const styles = StyleSheet.create({
  name: { flex: 5 },
  amount: { flex: 3 },
  add: { alignSelf: 'flex-start' },
});

export default RecipeEditorScreen;
