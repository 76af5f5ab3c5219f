const { recipes } = require('../test/invitations');
const { KITCHEN, reminder } = require('../test/kitchen');
const { button, expect, openApp, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { download, upload } = require('./support/files');
const { leaveRoomFor, storedRecords } = require('./support/storage');

const cover = (tab) => tab.getByText('Open in another tab');

test('a new tab takes over, and the old one gets all of its changes with Use here', async ({
  page,
  context,
}) => {
  await openApp(page, '/shopping', {
    stored: { ...KITCHEN, reminders: ['Milk', 'Tea'].map((title) => reminder(title)) },
  });
  await button(page, 'Star Milk').tap();
  await page.getByRole('textbox').first().fill('Half typed');

  const other = await context.newPage();
  await other.goto('/shopping');
  await button(other, 'Star Tea').tap();
  await expect(cover(page)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Use here').tap();
  await expect(cover(other)).toBeVisible();
  await expect(page.getByRole('textbox').first()).toHaveValue('Half typed');
  await expect(button(page, 'Star Tea')).toHaveCount(0);
  expect(await storedRecords(page, 'favorites')).toMatchObject([
    { label: 'Milk' },
    { label: 'Tea' },
  ]);

  await page.close();
  await button(other, 'Use here').tap();
  await expect(other.getByRole('checkbox')).toHaveCount(2);
});

test('a tab that takes over during a large restore finds all of it, with its Undo', async ({
  page,
  context,
}) => {
  await openApp(page, '/settings');
  const { text } = await download(button(page, 'Save a copy'));
  const backup = JSON.parse(text);
  backup.records.family[0].name = 'The Restored';
  backup.records.recipes = recipes(1500);
  const other = await context.newPage();
  await other.goto('/settings');
  await upload(button(other, 'Restore a copy'), JSON.stringify(backup));
  await expect(button(other, 'Restore')).toBeVisible();

  await button(page, 'Use here').evaluate((useHere) => {
    window.cue = new BroadcastChannel('cue');
    window.cue.onmessage = () => useHere.click();
  });
  await button(other, 'Restore').evaluate((restore) => {
    new BroadcastChannel('cue').postMessage('restoring');
    restore.click();
  });
  await expect(button(page, 'Undo the restore')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Family, The Restored/ })).toBeVisible();
  expect(await storedRecords(page, 'recipes')).toHaveLength(1500);
});

test('a sample family that does not fit leaves nothing behind', async ({ page }) => {
  await openApp(page, '/', { stored: null });
  await leaveRoomFor(page, 13_000);
  await button(page, 'Try a sample family').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'The browser’s storage is full. Nothing was changed.',
  );
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['padding']);
});

test('the browser is asked to keep a family’s storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasAsked = true);
  });
  await openApp(page, '/today');
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});
