// The long list, as its rows come and go.
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../List';

// FlashList draws again a frame after it loads, which could be after the test has ended.
jest.useFakeTimers();

const rooms = (data, props = {}) => (
  <List data={data} renderItem={({ item }) => <Text>{item}</Text>} {...props} />
);

/** How the platform tells the row that shows `text` of its new size. */
function resizeOf(text) {
  let cell = screen.getByText(text);
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  return () => act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 200 } } }));
}

test('a row that grows has the list laid out again', () => {
  const onCommitLayoutEffect = jest.fn();
  render(rooms(['Room 1', 'Room 2'], { onCommitLayoutEffect }));
  onCommitLayoutEffect.mockClear();
  resizeOf('Room 2')();
  expect(onCommitLayoutEffect).toHaveBeenCalled();
});

test('a row whose size arrives after it has gone is ignored', () => {
  render(rooms(['Room 1', 'Room 2']));
  const resize = resizeOf('Room 2');
  screen.rerender(rooms(['Room 1']));
  expect(resize).not.toThrow();
  expect(screen.getAllByText(/Room/)).toHaveLength(1);
});
