const { FAMILY } = require('../test/household');
const { KITCHEN, reminder } = require('../test/kitchen');
const { button, expect, openApp, test } = require('./support/app');
const { fillStorage, leaveRoomFor, storedRecords } = require('./support/storage');

test('two tabs that save in the same instant keep both changes', async ({ page, context }) => {
  const rounds = [1, 2, 3, 4];
  const reminders = rounds.flatMap((round) => [
    reminder(`Milk ${round}`),
    reminder(`Tea ${round}`),
  ]);
  await fillStorage(page, { ...FAMILY, ...KITCHEN, reminders });
  const tabs = { Milk: page, Tea: await context.newPage() };
  for (const tab of Object.values(tabs)) await tab.goto('/shopping');

  for (const round of rounds) {
    const stars = Object.entries(tabs).map(([title, tab]) => button(tab, `Star ${title} ${round}`));
    for (const star of stars) await expect(star).toBeVisible();
    const instant = Date.now() + 600;
    const clickAt = (element, time) => {
      while (Date.now() < time);
      element.click();
    };
    await Promise.all(stars.map((star) => star.evaluate(clickAt, instant)));
    for (const tab of Object.values(tabs)) {
      await expect.poll(() => storedRecords(tab, 'favorites')).toHaveLength(2 * round);
    }
  }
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
