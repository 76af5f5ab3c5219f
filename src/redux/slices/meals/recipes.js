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

/** Its name stays in the plan. No meal is edited, as that could undo another device's edit. */
export const deleteRecipe =
  ({ id, name }) =>
  (dispatch, getState) => {
    const isPlannedByOldName = records.mealPlan
      .selectAll(getState())
      .some((meal) => meal.recipeId === id && meal.text !== name);
    const kept = isPlannedByOldName ? { lastName: name } : {};
    dispatch(records.recipes.saved({ id, deleted: true, ...kept }));
  };
