// Runs the stages of the tests side by side, and prints each one's output when it ends.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const os = require('node:os');
const { install } = require('./install');
const { ROOT } = require('./run');

const { PRIORITY_NORMAL, PRIORITY_BELOW_NORMAL } = os.constants.priority;

/** Real touches go by the real clock, so the browser tests get the processor first. */
const PRIORITIES = { 'test:browser': PRIORITY_NORMAL };
const STAGES = ['test:browser', 'test:unit', 'lint', ...process.argv.slice(2)];

async function runStage(name) {
  const stage = spawn(process.execPath, [process.env.npm_execpath, 'run', name], { cwd: ROOT });
  os.setPriority(stage.pid, Math.max(os.getPriority(), PRIORITIES[name] ?? PRIORITY_BELOW_NORMAL));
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
console.log(`Running ${STAGES.join(', ')}. This takes some minutes.`);
STAGES.forEach(runStage);
