// The `campus-safety` command in a checkout: installs and builds what it needs, then runs it.
const { ensureServer, ensureWebApp, SERVER_BUNDLE } = require('./lib/builds');
const { ensureDependencies } = require('./lib/dependencies');

ensureDependencies();
ensureServer();
if (['serve', 'demo'].includes(process.argv[2])) ensureWebApp();

// In this process, so that signals reach the server itself.
require(SERVER_BUNDLE);
