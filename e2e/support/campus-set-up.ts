// For the browser tests of accounts and set-up: a server of their own, and signed-in phones.
import { randomUUID } from 'node:crypto';
import type { Records, Resource, Role, Session } from '@campus-safety/domain';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { findChromium } from '../../scripts/lib/chromium';
import { FIXED_USERS, PASSWORD, startStandIn, type StandIn } from './stand-in';

export { expect, FIXED_USERS, PASSWORD };

interface Server extends StandIn {
  /** Creates a record, as the manager unless told otherwise. */
  put<R extends Resource>(resource: R, fields: object, as?: Session): Promise<Records[R]>;
  /** What the manager may see, deleted records included. */
  list<R extends Resource>(resource: R): Promise<Records[R][]>;
}

/** Signs in on a device of its own. `prepare` runs before the app first loads. */
type OpenAs = (
  role: Role,
  path?: string,
  prepare?: (context: BrowserContext) => Promise<unknown>
) => Promise<Page>;

export async function signIn(
  page: Page,
  email: string,
  password: string = PASSWORD
): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const test = base.extend<{ server: Server; openAs: OpenAs }>({
  launchOptions: [{ executablePath: findChromium() }, { scope: 'worker' }],
  viewport: { width: 390, height: 844 },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
  server: async ({}, provide) => {
    const standIn = await startStandIn({ listen: true });
    await provide({
      ...standIn,
      async put(resource, fields, as = standIn.manager) {
        const answer = await standIn.call(as, 'PUT', `/${resource}/${randomUUID()}`, fields);
        expect(answer.statusCode, answer.body).toBeLessThan(300);
        return answer.json();
      },
      list: async resource =>
        (await standIn.call(standIn.manager, 'GET', `/${resource}`)).json().items,
    });
    await standIn.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  openAs: async ({ browser, baseURL, viewport }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (role, path, prepare) => {
      const context = await browser.newContext({ baseURL, viewport, hasTouch: true });
      contexts.push(context);
      await prepare?.(context);
      const page = await context.newPage();
      await page.goto('/app/');
      await signIn(page, FIXED_USERS[role].email);
      await page.getByRole('tab', { name: 'More' }).waitFor();
      if (path) await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
