// Exports both phone bundles as Hermes bytecode, which fails on any syntax that Hermes lacks.
const { expo } = require('./expo');

const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
if (lacksCompiler)
  console.warn('Hermes ships no compiler for this processor: no bytecode is made.');

expo([
  ...['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.expo/bundles'],
  ...(lacksCompiler ? ['--no-bytecode'] : []),
]);
