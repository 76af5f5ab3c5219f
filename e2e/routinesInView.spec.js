const { childrenWith, numberedTitles, storedTasks } = require('../test/routines');
const { PHONE, button, expect, openApp, openTab, test } = require('./support/app');
const { expectAccessible } = require('./support/axe');
const { fingerOn } = require('./support/finger');
const { openBoard, scrollOf, task, topOf } = require('./support/routines');

const PORTRAIT = { width: 820, height: 1180 };
const FIVE = ['Cleo', 'Dev', 'Eli', 'Fern', 'Gus'];

const openChildren = (page, count) =>
  openApp(page, '/routines', { stored: childrenWith(count, numberedTitles(14)) });

const scrollToEnd = (page) =>
  page.getByTestId('routine-board').evaluate((view) => (view.scrollTop = view.scrollHeight));

async function expectInView(page, names) {
  for (const name of names) {
    await expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
  }
}

test('five children and Shared are side by side, and their names stay while tasks scroll', async ({
  page,
}) => {
  await openChildren(page, 5);
  await scrollToEnd(page);
  await task(page, 'Task 14, Gus').tap();
  await expectInView(page, [...FIVE, 'Shared']);
  await expect(page.getByText('1 of 14')).toBeInViewport({ ratio: 1 });
  await expect(task(page, 'Task 1, Gus')).not.toBeInViewport();
});

test('in portrait, three children and Shared are side by side', async ({ page }) => {
  await page.setViewportSize(PORTRAIT);
  await openChildren(page, 3);
  await expectInView(page, ['Cleo', 'Dev', 'Eli', 'Shared']);
  await expect(page.getByRole('button', { name: /^Go to/ })).toHaveCount(0);
});

for (const size of [PORTRAIT, PHONE]) {
  test(`at ${size.width} pt, a pinned row names five children and jumps to each`, async ({
    page,
  }) => {
    await page.setViewportSize(size);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openChildren(page, 5);
    // Different rows, since two quick taps on one spot are a double tap.
    for (const [name, title] of Object.entries({ Gus: 'Task 1', Dev: 'Task 2' })) {
      await button(page, `Go to ${name}, 0 of 14`).tap();
      await expect(task(page, `Task 1, ${name}`)).toBeInViewport({ ratio: 1 });
      await task(page, `${title}, ${name}`).tap();
      await expect(button(page, `Go to ${name}, 1 of 14`)).toBeInViewport({ ratio: 1 });
    }
    await expect(button(page, 'Go to Shared, Nothing today')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page, 'five children');
    await button(page, 'Edit').tap();
    await expectAccessible(page, 'five children in Edit');
  });
}

test('a new day starts at the top, and so does another section', async ({ page }) => {
  const evening = storedTasks('dev', numberedTitles(12), { section: 'evening' });
  await openBoard(
    page,
    [...storedTasks('cleo', numberedTitles(12)), ...evening],
    '2027-06-15T19:00:00+01:00',
  );
  await scrollToEnd(page);
  expect(await scrollOf(page)).toBeGreaterThan(200);
  await page.clock.fastForward('12:00:00');
  await expect(task(page, 'Task 1, Cleo')).toBeInViewport({ ratio: 1 });

  await scrollToEnd(page);
  await page.getByRole('radio', { name: 'Evening' }).tap();
  await expect(task(page, 'Task 1, Dev')).toBeInViewport({ ratio: 1 });
  expect(await scrollOf(page)).toBe(0);
});

test('the message about a deletion leaves "Add task" within reach', async ({ page }) => {
  await openBoard(page, storedTasks('dev', numberedTitles(7)));
  for (const name of ['Edit', 'Edit Task 1, Dev', 'Delete task', 'Done'])
    await button(page, name).tap();
  await expect(button(page, 'Undo')).toBeVisible();
  const finger = await fingerOn(page);
  await finger.swipe({ x: 590, y: 500 }, { x: 590, y: 300 });
  await expect(button(page, 'Add task for Dev')).toBeInViewport({ ratio: 1 });
  await button(page, 'Add task for Dev').tap({ timeout: 3000 });
  await expect(page.getByRole('dialog', { name: 'New task' })).toBeVisible();
});

test('a new task is scrolled into view, and neither a message nor another tab moves the board', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openBoard(page, storedTasks('cleo', numberedTitles(12)));
  await button(page, 'Add task for Dev').tap();
  await page.getByLabel('Title').fill('Swim kit');
  await page.getByRole('checkbox', { name: 'Cleo', exact: true }).tap();
  await button(page, 'Save').tap();
  const added = task(page, 'Swim kit, Cleo');
  await expect(added).toBeInViewport({ ratio: 1 });

  await scrollToEnd(page);
  const top = await topOf(added);
  await page.clock.fastForward(10_000);
  await expect(button(page, 'Undo')).toHaveCount(0);
  expect(await topOf(added)).toBe(top);

  await openTab(page, 'Today');
  await openTab(page, 'Routines');
  expect(await topOf(added)).toBe(top);
});
