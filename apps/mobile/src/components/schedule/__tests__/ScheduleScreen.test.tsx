// The Schedule and the task form as a phone draws them, over a campus in memory.
import { fireEvent, screen } from 'expo-router/testing-library';
import { NewTaskForm } from '@/components/task-form/NewTaskForm';
import { newCampus, press, renderApp, TODAY } from '../../../../test/render-app';
import { ScheduleScreen } from '../ScheduleScreen';

const show = campus =>
  renderApp({ index: ScheduleScreen, 'task-form': NewTaskForm }, campus, campus.manager);

test('a projected repeat is skipped with a reason', async () => {
  const campus = newCampus();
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
  const campus = newCampus();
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
