const { storedTasks } = require('../../test/routines');
const { expect, openApp } = require('./app');
const { centreOf, fingerOn } = require('./finger');

const TASKS = [...storedTasks('cleo', ['Wash', 'Dress']), ...storedTasks('dev', ['Eat'])];

const openBoard = (page, routineTasks = TASKS, now) =>
  openApp(page, '/routines', { now, stored: { routineTasks } });

/** Takes a title, or a title and its owner: "Wash, Cleo". */
const task = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}(,|$)`) });
const topOf = async (locator) => (await locator.boundingBox()).y;
const scrollOf = (page) => page.getByTestId('routine-board').evaluate((view) => view.scrollTop);

const shownTasks = (page) =>
  page.getByTestId('routine-task').evaluateAll((cards) => cards.map((card) => card.ariaLabel));

const expectTasks = (page, names) => expect.poll(() => shownTasks(page)).toEqual(names);

async function expectNoTicks(page) {
  await expect(page.getByTestId('drop-mark')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
}

/** Holds a finger on a task until it lifts, once the task is at rest and can be touched. */
async function lift(page, title) {
  const finger = await fingerOn(page);
  await task(page, title).hover({ trial: true });
  await finger.down(await centreOf(task(page, title)));
  await expect(page.getByTestId('drop-mark')).toBeVisible();
  return finger;
}

/** From here on time passes only when the test says so, however busy the machine is. */
const stopClock = async (page) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);

module.exports = {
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
};
