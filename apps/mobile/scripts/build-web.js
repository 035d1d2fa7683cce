// Builds the web app into dist/web.
const { expoExport } = require('./expo-export');

expoExport(['-p', 'web', '--output-dir', 'dist/web'], { WEB_BASE_URL: '/app' });
