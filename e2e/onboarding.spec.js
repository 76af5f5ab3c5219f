const { button, expect, openApp, openTab, test } = require('./support/app');
const { storedRecords } = require('./support/storage');

test('check 1: onboarding with one member leads to an empty Today', async ({ page }) => {
  await openApp(page, '/', { stored: null });
  await page.getByLabel('Family name').fill('The Parkers');
  await button(page, 'Continue').tap();
  await page.getByLabel('Name').fill('Maya');
  await page.getByRole('radio', { name: 'Teal' }).tap();
  await button(page, 'Continue').tap();
  await expect(page.getByRole('checkbox', { name: 'Family', exact: true })).toBeChecked();
  await button(page, 'Finish').tap();

  await expect(page.getByText('Nothing planned today')).toBeVisible();
  await expect(page).toHaveURL('/today');
  await page.reload();
  await expect(page.getByText('The Parkers')).toBeVisible();
  expect(await storedRecords(page, 'members')).toMatchObject([{ name: 'Maya', color: '#17796B' }]);
});

test('the sample family fills today, and clearing it leads back to the start', async ({ page }) => {
  await openApp(page, '/', { stored: null, now: '2027-06-16T09:00:00+01:00' });
  await button(page, 'Try a sample family').tap();
  await expect(
    page.getByRole('button', { name: /^Maya: Dentist, 10:00 – 11:00, High Street, conflict/ }),
  ).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, 'Clear the sample family').tap();
  await button(page, 'Clear everything').tap();
  await expect(page.getByLabel('Family name')).toBeVisible();
  for (const type of ['events', 'calendars', 'members', 'family']) {
    await expect.poll(() => storedRecords(page, type)).toEqual([]);
  }
});
