const { storedEvent } = require('../test/household');
const { KITCHEN } = require('../test/kitchen');
const { button, expect, openApp, openTab, test } = require('./support/app');
const { storedRecords } = require('./support/storage');

const held = (page, type) => expect.poll(() => storedRecords(page, type));
const box = (page, name) => page.getByRole('checkbox', { name, exact: true });

const PARTY = storedEvent('Party', '2027-06-15T14:00Z', '2027-06-15T15:00Z', {
  calendarId: 'home',
});

async function inCalendars(page, task) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Calendars/ }).tap();
  await task();
  await button(page.getByRole('dialog', { name: 'Calendars' }), 'Close').tap();
}

test('a built-in calendar is renamed, but never like another, and stays shown', async ({
  page,
}) => {
  await openApp(page, '/today', { stored: { events: [PARTY] } });
  await inCalendars(page, async () => {
    await button(page, 'Rename or delete Home').tap();
    const name = page.getByLabel('Name', { exact: true });
    await name.fill('ana’s calendar');
    await name.press('Enter');
    await expect(page.getByRole('alert')).toContainText('“Ana’s calendar” already exists');
    await name.fill('Family');
    await button(page, 'Save').tap();
    await expect(box(page, 'Family')).toBeChecked();

    await page.getByLabel('New calendar').fill('Family');
    await button(page, 'Create').tap();
    await expect(page.getByRole('alert')).toContainText('“Family” already exists');
  });
  await openTab(page, 'Today');
  await expect(page.getByTestId('current-chip')).toContainText('Party');
});

test('a built-in calendar is deleted with its events and links, after a question', async ({
  page,
}) => {
  await openApp(page, '/today', { stored: { ...KITCHEN, events: [PARTY] } });
  await inCalendars(page, async () => {
    await button(page, 'Rename or delete Home').tap();
    await button(page, 'Delete calendar').tap();
    await held(page, 'events').toHaveLength(1);
    await button(page, 'Delete').tap();
    await expect(box(page, 'Ana’s calendar')).toBeVisible();
    await expect(box(page, 'Home')).toHaveCount(0);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
  await held(page, 'events').toEqual([]);
  await held(page, 'family').toMatchObject([{ mealCalendarId: null }]);
});

test('a meal cleared while its calendar is unticked leaves it once it is ticked', async ({
  page,
}) => {
  await openApp(page, '/meals', { stored: KITCHEN });
  await button(page, 'Dinner, Tuesday 15 June: not planned').tap();
  await page.getByLabel('Meal', { exact: true }).fill('Soup');
  await button(page, 'Save').tap();
  await held(page, 'events').toMatchObject([{ title: 'Soup' }]);

  await inCalendars(page, () => box(page, 'Home').tap());
  await openTab(page, 'Meals');
  await button(page, 'Dinner, Tuesday 15 June: Soup').tap();
  await button(page, 'Clear meal').tap();
  await expect(page.getByRole('status')).toContainText('Cleared “Soup”');
  await inCalendars(page, () => box(page, 'Home').tap());
  await held(page, 'events').toEqual([]);
  await expect(page.getByRole('radio', { name: 'Home' })).toBeChecked();
});
