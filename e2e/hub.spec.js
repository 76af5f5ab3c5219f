const { hubRecords } = require('../test/household');
const { storedTasks } = require('../test/routines');
const { NOW, button, expect, openApp, openTab, test } = require('./support/app');
const { centreOf, fingerOn } = require('./support/finger');
const { stopClock, task } = require('./support/routines');

const cover = (page) => button(page, 'Wake the screen');

test('check 9: the hub dims on Today after 30 s, and the touch that restores it does nothing else', async ({
  page,
}) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: '30 s' }).tap();
  await page.getByRole('switch', { name: /^Wall hub mode/ }).tap();
  const { x, y } = await centreOf(page.getByRole('tab', { name: 'Meals' }));
  await page.clock.fastForward(20_000);
  await expect(cover(page)).toHaveCount(0);
  await page.clock.fastForward(10_000);
  await expect(cover(page)).toHaveCSS('background-color', 'rgba(0, 0, 0, 0.7)');

  await page.touchscreen.tap(x, y);
  await expect(cover(page)).toHaveCount(0);
  await expect(page).toHaveURL('/today');
  await page.touchscreen.tap(x, y);
  await expect(page).toHaveURL('/meals');
});

for (const [state, now] of [
  ['dimmed', NOW],
  ['night', '2027-06-15T22:00:00+01:00'],
]) {
  test(`a double tap on the ${state} screen only wakes it`, async ({ page }) => {
    const section = state === 'night' ? 'evening' : 'morning';
    const routineTasks = storedTasks('cleo', ['Wash', 'Dress'], { section });
    await openApp(page, '/routines', { now, stored: { ...hubRecords(), routineTasks } });
    await stopClock(page);
    await page.clock.runFor(1000);
    await expect(cover(page)).toBeVisible();
    const { x, y } = await centreOf(page.getByTestId('routine-task').first());
    for (const waitMs of [250, 500]) {
      await page.touchscreen.tap(x, y);
      await page.clock.runFor(waitMs);
    }
    await task(page, 'Dress').tap();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Dress, Cleo');
  });
}

test('typing counts as input, and a swipe wakes the hub over a sheet', async ({ page }) => {
  await openApp(page, '/today', { stored: hubRecords() });
  await button(page, 'Add event').tap();
  await page.getByLabel('Title').focus();
  for (const letter of 'Gym') {
    await page.clock.fastForward(20_000);
    await expect(cover(page)).toHaveCount(0);
    await page.keyboard.type(letter);
  }
  await page.clock.fastForward(30_000);
  await expect(cover(page)).toBeVisible();
  await (await fingerOn(page)).swipe({ x: 100, y: 400 }, { x: 100, y: 200 });
  await expect(cover(page)).toHaveCount(0);
  await expect(page.getByLabel('Title')).toHaveValue('Gym');
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`check 10: at 21:05 the night clock shows, and drifts within 60 s (${reducedMotion})`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, '/today', { now: '2027-06-15T21:05:00+01:00', stored: hubRecords() });
    const clock = page.getByTestId('night-clock');
    await expect(page.getByTestId('night-screen')).toHaveAccessibleName('21:05, Tuesday 15 June');
    await expect(clock).toHaveCSS('transition-duration', reducedMotion === 'reduce' ? '0s' : '2s');
    const before = await centreOf(clock);

    await page.clock.fastForward(60_000);
    const shift = async () => {
      const after = await centreOf(clock);
      return Math.hypot(after.x - before.x, after.y - before.y);
    };
    await expect.poll(shift).toBeGreaterThan(6);
    expect(await shift()).toBeLessThanOrEqual(8);
  });
}

test('night covers an open form and gives it back, to a tap or a key', async ({ page }) => {
  await openApp(page, '/today', { now: '2027-06-15T20:59:00+01:00', stored: hubRecords() });
  await openTab(page, 'Week');
  await button(page, 'Add event').tap();
  await page.getByLabel('Title').fill('Half typed');
  for (const wake of [() => cover(page).tap(), () => page.keyboard.press('x')]) {
    await page.clock.fastForward(125_000);
    await expect(page.getByTestId('night-screen')).toBeVisible();
    await wake();
    await expect(page.getByTestId('night-screen')).toHaveCount(0);
    await expect(page.getByLabel('Title')).toHaveValue('Half typed');
  }
});
