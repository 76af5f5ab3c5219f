import { screen } from '@testing-library/react-native';
import { openApp, openWeek, press, type } from '../../test/app';
import { device } from '../../test/device';
import { disk } from '../../test/disk';
import { KITCHEN, recipe } from '../../test/kitchen';

const { family, recipes } = KITCHEN;

async function openMeals({ stored, ...options } = {}) {
  await openApp({ stored: { family, recipes, ...stored }, ...options });
  await press('Meals', 'tab');
}

test('check 4: Tuesday’s dinner shows once in the Week and is in the device calendar', async () => {
  await openMeals({ now: '2027-06-17T09:00' });
  await press(/^Dinner, Tuesday/);
  await press('Pancakes', 'checkbox');
  await press('Save');
  expect(device.events).toMatchObject([
    { title: 'Pancakes', calendarId: 'home', startDate: '2027-06-15T17:30:00.000Z' },
  ]);
  await openWeek();
  expect(screen.getByTestId('meal-slot')).toHaveAccessibleName(
    'Pancakes, dinner, Tue 15 Jun, 18:30',
  );
  expect(screen.queryByTestId('event-block')).toBeNull();
});

test('if the calendar refuses, the plan is kept and the user is told', async () => {
  device.refuses = (name) => name === 'createEvent';
  await openMeals();
  await press(/^Lunch, Friday/);
  type('Meal', 'Soup');
  await press('Save');
  expect(screen.getAllByText(/^The plan is saved, but.*refused/)).toHaveLength(2);
  expect(disk.records('mealPlan')).toMatchObject([{ id: '2027-06-18:lunch', text: 'Soup' }]);
  device.refuses = () => false;
  await press('Try again');
  expect(device.events).toMatchObject([{ title: 'Soup' }]);
  expect(screen.queryByText('Try again')).toBeNull();
});

describe('with a recipe planned for tonight', () => {
  const TONIGHT = 'Dinner, Tuesday 15 June: Soup';

  beforeEach(async () => {
    await openMeals({ stored: { recipes: [recipe('Soup', ['Leeks'], { steps: 'Simmer.' })] } });
    await press(/^Dinner, Tuesday/);
    await press('Soup', 'checkbox');
    await press('Save');
  });

  test('Today’s card opens this week, and the slot leads to the steps', async () => {
    await press('Next week');
    await press('Today', 'tab');
    await press('Meals: dinner, Soup');
    await press(TONIGHT);
    await press('Show recipe');
    expect(screen.getByText('Simmer.')).toBeOnTheScreen();
  });

  test('the slot’s field follows a rename of its recipe', async () => {
    await press(TONIGHT);
    await press('Show recipe');
    await press('Edit');
    type('Name', 'Leek soup');
    await press('Save');
    await press('Close');
    expect(screen.getByLabelText('Meal')).toHaveDisplayValue('Leek soup');
    await press('Save');
    expect(disk.records('mealPlan')).toMatchObject([{ text: 'Leek soup', recipeId: 'Soup' }]);
  });

  test('Undo brings a cleared meal back, with its recipe and its event', async () => {
    await press(TONIGHT);
    await press('Clear meal');
    expect(device.events).toEqual([]);
    await press('Undo');
    expect(screen.getByRole('button', { name: TONIGHT })).toBeOnTheScreen();
    expect(disk.records('mealPlan')).toMatchObject([{ recipeId: 'Soup' }]);
    expect(device.events).toMatchObject([{ title: 'Soup' }]);
  });

  test('Undo is not offered over a meal that was planned since', async () => {
    await press(TONIGHT);
    await press('Clear meal');
    await press(/^Dinner, Tuesday/);
    type('Meal', 'Pie');
    await press('Save');
    expect(screen.queryByText('Undo')).toBeNull();
    expect(disk.records('mealPlan')).toMatchObject([{ text: 'Pie' }]);
  });
});

test('a recipe’s name typed into a slot leads to the recipe, and can be typed on', async () => {
  await openMeals();
  await press(/^Lunch, Friday/);
  type('Meal', 'pancakes ');
  expect(screen.getByLabelText('Meal').props.value).toBe('pancakes ');
  type('Meal', 'pancakes and jam');
  expect(screen.getByRole('button', { name: 'Show recipe' })).toBeDisabled();
  type('Meal', 'pancakes');
  await press('Save');
  expect(disk.records('mealPlan')).toMatchObject([{ text: 'Pancakes', recipeId: 'Pancakes' }]);
});

test('a second recipe of the same name is saved only after a warning', async () => {
  await openMeals();
  await press('Recipes');
  await press('New recipe');
  type('Name', ' pancakes');
  await press('Save');
  expect(screen.getByText('You already have a recipe called “Pancakes”')).toBeOnTheScreen();
  await press('Keep editing');
  expect(disk.records('recipes')).toHaveLength(1);
  await press('Save');
  await press('Save anyway');
  expect(disk.records('recipes')).toHaveLength(2);
});

test('the meal week across a clock change has each day once', async () => {
  setTimeZone('America/New_York');
  await openMeals({ now: '2027-11-07T09:00', stored: { settings: [{ weekStartsOn: 0 }] } });
  const days = screen.getAllByRole('button', { name: /^Dinner, / });
  expect(days).toHaveLength(7);
  days.forEach((day, index) => expect(day).toHaveAccessibleName(new RegExp(` ${7 + index} Nov`)));
});

test('each of a recipe’s limits is named at its field', async () => {
  await openMeals({ stored: { recipes: [recipe('Stew', Array(50).fill('Bean'))] } });
  await press('Recipes');
  await press(/^Stew/);
  await press('Edit');
  await press('Add ingredient');
  type('Name', 'x'.repeat(61));
  type('Servings', '21');
  type('Ingredient 2', '');
  type('Amount 2', '1 kg');
  type('Steps', 'x'.repeat(20_001));
  await press('Save');
  for (const message of [
    'The name can have at most 60 characters.',
    'Servings must be a whole number from 1 to 20.',
    'A recipe can have at most 50 ingredients.',
    'The ingredient cannot be empty.',
    'The steps can have at most 20,000 characters.',
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(disk.records('recipes')).toMatchObject([{ name: 'Stew' }]);
});
