// A list first draws only a phone's screenful, yet every row can be reached.
import { expect, test } from './support/fixtures';
import { cardTitled, scrollToEnd } from './support/steps';

const ROWS = 40;

const LISTS = [
  {
    kind: 'short',
    path: '/locations',
    add: (campus, name, number) => campus.put('buildings', { name, code: `B${number}` }),
  },
  {
    kind: 'long',
    path: '/inventory',
    add: async (campus, chemical_name) =>
      campus.put('containers', {
        chemical_name,
        amount: 1,
        unit: 'L',
        room_id: (await campus.addScienceHall()).room.id,
        received_date: campus.today,
      }),
  },
];

for (const { kind, path, add } of LISTS) {
  test.describe(`a ${kind} list`, () => {
    test.beforeEach(async ({ campus }) => {
      for (let number = 1; number <= ROWS; number++) await add(campus, `Row ${number}`, number);
    });

    test('fills a tall window', async ({ deviceOf, server }) => {
      const page = await deviceOf(server.manager, { path, viewport: { width: 900, height: 2400 } });
      await expect(cardTitled(page, 'Row 18')).toBeInViewport();
    });

    test('is walked in order by the keyboard, down and up', async ({ deviceOf, server }) => {
      const page = await deviceOf(server.manager, { path });
      async function stepTo(number, key) {
        const row = cardTitled(page, `Row ${number}`);
        await expect(row).toBeAttached();
        await page.keyboard.press(key);
        await expect(row).toBeFocused();
      }
      await cardTitled(page, 'Row 1').focus();
      for (let number = 2; number <= ROWS; number++) await stepTo(number, 'Tab');
      for (let number = ROWS - 1; number >= 1; number--) await stepTo(number, 'Shift+Tab');
    });

    test('goes back to its top when it is searched', async ({ deviceOf, server }) => {
      const page = await deviceOf(server.manager, { path });
      await scrollToEnd(page, 'Row 1', `Row ${ROWS}`);
      await page.getByRole('searchbox').fill('row');
      await expect(cardTitled(page, 'Row 1')).toBeInViewport();
    });
  });
}
