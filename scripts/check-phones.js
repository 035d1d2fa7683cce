// Checks the phone apps as far as can be done with no platform SDK: their config and their bundles.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { version } = require('../package.json');
const { announce, node, root } = require('./lib/run');

const app = path.join(root, 'apps/mobile');
const APP_ID = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*){2,}$/;

// Anything that a new library adds to these must be wanted, or blocked in app.json.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
];
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

announce('Checking the ids and permissions.');
const config = JSON.parse(
  node([require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: app,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
);

assert.equal(config.version, version);
assert.match(config.ios.bundleIdentifier, APP_ID);
assert.match(config.android.package, APP_ID);
assert.match(config.scheme, /^[a-z]+$/);
assert.ok(fs.existsSync(path.join(app, config.icon)), 'The icon is missing');

const requested = config._internal.modResults.android.manifest.manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
assert.deepEqual(requested.sort(), ANDROID_PERMISSIONS);

const { infoPlist } = config.ios;
const explained = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
assert.deepEqual(explained.sort(), IOS_PERMISSIONS);
for (const key of explained) assert.ok(infoPlist[key].startsWith(config.name), `${key} is stock`);

announce('Bundling for iOS and Android.');
node([path.join(app, 'scripts/export-phones.js')]);
