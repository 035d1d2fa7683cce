// Steps on the Schedule, whose tests run on a Wednesday so that the week lies on both sides of today.
import { expect, type Locator, type Page } from '@playwright/test';
import { Day, test as base } from './day';
import { button } from './run';
import { startStandIn } from './stand-in';

const WEDNESDAY_NOON = Date.parse('2027-01-27T12:00:00Z');

export const card = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name });

export const radio = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('radio', { name });

export const sheet = (page: Page, name: string): Locator =>
  page.getByRole('dialog', { name, exact: true });

const openPicker = (page: Page, label: string): Promise<void> =>
  page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).click();

export async function choose(page: Page, label: string, option: string): Promise<void> {
  await openPicker(page, label);
  await radio(sheet(page, label), option).click();
}

export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await openPicker(page, label);
  await page.getByRole('textbox', { name: 'Type a date' }).fill(date);
  await page.keyboard.press('Enter');
}

export async function selectAll(page: Page): Promise<void> {
  await button(page, 'Select').first().click();
  await page.getByRole('button', { name: /^Select all/ }).click();
}

export const addBen = async ({ server }: Day): Promise<string> => {
  const ben = { name: 'Ben Sample', email: 'ben@sample.test', role: 'technician' } as const;
  return (await server.addUser(server.institution, ben)).user.id;
};

export { expect };

export const test = base.extend<{
  openSchedule: (role?: 'manager' | 'technician') => Promise<Page>;
}>({
  // eslint-disable-next-line no-empty-pattern
  day: async ({}, provide) => {
    const shift = WEDNESDAY_NOON - Date.now();
    const server = await startStandIn({ listen: true, now: () => new Date(Date.now() + shift) });
    await provide(new Day(server));
    await server.close();
  },
  openSchedule: async ({ day, open }, provide) => {
    await provide(async (role = 'manager') => {
      const page = await open(role);
      await page.clock.setSystemTime(day.server.now());
      await page.reload();
      await page.getByRole('tab', { name: 'Schedule' }).click();
      await expect(radio(page, /^Wed, Jan 27/)).toBeChecked();
      return page;
    });
  },
});
