const {
  LIFTS_WEEK,
  SCHOOL_WEEK,
  ordinaryWeek,
  recordsOfPlan,
  weekWithLifts,
} = require('../test/weekPlans');
const { PHONE, button, expect, openApp, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { SPOKEN_TILE, blocks } = require('./support/week');
const { readableEvents } = require('./support/weekReading');

const SCREENS = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 1920, height: 1080 },
];

/** SEED gives other weeks. */
const SEEDS = Array.from({ length: 4 }, (_, index) => Number(process.env.SEED ?? 5000) + index);

async function openPlan(page, plan) {
  await openApp(page, '/week', { now: '2027-06-16T12:20:00+01:00', stored: recordsOfPlan(plan) });
  await expect(blocks(page).first()).toBeVisible();
}

const countReadable = async (page) => (await page.evaluate(readableEvents, SPOKEN_TILE)).length;

for (const [name, plan, share] of [
  ['the school week', SCHOOL_WEEK, 1],
  ['the week of lifts', LIFTS_WEEK, 1],
  ...SEEDS.map((seed) => [`week ${seed} with lifts and a shift`, weekWithLifts(seed), 0.95]),
  ...SEEDS.map((seed) => [`ordinary week ${seed}`, ordinaryWeek(seed), 0.95]),
]) {
  test(`${100 * share}% of the titles of ${name} can be read without a tap`, async ({ page }) => {
    await openPlan(page, plan);
    for (const screen of SCREENS) {
      await page.setViewportSize(screen);
      const sunday = button(page, 'Sunday 20 June');
      const gapAfter = (box) => Math.abs(screen.width - box.x - box.width);
      await expect.poll(() => sunday.boundingBox().then(gapAfter)).toBeLessThan(30);
      await expect
        .poll(() => countReadable(page), `at ${screen.width}×${screen.height}`)
        .toBeGreaterThanOrEqual(share * plan.events.length);
    }
  });
}

test('titles in other alphabets fit their cards, and axe finds nothing', async ({ page }) => {
  const titles = ['ШАХМАТЫ', 'ΜΑΘΗΜΑ ΧΟΡΟΥ', 'שיעור פסנתר', '🎂 Åsa’s party'];
  const added = [2, 6].flatMap((day) =>
    titles.map((title, index) => [
      day,
      `${10 + 2 * index}:00`,
      `${10 + 2 * index}:30`,
      title,
      ['Lily'],
    ]),
  );
  const allDay = [...LIFTS_WEEK.allDay, [0, 0, 'Science museum trip', ['Leo']]];
  const plan = { ...LIFTS_WEEK, allDay, events: [...LIFTS_WEEK.events, ...added] };
  await openPlan(page, plan);
  await expect.poll(() => countReadable(page)).toBe(plan.events.length);
  const banners = await page.evaluate(readableEvents, '[data-testid="all-day-banner"]');
  expect(banners).toContain('Science museum trip, Mon 14 Jun, all day, Leo');
  await expectAccessible(page, 'a week of lifts');
});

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

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  for (const [name, plan] of [
    ['the school week', SCHOOL_WEEK],
    ['the week of lifts', LIFTS_WEEK],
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
});
