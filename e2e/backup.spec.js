const { storedEvent } = require('../test/household');
const { recipes } = require('../test/invitations');
const { recordsIn } = require('../test/released');
const released = require('../test/released/browser.json');
const { button, expect, openApp, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { download, upload } = require('./support/files');
const { leaveRoomFor, storedRecords } = require('./support/storage');

test('a saved copy brings everything back after the site’s data is cleared', async ({ page }) => {
  const { participants, ...stored } = recordsIn(released);
  await openApp(page, '/settings', { stored });
  const { name, text } = await download(button(page, 'Save a copy'));
  expect(name).toBe('family-copy-2027-06-15.json');

  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('fcc')) localStorage.removeItem(key);
  });
  await page.reload();
  await upload(button(page, 'Restore a copy'), `\ufeff${text}\r\n`);
  await expect(page.getByText(/^3 members, 4 events, 2 shopping items/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore').tap();

  await expect(page.getByRole('button', { name: /^Dentist.*conflict/ })).toBeVisible();
  await expect(page.getByText('Milk')).toBeVisible();
  for (const [type, records] of Object.entries(stored)) {
    expect(await storedRecords(page, type)).toMatchObject(records);
  }
});

test('an event that does not fit is saved once the old ones are copied and cleared', async ({
  page,
}) => {
  const swim = (index) =>
    storedEvent('Swim practice', '2025-06-15T16:00', '2025-06-15T17:00', { id: `${1e4 + index}` });
  const count = Math.floor((1_500_000 - 30) / (JSON.stringify(swim(0)).length + 1));
  const events = Array.from({ length: count }, (_, index) => swim(index));
  await openApp(page, '/today', { stored: { events } });
  await page
    .getByRole('button', { name: /^Add (an )?event/ })
    .first()
    .tap();
  await page.getByLabel('Title').fill('Dentist');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('limit of 1.5 MB');

  await button(page, 'Make room').tap();
  await expect(page.getByText(`removes ${count.toLocaleString('en')} events`)).toBeVisible();
  await expectAccessible(page);
  const { text } = await download(button(page, 'Save a copy and clear'));
  expect(JSON.parse(text).records.events).toHaveLength(count);
  expect(await storedRecords(page, 'events')).toHaveLength(count);
  await button(page, 'Yes, clear').tap();
  await expect(page.getByText('limit of 1.5 MB')).toBeHidden();
  await button(page, 'Save').tap();
  await expect.poll(() => storedRecords(page, 'events')).toMatchObject([{ title: 'Dentist' }]);
});

/** Opens a family of about that size, renames it in its backup, and taps Restore. */
async function restoreOver(page, megabytes) {
  const text = 'x'.repeat(megabytes * 5000);
  const stored = {
    recipes: recipes(100, { steps: text, ingredients: [] }),
    events: Array.from({ length: 100 }, (_, id) =>
      storedEvent(`${id}`, '2025-06-15T16:00', '2025-06-15T17:00', { notes: text }),
    ),
  };
  await openApp(page, '/settings', { stored });
  const backup = await download(button(page, 'Save a copy'));
  await upload(button(page, 'Restore a copy'), backup.text.replace('The Testers', 'The Restored'));
  await button(page, 'Restore').tap();
}

const familyRow = (page, name) => page.getByRole('button', { name: `Family, ${name}` });

test('a restore of 2.4 MB can be undone, also once storage has filled up', async ({ page }) => {
  await restoreOver(page, 2.4);
  await expect(familyRow(page, 'The Restored')).toBeVisible();
  await leaveRoomFor(page, 0);
  await button(page, 'Undo the restore').tap();
  await button(page, 'Go back').tap();
  await expect(familyRow(page, 'The Testers')).toBeVisible();
  await expect.poll(() => storedRecords(page, 'family')).toMatchObject([{ name: 'The Testers' }]);
  expect(await storedRecords(page, 'events')).toHaveLength(100);
});

test('a restore of 2.9 MB has no room for an Undo, and goes on after a copy', async ({ page }) => {
  await restoreOver(page, 2.9);
  await expect(page.getByRole('alert')).toContainText('no room to keep an Undo');
  const { text } = await download(button(page, 'Save a copy and go on'));
  expect(text).toMatch('The Testers');
  await button(page, 'Yes, go on').tap();
  await expect(familyRow(page, 'The Restored')).toBeVisible();
  await expect(button(page, 'Undo the restore')).toHaveCount(0);
  expect(await storedRecords(page, 'events')).toHaveLength(100);
});
