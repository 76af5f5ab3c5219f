const { execFileSync, spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const { ROOT } = require('../scripts/run');

const COMMAND = 'bin/family-command-center.js';

test('the packed command serves the whole app, fonts included', async ({ page, baseURL }, {
  outputDir,
}) => {
  fs.mkdirSync(outputDir, { recursive: true });
  const packing = ['pack', '--ignore-scripts', '--json', '--pack-destination', outputDir];
  const [{ filename }] = JSON.parse(execFileSync('npm', packing, { cwd: ROOT }));
  execFileSync('tar', ['xzf', filename], { cwd: outputDir });

  const port = Number(new URL(baseURL).port) + 100;
  const server = spawn(process.execPath, [
    path.join(outputDir, 'package', COMMAND),
    '--port',
    port,
  ]);
  try {
    expect(String(await once(server.stdout, 'data'))).toContain(`http://localhost:${port}`);
    const statuses = new Set();
    page.on('response', (response) => statuses.add(response.status()));
    await page.goto(`http://localhost:${port}/week`);
    await expect(page.getByLabel('Family name')).toBeVisible();
    await expect(page).toHaveTitle('Family Command Center');
    expect([...statuses]).toEqual([200]);
  } finally {
    server.kill();
  }
});

test('a bad or busy port gets a message that says so', ({ baseURL }) => {
  const failure = (port) => {
    const { status, stderr } = spawnSync(process.execPath, [COMMAND, '--port', port], {
      cwd: ROOT,
    });
    return `${status}: ${stderr}`;
  };
  expect(failure('eighty')).toMatch(/^1: --port takes a whole number/);
  expect(failure(new URL(baseURL).port)).toMatch(/^1: Port \d+ is in use/);
});
