const { SCHOOL_WEEK, ordinaryWeek, recordsOfPlan } = require('../test/weekPlans');
const { PHONE, button, expect, openApp, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { ROW, SPOKEN_TILE, blocks, rows } = require('./support/week');
const { readableEvents } = require('./support/weekReading');

const SCREENS = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 1920, height: 1080 },
];

/** SEED gives other weeks. */
const SEEDS = Array.from({ length: 8 }, (_, index) => Number(process.env.SEED ?? 5000) + index);

async function openPlan(page, plan) {
  await openApp(page, '/week', { now: '2027-06-16T12:20:00+01:00', stored: recordsOfPlan(plan) });
  await expect(blocks(page).first()).toBeVisible();
}

const countReadable = async (page) => (await page.evaluate(readableEvents, SPOKEN_TILE)).length;

for (const [name, plan, share] of [
  ['the school week', SCHOOL_WEEK, 1],
  ...SEEDS.map((seed) => [`ordinary week ${seed}`, ordinaryWeek(seed), 0.95]),
]) {
  test(`${100 * share}% of the titles of ${name} can be read without a tap`, async ({ page }) => {
    await openPlan(page, plan);
    for (const screen of SCREENS) {
      await page.setViewportSize(screen);
      await page.reload();
      await expect(blocks(page).first()).toBeVisible();
      await expect
        .poll(() => countReadable(page), `at ${screen.width}×${screen.height}`)
        .toBeGreaterThanOrEqual(share * plan.events.length);
    }
  });
}

test('the keyboard reaches each event of the week once', async ({ page }) => {
  await openPlan(page, SCHOOL_WEEK);
  await button(page, 'Saturday 19 June').tap();
  await expect(blocks(page, 'Football match')).toHaveCount(2);
  await page.getByRole('group', { name: 'Hours' }).focus();
  const reached = [];
  while (reached.at(-1) !== 'Today') {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel.split(',')[0]));
  }
  const titles = SCHOOL_WEEK.events.map((event) => event[3]);
  expect(reached.sort()).toEqual([...titles, ...SCHOOL_WEEK.dinners, 'Today'].sort());
});

for (const viewport of [SCREENS[0], SCREENS[1], PHONE]) {
  test(`${viewport.width} pt wide, every control of the toolbar is whole`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, '/week', { now: '2027-06-09T09:00Z', stored: recordsOfPlan(SCHOOL_WEEK) });
    await button(page, 'Next week').tap();
    const names = ['2 conflicts', 'Back to today', 'Show as a list', 'This week', 'Add event'];
    for (const name of [...names, ...SCHOOL_WEEK.members.map((member) => `Only ${member}`)]) {
      await expect(page.getByLabel(name, { exact: true })).toBeInViewport({ ratio: 0.99 });
    }
    await expect(page.getByRole('checkbox')).toHaveText(SCHOOL_WEEK.members);
  });
}

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  for (const [name, plan] of [
    ['the school week', SCHOOL_WEEK],
    ['an ordinary week', ordinaryWeek(SEEDS[0])],
  ]) {
    test(`all of each wide day of ${name} can be read`, async ({ page }) => {
      await openPlan(page, plan);
      await expectAccessible(page, 'slim days');
      for (let day = 0; day < 7; day++) {
        await page.getByRole('button', { name: `day ${14 + day} June` }).tap();
        const events = plan.events.filter((event) => event[0] === day);
        await expect.poll(() => countReadable(page)).toBe(events.length);
      }
    });
  }

  test('the list opens at today, and all of it can be read', async ({ page }) => {
    await openPlan(page, SCHOOL_WEEK);
    await button(page, 'Show as a list').tap();
    const list = page.getByRole('group', { name: 'Days' });
    await expect(list.getByText('Wednesday 16 · Today')).toBeInViewport();
    await expect(rows(page, 'PTA meeting')).not.toBeInViewport();

    const read = new Set();
    let turns = 0;
    async function readOn() {
      await list.evaluate((box, top) => (box.scrollTop = top % box.scrollHeight), 400 * turns++);
      for (const label of await page.evaluate(readableEvents, ROW)) read.add(label);
      return read.size;
    }
    await expect
      .poll(readOn, { intervals: [100] })
      .toBe(SCHOOL_WEEK.events.length + SCHOOL_WEEK.allDay.length);
  });
});
