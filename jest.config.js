// Unit, API, sync and component tests. The browser tests are Playwright's.
const nodeProject = (displayName, root) => ({
  displayName,
  roots: [`<rootDir>/${root}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject('domain', 'packages/domain'),
    nodeProject('server', 'apps/server'),
    nodeProject('sync', 'e2e'),
    ...require('./apps/mobile/jest-projects'),
  ],
};
