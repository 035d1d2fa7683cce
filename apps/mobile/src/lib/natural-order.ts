// Orders names as people expect: room 2 before room 10, whatever the case.

const DIGITS = 8;

/** Compares as plain text. Far quicker than a collator over thousands of names on a phone. */
export const naturalKey = (text: string | null | undefined): string =>
  (text ?? '').toLowerCase().replace(/\d+/g, digits => digits.padStart(DIGITS, '0'));

export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** A sorted copy. Each key is worked out once. */
export const sortedBy = <Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] =>
  items
    .map(item => ({ item, key: keyOf(item) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);

export const newestFirst = <Item>(items: readonly Item[], timeOf: (item: Item) => string): Item[] =>
  sortedBy(items, timeOf).reverse();

export const byName = <Item extends { name: string }>(items: readonly Item[]): Item[] =>
  sortedBy(items, item => naturalKey(item.name));
