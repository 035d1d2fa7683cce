// Serves the sample campus's API, and the app from Expo's development server, which reloads on edits.
const { spawn } = require('node:child_process');
const path = require('node:path');
const { ensureServer, SERVER_BUNDLE } = require('./lib/builds');
const { ensureDependencies } = require('./lib/dependencies');
const { node, root } = require('./lib/run');

ensureDependencies();
ensureServer();

const address = process.env.PUBLIC_URL ?? `http://127.0.0.1:${process.env.PORT ?? 8080}`;
const server = spawn(process.execPath, [SERVER_BUNDLE, 'demo'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => server.kill());

node([require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
  cwd: path.join(root, 'apps/mobile'),
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: address },
});
