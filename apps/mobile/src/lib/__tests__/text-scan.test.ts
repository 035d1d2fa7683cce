// One scan of many texts gives what asking each would.
import { textScan } from '../text-scan';

const counts = (texts, parts) => [...textScan(texts)(parts)];

test('a part counts once for each text that holds it, wherever and however often', () => {
  expect(counts(['ol', 'toluol', '', 'acid', 'oleum', 'phenol'], ['ol'])).toEqual([
    1, 1, 0, 0, 1, 1,
  ]);
});

test('a text’s count is how many of the parts it holds', () => {
  expect(counts(['nitric acid', 'acid', 'water'], ['acid', 'nitr', 'zinc'])).toEqual([2, 1, 0]);
});

test('a part is not found across the end of one text and the start of the next', () => {
  expect(counts(['eth', 'anol'], ['ha', 'ethanol'])).toEqual([0, 0]);
});

test('a text of several lines is still one text', () => {
  expect(counts(['buffer\nstock', 'stock'], ['stock'])).toEqual([1, 1]);
});
