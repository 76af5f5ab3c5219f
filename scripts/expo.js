const { install } = require('./install');
const { run } = require('./run');

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command line without network access or telemetry. */
function expo(args) {
  install();
  run(process.execPath, [require.resolve('expo/bin/cli'), ...args], { env: OFFLINE });
}

if (require.main === module) expo(process.argv.slice(2));

module.exports = { OFFLINE, expo };
