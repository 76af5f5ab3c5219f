import { LIMITS } from '../../config/limits';
import { comparable, counted, lengthProblem, lineProblem, tidy } from '../../utils/text';

export const BLANK_INGREDIENT = { name: '', qty: '' };
export const NEW_RECIPE = { name: '', servings: 4, ingredients: [], steps: '', favorite: false };
export const TOO_MANY_INGREDIENTS = `A recipe can have at most ${LIMITS.ingredients} ingredients.`;

const isBlank = ({ name, qty }) => `${name}${qty}`.trim() === '';

/** A recipe as its form holds it: servings as typed, and a line to type an ingredient in. */
export const toRecipeForm = ({ name, servings, ingredients, steps, favorite }) => ({
  name,
  servings: String(servings),
  ingredients: ingredients.length
    ? ingredients.map((one) => ({ name: one.name, qty: one.qty ?? '' }))
    : [BLANK_INGREDIENT],
  steps,
  favorite,
});

export const fromRecipeForm = ({ name, servings, ingredients, steps, favorite }) => ({
  name: tidy(name),
  servings: Number(servings),
  ingredients: ingredients
    .filter((one) => !isBlank(one))
    .map((one) => ({ name: tidy(one.name), qty: tidy(one.qty) })),
  steps: steps.trim(),
  favorite,
});

function servingsProblem(text) {
  const { min, max } = LIMITS.servings;
  const isValid = /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
  return isValid ? undefined : `Servings must be a whole number from ${min} to ${max}.`;
}

const ingredientProblem = (ingredient) =>
  isBlank(ingredient)
    ? undefined
    : (lineProblem('The ingredient', ingredient.name, LIMITS.title) ??
      lengthProblem('The amount', ingredient.qty, LIMITS.title));

/** A message for each faulty field of the form; `ingredients` has one for each faulty line. */
export function findRecipeProblems({ name, servings, ingredients, steps }) {
  const lines = ingredients.map(ingredientProblem);
  return {
    name: lineProblem('The name', name, LIMITS.recipeName),
    servings: servingsProblem(servings),
    ingredients: lines.some(Boolean) ? lines : undefined,
    steps: lengthProblem('The steps', steps, LIMITS.longText),
  };
}

/** Favourites first, then by name. */
export const sortRecipes = (recipes) =>
  recipes
    .map((recipe) => ({ recipe, name: comparable(recipe.name) }))
    .sort((a, b) => b.recipe.favorite - a.recipe.favorite || (a.name < b.name ? -1 : 1))
    .map(({ recipe }) => recipe);

export function searchRecipes(recipes, query) {
  const wanted = comparable(query);
  return wanted ? recipes.filter((recipe) => comparable(recipe.name).includes(wanted)) : recipes;
}

export function findRecipeNamed(recipes, name) {
  const wanted = comparable(name);
  return recipes.find((recipe) => comparable(recipe.name) === wanted);
}

export const describeRecipe = ({ servings, ingredients }) =>
  `${counted(servings, 'serving')} · ${counted(ingredients.length, 'ingredient')}`;
