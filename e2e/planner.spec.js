const { LIFTS_WEEK, SCHOOL_WEEK, recordsOfPlan, weekWithLifts } = require('../test/weekPlans');
const { PHONE, button, expect, openApp, openTab, pageSettled, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { fingerOn } = require('./support/finger');
const { storedRecords } = require('./support/storage');
const { ROW, blocks, rows } = require('./support/week');
const { readableEvents } = require('./support/weekReading');

const SCREENS = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 1920, height: 1080 },
];

const FIXED_WEEKS = [
  ['the school week', SCHOOL_WEEK],
  ['the week of lifts', LIFTS_WEEK],
];

/** SEED gives other weeks. */
const SEEDS = Array.from({ length: 2 }, (_, index) => Number(process.env.SEED ?? 7000) + index);

const openPlan = (page, plan, now = '2027-06-16T12:20:00+01:00') =>
  openApp(page, '/week', { now, stored: recordsOfPlan(plan) });

async function openSecondView(page, plan) {
  await openPlan(page, plan);
  await page.getByRole('button', { name: /^Show as a (planner|list)$/ }).tap();
  await expect(rows(page).first()).toBeAttached();
}

const days = (page) => page.getByRole('group', { name: 'Days' });
const title = (page) => page.getByRole('heading', { level: 1 });

/** The names of the rows whose titles can be read at some point while scrolling through the week. */
async function readThrough(page) {
  const read = new Set();
  const { height, step } = await days(page).evaluate((box) => ({
    height: box.scrollHeight,
    step: box.clientHeight / 2,
  }));
  for (let top = 0; top < height; top += step) {
    await days(page).evaluate((box, to) => (box.scrollTop = to), top);
    for (const label of await page.evaluate(readableEvents, ROW)) read.add(label);
  }
  return [...read].sort();
}

const namesOfRows = async (page) =>
  [...new Set(await rows(page).evaluateAll((all) => all.map((row) => row.ariaLabel)))].sort();

const entriesOf = ({ events, allDay }) =>
  [
    ...events.map((event) => [1, event[4]]),
    ...allDay.map(([first, last, , names]) => [last - first + 1, names]),
  ].reduce((count, [dayCount, names]) => count + dayCount * Math.max(1, new Set(names).size), 0);

for (const [name, plan] of FIXED_WEEKS) {
  test(`the planner shows all of ${name} without scrolling`, async ({ page }) => {
    await openSecondView(page, plan);
    expect(await page.evaluate(readableEvents, ROW)).toHaveLength(entriesOf(plan));
    expect(await days(page).evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
    await expect(page.getByTestId('column-head')).toHaveCount(plan.members.length + 1);
  });
}

for (const [name, plan] of [
  ...FIXED_WEEKS,
  ...SEEDS.map((seed) => [`week ${seed}`, weekWithLifts(seed)]),
]) {
  test(`every title of ${name} can be read in the second view`, async ({ page }) => {
    await openSecondView(page, plan);
    for (const screen of [...SCREENS, PHONE]) {
      await page.setViewportSize(screen);
      await pageSettled(page);
      const names = await namesOfRows(page);
      expect(names.length).toBeGreaterThanOrEqual(plan.events.length - 1);
      expect(await readThrough(page), `${screen.width} pt wide`).toEqual(names);
    }
  });
}

test('in the planner a swipe turns the week, an entry opens, and a cell adds', async ({ page }) => {
  await openSecondView(page, LIFTS_WEEK);
  await expectAccessible(page, 'planner');
  await rows(page, 'Guitar').tap();
  await expect(page.getByLabel('Title')).toHaveValue('Guitar');
  await button(page, 'Close').tap();
  await expect(page.locator('[role=dialog]')).toHaveCount(0);

  const zoe = await page.getByRole('heading', { name: 'Zoe' }).boundingBox();
  const finger = await fingerOn(page);
  await finger.swipe({ x: 900, y: 500 }, { x: 300, y: 510 });
  await expect(title(page)).toHaveText('21 – 27 June');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const friday = page.getByRole('heading', { name: 'Friday 25 June' });
  await expect.poll(async () => (await friday.boundingBox()).x).toBeLessThan(13);
  await page.touchscreen.tap(zoe.x + zoe.width / 2, (await friday.boundingBox()).y + 20);
  await expect(page.getByLabel('Start date')).toHaveValue('2027-06-25');
  await expect(page.getByRole('checkbox', { name: 'Zoe', exact: true })).toBeChecked();
});

test('on a phone the list opens at today', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openSecondView(page, SCHOOL_WEEK);
  await expect(rows(page, 'PTA meeting')).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Wednesday 16 June, today' })).toBeInViewport();

  // Also when it was drawn ahead, behind Today.
  await page.goto('/today');
  await expect(page.getByTestId('week-page').first()).toBeAttached();
  await openTab(page, 'Week');
  await expect(rows(page, 'Drama club')).toBeInViewport();
  await expect(rows(page, 'PTA meeting')).not.toBeInViewport();
});

for (const viewport of [SCREENS[0], SCREENS[1], PHONE]) {
  test(`${viewport.width} pt wide, every control of the toolbar is whole`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openPlan(page, SCHOOL_WEEK, '2027-06-09T09:00Z');
    await button(page, 'Next week').tap();
    const names = ['2 conflicts', 'Back to today', /^Show as a/, 'This week', 'Add event'];
    for (const name of [...names, ...SCHOOL_WEEK.members.map((member) => `Only ${member}`)]) {
      await expect(page.getByLabel(name, { exact: true })).toBeInViewport({ ratio: 0.99 });
    }
    expect(await title(page).evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
    const shown = SCHOOL_WEEK.members.map((name) => (viewport === PHONE ? name[0] : name));
    await expect(page.getByRole('checkbox')).toContainText(shown);
  });
}

test('two taps give an event to the free adult, for good; Undo takes it back', async ({ page }) => {
  await openPlan(page, LIFTS_WEEK);
  const before = await storedRecords(page, 'events');
  const notesOf = (events) => events.map(({ id, notes }) => [id, notes]).sort();
  await button(page, '2 conflicts').tap();
  await expectAccessible(page, 'conflicts with hand-overs');
  await button(page, 'Give to Tom: Cubs').tap();
  await expect(page.getByRole('heading', { name: 'Maya is double-booked' })).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expect(page.getByRole('heading', { name: 'Maya is double-booked' })).toBeVisible();
  expect(notesOf(await storedRecords(page, 'events'))).toEqual(notesOf(before));

  await button(page, 'Give to Tom: Cubs').tap();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await expect(button(page, '1 conflict')).toBeVisible();
  await button(page, 'Show as a planner').tap();
  await expect(rows(page, 'Cubs').first()).toHaveAccessibleName(/Leo with Tom$/);
});

test('Find leads to an event months away, and to a series at its next date', async ({ page }) => {
  const stored = recordsOfPlan(LIFTS_WEEK);
  const piano = stored.events.find((event) => event.title === 'Piano');
  Object.assign(piano, { recurrenceRule: { frequency: 'weekly' }, timeZone: 'Europe/London' });
  stored.events.push({
    id: 'tuning',
    calendarId: 'home',
    title: 'Tuning',
    location: 'Pianö shop',
    startDate: '2027-11-05T10:00:00.000Z',
    endDate: '2027-11-05T11:00:00.000Z',
  });
  await openApp(page, '/week', { stored });
  await page.getByRole('button', { name: /choose a week$/ }).tap();
  await page.getByLabel('Find an event').pressSequentially('PIANO');
  const results = page.getByRole('dialog').getByTestId('event-row');
  await expect(results).toHaveText([/Mon 21 Jun.*Piano/s, /Fri 5 Nov.*Tuning/s]);
  await expectAccessible(page, 'Find');

  await results.last().tap();
  await expect(title(page)).toHaveText('1 – 7 November');
  await expect(page.getByRole('button', { expanded: true })).toHaveAccessibleName(
    'Friday 5 November',
  );
  await expect(blocks(page, 'Tuning')).toBeVisible();
});
