import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { MEAL_SLOTS } from '../../config/meals';
import { latestMeal, mealEventsById, mealIdOf, toPlannedMeal } from '../../domain/meals/plan';
import { records } from '../records';
import { BY_CONTENT } from './calendarLinks';
import { selectEntries } from './eventSelectors';

/** More than the days that are drawn at one time. */
const DAYS_KEPT = 60;

const MEAL_SOURCES = [
  records.mealPlan.selectByKey,
  records.recipes.selectByKey,
  createSelector(selectEntries, mealEventsById),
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

const daySelector = lruMemoize(
  (day) =>
    createSelector(
      MEAL_SOURCES,
      (...sources) =>
        MEAL_SLOTS.flatMap(({ id: slot }) => {
          const meal = findMeal(mealIdOf(day, slot), ...sources);
          return meal ? { slot, title: meal.title } : [];
        }),
      BY_CONTENT,
    ),
  { maxSize: DAYS_KEPT },
);

/** A day's meals as `{ slot, title }`. The result keeps its identity until one of them changes. */
export const selectMealsOfDay = (state, day) => daySelector(day)(state);
