const { AxeBuilder } = require('@axe-core/playwright');
const { expect, fadesEnded, pageSettled } = require('./app');

/** A theme changes only colours, so the second theme needs only the rules about them. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** Fails the test, once it ends, if axe finds any violation on the page, in either theme. */
async function expectAccessible(page, name) {
  await fadesEnded(page);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await pageSettled(page);
    // The app has no frames, and what passes needs no describing. Both make axe much quicker.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    if (colorScheme === 'dark') axe.withRules(COLOR_RULES);
    const { violations } = await axe.analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
  }
}

module.exports = { expectAccessible };
