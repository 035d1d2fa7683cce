// Builds the web app into dist/web, with a service worker that keeps all of it for offline use.
const path = require('node:path');
const { generateSW } = require('workbox-build');
const { appRoot, expoExport } = require('./expo-export');

const BASE_URL = '/app';
const output = path.join(appRoot, 'dist/web');

expoExport(['-p', 'web', '--output-dir', output], { WEB_BASE_URL: BASE_URL });

// Only the build's own files are cached. API calls lie outside the base and are left alone.
generateSW({
  swDest: path.join(output, 'service-worker.js'),
  globDirectory: output,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // The default would leave out the icon font, which is exported under node_modules.
  globIgnores: [],
  modifyURLPrefix: { '': `${BASE_URL}/` },
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  navigateFallback: `${BASE_URL}/index.html`,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files for offline use.`);
});
