const { numberedTitles, storedTasks } = require('../test/routines');
const { PHONE, button, expect, test } = require('./support/app');
const { centreOf, fingerOn } = require('./support/finger');
const {
  TASKS,
  expectNoTicks,
  expectTasks,
  lift,
  openBoard,
  scrollOf,
  shownTasks,
  stopClock,
  task,
  topOf,
} = require('./support/routines');
const { storedRecords } = require('./support/storage');

const LONG_LIST = storedTasks('cleo', numberedTitles(20));

async function carryToBottomEdge(page, title) {
  const { x } = await centreOf(task(page, title));
  const finger = await lift(page, title);
  await finger.moveTo({ x, y: (await topOf(page.getByRole('tablist'))) - 5 });
  return finger;
}

test('check 7: a task dragged above the first stays there after a restart', async ({ page }) => {
  await openBoard(page);
  const [first, second] = [await centreOf(task(page, 'Wash')), await centreOf(task(page, 'Dress'))];
  const finger = await lift(page, 'Dress');
  await finger.moveTo(first);
  await expect.poll(() => centreOf(task(page, 'Wash'))).toEqual(second);
  expect((await centreOf(task(page, 'Dress'))).y).toBeCloseTo(first.y, 0);
  await expect(task(page, 'Dress')).toHaveCSS('opacity', '1');
  await finger.up();

  await expectTasks(page, ['Dress, Cleo', 'Wash, Cleo', 'Eat, Dev']);
  await expectNoTicks(page);
  await page.reload();
  await expectTasks(page, ['Dress, Cleo', 'Wash, Cleo', 'Eat, Dev']);
});

test('check 8: past midnight a task is no longer done, and the date has advanced', async ({
  page,
}) => {
  await openBoard(page, TASKS, '2027-06-15T23:59:00+01:00');
  await page.getByRole('radio', { name: 'Morning' }).tap();
  await task(page, 'Eat').tap();
  await expect(task(page, 'Eat')).toBeChecked();
  await expect(page.getByTestId('confetti')).toBeAttached();
  await expect(page.getByRole('heading', { name: 'Tuesday 15 June' })).toBeVisible();

  await page.clock.fastForward('01:00');
  await expect(page.getByRole('heading', { name: 'Wednesday 16 June' })).toBeVisible();
  await expect(task(page, 'Eat')).not.toBeChecked();
});

test('a mouse drags after a hold or at once, and a click ticks', async ({ page }) => {
  await openBoard(page);
  async function pullTo(target) {
    const { x, y } = await centreOf(target);
    await page.mouse.move(x, y, { steps: 5 });
    await page.mouse.up();
  }
  await task(page, 'Wash').hover();
  await page.mouse.down();
  await expect(page.getByTestId('drop-mark')).toBeVisible();
  await pullTo(button(page, 'Add task for Shared'));
  await expectTasks(page, ['Dress, Cleo', 'Eat, Dev', 'Wash, Shared']);

  await task(page, 'Dress').hover();
  await page.mouse.down();
  await pullTo(task(page, 'Eat'));
  await expectTasks(page, ['Dress, Dev', 'Eat, Dev', 'Wash, Shared']);
  await expectNoTicks(page);

  await task(page, 'Eat').click();
  await task(page, 'Wash').click({ delay: 600 });
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('a drop outside the board cancels, and a slow press is a tap', async ({ page }) => {
  await openBoard(page);
  const home = await centreOf(task(page, 'Wash'));
  const finger = await lift(page, 'Wash');
  await finger.moveTo(await centreOf(task(page, 'Eat')));
  await finger.moveTo(await centreOf(page.getByRole('radio', { name: 'Evening' })));
  await finger.up();
  await expect.poll(() => centreOf(task(page, 'Wash'))).toEqual(home);
  expect(await storedRecords(page, 'routineTasks')).toEqual(TASKS);

  await stopClock(page);
  await finger.down(await centreOf(task(page, 'Dress')));
  await page.clock.runFor(1500);
  await expect(page.getByTestId('drop-mark')).toBeVisible();
  await finger.up();
  await page.clock.resume();
  await expect(task(page, 'Dress')).toBeChecked();
  await button(page, 'Add task for Dev').click({ delay: 600 });
  await expect(page.getByRole('dialog', { name: 'New task' })).toBeVisible();
  expect(await storedRecords(page, 'routineCompletions')).toHaveLength(1);
});

test('a board that changes under the finger ends the drag', async ({ page }) => {
  await openBoard(page, TASKS, '2027-06-15T13:59:00+01:00');
  const finger = await lift(page, 'Wash');
  await finger.moveTo(await centreOf(task(page, 'Eat')));
  await page.clock.fastForward('01:00');
  await expect(page.getByText('No evening tasks yet')).toBeVisible();
  await finger.up();
  await page.getByRole('radio', { name: 'Morning' }).tap();
  await expectTasks(page, ['Wash, Cleo', 'Dress, Cleo', 'Eat, Dev']);
  await expectNoTicks(page);
});

test('a keyboard ticks and moves a task, which keeps the focus', async ({ page }) => {
  await openBoard(page, storedTasks('cleo', ['Wash', 'Dress', 'Eat']));
  await task(page, 'Wash').press('Space');
  await expect(task(page, 'Wash')).toBeChecked();
  await button(page, 'Edit').press('Enter');
  await button(page, 'Move Wash down, Cleo').press('Enter');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Moved “Wash” to 3rd for Cleo')).toBeAttached();

  await button(page, 'Edit Dress, Cleo').press('Enter');
  await page.getByRole('radio', { name: 'Shared' }).press('Space');
  await button(page, 'Save').press('Enter');
  await expect(button(page, 'Edit Dress, Shared')).toBeFocused();
  await button(page, 'Done').press('Enter');
  await expectTasks(page, ['Eat, Cleo', 'Wash, Cleo', 'Dress, Shared']);
});

test('under reduced motion nothing tilts, glides or bursts', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openBoard(page);
  const [first, second] = [await centreOf(task(page, 'Wash')), await centreOf(task(page, 'Dress'))];
  const places = await task(page, 'Wash').evaluateHandle((card) => {
    const seen = new Set();
    requestAnimationFrame(function frame() {
      seen.add(card.getBoundingClientRect().top);
      requestAnimationFrame(frame);
    });
    return seen;
  });
  const finger = await lift(page, 'Dress');
  await finger.moveTo(first);
  await expect.poll(() => centreOf(task(page, 'Wash'))).toEqual(second);
  expect((await task(page, 'Dress').boundingBox()).height).toBeCloseTo(76);
  await finger.up();
  expect(await places.evaluate((seen) => seen.size)).toBe(2);

  await task(page, 'Eat').tap();
  await expect(page.getByText('All done!')).toBeVisible();
  await expect(page.getByTestId('confetti')).toHaveCount(0);
});

test('a long board draws only what is near, and the Tab key still reaches every task', async ({
  page,
}) => {
  const titles = numberedTitles(40);
  await openBoard(
    page,
    ['cleo', 'dev'].flatMap((owner) => storedTasks(owner, titles)),
  );
  const named = (name) => page.getByRole('checkbox', { name });
  await expect(named('Task 2, Dev')).toBeVisible();
  await expect(named('Task 30, Dev')).toHaveCount(0);

  await named('Task 1, Cleo').focus();
  for (const owner of ['Cleo', 'Dev']) {
    for (const [index, title] of titles.entries()) {
      await expect(named(`${title}, ${owner}`)).toBeFocused();
      await expect(named(`${titles[index + 1] ?? title}, ${owner}`)).toBeAttached();
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Tab');
  }
});

test('a task is carried to the far end of a long board', async ({ page }) => {
  await openBoard(page, storedTasks('cleo', numberedTitles(50)));
  const finger = await carryToBottomEdge(page, 'Task 2');
  await expect(button(page, 'Add task for Cleo')).toBeInViewport({ ratio: 1, timeout: 30_000 });
  await expect(page.getByTestId('drop-mark')).toBeInViewport();
  await finger.up();
  await expect
    .poll(async () => (await shownTasks(page)).slice(-3))
    .toEqual([49, 50, 2].map((number) => `Task ${number}, Cleo`));
});

test('a task let go while the board races by lands under the finger', async ({ page }) => {
  await openBoard(page, storedTasks('cleo', numberedTitles(200)));
  const finger = await carryToBottomEdge(page, 'Task 2');
  await expect.poll(() => scrollOf(page), { timeout: 30_000 }).toBeGreaterThan(1500);
  await finger.up();

  await expectNoTicks(page);
  const titles = await shownTasks(page);
  const before = titles[titles.indexOf('Task 2, Cleo') - 1];
  expect(before).not.toBe('Task 1, Cleo');
  await expect(page.getByRole('checkbox', { name: before })).toBeInViewport();
});

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('a swipe only scrolls, and a drag in the scrolled list neither jumps nor ticks', async ({
    page,
  }) => {
    await openBoard(page, LONG_LIST);
    const swiping = await fingerOn(page);
    await swiping.swipe({ x: 200, y: 700 }, { x: 200, y: 200 });
    await expect.poll(() => scrollOf(page)).toBeGreaterThan(400);
    // The board coasts on after the finger has left.
    await page.clock.runFor(5000);
    await task(page, 'Task 14').evaluate((card) => card.scrollIntoView({ block: 'center' }));
    expect(await storedRecords(page, 'routineTasks')).toEqual(LONG_LIST);

    const [scroll, start] = [await scrollOf(page), await centreOf(task(page, 'Task 15'))];
    const target = await centreOf(task(page, 'Task 13'));
    const finger = await lift(page, 'Task 15');
    expect((await centreOf(task(page, 'Task 15'))).y).toBeCloseTo(start.y, 0);
    await finger.moveTo({ x: target.x, y: target.y - 20 });
    await finger.up();

    await expect
      .poll(async () => (await shownTasks(page)).slice(11, 15))
      .toEqual([12, 15, 13, 14].map((number) => `Task ${number}, Cleo`));
    expect(await scrollOf(page)).toBe(scroll);
    await expectNoTicks(page);
  });

  test('a task goes to a sibling by their pinned name, or by waiting over the tab bar', async ({
    page,
  }) => {
    await openBoard(page, storedTasks('cleo', numberedTitles(9)));
    let finger = await lift(page, 'Task 1');
    await finger.moveTo(await centreOf(button(page, 'Go to Dev, Nothing today')));
    await finger.up();
    await expect(task(page, 'Task 1, Dev')).toBeInViewport({ ratio: 1 });

    await button(page, 'Go to Cleo, 0 of 8').tap();
    await expect.poll(() => scrollOf(page)).toBe(0);
    finger = await lift(page, 'Task 2');
    await finger.moveTo({ x: 195, y: PHONE.height - 8 });
    await expect(button(page, 'Add task for Shared')).toBeInViewport();
    await finger.up();
    await expect(task(page, 'Task 2, Shared')).toBeInViewport({ ratio: 1 });
  });

  test('the list scrolls by itself at its edge, to an empty column far below', async ({ page }) => {
    await openBoard(page, LONG_LIST);
    const finger = await lift(page, 'Task 2');
    const edge = { x: 195, y: (await topOf(page.getByRole('tablist'))) - 10 };
    await finger.moveTo(edge);
    await expect(page.getByRole('heading', { name: 'Shared' })).toBeInViewport();
    await expect(button(page, 'Add task for Shared')).toBeInViewport();
    await expect(task(page, 'Task 20')).toBeVisible();
    await expect
      .poll(async () => Math.abs((await centreOf(task(page, 'Task 2'))).y - edge.y))
      .toBeLessThan(50);
    await finger.up();

    await expect(task(page, 'Task 2')).toHaveAccessibleName('Task 2, Shared');
    await expect(page.getByRole('checkbox')).toHaveCount(20);
  });
});
