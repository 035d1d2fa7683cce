// Browser tests: the web build in Chromium, at phone size, against the real server.
import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: BROWSER_OPTIONS, screenshot: 'only-on-failure' },
});
