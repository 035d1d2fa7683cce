// Steps on the Schedule, whose tests run on a Wednesday so that the week lies on both sides of today.
import type { Page } from '@playwright/test';
import { expect, test as base } from './fixtures';
import type { StandIn } from './stand-in';
import { button, radio } from './steps';

const WEDNESDAY_NOON = Date.parse('2027-01-27T12:00:00Z');
const shift = WEDNESDAY_NOON - Date.now();

export async function selectAll(page: Page): Promise<void> {
  await button(page, 'Select').first().click();
  await page.getByRole('button', { name: /^Select all/ }).click();
}

export async function addBen(server: StandIn): Promise<string> {
  const ben = { name: 'Ben Sample', email: 'ben@sample.test', role: 'technician' } as const;
  return (await server.addUser(server.institution, ben)).user.id;
}

export { expect };

export const test = base.extend<{
  openSchedule: (role?: 'manager' | 'technician') => Promise<Page>;
}>({
  serverOptions: { timeZone: 'UTC', now: () => new Date(Date.now() + shift) },
  openSchedule: ({ server, deviceOf }, provide) =>
    provide(async (role = 'manager') => {
      const page = await deviceOf(server[role], {
        prepare: context => context.clock.setSystemTime(server.now()),
      });
      await page.getByRole('tab', { name: 'Schedule' }).click();
      await expect(radio(page, /^Wed, Jan 27/)).toBeChecked();
      return page;
    }),
});
