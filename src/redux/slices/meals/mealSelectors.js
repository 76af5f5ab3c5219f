import { createSelector } from '@reduxjs/toolkit';
import { MEAL_SLOTS } from '../../../config/meals';
import {
  isMealEntry,
  latestMeal,
  mealEventsById,
  mealIdOf,
  toPlannedMeal,
} from '../../../domain/meals/plan';
import { BY_CONTENT, perDate } from '../../memoize';
import { records } from '../../records';
import { selectEntries } from '../calendar/eventSelectors';

const selectMealEntries = createSelector(
  selectEntries,
  (entries) => entries.filter(isMealEntry),
  BY_CONTENT,
);

const MEAL_SOURCES = [
  records.mealPlan.selectMap,
  records.recipes.selectMap,
  createSelector(selectMealEntries, mealEventsById),
];

function findMeal(id, plan, recipes, events) {
  const record = plan.get(id);
  const meal = latestMeal(record && toPlannedMeal(record, recipes), events.get(id));
  return meal?.title ? meal : undefined;
}

/** A slot's meal, from the plan or from another device's event: `{ title, recipeId, stamp }`. */
export const selectMeal = createSelector(
  [(state, date, slot) => mealIdOf(date, slot), ...MEAL_SOURCES],
  findMeal,
);

/** A function from a day to its meals, as `{ slot, title }`. */
export const selectMealFinder = createSelector(
  MEAL_SOURCES,
  (...sources) =>
    (day) =>
      MEAL_SLOTS.flatMap(({ id: slot }) => {
        const meal = findMeal(mealIdOf(day, slot), ...sources);
        return meal ? { slot, title: meal.title } : [];
      }),
);

/** A day's meals. The result keeps its identity until one of them changes. */
export const selectMealsOfDay = perDate((day) =>
  createSelector(selectMealFinder, (mealsOf) => mealsOf(day), BY_CONTENT),
);
