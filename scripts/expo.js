const { install } = require('./install');
const { run } = require('./run');

/** Runs Expo's command line without network access or telemetry. */
function expo(args) {
  install();
  run(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}

if (require.main === module) expo(process.argv.slice(2));

module.exports = { expo };
