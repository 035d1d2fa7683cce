// What every browser test starts with: its own server, and a way to open devices on it.
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PHONE } from './browser';
import { campusOn, type Campus } from './campus';
import { PASSWORD, startStandIn, type StandIn, type StandInOptions } from './stand-in';
import { button, field } from './steps';

export { expect };

/** For a device that opens the app with no network. */
export const KEEPS_APP = { serviceWorkers: 'allow' } as const;

export const homeTab = (page: Page) => page.getByRole('tab', { name: 'Home' });

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await field(page, 'E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

/** Signs in on the Sign in screen, and waits for Home. */
export async function signIn(page: Page, email: string): Promise<void> {
  await submitSignIn(page, email);
  await expect(homeTab(page)).toBeVisible();
}

/** A zone in which it is about noon, so that no test straddles the campus's midnight. */
export function zoneAtNoon(): string {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

interface DeviceOptions extends BrowserContextOptions {
  /** Runs before the app first loads. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

interface SignedInOptions extends DeviceOptions {
  /** The screen to load after signing in, such as '/users'. */
  path?: string;
}

interface Fixtures {
  /** Set with `test.use`, to give the campus a time zone or the server a clock. */
  serverOptions: StandInOptions;
  server: StandIn;
  campus: Campus;
  /** A browser context of its own, on a blank page. `page.goto('/app/...')` goes to `server`. */
  newDevice: (options?: DeviceOptions) => Promise<Page>;
  /** A new device on Home, signed in as `server.manager` or the like. */
  deviceOf: (who: { user: { email: string } }, options?: SignedInOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await startStandIn({ timeZone: zoneAtNoon(), ...serverOptions, listen: true });
    await provide(server);
    await server.close();
  },
  campus: ({ server }, provide) => provide(campusOn(server)),
  newDevice: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await provide(async ({ prepare, ...options } = {}) => {
      // Only the tests of opening with no network need the whole app to be kept.
      const defaults = { ...PHONE, baseURL: server.url, serviceWorkers: 'block' as const };
      const context = await browser.newContext({ ...defaults, ...options });
      context.setDefaultTimeout(30_000);
      context.on('weberror', error => crashes.push(error.error()));
      pages.push(await context.newPage());
      await prepare?.(context);
      return pages.at(-1)!;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(crashes).toEqual([]);
  },
  deviceOf: ({ newDevice }, provide) =>
    provide(async ({ user }, { path, ...options } = {}) => {
      const page = await newDevice(options);
      await page.goto('/app/');
      await signIn(page, user.email);
      if (path) await page.goto(`/app${path}`);
      return page;
    }),
});
