// What the inventory's search finds, and in which order.
import type { Container } from '@campus-safety/domain';
import { containerSearch } from '../container-search';

const container = (chemical_name: string, cas: string | null = null, expiry_date?: string) =>
  ({ id: chemical_name + expiry_date, chemical_name, cas, expiry_date }) as Container;

const SHELF = [
  container('Methanol', '67-56-1'),
  container('Ethanolamine', '141-43-5'),
  container('Ethanol', '64-17-5'),
  container('Blend 64-17-5 substitute', '1064-17-5'),
  container('Acetone', '67-64-1'),
  container('Nitric acid, 70%'),
];

const namesFor = (query: string, shelf = SHELF) =>
  containerSearch(shelf)(query).containers.map(({ chemical_name }) => chemical_name);

test('with no query, containers go by name and then by soonest expiry', () => {
  const shelf = [
    container('Buffer 10'),
    container('buffer 2'),
    container('buffer 2', null, '2031-01-01'),
    container('buffer 2', null, '2030-01-01'),
  ];
  expect(containerSearch(shelf)('  ').containers).toEqual([...shelf].reverse());
});

test('the exact name comes first, then those that start with it', () => {
  expect(namesFor(' ETHANOL ')).toEqual(['Ethanol', 'Ethanolamine', 'Methanol']);
});

test('words match in any order, and signs are plain text', () => {
  expect(namesFor('acid   nitric')).toEqual(['Nitric acid, 70%']);
  expect(namesFor('70%')).toEqual(['Nitric acid, 70%']);
  expect(namesFor('.*')).toEqual([]);
});

test.each(['64-17-5', 'CAS 64–17–5', '64 17 5', '64175'])('%s puts the exact CAS first', query => {
  expect(namesFor(query)).toEqual(['Ethanol', 'Blend 64-17-5 substitute']);
});

test.each([
  ['acteone', 'Acetone'],
  ['metanol', 'Methanol'],
  ['141-43-6', 'Ethanolamine'],
])('the slip %s finds %s among many, marked as approximate', (query, name) => {
  const crowd = Array.from({ length: 500 }, (_, index) => container(`Acetophenone lot ${index}`));
  const { containers, isApproximate } = containerSearch([...crowd, ...SHELF])(query);
  expect(containers[0].chemical_name).toBe(name);
  expect(isApproximate).toBe(true);
});
