// Runs the stages of the tests in two lanes, and prints each one's output when it ends.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { install } = require('./install');
const { ROOT } = require('./run');

/** Jest and the browser each fill every core, and side by side they take longer than in turn. */
const LANES = [
  ['test:unit', 'test:browser'],
  ['lint', ...process.argv.slice(2)],
];

async function runStage(name) {
  const stage = spawn(process.execPath, [process.env.npm_execpath, 'run', name], { cwd: ROOT });
  const output = [];
  for (const stream of [stage.stdout, stage.stderr]) stream.on('data', (data) => output.push(data));
  const [status] = await once(stage, 'close');
  process.stdout.write(Buffer.concat(output));
  console.log(
    `${name} ${status === 0 ? 'passed' : 'FAILED'} after ${Math.round(process.uptime())} s`,
  );
  if (status !== 0) process.exitCode = 1;
}

install();
console.log(`Running ${LANES.flat().join(', ')}. This takes some minutes.`);
LANES.forEach(async (lane) => {
  for (const name of lane) await runStage(name);
});
