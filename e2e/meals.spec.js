const { KITCHEN, list, reminder } = require('../test/kitchen');
const { PHONE, button, expect, openApp, openTab, pageSettled, test } = require('./support/app');
const { storedRecords } = require('./support/storage');

const held = (page, type) => expect.poll(() => storedRecords(page, type));

test('check 4: Tuesday’s dinner is in the Week at 18:30 and in the calendar', async ({ page }) => {
  await openApp(page, '/settings', { stored: { recipes: KITCHEN.recipes } });
  await page.getByRole('radio', { name: 'Home' }).tap();
  await openTab(page, 'Meals');
  await button(page, 'Dinner, Tuesday 15 June: not planned').tap();
  await page.getByRole('checkbox', { name: 'Pancakes' }).tap();
  await button(page, 'Save').tap();
  await held(page, 'events').toMatchObject([
    { title: 'Pancakes', calendarId: 'home', startDate: '2027-06-15T17:30:00.000Z' },
  ]);

  await openTab(page, 'Week');
  const slot = page.getByTestId('meal-slot');
  await expect(slot).toHaveAccessibleName('Pancakes, dinner, Tue 15 Jun, 18:30');
  await expect(page.getByTestId('event-block')).toHaveCount(0);

  await openTab(page, 'Today');
  await button(page, 'Meals: dinner, Pancakes').tap();
  await button(page, 'Dinner, Tuesday 15 June: Pancakes').tap();
  await button(page, 'Clear meal').tap();
  await held(page, 'events').toEqual([]);
});

test('check 5: of three ingredients, the two that are not open are added', async ({ page }) => {
  const stored = {
    calendars: [...KITCHEN.calendars, list('market', 'Market')],
    settings: [{ linkedListIds: ['market', 'groceries'] }],
    reminders: [reminder('Milk')],
  };
  await openApp(page, '/meals', { stored });
  await button(page, 'Recipes').tap();
  await button(page, 'New recipe').tap();
  await page.getByLabel('Name').fill('Pancakes');
  await page.getByLabel('Ingredient 1', { exact: true }).tap();
  await page.keyboard.type('Flour');
  await page.getByLabel('Amount 1').fill('200 g');
  for (const name of ['milk', 'Eggs']) {
    await button(page, 'Add ingredient').tap();
    await page.keyboard.type(name);
  }
  await button(page, 'Save').tap();

  await button(page, 'Pancakes, 4 servings · 3 ingredients').tap();
  await button(page, 'Add ingredients to shopping').tap();
  await button(page, 'Groceries').tap();
  await expect(page.getByRole('status')).toHaveText(
    'Added 2 items to Groceries. Skipped milk: already on the list.',
  );
  await held(page, 'reminders').toMatchObject([
    { title: 'Milk' },
    { title: 'Flour', notes: '[pantry] 200 g', calendarId: 'groceries' },
    { title: 'Eggs' },
  ]);

  await button(page, 'Delete recipe').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByText('No recipes yet')).toBeVisible();
});

test('on a phone, Meals opens with today in view', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openApp(page, '/meals', { now: '2027-06-20T09:00:00+01:00' });
  const tonight = button(page, 'Dinner, Sunday 20 June: not planned');
  await expect(tonight).toBeInViewport({ ratio: 1 });

  await button(page, 'Next week').tap();
  await openTab(page, 'Today');
  await button(page, 'Meals: No meals planned').tap();
  await expect(tonight).toBeInViewport({ ratio: 1 });
});

test('on a phone, Meals keeps its place while another tab shows', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openApp(page, '/meals', { now: '2027-06-14T09:00:00+01:00' });
  const sunday = button(page, 'Dinner, Sunday 20 June: not planned');
  await pageSettled(page);
  await expect(sunday).not.toBeInViewport({ ratio: 1 });
  await sunday.scrollIntoViewIfNeeded();
  await openTab(page, 'Shopping');
  await openTab(page, 'Meals');
  await expect(sunday).toBeInViewport({ ratio: 1 });
});
