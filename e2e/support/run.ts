// Steps of an inspection run, as a technician takes them.
import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './steps';

export type AnswerName = 'Pass' | 'Fail' | 'N/A';

/** An item of the run or of its record, by its text. */
export const runItem = (page: Page, text: string): Locator =>
  page.getByRole('group', { name: text, exact: true });

export const answer = (page: Page, text: string, name: AnswerName): Promise<void> =>
  button(runItem(page, text), name).click();

export const expectAnswer = (page: Page, text: string, name: AnswerName): Promise<void> =>
  expect(button(runItem(page, text), name)).toHaveAttribute('aria-pressed', 'true');

export const expectSummary = (page: Page): Promise<void> =>
  expect(page.getByRole('heading', { name: 'Inspection submitted' })).toBeVisible();

export const expectRunIn = (page: Page, room: string): Promise<void> =>
  expect(page.getByRole('heading', { level: 1, name: `Room ${room}` })).toBeVisible();

export async function startNext(page: Page): Promise<void> {
  await button(page, 'Start next').click();
  await expect(button(page, 'Submit')).toBeVisible();
}

/** Passes each unanswered item of the run that is open or opening. */
export async function passTheRest(page: Page): Promise<void> {
  await expect(button(page, 'Submit')).toBeVisible();
  const items = page.getByRole('group').filter({ has: button(page, 'Pass') });
  for (const item of await items.all()) {
    const isAnswered = (await item.getByRole('button', { pressed: true }).count()) > 0;
    if (!isAnswered) await button(item, 'Pass').click();
  }
}

/** Passes what is unanswered, submits, and ends on the summary. */
export async function doInspection(page: Page): Promise<void> {
  await passTheRest(page);
  await button(page, 'Submit').click();
  await expectSummary(page);
}
