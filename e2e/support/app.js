const { test: base, expect } = require('@playwright/test');
const { CALENDARS, FAMILY } = require('../../test/household');
const { fillStorage } = require('./storage');

const PHONE = { width: 390, height: 844 };

/** Tuesday morning in London, the tests' default zone. */
const NOW = '2027-06-15T09:00:00+01:00';

/** Every test fails on an uncaught or logged error, and on a request to another address. */
const test = base.extend({
  async context({ context, baseURL }, run) {
    const faults = [];
    context.on('weberror', (fault) => faults.push(fault.error().stack));
    context.on('console', (line) => line.type() === 'error' && faults.push(line.text()));
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(`${baseURL}/`) && !url.startsWith('data:'))
        faults.push(`Request to ${url}`);
    });
    await run(context);
    expect(faults).toEqual([]);
  },
});

/**
 * Opens a path with the clock running from `now`, on the test family. `stored` adds or replaces
 * record types; null is a fresh install.
 */
async function openApp(page, path, { now = NOW, stored = {} } = {}) {
  await page.clock.install({ time: new Date(now) });
  if (stored) await fillStorage(page, { ...FAMILY, calendars: CALENDARS, ...stored });
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
}

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

const openTab = (page, name) => page.getByRole('tab', { name }).tap();

/** Waits until no sheet is fading in or out. */
const fadesEnded = (page) =>
  page.waitForFunction(() => {
    const isOpaque = (view) =>
      !view || (getComputedStyle(view).opacity === '1' && isOpaque(view.parentElement));
    return [...document.querySelectorAll('[role=dialog]')].every(isOpaque);
  });

/** Waits until three frames in a row have changed nothing, as after a resize or a change of theme. */
const pageSettled = (page) =>
  page.evaluate(async () => {
    let quietFrames = 0;
    const observer = new MutationObserver(() => (quietFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (quietFrames++ < 3) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });

module.exports = { NOW, PHONE, button, expect, fadesEnded, openApp, openTab, pageSettled, test };
