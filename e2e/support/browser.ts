// The browser that tests and benchmarks drive.
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/lib/chromium';

/** With no `executablePath`, Playwright uses the browser that it installed itself. */
export const BROWSER_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  // The fake device is a camera that shows a test pattern.
  args: ['--disable-quic', '--use-fake-device-for-media-stream'],
};

export const PHONE: BrowserContextOptions = { viewport: { width: 390, height: 844 } };

export const DESKTOP: BrowserContextOptions = { viewport: { width: 1280, height: 800 } };
