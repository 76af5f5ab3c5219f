const { hubRecords, storedEvent } = require('../test/household');
const { button, expect, openApp, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');

test('axe finds nothing on onboarding, a crowded day, the night screen or recovery', async ({
  page,
}) => {
  await openApp(page, '/', { stored: null });
  for (const label of ['Family name', 'Name']) {
    await page.getByLabel(label).fill('Parker');
    await expectAccessible(page, label);
    await button(page, 'Continue').tap();
  }
  await expect(button(page, 'Finish')).toBeVisible();
  await expectAccessible(page, 'calendars');

  const events = [...'ABCDEFGHIJKL'].map((title) =>
    storedEvent(title, '2027-06-17T09:00Z', '2027-06-17T10:00Z'),
  );
  await openApp(page, '/week', {
    now: '2027-06-15T20:59:00+01:00',
    stored: { ...hubRecords(), events },
  });
  await page.getByRole('button', { name: /^\+\d+ more/ }).tap();
  await expectAccessible(page, 'crowded day');
  await page.clock.fastForward(180_000);
  await expect(page.getByTestId('night-screen')).toBeVisible();
  await expectAccessible(page, 'night');

  await page.evaluate(() => localStorage.setItem('fcc/family', '{'));
  await page.reload();
  await expect(button(page, 'Carry on')).toBeVisible();
  await expectAccessible(page, 'recovery');
});

test('an event is added, opened and left by keyboard alone', async ({ page }) => {
  const focused = page.locator(':focus');
  async function tabTo(name) {
    for (let presses = 0; presses < 60; presses++) {
      await page.keyboard.press('Tab');
      await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
      if ((await page.evaluate(() => document.activeElement.ariaLabel))?.startsWith(name)) return;
    }
    throw new Error(`The Tab key never reached "${name}"`);
  }

  await openApp(page, '/today', {
    stored: { events: [storedEvent('Next', '2027-06-22T09:00Z', '2027-06-22T10:00Z')] },
  });
  for (const [name, key] of [
    ['Week', 'Enter'],
    ['Add event', 'Enter'],
    ['Cleo', 'Space'],
    ['Title', 'G'],
  ]) {
    await tabTo(name);
    await page.keyboard.press(key);
  }
  await page.keyboard.press('Enter');
  await expect(focused).toHaveAccessibleName('Add event');

  await tabTo('Today');
  await tabTo('G, ');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Title')).toHaveValue('G');
  await page.keyboard.press('Escape');
  await expect(focused).toHaveAccessibleName('G, Tue 15 Jun, 10:00 – 11:00, Cleo');
});

test('the now-line stops pulsing as soon as motion is reduced', async ({ page }) => {
  const running = () => page.evaluate(() => document.getAnimations().length);
  await openApp(page, '/week');
  await expect.poll(running).toBe(1);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(running).toBe(0);
});
