#!/usr/bin/env node
const { exec } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { serve } = require('./serve');

const BUILD = path.join(__dirname, '..', 'dist');
const DEFAULT_PORT = '8642';
const USAGE = `Usage: family-command-center [--port N] [--open]

Serves the app on localhost. A browser keeps the family's data per address, so keep to one port.

  --port N  the port, ${DEFAULT_PORT} by default
  --open    also open the app in the default browser`;

function openBrowser(address) {
  const opener = { darwin: 'open', win32: 'start' }[process.platform] ?? 'xdg-open';
  exec(`${opener} ${address}`, (error) => {
    if (error) console.log('No browser could be started. Open that address in one.');
  });
}

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: DEFAULT_PORT },
      open: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);

  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`--port takes a whole number from 1 to 65535, not "${values.port}".`);
  }
  if (!fs.existsSync(path.join(BUILD, 'index.html'))) {
    throw new Error('The browser build is missing. Make it with "npm run build".');
  }

  await serve(BUILD, port);
  const address = `http://localhost:${port}`;
  console.log(`Family Command Center is at ${address} (Ctrl+C stops it).`);
  if (values.open) openBrowser(address);
}

main().catch((error) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. The app may be running already; if not, free the port or use --port.`
      : error.message,
  );
  process.exitCode = 1;
});
