import { runExpoExport } from './expo-cli.mjs';

// The Hermes compiler has no Arm Linux build.
const bytecodeParameters = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

runExpoExport([
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  'dist-native',
  ...bytecodeParameters,
]);
