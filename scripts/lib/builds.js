// Builds the server and the web app, each only when what it is made from has changed.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { announce, node, PROGRESS, root } = require('./run');

const NOT_INPUTS = new Set(['node_modules', 'dist', '.expo', 'expo-env.d.ts', '__tests__']);
const SHARED_INPUTS = ['package.json', 'package-lock.json', 'packages/domain'];

const SERVER_BUNDLE = path.join(root, 'apps/server/dist/campus-safety.js');

function filesUnder(entry) {
  if (!fs.statSync(entry).isDirectory()) return [entry];
  const names = fs.readdirSync(entry).filter(name => !NOT_INPUTS.has(name));
  return names.sort().flatMap(name => filesUnder(path.join(entry, name)));
}

function fingerprintOf(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(input => filesUnder(path.join(root, input)))) {
    hash.update(path.relative(root, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** The fingerprint is written last, so that an interrupted build is done again. */
function ensureBuilt({ step, output, inputs, script }) {
  const record = `${output}.fingerprint`;
  const fingerprint = fingerprintOf([...SHARED_INPUTS, ...inputs, script]);
  const exists = fs.existsSync(output) && fs.existsSync(record);
  if (exists && fs.readFileSync(record, 'utf8') === fingerprint) return;
  announce(step);
  fs.rmSync(record, { force: true });
  node([script], { stdio: PROGRESS });
  fs.writeFileSync(record, fingerprint);
}

const ensureServer = () =>
  ensureBuilt({
    step: 'Building the server.',
    output: SERVER_BUNDLE,
    inputs: ['apps/server'],
    script: 'scripts/bundle-server.js',
  });

const ensureWebApp = () =>
  ensureBuilt({
    step: 'Building the web app. This takes about a minute.',
    output: path.join(root, 'apps/mobile/dist/web'),
    inputs: ['apps/mobile'],
    script: 'apps/mobile/scripts/build-web.js',
  });

module.exports = { ensureServer, ensureWebApp, fingerprintOf, SERVER_BUNDLE };
