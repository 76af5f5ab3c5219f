const { setTimeout: sleep } = require('node:timers/promises');
const { childrenWith, numberedTitles, storedTasks } = require('../test/routines');
const { button, expect, test } = require('./support/app');
const { centreOf, fingerOn, handOn } = require('./support/finger');
const {
  expectNoTicks,
  expectTasks,
  lift,
  openBoard,
  scrollOf,
  stopClock,
  task,
  topOf,
} = require('./support/routines');
const { storedRecords } = require('./support/storage');

const LONG_LISTS = childrenWith(2, numberedTitles(20)).routineTasks;

const centres = (page, names) => Promise.all(names.map((name) => centreOf(task(page, name))));
const ticks = (page) => page.getByRole('checkbox', { checked: true });

async function tap(finger, point) {
  await finger.down(point);
  await finger.up();
}

test('two fingers at one instant tick two tasks, and three tick three', async ({ page }) => {
  await openBoard(page, LONG_LISTS);
  const hand = await handOn(page);
  await hand.tapTogether(await centres(page, ['Task 1, Cleo', 'Task 1, Dev']));
  await expect(ticks(page)).toHaveCount(2);
  await hand.tapTogether(await centres(page, ['Task 2, Cleo', 'Task 3, Cleo', 'Task 2, Dev']));
  await expect(ticks(page)).toHaveCount(5);
  expect(await storedRecords(page, 'routineCompletions')).toHaveLength(5);
});

for (const [where, rest] of [
  ['on the date', { x: 300, y: 30 }],
  ['in an empty column', { x: 1000, y: 500 }],
  ['on a task', { x: 200, y: 560 }],
]) {
  test(`a tap and a drag work while a hand rests ${where}`, async ({ page }) => {
    await openBoard(page, LONG_LISTS);
    const [first, second] = await centres(page, ['Task 1, Dev', 'Task 2, Dev']);
    const hand = await handOn(page);
    const [resting, finger] = [hand.newFinger(), hand.newFinger()];
    await resting.down(rest);
    await resting.moveTo({ x: rest.x + 4, y: rest.y + 3 });
    await sleep(500);
    await tap(finger, first);
    await expect(task(page, 'Task 1, Dev')).toBeChecked();

    await finger.down(second);
    await expect.poll(() => centreOf(page.getByTestId('drop-mark'))).toEqual(second);
    await finger.moveTo(first);
    await finger.up();
    await expect(page.getByText('Moved “Task 2” to 1st for Dev')).toBeVisible();
  });
}

test('a double tap ticks once, and a tick survives a reload in the same instant', async ({
  page,
}) => {
  await openBoard(page);
  const [wash, eat] = await centres(page, ['Wash', 'Eat']);
  const finger = await fingerOn(page);
  await Promise.all([finger.down(wash), finger.up(), finger.down(wash), finger.up()]);
  await expect(task(page, 'Wash')).toBeChecked();

  await page.evaluate(() => addEventListener('pointerup', () => location.reload()));
  await Promise.all([page.waitForEvent('load'), tap(finger, eat)]);
  await expect(ticks(page)).toHaveCount(2);
});

for (const speed of [15, 30, 50]) {
  test(`a finger that moves ${speed} pt a second scrolls`, async ({ page }) => {
    await openBoard(page, LONG_LISTS);
    const { x, y } = await centreOf(task(page, 'Task 5, Cleo'));
    const finger = await fingerOn(page);
    await stopClock(page);
    await finger.down({ x, y });
    for (let up = 2; up <= 50; up += 2) {
      await page.clock.runFor((2 / speed) * 1000);
      await finger.moveTo({ x, y: y - up }, 1);
    }
    await finger.up();
    expect(await scrollOf(page)).toBeGreaterThan(25);
    await expectNoTicks(page);
    expect(await storedRecords(page, 'routineTasks')).toEqual(LONG_LISTS);
  });
}

test('a swipe after a pause moves the task, says so, and can be undone', async ({ page }) => {
  await openBoard(page, LONG_LISTS);
  const home = await centreOf(task(page, 'Task 5, Cleo'));
  const finger = await lift(page, 'Task 5, Cleo');
  await finger.moveTo({ x: home.x, y: home.y - 170 });
  await finger.up();
  await expect(page.getByText('Moved “Task 5” to 3rd for Cleo')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect.poll(() => centreOf(task(page, 'Task 5, Cleo'))).toEqual(home);
});

test('a press that slides within its card ticks, whether quick or slow', async ({ page }) => {
  await openBoard(page);
  await stopClock(page);
  const finger = await fingerOn(page);
  for (const [name, pause, right, down] of [
    ['Wash', 450, 12, 0],
    ['Dress', 0, 20, 0],
    ['Eat', 0, 0, 12],
  ]) {
    const { x, y } = await centreOf(task(page, name));
    await finger.down({ x, y });
    await page.clock.runFor(pause);
    await finger.moveTo({ x: x + right, y: y + down }, 4);
    await finger.up();
    await expect(task(page, name)).toBeChecked();
  }
});

test('a drop just above the board lands first, and one just below it last', async ({ page }) => {
  await openBoard(page, storedTasks('cleo', ['A', 'B', 'C']));
  const { x } = await centreOf(task(page, 'A'));
  async function drop(title, y) {
    const finger = await lift(page, title);
    await finger.moveTo({ x, y });
    await finger.up();
  }
  const board = page.getByTestId('routine-board');
  await drop('C', (await topOf(board)) - 11);
  await expectTasks(page, ['C, Cleo', 'A, Cleo', 'B, Cleo']);
  const { y, height } = await board.boundingBox();
  await drop('A', y + height + 11);
  await expectTasks(page, ['C, Cleo', 'B, Cleo', 'A, Cleo']);
});

test('a ticked task arrives unticked, and Undo brings the tick back', async ({ page }) => {
  await openBoard(page, storedTasks('cleo', ['Wash']));
  await task(page, 'Wash').tap();
  const finger = await lift(page, 'Wash');
  await finger.moveTo(await centreOf(button(page, 'Add task for Dev')));
  await finger.up();
  await expect(task(page, 'Wash, Dev')).not.toBeChecked();
  await expect(page.getByText('All done!')).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expect(task(page, 'Wash, Cleo')).toBeChecked();
});

test('a drag outlasts the message about the one before', async ({ page }) => {
  await openBoard(page);
  const [first, eat] = await centres(page, ['Wash', 'Eat']);
  const finger = await lift(page, 'Dress');
  await finger.moveTo(first);
  await finger.up();
  await expect(button(page, 'Undo')).toBeVisible();
  await finger.down(eat);
  await page.clock.fastForward('00:20');
  await expect(button(page, 'Undo')).toHaveCount(0);
  await expect(page.getByTestId('drop-mark')).toBeVisible();
  await finger.moveTo(first);
  await finger.up();
  await expectTasks(page, ['Eat, Cleo', 'Dress, Cleo', 'Wash, Cleo']);
});

test('a tap during a sibling’s drag ticks the task under it, and so does one that outlasts the drop', async ({
  page,
}) => {
  await openBoard(page, [...storedTasks('cleo', ['A', 'B', 'C']), ...storedTasks('dev', ['D'])]);
  const [a, b, d] = await centres(page, ['A', 'B', 'D']);
  await stopClock(page);
  const hand = await handOn(page);
  const [carrying, tapping] = [hand.newFinger(), hand.newFinger()];
  await carrying.down(a);
  await page.clock.runFor(400);
  await carrying.moveTo(d);
  await page.clock.runFor(400);
  await tap(tapping, b);
  await expect(ticks(page)).toHaveAccessibleName('C, Cleo');

  await tapping.down(a);
  await carrying.up();
  await expect(task(page, 'A, Dev')).toBeVisible();
  await tapping.up();
  await expect(ticks(page)).toHaveText([/B/, /C/]);
});

test('a hand that rests on a task ticks nothing', async ({ page }) => {
  await openBoard(page);
  const finger = await lift(page, 'Wash');
  await page.clock.fastForward(4000);
  await finger.up();
  await task(page, 'Eat').tap();
  await expect(ticks(page)).toHaveAccessibleName('Eat, Dev');
});

test('a finger that scrolled and stays hinders neither a tick nor Evening', async ({ page }) => {
  await openBoard(page, LONG_LISTS);
  const { x, y } = await centreOf(task(page, 'Task 5, Cleo'));
  await stopClock(page);
  const hand = await handOn(page);
  const [resting, tapping] = [hand.newFinger(), hand.newFinger()];
  await resting.down({ x, y });
  await resting.moveTo({ x, y: y - 30 });
  await page.clock.runFor(100);
  expect(await scrollOf(page)).toBeGreaterThan(0);
  for (const point of await centres(page, ['Task 2, Dev', 'Task 3, Cleo']))
    await tap(tapping, point);
  await expect(ticks(page)).toHaveCount(2);

  const evening = page.getByRole('radio', { name: 'Evening' });
  await tap(tapping, await centreOf(evening));
  await expect(evening).toBeChecked();
});

test('a held task still moves after a sibling’s slow press', async ({ page }) => {
  await openBoard(page);
  const [wash, dress, eat] = await centres(page, ['Wash', 'Dress', 'Eat']);
  await stopClock(page);
  const hand = await handOn(page);
  const [holding, pressing] = [hand.newFinger(), hand.newFinger()];
  await holding.down(dress);
  await page.clock.runFor(400);
  await pressing.down(eat);
  await page.clock.runFor(600);
  await pressing.up();
  await holding.moveTo(wash);
  await holding.up();
  await expectTasks(page, ['Dress, Cleo', 'Wash, Cleo', 'Eat, Dev']);
  await expect(ticks(page)).toHaveAccessibleName('Eat, Dev');
});

test('a morning task that is held as the clock reaches 14:00 ticks no evening task', async ({
  page,
}) => {
  const evening = storedTasks('cleo', ['Bath', 'Story'], { section: 'evening' });
  await openBoard(
    page,
    [...storedTasks('cleo', ['Wash']), ...evening],
    '2027-06-15T13:59:00+01:00',
  );
  const finger = await fingerOn(page);
  await page.clock.pauseAt('2027-06-15T13:59:59.800+01:00');
  await finger.down(await centreOf(task(page, 'Wash')));
  await page.clock.runFor(400);
  await expect(task(page, 'Bath')).toBeVisible();
  await finger.up();
  await task(page, 'Story').tap();
  await expect(ticks(page)).toHaveAccessibleName('Story, Cleo');
});

test('the right mouse button ticks nothing', async ({ page }) => {
  await openBoard(page);
  await task(page, 'Wash').click({ button: 'right' });
  await task(page, 'Eat').click();
  await expect(ticks(page)).toHaveAccessibleName('Eat, Dev');
});
