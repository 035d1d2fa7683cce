// The Schedule and the task form as a phone draws them, over a campus in memory.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/components/shell/AppProviders';
import { NewTaskForm } from '@/components/task-form/NewTaskForm';
import { SessionContext } from '@/hooks/useSession';
import { campusOn } from '@/lib/schedule/__tests__/campus';
import { useRecordsStore } from '@/store/records.store';
import { useTodayStore } from '@/store/today.store';
import { ScheduleScreen } from '../ScheduleScreen';

const TODAY = '2027-01-06';
const mockSave = jest.fn();
jest.mock('@/services/workspace.service', () => ({
  workspace: () => ({ engine: { save: mockSave } }),
}));

function show(campus) {
  const publish = () => useRecordsStore.setState({ tables: campus.tables(), isLoading: false });
  mockSave.mockImplementation(async edits => {
    campus.save(edits);
    publish();
  });
  publish();
  useTodayStore.setState({ today: TODAY });
  const session = { user: campus.manager, institution: { time_zone: 'UTC' } };
  const wrapper = ({ children }) => (
    <AppProviders>
      <SessionContext value={session}>{children}</SessionContext>
    </AppProviders>
  );
  renderRouter({ index: ScheduleScreen, 'task-form': NewTaskForm }, { wrapper });
}

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('a projected repeat is skipped with a reason', async () => {
  const campus = campusOn(TODAY);
  campus.task(TODAY);
  show(campus);
  await press('button', 'Next week');
  await press('button', 'Select');
  await press('button', 'Select all 1');
  await press('button', 'Cancel');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Holiday');
  await press('button', 'Cancel 1 task');
  expect(screen.getByText('Will be skipped: Holiday')).toBeOnTheScreen();
});

test('the form schedules a task, which the Schedule then lists', async () => {
  const campus = campusOn(TODAY);
  show(campus);
  await press('button', 'New task');
  await press('radio', 'Other');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Fire drill');
  await press('button', 'Assignee');
  await press('radio', /Ben/);
  await press('button', 'Schedule 1 task');
  expect(screen.getByRole('button', { name: /Fire drill/ })).toBeOnTheScreen();
  expect(campus.tables().tasks.all()).toMatchObject([{ assignee_id: campus.ben.id }]);
});
