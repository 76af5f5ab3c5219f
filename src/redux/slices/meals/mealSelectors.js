import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { MEAL_SLOTS } from '../../../config/meals';
import {
  isMealEntry,
  latestMeal,
  mealEventsById,
  mealIdOf,
  toPlannedMeal,
} from '../../../domain/meals/plan';
import { records } from '../../records/index';
import { BY_CONTENT } from '../calendar/calendarLinks';
import { selectEntries } from '../calendar/eventSelectors';

/** More than the days that are drawn at one time. */
const DAYS_KEPT = 16;

const selectMealEntries = createSelector(
  selectEntries,
  (entries) => entries.filter(isMealEntry),
  BY_CONTENT,
);

const MEAL_SOURCES = [
  records.mealPlan.selectByKey,
  records.recipes.selectByKey,
  createSelector(selectMealEntries, mealEventsById),
];

function findMeal(id, plan, recipes, events) {
  const meal = latestMeal(plan[id] && toPlannedMeal(plan[id], recipes), events.get(id));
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

const daySelector = lruMemoize(
  (day) => createSelector(selectMealFinder, (mealsOf) => mealsOf(day), BY_CONTENT),
  { maxSize: DAYS_KEPT },
);

/** A day's meals. The result keeps its identity until one of them changes. */
export const selectMealsOfDay = (state, day) => daySelector(day)(state);
