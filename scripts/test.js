// Runs every test, after installing and building what they need.
const { ensureServer, ensureWebApp } = require('./lib/builds');
const { ensureChromium } = require('./lib/chromium');
const { ensureDependencies } = require('./lib/dependencies');
const { announce, node } = require('./lib/run');

ensureDependencies();
ensureServer();
announce('Running the unit, API, sync and component tests.');
node([require.resolve('jest/bin/jest')]);

ensureWebApp();
ensureChromium();
announce('Running the browser tests.');
node([require.resolve('@playwright/test/cli'), 'test']);
