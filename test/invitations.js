// Another family than the test family, as it arrives in an invitation.
const updatedAt = '2027-03-01T00:00:00.000Z';
const familyId = 'rivers';

const recipe = (index, fields) => ({
  id: `recipe-${index}`,
  name: `Crème brûlée ${index} 🍮`,
  servings: 4,
  ingredients: Array.from({ length: 8 }, (_, at) => ({ name: `Ingredient ${at}`, qty: '200 g' })),
  steps: 'Whisk, bake and leave to cool.\n'.repeat(8),
  favorite: false,
  updatedAt,
  ...fields,
});

const recipes = (count, fields) => Array.from({ length: count }, (_, at) => recipe(at, fields));

/** The plan's record for dinner on that day of June 2027. */
const dinner = (day, text, fields) => ({
  id: `2027-06-${day}:dinner`,
  date: `2027-06-${day}`,
  slot: 'dinner',
  text,
  updatedAt,
  ...fields,
});

/** Meals of the year 2020 that fill their storage key to its last byte. */
function fullMealPlan() {
  const meals = Array.from({ length: 20 }, (_, index) => {
    const date = `2020-01-${10 + index}`;
    const fields = { id: `${date}:dinner`, date, recipeId: null, calendarEventId: null };
    return dinner(10, 'x'.repeat(74_000), fields);
  });
  meals[0].text += 'x'.repeat(1_500_000 - JSON.stringify({ v: 1, records: meals }).length);
  return meals;
}

const RIVERS = {
  family: [{ id: familyId, name: 'The Rivers', shareStatus: 'shared', updatedAt }],
  members: [
    { id: 'r-ana', familyId, name: 'ANA', color: '#C2452D', sortIndex: 1024, updatedAt },
    { id: 'r-kit', familyId, name: 'Kit', color: '#17796B', sortIndex: 2048, updatedAt },
  ],
  recipes: recipes(1),
  participants: [{ id: 'r-phone', name: 'Kit’s phone', since: updatedAt, updatedAt }],
};

/** The text of a version 1 invitation. `records` adds or replaces types, `fields` the envelope's. */
const invitationText = (records, fields) =>
  JSON.stringify({
    format: 'family-command-center-invitation',
    v: 1,
    id: 'r-phone-invitation',
    records: { ...RIVERS, ...records },
    ...fields,
  });

module.exports = { RIVERS, dinner, fullMealPlan, invitationText, recipe, recipes };
