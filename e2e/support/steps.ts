// Finds and works the controls that many screens share.
import { expect, type Locator, type Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', { name, exact: true });

export const radio = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('radio', { name });

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

export const sheet = (page: Page, name: string): Locator =>
  page.getByRole('dialog', { name, exact: true });

/** A card, by a part of all that it says. */
export const card = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name });

export const cardTitled = (page: Page, title: string): Locator =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Scrolls a list from its first card until its last is drawn. */
export async function scrollToEnd(page: Page, first: string, last: string): Promise<void> {
  await cardTitled(page, first).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    expect(await cardTitled(page, last).count()).toBe(1);
  }).toPass({ intervals: [100] });
}

/** Text that is on show. Screens lower in the stack keep theirs in the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

export const shownExactly = (page: Page, text: string): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const choose = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();

/** The button that opens a picker. Its name is the label, then what was picked. */
export const picker = (page: Page, label: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) });

/** Opens the picker with this label, and takes the option whose text starts so. */
export async function pick(page: Page, label: string, option: string): Promise<void> {
  await picker(page, label).click();
  await radio(page.getByRole('dialog').last(), new RegExp(`^${option}`)).click();
}

export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await picker(page, label).click();
  await field(page, 'Type a date').fill(date);
  await field(page, 'Type a date').press('Enter');
}

export const answerDialog = (page: Page, name: string): Promise<void> =>
  button(page.getByRole('dialog').last(), name).click();

export const expectErrors = (page: Page, messages: (string | RegExp)[]): Promise<void> =>
  expect(page.getByRole('alert')).toContainText(messages);

/** Tabs to a control and presses a key on it. */
export async function press(control: Locator, key = 'Enter'): Promise<void> {
  const { keyboard } = control.page();
  await expect(control).toBeVisible();
  const isFocused = () => control.evaluate(element => element === document.activeElement);
  for (let tabs = 0; tabs < 30 && !(await isFocused()); tabs++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

/** Of these titles, those on screen from top to bottom. */
export async function titlesInOrder(page: Page, titles: string[]): Promise<string[]> {
  const placed: { title: string; top: number }[] = [];
  for (const title of titles) {
    const tops = await cardTitled(page, title).evaluateAll(cards =>
      cards.map(each => each.getBoundingClientRect().top)
    );
    placed.push(...tops.map(top => ({ title, top })));
  }
  return placed.sort((a, b) => a.top - b.top).map(({ title }) => title);
}
