// Steps that the inventory, asset, issue and incident screens share.
import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './run';

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

export const choose = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();

/** Opens the picker with this label, and takes the option whose text starts so. */
export async function pick(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).click();
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
}

export async function typeDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  await field(page, 'Type a date').fill(date);
  await field(page, 'Type a date').press('Enter');
}

export const answerDialog = (page: Page, name: string): Promise<void> =>
  button(page.getByRole('dialog').last(), name).click();

export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const card = (page: Page, title: string): Locator =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Of these titles, those on screen from top to bottom: a recycled list's DOM is in no order. */
export async function titlesInOrder(page: Page, titles: string[]): Promise<string[]> {
  const placed: { title: string; top: number }[] = [];
  for (const title of titles) {
    const tops = await card(page, title).evaluateAll(cards =>
      cards.map(each => each.getBoundingClientRect().top)
    );
    placed.push(...tops.map(top => ({ title, top })));
  }
  return placed.sort((a, b) => a.top - b.top).map(({ title }) => title);
}

export const expectErrors = (page: Page, messages: (string | RegExp)[]): Promise<void> =>
  expect(page.getByRole('alert')).toContainText(messages);
