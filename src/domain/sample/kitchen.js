// The sample family's lists, recipes and meals.
import { MEAL_SLOTS } from '../../config/meals';
import { daysFrom } from '../../utils/days';
import { mealIdOf } from '../meals/plan';
import { toFavorite } from '../shopping/items';
import { SAMPLE_FAMILY } from './family';

const itemsOf = (titlesByCategory) =>
  Object.entries(titlesByCategory).flatMap(([category, titles]) =>
    titles.map((title) => ({ title, category })),
  );

export const SAMPLE_LISTS = {
  Groceries: itemsOf({
    produce: ['Apples', 'Bananas', 'Spinach'],
    dairy: ['Milk', 'Yoghurt'],
    bakery: ['Bread'],
    frozen: ['Peas'],
    household: ['Dish soap'],
  }),
  Hardware: itemsOf({ household: ['Light bulbs'], other: ['Picture hooks'] }),
};

export const SAMPLE_FAVORITES = itemsOf({ dairy: ['Milk', 'Eggs'], drinks: ['Coffee'] }).map(
  (item) => ({ id: `sample-${item.title}`, familyId: SAMPLE_FAMILY.id, ...toFavorite(item) }),
);

const recipe = (name, amounts, steps, favorite = false) => ({
  id: `sample-${name.toLowerCase().replace(/ /g, '-')}`,
  familyId: SAMPLE_FAMILY.id,
  name,
  servings: 4,
  ingredients: Object.entries(amounts).map(([ingredient, qty]) => ({ name: ingredient, qty })),
  steps: steps.join('\n'),
  favorite,
});

export const SAMPLE_RECIPES = [
  recipe(
    'Pancakes',
    { Flour: '200 g', Eggs: '2', Milk: '400 ml' },
    ['Whisk everything until smooth.', 'Fry a ladleful for a minute on each side.'],
    true,
  ),
  recipe('Spaghetti bolognese', { Spaghetti: '400 g', 'Minced beef': '500 g', Passata: '1 jar' }, [
    'Brown the beef, add the passata and simmer for 30 minutes.',
    'Boil the spaghetti and toss it in the sauce.',
  ]),
  recipe(
    'Chickpea curry',
    { Chickpeas: '2 tins', 'Curry paste': '3 tbsp', Spinach: '', Rice: '' },
    [
      'Fry the paste, add the chickpeas with their water and simmer for 15 minutes.',
      'Stir in the spinach and serve with rice.',
    ],
  ),
];

const USUAL_MEALS = [
  ['Porridge', 'Tomato soup', 'Spaghetti bolognese'],
  ['Toast and eggs', 'Wraps', 'Fish tacos'],
  ['Porridge', 'Leftovers', 'Chickpea curry'],
  ['Granola', null, 'Roast chicken'],
  [null, 'Sandwiches', 'Pizza night'],
  ['Pancakes', null, 'Stir-fry'],
  ['Pancakes', 'Lunch at Grandma’s', 'Baked potatoes'],
];

/** The plan's records for the week from `weekStart`. */
export const sampleMeals = (weekStart) =>
  daysFrom(weekStart, 7).flatMap((date, day) =>
    MEAL_SLOTS.map(({ id: slot }, index) => ({ slot, text: USUAL_MEALS[day][index] }))
      .filter(({ text }) => text)
      .map(({ slot, text }) => ({
        id: mealIdOf(date, slot),
        familyId: SAMPLE_FAMILY.id,
        date,
        slot,
        text,
        recipeId: SAMPLE_RECIPES.find(({ name }) => name === text)?.id ?? null,
      })),
  );
