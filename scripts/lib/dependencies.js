// Installs the packages that the lock file names, unless they are already there.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { announce, npm, PROGRESS, root } = require('./run');

function packagesIn(lockFile) {
  const file = path.join(root, lockFile);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')).packages : {};
}

function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([folder, { version, optional, devOptional }]) =>
      !folder.includes('node_modules') ||
      (folder in installed ? installed[folder].version === version : optional || devOptional)
  );
}

/** The driver is compiled for one version of Node, and stops loading when Node is changed. */
function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return spawnSync(process.execPath, ['-e', probe], { cwd: root }).status === 0;
}

function ensureDependencies() {
  if (!isInstalled()) {
    announce('Installing packages. The first time, this can take a few minutes.');
    npm(['install', '--no-save', '--include=dev', '--no-audit', '--no-fund'], { stdio: PROGRESS });
  }
  if (!sqliteLoads()) {
    announce('Building the SQLite driver for this version of Node.');
    npm(['rebuild', 'better-sqlite3'], { stdio: PROGRESS });
  }
}

module.exports = { ensureDependencies };
