// Installs the package outside the checkout, from its tarball and from git, and uses each copy.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { name, version } = require('../package.json');
const { doCoreJob } = require('./lib/core-job');
const { announce, npm, root, run } = require('./lib/run');
const { startServer } = require('./lib/server-process');

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'campus-safety-package-'));
process.on('exit', () => fs.rmSync(scratch, { recursive: true, force: true }));

const SOURCES = {
  tarball() {
    npm(['pack', '--loglevel', 'warn', '--pack-destination', scratch]);
    return path.join(scratch, `${name}-${version}.tgz`);
  },
  // This one holds what is committed, and nothing else.
  git() {
    const commit = run('git', ['rev-parse', 'HEAD'], { stdio: 'pipe' }).trim();
    return `git+${pathToFileURL(root)}#${commit}`;
  },
};

// A user's shell has none of this checkout's npm variables, nor any of the server's settings.
const NOT_INHERITED =
  /^(npm_(package|lifecycle|command)|npm_config_local_prefix|INIT_CWD|DATA|PUBLIC_URL|SMTP_URL)/;
const inherited = Object.entries(process.env).filter(([key]) => !NOT_INHERITED.test(key));
const env = { ...Object.fromEntries(inherited), HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'warn' };

// Where the SQLite driver has to be compiled, optimising it would take minutes at each install.
const QUICK_COMPILE = { CFLAGS: '-O0', CXXFLAGS: '-O0', JOBS: 'max' };

async function check(source) {
  announce(`Installing from ${source}.`);
  const cwd = path.join(scratch, source);
  fs.mkdirSync(cwd);
  fs.writeFileSync(path.join(cwd, 'package.json'), '{ "private": true }');
  npm(['install', SOURCES[source]()], { cwd, env: { ...env, ...QUICK_COMPILE } });

  const command = path.join(cwd, 'node_modules/.bin', name);
  const ask = (...args) => run(command, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  assert.equal(ask('--version').trim(), version);
  assert.match(ask('--help'), /set-up-link/);

  announce('Doing the core job.');
  const server = await startServer([command, 'serve'], { cwd, env }, /token=(\S+)/);
  try {
    await doCoreJob(server.url, server.match[1]);
    assert.match(ask('backup', 'backup.db'), /Backed up/);
  } finally {
    assert.equal(await server.stop(), 0);
  }
  assert.match(ask('restore', 'backup.db'), /Restored/);
  assert.match(ask('set-up-link'), /set-up\?token=/);
  assert.match(ask('make-admin', 'technician@sample.test'), /is now the administrator/);
  assert.match(ask('reset-link', 'technician@sample.test'), /set-password\?token=/);

  const demo = await startServer([command, 'demo'], { cwd, env }, /technician@demo\.test/);
  assert.equal(await demo.stop(), 0);
  console.log(`The package works when installed from ${source}.`);
}

async function main(sources) {
  for (const source of sources.length > 0 ? sources : Object.keys(SOURCES)) await check(source);
}

main(process.argv.slice(2));
