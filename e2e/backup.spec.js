const { storedEvent } = require('../test/household');
const { recordsIn } = require('../test/released');
const released = require('../test/released/browser.json');
const { button, expect, openApp, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { download, upload } = require('./support/files');
const { storedRecords } = require('./support/storage');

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

  await expect(page.getByRole('button', { name: /Dentist.*conflict/ })).toBeVisible();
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
  await button(page, 'Save').tap();
  await expect.poll(() => storedRecords(page, 'events')).toMatchObject([{ title: 'Dentist' }]);
});
