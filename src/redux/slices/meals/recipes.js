import { createSelector, nanoid } from '@reduxjs/toolkit';
import { sortRecipes } from '../../../domain/meals/recipes';
import { records } from '../../records';
import { selectFamily } from '../family/family';

export const selectRecipes = createSelector(records.recipes.selectAll, sortRecipes);

export const selectRecipe = records.recipes.selectOne;

/** Adds a recipe, or changes the given fields of the one with that `id`. */
export const saveRecipe =
  ({ id = nanoid(10), ...fields }) =>
  (dispatch, getState) =>
    dispatch(records.recipes.saved({ ...fields, id, familyId: selectFamily(getState()).id }));

/** Deletes a recipe. Its name stays in the plan as text. */
export const deleteRecipe =
  ({ id, name }) =>
  (dispatch, getState) => {
    // Only meals that lack the name are stamped, lest they outrank a plan that has yet to arrive.
    const unnamed = records.mealPlan
      .selectAll(getState())
      .filter((meal) => meal.recipeId === id && meal.text !== name)
      .map((meal) => ({ id: meal.id, recipeId: null, text: name }));
    dispatch(records.mealPlan.saved(unnamed));
    dispatch(records.recipes.removed(id));
  };
