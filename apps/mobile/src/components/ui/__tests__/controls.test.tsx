// The shared controls whose behaviour screens rely on.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '@/components/shell/AppProviders';
import { optionsOf } from '@/lib/labels';
import { confirm } from '@/store/feedback.store';
import { Button } from '../Button';
import { FilterSheet } from '../FilterSheet';
import { Sheet } from '../Sheet';

const show = element => render(element, { wrapper: AppProviders });
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test('a blocked button reads as disabled and still reports a press', () => {
  const onPress = jest.fn();
  show(<Button label="Submit" blocked onPress={onPress} />);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  press('button', 'Submit');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a loading button ignores a second press', () => {
  const onPress = jest.fn();
  show(<Button label="Save" loading onPress={onPress} />);
  press('button', 'Save');
  expect(onPress).not.toHaveBeenCalled();
});

test('a question over a sheet is shown once, and one that it replaces counts as declined', async () => {
  show(<Sheet title="Options" onClose={() => {}} />);
  const answers = [];
  act(() => {
    answers.push(confirm({ title: 'Archive it?', confirmLabel: 'Archive' }));
    answers.push(confirm({ title: 'Delete it?', confirmLabel: 'Delete' }));
  });
  press('button', 'Delete');
  expect(await Promise.all(answers)).toEqual([false, true]);
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('filters change only on Apply, and Reset returns to the defaults', () => {
  const onApply = jest.fn();
  const groups = [
    {
      key: 'whose',
      label: 'Whose',
      options: optionsOf({ mine: { label: 'Mine' }, team: { label: 'Team' } }),
    },
    {
      key: 'statuses',
      label: 'Status',
      options: optionsOf({ open: { label: 'Open' }, done: { label: 'Done' } }),
    },
  ];
  const defaults = { whose: 'mine', statuses: [] };
  show(
    <FilterSheet
      groups={groups}
      value={{ whose: 'mine', statuses: ['open'] }}
      defaults={defaults}
      onApply={onApply}
      onClose={() => {}}
    />
  );
  press('radio', 'Team');
  press('checkbox', 'Done');
  expect(onApply).not.toHaveBeenCalled();
  press('button', 'Apply');
  expect(onApply).toHaveBeenLastCalledWith({ whose: 'team', statuses: ['open', 'done'] });
  press('button', 'Reset');
  press('button', 'Apply');
  expect(onApply).toHaveBeenLastCalledWith(defaults);
});
