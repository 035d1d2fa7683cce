// Bundles the server into one file. The native modules stay outside, as the package's dependencies.
const { buildSync } = require('esbuild');
const { dependencies } = require('../package.json');
const { SERVER_BUNDLE } = require('./lib/builds');
const { root } = require('./lib/run');

buildSync({
  absWorkingDir: root,
  entryPoints: ['apps/server/src/cli.ts'],
  outfile: SERVER_BUNDLE,
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Node keeps the source in memory. Names are left alone, so that stack traces stay readable.
  minifyWhitespace: true,
  lineLimit: 200,
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
