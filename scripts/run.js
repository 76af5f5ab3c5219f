const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');

/** Runs a command, by default in the project's folder, and ends this process if it fails. */
function run(command, args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['inherit', process.stderr, 'inherit'], // `npm pack` keeps stdout for the tarball's name
    shell: process.platform === 'win32' && command !== process.execPath,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

module.exports = { ROOT, run };
