// Leaving a form that has unsaved changes, inside the real router.
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AppProviders } from '@/components/shell/AppProviders';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useLeaveGuard } from '../useLeaveGuard';

function UnsavedForm() {
  const leave = useLeaveGuard(true);
  return <DetailScreen title="New task" footer={<Button label="Save" onPress={() => leave()} />} />;
}

function openForm() {
  renderRouter({
    _layout: () => (
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
    ),
    index: () => null,
    form: UnsavedForm,
  });
  act(() => router.push('/form'));
}
const press = name => fireEvent.press(screen.getByRole('button', { name }));

test('Back asks first, and leaves only on Discard', async () => {
  openForm();
  press('Back');
  await act(async () => press('Keep editing'));
  expect(screen).toHavePathname('/form');
  press('Back');
  press('Discard');
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a saved form leaves without a question', async () => {
  openForm();
  press('Save');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
