// Installs and builds whatever is missing or out of date.
const { ensureServer, ensureWebApp } = require('./lib/builds');
const { ensureDependencies } = require('./lib/dependencies');

ensureDependencies();
ensureServer();
ensureWebApp();
