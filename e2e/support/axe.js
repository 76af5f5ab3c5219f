const { AxeBuilder } = require('@axe-core/playwright');
const { expect, fadesEnded } = require('./app');

/** Fails the test, once it ends, if axe finds any violation on the page. */
async function expectAccessible(page, name) {
  await fadesEnded(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, name).toEqual([]);
}

module.exports = { expectAccessible };
