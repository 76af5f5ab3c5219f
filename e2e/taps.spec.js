const { setTimeout: sleep } = require('node:timers/promises');
const { KITCHEN, recipe, reminder } = require('../test/kitchen');
const { PHONE, button, expect, openApp, test } = require('./support/app');
const { centreOf } = require('./support/finger');

const BETWEEN_TAPS_MS = 150;

/** Taps each control's middle in turn, as a person does: without waiting for the app. */
async function tapQuickly(...controls) {
  const page = controls[0].page();
  await controls[0].tap({ trial: true });
  const points = await Promise.all(controls.map(centreOf));
  await Promise.all(
    points.map(async ({ x, y }, index) => {
      await sleep(index * BETWEEN_TAPS_MS);
      await page.touchscreen.tap(x, y);
    }),
  );
  await page.clock.runFor(1000);
}

const doubleTap = (control) => tapQuickly(control, control);

const checkbox = (page, name) => page.getByRole('checkbox', { name });

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  for (const [name, title] of [
    ['Save', 'Swim'],
    ['Close', ''],
  ]) {
    test(`a double tap on ${name} closes a new event, and does no more`, async ({ page }) => {
      await openApp(page, '/week');
      await button(page, 'Add event').tap();
      await page.getByLabel('Title').fill(title);
      await doubleTap(button(page, name));
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(page.getByRole('heading', { level: 1 })).toContainText('14 – 20');
    });
  }

  test('a double tap on a planned meal opens it, and clears nothing', async ({ page }) => {
    const soup = { id: '2027-06-14:lunch', date: '2027-06-14', slot: 'lunch', text: 'Soup' };
    await openApp(page, '/meals', { now: '2027-06-14T09:00Z', stored: { mealPlan: [soup] } });
    await doubleTap(page.getByRole('button', { name: /^Lunch, Monday/ }));
    await expect(button(page, 'Clear meal')).toBeVisible();
    await button(page, 'Close').tap();
    await expect(page.getByRole('button', { name: /^Lunch, Monday.*Soup/ })).toBeVisible();
  });

  test('a double tap on Delete item deletes that item, and ticks no other', async ({ page }) => {
    const reminders = ['Apples', 'Bananas', 'Carrots'].map((title) => reminder(title));
    await openApp(page, '/shopping', { stored: { ...KITCHEN, reminders } });
    await button(page, 'Edit Apples').tap();
    await doubleTap(button(page, 'Delete item'));
    await expect(page.getByRole('checkbox', { checked: false })).toHaveText([/Bananas/, /Carrots/]);
  });

  test('a double tap on Create makes one list, which stays ticked', async ({ page }) => {
    await openApp(page, '/shopping', { stored: KITCHEN });
    await button(page, 'Lists').tap();
    await page.getByRole('dialog').getByRole('textbox').fill('Hardware');
    await doubleTap(button(page, 'Create'));
    await expect(checkbox(page, /^Hardware/)).toBeChecked();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

test('a double tap adds a recipe’s ingredients once, and says so', async ({ page }) => {
  await openApp(page, '/meals', { stored: { ...KITCHEN, recipes: [recipe('Toast', ['Bread'])] } });
  await button(page, 'Recipes').tap();
  await page.getByRole('button', { name: /^Toast/ }).tap();
  await doubleTap(button(page, 'Add ingredients to shopping'));
  await expect(page.getByRole('status')).toHaveText('Added 1 item to Groceries.');
  await button(page, 'Dismiss').tap();
  await expect(page.getByRole('status')).toBeEmpty();
});

test('quick taps on a paging arrow all count', async ({ page }) => {
  await openApp(page, '/week');
  const arrow = button(page, 'Next week');
  await tapQuickly(arrow, arrow, arrow);
  await expect(page.getByRole('heading', { level: 1 })).toContainText('5 – 11 Jul');
});

test('quick taps on different controls all count, and so does a slow second tap', async ({
  page,
}) => {
  const reminders = ['Apples', 'Bananas'].map((title) => reminder(title));
  await openApp(page, '/shopping', { stored: { ...KITCHEN, reminders } });
  await tapQuickly(checkbox(page, 'Apples'), checkbox(page, 'Bananas'));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await tapQuickly(checkbox(page, 'Bananas'));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Apples/]);
});
