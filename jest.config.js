// Unit, API, sync and component tests. The browser tests are Playwright's.
const nodeProject = (displayName, root) => ({
  displayName,
  roots: [`<rootDir>/${root}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Published only as ES modules, which Node can require and Jest cannot.
  transformIgnorePatterns: ['/node_modules/(?!(content-disposition|cookie)/)'],
});

module.exports = {
  // A screen test's first render also compiles the app, which is slow on a cold cache.
  testTimeout: 180_000,
  projects: [
    nodeProject('domain', 'packages/domain'),
    nodeProject('server', 'apps/server'),
    nodeProject('sync', 'e2e'),
    ...require('./apps/mobile/jest-projects'),
  ],
};
