// Runs the Expo CLI offline with this script's arguments, after copying the WebAssembly files that the page loads.
const { spawn } = require('node:child_process');
const { copyFileSync } = require('node:fs');
const path = require('node:path');

const WASM_MODULES = ['canvaskit-wasm/bin/full/canvaskit.wasm', 'sql.js/dist/sql-wasm-browser.wasm'];

for (const wasmModule of WASM_MODULES) {
  copyFileSync(require.resolve(wasmModule), path.join(__dirname, 'public', path.basename(wasmModule)));
}

const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  cwd: __dirname,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expoProcess.kill(signal));
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
