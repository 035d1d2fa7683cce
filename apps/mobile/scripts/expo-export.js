// Runs `expo export` with no network and no telemetry, on any operating system.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const appRoot = path.dirname(require.resolve('../package.json'));

function expoExport(args, env = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...args], {
    cwd: appRoot,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

module.exports = { appRoot, expoExport };
