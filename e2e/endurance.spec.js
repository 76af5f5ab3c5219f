const { launchOptions } = require('../scripts/chromium');
const { hubRecords, storedEvent } = require('../test/household');
const { storedTasks } = require('../test/routines');
const { button, expect, openApp, openTab, pageSettled, test } = require('./support/app');
const { blocks } = require('./support/week');

// Machine code that the browser compiles over the days would count as heap, though it is no leak.
test.use({ launchOptions: launchOptions('--js-flags=--jitless') });

const DAYS = 30;
const STEP_MINUTES = 60;

/** Day 0 is Monday 11 October 2027. London's clocks go back on day 20. */
const dateOf = (day, hour = 12) => new Date(Date.UTC(2027, 9, 11 + day, hour));

const nameOf = (day) =>
  dateOf(day)
    .toLocaleDateString('en-GB', { weekday: 'long', day: 'numeric', month: 'long' })
    .replace(',', '');

/** Runs in the page: counts pending timers, and lets the test make calendar reads fail. */
function instrument() {
  const { setTimeout: set, clearTimeout: clear } = window;
  window.timers = new Set();
  window.setTimeout = (callback, delay) => {
    const id = set(() => window.timers.delete(id) && callback(), delay);
    window.timers.add(id);
    return id;
  };
  window.clearTimeout = (id) => window.timers.delete(id) && clear(id);

  window.failedReads = 0;
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (!window.failsReads || key !== 'fcc/events') return getItem.call(this, key);
    window.failedReads++;
    throw new Error('Disk trouble');
  };
}

/** For the DevTools console, which alone can list an element's listeners. */
const COUNT_LISTENERS = `[window, document, ...document.querySelectorAll('*')]
  .flatMap((target) => Object.values(getEventListeners(target)).flat()).length`;

test('thirty days on the wall: the right date each morning, and nothing piles up', async ({
  page,
}) => {
  test.slow();
  const events = Array.from({ length: DAYS + 40 }, (_, index) => index - 20).flatMap((day) =>
    [9, 12, 15].map((hour) =>
      storedEvent(`Event ${day} ${hour}`, dateOf(day, hour), dateOf(day, hour + 1)),
    ),
  );
  const walk = storedEvent('Walk', '2017-10-11T19:00+01:00', '2017-10-11T20:00+01:00', {
    timeZone: 'Europe/London',
    recurrenceRule: { frequency: 'daily' },
  });
  const routineTasks = [
    ...storedTasks('cleo', ['Wash', 'Dress']),
    ...storedTasks('dev', ['Pack bag'], { weekdays: [1, 2, 3, 4, 5] }),
  ];
  const stored = { ...hubRecords(), events: [...events, walk], routineTasks };
  await openApp(page, '/today', { now: dateOf(-1), stored });
  await page.evaluate(instrument);
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');

  async function runUntil(hour) {
    do await page.clock.fastForward(STEP_MINUTES * 60_000);
    while ((await page.evaluate(() => new Date().getHours())) !== hour);
  }

  async function resources() {
    await page.clock.runFor(5000);
    await expect(page.locator('[role=dialog]')).toHaveCount(0);
    await pageSettled(page);
    await session.send('HeapProfiler.collectGarbage');
    await session.send('HeapProfiler.collectGarbage');
    const { metrics } = await session.send('Performance.getMetrics');
    const metric = (wanted) => metrics.find(({ name }) => name === wanted).value;
    const inPage = await page.evaluate(() => ({
      timers: window.timers.size,
      views: document.querySelectorAll('*').length,
    }));
    const { result } = await session.send('Runtime.evaluate', {
      expression: COUNT_LISTENERS,
      includeCommandLineAPI: true,
    });
    expect(result.value).toBeGreaterThan(0);
    return {
      inPage: { ...inPage, listeners: result.value },
      offPageListeners: metric('JSEventListeners') - result.value,
      heap: metric('JSHeapUsedSize'),
    };
  }

  async function liveDay(day) {
    await page.evaluate((fails) => (window.failsReads = fails), day % 3 === 0);
    await runUntil(1);
    await expect(page.getByTestId('night-screen')).toContainText(nameOf(day));
    await page.evaluate(() => (window.failsReads = false));
    await runUntil(8);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(nameOf(day));

    await button(page, 'Wake the screen').tap();
    await openTab(page, 'Routines');
    await page.getByRole('checkbox', { name: 'Wash, Cleo', checked: false }).tap();
    const isSchoolDay = day % 7 < 5;
    await expect(page.getByRole('checkbox', { name: 'Pack bag' })).toHaveCount(isSchoolDay ? 1 : 0);
    await openTab(page, 'Week');
    await expect(page.getByRole('button', { name: /^Walk, .*19:00 – 20:00/ })).toHaveCount(7);
    await expect(blocks(page, `Event ${day} 9,`)).toBeVisible();
    for (const name of ['Show as a planner', 'Show as a grid', /choose a week$/, 'Close']) {
      await button(page, name).tap();
    }
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await openTab(page, 'Today');
  }

  // Both measured days are Tuesdays with a tick behind them, so they show as much.
  await liveDay(0);
  await liveDay(1);
  const first = await resources();
  const lastDays = [];
  for (let day = 2; day < DAYS; day++) {
    await liveDay(day);
    if (day >= DAYS - 3) lastDays.push(await resources());
  }
  const last = lastDays.at(-1);

  expect(await page.evaluate('failedReads')).toBeGreaterThanOrEqual(DAYS / 3);
  expect(last.inPage).toEqual(first.inPage);
  // A view that has just left the page can linger with its listeners. A leak would show on each day.
  const fewest = Math.min(...lastDays.map(({ offPageListeners }) => offPageListeners));
  expect(fewest - first.offPageListeners).toBeLessThan(DAYS / 2);
  expect(last.heap / first.heap).toBeLessThan(1.1);
});
