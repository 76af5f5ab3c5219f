// The lists and recipes that the shopping and meal tests and benchmarks start from.
const { CALENDARS, FAMILY, calendar } = require('./household');

const list = (id, title, fields) => calendar(id, title, { entityType: 'reminder', ...fields });

const reminder = (title, fields) => ({
  id: title,
  calendarId: 'groceries',
  title,
  completed: false,
  ...fields,
});

const recipe = (name, ingredients, fields) => ({
  id: name,
  name,
  ingredients: ingredients.map((ingredient) => ({ name: ingredient, qty: '' })),
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

/** Stored records by type: a linked list, a recipe, and "Home" as the meal calendar. */
const KITCHEN = {
  calendars: [...CALENDARS, list('groceries', 'Groceries')],
  family: [{ ...FAMILY.family[0], mealCalendarId: 'home' }],
  settings: [{ ...FAMILY.settings[0], linkedListIds: ['groceries'] }],
  recipes: [recipe('Pancakes', ['Flour', 'Eggs', 'milk'])],
};

module.exports = { KITCHEN, list, recipe, reminder };
