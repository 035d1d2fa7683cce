// The `campus-safety` command in a checkout: installs and builds what it needs, then runs it.
const { ensureServer, ensureWebApp, SERVER_BUNDLE } = require('./lib/builds');
const { ensureDependencies } = require('./lib/dependencies');

const shell = process.ppid;

ensureDependencies();
ensureServer();
if (['serve', 'demo'].includes(process.argv[2])) ensureWebApp();

// npm passes a SIGTERM only to the shell between it and us, which dies without passing it on.
const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 200).unref();

// In this process, so that signals reach the server itself.
require(SERVER_BUNDLE);
